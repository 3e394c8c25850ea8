import { clockSettings } from '@/routeros/menus/clock';
import { readDeviceMode } from '@/routeros/menus/device-mode';
import { ifAvailable } from '@/routeros/menus/menu';
import { profiles, type Profile } from '@/routeros/menus/profiles';
import type { DateStyle } from '@/routeros/values/wall-time';
import { watchedPlans } from '@/storage/tables/expiry';
import { endsVouchers, termsOf } from '../plan';
import type { RouterTarget } from '../router-target';
import { scriptOwner, usesOurMonitor } from '../scripts/script-owner';
import type { CannotEnforce } from './cannot-enforce';
import { hasNewerScripts, mikhmonMonitor, monitorState, readSchedule, type Schedule } from './monitor-entry';
import { proveScripts } from './prove-scripts';

export type PlanFault =
  | 'monitor-missing'
  | 'monitor-disabled'
  | 'monitor-outdated'
  | 'monitor-misreads-dates'
  | 'mikhmon-failing'
  | 'second-monitor'
  | 'script-gone'
  | 'newer-scripts';

export type PlanTrouble = PlanFault | CannotEnforce['reason'];

/** A monitor that knows `2027-01-07` looks for its hyphen, or takes the month from characters 5 to 7. */
const READS_ISO_DATES = /"-"|\b5\s+7\s*\]/;

const expires = (profile: Profile): boolean => endsVouchers(termsOf(profile));

/** A script that this app sealed, on any device, was changed on purpose. */
function lostItsScript({ storage, routerId }: RouterTarget, profile: Profile): boolean {
  return (
    !expires(profile) &&
    !['ours', 'outdated'].includes(scriptOwner(profile)) &&
    storage.get(watchedPlans, { routerId, id: profile.id })?.name === profile.name
  );
}

/** Scripts of an earlier version still end vouchers, so they are no fault. */
export function canUpdate(profile: Profile, schedule: Schedule): boolean {
  return (
    scriptOwner(profile) === 'outdated' || (usesOurMonitor(profile) && monitorState(schedule) === 'older')
  );
}

/** What is wrong with the scripts behind one profile, judged from their text. */
export function planFault(
  target: RouterTarget,
  profile: Profile,
  schedule: Schedule,
  dateStyle: DateStyle | undefined,
): PlanFault | undefined {
  if (scriptOwner(profile) === 'newer') return 'newer-scripts';
  if (lostItsScript(target, profile)) return 'script-gone';
  if (!expires(profile)) return undefined;
  const theirs = mikhmonMonitor(schedule, profile.name);
  if (usesOurMonitor(profile)) {
    if (hasNewerScripts(schedule, [])) return 'newer-scripts';
    const state = monitorState(schedule);
    if (state !== 'running' && state !== 'older') return `monitor-${state}`;
    return theirs && !theirs.disabled ? 'second-monitor' : undefined;
  }
  if (!theirs) return 'monitor-missing';
  if (theirs.disabled) return 'monitor-disabled';
  return dateStyle === 'iso' && !READS_ISO_DATES.test(theirs.script) ? 'monitor-misreads-dates' : undefined;
}

/**
 * Why vouchers issued on each profile now might never expire, by its id, as far as reading can tell. It costs
 * the same few requests for any number of profiles, and none when none has a validity.
 */
export async function readPlanTroubles(
  target: RouterTarget,
  current: readonly Profile[],
): Promise<Map<string, PlanTrouble>> {
  const { run } = target;
  const troubles = new Map<string, PlanTrouble>();
  for (const profile of current) if (lostItsScript(target, profile)) troubles.set(profile.id, 'script-gone');
  const expiring = current.filter(expires);
  if (expiring.length === 0) return troubles;
  const [schedule, mode, clock] = await Promise.all([
    readSchedule(run),
    readDeviceMode(run),
    ifAvailable(clockSettings.only(run)),
  ]);
  for (const profile of expiring) {
    const fault = mode.scheduler
      ? planFault(target, profile, schedule, clock?.dateStyle)
      : 'scheduler-blocked';
    if (fault) troubles.set(profile.id, fault);
  }
  return troubles;
}

/** The same, and after a RouterOS upgrade it runs the self-test again, which writes to the router. */
export async function planTroubles(
  target: RouterTarget,
  current: readonly Profile[],
): Promise<Map<string, PlanTrouble>> {
  const troubles = await readPlanTroubles(target, current);
  // The test is of this version's scripts, and says nothing of an earlier one's.
  const ours = current.filter(
    (profile) => usesOurMonitor(profile) && scriptOwner(profile) !== 'outdated' && !troubles.has(profile.id),
  );
  const failedTest = ours.length > 0 && (await proveScripts(target));
  if (failedTest) for (const { id } of ours) troubles.set(id, failedTest.reason);
  return troubles;
}

/** For one profile, whose script is read again in case another tool has replaced it. */
export async function planTrouble(target: RouterTarget, shown: Profile): Promise<PlanTrouble | undefined> {
  const profile = (expires(shown) && (await profiles.get(target.run, shown.id))) || shown;
  return (await planTroubles(target, [profile])).get(shown.id);
}
