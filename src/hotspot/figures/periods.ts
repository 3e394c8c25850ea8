import { DAY, WEEK } from '@/routeros/values/duration';
import type { WallTime } from '@/routeros/values/wall-time';
import { dayOf, monthOf, namedRange, type DayRange } from '../days';

export const PERIODS = ['today', 'yesterday', 'thisWeek', 'thisMonth', 'lastMonth'] as const;

export type Period = (typeof PERIODS)[number];

/** The first day of that week. `weekStart` counts from 0 for Sunday. */
export function weekOf(at: WallTime, weekStart: number): WallTime {
  return dayOf(at) - ((new Date(at * 1000).getUTCDay() - weekStart + 7) % 7) * DAY;
}

export function periodRange(period: Period, now: WallTime, weekStart: number): DayRange {
  if (period !== 'thisWeek') return namedRange(period, now);
  const first = weekOf(now, weekStart);
  return { first, last: first + WEEK - DAY };
}

/** Days of which the last may count only up to the moment `until`. */
export interface Span extends DayRange {
  until?: WallTime;
}

/** Steps back by whole months where the range is made of them, or is the start of one. Otherwise by its own length. */
function stepBack({ first, last }: DayRange): (at: WallTime) => WallTime {
  const length = last + DAY - first;
  const endsMonth = monthOf(last + DAY) === last + DAY;
  const byMonths = first === monthOf(first) && length > WEEK && (endsMonth || monthOf(last) === first);
  if (!byMonths) return (at) => at - length;
  let months = 1;
  while (monthOf(first, months) <= last) months++;
  return (at) =>
    at === last + DAY - 1 && endsMonth
      ? first - 1
      : Math.min(monthOf(at, -months) + at - monthOf(at), monthOf(at, 1 - months) - 1);
}

/** What a range is compared with. One that is still running meets only as much of the period before as has passed of itself. */
export function periodBefore(range: DayRange, now: WallTime): Span | undefined {
  if (now < range.first) return undefined;
  const back = stepBack(range);
  const end = back(Math.min(now, range.last + DAY - 1));
  const days = { first: back(range.first), last: dayOf(end) };
  return end === days.last + DAY - 1 ? days : { ...days, until: end };
}
