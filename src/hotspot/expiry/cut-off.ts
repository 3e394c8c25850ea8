import type { Command, Run } from '@/routeros/command';
import { failedWith } from '@/routeros/failure';
import { sessions } from '@/routeros/menus/sessions';
import { userChanges, users, type HotspotUser } from '@/routeros/menus/users';
import { EXPIRED_MARK } from '../voucher-status';

const ROWS_PER_COMMAND = 100;

/** A monitor may remove any of the rows at any moment, which ends a command on many part-way. */
async function onRows(run: Run, command: Command, ids: readonly string[]): Promise<void> {
  for (let from = 0; from < ids.length; from += ROWS_PER_COMMAND) {
    const some = ids.slice(from, from + ROWS_PER_COMMAND);
    try {
      await run({ ...command, ids: some }, { long: true });
    } catch (error) {
      if (!failedWith(error, 'not-found')) throw error;
      if (some.length > 1) for (const id of some) await onRows(run, command, [id]);
    }
  }
}

/** Does what a monitor does at expiry. Users of the profiles in `removing` are deleted, and others marked. */
export async function cutOff(
  run: Run,
  due: readonly HotspotUser[],
  removing: ReadonlySet<string>,
): Promise<void> {
  if (due.length === 0) return;
  const idsOf = (remove: boolean): string[] =>
    due.filter(({ profile }) => removing.has(profile) === remove).map(({ id }) => id);
  const mark = userChanges({ timeLimit: EXPIRED_MARK });
  await onRows(run, { menu: users.path, verb: 'set', args: mark }, idsOf(false));
  await onRows(run, { menu: users.path, verb: 'remove' }, idsOf(true));

  const names = new Set(due.map(({ name }) => name));
  const online = (await sessions.list(run)).filter(({ user }) => names.has(user));
  await onRows(
    run,
    { menu: sessions.path, verb: 'remove' },
    online.map(({ id }) => id),
  );
}
