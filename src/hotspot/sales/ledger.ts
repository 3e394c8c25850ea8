import { type } from 'arktype';
import { pacer } from '@/lib/in-slices';
import type { SalesRecord } from '@/routeros/menus/sales-records';
import type { SalesPage } from '@/storage/tables/sales';
import { Books } from '../books/books';
import { checkEntry, type Entry } from '../books/entry';
import { entryRecord, entryRowOf, readEntry } from '../books/entry-row';
import { unpack } from '../books/summary';
import { RecordSet } from './record-set';
import { SalesIndex } from './sales-index';

/** All that any figure is worked out from. */
export interface Ledger {
  /** With those that have been cleared from the router. */
  sales: SalesIndex;
  books: Books;
}

const summarisedSale = type({
  at: '0 <= number.integer <= 253402300799',
  user: 'string',
  price: '0 <= number.integer <= 100000000000000',
  validity: 'string',
  profile: 'string',
  comment: 'string',
  'address?': 'string',
  'macAddress?': 'string',
});

export type SummarisedSale = typeof summarisedSale.infer;

/** A router's row as the device keeps it. */
export function recordOf({ name, source }: Omit<SalesRecord, 'id'>): string {
  return source === undefined ? name : entryRecord({ name, source });
}

const RECORDS_PER_PAUSE = 64;
/** An entry this long is a summary of many rows. */
const HEAVY_LENGTH = 1000;

/** A ledger that is filled from records: sales, entries, and summaries of both. Each counts once. */
export class RecordLedger implements Ledger {
  readonly sales = new SalesIndex();
  readonly books = new Books();
  private readonly entryRecords = new RecordSet();

  static async of(records: Iterable<string>): Promise<RecordLedger> {
    const ledger = new RecordLedger();
    await ledger.addAll(records);
    return ledger;
  }

  /** Counts records, readable or not, and a summary as one. */
  get size(): number {
    return this.sales.size + this.entryRecords.size;
  }

  has(record: string): boolean {
    return this.sales.has(record) || this.entryRecords.has(record);
  }

  async addAll(records: Iterable<string>): Promise<void> {
    const pause = pacer();
    let added = 0;
    for (const record of records) {
      this.add(record);
      if (++added % RECORDS_PER_PAUSE === 0 || record.length > HEAVY_LENGTH) await pause();
    }
  }

  add(record: string): void {
    const row = entryRowOf(record);
    if (!row) return this.sales.add(record);
    if (!this.entryRecords.add(record)) return;
    const entry = readEntry(row);
    if (typeof entry === 'string') this.books.unreadable.push({ name: row.name, problem: entry });
    else if (entry.kind === 'summary') this.addSummary(row.name, entry);
    else this.books.add(entry);
  }

  private addSummary(name: string, { sales, entries }: Entry<'summary'>): void {
    for (const sale of unpack(sales)) {
      if (summarisedSale.allows(sale)) this.sales.addSummarised({ address: '', macAddress: '', ...sale });
      else this.books.unreadable.push({ name, problem: 'damaged' });
    }
    for (const item of unpack(entries)) {
      const entry = checkEntry(item);
      if (typeof entry === 'string') this.books.unreadable.push({ name, problem: entry });
      else this.books.add(entry, 'router', true);
    }
  }
}

export function* recordsOn(pages: readonly SalesPage[]): Generator<string> {
  for (const { records } of pages) yield* records;
}
