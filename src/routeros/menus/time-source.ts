import { type } from 'arktype';
import type { Run } from '../command';
import { readFlag } from '../values/scalars';
import { defineMenu, ifAvailable } from './menu';

// RouterOS 6 has no status, and shows its last adjustment only once it is synchronised.
const ntpClient = defineMenu(
  '/system/ntp/client',
  type({ 'enabled?': 'string', 'status?': 'string', 'last-adjustment?': 'string' }),
  (row) => ({
    enabled: readFlag(row.enabled),
    synchronised: row.status ? row.status === 'synchronized' : Boolean(row['last-adjustment']),
  }),
);

// It also shows its address for DDNS alone, which sets no clock.
const cloudAnswered = defineMenu(
  '/ip/cloud',
  type({ 'update-time?': 'string', 'public-address?': 'string' }),
  (row) => readFlag(row['update-time']) && Boolean(row['public-address']),
);

export type TimeSource = 'ntp' | 'cloud' | 'none';

/** What has set the clock since the last boot. MikroTik's cloud does so only while NTP is off. */
export async function readTimeSource(run: Run): Promise<TimeSource> {
  const ntp = await ifAvailable(ntpClient.only(run));
  if (ntp?.enabled) return ntp.synchronised ? 'ntp' : 'none';
  return (await ifAvailable(cloudAnswered.only(run))) ? 'cloud' : 'none';
}
