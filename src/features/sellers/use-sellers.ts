import { useMemo } from 'react';
import { useSalesCopy, useSalesSync } from '@/connection/use-sales';
import { sellerOf, type Seller } from '@/hotspot/books/sellers';
import { sellerAccount, type SellerAccount } from '@/hotspot/figures/seller-account';
import type { Ledger } from '@/hotspot/sales/ledger';
import { allSellers } from '@/hotspot/sellers/directory';
import { holdingsOf, type Holding } from '@/hotspot/sellers/holdings';
import type { BatchStock } from '@/hotspot/stock/stock';
import { idOfKey, keyOfId } from '../batches/key-id';
import { useStock } from '../batches/use-stock';

const NONE: BatchStock[] = [];

export interface Shop {
  ledger: Ledger;
  /** Empty until `hasStock`. The accounts do not wait for the router's users. */
  stock: readonly BatchStock[];
  hasStock: boolean;
  /** The router's sales have been read since the app was opened. */
  hasSales: boolean;
}

export interface ShopQuery<Data = Shop> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

export function useShop(): ShopQuery {
  const { data: salesCopy, error } = useSalesCopy();
  const sync = useSalesSync('report', {});
  const stockQuery = useStock();
  const [ledger, stock] = [salesCopy?.ledger, stockQuery.data?.batches];
  const hasSales = sync.data !== undefined;
  return {
    data: useMemo(
      () => ledger && { ledger, stock: stock ?? NONE, hasStock: stock !== undefined, hasSales },
      [ledger, stock, hasSales],
    ),
    error: error ?? stockQuery.error,
    refetch: () => Promise.all([sync.refetch({ cancelRefetch: false }), stockQuery.refetch()]),
  };
}

export const sellerPage = ({ key }: Pick<Seller, 'key'>): string => `seller/${idOfKey(key)}`;

export interface SellerView extends Shop {
  account: SellerAccount;
  holdings: Holding[];
  others: Seller[];
}

/** Follows a merge. The data is null for a name that nobody has. */
export function useSeller(id: string): ShopQuery<SellerView | null> {
  const query = useShop();
  const shop = query.data;
  const data = useMemo(() => {
    if (!shop) return undefined;
    const { ledger, stock } = shop;
    const { key } = sellerOf(ledger.books, keyOfId(id));
    const sellers = allSellers(ledger, stock);
    const seller = sellers.find((each) => each.key === key);
    if (!seller) return shop.hasStock ? null : undefined;
    const account = sellerAccount(ledger, seller.name);
    const others = sellers.filter((each) => each !== seller);
    return { ...shop, account, others, holdings: holdingsOf(ledger, account, stock) };
  }, [shop, id]);
  return { ...query, data };
}
