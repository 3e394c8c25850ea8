import { type } from 'arktype';
import type { Run } from '../command';
import { readFlag } from '../values/scalars';
import { defineMenu, ifAvailable } from './menu';

export const servers = defineMenu(
  '/ip/hotspot',
  type({ '.id': 'string', 'profile?': 'string', 'disabled?': 'string' }),
  (row) => ({ profile: row.profile ?? '', disabled: readFlag(row.disabled) }),
);

const serverNames = defineMenu(servers.path, type({ 'name?': 'string' }), (row) => row.name ?? '');

/** Undefined where the router will not list them. */
export async function readServerNames(run: Run): Promise<Set<string> | undefined> {
  const names = await ifAvailable(serverNames.list(run));
  return names && new Set(names);
}

export const serverProfiles = defineMenu(
  '/ip/hotspot/profile',
  type({
    '.id': 'string',
    'name?': 'string',
    'dns-name?': 'string',
    'hotspot-address?': 'string',
    'login-by?': 'string',
  }),
  (row) => ({
    name: row.name ?? '',
    /** Where the login page is; empty when the router does not say. */
    host: row['dns-name'] || (row['hotspot-address'] === '0.0.0.0' ? '' : (row['hotspot-address'] ?? '')),
    loginMethods: row['login-by']?.split(',') ?? [],
  }),
);
