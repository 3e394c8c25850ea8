import * as field from '../fields';
import { writeLog } from '../log';
import type { Command, Machine, Menu } from '../machine';
import { LOG, SCRIPTS, USERS } from '../paths';
import { restart } from '../power';
import type { Row } from '../table';
import { formatDuration, parseWall, timeOfDay } from '../time';

const MB = 1_048_576;

function resource(machine: Machine, stored: Row): Row {
  const { random, version } = machine;
  // Never the same load twice running, so that a screen can be seen to refresh.
  const load = 3 + ((Number(stored['cpu-load']) - 3 + random.between(1, 9)) % 24);
  machine.settings('/system/resource')['cpu-load'] = String(load);
  const rows = machine.table(USERS).size + machine.table(SCRIPTS).size;
  return {
    ...stored,
    uptime: formatDuration(machine.elapsed - machine.bootedAt),
    version: `${version} (${version.includes('beta') ? 'development' : 'stable'})`,
    'build-time': machine.dateTime(1_783_069_688),
    'cpu-load': String(load),
    'free-memory': String(168 * MB + random.between(0, 2000) * 4096),
    'free-hdd-space': String(machine.fullDisk ? 0 : Math.max(MB, 96 * MB - rows * 400)),
  };
}

const RESOURCE = {
  'board-name': 'hAP ax^2',
  platform: 'MikroTik',
  'architecture-name': 'arm64',
  cpu: 'ARM64',
  'cpu-count': '4',
  'cpu-load': '7',
  'total-memory': String(256 * MB),
  'total-hdd-space': String(128 * MB),
  'write-sect-since-reboot': '10896',
  'write-sect-total': '482113',
};

const clock: Menu = {
  noun: 'system time',
  fields: {
    date: field.text,
    time: field.text,
    'time-zone-name': field.text,
    'time-zone-autodetect': field.flag,
  },
  readOnly: ['gmt-offset', 'dst-active'],
  defaults: { 'time-zone-autodetect': 'true', 'time-zone-name': 'manual', 'dst-active': 'false' },
  record: (machine, stored) => ({
    ...stored,
    date: machine.date(),
    time: timeOfDay(machine.wall),
    'gmt-offset': (machine.gmtOffset < 0 ? '-' : '+') + timeOfDay(Math.abs(machine.gmtOffset)).slice(0, 5),
  }),
  beforeSave(machine, { date = machine.date(), time = timeOfDay(machine.wall) }) {
    const wall = parseWall(`${date} ${time}`);
    if (wall === undefined) throw field.invalid('date');
    machine.clockError += wall - machine.wall;
  },
};

function ntpClient(machine: Machine): Menu {
  const hasStatus = machine.atLeast(7, 0);
  return {
    noun: 'ntp client settings',
    fields: {
      enabled: field.flag,
      mode: field.text,
      ...field.texts(hasStatus ? 'servers' : 'primary-ntp secondary-ntp server-dns-names'),
    },
    readOnly: [hasStatus ? 'status' : 'last-adjustment'],
    defaults: { enabled: 'true', mode: 'unicast' },
    record({ synchronised }, stored) {
      const enabled = stored.enabled === 'true';
      if (hasStatus)
        return { ...stored, status: enabled ? (synchronised ? 'synchronized' : 'waiting') : 'stopped' };
      return enabled && synchronised ? { ...stored, 'last-adjustment': '12ms' } : stored;
    },
  };
}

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
    '/system/resource': {
      readOnly: [
        ...Object.keys(RESOURCE),
        'uptime',
        'version',
        'build-time',
        'free-memory',
        'free-hdd-space',
      ],
      defaults: machine.atLeast(7, 0)
        ? RESOURCE
        : {
            ...RESOURCE,
            'board-name': 'hAP ac^2',
            'architecture-name': 'arm',
            cpu: 'ARMv7',
            'cpu-frequency': '716',
          },
      record: resource,
    },
    '/system/identity': {
      noun: 'system identity',
      fields: { name: field.text },
      defaults: { name: machine.options.identity ?? 'MikroTik' },
      record: (_, stored) => stored,
    },
    '/system/clock': clock,
    '/system/ntp/client': ntpClient(machine),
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
      commands: Object.fromEntries(
        ['debug', 'info', 'warning', 'error'].map((level) => [level, logCommand(level)]),
      ),
    },
  };
}
