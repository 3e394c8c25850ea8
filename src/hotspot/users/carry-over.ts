import type { UserFields } from '@/routeros/menus/users';
import type { WallTime } from '@/routeros/values/wall-time';
import { hasVoucherComment, renewalComment, renewalTag } from '../comment/origin';
import { COUNTED_MARK, readStamp, startsValidity } from '../comment/stamp';
import { countsWithoutValidity, type PlanTerms } from '../plan';
import { EXPIRED_MARK } from '../voucher/ending';
import type { VoucherStatus } from '../voucher/status';

/** What a user had left where it came from. */
interface Remainder {
  comment: string;
  stage: VoucherStatus['stage'] | 'unreadable';
  /** Absent without a limit, so 0 means that nothing is left. */
  timeLeft?: number;
  dataLeft?: number;
}

export function isUsedUp(
  { stage, timeLeft, dataLeft, comment }: Remainder,
  now: WallTime | undefined,
): boolean {
  const stamp = readStamp(comment);
  const past = typeof stamp === 'object' && now !== undefined && stamp.expiresAt <= now;
  return past || stage === 'finished' || timeLeft === 0 || dataLeft === 0;
}

type Move = 'imported' | 'restored';

/** Whether the comment is that of a voucher which was already in use when it came to this router. */
export const wasCarriedOver = (comment: string): boolean =>
  /^(imported|restored)/.test(renewalTag(comment) ?? '');

/** With its counters at zero, a used voucher must pass neither for stock nor for a new sale. */
function usedComment(comment: string, how: Move, terms: PlanTerms): string {
  if (!startsValidity(comment)) return comment;
  const renewed = renewalTag(comment) !== undefined;
  // A backup calls a renewed voucher in use before its next login too, and that login is a sale.
  const saleToCome = renewed && how === 'restored';
  if (countsWithoutValidity(terms) && !saleToCome) return `${COUNTED_MARK} ${comment}`.trimEnd();
  return hasVoucherComment(comment) && !renewed ? renewalComment(how, comment) : comment;
}

/** A new user's counters start at zero, so what was left becomes the limit, and a finished user gets the mark. */
export function carryOver(
  user: Remainder,
  now: WallTime | undefined,
  how: Move,
  terms: PlanTerms,
): Required<Pick<UserFields, 'comment' | 'timeLimit' | 'dataLimit'>> {
  const { comment, stage, timeLeft = 0, dataLeft } = user;
  const finished = isUsedUp(user, now);
  return {
    comment: !finished && stage === 'in-use' ? usedComment(comment, how, terms) : comment,
    timeLimit: finished ? EXPIRED_MARK : timeLeft,
    // A limit of 0 would be none at all.
    dataLimit: dataLeft === undefined ? 0 : Math.max(1, dataLeft),
  };
}
