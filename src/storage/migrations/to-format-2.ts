import { eachValue, type Rewrite } from './rewrite';

interface OldBatch {
  validity: number;
  countsSales?: boolean;
}

export const toFormat2: readonly Rewrite[] = [
  // Before a plan could count sales by itself, only one with a validity did.
  eachValue<OldBatch>('batches', (batch) => ({
    ...batch,
    countsSales: batch.countsSales ?? batch.validity > 0,
  })),
];
