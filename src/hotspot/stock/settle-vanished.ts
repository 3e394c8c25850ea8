import { profiles } from '@/routeros/menus/profiles';
import { userNames } from '@/routeros/menus/users';
import type { RouterTarget } from '../router-target';
import { addUsers, type AddOutcome } from '../users/add-users';
import { findUsers } from '../users/find-users';
import type { NewUser } from '../users/new-user';
import type { BulkOptions, BulkResult } from '../users/outcome';
import { markDeleted } from '../vouchers/deletions';
import { plansOnSale } from './plans-on-sale';
import { freshHistory } from './unused';
import { findVanished } from './vanished';

async function stillVanished(target: RouterTarget, names: readonly string[]): Promise<NewUser[]> {
  const plans = plansOnSale(await profiles.list(target.run));
  const found = await findUsers(target.run, userNames, 'name', names);
  // After the users, so that a voucher which is gone because it was used has its sale seen.
  const history = await freshHistory(target);
  const chosen = new Set(names);
  const vanished = await findVanished(new Set(found.map(({ name }) => name)), plans, history);
  return vanished.filter(({ name }) => chosen.has(name));
}

/** Makes the printed cards work again. Each is checked afresh first, so it is safe to repeat. */
export async function putBackVanished(
  target: RouterTarget,
  names: readonly string[],
  options: BulkOptions = {},
): Promise<BulkResult<AddOutcome>> {
  return addUsers(target.run, await stillVanished(target, names), { ...options, namesAreFree: true });
}

/** For codes that somebody deleted on purpose, by other means than this phone. */
export async function writeOffVanished(target: RouterTarget, names: readonly string[]): Promise<void> {
  const gone = await stillVanished(target, names);
  await markDeleted(
    target,
    gone.map(({ name }) => name),
  );
}
