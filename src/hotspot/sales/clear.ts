import { chunksOf } from '@/lib/chunks';
import { inSlices } from '@/lib/in-slices';
import type { Run } from '@/routeros/command';
import { failedWith, RouterError } from '@/routeros/failure';
import { hasDiskRoom, type Resource } from '@/routeros/menus/resource';
import { findRecords, removeRecords, type SalesRecord } from '@/routeros/menus/sales-records';
import type { WallTime } from '@/routeros/values/wall-time';
import { readEntry } from '../books/entry-row';
import { EARLIEST_REAL_TIME, monthOf } from '../days';
import { SalesCopy } from './copy';
import { recordOf } from './ledger';
import { readSale } from './sale';
import { summarise, type Item } from './summarise';
import { readWholeList } from './sync';

const RECORDS_PER_REMOVE = 200;
const TRIES = 3;
/** A guess at some hundreds of rows, beyond the room at which new vouchers and entries are held back. */
const WARNING_BYTES = 128 * 1024;

/** Whether to offer clearing, on a router with so many sales and entries. */
export function isShortOfRoom(board: Resource, records: number): boolean {
  return records > 0 && !hasDiskRoom(board, WARNING_BYTES);
}

export interface OldMonth {
  month: WallTime;
  /** Its sales and entries, each with the row that it had on the router. */
  rows: Map<Item, SalesRecord>;
}

/** Summaries and the shop's details always stay. */
function clearableIn({ name, source }: SalesRecord): Item | undefined {
  if (source === undefined) return readSale(name);
  const entry = readEntry({ name, source });
  return typeof entry === 'string' || entry.kind === 'summary' || entry.kind === 'shop' ? undefined : entry;
}

/** The finished months that the router still holds, oldest first. Unreadable and misdated records are in none. */
export function findOldMonths(run: Run, salesCopy: SalesCopy, now: WallTime): Promise<OldMonth[]> {
  return salesCopy.inTurn(async () => {
    const thisMonth = monthOf(now);
    const months = new Map<WallTime, OldMonth>();
    await inSlices((await readWholeList(run, salesCopy)).rows, (row) => {
      const item = clearableIn(row);
      if (!item || item.at < EARLIEST_REAL_TIME || item.at >= thisMonth) return;
      const month = monthOf(item.at);
      const old = months.get(month) ?? { month, rows: new Map() };
      old.rows.set(item, row);
      months.set(month, old);
    });
    return [...months.values()].sort((a, b) => a.month - b.month);
  });
}

/** Shows that these months were handed over as a file. Only `exportOldMonths` makes one. */
class ExportedMonths {
  constructor(private readonly chosen: readonly OldMonth[]) {}

  get months(): readonly OldMonth[] {
    return this.chosen;
  }
}

export type { ExportedMonths };

/** `deliver` resolves with false when the person backed out. */
export async function exportOldMonths(
  months: readonly OldMonth[],
  deliver: () => Promise<boolean>,
): Promise<ExportedMonths | undefined> {
  return (await deliver()) ? new ExportedMonths(months) : undefined;
}

/** An id may have passed to another record, so each is checked against its name just before it is sent. */
async function removeSome(run: Run, records: readonly SalesRecord[]): Promise<void> {
  const names = new Map(records.map(({ id, name }) => [id, name]));
  for (let attempt = 1; ; attempt++) {
    const present = await findRecords(run, [...names.keys()]);
    const ids = present.filter(({ id, name }) => names.get(id) === name).map(({ id }) => id);
    try {
      return await removeRecords(run, ids);
    } catch (error) {
      if (!failedWith(error, 'not-found') || attempt === TRIES) throw error;
    }
  }
}

export type ClearOutcome =
  /** `left` counts chosen records that are still on the router, because their ids changed meanwhile. */
  | { kind: 'cleared'; removed: number; left: number }
  /** At least `removed` have gone. Every total stands, and another run finishes the work. */
  | { kind: 'cut-off'; removed: number; error: RouterError }
  | { kind: 'copy-incomplete' };

/**
 * Puts summaries in the place of exported months, once every record of them has been read back from the phone's
 * database. No row goes before a summary covers it.
 */
export function clearOldMonths(
  run: Run,
  salesCopy: SalesCopy,
  { months }: ExportedMonths,
  onProgress?: (done: number) => void,
): Promise<ClearOutcome> {
  return salesCopy.inTurn(async () => {
    const all = months.flatMap(({ rows }) => [...rows.values()]);
    const { records: stored } = await SalesCopy.read(salesCopy.storage, salesCopy.routerId);
    const chosen = new Set<string>();
    await inSlices(all, (row) => stored.has(recordOf(row)) && chosen.add(row.name));
    if (chosen.size < all.length) return { kind: 'copy-incomplete' };

    let removed = 0;
    onProgress?.(removed);
    try {
      for (const { month, rows } of months) {
        await summarise(run, salesCopy, month, [...rows.keys()], async (covered) => {
          const due = covered.flatMap((item) => rows.get(item) ?? []);
          for (const some of chunksOf(due, RECORDS_PER_REMOVE)) {
            await removeSome(run, some);
            removed += some.length;
            onProgress?.(removed);
          }
        });
      }
      const left = (await readWholeList(run, salesCopy)).rows.filter(({ name }) => chosen.has(name)).length;
      return { kind: 'cleared', removed: all.length - left, left };
    } catch (error) {
      if (error instanceof RouterError) return { kind: 'cut-off', removed, error };
      throw error;
    }
  });
}
