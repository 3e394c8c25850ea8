import type { WallTime } from '@/routeros/values/wall-time';
import { hasVoucherComment, renewalComment, renewalTag } from '../comment/origin';
import { COUNTED_MARK, readStamp, startsValidity } from '../comment/stamp';
import { countsWithoutValidity, type PlanTerms } from '../plan';
import {
  endingFields,
  EXPIRED_MARK,
  expiryOf,
  isEnded,
  ownTimeLimit,
  reopeningFields,
} from '../voucher/ending';
import { DATA_LIMITS, limitsOf, type Limits } from '../voucher/limits';
import { looksLikeDatedNote } from '../voucher/own-stamp';
import { amountLeft, dataLeftOf, SPENT_DATA } from '../voucher/usage';
import type { NewUser } from './new-user';
import type { PortableUser } from './portable-user';

/** Undefined is no limit. An ended voucher has what it had before it was ended. */
function leftOf(user: PortableUser): Partial<Limits> {
  const { timeUsed = 0, uploaded = 0, downloaded = 0, dataUsed = 0, comment } = user;
  const { timeLimit, dataLimit, uploadLimit, downloadLimit } = limitsOf(user);
  return {
    timeLimit: amountLeft(ownTimeLimit({ comment, timeLimit }) ?? 0, timeUsed),
    dataLimit: dataLeftOf(dataLimit, Math.max(dataUsed, uploaded + downloaded)),
    uploadLimit: dataLeftOf(uploadLimit, uploaded),
    downloadLimit: dataLeftOf(downloadLimit, downloaded),
  };
}

/** One that was ended before its stamp may be the victim of a wrong clock. */
function hasLapsed(user: PortableUser, sureTime: WallTime | undefined, terms: PlanTerms): boolean {
  if (looksLikeDatedNote({ ...limitsOf(user), comment: user.comment }, terms)) return false;
  const expiresAt = expiryOf(user);
  return expiresAt === undefined ? isEnded(limitsOf(user)) : expiresAt <= (sureTime ?? -Infinity);
}

/** Finished beyond doubt. */
export function isOver(user: PortableUser, sureTime: WallTime | undefined, terms: PlanTerms): boolean {
  return Object.values(leftOf(user)).includes(0) || hasLapsed(user, sureTime, terms);
}

type Move = 'imported' | 'restored';

/** Whether the comment is that of a voucher which was already in use when it came to this router. */
export const wasCarriedOver = (comment: string): boolean =>
  /^(imported|restored)/.test(renewalTag(comment) ?? '');

/** With its counters at zero, a used voucher must pass neither for stock nor for a new sale. */
function commentOf(user: PortableUser, how: Move, terms: PlanTerms): string {
  const { comment, wasUsed, timeUsed, dataUsed, uploaded, downloaded } = user;
  const hasCounters = Boolean(timeUsed || dataUsed || uploaded || downloaded);
  const renewed = renewalTag(comment) !== undefined;
  // A renewed voucher is in use before its next login too, and that login is a sale.
  if (!startsValidity(comment) || !(hasCounters || (wasUsed && !renewed))) return comment;
  if (countsWithoutValidity(terms)) return `${COUNTED_MARK} ${comment}`.trimEnd();
  const isVoucher = hasVoucherComment(comment) || terms.validity > 0;
  return isVoucher && !renewed ? renewalComment(how, comment) : comment;
}

/** The user for another router. Its counters start at zero there, so what was left of each limit becomes the limit. */
export function carryOver(
  user: PortableUser,
  sureTime: WallTime | undefined,
  how: Move,
  terms: PlanTerms,
): NewUser {
  const { timeUsed, dataUsed, uploaded, downloaded, wasUsed, ...fields } = user;
  const left = leftOf(user);
  const limits = limitsOf(left);
  for (const limit of DATA_LIMITS) if (left[limit] === 0) limits[limit] = SPENT_DATA;
  const { comment } = reopeningFields({ comment: user.comment, timeLimit: 0 }, 0);
  const ended = isEnded(limitsOf(user));
  const stamp = readStamp(user.comment);
  const ending = typeof stamp === 'object' ? stamp.ending : undefined;
  const carried = { ...fields, ...limits, comment };

  if (left.timeLimit === 0 || (ended && !ending)) return { ...carried, timeLimit: EXPIRED_MARK };
  if (ended || hasLapsed(user, sureTime, terms))
    return { ...carried, ...endingFields(carried, ending?.inDoubtUntil) };
  return { ...carried, comment: commentOf({ ...user, comment }, how, terms) };
}
