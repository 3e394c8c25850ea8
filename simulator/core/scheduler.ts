import { granted } from './accounts';
import type { Machine } from './machine';
import { SCHEDULER, SCRIPTS } from './paths';
import { runUnattended } from './scripts';
import type { Row, StoredRow } from './table';
import { parseDuration, parseWall } from './time';

const STARTUP_DELAY = 3;

/** The `elapsed` second of an entry's first run later than `after`. */
export function nextRun(machine: Machine, entry: Row, after: number): number {
  if (entry.disabled === 'true') return Infinity;
  const addedAt = machine.earlyTimers.get(entry);
  if (addedAt !== undefined && after <= addedAt) return addedAt + 1;
  const interval = parseDuration(entry.interval) ?? 0;
  const atStartup = entry['start-time'] === 'startup';
  const first = atStartup
    ? machine.bootedAt + (interval || STARTUP_DELAY)
    : (parseWall(`${entry['start-date']} ${entry['start-time']}`) ?? 0) - machine.wall + machine.elapsed;
  if (!interval) return first > after ? first : Infinity;
  if (first > after && (atStartup || machine.quirks.schedulerBeforeStartDate === 'idle')) return first;
  return first + (Math.floor((after - first) / interval) + 1) * interval;
}

export function runEntry(machine: Machine, entry: StoredRow): void {
  machine.table(SCHEDULER).update(entry, { 'run-count': String(Number(entry['run-count']) + 1) });
  const event = entry['on-event'] ?? '';
  const source = machine.table(SCRIPTS).named(event)[0]?.source ?? event;
  runUnattended(machine, { name: entry.owner ?? '', policies: granted(entry.policy) }, source);
}
