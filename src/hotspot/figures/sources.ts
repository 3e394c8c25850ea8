import { aboutBatch } from '../books/about-batch';
import type { Books } from '../books/books';
import type { BatchTerms } from '../books/cards';
import type { Seller } from '../books/sellers';
import { batchOrigin, isCounterSale, renewalTag } from '../comment/origin';

/** Where money came from. Takings with the same `key` are totalled together. */
export type SaleSource = { key: string; seller: Seller } & (
  | { kind: 'ours'; terms: BatchTerms }
  /** Made by this app on a device that has not shared it. */
  | { kind: 'elsewhere'; batchId: string }
  | { kind: 'mikhmon' }
  /** Counter sales and renewals: a line for each would bury the rest. */
  | { kind: 'single' }
  | { kind: 'members' }
  | { kind: 'none' }
);

const NO_SELLER: Seller = { key: '', name: '' };

export const COUNTER: SaleSource = { kind: 'single', key: 'single', seller: NO_SELLER };
export const MEMBERS: SaleSource = { kind: 'members', key: 'members', seller: NO_SELLER };
const NO_BATCH: SaleSource = { kind: 'none', key: 'none', seller: NO_SELLER };

/** Of the vouchers that have this comment. */
export function sourceOf(books: Books, comment: string): SaleSource {
  if (isCounterSale(comment) || renewalTag(comment)) return COUNTER;
  const origin = batchOrigin(comment);
  if (!origin) return NO_BATCH;
  const { key } = origin;
  const { terms, seller } = aboutBatch(books, key);
  if (terms) return terms.single ? COUNTER : { kind: 'ours', key, seller, terms };
  return origin.maker === 'mikhmon'
    ? { kind: 'mikhmon', key, seller }
    : { kind: 'elsewhere', key, seller: NO_SELLER, batchId: origin.batchId };
}
