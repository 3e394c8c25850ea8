import type { Run } from '@/routeros/command';
import { countRows } from '@/routeros/menus/count-rows';
import { users } from '@/routeros/menus/users';
import type { Plan } from '../plan';
import { readStatusContext } from '../status-context';
import { voucherStatus } from '../voucher-status';
import type { History } from './history';
import { takeStock, type PlanStock } from './stock';

/** Past this many users that have never logged out, a plan is taken to have stock. */
const MOST_WORTH_READING = 200;

/** The plans that are running out. The router does the counting, so a sale never waits for the whole user table. */
export async function readLowStock(
  run: Run,
  plans: readonly Plan[],
  history: () => Promise<History>,
): Promise<PlanStock[]> {
  const doubtful: Plan[] = [];
  for (const plan of plans) {
    const where = { profile: plan.name, uptime: '0s' };
    const count = await countRows((command) => run({ ...command, where, routerFilters: true }), users.path);
    if (count !== undefined && count <= MOST_WORTH_READING) doubtful.push(plan);
  }
  if (doubtful.length === 0) return [];
  const context = await readStatusContext(run);
  const found = await users.list(run, { profile: doubtful.map(({ name }) => name), uptime: '0s' });
  const judged = found.map((user) => ({ user, status: voucherStatus(user, context) }));
  return (await takeStock(judged, doubtful, await history())).plans.filter(({ low }) => low);
}
