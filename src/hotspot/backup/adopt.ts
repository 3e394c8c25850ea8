import { groupBy } from '@/lib/group-by';
import { inSlices } from '@/lib/in-slices';
import { profiles } from '@/routeros/menus/profiles';
import { put } from '@/storage/table';
import { batches, mergeBatch } from '@/storage/tables/batches';
import { watchedPlans } from '@/storage/tables/expiry';
import { planLimits } from '@/storage/tables/plan-limits';
import { sites } from '@/storage/tables/sites';
import type { RouterTarget } from '../router-target';
import { valuesIn } from './backup';
import type { LatestState } from './latest-state';
import type { SavedUser } from './snapshot';
import type { Source } from './source';

/** Stamps that the old router wrote must not count as proof that the new one stamps. */
async function discountStamps(
  { run, storage, routerId }: RouterTarget,
  used: readonly SavedUser[],
  ids: ReadonlyMap<string, string>,
): Promise<void> {
  const byProfile = groupBy(used, ({ profile }) => profile);
  const present = await profiles.list(run);
  await storage.save(() =>
    present.flatMap(({ id, name }) => {
      const watched = storage.get(watchedPlans, { routerId, id });
      const restored = byProfile.get(name)?.flatMap((user) => ids.get(user.name) ?? []);
      if (!watched || !restored) return [];
      const earlierUsers = [...new Set([...watched.earlierUsers, ...restored])];
      return [put(watchedPlans, { routerId, id }, { ...watched, earlierUsers })];
    }),
  );
}

/**
 * Files the stock, its limits and the shop's details under the router that now has them.
 * `ids` holds the router's users by name.
 */
export async function adopt(
  target: RouterTarget,
  source: Source,
  latest: LatestState,
  ids: ReadonlyMap<string, string>,
): Promise<void> {
  const { storage, routerId } = target;
  const stock = new Set<string>();
  const used: SavedUser[] = [];
  await inSlices(latest.users, (user) => {
    if (!ids.has(user.name)) return;
    if (user.wasUsed) used.push(user);
    else stock.add(user.name);
  });

  const [site] = valuesIn(source.backup, sites, source.routerId);
  await storage.save(() => [
    ...(site && !storage.get(sites, { routerId }) ? [put(sites, { routerId }, site)] : []),
    ...valuesIn(source.backup, planLimits, source.routerId).map((known) => {
      const place = { routerId, id: known.profile };
      return put(planLimits, place, planLimits.merge(storage.get(planLimits, place), known, place) ?? known);
    }),
    ...latest.batches.flatMap((batch) => {
      const place = { routerId, id: batch.id };
      const here = storage.get(batches, place);
      const codes = batch.codes.filter(({ name, state }) => state === 'confirmed' && stock.has(name));
      if (codes.length === 0 || here?.codes.length === batch.codes.length) return [];
      return [put(batches, place, mergeBatch(here, { ...batch, routerId, codes }))];
    }),
  ]);
  await discountStamps(target, used, ids);
}
