import { inSlices } from '@/lib/in-slices';
import type { WallTime } from '@/routeros/values/wall-time';
import type { SalesPage } from '@/storage/tables/sales';
import type { Money } from '../money';
import { dayOf, EARLIEST_REAL_TIME, type DayRange } from './days';
import { RecordSet } from './record-set';
import { readSale, type Sale } from './sale';

export interface Total {
  count: number;
  amount: Money;
}

const NONE: readonly Sale[] = [];

/** The phone's sales records in memory, each held once and filed by day. It only grows. */
export class SalesIndex {
  readonly unreadable: string[] = [];
  private readonly records = new RecordSet();
  private readonly byDay = new Map<WallTime, { sales: Sale[]; amount: Money }>();
  private readonly byUser = new Map<string, Sale[]>();
  private readonly texts = new Map<string, string>();

  /** Counts unreadable records too. */
  get size(): number {
    return this.records.size;
  }

  has(record: string): boolean {
    return this.records.has(record);
  }

  add(record: string): void {
    if (!this.records.add(record)) return;
    const sale = readSale(record);
    if (!sale) return void this.unreadable.push(record);
    sale.validity = this.shared(sale.validity);
    sale.profile = this.shared(sale.profile);
    sale.comment = this.shared(sale.comment);
    const day = this.byDay.get(dayOf(sale.at)) ?? { sales: [], amount: 0 };
    day.sales.push(sale);
    day.amount += sale.price;
    this.byDay.set(dayOf(sale.at), day);

    const earlier = this.byUser.get(sale.user);
    if (earlier) earlier.splice(earlier.findLastIndex(({ at }) => at <= sale.at) + 1, 0, sale);
    else this.byUser.set(sale.user, [sale]);
  }

  /** Thousands of sales have the same plan and batch, and one copy of each text serves them all. */
  private shared(text: string): string {
    const known = this.texts.get(text);
    if (known === undefined) this.texts.set(text, text);
    return known ?? text;
  }

  /** The days that have sales, oldest first. */
  days({ first, last }: DayRange = { first: 0, last: Infinity }): WallTime[] {
    return [...this.byDay.keys()].filter((day) => day >= first && day <= last).sort((a, b) => a - b);
  }

  on(day: WallTime): readonly Sale[] {
    return this.byDay.get(day)?.sales ?? [];
  }

  totalOn(day: WallTime): Total {
    return { count: this.on(day).length, amount: this.byDay.get(day)?.amount ?? 0 };
  }

  *sales(range?: DayRange): Generator<Sale> {
    for (const day of this.days(range)) yield* this.on(day);
  }

  /** Sales that no usual report would show, since the router's clock was wrong when they were made. */
  misdated(now: WallTime): Sale[] {
    const latest = now < EARLIEST_REAL_TIME ? Infinity : dayOf(now);
    return this.days()
      .filter((day) => day < EARLIEST_REAL_TIME || day > latest)
      .flatMap((day) => this.on(day));
  }

  /** Oldest first. A renewed or reused code has several. */
  salesOf(user: string): readonly Sale[] {
    return this.byUser.get(user) ?? NONE;
  }
}

export async function indexPages(pages: readonly SalesPage[], index = new SalesIndex()): Promise<SalesIndex> {
  await inSlices(recordsOn(pages), (record) => index.add(record));
  return index;
}

function* recordsOn(pages: readonly SalesPage[]): Generator<string> {
  for (const { records } of pages) yield* records;
}
