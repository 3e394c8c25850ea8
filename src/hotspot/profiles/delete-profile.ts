import type { Run } from '@/routeros/command';
import { failedWith, RouterError } from '@/routeros/failure';
import { profiles } from '@/routeros/menus/profiles';
import { users } from '@/routeros/menus/users';
import type { Storage } from '@/storage/storage';
import { refusesDeleteInUse } from './delete-check';

export type DeleteOutcome = { kind: 'deleted' } | { kind: 'in-use'; users: number };

/** Only this answer is remembered: acting on an outdated "it refuses" would strand users. */
const doesNotRefuse = new WeakSet<Run>();

async function routerGuards(run: Run, storage: Storage, routerId: string): Promise<boolean> {
  if (doesNotRefuse.has(run)) return false;
  const refuses = await refusesDeleteInUse(run, storage, routerId).catch((error: unknown) => {
    if (failedWith(error, 'refused', 'unsupported')) return false;
    throw error;
  });
  if (!refuses) doesNotRefuse.add(run);
  return refuses;
}

/** A profile in use is never deleted: either the router's refusal is thrown, or the outcome says so. */
export async function deleteProfile(
  run: Run,
  storage: Storage,
  routerId: string,
  { id, name }: { id: string; name: string },
): Promise<DeleteOutcome> {
  const current = await profiles.get(run, id);
  if (!current) return { kind: 'deleted' };
  // The id may have passed to another profile since the operator chose it.
  if (current.name !== name) throw new RouterError({ kind: 'not-found' });
  const holders = await run(
    { menu: users.path, verb: 'print', fields: ['.id'], where: { profile: name } },
    { long: true },
  );
  if (holders.length > 0 && !(await routerGuards(run, storage, routerId))) {
    return { kind: 'in-use', users: holders.length };
  }
  await profiles.remove(run, id);
  return { kind: 'deleted' };
}
