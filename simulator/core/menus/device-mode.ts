import { deviceModeOf } from '../device-mode';
import * as field from '../fields';
import type { Machine } from '../machine';
import type { Command, Menu } from '../menu';
import type { Row } from '../table';
import { DAY, parseDuration } from '../time';

const SWITCHES = ['flagged', 'scheduler', 'fetch', 'hotspot'];

const update: Command = {
  policy: 'policy',
  parameters: [...SWITCHES, 'activation-timeout'],
  run(machine, { args: { 'activation-timeout': timeout = '5m', ...args } }) {
    const seconds = parseDuration(timeout) ?? 0;
    if (seconds < 10 || seconds > DAY) throw field.invalid('activation-timeout');
    const { modeChoices, elapsed, boots } = machine;
    const values = Object.fromEntries(
      Object.entries(args).map(([name, value]) => [name, field.flag(value, name, machine) ?? '']),
    );
    // Two updates at once cancel each other.
    const waiting = modeChoices.pending?.boots === boots && elapsed <= modeChoices.pending.until;
    modeChoices.pending = waiting ? undefined : { values, until: elapsed + seconds, boots };
    return undefined;
  },
};

/** Before 7.17 a router lists only what differs from its mode. */
function shortRecord(machine: Machine): Row {
  const { mode = '', flagged } = deviceModeOf(machine);
  return {
    mode: mode === 'advanced' ? 'enterprise' : mode,
    container: 'false',
    ...(flagged === 'true' && { flagged }),
    ...machine.modeChoices.chosen,
  };
}

export function deviceModeMenus(machine: Machine): Record<string, Menu> {
  const full = machine.atLeast(7, 17);
  if (!full && machine.quirks.oldDeviceMode === 'no-menu') return {};
  return {
    '/system/device-mode': {
      readOnly: ['mode', 'container', ...SWITCHES],
      record: full ? deviceModeOf : shortRecord,
      commands: { update },
    },
  };
}
