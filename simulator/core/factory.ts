import { POLICIES, policyList, saveAccount } from './accounts';
import type { Machine } from './machine';
import { staysDisabled } from './menus/hotspot-servers';
import { UNUSED } from './menus/hotspot-users';
import { listHotspotPackage } from './menus/packages';
import { addServices } from './menus/services';
import { SAMPLE_LOGIN } from './options';
import {
  CERTIFICATES,
  FILES,
  LOG,
  PACKAGES,
  PPP_PROFILES,
  PROFILES,
  SERVERS,
  SERVER_PROFILES,
  SERVICES,
  USERS,
} from './paths';
import { writeStockPages } from './stock-pages';
import type { Changes } from './table';

/** Empties every menu, then sets up what a router has after the hotspot wizard: no plans and no users. */
export function resetToFactory(machine: Machine): void {
  // A replacement router answers as the old one did.
  if (machine.table(SERVICES).size === 0) addServices(machine);
  for (const [menu, table] of machine.tables) {
    if (menu === SERVICES || menu === CERTIFICATES) continue;
    table.clear();
    table.nextId = 1;
  }
  machine.table(LOG).nextId = 0;
  machine.fullDisk = undefined;
  const add = (menu: string, values: Changes): void =>
    void machine.table(menu).add({ ...machine.menus.get(menu)?.defaults, ...values });

  const without = (...policies: string[]): string =>
    policyList(POLICIES.filter((each) => !policies.includes(each)));
  add('/user/group', { name: 'read', policy: without('ftp', 'write', 'policy') });
  add('/user/group', { name: 'write', policy: without('ftp', 'policy') });
  add('/user/group', { name: 'full', policy: without() });
  const { accounts, policies } = machine.options;
  for (const account of accounts ?? [
    { name: SAMPLE_LOGIN.username, password: SAMPLE_LOGIN.password, policies },
  ])
    saveAccount(machine, account);

  add(PACKAGES, { name: 'routeros', version: machine.version, disabled: 'false' });
  if (!machine.atLeast(7, 0)) listHotspotPackage(machine);

  const interfaces = { ether1: 'ether', ether2: 'ether', wlan1: 'wlan', bridge: 'bridge' };
  for (const [name, type] of Object.entries(interfaces))
    add('/interface', { name, type, 'mac-address': machine.random.mac() });
  add('/ip/address', { address: '10.5.50.1/16', network: '10.5.0.0', interface: 'bridge' });
  add('/interface/bridge', { name: 'bridge' });
  add('/interface/bridge/port', { bridge: 'bridge', interface: 'ether2' });
  const lease = { interface: 'ether1', address: '192.168.1.20/24' };
  add('/ip/dhcp-client', { ...lease, status: 'bound', gateway: '192.168.1.1' });
  add('/ip/address', { ...lease, network: '192.168.1.0', dynamic: 'true' });
  add('/ip/route', { 'dst-address': '0.0.0.0/0', gateway: '192.168.1.1', dynamic: 'true' });
  add('/ip/pool', { name: 'hs-pool', ranges: '10.5.50.2-10.5.255.254' });
  for (const topics of ['info', 'error', 'warning', 'critical'])
    add('/system/logging', { topics, default: 'true' });
  if (machine.quirks.health === 'rows' && machine.atLeast(7, 0)) {
    add('/system/health', { '.id': '*D', name: 'voltage', type: 'V', value: '23.8' });
    add('/system/health', { '.id': '*E', name: 'temperature', type: 'C', value: '39' });
  }

  if (machine.menus.has(PPP_PROFILES)) {
    add(PPP_PROFILES, { '.id': '*FFFFFFFE', name: 'default-encryption', default: 'true' });
    add(PPP_PROFILES, { '.id': '*0', name: 'default', default: 'true' });
    machine.table(PPP_PROFILES).nextId = 1;
  }

  const pages = { 'html-directory': machine.options.flash ? 'flash/hotspot' : 'hotspot' };
  if (machine.options.flash) machine.table(FILES).add({ name: 'flash', type: 'disk' });
  writeStockPages(machine, pages['html-directory']);
  add(SERVER_PROFILES, { '.id': '*0', name: 'default', default: 'true', ...pages });
  add(SERVER_PROFILES, {
    name: 'hsprof1',
    'dns-name': 'wifi.example',
    'hotspot-address': '10.5.50.1',
    'login-by': 'cookie,http-chap,http-pap',
    ...pages,
  });
  add(SERVERS, {
    name: 'hotspot1',
    interface: 'bridge',
    'address-pool': 'hs-pool',
    profile: 'hsprof1',
    disabled: String(staysDisabled(machine)),
  });
  add(PROFILES, { '.id': '*0', name: 'default', default: 'true' });
  add(USERS, {
    '.id': '*0',
    name: 'default-trial',
    profile: undefined,
    ...UNUSED,
    comment: 'counters and limits for trial users',
    default: 'true',
  });
}
