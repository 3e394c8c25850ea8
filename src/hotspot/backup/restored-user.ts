import type { WallTime } from '@/routeros/values/wall-time';
import { readStamp } from '../stamp';
import { readableText } from '../users/foreign-bytes';
import type { NewUser } from '../users/new-user';
import { hasVoucherComment, renewalComment, renewalTag } from '../voucher-origin';
import { EXPIRED_MARK } from '../voucher-status';
import type { SavedUser } from './snapshot';

export function isFinished({ stage, timeLeft, dataLeft, comment }: SavedUser, now: WallTime): boolean {
  const stamp = readStamp(comment);
  const past = typeof stamp === 'object' && stamp.expiresAt <= now;
  return past || stage === 'finished' || timeLeft === 0 || dataLeft === 0;
}

/** A new router's counters start at zero, so a used voucher without a stamp would pass for stock. */
function commentFor({ stage, comment }: SavedUser): string {
  const looksUnused = hasVoucherComment(comment) && !readStamp(comment) && !renewalTag(comment);
  return stage === 'in-use' && looksUnused ? renewalComment('restored', comment) : comment;
}

/** What was left becomes the limit. A limit of 0 is none, so a finished user is marked and disabled instead. */
export function restoredUser(user: SavedUser, now: WallTime, servers: ReadonlySet<string>): NewUser {
  const { name, password, profile, macAddress } = user;
  const finished = isFinished(user, now);
  return {
    name,
    password,
    profile,
    macAddress,
    comment: readableText(commentFor(user)),
    server: servers.has(user.server) ? user.server : '',
    disabled: user.disabled || finished,
    timeLimit: finished ? EXPIRED_MARK : user.timeLeft,
    dataLimit: user.dataLeft === 0 ? 1 : user.dataLeft,
  };
}
