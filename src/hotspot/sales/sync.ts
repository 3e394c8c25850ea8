import { inSlices } from '@/lib/in-slices';
import type { Run } from '@/routeros/command';
import { ifAvailable } from '@/routeros/menus/menu';
import { listSalesRecords, type SalesRecord } from '@/routeros/menus/sales-records';
import { WEEK } from '@/routeros/values/duration';
import { idNumber } from '@/routeros/values/scalars';
import type { RouterTarget } from '../router-target';
import { openSalesCopy, type RouterList, type SalesCopy } from './copy';
import { readNewRecords } from './new-records';

/** A removal and an addition in the middle of the list can cancel out in the count. This bounds how long. */
const WHOLE_READ_EVERY_MS = WEEK * 1000;

export interface SyncOptions {
  /** A whole read holds up everything else, so a longer list than this is left for later. */
  wholeReadLimit?: number;
  /** Reads the whole list, whatever the quick check would say. */
  whole?: boolean;
  /** How many records a whole read has brought so far, and 0 once it has ended. */
  onProgress?: (read: number) => void;
}

export type SyncOutcome = { kind: 'current' } | { kind: 'put-off'; onRouter: number };

async function keepList(
  salesCopy: SalesCopy,
  records: readonly SalesRecord[],
  { anchors, ...list }: RouterList,
): Promise<void> {
  let [first, last] = [anchors[0], anchors.at(-1)];
  const names: string[] = [];
  await inSlices(records, (record) => {
    if (!first || idNumber(record.id) < idNumber(first.id)) first = record;
    if (!last || idNumber(record.id) > idNumber(last.id)) last = record;
    names.push(record.name);
  });
  await salesCopy.keep(names, list.count, { ...list, anchors: first && last ? [first, last] : [] });
}

/** Copies the router's whole list to the phone, and returns it. Call it in the copy's turn. */
export async function readWholeList(
  run: Run,
  salesCopy: SalesCopy,
  onRead?: (read: number) => void,
): Promise<SalesRecord[]> {
  let read = 0;
  const records = await listSalesRecords(run, undefined, {
    onRows: (rows) => onRead?.((read += rows.length)),
  });
  await keepList(salesCopy, records, { count: records.length, anchors: [], wholeAt: Date.now() });
  return records;
}

/** Brings the phone's copy up to date, with as little reading as is safe. It writes nothing to the router. */
export function syncSales(run: Run, salesCopy: SalesCopy, options: SyncOptions = {}): Promise<SyncOutcome> {
  const { wholeReadLimit = Infinity, whole, onProgress } = options;
  return salesCopy.inTurn(async () => {
    const seen = whole ? undefined : salesCopy.seen;
    const mayPutOff = wholeReadLimit < Infinity;
    const { total, records } = seen || mayPutOff ? await readNewRecords(run, seen) : {};
    if (seen && records) {
      if (records.length > 0)
        await keepList(salesCopy, records, { ...seen, count: seen.count + records.length });
      if (mayPutOff || Math.abs(Date.now() - seen.wholeAt) < WHOLE_READ_EVERY_MS) return { kind: 'current' };
    }
    if (total !== undefined && total > wholeReadLimit) return { kind: 'put-off', onRouter: total };
    await readWholeList(run, salesCopy, onProgress).finally(() => onProgress?.(0));
    return { kind: 'current' };
  });
}

/** Opens the phone's copy and brings it up to date. No `outcome` comes from a router that has no sales to give. */
export async function copySales(
  { run, storage, routerId }: RouterTarget,
  options?: SyncOptions,
): Promise<{ salesCopy: SalesCopy; outcome: SyncOutcome | undefined }> {
  const salesCopy = await openSalesCopy(storage, routerId);
  return { salesCopy, outcome: await ifAvailable(syncSales(run, salesCopy, options)) };
}
