import type { Run } from '@/routeros/command';
import type { DeviceMode } from '@/routeros/menus/device-mode';
import { ifAvailable } from '@/routeros/menus/menu';
import { profiles, type Profile } from '@/routeros/menus/profiles';
import { scheduler, type ScheduledScript } from '@/routeros/menus/scheduler';
import { storedScripts } from '@/routeros/menus/stored-scripts';
import { users } from '@/routeros/menus/users';
import { CLOCK_NOTE, firstNote, readClockNote, removeClockNote, writeClockNote } from '../clock/note';
import { examineClock } from '../clock/reading';
import { endsOnAnyProfile } from '../comment/stamp';
import { monitorScript } from '../scripts/monitor';
import { usesOurMonitor, validityOf } from '../scripts/script-owner';
import { isNewer, isSealed } from '../scripts/seal';
import { isEnded } from '../voucher/ending';
import { runsEachMinute, scheduleEachMinute } from './each-minute';

// Mikhmon names its entries after profiles, whose names it keeps free of spaces.
const NAME = 'Hotspot Monitor expiry';

export type Schedule = readonly ScheduledScript[];
/** `older` works, and is from an earlier version. `outdated` was edited. */
export type MonitorState = 'running' | 'older' | 'missing' | 'disabled' | 'outdated';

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
  if (!runsEachMinute(entry) || !isSealed(entry.script)) return 'outdated';
  return entry.script === monitorScript() ? 'running' : 'older';
}

export type MonitorBlock = 'scheduler-blocked' | 'flagged';

/** Why the monitor cannot be started. A flagged router keeps running the one that it has. */
export function monitorBlock(mode: DeviceMode, schedule: Schedule): MonitorBlock | undefined {
  if (!mode.scheduler) return 'scheduler-blocked';
  return mode.flagged && monitorState(schedule) !== 'running' ? 'flagged' : undefined;
}

export function mikhmonMonitor(schedule: Schedule, profileName: string): ScheduledScript | undefined {
  return schedule.find(({ name, comment }) => name === profileName && comment.startsWith('Monitor Profile'));
}

/** So that a jump before the monitor's first run is seen, and a restart that it slept through is not taken for one. */
async function startClockNote(run: Run): Promise<void> {
  const [clock, old] = await Promise.all([examineClock(run), readClockNote(run)]);
  await removeClockNote(run);
  if (!clock?.trusted) return;
  const carried = { Sure: Number(clock.confirmed), Ran: old?.Ran ?? 0, Moves: old?.Moves ?? 0 };
  const source = writeClockNote({ ...firstNote(clock.now, clock.uptime, clock.zoneOffset), ...carried });
  await storedScripts.add(run, { name: CLOCK_NOTE, comment: CLOCK_NOTE, source, policy: 'read,write' });
}

export async function installMonitor(run: Run, schedule: Schedule): Promise<void> {
  const state = monitorState(schedule);
  if (state === 'running') return;
  const keptItsNote = state === 'older' && ourEntry(schedule)?.script.includes(CLOCK_NOTE);
  if (!keptItsNote) await startClockNote(run);
  await scheduleEachMinute(run, ourEntry(schedule), {
    name: NAME,
    comment: 'Ends vouchers whose validity is over. Kept up by the Hotspot Monitor app.',
    script: monitorScript(),
    disabled: false,
  });
}

/** A running voucher keeps the monitor on the router after its plan has gone, unless another tool's plan ends it. */
export async function removeIdleMonitor(run: Run): Promise<void> {
  const entry = ourEntry(await readSchedule(run));
  if (entry && isNewer(entry.script)) return;
  const allProfiles = await profiles.list(run);
  if (allProfiles.some(usesOurMonitor)) return;
  if (entry) {
    const theirs = new Set(allProfiles.filter(validityOf).map(({ name }) => name));
    const allUsers = await users.list(run, undefined, { long: true });
    if (
      allUsers.some((user) => !theirs.has(user.profile) && !isEnded(user) && endsOnAnyProfile(user.comment))
    )
      return;
    await scheduler.remove(run, entry.id);
  }
  await ifAvailable(removeClockNote(run));
}
