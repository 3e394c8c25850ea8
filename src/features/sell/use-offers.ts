import { useMemo } from 'react';
import type { Plan } from '@/hotspot/plan';
import { hasLimits, offersOf, type Offer } from '@/hotspot/stock/plans-on-sale';
import { readQuickPrints } from '@/hotspot/stock/quick-print';
import { useRouterQuery } from '../connection/use-router-query';

interface OffersQuery {
  data: Offer[] | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** Undefined until Mikhmon's packages are in: without them a voucher would be sold with no limits. */
export function useOffers(plans: readonly Plan[]): OffersQuery {
  const enabled = !plans.every(hasLimits);
  const { data, error, refetch } = useRouterQuery({
    key: ['quick-prints'],
    read: readQuickPrints,
    freshSeconds: 600,
    enabled,
  });
  const offers = useMemo(
    () => (data || !enabled ? offersOf(plans, data ?? []) : undefined),
    [plans, data, enabled],
  );
  return { data: offers, error, refetch };
}
