import { groupBy } from '@/lib/group-by';
import type { Profile } from '@/routeros/menus/profiles';
import { users } from '@/routeros/menus/users';
import { put } from '@/storage/table';
import { batches, type Batch } from '@/storage/tables/batches';
import { renewalTag } from '../comment/origin';
import { termsOf } from '../plan';
import type { RouterTarget } from '../router-target';
import { findUsers, MOST_PER_QUERY } from '../users/find-users';
import { confirmedCodes } from './batch';

function isAdrift({ profile, profileId }: Batch, allProfiles: readonly Profile[]): boolean {
  const named = allProfiles.find(({ name }) => name === profile);
  return !named || allProfiles.some(({ id }) => id === profileId && id !== named.id);
}

/** An id can pass to another profile, so the cards have the last word: a router renames the profile on them too. */
async function presentPlan(
  { run }: RouterTarget,
  ofOnePlan: Batch[],
  allProfiles: readonly Profile[],
): Promise<Profile | undefined> {
  const newestFirst = ofOnePlan.sort((a, b) => b.createdAt - a.createdAt);
  const names = newestFirst.flatMap(confirmedCodes).map(({ name }) => name);
  const found = await findUsers(run, users, 'name', names.slice(0, MOST_PER_QUERY));
  const cards = found.filter(({ comment }) => !renewalTag(comment));
  const [most] = [...groupBy(cards, ({ profile }) => profile)].sort(([, a], [, b]) => b.length - a.length);
  const [newest] = newestFirst;
  const named = allProfiles.find(({ name }) => name === (most?.[0] ?? newest?.profile));
  if (most ?? named) return named;
  return allProfiles.find((plan) => {
    const { price, validity, kept } = termsOf(plan);
    // One that keeps earlier terms was edited, and is no stranger for having others.
    const fits = kept !== undefined || (price === newest?.price && validity === newest.validity);
    return plan.id === newest?.profileId && fits;
  });
}

/** Files this device's batches under the names that their plans have now. It asks nothing while those agree. */
export async function followPlans(target: RouterTarget, allProfiles: readonly Profile[]): Promise<void> {
  const { storage, routerId } = target;
  const adrift = storage.list(batches, routerId).filter((batch) => isAdrift(batch, allProfiles));
  for (const ofOnePlan of groupBy(adrift, ({ profile, profileId }) => `${profileId} ${profile}`).values()) {
    const plan = await presentPlan(target, ofOnePlan, allProfiles);
    if (!plan) continue;
    await storage.save(() =>
      ofOnePlan.flatMap((place) => {
        const batch = storage.get(batches, place);
        return batch ? [put(batches, place, { ...batch, profile: plan.name, profileId: plan.id })] : [];
      }),
    );
  }
}
