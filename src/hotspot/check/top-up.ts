import type { Run } from '@/routeros/command';
import type { UserDetail } from '@/routeros/menus/users';
import { readRouterTime } from '../clock/reading';
import { readStamp, writeStamp } from '../comment/stamp';
import { arrivedEnded, EXPIRED_MARK, expiryOf, ownTimeLimit } from '../voucher/ending';
import { DATA_LIMITS } from '../voucher/limits';
import { dataAgainst, usageOf } from '../voucher/usage';
import { applyFixAlone, type FixResult } from './apply-fix';

export function canAddTime(user: UserDetail): boolean {
  return user.timeLimit > 0 || expiryOf(user) !== undefined;
}

function gainedTime(before: UserDetail, after: UserDetail): boolean {
  return after.timeLimit > before.timeLimit || (expiryOf(after) ?? 0) > (expiryOf(before) ?? Infinity);
}

/**
 * Moves the expiry and raises the time limit, whichever the voucher has, each from now where it has run out.
 * `soldLimit` stands in for a time limit that was overwritten when Mikhmon marked it expired.
 */
export function addTime(run: Run, shown: UserDetail, seconds: number, soldLimit: number): Promise<FixResult> {
  return applyFixAlone(run, shown, {
    alreadyApplied: (user) => gainedTime(shown, user),
    async prepare(fresh) {
      const { user } = fresh;
      if (user.unreadable) return 'unreadable';
      if (!canAddTime(user)) return 'nothing-to-extend';
      const limit = ownTimeLimit(user) ?? (arrivedEnded(user) ? EXPIRED_MARK : soldLimit);
      const raised = Math.max(limit, usageOf(user, fresh.sessions).timeUsed) + seconds;
      const stamp = readStamp(user.comment);
      // With no expiry to end it, clearing the mark would make the voucher endless.
      if (typeof stamp !== 'object') return { timeLimit: raised };
      // Not the reading's own time, which misses a change of zone that the monitor has yet to follow.
      const { now } = await readRouterTime(run);
      if (now === undefined) return 'no-clock';
      const expiresAt = Math.max(stamp.expiresAt, now) + seconds;
      return { comment: writeStamp({ ...stamp, expiresAt }), timeLimit: limit > 0 ? raised : 0 };
    },
  });
}

export function canAddData(user: UserDetail): boolean {
  return DATA_LIMITS.some((limit) => user[limit] > 0);
}

/** Raises every data limit that it has, since any one of them would keep the customer from what was added. */
export function addData(run: Run, shown: UserDetail, bytes: number): Promise<FixResult> {
  return applyFixAlone(run, shown, {
    alreadyApplied: (user) => DATA_LIMITS.some((limit) => user[limit] > shown[limit]),
    prepare({ user, sessions }) {
      if (!canAddData(user)) return 'nothing-to-extend';
      const used = dataAgainst(usageOf(user, sessions));
      return Object.fromEntries(
        DATA_LIMITS.map((limit) => [limit, user[limit] && Math.max(user[limit], used[limit]) + bytes]),
      );
    },
  });
}
