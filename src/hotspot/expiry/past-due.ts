import type { HotspotUser } from '@/routeros/menus/users';
import type { WallTime } from '@/routeros/values/wall-time';
import { readStamp } from '../stamp';
import { EXPIRED_MARK } from '../voucher-status';

export function expiryOf({ comment }: HotspotUser): WallTime | undefined {
  const stamp = readStamp(comment);
  return typeof stamp === 'object' ? stamp.expiresAt : undefined;
}

/** Whether a working monitor would end this user at its next run. */
export function isPastDue(user: HotspotUser, now: WallTime): boolean {
  return user.timeLimit !== EXPIRED_MARK && (expiryOf(user) ?? Infinity) <= now;
}
