import { filterInSlices } from '@/lib/in-slices';
import { DAY } from '@/routeros/values/duration';
import type { Storage } from '@/storage/storage';
import { outbox } from '@/storage/tables/books';
import { salesMarks } from '@/storage/tables/sales';
import type { Entry } from '../books/entry';
import { entryRowOf, readEntry } from '../books/entry-row';
import type { SalesCopy } from './copy';
import { RecordLedger, type Ledger } from './ledger';
import type { Sale } from './sale';
import { strikeFinder } from './strikes';

/** What this device read from the router once, and the router now has neither as a row nor in a summary. */
export interface PhoneOnly {
  sales: Sale[];
  entries: Entry[];
}

/** They go for good with the saved router. Payments that are still to be sent are among them. */
export function countPhoneOnlySales(storage: Storage, routerId: string): number {
  const unsent = storage
    .list(outbox, routerId)
    .map(readEntry)
    .filter((entry) => typeof entry === 'object' && 'tender' in entry);
  return (storage.get(salesMarks, { routerId })?.phoneOnly ?? 0) + unsent.length;
}

/** Its user logged in at that very second, so either its facts or its date were put right. */
function wasCorrected(gone: Sale, { sales }: Ledger): boolean {
  const sameLogin = ({ at, price, comment, macAddress }: Sale): boolean =>
    at % DAY === gone.at % DAY &&
    price === gone.price &&
    comment === gone.comment &&
    macAddress === gone.macAddress;
  return sales.salesOf(gone.user).some((other) => other.at === gone.at || sameLogin(other));
}

function isDamaged(record: string): boolean {
  const row = entryRowOf(record);
  return row !== undefined && readEntry(row) === 'damaged';
}

/** Compares the copy with the router's whole list, which it has just kept, and forgets what was put right there. */
export async function findPhoneOnly(salesCopy: SalesCopy, onRouter: readonly string[]): Promise<PhoneOnly> {
  if (salesCopy.records.size <= onRouter.length) return { sales: [], entries: [] };
  const router = await RecordLedger.of(onRouter);
  const { sales, books } = salesCopy.ledger;

  const gone = await filterInSlices(sales.sales(), (sale) => !router.sales.find(sale));
  const corrected = new Set<string>();
  const isStruck = strikeFinder(books);
  const phoneOnly = {
    sales: await filterInSlices(gone, (sale) => {
      if (sales.has(sale.record) && wasCorrected(sale, router)) corrected.add(sale.record);
      return !corrected.has(sale.record) && !isStruck(sale);
    }),
    entries: await filterInSlices(
      books.entries(),
      ({ id }) => books.originOf(id) === 'router' && !router.books.get(id) && !books.isUndone(id),
    ),
  };

  const damaged = (ledger: Ledger): number =>
    ledger.books.unreadable.filter(({ problem }) => problem === 'damaged').length;
  if (corrected.size > 0 || damaged(salesCopy.ledger) > damaged(router)) {
    await salesCopy.forget((record) => corrected.has(record) || (!router.has(record) && isDamaged(record)));
  }
  return phoneOnly;
}
