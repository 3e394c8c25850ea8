import type { Run } from '@/routeros/command';
import { failedWith, outcomeUnknown } from '@/routeros/failure';
import { profiles, type Profile } from '@/routeros/menus/profiles';
import { users, type UserDetail } from '@/routeros/menus/users';
import type { Storage } from '@/storage/storage';
import { sellWaitingLogin } from '../expiry/waiting-logins';
import { NO_TERMS, termsOf, type PlanTerms } from '../plan';
import { readStamp, splitComment } from '../stamp';
import { renewalComment, renewalTag } from '../voucher-origin';
import { EXPIRED_MARK } from '../voucher-status';
import { updateCodes } from '../vouchers/batch';
import { ALPHABETS, randomText } from '../vouchers/codes';
import { applyFix, endSessions, readAfresh, type FixResult } from './apply-fix';
import type { Card } from './past';

export type Limits = Pick<PlanTerms, 'timeLimit' | 'dataLimit'>;

export interface Renewal extends Limits {
  profile: string;
}

/** The plan's limits. Mikhmon's plans name none, so on its own plan a voucher falls back on what it was sold with. */
export function limitsOn(profile: Profile | undefined, user: UserDetail, card?: Card): Limits {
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
export async function keepOutOfStock(storage: Storage, card: Card | undefined): Promise<void> {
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
async function resetCounters(run: Run, shown: UserDetail): Promise<Pick<UserDetail, 'uptime' | 'bytes'>> {
  try {
    await run({ menu: users.path, verb: 'reset-counters', ids: [shown.id] });
    return { uptime: 0, bytes: 0 };
  } catch (error) {
    const unsupported = failedWith(error, 'unsupported');
    if (!unsupported && !outcomeUnknown(error)) throw error;
    const { user } = await readAfresh(run, shown);
    if (!unsupported && user.uptime + user.bytes > 0) throw error;
    return user;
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
      await sellWaitingLogin(run, user);
      const counted = await resetCounters(run, shown);
      return {
        profile,
        comment: commentAfter(user.comment),
        timeLimit: timeLimit && timeLimit + counted.uptime,
        dataLimit: dataLimit && dataLimit + counted.bytes,
        disabled: false,
      };
    },
  });
}
