import * as field from '../fields';
import type { Machine } from '../machine';
import type { Menu } from '../menu';
import { exitOf } from '../packets';
import { LEASES, ROUTES } from '../paths';
import type { Row } from '../table';

function traffic(machine: Machine, name: string): Row {
  const { running, name: exact = '' } =
    machine.table('/interface').find(field.reference('/interface')(name, 'interface', machine) ?? '') ??
    ({} as Row);
  const load = running === 'true' ? machine.sessions.size + 1 : 0;
  const download = load * machine.random.between(350_000, 900_000);
  const upload = load * machine.random.between(40_000, 160_000);
  // The uplink receives what customers download; the other interfaces send it.
  const [rx, tx] = exact === 'ether1' ? [download, upload] : [upload, download];
  return {
    name: exact,
    'rx-packets-per-second': String(Math.round(rx / 8800)),
    'rx-bits-per-second': String(rx),
    'rx-drops-per-second': '0',
    'rx-errors-per-second': '0',
    'tx-packets-per-second': String(Math.round(tx / 8800)),
    'tx-bits-per-second': String(tx),
    'tx-drops-per-second': '0',
    'tx-errors-per-second': '0',
  };
}

export const networkMenus: Record<string, Menu> = {
  '/interface': {
    noun: 'device',
    verbs: ['set', 'enable', 'disable'],
    fields: { name: field.requiredText, mtu: field.wholeNumber, ...field.common },
    readOnly: ['type', 'running', 'mac-address', 'default-name', 'dynamic', 'rx-byte', 'tx-byte'],
    defaults: { mtu: '1500', running: 'true', disabled: 'false' },
    commands: {
      'monitor-traffic': {
        policy: 'read',
        parameters: ['interface', 'once'],
        run: (machine, { args }) => ({
          rows: (args.interface ?? '').split(',').map((name) => traffic(machine, name)),
        }),
      },
    },
  },
  '/ip/address': {
    noun: 'address',
    fields: {
      address: field.address,
      network: field.address,
      interface: field.reference('/interface'),
      ...field.common,
    },
    defaults: { dynamic: 'false', invalid: 'false', disabled: 'false' },
  },
  [ROUTES]: {
    noun: 'route',
    fields: { 'dst-address': field.text, gateway: field.text, ...field.common },
    readOnly: ['active', 'dynamic'],
    defaults: { dynamic: 'false', disabled: 'false' },
    view: (machine, row) => ({ ...row, active: String(row.disabled !== 'true' && !!exitOf(machine, row)) }),
  },
  '/ip/pool': {
    noun: 'pool',
    duplicate: 'failure: pool with such name exists',
    fields: { name: field.requiredText, ...field.texts('ranges next-pool comment') },
  },
  '/queue/simple': {
    noun: 'simple queue',
    duplicate: 'failure: already have such name',
    fields: { name: field.requiredText, ...field.texts('target max-limit parent'), ...field.common },
    readOnly: ['dynamic', 'invalid'],
    defaults: { parent: 'none', dynamic: 'false', invalid: 'false', disabled: 'false' },
  },
  [LEASES]: {
    noun: 'dhcp lease',
    key: 'mac-address',
    fields: { address: field.address, 'mac-address': field.mac, server: field.text, ...field.common },
    readOnly:
      'active-address active-mac-address host-name status expires-after last-seen dynamic blocked'.split(' '),
    defaults: {
      status: 'waiting',
      'last-seen': 'never',
      dynamic: 'false',
      blocked: 'false',
      disabled: 'false',
    },
  },
  '/ip/cloud': {
    noun: 'cloud settings',
    fields: { 'ddns-enabled': field.text, 'update-time': field.flag },
    readOnly: ['public-address'],
    defaults: { 'ddns-enabled': 'false', 'update-time': 'true' },
    record: (machine, stored) =>
      stored['update-time'] === 'true' && machine.synchronised
        ? { ...stored, 'public-address': '203.0.113.10' }
        : stored,
  },
};
