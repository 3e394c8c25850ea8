import type { Profile } from '@/routeros/menus/profiles';
import { userNames } from '@/routeros/menus/users';
import { batches } from '@/storage/tables/batches';
import type { RouterTarget } from '../router-target';
import { findUsers, reservedNames } from '../users/find-users';
import { drawCodes, type CodeShape, type Places } from './codes';

/** Codes that the router does not hold, and that were never issued here: an old card must not work again. */
export async function freshCodes(
  { run, storage, routerId }: RouterTarget,
  allProfiles: readonly Profile[],
  shape: CodeShape,
  count: number,
  places: Places,
  alsoAvoid: readonly string[] = [],
): Promise<string[] | undefined> {
  const avoid = await reservedNames(run, allProfiles);
  for (const name of alsoAvoid) avoid.add(name);
  for (const { codes, retired } of storage.list(batches, routerId)) {
    for (const { name } of codes) avoid.add(name);
    for (const name of retired) avoid.add(name);
  }
  const findTaken = async (candidates: string[]): Promise<string[]> =>
    (await findUsers(run, userNames, 'name', candidates)).map(({ name }) => name);
  return drawCodes(shape, count, avoid, findTaken, places);
}
