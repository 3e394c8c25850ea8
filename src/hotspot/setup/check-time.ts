import type { Run } from '@/routeros/command';
import { ifAvailable } from '@/routeros/menus/menu';
import { resource } from '@/routeros/menus/resource';
import { ntpSettings } from '@/routeros/menus/time-servers';
import { readTimeSource } from '@/routeros/menus/time-source';
import type { Values } from '@/routeros/terminal';
import { versionAtLeast } from '@/routeros/values/scalars';
import { unlessHolds, type Finding } from './finding';

const NAMES = 'time.cloudflare.com,pool.ntp.org';

function timeServers(version: string, hasStatus: boolean): Values {
  if (versionAtLeast(version, 7, 0)) return { servers: NAMES };
  // The ntp package of RouterOS 6 takes only addresses. These are time.cloudflare.com's.
  if (hasStatus) return { 'primary-ntp': '162.159.200.1', 'secondary-ntp': '162.159.200.123' };
  return { 'server-dns-names': NAMES };
}

/** With nothing to confirm its clock, a router stamps and ends no voucher for hours after each boot. */
export async function checkTime(run: Run): Promise<Finding[]> {
  if ((await readTimeSource(run)) !== 'none') return [];
  const ntp = await ifAvailable(ntpSettings.only(run));
  if (!ntp) return [];
  // The owner's own servers stay.
  const servers = ntp.hasServers ? {} : timeServers((await resource.only(run)).version, ntp.hasStatus);
  const subject = Object.values(servers).join(',').replaceAll(',', ', ');
  return unlessHolds(run, 'no-time', 'time', [
    {
      purpose: 'enable-ntp',
      subject,
      menu: ntpSettings.path,
      key: {},
      after: { enabled: 'yes', ...servers },
    },
  ]);
}
