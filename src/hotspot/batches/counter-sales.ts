import type { Batch } from '@/storage/tables/batches';
import { PREPAID_PREFIX } from '../comment/origin';
import { ALPHABETS, randomText } from './codes';

/** For a counter sale or a renewal. It goes into the user's comment, and names the entry in the books. */
export const newPrepaidId = (): string => PREPAID_PREFIX + randomText(ALPHABETS.mixed, 8);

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
export const finishedCounterSales = (all: readonly Batch[]): Batch[] => salesIn(all, true);

/** Begun, and never shown to a customer. Newest first. */
export const cutOffCounterSales = (all: readonly Batch[]): Batch[] => salesIn(all, false);
