import type { WallTime } from '@/routeros/values/wall-time';
import type { PlanTerms } from '../plan';
import { carryOver, isOver } from '../users/carry-over';
import { readableText } from '../users/foreign-bytes';
import type { NewUser } from '../users/new-user';
import type { SavedUser } from './snapshot';

/** A finished user is disabled as well. */
export function restoredUser(
  { unreadable, lastSoldAt, rawBytes, ...user }: SavedUser,
  sureTime: WallTime | undefined,
  servers: ReadonlySet<string>,
  terms: PlanTerms,
): NewUser {
  const carried = carryOver(user, sureTime, 'restored', terms);
  return {
    ...carried,
    server: servers.has(user.server ?? '') ? user.server : '',
    disabled: user.disabled || isOver(user, sureTime, terms),
    comment: readableText(carried.comment ?? ''),
  };
}
