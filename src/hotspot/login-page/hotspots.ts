import type { Run } from '@/routeros/command';
import { ifAvailable } from '@/routeros/menus/menu';
import { pageFolders, pageServers } from '@/routeros/menus/page-folders';
import { editionIn, type Edition } from './edition';

/** The name of a server profile and a switched-off server that exist only while a page is uploaded. */
export const SCRATCH = 'hotspot-monitor-upload';

/** A server profile that a hotspot uses. */
export type Hotspot = ReturnType<typeof pageFolders.parse>;

/** None where the router has no hotspot, or will not tell. */
export async function readHotspots(run: Run): Promise<Hotspot[]> {
  const [servers = [], profiles = []] = await Promise.all([
    ifAvailable(pageServers.list(run)),
    ifAvailable(pageFolders.list(run)),
  ]);
  return profiles.filter(({ name }) => name !== SCRATCH && servers.some(({ profile }) => profile === name));
}

export const servesOurPage = ({ folder, override }: Hotspot): boolean =>
  !override && editionIn(folder) !== undefined;

/** What a published page no longer shows rightly. */
export function outdated(hotspots: readonly Hotspot[], now: Edition): keyof Edition | undefined {
  const published = hotspots.filter(servesOurPage).map(({ folder }) => editionIn(folder));
  return (['prices', 'details'] as const).find((part) =>
    published.some((edition) => edition?.[part] !== now[part]),
  );
}

/** A QR code carries its password in the clear, which a hotspot accepts only by HTTP PAP or HTTPS. */
export const refusesLinks = ({ loginBy }: Hotspot): boolean => !/(^|,)(http-pap|https)(,|$)/.test(loginBy);
