import type { WallTime } from '@/routeros/values/wall-time';
import type { PlanTerms } from '../plan';
import { carryOver, isUsedUp } from '../users/carry-over';
import { readableText } from '../users/foreign-bytes';
import type { NewUser } from '../users/new-user';
import type { SavedUser } from './snapshot';

/** A finished user is disabled as well. */
export function restoredUser(
  user: SavedUser,
  now: WallTime,
  servers: ReadonlySet<string>,
  terms: PlanTerms,
): NewUser {
  const { name, password, profile, macAddress } = user;
  const carried = carryOver(user, now, 'restored', terms);
  return {
    name,
    password,
    profile,
    macAddress,
    server: servers.has(user.server) ? user.server : '',
    disabled: user.disabled || isUsedUp(user, now),
    ...carried,
    comment: readableText(carried.comment),
  };
}
