import { DAY, durationParts, HOUR, MINUTE, readDuration, WEEK } from '@/routeros/values/duration';
import { plainText, readDecimal, type InputProblem } from './typed-text';

/** A router counts days, so these are the same whenever they begin. */
const MONTH = 30 * DAY;
const YEAR = 365 * DAY;
const LONGEST = 10 * YEAR;

type Unit = 'y' | 'mo' | 'w' | 'd' | 'h' | 'm' | 's';

/** A language's own words for each unit, with spaces between. `j` is a day in French and an hour in Indonesian. */
export type UnitWords = Partial<Record<Unit, string>>;

const UNITS: [Unit, RegExp, number][] = [
  ['y', /^(y|yrs?|years?)$/, YEAR],
  ['mo', /^(mos?|mths?|months?)$/, MONTH],
  ['w', /^(w|wks?|weeks?)$/, WEEK],
  ['d', /^(d|days?)$/, DAY],
  ['h', /^(h|hrs?|hours?)$/, HOUR],
  ['m', /^(m|mins?|minutes?)$/, MINUTE],
  ['s', /^(s|secs?|seconds?)$/, 1],
];

const PART = /(\d{1,12}(?:[.,]\d{1,6})?) ?(\p{L}+) ?/gu;

/** Seconds from `90m`, `1h 30m`, `1.5 hours`, `1 month` or `01:30:00`. Empty is 0, which means no limit. */
export function readTypedDuration(text: string, words: UnitWords = {}): number | InputProblem {
  if (isMonthOrMinute(text)) return 'ambiguous';
  const seconds = readSeconds(plainText(text).replace(/\s+/g, ' '), words);
  return typeof seconds === 'number' && seconds > LONGEST ? 'too-large' : seconds;
}

/** A capital M is a month to many people. Only hours or seconds beside it say otherwise. */
export function isMonthOrMinute(text: string): boolean {
  return /\p{Nd}\s*M(?!\p{L})/u.test(text.normalize('NFKC')) && !/\d\s*[hs]/.test(plainText(text));
}

function readSeconds(text: string, words: UnitWords): number | InputProblem {
  if (/^0*$/.test(text)) return 0;
  if (/^[\d.,]+$/.test(text)) return 'needs-unit';
  // Hours and minutes, or minutes and seconds?
  if (/^\d+:\d\d$/.test(text)) return 'ambiguous';
  if (text.includes(':'))
    return (/:[0-5]\d:[0-5]\d$/.test(text) ? readDuration(text) : undefined) ?? 'unreadable';
  if (text.replace(PART, '') !== '') return 'unreadable';

  let seconds = 0;
  for (const [, amount = '', unit = ''] of text.matchAll(PART)) {
    const count = readDecimal(amount);
    const size = UNITS.find(
      ([letter, names]) =>
        names.test(unit) ||
        plainText(words[letter] ?? '')
          .split(' ')
          .includes(unit),
    )?.[2];
    if (size === undefined) return 'unreadable';
    if (count === 'ambiguous') return count;
    seconds += count * size;
  }
  // A fraction of a second must not turn into "no limit".
  return seconds > 0 ? Math.max(1, Math.round(seconds)) : 0;
}

/** Text for a field that `readTypedDuration` reads back unchanged. */
export function typedDuration(seconds: number): string {
  return durationParts(seconds)
    .map((part) => part.join(''))
    .join(' ');
}
