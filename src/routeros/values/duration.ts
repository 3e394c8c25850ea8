export const MINUTE = 60;
export const HOUR = 3600;
export const DAY = 86_400;
export const WEEK = 7 * DAY;

const DURATION =
  /^(?:(\d{1,9})w)?(?:(\d{1,9})d)? ?(?:(\d{1,9}):(\d\d):(\d\d)(?:\.\d+)?|(?:(\d{1,9})h)?(?:(\d{1,9})m)?(?:(\d{1,9})s)?(?:\d+ms)?(?:\d+us)?)$/;

/** Whole seconds from any form that a router prints: `1w2d3h4m5s`, `1d02:03:04`, `950ms`. */
export function readDuration(text: string): number | undefined {
  if (/^\d{1,12}$/.test(text)) return Number(text);
  const parts = DURATION.exec(text);
  if (!parts || text.trim() === '') return undefined;
  const part = (index: number): number => Number(parts[index] ?? 0);
  return (
    part(1) * WEEK +
    part(2) * DAY +
    (part(3) + part(6)) * HOUR +
    (part(4) + part(7)) * MINUTE +
    part(5) +
    part(8)
  );
}

const UNITS = [
  ['d', DAY],
  ['h', HOUR],
  ['m', MINUTE],
  ['s', 1],
] as const;

export type DurationUnit = (typeof UNITS)[number][0];

/** Largest first, with zero parts left out. Plans are sold in days, so weeks stay days. */
export function durationParts(seconds: number): [count: number, unit: DurationUnit][] {
  const parts: [number, DurationUnit][] = [];
  let rest = seconds;
  for (const [unit, size] of UNITS) {
    if (rest >= size) parts.push([Math.floor(rest / size), unit]);
    rest %= size;
  }
  return parts;
}

/** The unit form, which every version accepts. `0` clears a limit. */
export function writeDuration(seconds: number): string {
  return durationParts(seconds).flat().join('') || '0';
}
