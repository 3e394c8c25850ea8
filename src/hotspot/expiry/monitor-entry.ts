import type { Run } from '@/routeros/command';
import { failedWith } from '@/routeros/failure';
import { ifAvailable } from '@/routeros/menus/menu';
import { profiles, type Profile } from '@/routeros/menus/profiles';
import { scheduler, type ScheduledScript } from '@/routeros/menus/scheduler';
import { MINUTE, readDuration, writeDuration } from '@/routeros/values/duration';
import { monitorScript } from '../scripts/monitor';
import { usesOurMonitor } from '../scripts/script-owner';
import { isNewer } from '../scripts/seal';

// Mikhmon names its entries after profiles, whose names it keeps free of spaces.
const NAME = 'Hotspot Monitor expiry';
const INTERVAL = MINUTE;

export type Schedule = readonly ScheduledScript[];
export type MonitorState = 'running' | 'missing' | 'disabled' | 'outdated';

export async function readSchedule(run: Run): Promise<Schedule> {
  return (await ifAvailable(scheduler.list(run))) ?? [];
}

const ourEntry = (schedule: Schedule): ScheduledScript | undefined =>
  schedule.find(({ name }) => name === NAME);

/** Whether a later version of the app has written any script on this router. This one then changes none. */
export function hasNewerScripts(schedule: Schedule, allProfiles: readonly Profile[]): boolean {
  return isNewer(ourEntry(schedule)?.script ?? '') || allProfiles.some(({ onLogin }) => isNewer(onLogin));
}

export function monitorState(schedule: Schedule): MonitorState {
  const entry = ourEntry(schedule);
  if (!entry) return 'missing';
  if (entry.disabled) return 'disabled';
  const current =
    entry.script === monitorScript() &&
    entry.startTime === 'startup' &&
    readDuration(entry.interval) === INTERVAL;
  return current ? 'running' : 'outdated';
}

export function mikhmonMonitor(schedule: Schedule, profileName: string): ScheduledScript | undefined {
  return schedule.find(({ name, comment }) => name === profileName && comment.startsWith('Monitor Profile'));
}

export async function installMonitor(run: Run, schedule: Schedule): Promise<void> {
  if (monitorState(schedule) === 'running') return;
  const settings = {
    comment: 'Ends vouchers whose validity is over. Kept up by the Hotspot Monitor app.',
    'on-event': monitorScript(),
    // A start date would leave it idle while a stale clock is behind that date.
    'start-time': 'startup',
    interval: writeDuration(INTERVAL),
    policy: 'read,write',
    disabled: 'no',
  };
  const entry = ourEntry(schedule);
  if (entry) {
    try {
      return await scheduler.set(run, entry.id, settings);
    } catch (error) {
      // Editing an entry needs every policy that it has, and replacing it does not.
      if (!failedWith(error, 'refused') || !error.message.includes('policy')) throw error;
      await scheduler.remove(run, entry.id);
    }
  }
  await scheduler.add(run, { name: NAME, ...settings });
}

export async function removeIdleMonitor(run: Run): Promise<void> {
  const entry = ourEntry(await readSchedule(run));
  if (!entry || isNewer(entry.script)) return;
  if (!(await profiles.list(run)).some(usesOurMonitor)) await scheduler.remove(run, entry.id);
}
