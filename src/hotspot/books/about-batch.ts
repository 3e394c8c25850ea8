import type { WallTime } from '@/routeros/values/wall-time';
import { batchOrigin } from '../comment/origin';
import type { Books } from './books';
import { batchesIn, type BatchTerms } from './cards';
import { sellerOf, type Seller } from './sellers';

export interface AboutBatch {
  seller: Seller;
  /** For a batch of Mikhmon's, only the day. */
  madeAt: WallTime | undefined;
  /** Absent until an entry speaks of the batch. */
  terms: BatchTerms | undefined;
}

/** A batch's seller, date and terms, whoever made it. `key` is the comment that it was made with. */
export function aboutBatch(books: Books, key: string): AboutBatch {
  const terms = batchesIn(books).get(key);
  const origin = batchOrigin(key);
  const noted = origin?.maker === 'mikhmon' ? origin : undefined;
  return {
    seller: sellerOf(books, terms?.seller ?? noted?.seller ?? ''),
    madeAt: noted ? noted.madeOn : terms?.at,
    terms,
  };
}
