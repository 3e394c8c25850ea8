import { userNames } from '@/routeros/menus/users';
import { batches } from '@/storage/tables/batches';
import { writeOff } from '../batches/deletions';
import { followPlans } from '../batches/follow-plans';
import { plansOnSale } from '../profiles/plans-on-sale';
import type { RouterTarget } from '../router-target';
import { addUsers, type AddOutcome } from '../users/add-users';
import { findUsers } from '../users/find-users';
import type { NewUser } from '../users/new-user';
import type { BulkOptions, BulkResult } from '../users/outcome';
import { readEvidence } from '../voucher/evidence';
import { findVanished } from './vanished';

async function stillVanished(target: RouterTarget, names: readonly string[]): Promise<NewUser[]> {
  const found = await findUsers(target.run, userNames, 'name', names);
  // After the users, so that a voucher which is gone because it was used has its sale seen.
  const evidence = await readEvidence(target);
  await followPlans(target, evidence.allProfiles);
  const chosen = new Set(names);
  const vanished = await findVanished(
    new Set(found.map(({ name }) => name)),
    plansOnSale(evidence.allProfiles),
    target.storage.list(batches, target.routerId),
    evidence,
  );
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
  await writeOff(target, await stillVanished(target, names));
}
