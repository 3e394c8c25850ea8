import { batchesIn, countVoids } from '../books/cards';
import type { Ledger } from '../sales/ledger';
import type { Total } from '../sales/sales-index';

/** Counter sales that were not prepaid, and whose first login is still to come. */
export function handedOverUnused({ sales, books }: Ledger): Total {
  const waiting = [...batchesIn(books).values()].filter(
    ({ single, batch }) => single && !sales.batches.has(batch) && countVoids(books, batch).voided === 0,
  );
  return { count: waiting.length, amount: waiting.reduce((sum, { price }) => sum + price, 0) };
}
