import { batchAccount, type BatchAccount, type SellerAccount } from '../figures/seller-account';
import type { Ledger } from '../sales/ledger';
import type { BatchStock } from '../stock/stock';

export interface CardCounts {
  given: number;
  used: number;
  /** Gone at the last count, and not logged in yet. */
  sold: number;
  returned: number;
  voided: number;
  left: number;
}

/** One of a seller's batches. */
export interface Holding extends CardCounts {
  key: string;
  plan: string;
  terms: BatchAccount['terms'];
  /** Absent until the router's users have been read, and for a batch of which nothing is left. */
  stock: BatchStock | undefined;
}

function holdingOf(account: BatchAccount, stock: BatchStock | undefined, ledger: Ledger): Holding {
  const { key, terms, used, returned, voided } = account;
  // The books do not know how many cards Mikhmon made, so what the router has must tell.
  const left = account.left ?? stock?.left ?? 0;
  return {
    ...{ key, terms, stock, used, returned, voided, left },
    plan: stock?.plan || (terms?.plan ?? ledger.sales.batches.get(key)?.at(-1)?.profile ?? ''),
    given: account.given ?? used + returned + voided + left,
    sold: account.sold - used,
  };
}

/** The batches in a seller's account, and those of Mikhmon's that are theirs and have sold nothing yet. */
export function holdingsOf(ledger: Ledger, account: SellerAccount, stock: readonly BatchStock[]): Holding[] {
  const theirs = new Map(
    stock.filter(({ seller }) => seller.key === account.seller.key).map((batch) => [batch.key, batch]),
  );
  const known = new Set(account.batches.map(({ key }) => key));
  const unsold = [...theirs.keys()].filter((key) => !known.has(key)).map((key) => batchAccount(ledger, key));
  return [...account.batches, ...unsold].map((batch) => holdingOf(batch, theirs.get(batch.key), ledger));
}

export function sumCards(holdings: readonly CardCounts[]): CardCounts {
  const sum = (field: keyof CardCounts): number => holdings.reduce((total, each) => total + each[field], 0);
  return {
    given: sum('given'),
    used: sum('used'),
    sold: sum('sold'),
    returned: sum('returned'),
    voided: sum('voided'),
    left: sum('left'),
  };
}
