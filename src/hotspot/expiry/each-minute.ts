import type { Run } from '@/routeros/command';
import { failedWith } from '@/routeros/failure';
import { scheduler, type ScheduledScript } from '@/routeros/menus/scheduler';
import { MINUTE, readDuration, writeDuration } from '@/routeros/values/duration';
import { writeFlag } from '@/routeros/values/scalars';

export type EntrySettings = Pick<ScheduledScript, 'name' | 'comment' | 'script' | 'disabled'>;

export const runsEachMinute = ({ startTime, interval }: ScheduledScript): boolean =>
  startTime === 'startup' && readDuration(interval) === MINUTE;

/** Writes one of our scheduler entries, in place of `entry` if there is one. */
export async function scheduleEachMinute(
  run: Run,
  entry: ScheduledScript | undefined,
  { name, comment, script, disabled }: EntrySettings,
): Promise<void> {
  const settings = {
    comment,
    'on-event': script,
    // A start date would leave it idle while a stale clock is behind that date.
    'start-time': 'startup',
    interval: writeDuration(MINUTE),
    policy: 'read,write',
    disabled: writeFlag(disabled),
  };
  if (entry) {
    try {
      return await scheduler.set(run, entry.id, settings);
    } catch (error) {
      // Editing an entry needs every policy that it has, and replacing it does not.
      if (!failedWith(error, 'refused') || !error.message.includes('policy')) throw error;
      await scheduler.remove(run, entry.id);
    }
  }
  await scheduler.add(run, { name, ...settings });
}
