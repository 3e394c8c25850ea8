import { oneAtATime, type InTurn } from '@/lib/one-at-a-time';
import { failedWith, RouterError } from '@/routeros/failure';
import type { Storage } from '@/storage/storage';
import { drop, put } from '@/storage/table';
import { unfinishedPayments } from '@/storage/tables/unfinished-payments';
import { undoDraft } from '../books/drafts';
import type { Tender } from '../books/entry';
import type { Money } from '../money';
import type { RouterTarget } from '../router-target';
import { recordIfFirst, sendEntries } from '../sales/send';
import { booksOf, catchUp } from './change-member';
import { KINDS } from './logins';
import type { LoginDetail } from './logins/login-kind';
import { nameOf, readMember, type Member, type MemberRef } from './member';
import { loginKey, paymentId, settled, type Due, type MemberPayment } from './period';

export interface PaymentOrder {
  /** From `dueAfterPaying`, as the operator saw it. */
  until: Due;
  amount: Money;
  tender: Tender;
}

/** The money is counted. `waiting` is only on this device so far, and gives way if another's is on the router. */
export interface Booked {
  kind: 'recorded' | 'waiting';
  payment: MemberPayment;
}

/** `changed` booked nothing: the period was paid on another device, or its date was changed. */
export type PaymentOutcome = (Booked | { kind: 'changed' }) & {
  /** Undefined when the router could not be told yet. `finishPayments` does that. */
  member: Member | undefined;
};

const turns = new WeakMap<Storage, InTurn>();

/** A payment must not be finished before its entry has been saved. */
function inTurn<Result>({ storage }: RouterTarget, work: () => Promise<Result>): Promise<Result> {
  if (!turns.has(storage)) turns.set(storage, oneAtATime());
  return (turns.get(storage) as InTurn)(work);
}

const slotOf = ({ routerId }: RouterTarget, ref: MemberRef): { routerId: string; id: string } => ({
  routerId,
  id: loginKey(ref),
});

/** Saved before the entry, so that whatever cuts the work off, this device comes back to the member. */
function begin(target: RouterTarget, { kind, login, late }: Member): Promise<void> {
  const unfinished = { kind, login: { id: login.id, name: login.name }, wasMoved: Boolean(late) };
  return target.storage.save([put(unfinishedPayments, slotOf(target, unfinished), unfinished)]);
}

const end = (target: RouterTarget, ref: MemberRef): Promise<void> =>
  target.storage.save([drop(unfinishedPayments, slotOf(target, ref))]);

async function finish(target: RouterTarget, read: Member): Promise<Member | undefined> {
  try {
    const member = await catchUp(target, read);
    await end(target, read);
    return member;
  } catch (error) {
    if (error instanceof RouterError) return undefined;
    throw error;
  }
}

/** The books are shown and exported, so they never name a login that is its own password. */
function nameForBooks(member: Member<LoginDetail>): string {
  const { name, password } = member.login;
  return nameOf(member) === name && (password || name) === name ? '' : nameOf(member);
}

/**
 * Books the money for the period that `shown` is in, then moves the date and restores service. `onBooked` comes after
 * three round trips (two after `lookAtDisk`), and from then on the payment holds whatever happens. A `RouterError` means that nothing was booked.
 */
export function takePayment(
  target: RouterTarget,
  shown: Member,
  { until, amount, tender }: PaymentOrder,
  onBooked?: (booked: Booked) => void,
): Promise<PaymentOutcome> {
  return inTurn(target, async () => {
    const [read, books] = await Promise.all([readMember(target.run, shown), booksOf(target)]);
    const { period, plan } = settled(read, books);
    await begin(target, read);
    if (period.due !== shown.period.due) return { kind: 'changed', member: await finish(target, read) };

    const id = paymentId(read, period);
    const money = { member: nameForBooks(read), login: loginKey(read), plan, amount, tender };
    const dates = {
      from: period.due,
      fromDay: period.day,
      after: period.after,
      until: until.due,
      day: until.day,
    };
    const kind = await recordIfFirst(target, { kind: 'member', id, ...money, ...dates });
    const payment = (await booksOf(target)).get(id);
    if (kind === 'taken' || payment?.kind !== 'member')
      return { kind: 'changed', member: await finish(target, read) };
    onBooked?.({ kind, payment });
    return { kind, payment, member: await finish(target, read) };
  });
}

/** Takes the money out of the books, and the date back if it rests on this payment. The router then suspends as usual. */
export function undoPayment(
  target: RouterTarget,
  ref: MemberRef,
  payment: MemberPayment,
): Promise<Member | undefined> {
  return inTurn(target, async () => {
    const read = await readMember(target.run, ref);
    // One that was waiting may give way, and its id is then that of another device's payment.
    if ((await booksOf(target)).originOf(payment.id) === 'outbox') await sendEntries(target);
    const books = await booksOf(target);
    await begin(target, read);
    if (books.get(payment.id)?.device === payment.device)
      await recordIfFirst(target, undoDraft(books, payment));
    return finish(target, read);
  });
}

/** Brings members' rows up to the books: those whose payment this device left unfinished, and any `others`. */
export function finishPayments(target: RouterTarget, others: readonly MemberRef[] = []): Promise<Member[]> {
  const { run, storage, routerId } = target;
  return inTurn(target, async () => {
    const unfinished = storage.list(unfinishedPayments, routerId);
    const finished: Member[] = [];
    for (const ref of [...unfinished, ...others]) {
      try {
        const read = await readMember(run, ref);
        const member = await catchUp(target, read);
        finished.push(member);
        // Its plan is back, but the line may still be up on the other one.
        if (member === read && 'wasMoved' in ref && ref.wasMoved && !read.suspendedBy)
          await KINDS[ref.kind].disconnect(run, ref.login.name);
      } catch (error) {
        // Its login or its plan is gone, which the member's page says. That must not hold up the rest.
        if (!failedWith(error, 'not-found', 'refused')) throw error;
      }
      await end(target, ref);
    }
    return finished;
  });
}
