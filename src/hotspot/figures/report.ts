import { pacer } from '@/lib/in-slices';
import { DAY } from '@/routeros/values/duration';
import type { WallTime } from '@/routeros/values/wall-time';
import type { Money } from '../money';
import { monthOf, type DayRange } from '../days';
import type { Total } from '../sales/sales-index';
import type { SaleSource } from './sources';
import type { Takings } from './takings';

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

function dayLine(takings: Takings, day: WallTime): Line<WallTime> {
  return { subject: day, ...takings.totalOn(day) };
}

export async function buildReport(takings: Takings, range: DayRange): Promise<Report> {
  const [plans, sellers, sources] = [new Tally<string>(), new Tally<string>(), new Tally<SaleSource>()];
  const byDay: Line<WallTime>[] = [];
  const pause = pacer();
  for (const day of takings.days(range)) {
    for (const { amount, plan, source } of takings.on(day)) {
      plans.add(plan, plan, amount);
      sources.add(source.key, source, amount);
      sellers.add(source.seller.key, source.seller.name, amount);
    }
    if (takings.totalOn(day).count > 0) byDay.push(dayLine(takings, day));
    await pause();
  }
  return {
    range,
    total: takings.total(range),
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
export function chartBars(takings: Takings, range: DayRange): Bars {
  const length = Math.max(FEWEST_BARS, (range.last - range.first) / DAY + 1);
  if (length <= MOST_BARS) {
    const bars = Array.from({ length }, (_, index) =>
      dayLine(takings, range.last - (length - 1 - index) * DAY),
    );
    return { unit: 'day', bars };
  }
  const months = new Tally<WallTime>();
  for (const day of takings.days(range)) {
    const { amount, count } = takings.totalOn(day);
    months.add(monthOf(day), monthOf(day), amount, count);
  }
  return { unit: 'month', bars: months.inOrder() };
}
