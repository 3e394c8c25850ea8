import { useRouterBatches } from '@/connection/use-router-batches';
import { useRouterQuery } from '@/connection/use-router-query';
import { useRouterTarget } from '@/connection/use-router-target';
import type { Plan } from '@/hotspot/plan';
import { readLowStock } from '@/hotspot/stock/low-stock';
import type { PlanStock } from '@/hotspot/stock/stock';

export const LOW_STOCK_KEY = ['low-stock'];

export function useLowStock(plans: readonly Plan[], enabled: boolean): readonly PlanStock[] {
  const target = useRouterTarget();
  const ours = useRouterBatches();
  const query = useRouterQuery({
    key: [
      ...LOW_STOCK_KEY,
      plans.map(({ name }) => name),
      ours.filter(({ counterSale }) => !counterSale).length,
    ],
    read: (run) => readLowStock({ ...target, run }, plans),
    freshSeconds: 300,
    pollSeconds: 600,
    enabled,
  });
  return query.data ?? [];
}
