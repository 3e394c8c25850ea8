import type { HotspotUser } from '@/routeros/menus/users';
import type { WallTime } from '@/routeros/values/wall-time';
import { readStamp } from '../comment/stamp';

/** A time limit of one second marks a voucher that was kept after its validity ended. */
export const EXPIRED_MARK = 1;

export function isEnded({ timeLimit }: Pick<HotspotUser, 'timeLimit'>): boolean {
  return timeLimit === EXPIRED_MARK;
}

export function expiryOf({ comment }: HotspotUser): WallTime | undefined {
  const stamp = readStamp(comment);
  return typeof stamp === 'object' ? stamp.expiresAt : undefined;
}

/** Whether a working monitor would end this user at its next run. */
export function isPastDue(user: HotspotUser, now: WallTime): boolean {
  return !isEnded(user) && (expiryOf(user) ?? Infinity) <= now;
}
