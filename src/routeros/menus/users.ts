import { type } from 'arktype';
import type { Row } from '../command';
import { readDuration, writeDuration } from '../values/duration';
import { readCount, readFlag, writeFlag } from '../values/scalars';
import { defineMenu } from './menu';

/** Times are seconds, sizes are bytes, and a limit of 0 is no limit. */
export interface HotspotUser {
  id: string;
  name: string;
  /** A name, or an id such as `*4` once that profile has been deleted. */
  profile: string;
  comment: string;
  disabled: boolean;
  /** The router adds a running session to these three only at logout. */
  uptime: number;
  uploaded: number;
  downloaded: number;
  timeLimit: number;
  /** On both directions together. */
  dataLimit: number;
  uploadLimit: number;
  downloadLimit: number;
  /** A time came in a form that we do not know, so the figures cannot be trusted. */
  unreadable: boolean;
}

export interface UserDetail extends HotspotUser {
  /** Undefined when the account may not read passwords. */
  password: string | undefined;
  /** The one device that may use it; empty when any may. */
  macAddress: string;
  /** Empty for all servers. */
  server: string;
  /** The address that it always gets; empty for none. */
  address: string;
  /** Only exports and backups carry these two. */
  email?: string;
  routes?: string;
}

const PATH = '/ip/hotspot/user';
const ANY_DEVICE = '00:00:00:00:00:00';
const ANY_ADDRESS = '0.0.0.0';

/** The router keeps a row of its own for trial users' counters, which is nobody's voucher. */
export const isCustomer = ({ name }: Pick<HotspotUser, 'name'>): boolean => name !== 'default-trial';

// Each shape is made from plain fields, which takes a fraction of the time that combining shapes does.
const LISTED = {
  '.id': 'string',
  'name?': 'string',
  'profile?': 'string',
  'comment?': 'string',
  'disabled?': 'string',
  'uptime?': 'string',
  'bytes-in?': 'string',
  'bytes-out?': 'string',
  'limit-uptime?': 'string',
  'limit-bytes-total?': 'string',
  'limit-bytes-in?': 'string',
  'limit-bytes-out?': 'string',
} as const;

const listShape = type(LISTED);

function readUser(row: typeof listShape.infer): HotspotUser {
  const uptime = readDuration(row.uptime ?? '0');
  const timeLimit = readDuration(row['limit-uptime'] || '0');
  return {
    id: row['.id'],
    name: row.name ?? '',
    profile: row.profile ?? '',
    comment: row.comment ?? '',
    disabled: readFlag(row.disabled),
    uptime: uptime ?? 0,
    // The router counts from its own side.
    uploaded: readCount(row['bytes-in']),
    downloaded: readCount(row['bytes-out']),
    timeLimit: timeLimit ?? 0,
    dataLimit: readCount(row['limit-bytes-total']),
    uploadLimit: readCount(row['limit-bytes-in']),
    downloadLimit: readCount(row['limit-bytes-out']),
    unreadable: uptime === undefined || timeLimit === undefined,
  };
}

/** What a list needs. A router's work grows with each field asked for. */
export const users = defineMenu(PATH, listShape, readUser, isCustomer);

/** The cheapest way to learn which names are in use. */
export const userNames = defineMenu(PATH, type({ '.id': 'string', 'name?': 'string' }), (row) => ({
  id: row['.id'],
  name: row.name ?? '',
}));

export const userDetails = defineMenu(
  PATH,
  type({
    ...LISTED,
    'password?': 'string',
    'mac-address?': 'string',
    'server?': 'string',
    'address?': 'string',
    'email?': 'string',
    'routes?': 'string',
  }),
  (row): UserDetail => ({
    ...readUser(row),
    password: /^\*+$/.test(row.password ?? '*') ? undefined : row.password,
    macAddress: row['mac-address'] === ANY_DEVICE ? '' : (row['mac-address'] ?? ''),
    server: row.server === 'all' ? '' : (row.server ?? ''),
    address: row.address === ANY_ADDRESS ? '' : (row.address ?? ''),
    email: row.email,
    routes: row.routes,
  }),
  isCustomer,
);

export type UserFields = Partial<
  Omit<UserDetail, 'id' | 'uptime' | 'uploaded' | 'downloaded' | 'unreadable'>
>;

/** Arguments for `set`: only the fields given, with an empty one clearing its value. */
export function userChanges(fields: UserFields): Record<string, string> {
  const args: Record<string, string> = {};
  if (fields.name !== undefined) args.name = fields.name;
  if (fields.password !== undefined) args.password = fields.password;
  if (fields.profile !== undefined) args.profile = fields.profile;
  if (fields.comment !== undefined) args.comment = fields.comment;
  if (fields.disabled !== undefined) args.disabled = writeFlag(fields.disabled);
  if (fields.timeLimit !== undefined) args['limit-uptime'] = writeDuration(fields.timeLimit);
  if (fields.dataLimit !== undefined) args['limit-bytes-total'] = String(fields.dataLimit);
  if (fields.uploadLimit !== undefined) args['limit-bytes-in'] = String(fields.uploadLimit);
  if (fields.downloadLimit !== undefined) args['limit-bytes-out'] = String(fields.downloadLimit);
  if (fields.macAddress !== undefined) args['mac-address'] = fields.macAddress || ANY_DEVICE;
  if (fields.server !== undefined) args.server = fields.server || 'all';
  if (fields.address !== undefined) args.address = fields.address || ANY_ADDRESS;
  if (fields.email !== undefined) args.email = fields.email;
  if (fields.routes !== undefined) args.routes = fields.routes;
  return args;
}

/** The user once the router has taken these values. */
export function userAfter(user: HotspotUser, values: Row): HotspotUser {
  const { id, uptime, uploaded, downloaded, unreadable } = user;
  const counters = { uptime: `${uptime}`, 'bytes-in': `${uploaded}`, 'bytes-out': `${downloaded}` };
  return { ...readUser({ ...userChanges(user), ...counters, ...values, '.id': id }), unreadable };
}

/** Arguments for `add`, which leave out whatever is empty. */
export function newUserArgs(fields: UserFields): Record<string, string> {
  return userChanges(Object.fromEntries(Object.entries(fields).filter(([, value]) => value)));
}
