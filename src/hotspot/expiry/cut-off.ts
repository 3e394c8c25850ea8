import { chunksOf } from '@/lib/chunks';
import type { Run } from '@/routeros/command';
import { failedWith } from '@/routeros/failure';
import { users, type HotspotUser, type UserFields } from '@/routeros/menus/users';
import { inDoubtUntil } from '../clock/note';
import type { ClockReading } from '../clock/reading';
import { findUsers, MOST_PER_QUERY } from '../users/find-users';
import { setKeepingNote } from '../users/foreign-bytes';
import { logOut } from '../users/log-out';
import { endingFields, isPastDue } from '../voucher/ending';

/** Reads each group afresh, since someone may be renewed or removed meanwhile. Resolves with the names that changed. */
export async function changeEach(
  run: Run,
  targets: readonly HotspotUser[],
  fieldsFor: (fresh: HotspotUser) => UserFields | undefined,
): Promise<string[]> {
  const changed: string[] = [];
  for (const group of chunksOf(targets, MOST_PER_QUERY)) {
    const names = new Map(group.map(({ id, name }) => [id, name]));
    for (const user of await findUsers(run, users, 'id', [...names.keys()])) {
      const fields = names.get(user.id) === user.name && fieldsFor(user);
      if (!fields) continue;
      await setKeepingNote(run, user, fields).catch((error: unknown) => {
        if (!failedWith(error, 'not-found')) throw error;
      });
      changed.push(user.name);
    }
  }
  return changed;
}

/** Ends them as the monitor does when it has only a clock's word: it deletes later those whose plan says so. */
export async function cutOff(
  run: Run,
  due: readonly HotspotUser[],
  { now, note, uptime }: ClockReading,
  validityOf: (user: HotspotUser) => number,
): Promise<void> {
  const ended = await changeEach(run, due, (user) =>
    isPastDue(user, now) ? endingFields(user, inDoubtUntil(note, uptime, validityOf(user))) : undefined,
  );
  await logOut(run, ended);
}
