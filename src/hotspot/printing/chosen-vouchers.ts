import { inSlices } from '@/lib/in-slices';
import { readClock } from '@/routeros/menus/clock';
import { profiles } from '@/routeros/menus/profiles';
import { sessions } from '@/routeros/menus/sessions';
import { userDetails } from '@/routeros/menus/users';
import type { RouterTarget } from '../router-target';
import { statusContext } from '../status-context';
import { readErasedUse } from '../stock/erased-use';
import { findUsers } from '../users/find-users';
import { voucherStatus } from '../voucher-status';
import { userVoucher, type Voucher } from './voucher';

export interface ChosenVoucher extends Voucher {
  /** Its card would promise what the router no longer gives, or what somebody has already bought. */
  used: boolean;
}

/** Lists leave passwords out, so these users are read again. Those that are gone are left out. */
export async function readChosenVouchers(
  target: RouterTarget,
  ids: readonly string[],
): Promise<ChosenVoucher[]> {
  const { run } = target;
  const [plans, online, now, found] = await Promise.all([
    profiles.list(run),
    sessions.list(run),
    readClock(run),
    findUsers(run, userDetails, 'id', ids),
  ]);
  const context = { ...statusContext(now, online, plans), usedBefore: await readErasedUse(target, found) };
  const planByName = new Map(plans.map((plan) => [plan.name, plan]));
  const userById = new Map(found.map((user) => [user.id, user]));
  const vouchers: ChosenVoucher[] = [];
  await inSlices(ids, (id) => {
    const user = userById.get(id);
    if (!user) return;
    const used = voucherStatus(user, context).stage !== 'unused';
    vouchers.push({ ...userVoucher(user, planByName.get(user.profile)), used });
  });
  return vouchers;
}
