import { profiles } from '@/routeros/menus/profiles';
import { userNames } from '@/routeros/menus/users';
import { addUsers, type AddOutcome } from '../users/add-users';
import { findUsers } from '../users/find-users';
import type { NewUser } from '../users/new-user';
import type { BulkOptions, BulkResult } from '../users/outcome';
import { markDeleted } from '../vouchers/deletions';
import type { Counter } from '../vouchers/fresh-codes';
import { plansOnSale } from './plans-on-sale';
import { freshHistory } from './unused';
import { findVanished } from './vanished';

async function stillVanished(counter: Counter, names: readonly string[]): Promise<NewUser[]> {
  const plans = plansOnSale(await profiles.list(counter.run));
  const found = await findUsers(counter.run, userNames, 'name', names);
  // After the users, so that a voucher which is gone because it was used has its sale seen.
  const history = await freshHistory(counter);
  const chosen = new Set(names);
  const vanished = await findVanished(new Set(found.map(({ name }) => name)), plans, history);
  return vanished.filter(({ name }) => chosen.has(name));
}

/** Makes the printed cards work again. Each is checked afresh first, so it is safe to repeat. */
export async function putBackVanished(
  counter: Counter,
  names: readonly string[],
  options: BulkOptions = {},
): Promise<BulkResult<AddOutcome>> {
  return addUsers(counter.run, await stillVanished(counter, names), { ...options, namesAreFree: true });
}

/** For codes that somebody deleted on purpose, by other means than this phone. */
export async function writeOffVanished(counter: Counter, names: readonly string[]): Promise<void> {
  const gone = await stillVanished(counter, names);
  await markDeleted(
    counter,
    gone.map(({ name }) => name),
  );
}
