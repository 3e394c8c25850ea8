import { hangUp } from './dial-in';
import { writeLog } from './log';
import type { Machine } from './machine';
import { ACTIVE, FILES, HOSTS, LOG, SCHEDULER } from './paths';
import { DAY, toSeconds, type Span } from './time';
import { countUsage } from './usage';

export interface BootOptions {
  /** How long the router stays off. */
  offFor?: Span;
  /** Right by default; or at 1970-01-02; or stale by so much. */
  clock?: 'right' | '1970' | { behind: Span };
  /** When a wrong clock is put right. When left out, it stays wrong until `router.clock.sync()`. */
  syncAfter?: Span;
}

export function restart(
  machine: Machine,
  clean: boolean,
  { offFor = 0, clock = 'right', syncAfter }: BootOptions = {},
): void {
  if (clean || machine.quirks.usageAfterPowerCut === 'kept')
    for (const session of machine.sessions.values()) countUsage(machine, session);
  machine.sessions.clear();
  for (const home of machine.homes.values()) hangUp(machine, home, 'reboot');
  machine.restLogins.clear();
  for (const menu of [ACTIVE, HOSTS, LOG, '/user/active']) machine.table(menu).clear();
  if (machine.quirks.logIdsAfterReboot === 'restart') machine.table(LOG).nextId = 0;
  for (const [table, row] of machine.fullDisk?.unsaved.splice(0) ?? []) table.remove(row);
  const files = machine.table(FILES);
  if (machine.options.flash)
    for (const file of files.all()) if (!/^flash(\/|$)/.test(file.name ?? '')) files.remove(file);
  for (const entry of machine.table(SCHEDULER).all()) entry['run-count'] = '0';

  machine.boots++;
  machine.elapsed += toSeconds(offFor);
  machine.bootedAt = machine.elapsed;
  machine.clockError = 0;
  if (clock !== 'right')
    machine.clockError = clock === '1970' ? DAY - machine.wall : -toSeconds(clock.behind);
  const unsetWait = clock === 'right' ? 0 : Infinity;
  machine.syncAt = machine.elapsed + (syncAfter === undefined ? unsetWait : toSeconds(syncAfter));
  if (machine.synchronised) machine.clockError = 0;

  if (clean) writeLog(machine, 'system,info', 'router rebooted');
  else writeLog(machine, 'system,error,critical', 'router was rebooted without proper shutdown');
  machine.rebootWatchers.forEach((watcher) => watcher());
}
