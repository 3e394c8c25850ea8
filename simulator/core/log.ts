import type { Machine } from './machine';
import { LOG } from './paths';
import { toId } from './table';
import { isoDate, timeOfDay } from './time';

const KEPT_LINES = 1000;

function logTime(machine: Machine, wall: number): string {
  const isoDates = machine.atLeast(7, 10);
  if (machine.atLeast(7, 24) || (isoDates && machine.quirks.logTimes === 'full'))
    return machine.dateTime(wall);
  const [then, today] = [isoDate(wall), isoDate(machine.wall)];
  if (then === today) return timeOfDay(wall);
  if (then.slice(0, 4) !== today.slice(0, 4)) return machine.dateTime(wall);
  return `${isoDates ? then.slice(5) : machine.date(wall).slice(0, 6)} ${timeOfDay(wall)}`;
}

function append(machine: Machine, topics: string, message: string, wall: number): void {
  const log = machine.table(LOG);
  const extras = machine.atLeast(7, 18) && { buffer: 'memory', 'extra-info': '' };
  log.add({ message, topics, ...extras }, () => ({ time: logTime(machine, wall) }));
  const oldest = log.get(toId(log.nextId - KEPT_LINES - 1));
  if (oldest) log.remove(oldest);
}

export function writeLog(machine: Machine, topics: string, message: string, wall = machine.wall): void {
  const own = topics.split(',');
  const prefix = machine
    .table('/system/logging')
    .all()
    .find(
      (rule) =>
        rule.prefix &&
        rule.disabled !== 'true' &&
        rule.topics?.split(',').every((topic) => own.includes(topic)),
    )?.prefix;
  if (!prefix || machine.quirks.secondLoggingRule === 'twice') append(machine, topics, message, wall);
  if (prefix) append(machine, topics, `${prefix}: ${message}`, wall);
}

export function logHotspot(
  machine: Machine,
  user: string,
  address: string,
  text: string,
  account = false,
): void {
  writeLog(
    machine,
    account ? 'hotspot,account,info,debug' : 'hotspot,info,debug',
    `${user} (${address}): ${text}`,
  );
}
