import { filterInSlices, inSlices } from '@/lib/in-slices';
import type { Run } from '@/routeros/command';
import type { Profile } from '@/routeros/menus/profiles';
import { users, type HotspotUser } from '@/routeros/menus/users';
import { writeDuration } from '@/routeros/values/duration';
import type { WallTime } from '@/routeros/values/wall-time';
import { readPlanHeader, type PlanTerms } from '../plan';
import { writeSale } from '../sales/sale';
import { startsValidity, writeStamp } from '../stamp';
import { setKeepingNote } from '../users/foreign-bytes';
import { batchOrigin, renewalTag } from '../voucher-origin';
import { voucherStatus, type StatusContext } from '../voucher-status';
import { salesByUser, type ReadRecords } from './recorded-sales';
import { recordSale } from './waiting-logins';

/** A voucher that was used and can still log in, but has no end. */
export interface Unstamped {
  user: HotspotUser;
  terms: PlanTerms;
  /** From its first login where a sale shows that, and otherwise from now. */
  expiresAt: WallTime;
  saleRecorded: boolean;
}

export async function findUnstamped(
  readRecords: ReadRecords,
  allUsers: readonly HotspotUser[],
  allProfiles: readonly Profile[],
  context: StatusContext & { now: WallTime },
): Promise<Unstamped[]> {
  const termsOf = new Map(allProfiles.map(({ name, onLogin }) => [name, readPlanHeader(onLogin)]));
  const open = await filterInSlices(
    allUsers,
    ({ profile, comment, disabled }) =>
      termsOf.get(profile)?.validity && startsValidity(comment) && !disabled,
  );
  const salesOf = await salesByUser(readRecords, open);

  const found: Unstamped[] = [];
  await inSlices(open, (user) => {
    const terms = termsOf.get(user.profile);
    const { stage, problem } = voucherStatus(user, context);
    const logins = salesOf(user).map(({ at }) => at);
    // Only a batch's or a renewal's comment belongs to one sale. Any other may be from before a reset.
    const isUnique = batchOrigin(user.comment) ?? renewalTag(user.comment);
    const firstLogin = isUnique && logins.length > 0 ? Math.min(...logins) : undefined;
    // A power cut can take the stamp and the counters, and leave the sale as the only trace.
    if (!terms || stage === 'finished' || (problem !== 'never-stamped' && firstLogin === undefined)) return;
    const expiresAt = (firstLogin ?? context.now) + terms.validity;
    found.push({ user, terms, expiresAt, saleRecorded: logins.length > 0 });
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
