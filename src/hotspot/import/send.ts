import { groupBy } from '@/lib/group-by';
import type { Run } from '@/routeros/command';
import { users } from '@/routeros/menus/users';
import { addUsers, type AddOutcome } from '../users/add-users';
import { findUsers } from '../users/find-users';
import { isOwnUser, type NewUser } from '../users/new-user';
import { untilStopped, type BulkOptions, type BulkResult } from '../users/outcome';
import { asListed } from '../users/raw-bytes';

export const isSettled = (outcome: AddOutcome | undefined): boolean =>
  outcome?.state === 'added' || outcome?.state === 'exists';

/**
 * Adds the users that an earlier try left open, and gives an outcome for all. One that was sent with no answer
 * is looked for first: it is ours if it is there, and would otherwise pass for a user that the router had before.
 */
export function sendImport(
  run: Run,
  wanted: readonly NewUser[],
  earlier: readonly AddOutcome[] = [],
  options?: BulkOptions,
): Promise<BulkResult<AddOutcome>> {
  const outcomes = wanted.map((_, index): AddOutcome => earlier[index] ?? { state: 'pending' });
  const jobs = wanted.map((user, index) => ({ user, index }));
  return untilStopped(outcomes, async () => {
    const unknown = jobs.filter(({ index }) => outcomes[index]?.state === 'unknown');
    const names = unknown.map(({ user }) => user.name);
    const found = groupBy(
      names.length > 0 ? await findUsers(run, users, 'name', names) : [],
      ({ name }) => name,
    );
    for (const { user, index } of unknown) {
      const own = found.get(user.name)?.find((other) => isOwnUser(asListed(user), other));
      if (own) outcomes[index] = { state: 'added', user: asListed(own) };
    }

    const open = jobs.filter(({ index }) => !isSettled(outcomes[index]));
    if (open.length === 0) return;
    const result = await addUsers(
      run,
      open.map(({ user }) => user),
      options,
    );
    for (const [place, { index }] of open.entries()) outcomes[index] = result.outcomes[place] as AddOutcome;
    if (result.stoppedBy) throw result.stoppedBy;
  });
}
