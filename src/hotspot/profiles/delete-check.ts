import { oneAtATime } from '@/lib/one-at-a-time';
import { randomId } from '@/platform/random';
import type { Run } from '@/routeros/command';
import { failedWith } from '@/routeros/failure';
import { profiles } from '@/routeros/menus/profiles';
import { newUserArgs, users } from '@/routeros/menus/users';
import { drop, put } from '@/storage/table';
import { deleteChecks } from '@/storage/tables/delete-checks';
import type { RouterTarget } from '../router-target';

/** One name for the profile and its user, so that leftovers are found without their ids. */
const THROWAWAY = 'zz-hotspot-monitor-delete-check';

// A tidy-up must not take the rows of a check that is still running.
const inTurn = oneAtATime();

async function removeThrowaways(run: Run): Promise<void> {
  for (const menu of [users, profiles]) {
    for (const { id } of await menu.list(run, { name: THROWAWAY })) await menu.remove(run, id);
  }
}

async function tidyUp({ run, storage, routerId }: RouterTarget): Promise<void> {
  if (!storage.get(deleteChecks, { routerId })) return;
  await removeThrowaways(run);
  await storage.save([drop(deleteChecks, { routerId })]);
}

/** Removes what a check left behind when it was cut off. Sends nothing if none was. */
export function finishDeleteCheck(target: RouterTarget): Promise<void> {
  return inTurn(() => tidyUp(target));
}

async function tryDelete(run: Run): Promise<boolean> {
  await removeThrowaways(run);
  const id = await profiles.add(run, { name: THROWAWAY });
  await users.add(
    run,
    newUserArgs({ name: THROWAWAY, password: randomId(), profile: THROWAWAY, disabled: true }),
  );
  try {
    await profiles.remove(run, id);
    return false;
  } catch (error) {
    if (failedWith(error, 'refused')) return true;
    throw error;
  }
}

/** Some routers delete a profile that users hold, which strands them. This finds out on a throwaway pair. */
export function refusesDeleteInUse(target: RouterTarget): Promise<boolean> {
  const { run, storage, routerId } = target;
  return inTurn(async () => {
    await storage.save([put(deleteChecks, { routerId }, { startedAt: Date.now() })]);
    const refuses = await tryDelete(run).catch(async (error: unknown) => {
      await tidyUp(target).catch(() => undefined);
      throw error;
    });
    // Its success also shows that the refusal was about the user.
    await tidyUp(target);
    return refuses;
  });
}
