import { inSlices } from '@/lib/in-slices';
import { batches } from '@/storage/tables/batches';
import { routers, type SavedRouter } from '@/storage/tables/routers';
import { salesPages } from '@/storage/tables/sales';
import { sites } from '@/storage/tables/sites';
import { hasVoucherComment } from '../comment/origin';
import { termsOf } from '../plan';
import { Takings } from '../figures/takings';
import { RecordLedger, recordsOn } from '../sales/ledger';
import type { Total } from '../sales/sales-index';
import { ownTermsOf } from '../voucher/own-terms';
import { valuesIn, type Backup } from './backup';
import type { SavedPlan, SavedUser, Snapshot } from './snapshot';

export interface RouterSummary {
  router: SavedRouter;
  currency: string;
  batches: number;
  sales: Total;
  /** Both are absent for a router that was not read. */
  snapshot?: Snapshot;
  stock?: Total;
}

/** The unused vouchers among the users, at the price that the takings will count, as in Batches. */
export async function stockOf(users: readonly SavedUser[], plans: readonly SavedPlan[]): Promise<Total> {
  const terms = new Map(plans.map((plan) => [plan.name, termsOf(plan)]));
  const kept = new Map(plans.flatMap(({ keptTerms = [] }) => keptTerms.map((row) => [row.name, row])));
  const stock = { count: 0, amount: 0 };
  await inSlices(users, (user) => {
    if (user.wasUsed || user.disabled || !hasVoucherComment(user.comment)) return;
    stock.count += 1;
    stock.amount += ownTermsOf(user, { terms, kept }).price;
  });
  return stock;
}

async function salesOf(backup: Backup, routerId: string): Promise<Total> {
  return new Takings(await RecordLedger.of(recordsOn(valuesIn(backup, salesPages, routerId)))).total();
}

export async function summarise(backup: Backup): Promise<RouterSummary[]> {
  const summaries: RouterSummary[] = [];
  for (const router of valuesIn(backup, routers)) {
    const snapshot = backup.snapshots.get(router.id);
    summaries.push({
      router,
      snapshot,
      currency: valuesIn(backup, sites, router.id)[0]?.currency ?? '',
      batches: valuesIn(backup, batches, router.id).length,
      sales: await salesOf(backup, router.id),
      stock: snapshot && (await stockOf(snapshot.users, snapshot.plans)),
    });
  }
  return summaries;
}
