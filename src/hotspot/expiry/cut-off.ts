import type { Run } from '@/routeros/command';
import type { HotspotUser } from '@/routeros/menus/users';
import type { WallTime } from '@/routeros/values/wall-time';
import { removeUsers, setUsers, type ChangeOutcome } from '../users/change-users';
import type { BulkResult } from '../users/outcome';
import { isPastDue, EXPIRED_MARK } from '../voucher/ending';

/** Does what a monitor does at expiry. Users of the profiles in `removing` are deleted, and others marked. */
export async function cutOff(
  run: Run,
  due: readonly HotspotUser[],
  removing: ReadonlySet<string>,
  now: WallTime,
): Promise<void> {
  if (due.length === 0) return;
  // Someone may be renewed while the others are worked through.
  const options = { onlyIf: () => Promise.resolve((user: HotspotUser) => isPastDue(user, now)) };
  const demandAll = ({ outcomes, stoppedBy }: BulkResult<ChangeOutcome>): void => {
    if (stoppedBy) throw stoppedBy;
    for (const outcome of outcomes) if (outcome.state === 'failed') throw outcome.error;
  };
  const kept = due.filter(({ profile }) => !removing.has(profile));
  demandAll(await setUsers(run, kept, { timeLimit: EXPIRED_MARK }, options));
  const removed = due.filter(({ profile }) => removing.has(profile));
  demandAll(await removeUsers(run, removed, options));
}
