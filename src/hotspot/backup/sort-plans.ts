import type { Profile } from '@/routeros/menus/profiles';
import type { Batch } from '@/storage/tables/batches';
import { readPlanTroubles } from '../expiry/plan-trouble';
import type { RouterTarget } from '../router-target';
import { validityOf } from '../scripts/script-owner';
import type { SavedPlan } from './snapshot';

export interface DuePlan {
  plan: SavedPlan;
  /** That of the factory's blank profile, which is filled in. */
  id?: string;
  /** The batches that were made after the backup. */
  later?: readonly Batch[];
}

export interface SortedPlans {
  due: DuePlan[];
  /** The names of those that will be there, and that end their vouchers if the backup's did. */
  usable: Set<string>;
  /** The router's own that name a validity and would not enforce it. */
  broken: Set<string>;
}

const isBlank = ({ rateLimit, sharedUsers, sessionTimeout, onLogin, settings }: SavedPlan): boolean =>
  rateLimit + onLogin === '' &&
  sharedUsers === 1 &&
  sessionTimeout === 0 &&
  Object.keys(settings).length === 0;

async function brokenPlans(target: RouterTarget, present: readonly Profile[]): Promise<Set<string>> {
  const expiring = present.filter((profile) => validityOf(profile) > 0);
  const troubles = await readPlanTroubles(target, expiring);
  const stillExpire = [undefined, 'script-outdated', 'second-monitor'];
  return new Set(
    expiring.filter(({ id }) => !stillExpire.includes(troubles.get(id))).map(({ name }) => name),
  );
}

export async function sortPlans(
  target: RouterTarget,
  saved: readonly SavedPlan[],
  present: readonly (Profile & SavedPlan)[],
): Promise<SortedPlans> {
  const due: DuePlan[] = [];
  const usable = new Set(present.map(({ name }) => name));
  for (const plan of saved) {
    const there = present.find(({ name }) => name === plan.name);
    if (!there || (there.isDefault && isBlank(there) && !isBlank(plan))) {
      due.push({ plan, id: there?.id });
      usable.add(plan.name);
    } else if (validityOf(plan) > 0 && validityOf(there) === 0) {
      usable.delete(plan.name);
    }
  }
  return { due, usable, broken: await brokenPlans(target, present) };
}
