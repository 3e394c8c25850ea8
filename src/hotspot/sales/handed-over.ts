import { inSlices } from '@/lib/in-slices';
import type { Batch } from '@/storage/tables/batches';
import type { SalesIndex, Total } from './sales-index';

/** Vouchers given out at the counter whose first login is still to come. */
export async function handedOverUnused(salesIndex: SalesIndex, batches: readonly Batch[]): Promise<Total> {
  const waiting = new Map<string, Batch>();
  await inSlices(batches, (batch) => {
    // On a plan that counts no sales, nothing would ever take it off this figure.
    if (!batch.countsSales) return;
    for (const { name, handedOverAt, voidedAt } of batch.codes) {
      if (handedOverAt !== undefined && voidedAt === undefined) waiting.set(name, batch);
    }
  });
  for (const name of waiting.keys()) if (salesIndex.salesOf(name).length > 0) waiting.delete(name);
  return { count: waiting.size, amount: [...waiting.values()].reduce((sum, { price }) => sum + price, 0) };
}
