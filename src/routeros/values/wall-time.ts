/** What the router's clock shows, as seconds since 1970. It has no zone: read it with the UTC getters. */
export type WallTime = number;

/** `named` is `mar/15/2026`, printed before RouterOS 7.10; `iso` is `2026-03-15`. */
export type DateStyle = 'named' | 'iso';

export const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

/** Years of sales and stamps fall on few days. The limit is for a table of nonsense. */
const knownDates = new Map<string, WallTime>();
const MOST_KNOWN_DATES = 5000;

/** Midnight of a date in either style; undefined for a day that no calendar has. */
export function readDate(text: string): WallTime | undefined {
  const known = knownDates.get(text);
  if (known !== undefined) return known;
  const day = parseDate(text);
  if (day !== undefined && knownDates.size < MOST_KNOWN_DATES) knownDates.set(text, day);
  return day;
}

function parseDate(text: string): WallTime | undefined {
  const iso = /^(\d{4})-(\d\d)-(\d\d)$/.exec(text);
  if (iso) return calendarDay(Number(iso[1]), Number(iso[2]) - 1, Number(iso[3]));
  const named = /^([a-z]{3})\/(\d\d)\/(\d{4})$/.exec(text.toLowerCase());
  if (!named) return undefined;
  return calendarDay(Number(named[3]), MONTH_NAMES.indexOf(named[1] ?? ''), Number(named[2]));
}

function calendarDay(year: number, month: number, day: number): WallTime | undefined {
  const date = new Date(Date.UTC(year, month, day));
  return year >= 1970 && date.getUTCMonth() === month ? date.getTime() / 1000 : undefined;
}

export function readWallTime(date: string, time: string): WallTime | undefined {
  const midnight = readDate(date);
  const clock = /^([01]\d|2[0-3]):([0-5]\d):([0-5]\d)$/.exec(time);
  if (midnight === undefined || !clock) return undefined;
  return midnight + Number(clock[1]) * 3600 + Number(clock[2]) * 60 + Number(clock[3]);
}

/** `mar/15/2026 14:05:09` or `2026-03-15 14:05:09`. */
export function writeWallTime(at: WallTime, style: DateStyle): string {
  const moment = new Date(at * 1000);
  const iso = moment.toISOString();
  const date =
    style === 'iso'
      ? iso.slice(0, 10)
      : `${MONTH_NAMES[moment.getUTCMonth()]}/${iso.slice(8, 10)}/${iso.slice(0, 4)}`;
  return `${date} ${iso.slice(11, 19)}`;
}
