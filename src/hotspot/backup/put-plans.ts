import type { RouterError } from '@/routeros/failure';
import { drop, put } from '@/storage/table';
import { scriptCopies, selfTests } from '@/storage/tables/expiry';
import type { CannotEnforce } from '../expiry/cannot-enforce';
import { savePlan } from '../expiry/save-plan';
import { readPlanHeader } from '../plan';
import type { RouterTarget } from '../router-target';
import { scriptOwner } from '../scripts/script-owner';
import { isRefusal } from '../users/outcome';
import type { Survey } from './survey';

/** `would-cut-off`: starting the monitor would end users that the router already has. */
export type PlanFailure = CannotEnforce['reason'] | 'would-cut-off' | RouterError;

async function putPlan(
  target: RouterTarget,
  { plan, id }: Survey['plans'][number],
): Promise<PlanFailure | undefined> {
  const { name, rateLimit, sharedUsers, sessionTimeout, onLogin } = plan;
  const fields = { name, sharedUsers, sessionTimeout, rateLimit: rateLimit || undefined };
  const outcome = await savePlan(target, { id, fields, terms: readPlanHeader(onLogin) });
  if (outcome.kind === 'needs-consent') return 'would-cut-off';
  if (outcome.kind === 'cannot-enforce') return outcome.reason;
  if (scriptOwner(plan) === 'foreign') {
    // It is never installed unasked, but the operator can read it and put it back.
    const copy = { id: `backup-${outcome.id}`, profileId: outcome.id, profileName: name, onLogin };
    const place = { routerId: target.routerId, id: copy.id };
    await target.storage.save([put(scriptCopies, place, { ...copy, savedAt: Date.now() })]);
  }
  return undefined;
}

/** Makes each plan from its terms, with this app's own script. Resolves with those that failed, by name. */
export async function putPlans(
  target: RouterTarget,
  plans: Survey['plans'],
  signal?: AbortSignal,
): Promise<Map<string, PlanFailure>> {
  const failed = new Map<string, PlanFailure>();
  // A self-test that passed under this router's name was passed by the old board.
  if (plans.length > 0) await target.storage.save([drop(selfTests, { routerId: target.routerId })]);
  for (const due of plans) {
    if (signal?.aborted) break;
    const failure = await putPlan(target, due).catch((error: unknown) => {
      if (isRefusal(error)) return error;
      throw error;
    });
    if (failure) failed.set(due.plan.name, failure);
  }
  return failed;
}
