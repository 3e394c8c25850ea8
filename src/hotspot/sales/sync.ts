import { inSlices, mapInSlices } from '@/lib/in-slices';
import type { Run, RunOptions } from '@/routeros/command';
import { ifAvailable } from '@/routeros/menus/menu';
import { listEntryRows, listSalesRecords, type SalesRecord } from '@/routeros/menus/sales-records';
import { WEEK } from '@/routeros/values/duration';
import { idNumber } from '@/routeros/values/scalars';
import { readEntry } from '../books/entry-row';
import { mirrorShop } from '../books/shop';
import type { RouterTarget } from '../router-target';
import { openSalesCopy, type RouterList, type SalesCopy } from './copy';
import { recordOf } from './ledger';
import { readNewRecords } from './new-records';
import { findPhoneOnly, type PhoneOnly } from './phone-only';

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

export async function listWith(records: readonly SalesRecord[], before: RouterList): Promise<RouterList> {
  let [first, last] = [before.anchors[0], before.anchors.at(-1)];
  await inSlices(records, (record) => {
    if (!first || idNumber(record.id) < idNumber(first.id)) first = record;
    if (!last || idNumber(record.id) > idNumber(last.id)) last = record;
  });
  const anchors = (first && last ? [first, last] : []).map(({ id, name }) => ({ id, name }));
  return { count: before.count + records.length, anchors, wholeAt: before.wholeAt };
}

/** `total` is the router's count of them, where that is known. */
export async function readAllRows(run: Run, total?: number, options?: RunOptions): Promise<SalesRecord[]> {
  const sales = await listSalesRecords(run, options);
  // After the sales, so that any which another device clears meanwhile are found in its summary.
  return sales.length === total ? sales : sales.concat(await listEntryRows(run, {}, options));
}

/** Copies the router's whole list to the phone, and returns it. Call it in the copy's turn. */
export async function readWholeList(
  run: Run,
  salesCopy: SalesCopy,
  { total, onProgress }: Pick<SyncOptions, 'onProgress'> & { total?: number } = {},
): Promise<{ rows: SalesRecord[]; phoneOnly: PhoneOnly }> {
  let read = 0;
  const rows = await readAllRows(run, total, { onRows: (some) => onProgress?.((read += some.length)) });
  const records = await mapInSlices(rows, recordOf);
  await salesCopy.keep(records, { seen: undefined });
  const phoneOnly = await findPhoneOnly(salesCopy, records);
  await mirrorShop(salesCopy, salesCopy.ledger.books);
  await salesCopy.keep([], {
    seen: await listWith(rows, { count: 0, anchors: [], wholeAt: Date.now() }),
    phoneOnly: phoneOnly.sales.length + phoneOnly.entries.length,
  });
  return { rows, phoneOnly };
}

/** Whether this row may change what the router lacks of the copy. */
function bearsOnPhoneOnly({ name, source }: SalesRecord): boolean {
  const entry = source === undefined ? 'sale' : readEntry({ name, source });
  return typeof entry === 'object' && ['summary', 'strike', 'undo'].includes(entry.kind);
}

async function keepNew(
  salesCopy: SalesCopy,
  rows: readonly SalesRecord[],
  before: RouterList,
): Promise<void> {
  const seen = await listWith(rows, before);
  // Only a whole reading can tell, so one becomes due.
  if (salesCopy.phoneOnly > 0 && rows.some(bearsOnPhoneOnly)) seen.wholeAt = 0;
  await salesCopy.keep(rows.map(recordOf), { seen });
  await mirrorShop(salesCopy, salesCopy.ledger.books);
}

const askedForShop = new WeakSet<SalesCopy>();

/** Prices need their currency before anyone has opened Sales. */
async function readShopOnce(run: Run, salesCopy: SalesCopy): Promise<void> {
  if (askedForShop.has(salesCopy)) return;
  const rows = await listEntryRows(run, { which: 'shop' });
  if (rows.length > 0) await salesCopy.keep(rows.map(recordOf));
  await mirrorShop(salesCopy, salesCopy.ledger.books);
  askedForShop.add(salesCopy);
}

/** Brings the phone's sales and books up to date, with as little reading as is safe. It writes nothing to the router. */
export function syncSales(run: Run, salesCopy: SalesCopy, options: SyncOptions = {}): Promise<SyncOutcome> {
  const { wholeReadLimit = Infinity, whole, onProgress } = options;
  return salesCopy.inTurn(async () => {
    const seen = whole ? undefined : salesCopy.seen;
    const mayPutOff = wholeReadLimit < Infinity;
    const { total, records } = seen || mayPutOff ? await readNewRecords(run, seen) : {};
    // A power cut can take a row that the router had confirmed.
    const lost = seen?.sent?.split(' ').some((sent) => !records?.some(({ name }) => name === sent));
    if (seen && records && !lost) {
      if (records.length > 0) await keepNew(salesCopy, records, seen);
      const age = Math.abs(Date.now() - (salesCopy.seen?.wholeAt ?? 0));
      if (mayPutOff || age < WHOLE_READ_EVERY_MS) return { kind: 'current' };
    }
    if (total !== undefined && total > wholeReadLimit) {
      if (!seen) await readShopOnce(run, salesCopy);
      return { kind: 'put-off', onRouter: total };
    }
    await readWholeList(run, salesCopy, { total, onProgress }).finally(() => onProgress?.(0));
    return { kind: 'current' };
  });
}

/** Opens the phone's copy and brings it up to date. No `outcome` comes from a router that has no sales to give. */
export async function copySales(
  { run, storage, routerId }: RouterTarget,
  options?: SyncOptions,
): Promise<{ salesCopy: SalesCopy; outcome: SyncOutcome | undefined }> {
  const salesCopy = await openSalesCopy(storage, routerId);
  const outcome = await ifAvailable(syncSales(run, salesCopy, options));
  if (outcome?.kind !== 'put-off') salesCopy.readAt = Date.now();
  return { salesCopy, outcome };
}
