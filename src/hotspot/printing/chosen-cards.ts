import { inSlices } from '@/lib/in-slices';
import { userDetails } from '@/routeros/menus/users';
import type { RouterTarget } from '../router-target';
import type { UserRef } from '../users/change-users';
import { findUsers } from '../users/find-users';
import { readEvidence } from '../voucher/evidence';
import { numberOf } from '../voucher/membership';
import { standingOf } from '../voucher/standing';
import { voucherStatus } from '../voucher/status';
import { userCard, type Card } from './card';

export interface ChosenCard extends Card {
  /** Its card would promise what the router no longer gives, or what somebody has already bought. */
  used: boolean;
}

/** Lists leave passwords out, so these users are read again. Those that are gone, or whose id is now another's, are left out. */
export async function readChosenCards(
  target: RouterTarget,
  chosen: readonly UserRef[],
): Promise<ChosenCard[]> {
  const ids = chosen.map(({ id }) => id);
  const found = await findUsers(target.run, userDetails, 'id', ids);
  const evidence = await readEvidence(target);
  const userById = new Map(found.map((user) => [user.id, user]));
  const vouchers: ChosenCard[] = [];
  await inSlices(chosen, ({ id, name }) => {
    const user = userById.get(id);
    if (user?.name !== name) return;
    const status = voucherStatus(user, evidence);
    const used = status.stage !== 'unused' || standingOf(user, status, evidence) === 'counted';
    vouchers.push({ ...userCard(user, status.terms), number: numberOf(user, evidence), used });
  });
  return vouchers;
}
