import { recordKey } from '@/storage/tables/sales';

/** A record starts with its date, in either style, and its time lies within the second range. */
const DATE_END = 11;
const TIME = { start: 13, end: 22 };

function timeCode(key: string): number {
  let code = 0;
  for (let at = TIME.start; at < TIME.end; at++) code = (code * 31 + key.charCodeAt(at)) & 0x3fffffff;
  return code;
}

/**
 * Sales records, each counted once. They are filed by date and time, because Chromium copies every text key
 * of a set into one table, which freezes the screen when it grows or is collected.
 */
export class RecordSet {
  size = 0;
  private readonly byDate = new Map<string, Map<number, string>>();
  /** Those whose place another record took first. */
  private readonly others = new Set<string>();

  has(record: string): boolean {
    const key = recordKey(record);
    const first = this.byDate.get(key.slice(0, DATE_END))?.get(timeCode(key));
    return first !== undefined && (first === key || this.others.has(key));
  }

  /** False if it was there already. */
  add(record: string): boolean {
    const key = recordKey(record);
    const date = key.slice(0, DATE_END);
    let byTime = this.byDate.get(date);
    if (!byTime) this.byDate.set(date, (byTime = new Map<number, string>()));
    const time = timeCode(key);
    const first = byTime.get(time);
    if (first === undefined) byTime.set(time, key);
    else if (first === key || this.others.has(key)) return false;
    else this.others.add(key);
    this.size++;
    return true;
  }
}
