import { filterInSlices } from '@/lib/in-slices';
import type { Run } from '@/routeros/command';
import { malformedReply, RouterError } from '@/routeros/failure';
import { hasDiskRoom, resource } from '@/routeros/menus/resource';
import { readScriptSource } from '@/routeros/menus/stored-scripts';
import type { WallTime } from '@/routeros/values/wall-time';
import { put } from '@/storage/table';
import { outbox, type EntryRow } from '@/storage/tables/books';
import type { Entry } from '../books/entry';
import { entryRecord, rowName, writeEntry } from '../books/entry-row';
import { deskChange, deskOf, signed } from '../books/outbox';
import { pack } from '../books/summary';
import { isCounterSale, renewalTag } from '../comment/origin';
import { isoDay } from '../days';
import type { SalesCopy } from './copy';
import { RecordLedger, type SummarisedSale } from './ledger';
import type { Sale } from './sale';
import { addOnce } from './send';

export type Item = Sale | Entry;

/** Well under the 40 kB that RouterOS 6 is known to hold. A busier month goes on in a second summary. */
const LONGEST_SOURCE = 16_000;
const MOST_ITEMS = 1200;
/** Clearing may use up what the other writes leave spare, since it is the way to get room back. */
const LEAST_SPARE = 4096;

const isSale = (item: Item): item is Sale => 'record' in item;

function factsOf(salesCopy: SalesCopy, sale: Sale): SummarisedSale {
  const { at, user, price, validity, profile, comment, address, macAddress } = sale;
  const hasTwin = salesCopy.index.salesOf(user).filter((other) => other.at === at).length > 1;
  return { at, user, price, validity, profile, comment, ...(hasTwin && { address, macAddress }) };
}

/** Of as many of the first items as fit. */
function summaryRow(salesCopy: SalesCopy, id: string, items: readonly Item[]): EntryRow {
  const sales = pack(
    items.filter(isSale).map((sale) => factsOf(salesCopy, sale)),
    ({ comment }) => (isCounterSale(comment) || renewalTag(comment) ? ['user', 'comment'] : ['user']),
  );
  const entries = pack<Entry & { batch?: string }>(
    items.filter((item): item is Entry => !isSale(item)),
    (entry) => ('batch' in entry ? ['id', 'batch'] : ['id']),
  );
  const row = writeEntry(signed(salesCopy, { kind: 'summary', id, sales, entries }, deskOf(salesCopy)));
  if (row.source.length <= LONGEST_SOURCE || items.length === 1) return row;
  const fitting = Math.floor((items.length * LONGEST_SOURCE * 0.95) / row.source.length);
  return summaryRow(salesCopy, id, items.slice(0, Math.max(1, fitting)));
}

async function storeSummary(
  run: Run,
  salesCopy: SalesCopy,
  row: EntryRow,
  clearing: boolean,
): Promise<EntryRow> {
  const { storage, routerId } = salesCopy;
  if (hasDiskRoom(await resource.only(run), row.source.length, clearing ? LEAST_SPARE : undefined)) {
    const stored = await addOnce(run, salesCopy, row);
    // Rows are removed on the word of this one.
    if ((await readScriptSource(run, row.name)) !== stored.source) throw malformedReply();
    return stored;
  }
  if (!clearing) throw new RouterError({ kind: 'disk-full' });
  // There is no room until rows have gone, so it follows them.
  await storage.save([put(outbox, { routerId, id: row.name }, row)]);
  return row;
}

/**
 * Sees to it that summaries on the router cover these sales and entries of one month. Their names are fixed and
 * numbered, so a device that comes second finds the first one's, and adds only what that lacks. Call it in the
 * copy's turn. `remove` is given the items that each summary covers, once that is safe.
 */
export async function summarise(
  run: Run,
  salesCopy: SalesCopy,
  month: WallTime,
  items: readonly Item[],
  remove?: (covered: Item[]) => Promise<void>,
): Promise<void> {
  const { storage, routerId } = salesCopy;
  await storage.save(() => [deskChange(salesCopy, deskOf(salesCopy))]);
  let left = [...items].sort((a, b) => a.at - b.at);
  for (let number = 1; left.length > 0; number++) {
    const id = `month-${isoDay(month).slice(0, 7)}-${number}`;
    const name = rowName(id);
    const source = await readScriptSource(run, name);
    const there = source === undefined ? storage.get(outbox, { routerId, id: name }) : { name, source };
    const own = there ? undefined : summaryRow(salesCopy, id, left.slice(0, MOST_ITEMS));
    const row = own ? await storeSummary(run, salesCopy, own, remove !== undefined) : there;

    const { sales, books } = await RecordLedger.of(row ? [entryRecord(row)] : []);
    const covered = new Set(
      await filterInSlices(left, (item) => (isSale(item) ? sales.find(item) : books.get(item.id))),
    );
    if (row === own && covered.size === 0) throw malformedReply();
    left = left.filter((item) => !covered.has(item));
    await remove?.([...covered]);
  }
}
