import { type } from 'arktype';
import { readDuration } from '../values/duration';
import { readCount, readFlag } from '../values/scalars';
import { readWallTime, type WallTime } from '../values/wall-time';
import { interfaces } from './interfaces';
import { defineMenu } from './menu';

// VPN accounts share all of these menus with PPPoE customers.

export const VPN_SERVICES = ['async', 'l2tp', 'ovpn', 'pptp', 'sstp'];

export interface Secret {
  id: string;
  name: string;
  profile: string;
  comment: string;
  disabled: boolean;
  /** `any`, `pppoe`, or one of `VPN_SERVICES`. */
  service: string;
}

export interface SecretDetail extends Secret {
  /** Undefined when the account may not read passwords. */
  password: string | undefined;
  lastLoggedOut: WallTime | undefined;
  /** The router's word, such as `peer-request`. */
  lastReason: string;
  /** A MAC address after PPPoE, and an IP address after a VPN. */
  lastCaller: string;
  /** Its device lock, fixed addresses and routes, in the router's own words. */
  settings: Record<string, string>;
}

const filled = (row: Record<string, string | undefined>, names: readonly string[]): Record<string, string> =>
  Object.fromEntries(names.flatMap((name) => (row[name] ? [[name, row[name]]] : [])));

const LISTED = {
  '.id': 'string',
  'name?': 'string',
  'profile?': 'string',
  'comment?': 'string',
  'disabled?': 'string',
  'service?': 'string',
} as const;

const listShape = type(LISTED);

const readSecret = (row: typeof listShape.infer): Secret => ({
  id: row['.id'],
  name: row.name ?? '',
  profile: row.profile ?? '',
  comment: row.comment ?? '',
  disabled: readFlag(row.disabled),
  service: row.service ?? 'any',
});

const mayUsePppoe = ({ service }: Secret): boolean => !VPN_SERVICES.includes(service);

export const secrets = defineMenu('/ppp/secret', listShape, readSecret, mayUsePppoe);

export const secretDetails = defineMenu(
  secrets.path,
  type({
    ...LISTED,
    'password?': 'string',
    'last-logged-out?': 'string',
    'last-disconnect-reason?': 'string',
    'last-caller-id?': 'string',
    'caller-id?': 'string',
    'local-address?': 'string',
    'remote-address?': 'string',
    'routes?': 'string',
  }),
  (row): SecretDetail => {
    const [date = '', time = ''] = row['last-logged-out']?.split(' ') ?? [];
    return {
      ...readSecret(row),
      password: /^\*+$/.test(row.password ?? '*') ? undefined : row.password,
      // "Never" is printed as a moment in 1970.
      lastLoggedOut: date.includes('1970') ? undefined : readWallTime(date, time),
      lastReason: row['last-disconnect-reason'] ?? '',
      lastCaller: row['last-caller-id'] ?? '',
      settings: filled(row, ['caller-id', 'local-address', 'remote-address', 'routes']),
    };
  },
  mayUsePppoe,
);

export const secretProfiles = defineMenu(secrets.path, type({ 'profile?': 'string' }), (row) => row.profile);

export interface PppProfile {
  id: string;
  name: string;
  rateLimit: string;
  comment: string;
  /** Where its customers' addresses come from: a pool's name, or one address. */
  addressPool: string;
  /** What else a customer needs to get online, in the router's own words. */
  settings: Record<string, string>;
}

export const pppProfiles = defineMenu(
  '/ppp/profile',
  type({
    '.id': 'string',
    'name?': 'string',
    'rate-limit?': 'string',
    'comment?': 'string',
    'remote-address?': 'string',
    'local-address?': 'string',
    'dns-server?': 'string',
    'only-one?': 'string',
    'address-list?': 'string',
  }),
  (row): PppProfile => ({
    id: row['.id'],
    name: row.name ?? '',
    rateLimit: row['rate-limit'] ?? '',
    comment: row.comment ?? '',
    addressPool: row['remote-address'] ?? '',
    settings: filled(row, ['local-address', 'dns-server', 'only-one', 'address-list']),
  }),
);

export const pppConnections = defineMenu(
  '/ppp/active',
  type({
    '.id': 'string',
    'name?': 'string',
    'service?': 'string',
    'address?': 'string',
    'uptime?': 'string',
  }),
  (row) => ({
    id: row['.id'],
    name: row.name ?? '',
    service: row.service ?? '',
    address: row.address ?? '',
    uptime: readDuration(row.uptime ?? '0') ?? 0,
  }),
);

/** A connection's traffic is on the interface that the router makes for it, and counted from the router's side. */
export const linkTraffic = defineMenu(
  interfaces.path,
  type({ 'rx-byte?': 'string', 'tx-byte?': 'string' }),
  (row) => ({ uploaded: readCount(row['rx-byte']), downloaded: readCount(row['tx-byte']) }),
);

export const pppoeServers = defineMenu(
  '/interface/pppoe-server/server',
  type({ '.id': 'string', 'default-profile?': 'string' }),
  (row) => ({ defaultProfile: row['default-profile'] ?? 'default' }),
);
