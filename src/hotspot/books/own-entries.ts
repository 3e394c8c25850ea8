import { batches } from '@/storage/tables/batches';
import { outbox } from '@/storage/tables/books';
import { carriedEntries } from './batch-entries';
import type { Books, Origin } from './books';
import type { Entry } from './entry';
import { readEntry } from './entry-row';
import type { BooksPlace } from './outbox';

/** Puts into the books what this device knows and the router does not yet. */
export class OwnEntries {
  /** Stored lists and records keep their identity until they change. */
  private readonly taken = new WeakSet<object>();

  constructor(
    private readonly place: BooksPlace,
    private readonly books: Books,
  ) {}

  /** Costs nothing when nothing was saved since. True if the books changed. */
  takeIn(): boolean {
    const { storage, routerId } = this.place;
    const waiting = this.unseen(storage.list(outbox, routerId)).flatMap((row) => {
      const entry = readEntry(row);
      return typeof entry === 'string' || entry.kind === 'summary' ? [] : [entry];
    });
    // First, so that a batch whose entry is waiting is not taken for one from before the books.
    const grew = this.add(waiting, 'outbox');
    const made = this.unseen(storage.list(batches, routerId));
    const carried = made.flatMap((batch) => carriedEntries(this.place, this.books, batch));
    return this.add(carried, 'carried') || grew;
  }

  private add(entries: readonly Entry[], origin: Origin): boolean {
    return entries.filter((entry) => this.books.add(entry, origin)).length > 0;
  }

  private unseen<Value extends object>(list: readonly Value[]): Value[] {
    if (this.taken.has(list)) return [];
    const values = list.filter((value) => !this.taken.has(value));
    for (const each of [list, ...values]) this.taken.add(each);
    return values;
  }
}
