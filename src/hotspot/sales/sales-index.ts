import { groupBy } from '@/lib/group-by';
import type { WallTime } from '@/routeros/values/wall-time';
import { batchOrigin, prepaidId } from '../comment/origin';
import type { Money } from '../money';
import { dayOf, type DayRange } from '../days';
import { RecordSet } from './record-set';
import { isSameSale, readSale, writeSale, type Sale } from './sale';

export interface Total {
  count: number;
  amount: Money;
}

interface Day {
  sales: Sale[];
  /** Made only for a day that a summary speaks of, or that is searched. */
  bySecond?: Map<WallTime, Sale[]>;
}

const NONE: readonly Sale[] = [];

/** The phone's sales records in memory, each held once and filed by day. It only grows. */
export class SalesIndex {
  readonly unreadable: string[] = [];
  private readonly records = new RecordSet();
  private readonly byDay = new Map<WallTime, Day>();
  private readonly byUser = new Map<string, Sale[]>();
  private readonly byBatch = new Map<string, Sale[]>();
  /** The list in `byBatch` that a comment leads to, or null. */
  private readonly byComment = new Map<string, Sale[] | null>();
  private readonly recordless = new Set<Sale>();
  private readonly texts = new Map<string, string>();

  /** Counts unreadable records too, and no sale that only a summary tells of. */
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
    const summarised = this.byDay.get(dayOf(sale.at))?.bySecond && this.find(sale);
    // A record says more than a summary does.
    if (summarised && this.recordless.delete(summarised)) Object.assign(summarised, sale);
    else this.file(sale);
  }

  /** A sale that a summary tells of. Its record may be here too, or come later. */
  addSummarised(facts: Omit<Sale, 'record'>): void {
    if (this.find(facts)) return;
    const sale = { ...facts, record: writeSale(facts) };
    this.recordless.add(sale);
    this.file(sale);
  }

  /** The same sale, whether from its record or from a summary. */
  find(sale: Omit<Sale, 'record'>): Sale | undefined {
    const day = this.byDay.get(dayOf(sale.at));
    if (!day) return undefined;
    day.bySecond ??= groupBy(day.sales, ({ at }) => at);
    return day.bySecond.get(sale.at)?.find((other) => isSameSale(sale, other));
  }

  private file(sale: Sale): void {
    sale.validity = this.shared(sale.validity);
    sale.profile = this.shared(sale.profile);
    sale.comment = this.shared(sale.comment);
    const day = this.byDay.get(dayOf(sale.at)) ?? { sales: [] };
    day.sales.push(sale);
    day.bySecond?.set(sale.at, [...(day.bySecond.get(sale.at) ?? []), sale]);
    this.byDay.set(dayOf(sale.at), day);
    this.batchFor(sale.comment)?.push(sale);

    const earlier = this.byUser.get(sale.user);
    if (earlier) earlier.splice(earlier.findLastIndex(({ at }) => at <= sale.at) + 1, 0, sale);
    else this.byUser.set(sale.user, [sale]);
  }

  private batchFor(comment: string): Sale[] | null {
    const known = this.byComment.get(comment);
    if (known !== undefined) return known;
    if (prepaidId(comment) !== undefined) return null;
    const key = batchOrigin(comment)?.key;
    const sales = key === undefined ? null : (this.byBatch.get(key) ?? []);
    if (key !== undefined && sales) this.byBatch.set(key, sales);
    this.byComment.set(comment, sales);
    return sales;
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

  *sales(range?: DayRange): Generator<Sale> {
    for (const day of this.days(range)) yield* this.on(day);
  }

  /** The first logins of each batch's cards, under the comment that it was made with. */
  get batches(): ReadonlyMap<string, readonly Sale[]> {
    return this.byBatch;
  }

  /** Oldest first. A renewed or reused code has several. */
  salesOf(user: string): readonly Sale[] {
    return this.byUser.get(user) ?? NONE;
  }
}
