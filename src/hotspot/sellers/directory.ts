import { pacer } from '@/lib/in-slices';
import { accountsIn, listSellers, type SellerAccount } from '../figures/seller-account';
import type { Ledger } from '../sales/ledger';
import type { BatchStock } from '../stock/stock';
import { holdingsOf, sumCards, type CardCounts } from './holdings';

export interface SellerLine extends SellerAccount {
  cards: CardCounts;
}

/** Also those who are named only on Mikhmon's unused cards. */
export function allSellers(ledger: Ledger, stock: readonly BatchStock[]): ReturnType<typeof listSellers> {
  return listSellers(
    ledger,
    stock.map(({ seller }) => seller.name),
  );
}

/** By name. */
export async function sellerLines(ledger: Ledger, stock: readonly BatchStock[]): Promise<SellerLine[]> {
  const accountOf = accountsIn(ledger);
  const lines: SellerLine[] = [];
  const pause = pacer();
  for (const { name } of allSellers(ledger, stock)) {
    const account = accountOf(name);
    lines.push({ ...account, cards: sumCards(holdingsOf(ledger, account, stock)) });
    await pause();
  }
  return lines;
}
