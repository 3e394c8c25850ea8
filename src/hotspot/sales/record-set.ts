import { recordKey } from './sale';

/** A record starts with its date. */
const DATE_LENGTH = 11;

/** Sales records, each counted once. They are kept by date, since one huge set freezes the screen whenever it grows. */
export class RecordSet {
  size = 0;
  private readonly byDate = new Map<string, Set<string>>();

  has(record: string): boolean {
    const key = recordKey(record);
    return this.byDate.get(key.slice(0, DATE_LENGTH))?.has(key) ?? false;
  }

  /** False if it was there already. */
  add(record: string): boolean {
    const key = recordKey(record);
    const date = key.slice(0, DATE_LENGTH);
    let keys = this.byDate.get(date);
    if (!keys) this.byDate.set(date, (keys = new Set()));
    if (keys.has(key)) return false;
    keys.add(key);
    this.size++;
    return true;
  }
}
