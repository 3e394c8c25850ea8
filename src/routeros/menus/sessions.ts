import { type } from 'arktype';
import { readDuration } from '../values/duration';
import { readCount } from '../values/scalars';
import { defineMenu } from './menu';

export interface Session {
  /** May pass to the next client on the same address. */
  id: string;
  user: string;
  address: string;
  macAddress: string;
  uptime: number;
  /** Undefined when nothing limits it. */
  timeLeft: number | undefined;
  uploaded: number;
  downloaded: number;
  /** What each of its user's data limits had left at the login; 0 without that limit. */
  dataLimit: number;
  uploadLimit: number;
  downloadLimit: number;
}

export const sessions = defineMenu(
  '/ip/hotspot/active',
  type({
    '.id': 'string',
    'user?': 'string',
    'address?': 'string',
    'mac-address?': 'string',
    'uptime?': 'string',
    'session-time-left?': 'string',
    'bytes-in?': 'string',
    'bytes-out?': 'string',
    'limit-bytes-total?': 'string',
    'limit-bytes-in?': 'string',
    'limit-bytes-out?': 'string',
  }),
  (row): Session => ({
    id: row['.id'],
    user: row.user ?? '',
    address: row.address ?? '',
    macAddress: row['mac-address'] ?? '',
    uptime: readDuration(row.uptime ?? '0') ?? 0,
    timeLeft: readDuration(row['session-time-left'] ?? ''),
    // The router counts from its own side.
    uploaded: readCount(row['bytes-in']),
    downloaded: readCount(row['bytes-out']),
    dataLimit: readCount(row['limit-bytes-total']),
    uploadLimit: readCount(row['limit-bytes-in']),
    downloadLimit: readCount(row['limit-bytes-out']),
  }),
);
