import type { Profile } from '@/routeros/menus/profiles';
import type { HotspotUser } from '@/routeros/menus/users';
import { readStamp, startsValidity } from '../comment/stamp';
import { monitorEnds } from '../scripts/monitor/vouchers';
import { usesOurMonitor, validityOf } from '../scripts/script-owner';

/** A login stamps only an empty comment or a voucher's, so with any other the user never expires. */
export function commentStopsExpiry(comment: string, profile: Profile): boolean {
  return validityOf(profile) > 0 && readStamp(comment) === undefined && !startsValidity(comment);
}

/** How many of the users have an end date, now or from their first login, that nothing would enforce on `target`. */
export function countLosingExpiry(
  moved: readonly Pick<HotspotUser, 'profile' | 'comment'>[],
  target: Profile,
  allProfiles: readonly Profile[],
): number {
  if (validityOf(target) > 0) return 0;
  const expiring = new Set(allProfiles.filter(validityOf).map(({ name }) => name));
  const stillEnds = monitorEnds(allProfiles.filter(usesOurMonitor), allProfiles);
  const losesItsStamp = (comment: string): boolean =>
    readStamp(comment) !== undefined && !stillEnds({ profile: target.name, comment });
  return moved.filter(
    ({ profile, comment }) => expiring.has(profile) && (startsValidity(comment) || losesItsStamp(comment)),
  ).length;
}
