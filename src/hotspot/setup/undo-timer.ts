import { randomId } from '@/platform/random';
import type { Run } from '@/routeros/command';
import { scheduler } from '@/routeros/menus/scheduler';
import { terminalLine } from '@/routeros/terminal';
import { marked, NAME_MARK } from './step';

export const TIMER_MINUTES = 10;

const comment = marked('undoes an unfinished change, and removes itself');

export async function listTimers(run: Run): Promise<string[]> {
  const rows = await run({ menu: scheduler.path, verb: 'print', where: { comment }, fields: ['.id'] });
  return rows.flatMap((row) => row['.id'] ?? []);
}

/**
 * A scheduler entry that tries each line once so many minutes have passed. It counts its own runs, so that
 * neither a first run that comes early nor a jump of the clock sets it off.
 */
export function delayedEntry(
  name: string,
  minutes: number,
  lines: readonly string[],
): Record<string, string> {
  const runs = `[/system scheduler get [/system scheduler find where name="${name}"] run-count]`;
  const work = lines.map((line) => `:do {${line}} on-error={}`).join(';');
  return {
    name,
    'start-time': 'startup',
    interval: '1m',
    'on-event': `:if (${runs} >= ${minutes}) do={${work}}`,
  };
}

/** Has the router run these lines unless the timer is removed in time, and resolves with its id. */
export async function startTimer(run: Run, lines: readonly string[]): Promise<string> {
  const older = await listTimers(run);
  const name = `${NAME_MARK}-undo-${randomId().slice(0, 6)}`;
  const work = [...lines, terminalLine({ menu: scheduler.path, key: { comment } })];
  const id = await scheduler.add(run, {
    ...delayedEntry(name, TIMER_MINUTES, work),
    comment,
    policy: 'read,write',
  });
  // Only now, so that the router is never without one.
  for (const old of older) await scheduler.remove(run, old);
  return id;
}
