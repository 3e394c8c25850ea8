import { RouterError } from '@/routeros/failure';
import type { RouterTarget } from '../router-target';
import { addUsers } from '../users/add-users';
import type { BulkOptions } from '../users/outcome';
import { adopt } from './adopt';
import { carryBooks } from './carry-books';
import { putMembers } from './members';
import { putPlans, type PlansPut } from './put-plans';
import type { Source } from './source';
import { survey } from './survey';

export interface PutBackResult extends PlansPut {
  /** With those of the earlier runs. */
  added: number;
  /** Sent, and the link failed before the router could be asked for them. */
  unconfirmed: number;
  /** Refused, not reached, or held back because their plan failed. Another run tries them again. */
  missing: number;
  /** The names behind `added` and `unconfirmed`. */
  sent: string[];
  cancelled: boolean;
  /** What ended the work early, or else the router's first refusal of a user. */
  error?: RouterError;
}

interface PutBackOptions extends BulkOptions {
  /** The result of a run that did not finish, so that this one gives the total. */
  earlier?: PutBackResult;
}

/**
 * Adds the plans, users and books that the router lacks, and changes none that it has. It looks afresh each time,
 * so a run that was cut off anywhere is finished by the next.
 */
export async function putBack(
  target: RouterTarget,
  source: Source,
  { earlier, ...options }: PutBackOptions = {},
): Promise<PutBackResult> {
  const { plans, users, latest, existing, pppoe } = await survey(target, source);
  const { failedPlans, refusedSettings } = await putPlans(target, plans, options.signal);
  const due = users.filter(({ profile = '' }) => !failedPlans.has(profile));
  const { outcomes, stoppedBy } = await addUsers(target.run, due, options);

  const sent = earlier?.sent.filter((name) => existing.has(name) || pppoe.present.has(name)) ?? [];
  let [unconfirmed, missing, error] = [0, users.length - due.length, stoppedBy];
  for (const [index, { name }] of due.entries()) {
    const outcome = outcomes[index];
    if (outcome?.state === 'added') existing.set(outcome.user.name, outcome.user.id);
    if (outcome?.state === 'failed') error ??= outcome.error;
    if (outcome?.state === 'unknown') unconfirmed += 1;
    if (outcome?.state === 'added' || outcome?.state === 'unknown') sent.push(name);
    else if (outcome?.state !== 'exists') missing += 1;
  }
  if (!stoppedBy) {
    const carry = (): Promise<void> => carryBooks(target, source, latest.batches);
    await adopt(target, source, latest, existing)
      .then(carry)
      .then(() =>
        putMembers(target, source.snapshot.members, pppoe, (name) => sent.push(name), options.signal),
      )
      .catch((failure: unknown) => {
        if (!(failure instanceof RouterError)) throw failure;
        error = failure;
      });
  }
  return {
    added: sent.length - unconfirmed,
    unconfirmed,
    missing,
    sent,
    failedPlans,
    refusedSettings: new Map([...(earlier?.refusedSettings ?? []), ...refusedSettings]),
    cancelled: options.signal?.aborted ?? false,
    error,
  };
}
