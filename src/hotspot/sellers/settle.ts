import type { WallTime } from '@/routeros/values/wall-time';
import { Books } from '../books/books';
import { batchesBeingDeleted, lastCount } from '../books/cards';
import { fixedId } from '../books/checksum';
import type { Draft, Entry } from '../books/entry';
import { sellerAccount, type SellerAccount } from '../figures/seller-account';
import type { Ledger } from '../sales/ledger';
import { limitsOf } from '../voucher/limits';
import { openingDraft } from './account-drafts';
import type { Holding } from './holdings';

/** The cards that the seller still has, by the batch's key. A batch that was not counted is left out. */
export type InHand = ReadonlyMap<string, number>;

/** A count may find cards that an earlier one missed. */
export const mostInHand = ({ left, sold }: Holding): number => left + sold;

/** Whether the seller could still have cards of this batch. */
export const countable = (holding: Holding): boolean => mostInHand(holding) > 0;

/** A batch of Mikhmon's comes into the books when it is first counted, on the terms of its cards. */
function adoptionDrafts({ key, plan, terms, stock, given }: Holding, seller: string): Draft<'batch'>[] {
  if (terms || !stock?.cardTerms) return [];
  const { price, sellingPrice, validity } = stock.cardTerms;
  const { timeLimit, dataLimit } = limitsOf(stock.vouchers.find(({ user }) => user)?.user ?? {});
  return [
    {
      ...{ kind: 'batch', id: fixedId('batch', key, given), at: stock.madeAt, carried: true },
      ...{ batch: key, seller, plan, count: given, price, sellingPrice, validity, timeLimit, dataLimit },
    },
  ];
}

/** Those that the shop has not taken back. A deletion that was cut off has no void yet, so the router must tell. */
function cardsKept({ key, stock, used, given, returned, voided }: Holding, books: Books): number {
  const kept = given - returned - voided;
  if (!batchesBeingDeleted(books).has(key)) return kept;
  const waiting = stock?.vouchers.filter(({ standing }) => ['unused', 'counted', 'held'].includes(standing));
  return Math.min(kept, used + (waiting?.length ?? 0));
}

/** Rejects a count of more cards than the seller could have. */
export function countDrafts(
  { books }: Ledger,
  account: SellerAccount,
  holdings: readonly Holding[],
  inHand: InHand,
  now: WallTime,
): Draft[] {
  const counts = holdings.flatMap((holding): Draft[] => {
    const { key, used } = holding;
    const cards = inHand.get(key);
    if (cards === undefined) return [];
    if (cards > mostInHand(holding))
      throw new RangeError(`${key} has at most ${mostInHand(holding)} cards left`);
    const gone = Math.max(0, cardsKept(holding, books) - cards);
    // Later than the one that it replaces, whatever the clock said then.
    const at = Math.max(now, (lastCount(books, key)?.at ?? 0) + 1);
    return [
      ...adoptionDrafts(holding, account.seller.name),
      { kind: 'count', at, batch: key, gone, unused: Math.max(0, gone - used) },
    ];
  });
  const opens = counts.length > 0 && !account.isOpen;
  return opens ? [{ ...openingDraft(books, account, 0), at: now }, ...counts] : counts;
}

const OF_ACCOUNTS = ['batch', 'void', 'count', 'merge', 'opening', 'settlement', 'strike'] as const;

/** The account as it would be with these entries, by the very sums that will count once they are recorded. */
export function accountWith(ledger: Ledger, seller: string, entries: readonly Entry[]): SellerAccount {
  const books = new Books();
  for (const kind of OF_ACCOUNTS) for (const entry of ledger.books.all(kind)) books.add(entry);
  for (const entry of entries) books.add(entry);
  return sellerAccount({ sales: ledger.sales, books }, seller);
}
