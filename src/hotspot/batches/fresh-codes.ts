import type { Profile } from '@/routeros/menus/profiles';
import { userNames } from '@/routeros/menus/users';
import { batches } from '@/storage/tables/batches';
import type { RouterTarget } from '../router-target';
import { findUsers, reservedNames } from '../users/find-users';
import { drawCodes, type CodeShape } from './codes';

/** Codes that the router does not hold, and that were never issued here: an old card must not work again. */
export async function freshCodes(
  { run, storage, routerId }: RouterTarget,
  allProfiles: readonly Profile[],
  shape: CodeShape,
  count: number,
): Promise<string[] | undefined> {
  const avoid = await reservedNames(run, allProfiles);
  for (const { codes, retired } of storage.list(batches, routerId)) {
    for (const { name } of codes) avoid.add(name);
    for (const name of retired) avoid.add(name);
  }
  return drawCodes(shape, count, avoid, async (candidates) =>
    (await findUsers(run, userNames, 'name', candidates)).map(({ name }) => name),
  );
}
