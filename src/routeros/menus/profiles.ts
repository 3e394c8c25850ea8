import { type } from 'arktype';
import { readDuration, writeDuration } from '../values/duration';
import { readCount, readFlag } from '../values/scalars';
import { defineMenu } from './menu';

export interface Profile {
  id: string;
  name: string;
  /** As the router has it: `upload/download`, then any burst settings. Empty for none. */
  rateLimit: string;
  sharedUsers: number | 'unlimited';
  /** Seconds; 0 for none. */
  sessionTimeout: number;
  /** Where its customers' addresses come from; empty for the server's own. */
  addressPool: string;
  /** The simple queue that its customers' queues go under; empty for none. */
  parentQueue: string;
  onLogin: string;
  isDefault: boolean;
}

const NONE = 'none';

const readChoice = (text = NONE): string => (text === NONE ? '' : text);

export const profiles = defineMenu(
  '/ip/hotspot/user/profile',
  type({
    '.id': 'string',
    'name?': 'string',
    'rate-limit?': 'string',
    'shared-users?': 'string',
    'session-timeout?': 'string',
    'address-pool?': 'string',
    'parent-queue?': 'string',
    'on-login?': 'string',
    'default?': 'string',
  }),
  (row): Profile => ({
    id: row['.id'],
    name: row.name ?? '',
    rateLimit: row['rate-limit'] ?? '',
    sharedUsers: row['shared-users'] === 'unlimited' ? 'unlimited' : readCount(row['shared-users'] ?? '1'),
    sessionTimeout: readDuration(row['session-timeout'] ?? '0') ?? 0,
    addressPool: readChoice(row['address-pool']),
    parentQueue: readChoice(row['parent-queue']),
    onLogin: row['on-login'] ?? '',
    isDefault: readFlag(row.default),
  }),
);

export type ProfileFields = Partial<Omit<Profile, 'id' | 'isDefault'>> & {
  /** Settings that no form shows, in the router's own words. */
  others?: Record<string, string>;
};

/** Arguments for `set`: only the fields given, with an empty one clearing its value. */
export function profileChanges(fields: ProfileFields): Record<string, string> {
  const args: Record<string, string> = { ...fields.others };
  if (fields.name !== undefined) args.name = fields.name;
  if (fields.rateLimit !== undefined) args['rate-limit'] = fields.rateLimit;
  if (fields.sharedUsers !== undefined) args['shared-users'] = String(fields.sharedUsers);
  if (fields.sessionTimeout !== undefined) args['session-timeout'] = writeDuration(fields.sessionTimeout);
  if (fields.addressPool !== undefined) args['address-pool'] = fields.addressPool || NONE;
  if (fields.parentQueue !== undefined) args['parent-queue'] = fields.parentQueue || NONE;
  if (fields.onLogin !== undefined) args['on-login'] = fields.onLogin;
  return args;
}

/** Arguments for `add`, which leave out whatever is empty. */
export function newProfileArgs(fields: ProfileFields): Record<string, string> {
  return profileChanges(Object.fromEntries(Object.entries(fields).filter(([, value]) => value)));
}
