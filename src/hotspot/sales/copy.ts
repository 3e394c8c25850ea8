import { chunksOf } from '@/lib/chunks';
import { yieldToScreen, filterInSlices, inSlices } from '@/lib/in-slices';
import { Listeners } from '@/lib/listeners';
import { oneAtATime } from '@/lib/one-at-a-time';
import { randomId } from '@/platform/random';
import type { Storage } from '@/storage/storage';
import { StorageError } from '@/storage/storage-error';
import { put } from '@/storage/table';
import { salesMarks, salesPages, type SalesMark, type SalesPage } from '@/storage/tables/sales';
import { RecordSet } from './record-set';
import { SalesIndex, indexPages } from './sales-index';

const PAGE_SIZE = 500;
/** Keeps each write, and the checking of it, short. */
const PAGES_PER_WRITE = 8;

export type RouterList = NonNullable<SalesMark['seen']>;

/** One router's sales on the phone. The index never holds a record that was not saved first. */
export class SalesCopy {
  /** Reading from the router and clearing it must not overlap. */
  readonly inTurn = oneAtATime();
  readonly index = new SalesIndex();
  private openPage: SalesPage | undefined;
  /** Of the last write that this copy made or found, and of one that is under way. */
  private revisions: (string | undefined)[] = [];
  private readonly listeners = new Listeners();
  private settledSize = 0;

  private constructor(
    readonly storage: Storage,
    readonly routerId: string,
  ) {}

  /** Always reads the database itself. Use `openSalesBook` to share one copy. */
  static async read(storage: Storage, routerId: string): Promise<SalesCopy> {
    const salesCopy = new SalesCopy(storage, routerId);
    salesCopy.revisions = [salesCopy.mark?.revision];
    const pages = await storage.read(salesPages, routerId);
    salesCopy.openPage = pages.find(({ records }) => records.length < PAGE_SIZE);
    await indexPages(pages, salesCopy.index);
    salesCopy.settledSize = salesCopy.index.size;
    return salesCopy;
  }

  /** Changes once a reading from the router has been taken in whole. */
  readonly version = (): number => this.settledSize;

  readonly subscribe = this.listeners.subscribe;

  private get mark(): SalesMark | undefined {
    return this.storage.get(salesMarks, { routerId: this.routerId });
  }

  /** False once something else has written the stored sales, such as a restore. */
  get isCurrent(): boolean {
    return this.revisions.includes(this.mark?.revision);
  }

  /** The router's list as last read, provided that every record of it is still on the phone. */
  get seen(): RouterList | undefined {
    return this.mark?.kept === this.index.size ? this.mark.seen : undefined;
  }

  /** Saves those of the records that are new, and with the last of them the state of the router's list. */
  async keep(records: Iterable<string>, onRouter: number, seen: RouterList | undefined): Promise<void> {
    const unsaved = new RecordSet();
    const waiting = await filterInSlices(records, (record) => !this.index.has(record) && unsaved.add(record));
    const phoneOnly = Math.max(0, this.index.size + waiting.length - onRouter);
    do {
      const some = waiting.splice(0, PAGE_SIZE * PAGES_PER_WRITE);
      await this.write(some, { phoneOnly, seen: waiting.length === 0 ? seen : undefined });
      if (some.length > PAGE_SIZE) await yieldToScreen();
    } while (waiting.length > 0);
    this.settledSize = this.index.size;
    this.listeners.notify();
  }

  private async write(records: string[], state: Pick<SalesMark, 'phoneOnly' | 'seen'>): Promise<void> {
    const { routerId } = this;
    const pages = records.length > 0 ? paginate(this.openPage, records) : [];
    const mark = { ...state, revision: randomId(), kept: this.index.size + records.length };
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
    this.openPage = pages.at(-1) ?? this.openPage;
    await inSlices(records, (record) => this.index.add(record));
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
