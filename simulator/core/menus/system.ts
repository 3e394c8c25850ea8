import { LOG_LEVELS } from '../../scripting';
import * as field from '../fields';
import { writeLog } from '../log';
import type { Machine } from '../machine';
import type { Command, Menu } from '../menu';
import { LOG } from '../paths';
import { restart } from '../power';
import { installScheduledPackages } from './packages';
import { resourceMenu } from './resource';

const logCommand = (level: string): Command => ({
  policy: 'write',
  parameters: ['message'],
  run: (machine, { args }) => void writeLog(machine, `script,${level}`, args.message ?? ''),
});

const reboot: Command = {
  policy: 'reboot',
  parameters: [],
  run(machine) {
    // Later versions install only through `apply-changes`.
    if (!machine.atLeast(7, 18)) installScheduledPackages(machine);
    return void restart(machine, true);
  },
};

export function systemMenus(machine: Machine): Record<string, Menu> {
  const flatHealth =
    machine.quirks.health === 'flat' || (machine.quirks.health === 'rows' && !machine.atLeast(7, 0));
  return {
    '/system': {
      commands: { reboot },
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
    [LOG]: {
      readOnly: ['time', 'topics', 'message', 'buffer', 'extra-info'],
      commands: Object.fromEntries(LOG_LEVELS.map((level) => [level, logCommand(level)])),
    },
  };
}
