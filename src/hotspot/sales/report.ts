import { inSlices } from '@/lib/in-slices';
import { DAY } from '@/routeros/values/duration';
import type { WallTime } from '@/routeros/values/wall-time';
import type { Batch } from '@/storage/tables/batches';
import type { Money } from '../money';
import { monthOf, type DayRange } from './days';
import type { SalesIndex, Total } from './sales-index';
import { sourceFinder, type SaleSource } from './sources';

export interface Line<Subject> extends Total {
  subject: Subject;
}

export interface Report {
  range: DayRange;
  total: Total;
  /** Days with sales, oldest first. The other lists have the largest amount first. */
  byDay: Line<WallTime>[];
  byPlan: Line<string>[];
  byBatch: Line<SaleSource>[];
  bySeller: Line<string>[];
}

class Tally<Subject> {
  private readonly lines = new Map<unknown, Line<Subject>>();

  add(key: unknown, subject: Subject, amount: Money, count = 1): void {
    const line = this.lines.get(key);
    if (!line) return void this.lines.set(key, { subject, count, amount });
    line.count += count;
    line.amount += amount;
  }

  inOrder(): Line<Subject>[] {
    return [...this.lines.values()];
  }

  largestFirst(): Line<Subject>[] {
    return this.inOrder().sort((a, b) => b.amount - a.amount || b.count - a.count);
  }
}

function dayLine(salesIndex: SalesIndex, day: WallTime): Line<WallTime> {
  return { subject: day, ...salesIndex.totalOn(day) };
}

export function totalOf(salesIndex: SalesIndex, range?: DayRange): Total {
  const total = { count: 0, amount: 0 };
  for (const day of salesIndex.days(range)) {
    const { count, amount } = salesIndex.totalOn(day);
    total.count += count;
    total.amount += amount;
  }
  return total;
}

export async function buildReport(
  salesIndex: SalesIndex,
  range: DayRange,
  batches: readonly Batch[],
): Promise<Report> {
  const sourceOf = sourceFinder(batches);
  const [plans, sellers, sources] = [new Tally<string>(), new Tally<string>(), new Tally<SaleSource>()];
  const total = totalOf(salesIndex, range);
  const byDay = salesIndex.days(range).map((day) => dayLine(salesIndex, day));
  await inSlices(salesIndex.sales(range), ({ price, profile, comment }) => {
    const source = sourceOf(comment);
    plans.add(profile, profile, price);
    sources.add(source.key, source, price);
    // "Kiosk" and "kiosk" are one seller.
    sellers.add(source.seller.toLowerCase(), source.seller, price);
  });
  return {
    range,
    total,
    byDay,
    byPlan: plans.largestFirst(),
    byBatch: sources.largestFirst(),
    bySeller: sellers.largestFirst(),
  };
}

const FEWEST_BARS = 7;
const MOST_BARS = 62;

export interface Bars {
  unit: 'day' | 'month';
  bars: Line<WallTime>[];
}

/** A bar for each day, going back to a week for comparison. A long range gets one for each month with sales. */
export function chartBars(salesIndex: SalesIndex, range: DayRange): Bars {
  const length = Math.max(FEWEST_BARS, (range.last - range.first) / DAY + 1);
  if (length <= MOST_BARS) {
    const bars = Array.from({ length }, (_, index) =>
      dayLine(salesIndex, range.last - (length - 1 - index) * DAY),
    );
    return { unit: 'day', bars };
  }
  const months = new Tally<WallTime>();
  for (const day of salesIndex.days(range)) {
    const { amount, count } = salesIndex.totalOn(day);
    months.add(monthOf(day), monthOf(day), amount, count);
  }
  return { unit: 'month', bars: months.inOrder() };
}
