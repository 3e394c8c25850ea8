import { put } from '@/storage/table';
import { watchedPlans } from '@/storage/tables/expiry';
import { setClock } from '../clock/reading';
import { readPlanHeader, termsOf } from '../plan';
import type { RouterTarget } from '../router-target';
import { onLoginScript } from '../scripts/on-login';
import { validityOf } from '../scripts/script-owner';
import { setKeepingNote } from '../users/foreign-bytes';
import type { CannotEnforce } from './cannot-enforce';
import { checkExpiry, type ExpiryCheck } from './check';
import { cutOff } from './cut-off';
import { installScript, startEnforcing } from './install';
import { proveScripts } from './prove-scripts';
import { planRepair, type ClockRepair, type Repair, type ScriptRepair } from './repair-plan';
import { countNow } from './uncounted';
import { stampNow } from './unstamped';

/** `changed`: the router is no longer as the preview showed it, and nothing was done. */
export type RepairOutcome = { kind: 'repaired' } | { kind: 'changed' } | CannotEnforce;

/** The steps that need consent, each as a key. */
function risks(repair: Repair): string[] {
  const scripts = repair.kind === 'scripts' ? repair.rewrite.map(({ id, onLogin }) => id + onLogin) : [];
  return [repair.kind, ...scripts, ...repair.cutOff.map(({ id, name }) => `${id} ${name}`)];
}

async function repairClock({ run }: RouterTarget, { clock, moved }: ClockRepair): Promise<RepairOutcome> {
  for (const { user, comment } of moved) await setKeepingNote(run, user, { comment });
  await setClock(run, clock.phoneNow, clock.dateStyle);
  return { kind: 'repaired' };
}

/** A stamp that the app wrote says nothing about whether the router's own scripts work. */
function ignoreAsProof(
  { storage, routerId }: RouterTarget,
  { plans }: ExpiryCheck,
  { stamp }: ScriptRepair,
): Promise<void> {
  return storage.save(() =>
    plans.flatMap(({ profile: { id, name }, confirmation }) => {
      const known = storage.get(watchedPlans, { routerId, id });
      const stamped = stamp.filter(({ user }) => user.profile === name).map(({ user }) => user.id);
      if (stamped.length === 0 || !(known || confirmation)) return [];
      const earlierUsers = [...new Set([...(known?.earlierUsers ?? []), ...stamped])];
      return [put(watchedPlans, { routerId, id }, { name, confirmed: false, earlierUsers })];
    }),
  );
}

async function repairScripts(
  target: RouterTarget,
  check: ExpiryCheck,
  repair: ScriptRepair,
): Promise<RepairOutcome> {
  const { run } = target;
  const needsMonitor = repair.startsMonitor || repair.rewrite.some((profile) => validityOf(profile) > 0);
  let failure: CannotEnforce | undefined;
  if (needsMonitor) failure = await startEnforcing(target, check.schedule);
  else if (repair.rewrite.length > 0) failure = await proveScripts(target);
  if (failure) return failure;
  for (const profile of repair.rewrite) {
    const onLogin = onLoginScript(termsOf(profile));
    await installScript(target, check.schedule, profile, { onLogin }, check.users);
  }
  await ignoreAsProof(target, check, repair);
  for (const unstamped of repair.stamp) await stampNow(run, unstamped);
  for (const uncounted of repair.count) await countNow(run, uncounted, repair.now);

  const removing = check.plans.filter(({ profile }) => {
    const terms = readPlanHeader(profile.onLogin);
    return terms?.validity && terms.onExpiry === 'remove';
  });
  await cutOff(run, repair.cutOff, new Set(removing.map(({ profile }) => profile.name)), repair.now);
  return { kind: 'repaired' };
}

/** Checks again, and repairs only if that cuts off nobody and replaces nothing beyond what was approved. */
export async function repairExpiry(
  target: RouterTarget,
  approved: Repair,
  phoneTime = Date.now(),
): Promise<RepairOutcome> {
  const check = await checkExpiry(target, phoneTime);
  const repair = planRepair(check);
  if (!repair) return { kind: 'repaired' };
  const agreed = new Set(risks(approved));
  if (!risks(repair).every((risk) => agreed.has(risk))) return { kind: 'changed' };
  return repair.kind === 'clock' ? repairClock(target, repair) : repairScripts(target, check, repair);
}
