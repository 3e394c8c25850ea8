import type { RouterError } from '@/routeros/failure';
import type { RouterTarget } from '../router-target';
import { addUsers } from '../users/add-users';
import type { BulkOptions } from '../users/outcome';
import { adopt } from './adopt';
import { putPlans, type PlanFailure } from './put-plans';
import type { Source } from './source';
import { survey } from './survey';

export interface PutBackResult {
  added: number;
  /** Refused, not reached, or held back because their plan failed. Another run tries them again. */
  missing: number;
  failedPlans: Map<string, PlanFailure>;
  cancelled: boolean;
  /** What ended the work early, or else the router's first refusal of a user. */
  error?: RouterError;
}

/**
 * Adds the plans and users that the router lacks, and changes none that it has. It keeps no state of its
 * own and looks afresh each time, so a run that was cut off anywhere is finished by the next.
 */
export async function putBack(
  target: RouterTarget,
  source: Source,
  options: BulkOptions = {},
): Promise<PutBackResult> {
  const { plans, users, latest, existing } = await survey(target, source);
  const failedPlans = await putPlans(target, plans, options.signal);
  const due = users.filter(({ profile = '' }) => !failedPlans.has(profile));
  const { outcomes, stoppedBy } = await addUsers(target.run, due, options);

  let [added, taken, error] = [0, 0, stoppedBy];
  for (const outcome of outcomes) {
    if (outcome.state === 'exists') taken += 1;
    if (outcome.state === 'failed') error ??= outcome.error;
    if (outcome.state !== 'added') continue;
    added += 1;
    existing.set(outcome.user.name, outcome.user.id);
  }
  if (!stoppedBy) await adopt(target, source, latest, existing);
  const cancelled = options.signal?.aborted ?? false;
  return { added, missing: users.length - added - taken, failedPlans, cancelled, error };
}
