import * as field from '../fields';
import type { Machine } from '../machine';
import type { Menu } from '../menu';
import { parseWall, timeOfDay, toWall } from '../time';

/** A named zone's offset at the router's present time. It is not looked up again as that time passes. */
function offsetOf(timeZone: string, { wall, gmtOffset }: Machine): number {
  const instant = wall - gmtOffset;
  try {
    return toWall(new Date(instant * 1000).toLocaleString('sv', { timeZone })) - instant;
  } catch {
    throw field.invalid('time-zone-name');
  }
}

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
  beforeSave(machine, changes) {
    const zone = changes['time-zone-name'];
    if (zone && zone !== 'manual') machine.changeZone(offsetOf(zone, machine));
    const { date = machine.date(), time = timeOfDay(machine.wall) } = changes;
    const wall = parseWall(`${date} ${time}`);
    if (wall === undefined) throw field.invalid('date');
    machine.clockError += wall - machine.wall;
  },
};

function ntpClient(machine: Machine): Menu {
  const hasStatus = machine.atLeast(7, 0);
  const serverFields = hasStatus ? 'servers' : 'primary-ntp secondary-ntp server-dns-names';
  return {
    noun: 'ntp client settings',
    fields: {
      enabled: field.flag,
      mode: field.text,
      ...field.texts(serverFields),
    },
    readOnly: [hasStatus ? 'status' : 'last-adjustment'],
    defaults: {
      enabled: 'true',
      mode: 'unicast',
      [hasStatus ? 'servers' : 'server-dns-names']: 'ntp.example',
    },
    record(machine, stored) {
      const synchronised = machine.synchronised && serverFields.split(' ').some((name) => stored[name]);
      const enabled = stored.enabled === 'true';
      if (hasStatus)
        return { ...stored, status: enabled ? (synchronised ? 'synchronized' : 'waiting') : 'stopped' };
      return enabled && synchronised ? { ...stored, 'last-adjustment': '12ms' } : stored;
    },
  };
}

export function clockMenus(machine: Machine): Record<string, Menu> {
  return { '/system/clock': clock, '/system/ntp/client': ntpClient(machine) };
}
