import { randomId } from '@/platform/random';
import type { Run } from '@/routeros/command';
import { failedWith } from '@/routeros/failure';
import { profiles } from '@/routeros/menus/profiles';
import { removeThrowaways } from '@/routeros/menus/throwaways';
import { newUserArgs, users } from '@/routeros/menus/users';
import { deleteChecks } from '@/storage/tables/delete-checks';
import type { RouterTarget } from '../router-target';
import { throwawayRows } from '../throwaway-rows';

/** One name for the profile and its user, so that leftovers are found without their ids. */
const THROWAWAY = 'zz-hotspot-monitor-delete-check';

const checkRows = throwawayRows(deleteChecks, (run) =>
  removeThrowaways(
    run,
    [users, profiles].map(({ path }) => ({ menu: path, field: 'name', values: [THROWAWAY] })),
  ),
);

export const finishDeleteCheck = checkRows.finish;

async function tryDelete(run: Run): Promise<boolean> {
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
  // The success of the tidy-up also shows that a refusal was about the user.
  return checkRows.during(target, () => tryDelete(target.run));
}
