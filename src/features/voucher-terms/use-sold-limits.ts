import { useProfiles } from '@/connection/router-data';
import { useRouterBatches } from '@/connection/use-router-batches';
import { useRouterQuery } from '@/connection/use-router-query';
import { useRouterTarget } from '@/connection/use-router-target';
import { learnCardLimits } from '@/hotspot/stock/card-limits';
import {
  changeKnownLimits,
  hasOwnLimits,
  knownLimitsOf,
  soldLimits,
  type Renewed,
  type SoldLimits,
} from '@/hotspot/stock/sold-limits';
import type { Limits } from '@/hotspot/voucher/limits';
import type { Profile } from '@/routeros/menus/profiles';
import { planLimits } from '@/storage/tables/plan-limits';
import { useRecords } from '@/ui/hooks/stored';

export interface PlanLimits {
  /** Undefined while the plan's cards have to be read first. */
  of: (plan: Profile | undefined, renewed?: Renewed) => SoldLimits | undefined;
  remember: (plan: Profile, answer: Limits) => Promise<void>;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** What these plans are sold with. The device's last knowledge is given at once, and checked on the router. */
export function useSoldLimits(plans: readonly Profile[]): PlanLimits {
  const target = useRouterTarget();
  const allProfiles = useProfiles().data ?? [];
  const allKnown = useRecords(planLimits, target.routerId);
  const printed = useRouterBatches().filter(({ counterSale }) => !counterSale).length;
  const lacking = plans.filter((plan) => !hasOwnLimits(plan));
  const { error, refetch, isLoading } = useRouterQuery({
    key: ['card-limits', lacking.map(({ name }) => name), printed],
    read: (run) => learnCardLimits({ ...target, run }, lacking, allProfiles).then(() => null),
    freshSeconds: 60,
    enabled: lacking.length > 0,
  });
  return {
    of(plan, renewed) {
      if (!plan) return undefined;
      const known = knownLimitsOf(plan, allKnown, allProfiles);
      // That a plan had no cards, or several kinds, is too easily out of date to act on.
      const usable = known && (known.answer !== undefined || known.stock.length === 1 || !isLoading);
      return usable || hasOwnLimits(plan) ? soldLimits(plan, known, renewed) : undefined;
    },
    remember: (plan, answer) => changeKnownLimits(target, plan, allProfiles, { answer }),
    error,
    refetch: () => refetch({ cancelRefetch: false }),
  };
}
