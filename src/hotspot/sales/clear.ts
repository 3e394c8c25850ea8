import { inSlices } from '@/lib/in-slices';
import type { Run } from '@/routeros/command';
import { failedWith } from '@/routeros/failure';
import { listSalesRecords, removeSalesRecords, type SalesRecord } from '@/routeros/menus/sales-records';
import type { WallTime } from '@/routeros/values/wall-time';
import type { Money } from '../money';
import { SalesCopy } from './copy';
import { EARLIEST_REAL_TIME, monthOf } from './days';
import { readSale, type Sale } from './sale';
import { readWholeList } from './sync';

const RECORDS_PER_REMOVE = 200;
const TRIES = 3;

export interface OldMonth {
  month: WallTime;
  amount: Money;
  /** Each with the id that it had on the router. */
  sales: (Sale & { id: string })[];
}

/** The finished months that the router still holds, oldest first. Unreadable and misdated records are in none. */
export function findOldMonths(run: Run, salesCopy: SalesCopy, now: WallTime): Promise<OldMonth[]> {
  return salesCopy.inTurn(async () => {
    const thisMonth = monthOf(now);
    const months = new Map<WallTime, OldMonth>();
    await inSlices(await readWholeList(run, salesCopy), ({ id, name }) => {
      const sale = readSale(name);
      if (!sale || sale.at < EARLIEST_REAL_TIME || sale.at >= thisMonth) return;
      const month = monthOf(sale.at);
      const old = months.get(month) ?? { month, amount: 0, sales: [] };
      old.sales.push({ ...sale, id });
      old.amount += sale.price;
      months.set(month, old);
    });
    return [...months.values()].sort((a, b) => a.month - b.month);
  });
}

/** Shows that these months were handed over as a file. Only `exportOldMonths` makes one. */
class ExportedMonths {
  constructor(private readonly months: readonly OldMonth[]) {}

  records(): SalesRecord[] {
    return this.months.flatMap(({ sales }) => sales.map(({ id, record }) => ({ id, name: record })));
  }
}

export type { ExportedMonths };

/** `deliver` resolves with false when the person backed out. */
export async function exportOldMonths(
  months: readonly OldMonth[],
  deliver: (sales: readonly Sale[]) => Promise<boolean>,
): Promise<ExportedMonths | undefined> {
  return (await deliver(months.flatMap(({ sales }) => sales))) ? new ExportedMonths(months) : undefined;
}

/** An id may have passed to another record, so each is checked against its name just before it is sent. */
async function removeSome(run: Run, records: readonly SalesRecord[]): Promise<void> {
  const names = new Map(records.map(({ id, name }) => [id, name]));
  for (let attempt = 1; ; attempt++) {
    const present = await listSalesRecords(run, [...names.keys()]);
    const ids = present.filter(({ id, name }) => names.get(id) === name).map(({ id }) => id);
    try {
      return await removeSalesRecords(run, ids);
    } catch (error) {
      if (!failedWith(error, 'not-found') || attempt === TRIES) throw error;
    }
  }
}

/** `left` counts chosen records that are still on the router, because their ids changed meanwhile. */
export type ClearOutcome = { kind: 'cleared'; removed: number; left: number } | { kind: 'copy-incomplete' };

/** Removes exported months from the router, once every record of them has been read back from the phone's database. */
export function clearOldMonths(
  run: Run,
  salesCopy: SalesCopy,
  exported: ExportedMonths,
  onProgress?: (done: number) => void,
): Promise<ClearOutcome> {
  return salesCopy.inTurn(async () => {
    const records = exported.records();
    const { index: stored } = await SalesCopy.read(salesCopy.storage, salesCopy.routerId);
    const chosen = new Set<string>();
    await inSlices(records, ({ name }) => stored.has(name) && chosen.add(name));
    if (chosen.size < records.length) return { kind: 'copy-incomplete' };

    // Saved first, so that a run that is cut off still counts them as existing only here.
    await salesCopy.keep([], Math.max(0, (salesCopy.seen?.count ?? 0) - records.length), undefined);
    for (let done = 0; done < records.length; done += RECORDS_PER_REMOVE) {
      onProgress?.(done);
      await removeSome(run, records.slice(done, done + RECORDS_PER_REMOVE));
    }
    const left = (await readWholeList(run, salesCopy)).filter(({ name }) => chosen.has(name)).length;
    return { kind: 'cleared', removed: records.length - left, left };
  });
}
