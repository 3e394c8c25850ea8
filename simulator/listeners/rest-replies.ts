import { STATUS_CODES } from 'node:http';
import type { Machine } from '../core/machine';
import { toBytes } from '../core/text';
import type { Trap } from '../core/trap';
import { htmlReply, httpHead, httpReply, type HttpRequest } from './http';
import { loginPage } from './login-page';
import { BAD_IDENTIFIER } from './rest-request';
import type { Connection, Service } from './service';

export const JSON_TYPE = 'application/json';

export function failure(status: number, detail?: string): Buffer {
  return httpReply(
    status,
    JSON_TYPE,
    JSON.stringify({ detail, error: status, message: STATUS_CODES[status] }),
  );
}

export function json(
  machine: Machine,
  status: number,
  value: unknown,
  headers?: Record<string, string>,
): Buffer {
  // JSON.stringify writes the lone surrogates that stand for stray bytes as \udcXX.
  const text = JSON.stringify(value).replace(/\\\\|\\udc([89a-f][0-9a-f])/g, (match, byte?: string) => {
    if (!byte) return match;
    return machine.quirks.invalidUtf8 === 'raw'
      ? String.fromCharCode(0xdc00 + parseInt(byte, 16))
      : `\\u00${byte}`;
  });
  return httpReply(status, JSON_TYPE, toBytes(text), headers);
}

export function refusal(method: string, trap: Trap): Buffer {
  if (trap.kind === 'missing') return failure(404);
  if (method === 'PATCH' || method === 'DELETE') return failure(400, BAD_IDENTIFIER);
  return failure(trap.kind === 'denied' ? 500 : 400, trap.message);
}

/** The answer when something other than the REST service has the port. */
export function otherAnswer(
  { front, router: { machine } }: Service,
  { secure }: Connection,
  { method, url }: HttpRequest,
): Buffer | undefined {
  if (front.startsWith('login-')) return loginPage(Number(front.slice(-3)));
  if (front === 'bypassed-client' && machine.quirks.bypassedClient === 'login-page') return loginPage(302);
  if (url === '/') return htmlReply(200, 'RouterOS router configuration page');
  if (!url.startsWith('/rest/')) return htmlReply(404);
  if (!machine.atLeast(7, secure ? 1 : 9))
    return machine.quirks.missingRest === 'html-404'
      ? htmlReply(404)
      : httpReply(501, 'text/plain', 'Not Implemented');
  if (front === 'rest-off') return htmlReply(403);
  return method === 'OPTIONS' ? htmlReply(503) : undefined;
}

/** What goes before and after so many bytes of one JSON string. */
export function oversized(bytes: number): [Buffer, Buffer] {
  const [start, end] = [Buffer.from('[{"name":"'), Buffer.from('"}]')];
  const head = httpHead(200, {
    'Content-Type': JSON_TYPE,
    'Content-Length': start.length + bytes + end.length,
  });
  return [Buffer.concat([head, start]), end];
}
