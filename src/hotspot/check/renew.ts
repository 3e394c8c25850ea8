import type { Run } from '@/routeros/command';
import { failedWith, outcomeUnknown } from '@/routeros/failure';
import { profiles } from '@/routeros/menus/profiles';
import { users, type UserDetail } from '@/routeros/menus/users';
import type { Storage } from '@/storage/storage';
import { updateCodes } from '../batches/batch';
import { ALPHABETS, randomText } from '../batches/codes';
import { renewalComment, renewalTag } from '../comment/origin';
import { readStamp, splitComment } from '../comment/stamp';
import { recordWaitingSale } from '../scripts/waiting-logins';
import { reopeningFields } from '../voucher/ending';
import type { IssuedCode } from '../voucher/issued';
import { LIMITS, limitsOf, type Limits } from '../voucher/limits';
import { dataAgainst, usageOf } from '../voucher/usage';
import { applyFixAlone, endSessions, readAfresh, type FixResult } from './apply-fix';

export type Renewal = Partial<Limits> & { profile: string };

/** Comes before a renewal: one that is cut off after the counters were reset can look like an unsold card. */
export async function keepOutOfStock(storage: Storage, card: IssuedCode | undefined): Promise<void> {
  // An unconfirmed sale that counted as handed over would never be finished.
  if (card?.code.state !== 'confirmed' || card.code.handedOverAt !== undefined) return;
  await updateCodes(storage, card.batch, [card.code.name], (code) => ({ ...code, handedOverAt: Date.now() }));
}

const TAG_LENGTH = 5;

function commentAfter(comment: string): string {
  const tag = randomText(ALPHABETS.mixed, TAG_LENGTH);
  if (tag === renewalTag(comment)) return commentAfter(comment);
  return renewalComment(tag, readStamp(comment) === 'damaged' ? '' : splitComment(comment).note);
}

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
 * The next login starts a new validity and records the one sale. The comment goes last, in one write with
 * the limits: until then the voucher keeps all that it had, and no login can record anything.
 */
export function renew(run: Run, shown: UserDetail, renewal: Renewal): Promise<FixResult> {
  return applyFixAlone(run, shown, {
    // The monitor ending it meanwhile is no reason not to.
    alreadyApplied: (user) => reopeningFields(user, 0).comment !== reopeningFields(shown, 0).comment,
    shows({ comment }, sent) {
      // Mikhmon's stamp replaces the whole comment, tag and all.
      const restamped = comment !== shown.comment && splitComment(comment).note === '';
      return restamped || renewalTag(comment) === renewalTag(sent.comment ?? '');
    },
    async prepare({ user, sessions }) {
      const { profile } = renewal;
      if ((await profiles.list(run, { name: profile })).length === 0) return 'plan-gone';
      // A session that ended later would add its use to the new counters.
      if (!(await endSessions(run, sessions))) return 'still-online';
      await recordWaitingSale(run, user);
      const counted = await resetCounters(run, shown);
      const limits = limitsOf(renewal);
      for (const limit of LIMITS) limits[limit] &&= limits[limit] + counted[limit];
      return { profile, comment: commentAfter(user.comment), ...limits, disabled: false };
    },
  });
}
