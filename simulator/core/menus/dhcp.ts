import * as field from '../fields';
import type { Menu } from '../menu';
import { INTERFACES } from '../paths';
import { Trap } from '../trap';

const SERVERS = '/ip/dhcp-server';
const NETWORKS = '/ip/dhcp-server/network';

export const dhcpMenus: Record<string, Menu> = {
  [SERVERS]: {
    noun: 'dhcp server',
    duplicate: 'failure: server with such name already exists',
    fields: {
      name: field.requiredText,
      interface: field.reference(INTERFACES),
      'address-pool': field.or('static-only', field.reference('/ip/pool')),
      'lease-time': field.duration,
      disabled: field.flag,
    },
    // Exports spell out `disabled=no`.
    defaults: { 'address-pool': 'static-only', 'lease-time': '30m', disabled: 'true' },
    beforeSave(machine, changes, row) {
      const others = machine.table(SERVERS).all();
      if (others.some((other) => other !== row && other.interface === changes.interface))
        throw new Trap('failure: server or relay with such interface already exists');
    },
  },
  [NETWORKS]: {
    noun: 'dhcp network',
    key: 'address',
    fields: { address: field.address, gateway: field.address, ...field.texts('dns-server comment') },
    beforeSave(machine, { address = '' }, row) {
      const same = machine.table(NETWORKS).named(address);
      if (same.some((other) => other !== row)) throw new Trap('failure: such network already exists');
    },
  },
  '/ip/dhcp-client': {
    noun: 'dhcp client',
    fields: { interface: field.reference(INTERFACES), ...field.common },
    readOnly: ['status', 'address', 'gateway'],
    defaults: { disabled: 'false' },
  },
};
