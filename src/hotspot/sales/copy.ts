import { chunksOf } from '@/lib/chunks';
import { yieldToScreen, filterInSlices } from '@/lib/in-slices';
import { Listeners } from '@/lib/listeners';
import { oneAtATime } from '@/lib/one-at-a-time';
import { randomId } from '@/platform/random';
import type { Storage } from '@/storage/storage';
import { StorageError } from '@/storage/storage-error';
import { put } from '@/storage/table';
import { batches } from '@/storage/tables/batches';
import { outbox } from '@/storage/tables/books';
import { salesMarks, salesPages, type SalesMark, type SalesPage } from '@/storage/tables/sales';
import { OwnEntries } from '../books/own-entries';
import { RecordLedger, recordsOn, type Ledger } from './ledger';
import { RecordSet } from './record-set';
import type { SalesIndex } from './sales-index';

const PAGE_SIZE = 500;
/** Keeps each write, and the checking of it, short. */
const PAGES_PER_WRITE = 8;

export type RouterList = NonNullable<SalesMark['seen']>;

type ListState = Pick<SalesMark, 'phoneOnly' | 'seen'>;

/** One router's sales and books on the phone. It never shows a record that was not saved first. */
export class SalesCopy {
  /** Reading from the router, sending to it and clearing it must not overlap. */
  readonly inTurn = oneAtATime();
  /** When it was last brought up to date since the app started, by the phone's clock. */
  readAt: number | undefined;
  private held = new RecordLedger();
  private own = new OwnEntries(this, this.held.books);
  private shown: Ledger | undefined;
  private openPage: SalesPage | undefined;
  /** Of the last write that this copy made or found, and of one that is under way. */
  private revisions: (string | undefined)[] = [];
  private readonly listeners = new Listeners();

  private constructor(
    readonly storage: Storage,
    readonly routerId: string,
  ) {}

  /** Always reads the database itself. Use `openSalesCopy` to share one copy. */
  static async read(storage: Storage, routerId: string): Promise<SalesCopy> {
    const salesCopy = new SalesCopy(storage, routerId);
    salesCopy.revisions = [salesCopy.mark?.revision];
    await salesCopy.load(await storage.read(salesPages, routerId));
    return salesCopy;
  }

  private async load(pages: readonly SalesPage[]): Promise<void> {
    this.openPage = pages.find(({ records }) => records.length < PAGE_SIZE);
    this.held = await RecordLedger.of(recordsOn(pages));
    this.own = new OwnEntries(this, this.held.books);
    this.shown = undefined;
  }

  /** A new object whenever this device makes an entry, and once a reading from the router has been taken in whole. */
  get ledger(): Ledger {
    if (this.own.takeIn() || !this.shown) this.shown = { sales: this.held.sales, books: this.held.books };
    return this.shown;
  }

  get index(): SalesIndex {
    return this.held.sales;
  }

  /** The records that came from the router. */
  get records(): Pick<RecordLedger, 'size' | 'has'> {
    return this.held;
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    const stops = [outbox, batches].map((table) => this.storage.subscribe(table, listener));
    stops.push(this.listeners.subscribe(listener));
    return () => stops.forEach((stop) => stop());
  };

  private get mark(): SalesMark | undefined {
    return this.storage.get(salesMarks, { routerId: this.routerId });
  }

  /** False once something else has written the stored sales, such as a restore. */
  get isCurrent(): boolean {
    return this.revisions.includes(this.mark?.revision);
  }

  /** The router's list as last read, provided that every record of it is still on the phone. */
  get seen(): RouterList | undefined {
    return this.mark?.kept === this.held.size ? this.mark.seen : undefined;
  }

  /** How many sales and entries the router had lost when it was last read whole. */
  get phoneOnly(): number {
    return this.mark?.phoneOnly ?? 0;
  }

  /** Saves those of the records that are new, and with the last of them any change to the state of the router's list. */
  async keep(records: Iterable<string>, change: Partial<ListState> = {}): Promise<void> {
    const state = { phoneOnly: this.phoneOnly, seen: this.seen, ...change };
    const unsaved = new RecordSet();
    const waiting = await filterInSlices(records, (record) => !this.held.has(record) && unsaved.add(record));
    const grows = waiting.length > 0;
    do {
      const some = waiting.splice(0, PAGE_SIZE * PAGES_PER_WRITE);
      const pages = some.length > 0 ? paginate(this.openPage, some) : [];
      const seen = waiting.length === 0 ? state.seen : undefined;
      await this.write(pages, { ...state, seen, kept: this.held.size + some.length });
      this.openPage = pages.at(-1) ?? this.openPage;
      await this.held.addAll(some);
      if (some.length > PAGE_SIZE) await yieldToScreen();
    } while (waiting.length > 0);
    if (grows) this.shown = undefined;
    this.listeners.notify();
  }

  /** For the rare record that was corrected on the router: the whole copy is loaded again. */
  async forget(isWrong: (record: string) => boolean): Promise<void> {
    const before = await this.storage.read(salesPages, this.routerId);
    const after = before.map((page) => ({ ...page, records: page.records.filter((one) => !isWrong(one)) }));
    const changed = after.filter(({ records }, index) => records.length !== before[index]?.records.length);
    await this.write(changed, { phoneOnly: this.phoneOnly, kept: 0 });
    await this.load(after);
    this.listeners.notify();
  }

  private async write(pages: readonly SalesPage[], state: Omit<SalesMark, 'revision'>): Promise<void> {
    const { routerId } = this;
    const mark = { ...state, revision: randomId() };
    this.revisions.push(mark.revision);
    await this.storage.save(() => {
      // The open page may have changed, or the router been deleted.
      if (!this.isCurrent) throw new StorageError('write-failed');
      return [
        ...pages.map((page) => put(salesPages, { routerId, id: page.id }, page)),
        put(salesMarks, { routerId }, mark),
      ];
    });
    this.revisions = [mark.revision];
  }
}

function paginate(open: SalesPage | undefined, records: readonly string[]): SalesPage[] {
  const room = open ? PAGE_SIZE - open.records.length : 0;
  const pages = open && room > 0 ? [{ ...open, records: [...open.records, ...records.slice(0, room)] }] : [];
  for (const some of chunksOf(records.slice(room), PAGE_SIZE)) pages.push({ id: randomId(), records: some });
  return pages;
}

/** Only the router that was opened last stays in memory. */
const lastOpened = new WeakMap<Storage, SalesCopy>();
const opening = oneAtATime();

/** Sends nothing to the router, and works offline. */
export function openSalesCopy(storage: Storage, routerId: string): Promise<SalesCopy> {
  return opening(async () => {
    const last = lastOpened.get(storage);
    if (last?.routerId === routerId && last.isCurrent) return last;
    const salesCopy = await SalesCopy.read(storage, routerId);
    lastOpened.set(storage, salesCopy);
    return salesCopy;
  });
}
