import type { Money } from '@/hotspot/money';
import { DEFAULT_SITE, sites, type Site } from '@/storage/tables/sites';
import { useFormat } from '@/ui/format/use-format';
import { useRecord } from '@/ui/hooks/stored';
import { useConnection } from './connection';

export function useSite(): Site {
  return useRecord(sites, { routerId: useConnection().router.id }) ?? DEFAULT_SITE;
}

/** Writes amounts in the open router's currency. */
export function useMoney(): (amount: Money) => string {
  const format = useFormat();
  const { currency } = useSite();
  return (amount) => format.money(amount, currency);
}
