import { useMemo } from 'react';
import { hasLimits, offersOf, plansOnSale, type Offer } from '@/hotspot/stock/plans-on-sale';
import { readQuickPrints } from '@/hotspot/stock/quick-print';
import type { Profile } from '@/routeros/menus/profiles';
import { useRouterQuery } from '../connection/use-router-query';

interface OffersQuery {
  data: Offer[] | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** Waits for Mikhmon's packages where, without them, a voucher would be sold with no limits, or none at all. */
export function useOffers(profiles: readonly Profile[] | undefined): OffersQuery {
  const { data, error, refetch } = useRouterQuery({
    key: ['quick-prints'],
    read: readQuickPrints,
    freshSeconds: 600,
    enabled: profiles !== undefined,
  });
  const offers = useMemo(() => {
    const plans = plansOnSale(profiles ?? []);
    const ready = data !== undefined || (plans.length > 0 && plans.every(hasLimits));
    return ready ? offersOf(profiles ?? [], data ?? []) : undefined;
  }, [profiles, data]);
  return { data: offers, error, refetch };
}
