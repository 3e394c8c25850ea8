import { groupBy } from '@/lib/group-by';
import type { WallTime } from '@/routeros/values/wall-time';
import { batchesIn, countVoids, lastCount, type BatchTerms } from '../books/cards';
import type { Entry } from '../books/entry';
import { cardPrices } from '../books/repricing';
import { accountOpenings, sellerOf, spellingKey, type Seller } from '../books/sellers';
import { batchOrigin } from '../comment/origin';
import type { Money } from '../money';
import { cardPrice } from '../plan';
import type { Ledger } from '../sales/ledger';
import { strikeFinder } from '../sales/strikes';

export interface BatchAccount {
  /** The comment that it was made with. */
  key: string;
  /** Absent for a Mikhmon batch that no entry speaks of. Then so are `given` and `left`. */
  terms?: BatchTerms;
  given?: number;
  /** Logged in. */
  used: number;
  /** Logged in, or gone from the seller's hands at the last count. */
  sold: number;
  returned: number;
  voided: number;
  left?: number;
  /** For the cards sold since the account was opened. */
  charged: Money;
  /** What customers paid for those, beyond that. */
  commission: Money;
}

export interface SellerAccount {
  seller: Seller;
  /** Until it is, no card is a debt. */
  isOpen: boolean;
  batches: BatchAccount[];
  /** Oldest first. */
  settlements: Entry<'settlement'>[];
  opening: Money;
  charged: Money;
  commission: Money;
  paid: Money;
  owes: Money;
}

/** Each batch that has a seller, with the name as it was written there. */
function* sellersBatches({ sales, books }: Ledger): Generator<[key: string, spelling: string]> {
  const inBooks = batchesIn(books);
  for (const { batch, seller } of inBooks.values()) if (seller) yield [batch, seller];
  for (const key of sales.batches.keys()) {
    const origin = inBooks.has(key) ? undefined : batchOrigin(key);
    if (origin?.maker === 'mikhmon' && origin.seller) yield [key, origin.seller];
  }
}

/** Nothing is charged before `opensAt`. */
export function batchAccount(
  { sales, books }: Ledger,
  key: string,
  opensAt: WallTime = Infinity,
): BatchAccount {
  const terms = batchesIn(books).get(key);
  const isStruck = strikeFinder(books);
  const latestFirst = (sales.batches.get(key) ?? [])
    .filter((sale) => !isStruck(sale))
    .sort((a, b) => b.at - a.at);
  // A card that another tool has reset can log in twice.
  const firstLogins = [...new Map(latestFirst.map((sale) => [sale.user, sale])).values()];
  const used = firstLogins.length;
  const { returned, voided } = countVoids(
    books,
    key,
    firstLogins.map(({ user }) => user),
  );
  const kept = terms ? terms.count - returned - voided : Infinity;
  const sold = Math.max(used, Math.min(lastCount(books, key)?.gone ?? 0, kept));

  const owedFrom = terms && terms.at >= opensAt ? 0 : opensAt;
  const owed = firstLogins.filter(({ at }) => at >= owedFrom);
  const unused = opensAt < Infinity ? sold - used : 0;
  const counts = { key, used, sold, returned, voided };
  if (!terms) {
    const charged = owed.reduce((sum, { price }) => sum + price, unused * (latestFirst[0]?.price ?? 0));
    return { ...counts, charged, commission: 0 };
  }
  const oldestFirst = firstLogins.sort((a, b) => a.at - b.at);
  const pricesOf = cardPrices(books, terms);
  const money = { charged: 0, commission: 0 };
  for (let place = used - owed.length; place < used + unused; place++) {
    const prices = pricesOf(place, oldestFirst[place]);
    money.charged += prices.price;
    money.commission += cardPrice(prices) - prices.price;
  }
  return { ...counts, ...money, terms, given: terms.count, left: Math.max(0, kept - sold) };
}

/** Everyone who has had a batch, an opening balance or a payment, by name. Merged spellings are one. */
export function listSellers(ledger: Ledger, alsoNamed: readonly string[] = []): Seller[] {
  const { books } = ledger;
  const spellings = new Set([...sellersBatches(ledger)].map(([, spelling]) => spelling));
  for (const spelling of alsoNamed) spellings.add(spelling);
  for (const { seller } of [...books.all('opening'), ...books.all('settlement')]) spellings.add(seller);
  // Sorted, so that every device shows the same one of "Kiosk" and "kiosk".
  const sellers = [...spellings].sort().map((spelling) => sellerOf(books, spelling));
  const byKey = new Map(sellers.reverse().map((seller) => [seller.key, seller]));
  return [...byKey.values()].filter(({ key }) => key !== '').sort((a, b) => (a.key < b.key ? -1 : 1));
}

const sum = <Item>(items: readonly Item[], of: (item: Item) => Money): Money =>
  items.reduce((total, item) => total + of(item), 0);

/** For several accounts of one ledger, which then share the sorting. */
export function accountsIn(ledger: Ledger): (spelling: string) => SellerAccount {
  const { books } = ledger;
  const keyOf = ({ seller }: { seller: string }): string => sellerOf(books, seller).key;
  const openedAt = accountOpenings(books);
  const allBatches = groupBy([...sellersBatches(ledger)], ([, seller]) => keyOf({ seller }));
  const allOpenings = groupBy(books.all('opening'), keyOf);
  const allSettlements = groupBy(books.all('settlement'), keyOf);
  return (spelling) => {
    const seller = sellerOf(books, spelling);
    const batches = (allBatches.get(seller.key) ?? [])
      .map(([key, name]) => batchAccount(ledger, key, openedAt.get(spellingKey(name))))
      .sort(
        (a, b) =>
          (a.terms?.at ?? 0) - (b.terms?.at ?? 0) ||
          (a.terms?.firstNumber ?? 0) - (b.terms?.firstNumber ?? 0) ||
          (a.key < b.key ? -1 : 1),
      );
    const settlements = allSettlements.get(seller.key) ?? [];
    const opening = sum(allOpenings.get(seller.key) ?? [], ({ amount }) => amount);
    const charged = sum(batches, (batch) => batch.charged);
    const paid = sum(settlements, ({ amount }) => amount);
    const commission = sum(batches, (batch) => batch.commission);
    const money = { opening, charged, commission, paid, owes: opening + charged - paid };
    return { seller, isOpen: openedAt.has(seller.key), batches, settlements, ...money };
  };
}

/** A seller owes an opening balance, plus cards sold at their batch's price, less payments. Any spelling will do. */
export function sellerAccount(ledger: Ledger, spelling: string): SellerAccount {
  return accountsIn(ledger)(spelling);
}
