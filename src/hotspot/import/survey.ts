import { inSlices } from '@/lib/in-slices';
import type { Run } from '@/routeros/command';
import { readClock } from '@/routeros/menus/clock';
import { ifAvailable } from '@/routeros/menus/menu';
import { profiles, type Profile } from '@/routeros/menus/profiles';
import { readServerNames } from '@/routeros/menus/servers';
import { userNames } from '@/routeros/menus/users';
import { asRead } from '@/routeros/values/raw-text';
import type { WallTime } from '@/routeros/values/wall-time';
import type { SalesBook } from '../sales/book';
import { syncSales } from '../sales/sync';
import { findUsers, reservedNames } from '../users/find-users';
import type { UserFile } from './read-user-file';
import type { FileUser } from './user-row';

/** What the router and its sales say about the users of a file. */
export interface ImportSurvey {
  profiles: Profile[];
  now: WallTime | undefined;
  taken: ReadonlySet<string>;
  reserved: ReadonlySet<string>;
  /** Undefined when the router does not list them. */
  servers: ReadonlySet<string> | undefined;
  /** Those that the file shows as unused, and that have had their first login since. */
  sold: ReadonlySet<string>;
}

/** Only reads. */
export async function surveyRouter(run: Run, book: SalesBook, { rows }: UserFile): Promise<ImportSurvey> {
  const names: string[] = [];
  // As a sale would show them.
  const byListedName = new Map<string, FileUser>();
  await inSlices(rows, ({ user }) => {
    names.push(user.name);
    byListedName.set(asRead(user.name), user);
  });
  const [allProfiles, now, present, servers] = await Promise.all([
    profiles.list(run),
    readClock(run),
    findUsers(run, userNames, 'name', names),
    rows.some(({ user }) => user.server) ? readServerNames(run) : undefined,
    ifAvailable(syncSales(run, book)),
  ]);
  const sold = new Set<string>();
  // Short codes come round again, so the batch in the comment has to match too.
  await inSlices(book.ledger.sales(), (sale) => {
    const user = byListedName.get(sale.user);
    if (user && asRead(user.comment) === sale.comment) sold.add(user.name);
  });
  return {
    profiles: allProfiles,
    now,
    taken: new Set(present.map(({ name }) => name)),
    reserved: (await reservedNames(run, allProfiles)).add('default-trial'),
    servers,
    sold,
  };
}
