import { quoted, scriptMenu } from './values/script-text';

export type Values = Readonly<Record<string, string>>;

/** One row, as it is and as it is to be. */
export interface RowChange {
  menu: string;
  /** The fields that tell the row from all others. Empty for a menu that is one record. */
  key: Values;
  /** Each is absent where there is no such row. */
  before?: Values;
  after?: Values;
  /** The id of the row above which a new one goes. */
  above?: string;
}

function text(value: string): string {
  const literal = quoted(value);
  // Early RouterOS 7 refuses some escapes outside parentheses.
  return literal.includes('\\') ? `(${literal})` : literal;
}

const argumentsOf = (values: Values): string =>
  Object.entries(values)
    .map(([name, value]) => `${name}=${/^[a-z*][\w,.-]*$/i.test(value) ? value : text(value)}`)
    .join(' ');

/** The change as one line for the router's terminal or scheduler, on RouterOS 6 and 7. It can be run twice. */
export function terminalLine({ menu, key, before, after, above }: RowChange): string {
  const path = scriptMenu(menu);
  const conditions = Object.entries(key).map(([name, value]) => `${name}=${text(value)}`);
  const find = `find where ${conditions.join(' and ')}`;
  const row = key['.id'] ?? `[${find}]`;
  if (!after) return `${path} remove ${row}`;
  if (conditions.length === 0) return `${path} set ${argumentsOf(after)}`;
  if (before) return `${path} set ${row} ${argumentsOf(after)}`;
  const values = { ...key, ...after, ...(above && { 'place-before': above }) };
  return `:if ([:len [${path} ${find}]] = 0) do={${path} add ${argumentsOf(values)}}`;
}
