import { type } from 'arktype';
import { readDuration } from '../values/duration';
import { readFlag } from '../values/scalars';
import { defineMenu } from './menu';

/** A device that the hotspot has seen on its network. */
export interface Host {
  id: string;
  macAddress: string;
  address: string;
  state: 'online' | 'bypassed' | 'waiting';
}

export const hosts = defineMenu(
  '/ip/hotspot/host',
  type({
    '.id': 'string',
    'mac-address?': 'string',
    'address?': 'string',
    'authorized?': 'string',
    'bypassed?': 'string',
  }),
  (row): Host => ({
    id: row['.id'],
    macAddress: row['mac-address'] ?? '',
    address: row.address ?? '',
    state: readFlag(row.bypassed) ? 'bypassed' : readFlag(row.authorized) ? 'online' : 'waiting',
  }),
);

/** Logs a device in again without asking for its code. */
export interface Cookie {
  id: string;
  user: string;
  macAddress: string;
  expiresIn: number | undefined;
}

export const cookies = defineMenu(
  '/ip/hotspot/cookie',
  type({ '.id': 'string', 'user?': 'string', 'mac-address?': 'string', 'expires-in?': 'string' }),
  (row): Cookie => ({
    id: row['.id'],
    user: row.user ?? '',
    macAddress: row['mac-address'] ?? '',
    expiresIn: readDuration(row['expires-in'] ?? ''),
  }),
);

export interface Lease {
  id: string;
  macAddress: string;
  address: string;
  /** The operator's comment, or else what the device calls itself. May be empty. */
  name: string;
  inUse: boolean;
}

export const leases = defineMenu(
  '/ip/dhcp-server/lease',
  type({
    '.id': 'string',
    'mac-address?': 'string',
    'address?': 'string',
    'host-name?': 'string',
    'comment?': 'string',
    'status?': 'string',
  }),
  (row): Lease => ({
    id: row['.id'],
    macAddress: row['mac-address'] ?? '',
    address: row.address ?? '',
    name: row.comment || (row['host-name'] ?? ''),
    inUse: row.status === 'bound',
  }),
);

/** A rule for a device or for addresses. Whichever it does not name is empty. */
export interface Binding {
  id: string;
  macAddress: string;
  address: string;
  type: 'regular' | 'bypassed' | 'blocked';
  comment: string;
  disabled: boolean;
}

export const bindings = defineMenu(
  '/ip/hotspot/ip-binding',
  type({
    '.id': 'string',
    'mac-address?': 'string',
    'address?': 'string',
    'type?': 'string',
    'comment?': 'string',
    'disabled?': 'string',
  }),
  (row): Binding => ({
    id: row['.id'],
    macAddress: row['mac-address'] ?? '',
    address: row.address ?? '',
    type: row.type === 'bypassed' || row.type === 'blocked' ? row.type : 'regular',
    comment: row.comment ?? '',
    disabled: readFlag(row.disabled),
  }),
);
