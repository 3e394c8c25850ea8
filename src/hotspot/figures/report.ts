import { inSlices, pacer } from '@/lib/in-slices';
import { DAY } from '@/routeros/values/duration';
import type { WallTime } from '@/routeros/values/wall-time';
import type { Tender } from '../books/entry';
import type { Money } from '../money';
import { monthOf, type DayRange } from '../days';
import type { Total } from '../sales/sales-index';
import type { Span } from './periods';
import type { SaleSource } from './sources';
import { LINE_KEY } from './splits';
import type { Takings } from './takings';

export interface Line<Subject> extends Total {
  subject: Subject;
  /** See `LINE_KEY`. */
  key: string | number;
}

export interface Report {
  range: DayRange;
  total: Total;
  /** Days with sales, oldest first. */
  byDay: Line<WallTime>[];
  /** By seconds from midnight, with the most sales first. The other lists have the largest amount first. */
  byHour: Line<number>[];
  byPlan: Line<string>[];
  byBatch: Line<SaleSource>[];
  bySeller: Line<string>[];
  /** What counts at a first login has no tender. */
  byTender: Line<Tender | undefined>[];
}

class Tally<Subject> {
  private readonly lines = new Map<string | number, Line<Subject>>();

  add(key: string | number, subject: Subject, amount: Money, count = 1): void {
    const line = this.lines.get(key);
    if (!line) return void this.lines.set(key, { key, subject, count, amount });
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
  return { key: day, subject: day, ...takings.totalOn(day) };
}

export async function buildReport(takings: Takings, range: DayRange): Promise<Report> {
  const [plans, sellers, sources] = [new Tally<string>(), new Tally<string>(), new Tally<SaleSource>()];
  const [hours, tenders] = [new Tally<number>(), new Tally<Tender | undefined>()];
  const byDay: Line<WallTime>[] = [];
  const pause = pacer();
  for (const day of takings.days(range)) {
    for (const taking of takings.on(day)) {
      const { amount, plan, source, tender } = taking;
      const hour = LINE_KEY.hour(taking);
      plans.add(LINE_KEY.plan(taking), plan, amount);
      sources.add(LINE_KEY.batch(taking), source, amount);
      sellers.add(LINE_KEY.seller(taking), source.seller.name, amount);
      hours.add(hour, hour, amount);
      tenders.add(LINE_KEY.tender(taking), tender, amount);
    }
    if (takings.totalOn(day).count > 0) byDay.push(dayLine(takings, day));
    await pause();
  }
  return {
    range,
    total: takings.total(range),
    byDay,
    byHour: hours.largestFirst().sort((a, b) => b.count - a.count),
    byPlan: plans.largestFirst(),
    byBatch: sources.largestFirst(),
    bySeller: sellers.largestFirst(),
    byTender: tenders.largestFirst(),
  };
}

export async function totalOfSpan(takings: Takings, span: Span): Promise<Total> {
  const total = { count: 0, amount: 0 };
  await inSlices(takings.within(span), ({ at, amount }) => {
    if (at > (span.until ?? Infinity)) return;
    total.count += 1;
    total.amount += amount;
  });
  return total;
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
