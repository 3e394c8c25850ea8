import type { UseQueryResult } from '@tanstack/react-query';
import { useAccess } from '@/connection/use-access';
import { useRouterQuery } from '@/connection/use-router-query';
import { useRouterTarget } from '@/connection/use-router-target';
import { planTroubles, type PlanTrouble } from '@/hotspot/expiry/plan-trouble';
import type { Plan } from '@/hotspot/plan';

export type TroublesQuery = UseQueryResult<ReadonlyMap<string, PlanTrouble>>;

/** Checked while the operator chooses, so that a tap does not wait for it. */
export function usePlanTroubles(plans: readonly Plan[]): TroublesQuery {
  const target = useRouterTarget();
  return useRouterQuery({
    key: ['plan-trouble', 'on-sale', plans.map(({ id, name, onLogin }) => [id, name, onLogin])],
    read: (run) => planTroubles({ ...target, run }, plans),
    freshSeconds: 60,
    pollSeconds: 300,
    enabled: useAccess().canWrite,
  });
}
