import type { Plan } from '@/hotspot/plan';
import { openSalesBook } from '@/hotspot/sales/book';
import { readHistory, type History } from '@/hotspot/stock/history';
import { readLowStock } from '@/hotspot/stock/low-stock';
import type { PlanStock } from '@/hotspot/stock/stock';
import { batches } from '@/storage/tables/batches';
import { sightings } from '@/storage/tables/sightings';
import { useRecords } from '@/ui/stored';
import { useRouterQuery } from '../connection/use-router-query';
import { useRouterTarget } from '../connection/use-router-target';

export const LOW_STOCK_KEY = ['low-stock'];

export function useLowStock(plans: readonly Plan[], enabled: boolean): readonly PlanStock[] {
  const { storage, routerId } = useRouterTarget();
  const ours = useRecords(batches, routerId);
  const history = async (): Promise<History> =>
    readHistory(ours, (await openSalesBook(storage, routerId)).ledger, storage.get(sightings, { routerId }));
  const query = useRouterQuery({
    key: [
      ...LOW_STOCK_KEY,
      plans.map(({ name }) => name),
      ours.filter(({ counterSale }) => !counterSale).length,
    ],
    read: (run) => readLowStock(run, plans, history),
    freshSeconds: 300,
    pollSeconds: 600,
    enabled,
  });
  return query.data ?? [];
}
