import type { Row, RunOptions } from '../command';
import { RouterError, type Failure } from '../failure';
import { BYTE_DECODER } from '../values/raw-text';
import { LIMITS, refuseOver } from '../wire/limits';
import { paced } from '../wire/paced';
import { refusal } from '../wire/refusal';
import type { ReadBody } from './carrier';
import { createRowReader, parseJson } from './json-rows';

const ERROR_BODY_CHARS = 16 * 1024;

/** How a server said that it lacks something, which may be the row, the path or all of REST. */
export type Missing = 'json-404' | 'page-404' | 'method' | 'server-error';

export type Reply = { rows: Row[]; empty: boolean } | { missing: Missing };

export async function readReply(status: number, read: ReadBody, options: RunOptions): Promise<Reply> {
  if (status < 300) return readRows(paced(read), options);
  const error = parseJson(await readErrorText(read));
  const json = typeof error === 'object' && error !== null ? error : undefined;
  if (status === 404) return { missing: json ? 'json-404' : 'page-404' };
  if (status === 405 || status === 501) return { missing: 'method' };
  if (status === 500 && !(json && 'detail' in json)) return { missing: 'server-error' };
  throw new RouterError(failureOf(status, json));
}

async function readRows(read: ReadBody, { onRows, asBytes }: RunOptions): Promise<Reply> {
  const decoder = asBytes ? BYTE_DECODER : new TextDecoder();
  const reader = createRowReader();
  const rows: Row[] = [];
  let received = 0;
  let empty = true;

  function add(some: Row[]): void {
    refuseOver(LIMITS.replyRows, rows.length + some.length);
    for (const row of some) rows.push(row);
    if (some.length > 0) onRows?.(some);
  }

  for (let bytes = await read(); bytes; bytes = await read()) {
    refuseOver(LIMITS.replyBytes, (received += bytes.length));
    const text = decoder.decode(bytes, { stream: true });
    if (empty && text.trimStart().startsWith('<'))
      throw new RouterError({ kind: 'not-router', cause: 'login-page' });
    empty &&= text.trim() === '';
    add(reader.push(text));
  }
  if (!empty) add(reader.end());
  return { rows, empty };
}

async function readErrorText(read: ReadBody): Promise<string> {
  const decoder = new TextDecoder();
  let text = '';
  while (text.length < ERROR_BODY_CHARS) {
    const bytes = await read();
    if (!bytes) break;
    text += decoder.decode(bytes, { stream: true });
  }
  return text;
}

function failureOf(status: number, json: { detail?: unknown; message?: unknown } | undefined): Failure {
  // 511 is what other captive portals answer.
  if (status < 400 || status === 511) return { kind: 'not-router', cause: 'login-page' };
  if (status === 401) return { kind: 'unauthorized' };
  if (status === 403 && !json) return { kind: 'not-router', cause: 'rest-disabled' };
  // Without the router's own words, a server error does not say whether the command ran.
  if (status >= 500 && typeof json?.detail !== 'string') return { kind: 'offline', cause: 'closed' };
  if (!json) return { kind: 'not-router', cause: 'other-protocol' };
  const detail = [json.detail, json.message].find((text) => typeof text === 'string') ?? `HTTP ${status}`;
  return status === 403 ? { kind: 'forbidden', detail } : refusal(detail);
}
