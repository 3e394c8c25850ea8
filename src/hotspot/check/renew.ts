import type { Run } from '@/routeros/command';
import { failedWith, outcomeUnknown } from '@/routeros/failure';
import { profiles, type Profile } from '@/routeros/menus/profiles';
import { users, type UserDetail } from '@/routeros/menus/users';
import type { Storage } from '@/storage/storage';
import { updateCodes } from '../batches/batch';
import { ALPHABETS, randomText } from '../batches/codes';
import { renewalComment, renewalTag } from '../comment/origin';
import { readStamp, splitComment } from '../comment/stamp';
import { NO_TERMS, termsOf, type PlanTerms } from '../plan';
import { recordWaitingSale } from '../scripts/waiting-logins';
import { EXPIRED_MARK } from '../voucher/ending';
import type { IssuedCode } from '../voucher/issued';
import { usageOf, type Usage } from '../voucher/usage';
import { applyFix, endSessions, readAfresh, type FixResult } from './apply-fix';

export type Limits = Pick<PlanTerms, 'timeLimit' | 'dataLimit'>;

export interface Renewal extends Limits {
  profile: string;
}

/** The plan's limits. Mikhmon's plans name none, so on its own plan a voucher falls back on what it was sold with. */
export function limitsOn(profile: Profile | undefined, user: UserDetail, card?: IssuedCode): Limits {
  const plan = termsOf(profile);
  let sold: Limits = NO_TERMS;
  if (card && card.batch.profile === profile?.name) sold = card.batch;
  else if (user.profile === profile?.name) sold = user;
  return {
    timeLimit: plan.timeLimit || (sold.timeLimit === EXPIRED_MARK ? 0 : sold.timeLimit),
    dataLimit: plan.dataLimit || sold.dataLimit,
  };
}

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

/** Resolves with what is still on the counters, which is nothing unless the router cannot reset them. */
async function resetCounters(run: Run, shown: UserDetail): Promise<Pick<Usage, 'timeUsed' | 'dataUsed'>> {
  try {
    await run({ menu: users.path, verb: 'reset-counters', ids: [shown.id] });
    return { timeUsed: 0, dataUsed: 0 };
  } catch (error) {
    const unsupported = failedWith(error, 'unsupported');
    if (!unsupported && !outcomeUnknown(error)) throw error;
    const left = usageOf((await readAfresh(run, shown)).user, []);
    if (!unsupported && left.timeUsed + left.dataUsed > 0) throw error;
    return left;
  }
}

/**
 * The next login starts a new validity and records the one sale. The comment goes last, in one write with
 * the limits: until then the voucher keeps all that it had, and no login can record anything.
 */
export function renew(run: Run, shown: UserDetail, renewal: Renewal): Promise<FixResult> {
  return applyFix(run, shown, {
    alreadyApplied: ({ comment }) => comment !== shown.comment,
    shows({ comment }, sent) {
      // Mikhmon's stamp replaces the whole comment, tag and all.
      const restamped = comment !== shown.comment && splitComment(comment).note === '';
      return restamped || renewalTag(comment) === renewalTag(sent.comment ?? '');
    },
    async prepare({ user, sessions }) {
      const { profile, timeLimit, dataLimit } = renewal;
      if ((await profiles.list(run, { name: profile })).length === 0) return 'plan-gone';
      // A session that ended later would add its use to the new counters.
      if (!(await endSessions(run, sessions))) return 'still-online';
      await recordWaitingSale(run, user);
      const counted = await resetCounters(run, shown);
      return {
        profile,
        comment: commentAfter(user.comment),
        timeLimit: timeLimit && timeLimit + counted.timeUsed,
        dataLimit: dataLimit && dataLimit + counted.dataUsed,
        disabled: false,
      };
    },
  });
}
