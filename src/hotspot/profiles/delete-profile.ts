import type { Run } from '@/routeros/command';
import { failedWith, RouterError } from '@/routeros/failure';
import { ifAvailable } from '@/routeros/menus/menu';
import { profiles, type Profile } from '@/routeros/menus/profiles';
import { users } from '@/routeros/menus/users';
import { forgetPlan } from '../expiry/save-plan';
import type { RouterTarget } from '../router-target';
import { refusesDeleteInUse } from './delete-check';

export type DeleteOutcome = { kind: 'deleted' } | { kind: 'in-use'; users: number };

/** Only this answer is remembered: acting on an outdated "it refuses" would strand users. */
const doesNotRefuse = new WeakSet<Run>();

async function routerGuards(target: RouterTarget): Promise<boolean> {
  if (doesNotRefuse.has(target.run)) return false;
  const refuses = await refusesDeleteInUse(target).catch((error: unknown) => {
    if (failedWith(error, 'refused', 'unsupported')) return false;
    throw error;
  });
  if (!refuses) doesNotRefuse.add(target.run);
  return refuses;
}

/** A profile in use is never deleted: either the router's refusal is thrown, or the outcome says so. */
export async function deleteProfile(target: RouterTarget, chosen: Profile): Promise<DeleteOutcome> {
  const { run } = target;
  const current = await profiles.get(run, chosen.id);
  if (current) {
    // The id may have passed to another profile since the operator chose it.
    if (current.name !== chosen.name) throw new RouterError({ kind: 'not-found' });
    const holders = await run(
      { menu: users.path, verb: 'print', fields: ['.id'], where: { profile: current.name } },
      { long: true },
    );
    if (holders.length > 0 && !(await routerGuards(target))) return { kind: 'in-use', users: holders.length };
    await profiles.remove(run, current.id);
  }
  // One that was made again under its name needs its monitor.
  const madeAgain = !current && (await profiles.list(run, { name: chosen.name })).length > 0;
  if (!madeAgain) await ifAvailable(forgetPlan(target, current ?? chosen));
  return { kind: 'deleted' };
}
