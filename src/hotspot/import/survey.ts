import { inSlices, mapInSlices } from '@/lib/in-slices';
import { ifAvailable } from '@/routeros/menus/menu';
import { profiles, type Profile } from '@/routeros/menus/profiles';
import { readServerNames } from '@/routeros/menus/servers';
import { userNames } from '@/routeros/menus/users';
import type { WallTime } from '@/routeros/values/wall-time';
import { planLimits } from '@/storage/tables/plan-limits';
import { readRouterTime, sureTimeOf } from '../clock/reading';
import type { RouterTarget } from '../router-target';
import { openSalesCopy } from '../sales/copy';
import { syncSales } from '../sales/sync';
import { learnCardLimits } from '../stock/card-limits';
import { knownLimitsOf, soldLimits, type SoldLimits } from '../stock/sold-limits';
import { findUsers, reservedNames } from '../users/find-users';
import { asListed, withExactNames } from '../users/raw-bytes';
import { wasSoldSince } from '../voucher/sale-of';
import { lacksLimits } from './imported-user';
import type { UserFile } from './read-user-file';

/** What the router and its sales say about the users of a file. */
export interface ImportSurvey {
  profiles: readonly Profile[];
  /** By the profile's id. */
  soldLimits: ReadonlyMap<string, SoldLimits>;
  sureTime: WallTime | undefined;
  taken: ReadonlySet<string>;
  reserved: ReadonlySet<string>;
  /** Undefined when the router does not list them. */
  servers: ReadonlySet<string> | undefined;
  /** Those that the file shows as unused, and that have had their first login since. */
  sold: ReadonlySet<string>;
}

/** It writes nothing to the router. */
export async function surveyRouter(target: RouterTarget, { rows }: UserFile): Promise<ImportSurvey> {
  const { run, storage, routerId } = target;
  const salesCopy = await openSalesCopy(storage, routerId);
  const names = await mapInSlices(rows, ({ user }) => user.name);
  const [allProfiles, time, present, servers] = await Promise.all([
    profiles.list(run),
    readRouterTime(run),
    findUsers(run, userNames, 'name', names),
    rows.some(({ user }) => user.server) ? readServerNames(run) : undefined,
    ifAvailable(syncSales(run, salesCopy)),
  ]);
  if (rows.some(({ user }) => lacksLimits(user))) await learnCardLimits(target, allProfiles, allProfiles);
  const known = storage.list(planLimits, routerId);
  const sold = new Set<string>();
  await inSlices(rows, ({ user }) => wasSoldSince(asListed(user), salesCopy.index) && sold.add(user.name));
  return {
    profiles: await withExactNames(run, allProfiles, profiles.path),
    soldLimits: new Map(
      allProfiles.map((plan) => [plan.id, soldLimits(plan, knownLimitsOf(plan, known, allProfiles))]),
    ),
    sureTime: sureTimeOf(time),
    taken: new Set(present.map(({ name }) => name)),
    reserved: (await reservedNames(run, allProfiles)).add('default-trial'),
    servers,
    sold,
  };
}
