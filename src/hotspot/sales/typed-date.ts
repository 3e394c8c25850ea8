import { MONTH_NAMES, readDate, type WallTime } from '@/routeros/values/wall-time';
import { plainText } from '../input/typed-text';

const twoDigits = (text: string): string => text.padStart(2, '0');

function dateOf(year: string, month: string, day: string): WallTime | undefined {
  return readDate(`${year.length === 2 ? `20${year}` : year}-${twoDigits(month)}-${twoDigits(day)}`);
}

function monthNumber(word: string, localNames: readonly string[]): string {
  for (const names of [localNames.map(plainText), MONTH_NAMES]) {
    const matches = names.filter((name) => name.startsWith(word) || word.startsWith(name));
    if (matches.length === 1) return String(names.indexOf(matches[0] ?? '') + 1);
  }
  return '';
}

export type DateOrder = 'day-first' | 'month-first';

/**
 * Midnight of `2026-03-14`, `14/3/26`, `3.14.2026`, `14 March 2026` or `mar/14/2026`. `03/04/2026` is `ambiguous`.
 * `order` settles that. Month names are English, or the twelve given.
 */
export function readTypedDate(
  text: string,
  localMonthNames: readonly string[] = [],
  order?: DateOrder,
): WallTime | 'ambiguous' | 'unreadable' {
  const plain = plainText(text)
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    .replace(/(\d)(?:st|nd|rd|th|er)\b| (?:de|of)(?= )/g, '$1');
  const parts = plain.split(/[\s,./\u060c\u2010-\u2015-]+/).filter(Boolean);
  const [word, ...otherWords] = parts.filter((part) => !/^\d+$/.test(part));
  const [first = '', second = '', third = ''] = parts.filter((part) => part !== word);
  if (parts.length !== 3 || otherWords.length > 0) return 'unreadable';

  if (word) {
    const month = monthNumber(word, localMonthNames);
    return (first.length === 4 ? dateOf(first, month, second) : dateOf(second, month, first)) ?? 'unreadable';
  }
  if (first.length === 4) return dateOf(first, second, third) ?? 'unreadable';
  const [dayFirst, monthFirst] = [dateOf(third, second, first), dateOf(third, first, second)];
  if (dayFirst !== undefined && monthFirst !== undefined && dayFirst !== monthFirst)
    return order ? { 'day-first': dayFirst, 'month-first': monthFirst }[order] : 'ambiguous';
  return dayFirst ?? monthFirst ?? 'unreadable';
}
