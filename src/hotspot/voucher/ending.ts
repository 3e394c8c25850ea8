import type { HotspotUser } from '@/routeros/menus/users';
import type { WallTime } from '@/routeros/values/wall-time';
import { readStamp, writeStamp } from '../comment/stamp';

/** A time limit of one second marks a voucher that was kept after its validity ended. */
export const EXPIRED_MARK = 1;

/** The two fields that ending a voucher changes. */
type Endable = Pick<HotspotUser, 'comment' | 'timeLimit'>;

export function isEnded({ timeLimit }: Pick<HotspotUser, 'timeLimit'>): boolean {
  return timeLimit === EXPIRED_MARK;
}

/** The time limit that it has, or had when it was ended. Undefined where Mikhmon or version 1 overwrote that. */
export function ownTimeLimit(user: Endable): number | undefined {
  if (!isEnded(user)) return user.timeLimit;
  const stamp = readStamp(user.comment);
  return typeof stamp === 'object' ? stamp.ending?.timeLimit : undefined;
}

/** A customer who tries a marked voucher is let in for a moment. */
const A_TRY = 5;

/** It came from another router with no time left, so the mark stands for no limit that it had here. */
export function arrivedEnded(user: Endable & Pick<HotspotUser, 'uptime'>): boolean {
  return ownTimeLimit(user) === undefined && user.uptime <= A_TRY;
}

/** Ends it as the monitor does. Its limit is kept after the stamp, so one without a stamp loses it. */
export function endingFields(user: Endable, inDoubtUntil?: number): Endable {
  const stamp = readStamp(user.comment);
  const keepsLimit = typeof stamp === 'object' && !isEnded(user);
  const comment = keepsLimit ? writeStamp(stamp, { timeLimit: user.timeLimit, inDoubtUntil }) : user.comment;
  return { comment, timeLimit: EXPIRED_MARK };
}

/** Undoes an ending. `soldLimit` stands in for a limit that was overwritten. */
export function reopeningFields(user: Endable, soldLimit: number): Endable {
  const stamp = readStamp(user.comment);
  const comment = typeof stamp === 'object' && stamp.ending ? writeStamp(stamp) : user.comment;
  return { comment, timeLimit: ownTimeLimit(user) ?? soldLimit };
}

export function expiryOf({ comment }: Pick<HotspotUser, 'comment'>): WallTime | undefined {
  const stamp = readStamp(comment);
  return typeof stamp === 'object' ? stamp.expiresAt : undefined;
}

/** Whether a working monitor would end this user at its next run. */
export function isPastDue(user: HotspotUser, now: WallTime): boolean {
  return !isEnded(user) && (expiryOf(user) ?? Infinity) <= now;
}
