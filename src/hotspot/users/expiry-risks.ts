import type { Profile } from '@/routeros/menus/profiles';
import type { HotspotUser } from '@/routeros/menus/users';
import { readStamp, startsValidity } from '../comment/stamp';
import { monitorEnds } from '../scripts/monitor/vouchers';
import { usesOurMonitor, validityOf } from '../scripts/script-owner';

/** A login stamps only an empty comment or a voucher's, so with any other the user never expires. */
export function commentStopsExpiry(comment: string, profile: Profile): boolean {
  return validityOf(profile) > 0 && readStamp(comment) === undefined && !startsValidity(comment);
}

type Moved = readonly Pick<HotspotUser, 'profile' | 'comment'>[];

/** Those who would go from a profile with a validity to one without. */
function leavingValidity(moved: Moved, target: Profile, allProfiles: readonly Profile[]): Moved {
  if (validityOf(target) > 0) return [];
  const expiring = new Set(allProfiles.filter(validityOf).map(({ name }) => name));
  return moved.filter(({ profile }) => expiring.has(profile));
}

/** How many of the users are still to get an end date, and would get none on `target`. */
export function countLosingExpiry(moved: Moved, target: Profile, allProfiles: readonly Profile[]): number {
  return leavingValidity(moved, target, allProfiles).filter(({ comment }) => startsValidity(comment)).length;
}

/** How many keep an end date that no monitor would act on there, though a repair does. */
export function countLeftToRepair(moved: Moved, target: Profile, allProfiles: readonly Profile[]): number {
  const stillEnds = monitorEnds(allProfiles.filter(usesOurMonitor), allProfiles);
  return leavingValidity(moved, target, allProfiles).filter(
    ({ comment }) => readStamp(comment) !== undefined && !stillEnds({ profile: target.name, comment }),
  ).length;
}
