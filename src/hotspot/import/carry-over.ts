import type { Profile } from '@/routeros/menus/profiles';
import type { WallTime } from '@/routeros/values/wall-time';
import { termsOf, type PlanTerms } from '../plan';
import { readStamp } from '../stamp';
import type { NewUser } from '../users/new-user';
import { hasVoucherComment, renewalComment, renewalTag } from '../voucher-origin';
import { EXPIRED_MARK } from '../voucher-status';
import type { FileUser } from './user-row';

export interface Plan {
  profile: Profile;
  terms: PlanTerms;
}

export function planOf(profile: Profile): Plan {
  return { profile, terms: termsOf(profile) };
}

/** A new user's counters start at zero, so what was left becomes the limit, and a finished user gets the mark. */
export function carryOver(user: FileUser, { profile, terms }: Plan, now: WallTime | undefined): NewUser {
  const { timeUsed, dataUsed, timeLimit = terms.timeLimit, dataLimit = terms.dataLimit, ...kept } = user;
  const stamp = readStamp(user.comment);
  const finished =
    (typeof stamp === 'object' && now !== undefined && stamp.expiresAt <= now) ||
    (timeLimit > 0 && timeUsed >= timeLimit) ||
    (dataLimit > 0 && dataUsed >= dataLimit) ||
    timeLimit === EXPIRED_MARK;
  const passesForStock =
    !finished &&
    timeUsed + dataUsed > 0 &&
    !stamp &&
    hasVoucherComment(user.comment) &&
    !renewalTag(user.comment);
  return {
    ...kept,
    profile: profile.name,
    comment: passesForStock ? renewalComment('imported', user.comment) : user.comment,
    timeLimit: finished ? EXPIRED_MARK : timeLimit && timeLimit - timeUsed,
    // A limit of 0 would be none at all.
    dataLimit: dataLimit && Math.max(1, dataLimit - dataUsed),
  };
}
