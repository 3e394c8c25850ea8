import type { Run } from '@/routeros/command';
import { ifAvailable, type Menu } from '@/routeros/menus/menu';
import type { Profile } from '@/routeros/menus/profiles';
import { schedulerNames } from '@/routeros/menus/scheduler';
import { hasRawBytes } from '@/routeros/values/raw-text';
import { withExactNames } from './raw-bytes';

/** A router tests every row against every value, so past this many it is quicker to read them all. */
export const MOST_PER_QUERY = 200;

/** The users with these names or ids, as the router has them now. */
export async function findUsers<User extends { id: string; name: string }>(
  run: Run,
  menu: Menu<User>,
  key: 'id' | 'name',
  values: readonly string[],
): Promise<User[]> {
  const exact = values.some(hasRawBytes);
  if (values.length <= MOST_PER_QUERY && !exact) {
    return menu.list(run, { [key === 'id' ? '.id' : key]: values }, { long: values.length > 1 });
  }
  const wanted = new Set(values);
  const all = await menu.list(run, undefined, { long: true });
  return (exact ? await withExactNames(run, all) : all).filter((user) => wanted.has(user[key]));
}

/** Mikhmon's login script deletes the scheduler entry named like the user, and names its monitors after profiles. */
export async function reservedNames(run: Run, allProfiles: readonly Profile[]): Promise<Set<string>> {
  const scheduled = (await ifAvailable(schedulerNames.list(run))) ?? [];
  return new Set([...allProfiles.map(({ name }) => name), ...scheduled]);
}
