import { countRows } from '@/routeros/menus/count-rows';
import { users } from '@/routeros/menus/users';
import { batches } from '@/storage/tables/batches';
import { followPlans } from '../batches/follow-plans';
import type { Plan } from '../plan';
import type { RouterTarget } from '../router-target';
import { readListEvidence } from '../voucher/evidence';
import { voucherStatus } from '../voucher/status';
import { takeStock, type PlanStock } from './stock';

/** Past this many users that have never logged out, a plan is taken to have stock. */
const MOST_WORTH_READING = 200;

/** The plans that are running out. The router does the counting, so a sale never waits for the whole user table. */
export async function readLowStock(target: RouterTarget, plans: readonly Plan[]): Promise<PlanStock[]> {
  const { run, storage, routerId } = target;
  const doubtful: Plan[] = [];
  for (const plan of plans) {
    const where = { profile: plan.name, uptime: '0s' };
    const count = await countRows((command) => run({ ...command, where, routerFilters: true }), users.path);
    if (count !== undefined && count <= MOST_WORTH_READING) doubtful.push(plan);
  }
  if (doubtful.length === 0) return [];
  const evidence = await readListEvidence(target);
  await followPlans(target, evidence.allProfiles);
  const found = await users.list(run, { profile: doubtful.map(({ name }) => name), uptime: '0s' });
  const judged = found.map((user) => ({ user, status: voucherStatus(user, evidence) }));
  const stock = await takeStock(judged, doubtful, storage.list(batches, routerId), evidence);
  return stock.plans.filter(({ low }) => low);
}
