import type { Run } from '@/routeros/command';
import type { UserDetail } from '@/routeros/menus/users';
import { readStamp, writeStamp } from '../comment/stamp';
import { expiryOf, EXPIRED_MARK } from '../voucher/ending';
import { usageOf } from '../voucher/usage';
import { applyFix, type FixResult } from './apply-fix';

export function canAddTime(user: UserDetail): boolean {
  return user.timeLimit > 0 || expiryOf(user) !== undefined;
}

function gainedTime(before: UserDetail, after: UserDetail): boolean {
  return after.timeLimit > before.timeLimit || (expiryOf(after) ?? 0) > (expiryOf(before) ?? Infinity);
}

/**
 * Moves the expiry and raises the time limit, whichever the voucher has, each from now where it has run out.
 * `soldLimit` is the time limit that it was sold with, since marking it expired overwrites that.
 */
export function addTime(run: Run, shown: UserDetail, seconds: number, soldLimit: number): Promise<FixResult> {
  return applyFix(run, shown, {
    alreadyApplied: (user) => gainedTime(shown, user),
    prepare(fresh) {
      const { user, now } = fresh;
      if (user.unreadable) return 'unreadable';
      if (!canAddTime(user)) return 'nothing-to-extend';
      const limit = user.timeLimit === EXPIRED_MARK ? soldLimit : user.timeLimit;
      const raised = Math.max(limit, usageOf(user, fresh.sessions).timeUsed) + seconds;
      const stamp = readStamp(user.comment);
      // With no expiry to end it, clearing the mark would make the voucher endless.
      if (typeof stamp !== 'object') return { timeLimit: raised };
      if (now === undefined) return 'no-clock';
      const expiresAt = Math.max(stamp.expiresAt, now) + seconds;
      return { comment: writeStamp({ ...stamp, expiresAt }), timeLimit: limit > 0 ? raised : 0 };
    },
  });
}

export function addData(run: Run, shown: UserDetail, bytes: number): Promise<FixResult> {
  return applyFix(run, shown, {
    alreadyApplied: ({ dataLimit }) => dataLimit > shown.dataLimit,
    prepare(fresh) {
      const { dataLimit } = fresh.user;
      if (dataLimit === 0) return 'nothing-to-extend';
      return { dataLimit: Math.max(dataLimit, usageOf(fresh.user, fresh.sessions).dataUsed) + bytes };
    },
  });
}
