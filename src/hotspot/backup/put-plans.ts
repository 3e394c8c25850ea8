import { RouterError } from '@/routeros/failure';
import { profiles } from '@/routeros/menus/profiles';
import { asRead, bytesOf, hasRawBytes } from '@/routeros/values/raw-text';
import { quoted } from '@/routeros/values/script-text';
import { drop, put } from '@/storage/table';
import { scriptCopies, selfTests } from '@/storage/tables/expiry';
import type { CannotEnforce } from '../expiry/cannot-enforce';
import { savePlan, type SaveOutcome } from '../expiry/save-plan';
import type { PlanTerms } from '../plan';
import type { RouterTarget } from '../router-target';
import { scriptOwner } from '../scripts/script-owner';
import { runOnce } from '../users/foreign-bytes';
import { isRefusal } from '../users/outcome';
import { ownSettings } from './read-plans';
import { restoreKeptTerms, termsToRestore } from './saved-terms';
import type { DuePlan } from './sort-plans';

/** `would-cut-off`: starting the monitor would end users that the router already has. */
export type PlanFailure = CannotEnforce['reason'] | 'would-cut-off' | RouterError;

/** Both are by the plan's name. */
export interface PlansPut {
  failedPlans: Map<string, PlanFailure>;
  /** What the router would not take, such as `address-pool=guests` where it has no such pool. */
  refusedSettings: Map<string, string[]>;
}

/** In one write, so that a plan is never left half made. A setting that the router refuses gives way. */
async function saveWithSettings(
  target: RouterTarget,
  { plan, id, terms }: DuePlan & { terms: PlanTerms | undefined },
  settings: Record<string, string>,
): Promise<{ outcome: SaveOutcome; taken: Record<string, string> }> {
  const { name, rateLimit, sharedUsers, sessionTimeout } = plan;
  const fields = { name, sharedUsers, sessionTimeout, rateLimit: rateLimit || undefined, others: settings };
  try {
    return {
      outcome: await savePlan(target, { id, fields, terms }),
      taken: settings,
    };
  } catch (error) {
    const all = Object.entries(settings);
    const rest = all.filter(([setting]) => !(isRefusal(error) && error.message.includes(setting)));
    if (rest.length === all.length) throw error;
    return saveWithSettings(target, { plan, id, terms }, Object.fromEntries(rest));
  }
}

/** Only a script can write a name that is not UTF-8, so such a plan is first made under this one. */
const standInFor = (name: string): string => `plan-${bytesOf(name).toString('hex')}`;

async function giveExactName({ run }: RouterTarget, name: string): Promise<void> {
  const standIn = standInFor(name);
  const script = `/ip hotspot user profile set [find where name="${standIn}"] name=(${quoted(name)})`;
  const renamed = async (): Promise<boolean> => (await profiles.list(run, { name: standIn })).length === 0;
  if (!(await runOnce(run, script, renamed))) throw new RouterError({ kind: 'timeout' });
}

async function putPlan(
  target: RouterTarget,
  due: DuePlan,
  result: PlansPut,
): Promise<PlanFailure | undefined> {
  const { name, onLogin } = due.plan;
  const needsScript = hasRawBytes(name);
  const plan = needsScript ? { ...due.plan, name: standInFor(name) } : due.plan;
  // An earlier run may have been cut off before the renaming.
  const [leftBehind] = needsScript ? await profiles.list(target.run, { name: plan.name }) : [];
  const { terms, rows } = termsToRestore(due.plan, due.later ?? []);
  await restoreKeptTerms(target.run, rows);
  const settings = ownSettings(plan.settings);
  const { outcome, taken } = await saveWithSettings(
    target,
    { plan, id: leftBehind?.id ?? due.id, terms },
    settings,
  );
  if (outcome.kind === 'needs-consent') return 'would-cut-off';
  if (outcome.kind === 'cannot-enforce') return outcome.reason;
  if (needsScript) await giveExactName(target, name);

  const refused = Object.entries(settings).filter(([setting]) => !(setting in taken));
  if (refused.length > 0)
    result.refusedSettings.set(
      name,
      refused.map((entry) => entry.join('=')),
    );
  if (scriptOwner(plan) === 'foreign') {
    // It is never installed unasked, but the operator can read it and put it back.
    const copy = { id: `backup-${outcome.id}`, profileId: outcome.id, profileName: asRead(name), onLogin };
    const place = { routerId: target.routerId, id: copy.id };
    await target.storage.save([put(scriptCopies, place, { ...copy, savedAt: Date.now() })]);
  }
  return undefined;
}

/** Makes each plan from its terms, with this app's own script. */
export async function putPlans(
  target: RouterTarget,
  plans: readonly DuePlan[],
  signal?: AbortSignal,
): Promise<PlansPut> {
  const result: PlansPut = { failedPlans: new Map(), refusedSettings: new Map() };
  // A self-test that passed under this router's name was passed by the old board.
  if (plans.length > 0) await target.storage.save([drop(selfTests, { routerId: target.routerId })]);
  for (const due of plans) {
    if (signal?.aborted) break;
    const failure = await putPlan(target, due, result).catch((error: unknown) => {
      if (isRefusal(error)) return error;
      throw error;
    });
    if (failure) result.failedPlans.set(due.plan.name, failure);
  }
  return result;
}
