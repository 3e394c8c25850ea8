import type { Machine } from '../machine';
import type { Menu } from '../menu';
import { SCRIPTS, USERS } from '../paths';
import type { Row } from '../table';
import { formatDuration } from '../time';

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

export function resourceMenu(machine: Machine): Menu {
  return {
    readOnly: [...Object.keys(RESOURCE), 'uptime', 'version', 'build-time', 'free-memory', 'free-hdd-space'],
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
  };
}
