import { type } from 'arktype';
import { readFlag } from '../values/scalars';
import { defineMenu } from './menu';

/** Each of the three NTP clients keeps its servers in fields of its own. */
export const ntpSettings = defineMenu(
  '/system/ntp/client',
  type({
    'enabled?': 'string',
    'status?': 'string',
    'servers?': 'string',
    'server-dns-names?': 'string',
    'primary-ntp?': 'string',
  }),
  (row) => ({
    enabled: readFlag(row.enabled),
    hasServers: [row.servers, row['server-dns-names'], row['primary-ntp']].some(
      (servers) => servers && servers !== '0.0.0.0',
    ),
    /** On RouterOS 6, only the client of the separate ntp package has one. */
    hasStatus: row.status !== undefined,
  }),
);
