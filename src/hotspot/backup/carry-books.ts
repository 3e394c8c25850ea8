import { ifAvailable } from '@/routeros/menus/menu';
import type { Batch } from '@/storage/tables/batches';
import { outbox } from '@/storage/tables/books';
import { salesPages } from '@/storage/tables/sales';
import { carriedEntries } from '../books/batch-entries';
import { entryRecord, writeEntry } from '../books/entry-row';
import { EARLIEST_REAL_TIME } from '../days';
import type { RouterTarget } from '../router-target';
import { openSalesCopy } from '../sales/copy';
import { RecordLedger, recordsOn, type Ledger } from '../sales/ledger';
import { shareAll } from '../sales/share';
import { valuesIn } from './backup';
import { matchRouters } from './match-routers';
import type { Source } from './source';

/** A router that was selling while the old one was in service is another shop, whose takings are its own. */
function hasOwnPast({ sales }: Ledger, old: Ledger, { snapshot }: Source): boolean {
  const before = snapshot.routerTime ?? Infinity;
  for (const sale of sales.sales({ first: EARLIEST_REAL_TIME, last: before })) {
    if (sale.at < before && !old.sales.find(sale)) return true;
  }
  return false;
}

/** Gives a replacement router the old one's sales and books, as summaries. A second run adds nothing. */
export async function carryBooks(
  target: RouterTarget,
  source: Source,
  made: readonly Batch[],
): Promise<void> {
  const { storage, routerId } = target;
  const idHere = matchRouters(storage, source.backup).get(source.routerId)?.id;
  const pages = valuesIn(source.backup, salesPages, source.routerId);
  const unsent = valuesIn(source.backup, outbox, source.routerId);
  if (idHere !== undefined && idHere !== routerId) {
    pages.push(...(await storage.read(salesPages, idHere)));
    unsent.push(...storage.list(outbox, idHere));
  }
  const records = [...recordsOn(pages), ...unsent.map(entryRecord)];
  const old = await RecordLedger.of(records);
  const salesCopy = await openSalesCopy(storage, routerId);
  if (idHere !== routerId && hasOwnPast(salesCopy.ledger, old, source)) return;

  const carried = made.flatMap((batch) => carriedEntries(target, old.books, batch));
  const all = records.concat(carried.map((entry) => entryRecord(writeEntry(entry))));
  await salesCopy.inTurn(() => salesCopy.keep(all));
  await ifAvailable(shareAll(target));
}
