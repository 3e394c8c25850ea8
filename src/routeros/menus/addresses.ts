import { type } from 'arktype';
import ipaddr from 'ipaddr.js';
import { readFlag } from '../values/scalars';
import { defineMenu } from './menu';

export const addresses = defineMenu(
  '/ip/address',
  type({ 'address?': 'string', 'interface?': 'string' }),
  (row) => ({ network: row.address ?? '', interfaceName: row.interface ?? '' }),
);

export const routes = defineMenu(
  '/ip/route',
  type({ 'dst-address?': 'string', 'active?': 'string' }),
  (row) => ({
    to: row['dst-address'] ?? '',
    active: readFlag(row.active),
  }),
);

/** Whether two IPv4 networks, or addresses, have any address in common. */
export function overlap(...pair: [string, string]): boolean {
  const { IPv4 } = ipaddr;
  const [one, other] = pair
    .map((text) => (text.includes('/') ? text : `${text}/32`))
    .flatMap((text) => (IPv4.isValidCIDR(text) ? [IPv4.parseCIDR(text)] : []));
  return !!one && !!other && one[0].match(other[0], Math.min(one[1], other[1]));
}

/** Lists only the prefixes that are handed out to the devices on an interface. */
export const ipv6Prefixes = defineMenu(
  '/ipv6/address',
  type({ 'interface?': 'string', 'advertise?': 'string', 'disabled?': 'string', 'invalid?': 'string' }),
  (row) => ({
    interfaceName: row.interface ?? '',
    handedOut: readFlag(row.advertise) && !readFlag(row.disabled) && !readFlag(row.invalid),
  }),
  ({ handedOut }) => handedOut,
);

export const routesIpv6 = defineMenu(
  '/ipv6/settings',
  type({ 'forward?': 'string', 'disable-ipv6?': 'string' }),
  (row) => readFlag(row.forward ?? 'true') && !readFlag(row['disable-ipv6']),
);

/** Where the router's own accounts, this app's among them, are logged in from. */
export const loginAddresses = defineMenu(
  '/user/active',
  type({ 'address?': 'string' }),
  (row) => row.address ?? '',
  Boolean,
);
