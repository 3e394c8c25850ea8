import { inSlices, mapInSlices } from '@/lib/in-slices';
import type { Run } from '@/routeros/command';
import { readClock } from '@/routeros/menus/clock';
import { ifAvailable } from '@/routeros/menus/menu';
import { profiles, type Profile } from '@/routeros/menus/profiles';
import { readServerNames } from '@/routeros/menus/servers';
import { userNames } from '@/routeros/menus/users';
import type { WallTime } from '@/routeros/values/wall-time';
import type { SalesCopy } from '../sales/copy';
import { syncSales } from '../sales/sync';
import { sureTimeOf } from '../users/carry-over';
import { findUsers, reservedNames } from '../users/find-users';
import { asListed, withExactNames } from '../users/raw-bytes';
import { wasSoldSince } from '../voucher/sale-of';
import type { UserFile } from './read-user-file';

/** What the router and its sales say about the users of a file. */
export interface ImportSurvey {
  profiles: readonly Profile[];
  sureTime: WallTime | undefined;
  taken: ReadonlySet<string>;
  reserved: ReadonlySet<string>;
  /** Undefined when the router does not list them. */
  servers: ReadonlySet<string> | undefined;
  /** Those that the file shows as unused, and that have had their first login since. */
  sold: ReadonlySet<string>;
}

/** Only reads. */
export async function surveyRouter(
  run: Run,
  salesCopy: SalesCopy,
  { rows }: UserFile,
): Promise<ImportSurvey> {
  const names = await mapInSlices(rows, ({ user }) => user.name);
  const [allProfiles, now, present, servers] = await Promise.all([
    profiles.list(run),
    readClock(run),
    findUsers(run, userNames, 'name', names),
    rows.some(({ user }) => user.server) ? readServerNames(run) : undefined,
    ifAvailable(syncSales(run, salesCopy)),
  ]);
  const sold = new Set<string>();
  await inSlices(rows, ({ user }) => wasSoldSince(asListed(user), salesCopy.index) && sold.add(user.name));
  return {
    profiles: await withExactNames(run, allProfiles, profiles.path),
    sureTime: sureTimeOf(now),
    taken: new Set(present.map(({ name }) => name)),
    reserved: (await reservedNames(run, allProfiles)).add('default-trial'),
    servers,
    sold,
  };
}
