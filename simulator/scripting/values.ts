import { DAY, timeOfDay, WEEK } from '../core/time';

export type Value =
  | string
  | bigint
  | boolean
  | { type: 'time'; seconds: number }
  | { type: 'id' | 'ip'; text: string }
  | Value[]
  /** `nil`: a failed conversion, or an unset property. */
  | null
  /** `nothing`: an unset variable. */
  | undefined;

export function typeOf(value: Value): string {
  if (value === null) return 'nil';
  if (value === undefined) return 'nothing';
  if (typeof value === 'string') return 'str';
  if (typeof value === 'bigint') return 'num';
  if (typeof value === 'boolean') return 'bool';
  return Array.isArray(value) ? 'array' : value.type;
}

export const isEmpty = (value: Value): value is null | undefined => value === null || value === undefined;

export function secondsOf(value: Value): number | undefined {
  return typeof value === 'object' && value !== null && 'seconds' in value ? value.seconds : undefined;
}

const UNITS =
  /^(?:(\d+)w)?(?:(\d+)d)?(?:(\d+):(\d\d):(\d\d)|(?:(\d+)h)?(?:(\d+)m)?(?:(\d+)s)?(?:\d+ms)?(?:\d+us)?)$/;
const UNIT_SECONDS = [WEEK, DAY, 3600, 60, 1, 3600, 60, 1];

function readTime(text: string): Value {
  const match = text ? UNITS.exec(text) : null;
  if (!match) return null;
  const seconds = UNIT_SECONDS.reduce((sum, unit, index) => sum + unit * Number(match[index + 1] ?? 0), 0);
  return { type: 'time', seconds };
}

function printTime(seconds: number): string {
  const weeks = Math.floor(seconds / WEEK);
  const days = Math.floor(seconds / DAY) % 7;
  return `${weeks ? `${weeks}w` : ''}${days ? `${days}d` : ''}${timeOfDay(seconds % DAY)}`;
}

export function toText(value: Value): string {
  if (isEmpty(value)) return '';
  if (typeof value !== 'object') return String(value);
  if (Array.isArray(value)) return value.map(toText).join(';');
  return value.type === 'time' ? printTime(value.seconds) : value.text;
}

const readNumber = (text: string): Value => (/^\d+$/.test(text) ? BigInt(text) : null);
const readAddress = (text: string): Value => (/^\d+(\.\d+){3}$/.test(text) ? { type: 'ip', text } : null);
const readId = (text: string): Value => (/^\*[0-9A-F]+$/.test(text) ? { type: 'id', text } : null);
const readFlag = (text: string): Value => (/^(true|yes|false|no)$/.test(text) ? /^[ty]/.test(text) : null);

/** Scripts get seconds, and west of Greenwich a number near 2^32. */
function readOffset(text: string): Value {
  const seconds = secondsOf(readTime(`${text.slice(1)}:00`)) ?? 0;
  return BigInt.asUintN(32, BigInt(text.startsWith('-') ? -seconds : seconds));
}

/** What an unquoted word means, or `nil` when it is only a word. */
export function fromSpelling(text: string): Value {
  return readNumber(text) ?? readTime(text) ?? readAddress(text) ?? readId(text) ?? readFlag(text);
}

const PROPERTY_TYPES: [RegExp, (text: string) => Value][] = [
  [/^(disabled|enabled|dynamic|default|invalid|radius|blocked|bypassed|update-time|ddns-enabled)$/, readFlag],
  // How far the clock was moved may be negative, but only its type is ever asked for.
  [/^last-adjustment$/, (text) => readTime(text.replace('-', ''))],
  [/^gmt-offset$/, readOffset],
  [/(^time|uptime|-timeout|^interval|^idle-time|-time-left|^expires-in)$/, readTime],
  [/bytes|packets|-memory$|-hdd-space$|-count$|^cpu-load$/, readNumber],
  [/^(address|to-address|public-address)$/, readAddress],
];

/** Gives a property's printed text the type that scripts see. Names and comments always stay text. */
export function propertyReader(property: string): (text: string | undefined) => Value {
  const read = PROPERTY_TYPES.find(([names]) => names.test(property))?.[1];
  return (text) => (text === undefined ? null : (read?.(text) ?? text));
}
