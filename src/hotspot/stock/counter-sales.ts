import type { Batch } from '@/storage/tables/batches';
import { batchComment } from '../voucher-origin';

/** It shows in the user's comment, so that a second phone knows a counter sale from stock too. */
export const SALE_ID_PREFIX = 'sold-';

export function isCounterSale(batchKey: string): boolean {
  return batchKey.startsWith(batchComment(SALE_ID_PREFIX));
}

function salesIn(all: readonly Batch[], handedOver: boolean): Batch[] {
  return all
    .filter(
      ({ counterSale, codes: [code] }) =>
        counterSale &&
        code &&
        code.voidedAt === undefined &&
        (code.handedOverAt !== undefined) === handedOver,
    )
    .sort((a, b) => b.createdAt - a.createdAt);
}

/** Newest first. */
export const finishedSales = (all: readonly Batch[]): Batch[] => salesIn(all, true);

/** Begun, and never shown to a customer. Newest first. */
export const cutOffSales = (all: readonly Batch[]): Batch[] => salesIn(all, false);
