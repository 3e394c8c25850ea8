import { DAY } from '@/routeros/values/duration';
import type { WallTime } from '@/routeros/values/wall-time';

/** Whole days, each given by its midnight. Both ends count. */
export interface DayRange {
  first: WallTime;
  last: WallTime;
}

type NamedRange = 'today' | 'yesterday' | 'thisMonth' | 'lastMonth';

/** No router that keeps such records is this old: its clock had been reset. */
export const EARLIEST_REAL_TIME: WallTime = Date.UTC(2010, 0) / 1000;

export function dayOf(at: WallTime): WallTime {
  return at - (at % DAY);
}

/** A day that no usual report would show: the router's clock was wrong then, or is wrong now. */
export function isUnlikelyDay(day: WallTime, now: WallTime): boolean {
  return day < EARLIEST_REAL_TIME || (now >= EARLIEST_REAL_TIME && day > dayOf(now));
}

/** The first day of that month, or of one so many months later. */
export function monthOf(at: WallTime, monthsLater = 0): WallTime {
  const date = new Date(at * 1000);
  return Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + monthsLater) / 1000;
}

/** That day of the month that starts at `first`, or its last if it is shorter. */
export function dayOfMonth(first: WallTime, day: number): WallTime {
  return Math.min(first + (day - 1) * DAY, monthOf(first, 1) - DAY);
}

export function namedRange(name: NamedRange, now: WallTime): DayRange {
  const day = (first: WallTime): DayRange => ({ first, last: first });
  const month = (later: number): DayRange => ({
    first: monthOf(now, later),
    last: monthOf(now, later + 1) - DAY,
  });
  switch (name) {
    case 'today':
      return day(dayOf(now));
    case 'yesterday':
      return day(dayOf(now) - DAY);
    case 'thisMonth':
      return month(0);
    case 'lastMonth':
      return month(-1);
  }
}

export function isoDay(at: WallTime): string {
  return new Date(at * 1000).toISOString().slice(0, 10);
}
