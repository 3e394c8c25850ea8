import { randomId } from '@/platform/random';
import type { WallTime } from '@/routeros/values/wall-time';
import { grouped, type Books } from '../books/books';
import { fixedId } from '../books/checksum';
import { undoId } from '../books/drafts';
import type { Entry } from '../books/entry';
import type { Period } from '../comment/member';
import { dayOfMonth, monthOf } from '../days';
import { isPastGrace, type Member, type MemberRef, type Outlook } from './member';

// A payment is in the books first, and in the login's comment a moment later. Each names the one before it, so any
// device can tell from the books how far a comment is behind, and none takes a date that was set by hand for that.

export type Due = Omit<Period, 'after'>;
export type MemberPayment = Entry<'member'>;

/** Rows can be forged, and a forged chain could be a ring. */
const MOST_STEPS = 1000;

export const dueOn = (due: WallTime): Due => ({ due, day: new Date(due * 1000).getUTCDate() });

/** For a date that the operator gives. */
export const newPeriod = (due: Due): Period => ({ ...due, after: randomId().slice(-8) });

export function monthsOn({ due, day }: Due, months: number): Due {
  return { due: dayOfMonth(monthOf(due, months), day), day };
}

/** Someone who has been without service does not pay for that time. */
export function hasLapsed({ period, suspendedBy }: Member, outlook: Outlook): boolean {
  return isPastGrace(period.due, outlook) || (suspendedBy !== undefined && period.due < outlook.today);
}

export function dueAfterPaying(member: Member, months: number, outlook: Outlook): Due {
  return monthsOn(hasLapsed(member, outlook) ? dueOn(outlook.today) : member.period, months);
}

/** Stands for the login in the books, where a name that is its own password must not be. */
export const loginKey = ({ kind, login }: MemberRef): string => fixedId(kind, login.name);

/** The same on every device, so the router refuses a second payment for one period. */
export const paymentId = (member: MemberRef, { due, after }: Period): string =>
  fixedId('member', loginKey(member), due, after);

const byLogin = grouped('member', ({ login = '' }) => login);

/** Those that stand, oldest first. */
export const paymentsOf = (member: MemberRef, books: Books): readonly MemberPayment[] =>
  byLogin(books).get(loginKey(member)) ?? [];

/** The payment that a period rests on, looking past any that were undone since. */
export function paymentBehind(
  member: MemberRef,
  { after, due }: Period,
  books: Books,
): MemberPayment | undefined {
  let entry = books.get(after);
  for (let step = 0; entry?.kind === 'undo' && step < MOST_STEPS; step++) {
    const undone = books.get(entry.of);
    entry = undone?.kind === 'member' ? books.get(undone.after ?? '') : undefined;
  }
  // The comment may have been copied to another login, or its date changed, in WinBox.
  return entry?.kind === 'member' && entry.until === due && entry.login === loginKey(member)
    ? entry
    : undefined;
}

function nextPeriod(member: MemberRef, period: Period, books: Books): Period | undefined {
  const paid = books.get(paymentId(member, period));
  if (paid?.kind === 'member')
    return { due: paid.until, day: paid.day ?? dueOn(paid.until).day, after: paid.id };
  const basis = paymentBehind(member, period, books);
  if (!basis || !books.isUndone(basis.id)) return undefined;
  return { due: basis.from, day: basis.fromDay ?? dueOn(basis.from).day, after: undoId(basis) };
}

/** The member with every payment and undo in the books. The same object when its comment has them all. */
export function settled<Of extends Member>(member: Of, books: Books): Of {
  let { period } = member;
  for (let step = 0, next; step < MOST_STEPS && (next = nextPeriod(member, period, books)); step++)
    period = next;
  return period === member.period ? member : { ...member, period };
}
