import * as field from '../fields';
import type { Machine } from '../machine';
import type { Menu } from '../menu';
import { ACTIVE, BINDINGS, COOKIES, HOSTS } from '../paths';
import { addRow, rowAt } from '../rows';
import { disconnect, endSession, sessionsOnDevice } from '../sessions';
import type { Row } from '../table';

const TRAFFIC = 'uptime idle-time idle-timeout keepalive-timeout bytes-in bytes-out packets-in packets-out';

function endSessionsOnDevice(machine: Machine, device: Row): void {
  for (const session of sessionsOnDevice(machine, device['mac-address']))
    endSession(machine, session, 'admin reset');
}

export const hotspotDeviceMenus: Record<string, Menu> = {
  [ACTIVE]: {
    key: 'user',
    verbs: ['remove'],
    readOnly:
      `server user domain address mac-address login-by session-time-left ${TRAFFIC} limit-bytes-in limit-bytes-out limit-bytes-total radius blocked comment`.split(
        ' ',
      ),
    beforeRemove: disconnect,
  },
  [HOSTS]: {
    key: 'mac-address',
    verbs: ['remove'],
    readOnly:
      `mac-address address to-address server bridge-port host-dead-time ${TRAFFIC} found-by comment authorized bypassed dynamic static DHCP`.split(
        ' ',
      ),
    beforeRemove: endSessionsOnDevice,
    commands: {
      'make-binding': {
        policy: 'write',
        parameters: ['.id', 'numbers', 'type', 'comment'],
        run(machine, { args: { '.id': id, numbers, ...values } }, caller) {
          const {
            'mac-address': mac = '',
            address = '',
            server = 'all',
          } = rowAt(machine, HOSTS, id ?? numbers ?? '');
          addRow(
            machine,
            BINDINGS,
            { 'mac-address': mac, address, 'to-address': address, server, ...values },
            caller,
          );
          return undefined;
        },
      },
    },
  },
  [BINDINGS]: {
    noun: 'hotspot ip binding',
    key: 'mac-address',
    fields: {
      'mac-address': field.mac,
      address: field.address,
      'to-address': field.address,
      server: field.server,
      type: field.unsetBy(['regular'], field.oneOf('bypassed', 'blocked')),
      ...field.common,
    },
    readOnly: ['bypassed', 'blocked'],
    defaults: { disabled: 'false' },
    view: (_, row) => (row.type ? { ...row, [row.type]: 'true' } : row),
    afterSave(machine, binding) {
      if (binding.type && binding.disabled !== 'true') endSessionsOnDevice(machine, binding);
    },
  },
  [COOKIES]: {
    key: 'mac-address',
    verbs: ['remove'],
    readOnly: ['user', 'domain', 'mac-address', 'expires-in', 'mac-cookie'],
  },
};
