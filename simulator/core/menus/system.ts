import { LOG_LEVELS } from '../../scripting';
import * as field from '../fields';
import { writeLog } from '../log';
import type { Machine } from '../machine';
import type { Command, Menu } from '../menu';
import { LOG } from '../paths';
import { restart } from '../power';
import type { Row } from '../table';
import { resourceMenu } from './resource';

function deviceMode(machine: Machine): Record<string, Menu> {
  const { deviceMode: mode = 'advanced' } = machine.options;
  const full = machine.atLeast(7, 17);
  if (!full && machine.quirks.oldDeviceMode === 'no-menu') return {};
  const features = {
    scheduler: String(mode !== 'home'),
    hotspot: String(mode === 'advanced'),
    fetch: 'true',
  };
  const shown: Row = full
    ? { mode, ...features }
    : { mode: mode === 'advanced' ? 'enterprise' : mode, container: 'false' };
  return { '/system/device-mode': { readOnly: Object.keys(shown), record: () => shown } };
}

const logCommand = (level: string): Command => ({
  policy: 'write',
  parameters: ['message'],
  run: (machine, { args }) => void writeLog(machine, `script,${level}`, args.message ?? ''),
});

export function systemMenus(machine: Machine): Record<string, Menu> {
  const flatHealth =
    machine.quirks.health === 'flat' || (machine.quirks.health === 'rows' && !machine.atLeast(7, 0));
  return {
    '/system': {
      commands: { reboot: { policy: 'reboot', parameters: [], run: () => void restart(machine, true) } },
    },
    '/system/resource': resourceMenu(machine),
    '/system/identity': {
      noun: 'system identity',
      fields: { name: field.text },
      defaults: { name: machine.options.identity ?? 'MikroTik' },
      record: (_, stored) => stored,
    },
    '/system/health': flatHealth
      ? {
          readOnly: ['voltage', 'temperature'],
          defaults: { voltage: '23.8', temperature: '39' },
          record: (_, stored) => stored,
        }
      : { readOnly: ['name', 'value', 'type'] },
    '/system/logging': {
      noun: 'log rule',
      fields: {
        topics: field.text,
        action: field.oneOf('memory', 'disk', 'echo', 'remote'),
        prefix: field.text,
        disabled: field.flag,
      },
      defaults: { action: 'memory', prefix: '', invalid: 'false', disabled: 'false' },
    },
    ...deviceMode(machine),
    [LOG]: {
      readOnly: ['time', 'topics', 'message', 'buffer', 'extra-info'],
      commands: Object.fromEntries(LOG_LEVELS.map((level) => [level, logCommand(level)])),
    },
  };
}
