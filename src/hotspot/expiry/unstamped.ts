import { inSlices } from '@/lib/in-slices';
import type { Run } from '@/routeros/command';
import type { Profile } from '@/routeros/menus/profiles';
import { users, type HotspotUser } from '@/routeros/menus/users';
import { writeDuration } from '@/routeros/values/duration';
import type { WallTime } from '@/routeros/values/wall-time';
import { writeStamp } from '../comment/stamp';
import { termsOf, type PlanTerms } from '../plan';
import { writeSale } from '../sales/sale';
import { recordSale } from '../scripts/waiting-logins';
import { setKeepingNote } from '../users/foreign-bytes';
import type { Evidence } from '../voucher/evidence';
import { possibleSaleOf } from '../voucher/sale-of';
import { voucherStatus } from '../voucher/status';

/** A voucher that was used and can still log in, but has no end. */
export interface Unstamped {
  user: HotspotUser;
  terms: PlanTerms;
  /** From its first login where a sale shows that, and otherwise from now. */
  expiresAt: WallTime;
  saleRecorded: boolean;
}

export async function findUnstamped(
  allUsers: readonly HotspotUser[],
  allProfiles: readonly Profile[],
  evidence: Evidence & { now: WallTime },
): Promise<Unstamped[]> {
  const termsByName = new Map(allProfiles.map((profile) => [profile.name, termsOf(profile)]));
  const found: Unstamped[] = [];
  await inSlices(allUsers, (user) => {
    const terms = termsByName.get(user.profile);
    if (!terms?.validity || user.disabled) return;
    const { stage, problem, sale } = voucherStatus(user, evidence);
    if (stage === 'finished' || problem !== 'never-stamped') return;
    const expiresAt = (sale?.at ?? evidence.now) + terms.validity;
    found.push({ user, terms, expiresAt, saleRecorded: possibleSaleOf(user, evidence.sales) !== undefined });
  });
  return found;
}

/** The sale goes first, so that a repair that was cut off finds it and does not record another. */
export async function stampNow(run: Run, { user, terms, expiresAt, saleRecorded }: Unstamped): Promise<void> {
  // The router may have stamped it since it was read.
  if ((await users.get(run, user.id))?.comment !== user.comment) return;
  if (terms.recordsSales && !saleRecorded)
    await recordMissedSale(run, user, terms, expiresAt - terms.validity);
  await setKeepingNote(run, user, { comment: writeStamp({ expiresAt, style: 'named', note: user.comment }) });
}

/** Nothing tells the device of a login that the hook missed. */
export function recordMissedSale(run: Run, user: HotspotUser, terms: PlanTerms, at: WallTime): Promise<void> {
  const { name, profile, comment } = user;
  const validity = terms.validity > 0 ? writeDuration(terms.validity) : '';
  const device = { address: '', macAddress: '' };
  return recordSale(
    run,
    writeSale({ at, user: name, price: terms.price, ...device, validity, profile, comment }),
  );
}
