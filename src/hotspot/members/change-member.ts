import type { Run } from '@/routeros/command';
import { writeFlag } from '@/routeros/values/scalars';
import type { Books } from '../books/books';
import { writeMemberComment, type Particulars } from '../comment/member';
import type { RouterTarget } from '../router-target';
import { openSalesCopy } from '../sales/copy';
import { setKeepingComment } from '../users/foreign-bytes';
import { KINDS } from './logins';
import { memberOf, readMember, type Member, type MemberRef } from './member';
import { newPeriod, settled, type Due } from './period';

export const booksOf = async ({ storage, routerId }: RouterTarget): Promise<Books> =>
  (await openSalesCopy(storage, routerId)).ledger.books;

/** One write holds the date, the plan and the suspension, so that they always agree. */
async function write(run: Run, before: Member, wanted: Member, password?: string): Promise<Member> {
  const kind = KINDS[before.kind];
  const { suspendedBy, plan } = wanted;
  const staysMoved = suspendedBy === 'router' && before.late !== '';
  const lateMark = staysMoved ? plan : '';
  const login = {
    ...before.login,
    comment: writeMemberComment({ ...wanted, late: suspendedBy === 'router' ? lateMark : undefined }),
    profile: staysMoved ? before.login.profile : plan,
    disabled: suspendedBy !== undefined && !staysMoved,
  };
  const changesPlan = login.profile !== before.login.profile;
  await setKeepingComment(run, kind.logins, before.login, {
    comment: login.comment,
    disabled: writeFlag(login.disabled),
    // The router may have moved it since it was read. A plan that has been deleted cannot be named.
    ...((changesPlan || (kind.redials && !plan.startsWith('*'))) && { profile: login.profile }),
    ...(password !== undefined && { password }),
  });
  if (login.disabled || (kind.redials && (changesPlan || password !== undefined)))
    await kind.disconnect(run, login.name);
  return memberOf(before.kind, login) ?? wanted;
}

/** What is owed to a member whose comment is behind the books: the date, and service if that was paid for. */
function caughtUp(member: Member, books: Books): Member {
  const now = settled(member, books);
  return now.period.due > member.period.due ? { ...now, suspendedBy: undefined } : now;
}

/** For a member that has just been read. Writes only if it is behind. */
export async function catchUp(target: RouterTarget, member: Member): Promise<Member> {
  const wanted = caughtUp(member, await booksOf(target));
  return wanted === member ? member : write(target.run, member, wanted);
}

async function change(
  target: RouterTarget,
  ref: MemberRef,
  changes: (member: Member) => Partial<Member>,
  password?: string,
): Promise<Member> {
  const before = await readMember(target.run, ref);
  const member = caughtUp(before, await booksOf(target));
  return write(target.run, before, { ...member, ...changes(member) }, password);
}

/** Only those that the operator changed. */
export type MemberEdits = Partial<Particulars & { plan: string; password: string; due: Due }>;

export function editMember(
  target: RouterTarget,
  ref: MemberRef,
  { due, password, ...edits }: MemberEdits,
): Promise<Member> {
  const dated = ({ period, suspendedBy }: Member): Partial<Member> | undefined =>
    due && {
      period: newPeriod(due),
      suspendedBy: suspendedBy === 'router' && due.due > period.due ? undefined : suspendedBy,
    };
  return change(target, ref, (member) => ({ ...edits, ...dated(member) }), password);
}

/** Lasts until Resume or a payment, whatever the date. */
export const suspendMember = (target: RouterTarget, ref: MemberRef): Promise<Member> =>
  change(target, ref, () => ({ suspendedBy: 'operator' }));

export const resumeMember = (target: RouterTarget, ref: MemberRef): Promise<Member> =>
  change(target, ref, () => ({ suspendedBy: undefined }));

/** The login stays, working and on its own plan, with the comment that it had before or else the member's name. */
export async function releaseMember(run: Run, ref: MemberRef): Promise<void> {
  const { kind, login, plan, older, name, suspendedBy } = await readMember(run, ref);
  const isPlain = /^(?!vc|up|\d|...\/)./;
  // An empty comment, a voucher's or a date would hand it to the voucher scripts.
  const comment =
    kind === 'hotspot' && !isPlain.test(older) ? `former member ${older || name}`.trimEnd() : older || name;
  await setKeepingComment(run, KINDS[kind].logins, login, {
    comment,
    disabled: writeFlag(suspendedBy === 'operator'),
    ...(plan !== login.profile && { profile: plan }),
  });
  if (plan !== login.profile) await KINDS[kind].disconnect(run, login.name);
}

/** The only way that a member is deleted. Its payments stay in the books. */
export async function deleteMember(run: Run, ref: MemberRef): Promise<void> {
  const { kind, login } = await readMember(run, ref);
  await KINDS[kind].logins.remove(run, login.id);
  await KINDS[kind].disconnect(run, login.name);
}
