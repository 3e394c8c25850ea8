export const DAY = 86_400;
export const WEEK = 7 * DAY;
const UNITS = { w: WEEK, d: DAY, h: 3600, m: 60, s: 1 };
const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const UNIT_FORM = /^(?:(\d+)w)?(?:(\d+)d)?(?:(\d+)h)?(?:(\d+)m)?(?:(\d+)s)?(?:\d+ms)?$/;
const CLOCK_FORM = /^(?:(\d+)w)?(?:(\d+)d ?)?(\d+):(\d\d?):(\d\d?)$/;

/** Seconds, or text such as `1h30m`. */
export type Span = number | string;

function total(match: RegExpExecArray | null): number | undefined {
  if (!match?.[0]) return undefined;
  return Object.values(UNITS).reduce((sum, unit, index) => sum + unit * Number(match[index + 1] ?? 0), 0);
}

export const parseUnits = (text: string): number | undefined => total(UNIT_FORM.exec(text));

export function parseDuration(text: string | undefined = ''): number | undefined {
  return /^\d+$/.test(text) ? Number(text) : (parseUnits(text) ?? total(CLOCK_FORM.exec(text)));
}

export function toSeconds(span: Span): number {
  const seconds = typeof span === 'number' ? span : parseDuration(span);
  if (seconds === undefined || !(seconds >= 0)) throw new Error(`"${span}" is not a duration such as 1h30m`);
  return seconds;
}

export function formatDuration(seconds: number): string {
  let left = Math.floor(seconds);
  let text = '';
  for (const [letter, unit] of Object.entries(UNITS)) {
    if (left >= unit) text += Math.floor(left / unit) + letter;
    left %= unit;
  }
  return text || '0s';
}

// Wall times are seconds since 1970 in the router's own zone.
const iso = (wall: number): string => new Date(wall * 1000).toISOString();
export const timeOfDay = (wall: number): string => iso(wall).slice(11, 19);
export const isoDate = (wall: number): string => iso(wall).slice(0, 10);

export function namedDate(wall: number): string {
  const [year, month, day] = isoDate(wall).split('-');
  return `${MONTHS[Number(month) - 1]}/${day}/${year}`;
}

/** Reads `2027-01-07` or `jan/07/2027`, with or without a time of day. */
export function parseWall(text: string): number | undefined {
  const [date = '', time = '00:00:00'] = text.trim().split(/[ T]/);
  const named = /^([a-z]{3})\/(\d\d)\/(\d{4})$/.exec(date.toLowerCase());
  const month = String(MONTHS.indexOf(named?.[1] ?? '') + 1).padStart(2, '0');
  const wall = Date.parse(`${named ? `${named[3]}-${month}-${named[2]}` : date}T${time}Z`) / 1000;
  return Number.isNaN(wall) ? undefined : wall;
}

export function toWall(text: string): number {
  const wall = parseWall(text);
  if (wall === undefined) throw new Error(`"${text}" is not a time such as 2027-01-07 14:05:09`);
  return wall;
}
