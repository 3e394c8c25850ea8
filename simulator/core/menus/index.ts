import type { Machine } from '../machine';
import type { Menu } from '../menu';
import { accountMenus } from './accounts';
import { bridgeMenus } from './bridges';
import { clockMenus } from './clock';
import { deviceModeMenus } from './device-mode';
import { dhcpMenus } from './dhcp';
import { fileMenus } from './files';
import { firewallMenus } from './firewall';
import { hotspotDeviceMenus } from './hotspot-devices';
import { hotspotServerMenus } from './hotspot-servers';
import { hotspotUserMenus } from './hotspot-users';
import { networkMenus } from './network';
import { packageMenus } from './packages';
import { pppMenus } from './ppp';
import { radioMenus } from './radios';
import { scriptMenus } from './scripts';
import { serviceMenus } from './services';
import { systemMenus } from './system';
import { walledGardenMenus } from './walled-garden';

/** Every menu that a router of this version and these quirks has, by path. */
export function menusOf(machine: Machine): Record<string, Menu> {
  return {
    ...hotspotUserMenus(machine),
    ...hotspotDeviceMenus,
    ...hotspotServerMenus,
    ...walledGardenMenus,
    ...networkMenus,
    ...bridgeMenus,
    ...dhcpMenus,
    ...radioMenus(machine),
    ...pppMenus(machine),
    ...firewallMenus(machine),
    ...accountMenus,
    ...serviceMenus,
    ...deviceModeMenus(machine),
    ...packageMenus(machine),
    ...fileMenus(machine),
    ...systemMenus(machine),
    ...clockMenus(machine),
    ...scriptMenus(machine),
  };
}
