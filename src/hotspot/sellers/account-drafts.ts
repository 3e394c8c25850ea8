import type { Books } from '../books/books';
import { fixedId } from '../books/checksum';
import type { Draft, Entry } from '../books/entry';
import { sellerOf, type Seller } from '../books/sellers';
import type { SellerAccount } from '../figures/seller-account';
import type { Money } from '../money';

export const LONGEST_SELLER_NAME = 40;

/**
 * Makes the opening balance `amount`, and opens the account if it is not open. Openings add up, so the id is one
 * that a second device doing the same would choose too, and the router takes only one of them.
 */
export function openingDraft(
  books: Books,
  { seller, opening }: Pick<SellerAccount, 'seller' | 'opening'>,
  amount: Money,
): Draft<'opening'> {
  for (let attempt = 0; ; attempt++) {
    const id = fixedId('opening', seller.key, attempt);
    if (!books.get(id)) return { kind: 'opening', id, seller: seller.name, amount: amount - opening };
  }
}

/** Those that brought other spellings into this seller, oldest first. */
export function mergesInto(books: Books, { key }: Seller): Entry<'merge'>[] {
  return books
    .all('merge')
    .filter(({ seller, into }) => [seller, into].every((name) => sellerOf(books, name).key === key));
}
