import type { Run } from '@/routeros/command';
import { failedWith, outcomeUnknown } from '@/routeros/failure';
import { profiles } from '@/routeros/menus/profiles';
import { users, type UserDetail } from '@/routeros/menus/users';
import type { Storage } from '@/storage/storage';
import { updateCodes } from '../batches/batch';
import type { Tender } from '../books/entry';
import { renewalComment } from '../comment/origin';
import { readStamp, splitComment } from '../comment/stamp';
import { bookRenewal, openRenewal, settleRenewals, showsRenewal, unended } from './open-renewals';
import type { Money } from '../money';
import { cardPrice, termsOf } from '../plan';
import type { RouterTarget } from '../router-target';
import { recordWaitingSale } from '../scripts/waiting-logins';
import type { IssuedCode } from '../voucher/issued';
import { LIMITS, limitsOf, type Limits } from '../voucher/limits';
import { dataAgainst, usageOf } from '../voucher/usage';
import { applyFixAlone, endSessions, readAfresh, type FixResult } from './apply-fix';

export interface Renewal extends Partial<Limits> {
  profile: string;
  /** What the customer was asked for. The plan's price when left out. */
  amount?: Money;
  tender?: Tender;
}

/** Comes before a renewal: one that is cut off after the counters were reset can look like an unsold card. */
export async function keepOutOfStock(storage: Storage, card: IssuedCode | undefined): Promise<void> {
  // An unconfirmed sale that counted as handed over would never be finished.
  if (card?.code.state !== 'confirmed' || card.code.handedOverAt !== undefined) return;
  await updateCodes(storage, card.batch, [card.code.name], (code) => ({ ...code, handedOverAt: Date.now() }));
}

const commentAfter = (comment: string, tag: string): string =>
  renewalComment(tag, readStamp(comment) === 'damaged' ? '' : splitComment(comment).note);

/** Resolves with what still counts against each limit, which is nothing unless the router cannot reset them. */
async function resetCounters(run: Run, shown: UserDetail): Promise<Limits> {
  try {
    await run({ menu: users.path, verb: 'reset-counters', ids: [shown.id] });
    return limitsOf({});
  } catch (error) {
    const unsupported = failedWith(error, 'unsupported');
    if (!unsupported && !outcomeUnknown(error)) throw error;
    const left = usageOf((await readAfresh(run, shown)).user, []);
    if (!unsupported && left.timeUsed + left.dataUsed > 0) throw error;
    return { timeLimit: left.timeUsed, ...dataAgainst(left) };
  }
}

/**
 * A counter sale of a code that the customer already has. The next login starts a new validity, and its record adds
 * no money. The comment goes last, in one write with the limits: until then the voucher keeps all that it had.
 */
export async function renew(target: RouterTarget, shown: UserDetail, renewal: Renewal): Promise<FixResult> {
  const { run } = target;
  // Before an earlier try's tag can be written over.
  await settleRenewals(target, shown.name);
  let id = '';
  const result = await applyFixAlone(run, shown, {
    alreadyApplied: (user) => unended(user.comment) !== unended(shown.comment),
    shows: ({ comment }) => showsRenewal(comment, { id, before: shown.comment }),
    async prepare({ user, sessions }) {
      const { profile, tender = 'cash' } = renewal;
      const [plan] = await profiles.list(run, { name: profile });
      if (!plan) return 'plan-gone';
      // A session that ended later would add its use to the new counters.
      if (!(await endSessions(run, sessions))) return 'still-online';
      await recordWaitingSale(run, user);
      const counted = await resetCounters(run, shown);
      const limits = limitsOf(renewal);
      for (const limit of LIMITS) limits[limit] &&= limits[limit] + counted[limit];
      const amount = renewal.amount ?? cardPrice(termsOf(plan));
      id = await openRenewal(target, {
        user: user.name,
        before: user.comment,
        plan: profile,
        amount,
        tender,
      });
      return { profile, comment: commentAfter(user.comment, id), ...limits, disabled: false };
    },
  });
  if (result.outcome === 'done') await bookRenewal(target, id);
  return result;
}
