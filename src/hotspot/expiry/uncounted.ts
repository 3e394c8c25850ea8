import { groupBy } from '@/lib/group-by';
import { filterInSlices, inSlices } from '@/lib/in-slices';
import type { Run } from '@/routeros/command';
import type { Profile } from '@/routeros/menus/profiles';
import { users, type HotspotUser } from '@/routeros/menus/users';
import type { WallTime } from '@/routeros/values/wall-time';
import { batches } from '@/storage/tables/batches';
import { cardPrice, countsWithoutValidity, termsOf, type PlanTerms } from '../plan';
import type { RouterTarget } from '../router-target';
import { FIELD_SEPARATOR, readSale } from '../sales/sale';
import { COUNTED_MARK, hasCountedMark, startsValidity } from '../stamp';
import { wasCarriedOver } from '../users/carry-over';
import { setKeepingNote } from '../users/foreign-bytes';
import { batchOrigin, beforeRenewals, renewalTag } from '../voucher-origin';
import { voucherStatus, type StatusContext } from '../voucher-status';
import { salesByUser, type ReadRecords } from './recorded-sales';
import { scriptOwner } from './script-owner';
import { LIVE } from './scripts/edition';
import { recordMissedSale } from './unstamped';
import { readWaitingRows, sellWaitingLogin, waitingTag } from './waiting-logins';

/** A first login on a plan without a validity that the router has not finished counting. */
export interface Uncounted {
  user: HotspotUser;
  terms: PlanTerms;
  /** Then only its mark is missing, without which it could be sold again. */
  saleRecorded: boolean;
}

/** A plan without a validity that has a price, or whose sales were once counted. */
export interface PricedPlan {
  profile: Profile;
  /** `off` records no sales, which may be meant. `edited` says that it does, and has lost the script. */
  counting: 'confirmed' | 'unconfirmed' | 'failing' | 'outdated' | 'edited' | 'off';
  /** Used with no sale, but perhaps before the plan counted sales. They are never recorded. */
  doubtful: number;
}

export interface SalesCheck {
  pricedPlans: PricedPlan[];
  uncounted: Uncounted[];
}

const isCounting = ({ onLogin }: Profile): boolean =>
  countsWithoutValidity(termsOf({ onLogin })) && onLogin.includes(LIVE.countingTag);

/** Only a real login gives a sale its device. */
async function wasConfirmed(readRecords: ReadRecords, { name: plan }: Profile): Promise<boolean> {
  const noValidity = ['', '', plan, ''].join(FIELD_SEPARATOR);
  let confirmed = false;
  await inSlices(await readRecords(), ({ name }) => {
    confirmed ||= name.includes(noValidity) && Boolean(readSale(name)?.macAddress);
  });
  return confirmed;
}

/** Whether the voucher was made, on this phone, for a plan that already counted sales. */
function wasMadeToCount({ storage, routerId }: RouterTarget, { comment, profile }: HotspotUser): boolean {
  const origin = batchOrigin(beforeRenewals(comment));
  const batch = origin?.maker === 'app' ? storage.get(batches, { routerId, id: origin.batchId }) : undefined;
  return batch?.countsSales === true && batch.profile === profile;
}

export async function checkSales(
  target: RouterTarget,
  allProfiles: readonly Profile[],
  allUsers: readonly HotspotUser[],
  context: StatusContext,
  readRecords: ReadRecords,
): Promise<SalesCheck> {
  const check: SalesCheck = { pricedPlans: [], uncounted: [] };
  const plans = allProfiles.filter((plan) => termsOf(plan).validity === 0 && scriptOwner(plan) !== 'newer');
  const byProfile = groupBy(allUsers, ({ profile }) => profile);
  const rows = plans.some(isCounting) ? await readWaitingRows(target.run) : new Map();

  for (const profile of plans) {
    const terms = termsOf(profile);
    const members = byProfile.get(profile.name) ?? [];
    if (!countsWithoutValidity(terms)) {
      if (cardPrice(terms) > 0 || members.some(({ comment }) => hasCountedMark(comment))) {
        check.pricedPlans.push({ profile, counting: 'off', doubtful: 0 });
      }
      continue;
    }
    const open = await filterInSlices(
      members,
      ({ comment }) => startsValidity(comment) && !wasCarriedOver(comment),
    );
    const salesOf = await salesByUser(readRecords, open);
    let [doubtful, missing] = [0, 0];
    await inSlices(open, (user) => {
      // Only a batch's or a renewal's comment belongs to one sale. Any other may be from before a reset.
      const sold = salesOf(user).length > 0;
      const soldOnce = sold && (batchOrigin(user.comment) ?? renewalTag(user.comment)) !== undefined;
      const { online, timeUsed, dataUsed } = voucherStatus(user, context);
      const used = online || timeUsed + dataUsed > 0;
      if (soldOnce || waitingTag(user, rows) || (used && wasMadeToCount(target, user))) {
        check.uncounted.push({ user, terms, saleRecorded: soldOnce });
        missing++;
      } else if (used && !sold) doubtful++;
    });
    let counting: PricedPlan['counting'] = 'edited';
    if (scriptOwner(profile) === 'outdated') counting = 'outdated';
    else if (isCounting(profile) && missing > 0) counting = 'failing';
    else if (isCounting(profile)) {
      counting = (await wasConfirmed(readRecords, profile)) ? 'confirmed' : 'unconfirmed';
    }
    check.pricedPlans.push({ profile, counting, doubtful });
  }
  return check;
}

/** The sale goes first, so that a repair that was cut off finds it and does not record another. */
export async function countNow(
  run: Run,
  { user, terms, saleRecorded }: Uncounted,
  now: WallTime,
): Promise<void> {
  const sold = saleRecorded || (await sellWaitingLogin(run, user)) !== undefined;
  // The router may have counted it since it was read.
  if ((await users.get(run, user.id))?.comment !== user.comment) return;
  if (!sold) await recordMissedSale(run, user, terms, now);
  await setKeepingNote(run, user, { comment: `${COUNTED_MARK} ${user.comment}`.trimEnd() });
}
