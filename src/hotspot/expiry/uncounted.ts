import { groupBy } from '@/lib/group-by';
import { filterInSlices, inSlices } from '@/lib/in-slices';
import type { Run } from '@/routeros/command';
import type { Profile } from '@/routeros/menus/profiles';
import { users, type HotspotUser } from '@/routeros/menus/users';
import type { WallTime } from '@/routeros/values/wall-time';
import { batches } from '@/storage/tables/batches';
import { batchOrigin, beforeRenewals } from '../comment/origin';
import { COUNTED_MARK, hasCountedMark, startsValidity } from '../comment/stamp';
import { cardPrice, countsWithoutValidity, termsOf, type PlanTerms } from '../plan';
import type { RouterTarget } from '../router-target';
import type { SalesIndex } from '../sales/sales-index';
import { LIVE } from '../scripts/edition';
import { scriptOwner } from '../scripts/script-owner';
import { recordWaitingSale, waitingTag } from '../scripts/waiting-logins';
import { wasCarriedOver } from '../users/carry-over';
import { setKeepingNote } from '../users/foreign-bytes';
import type { Evidence } from '../voucher/evidence';
import { ownTermsOf } from '../voucher/own-terms';
import { possibleSaleOf } from '../voucher/sale-of';
import { voucherStatus } from '../voucher/status';
import { recordMissedSale } from './unstamped';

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
  countsWithoutValidity(termsOf({ onLogin })) &&
  [LIVE.countingTag, LIVE.tag].some((tag) => onLogin.includes(tag));

/** Only a real login gives a sale its device. */
async function wasConfirmed(sales: SalesIndex, { name }: Profile): Promise<boolean> {
  let confirmed = false;
  await inSlices(sales.sales(), ({ profile, validity, macAddress }) => {
    confirmed ||= profile === name && validity === '' && macAddress !== '';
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
  allUsers: readonly HotspotUser[],
  evidence: Evidence,
): Promise<SalesCheck> {
  const check: SalesCheck = { pricedPlans: [], uncounted: [] };
  const plans = evidence.allProfiles.filter(
    (plan) => termsOf(plan).validity === 0 && scriptOwner(plan) !== 'newer',
  );
  const byProfile = groupBy(allUsers, ({ profile }) => profile);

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
      (user) =>
        startsValidity(user.comment) &&
        !wasCarriedOver(user.comment) &&
        ownTermsOf(user, evidence).validity === 0,
    );

    let [doubtful, missing] = [0, 0];
    await inSlices(open, (user) => {
      const { online, timeUsed, dataUsed, sale } = voucherStatus(user, evidence);
      const used = online || timeUsed + dataUsed > 0;
      if (sale || waitingTag(user, evidence.waiting) || (used && wasMadeToCount(target, user))) {
        check.uncounted.push({ user, terms: ownTermsOf(user, evidence), saleRecorded: sale !== undefined });
        missing++;
      } else if (used && !possibleSaleOf(user, evidence.sales)) doubtful++;
    });
    let counting: PricedPlan['counting'] = 'edited';
    if (isCounting(profile) && missing > 0) counting = 'failing';
    else if (scriptOwner(profile) === 'outdated') counting = 'outdated';
    else if (isCounting(profile)) {
      counting = (await wasConfirmed(evidence.sales, profile)) ? 'confirmed' : 'unconfirmed';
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
  const sold = saleRecorded || (await recordWaitingSale(run, user)) !== undefined;
  // The router may have counted it since it was read.
  if ((await users.get(run, user.id))?.comment !== user.comment) return;
  if (!sold) await recordMissedSale(run, user, terms, now);
  await setKeepingNote(run, user, { comment: `${COUNTED_MARK} ${user.comment}`.trimEnd() });
}
