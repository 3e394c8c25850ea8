import { put } from '@/storage/table';
import { watchedPlans } from '@/storage/tables/expiry';
import { setClock } from '../clock/set-clock';
import { endsVouchers, termsOf } from '../plan';
import type { RouterTarget } from '../router-target';
import { onLoginScript } from '../scripts/on-login';
import { setKeepingNote } from '../users/foreign-bytes';
import { ownTermsOf } from '../voucher/own-terms';
import type { CannotEnforce } from './cannot-enforce';
import { checkExpiry, type ExpiryCheck } from './check';
import type { ClockRepair } from './clock-repair';
import { changeEach, cutOff } from './cut-off';
import { installScript, startEnforcing } from './install';
import { proveScripts } from './prove-scripts';
import { planRepair, type Repair, type ScriptRepair } from './repair-plan';
import { countNow } from './uncounted';
import { stampNow } from './unstamped';

/** `changed`: the router is no longer as the preview showed it, and nothing was done. */
export type RepairOutcome = { kind: 'repaired' } | { kind: 'changed' } | CannotEnforce;

/** The steps that need consent, each as a key. */
function risks(repair: Repair): string[] {
  const scripts = repair.kind === 'scripts' ? repair.rewrite.map(({ id, onLogin }) => id + onLogin) : [];
  return [repair.kind, ...scripts, ...repair.cutOff.map(({ id, name }) => `${id} ${name}`)];
}

/** Goes before a date, so that no script takes it for a stamp. */
const NO_EXPIRY = 'no expiry:';

async function repairClock(
  { run }: RouterTarget,
  { moved }: ClockRepair,
  phoneTime: () => number,
): Promise<RepairOutcome> {
  for (const { user, comment } of moved) await setKeepingNote(run, user, { comment });
  await setClock(run, phoneTime());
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
  await changeEach(run, repair.spare, ({ comment }) => ({ comment: `${NO_EXPIRY} ${comment}` }));
  const needsMonitor =
    repair.startsMonitor || repair.rewrite.some((profile) => endsVouchers(termsOf(profile)));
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
  for (const uncounted of repair.count) await countNow(run, uncounted, repair.clock.now);
  const redated = new Map(repair.redate.map((each) => [each.user.id, each]));
  await changeEach(
    run,
    repair.redate.map(({ user }) => user),
    ({ id, comment }) => (redated.get(id)?.user.comment === comment ? redated.get(id)?.fields : undefined),
  );
  await cutOff(run, repair.cutOff, repair.clock, (user) => ownTermsOf(user, check.evidence).validity);
  return { kind: 'repaired' };
}

/** Checks again, and repairs only if that cuts off nobody and replaces nothing beyond what was approved. */
export async function repairExpiry(
  target: RouterTarget,
  approved: Repair,
  phoneTime = Date.now(),
): Promise<RepairOutcome> {
  const startedAt = performance.now();
  const check = await checkExpiry(target, phoneTime);
  const repair = planRepair(check, approved.choices);
  if (!repair && check.clock?.doubt && approved.kind === 'scripts') return { kind: 'changed' };
  if (!repair) return { kind: 'repaired' };
  const agreed = new Set(risks(approved));
  if (!risks(repair).every((risk) => agreed.has(risk))) return { kind: 'changed' };
  return repair.kind === 'clock'
    ? repairClock(target, repair, () => phoneTime + performance.now() - startedAt)
    : repairScripts(target, check, repair);
}
