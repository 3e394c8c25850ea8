import type { Row } from '../command';
import { malformedReply } from '../failure';
import { LIMITS, refuseOver } from '../wire/limits';

/**
 * Stands for the rows already taken, so that the rest is still a JSON array. Given only Latin text, Chromium's parser
 * would file every short value in one table, which freezes the screen when it grows or is collected.
 */
const TAKEN = '["…"';

/**
 * Reads a JSON reply as it arrives. Text cut after a closing brace parses only if that brace really ends
 * a row, so the engine's own parser finds the rows, far faster than a scanner in JavaScript could.
 */
export function createRowReader(): { push(text: string): Row[]; end(): Row[] } {
  let pending = '';
  let started = false;
  let tryAgainAt = 0;

  function rowsOf(values: unknown[]): Row[] {
    return (started ? values.slice(1) : values).map(toRow);
  }

  return {
    push(text) {
      pending += text;
      if (pending.length < tryAgainAt) return [];
      const cut = rowEnd(pending);
      const values = cut > 0 && parseJson(`${pending.slice(0, cut)}]`);
      if (!Array.isArray(values)) {
        refuseOver(LIMITS.rowBytes, pending.length);
        // Waiting for twice the text keeps the failed tries linear in all.
        tryAgainAt = pending.length * 2;
        return [];
      }
      const rows = rowsOf(values);
      pending = TAKEN + pending.slice(cut);
      started = true;
      tryAgainAt = 0;
      return rows;
    },
    end() {
      const value = parseJson(pending);
      return Array.isArray(value) ? rowsOf(value) : [toRow(value)];
    },
  };
}

/** A router's rows end in a quote and a brace, which is rare inside a value, even a script. */
function rowEnd(text: string): number {
  const compact = text.lastIndexOf('"}');
  return compact >= 0 ? compact + 2 : text.lastIndexOf('}') + 1;
}

/** Everything below the space, but for the white space that JSON allows. */
const CONTROL_BYTES = /[^\t\n\r -\uffff]/g;

/** Undefined for text that is not JSON. A raw control byte in one comment does not spoil the table. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    const escaped = text.replace(CONTROL_BYTES, (byte) => JSON.stringify(byte).slice(1, -1));
    return escaped === text ? undefined : parseJson(escaped);
  }
}

function toRow(value: unknown): Row {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) {
    throw malformedReply();
  }
  const row = value as Record<string, unknown>;
  for (const field in row) {
    const content = row[field];
    if (typeof content === 'object') delete row[field];
    else if (typeof content !== 'string') row[field] = String(content);
  }
  return row as Row;
}
