import { useRouterQuery } from '@/connection/use-router-query';
import { offersOf, type Offer } from '@/hotspot/counter/offers';
import { readQuickPrints } from '@/hotspot/counter/quick-print';
import { plansOnSale } from '@/hotspot/profiles/plans-on-sale';
import { hasOwnLimits } from '@/hotspot/stock/sold-limits';
import type { Profile } from '@/routeros/menus/profiles';
import { useSoldLimits, type PlanLimits } from '../voucher-terms/use-sold-limits';

interface OffersQuery extends Pick<PlanLimits, 'error' | 'refetch' | 'remember'> {
  data: Offer[] | undefined;
}

/** Waits for Mikhmon's packages and for a plan's cards where, without them, a voucher would get the wrong limits. */
export function useOffers(profiles: readonly Profile[] | undefined): OffersQuery {
  const packages = useRouterQuery({
    key: ['quick-prints'],
    read: readQuickPrints,
    freshSeconds: 600,
    enabled: profiles !== undefined,
  });
  const plans = plansOnSale(profiles ?? []);
  const unpackaged = plans.filter(({ name }) => !packages.data?.some(({ profile }) => profile === name));
  const limits = useSoldLimits(packages.data ? unpackaged : []);
  const ready = packages.data
    ? unpackaged.every((plan) => limits.of(plan))
    : plans.length > 0 && plans.every(hasOwnLimits);
  return {
    data: ready ? offersOf(profiles ?? [], packages.data ?? [], limits.of) : undefined,
    error: packages.error ?? limits.error,
    refetch: () => Promise.all([packages.refetch(), limits.refetch()]),
    remember: limits.remember,
  };
}
