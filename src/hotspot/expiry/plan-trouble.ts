import { ifAvailable } from '@/routeros/menus/menu';
import { profiles, type Profile } from '@/routeros/menus/profiles';
import { schedulerAllowed } from '@/routeros/menus/scheduler';
import { clockSettings } from '@/routeros/menus/time-source';
import type { DateStyle } from '@/routeros/values/wall-time';
import { watchedPlans } from '@/storage/tables/expiry';
import { mikhmonMonitor, monitorState, readSchedule, type Schedule } from './monitor-entry';
import { scriptOwner, usesOurMonitor, validityOf } from './script-owner';
import { proveScripts, type CannotEnforce } from './self-test';
import type { RouterTarget } from './target';

export type PlanFault =
  | 'monitor-missing'
  | 'monitor-disabled'
  | 'monitor-outdated'
  | 'monitor-misreads-dates'
  | 'mikhmon-failing'
  | 'second-monitor'
  | 'script-outdated'
  | 'script-gone';

export type PlanTrouble = PlanFault | CannotEnforce['reason'];

/** A monitor that knows `2027-01-07` looks for its hyphen, or takes the month from characters 5 to 7. */
const READS_ISO_DATES = /"-"|\b5\s+7\s*\]/;

function lostItsScript({ storage, routerId }: RouterTarget, profile: Profile): boolean {
  return (
    validityOf(profile) === 0 &&
    storage.get(watchedPlans, { routerId, id: profile.id })?.name === profile.name
  );
}

/** What is wrong with the scripts behind one profile, judged from their text. */
export function planFault(
  target: RouterTarget,
  profile: Profile,
  schedule: Schedule,
  dateStyle: DateStyle | undefined,
): PlanFault | undefined {
  if (lostItsScript(target, profile)) return 'script-gone';
  if (validityOf(profile) === 0) return undefined;
  const theirs = mikhmonMonitor(schedule, profile.name);
  if (usesOurMonitor(profile)) {
    const state = monitorState(schedule);
    if (state !== 'running') return `monitor-${state}`;
    if (scriptOwner(profile) === 'outdated') return 'script-outdated';
    return theirs && !theirs.disabled ? 'second-monitor' : undefined;
  }
  if (!theirs) return 'monitor-missing';
  if (theirs.disabled) return 'monitor-disabled';
  return dateStyle === 'iso' && !READS_ISO_DATES.test(theirs.script) ? 'monitor-misreads-dates' : undefined;
}

/**
 * Why vouchers issued on this profile now might never expire. After a RouterOS upgrade it runs the
 * self-test again. A profile without a validity costs no request.
 */
export async function planTrouble(target: RouterTarget, shown: Profile): Promise<PlanTrouble | undefined> {
  const { run } = target;
  if (validityOf(shown) === 0) return lostItsScript(target, shown) ? 'script-gone' : undefined;
  const [profile = shown, schedule, allowed, clock] = await Promise.all([
    profiles.get(run, shown.id),
    readSchedule(run),
    ifAvailable(schedulerAllowed.only(run)),
    ifAvailable(clockSettings.only(run)),
  ]);
  if (allowed === false) return 'scheduler-blocked';
  const fault = planFault(target, profile, schedule, clock?.dateStyle);
  if (fault || !usesOurMonitor(profile)) return fault;
  return (await proveScripts(target))?.reason;
}
