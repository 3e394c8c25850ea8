import { type } from 'arktype';
import { readFlag } from '../values/scalars';
import { defineMenu } from './menu';

export const servers = defineMenu(
  '/ip/hotspot',
  type({ '.id': 'string', 'profile?': 'string', 'disabled?': 'string' }),
  (row) => ({ profile: row.profile ?? '', disabled: readFlag(row.disabled) }),
);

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
