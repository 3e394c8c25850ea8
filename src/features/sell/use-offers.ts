import { useMemo } from 'react';
import { useRouterQuery } from '@/connection/use-router-query';
import { hasLimits, offersOf, type Offer } from '@/hotspot/counter/offers';
import { readQuickPrints } from '@/hotspot/counter/quick-print';
import { plansOnSale } from '@/hotspot/profiles/plans-on-sale';
import type { Profile } from '@/routeros/menus/profiles';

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
