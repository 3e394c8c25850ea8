import type { Run } from '@/routeros/command';
import { RouterError } from '@/routeros/failure';
import { profiles } from '@/routeros/menus/profiles';
import { userNames, users, type HotspotUser, type UserDetail } from '@/routeros/menus/users';
import { keepingPrepaid } from '../comment/origin';
import { splitComment } from '../comment/stamp';
import { recordWaitingSale } from '../scripts/waiting-logins';
import { isEnded } from '../voucher/ending';
import { addUsers } from './add-users';
import { findUsers, reservedNames } from './find-users';
import { setKeepingNote } from './foreign-bytes';
import type { NewUser } from './new-user';

export type SaveResult =
  { user: HotspotUser } | { problem: 'name-taken' | 'name-reserved' | 'profile-missing' | 'ended' };

/** What the form edits. `note` is the comment without its stamp. */
export type UserEdits = Partial<
  Pick<
    UserDetail,
    'name' | 'password' | 'profile' | 'server' | 'timeLimit' | 'dataLimit' | 'downloadLimit' | 'uploadLimit'
  >
> & {
  note?: string;
};

async function findProblem(run: Run, { name, profile }: UserEdits): Promise<SaveResult | undefined> {
  if (name === undefined && profile === undefined) return undefined;
  const allProfiles = await profiles.list(run);
  if (profile && !allProfiles.some((other) => other.name === profile)) return { problem: 'profile-missing' };
  if (name === undefined) return undefined;
  if ((await reservedNames(run, allProfiles)).has(name)) return { problem: 'name-reserved' };
  return (await findUsers(run, userNames, 'name', [name])).length > 0 ? { problem: 'name-taken' } : undefined;
}

export async function createUser(run: Run, user: NewUser): Promise<SaveResult> {
  const problem = await findProblem(run, user);
  if (problem) return problem;
  const {
    outcomes: [outcome],
    stoppedBy,
  } = await addUsers(run, [user], { namesAreFree: true });
  if (outcome?.state === 'added') return { user: outcome.user };
  if (outcome?.state === 'exists') return { problem: 'name-taken' };
  throw outcome?.state === 'failed' ? outcome.error : stoppedBy;
}

/** Sends only `edits`. A new note goes after the stamp that the user has now, which a login may just have written. */
export async function editUser(
  run: Run,
  opened: Pick<UserDetail, 'id' | 'name'>,
  edits: UserEdits,
): Promise<SaveResult> {
  const read = async (): Promise<HotspotUser> => {
    const user = await users.get(run, opened.id);
    // An earlier try may have renamed it. Any other name means that the id has changed hands.
    if (!user || ![opened.name, edits.name].includes(user.name)) throw new RouterError({ kind: 'not-found' });
    return user;
  };
  const renames = edits.name !== undefined && edits.name !== (await read()).name;
  const problem = await findProblem(run, { ...edits, name: renames ? edits.name : undefined });
  if (problem) return problem;

  const { note, ...fields } = edits;
  // A login that waits for its stamp is known by the name and the comment, so it gets the stamp now.
  const owed = renames || note !== undefined ? await recordWaitingSale(run, await read()) : undefined;
  const current = await read();
  // A new limit would let it in again, until the monitor's next run.
  if (edits.timeLimit !== undefined && edits.timeLimit !== current.timeLimit && isEnded(current))
    return { problem: 'ended' };
  const old = splitComment(current.comment);
  const parts = [old.stamp || owed, keepingPrepaid(current.comment, note ?? old.note)];
  const comment = note === undefined && !owed ? undefined : parts.filter(Boolean).join(' ');
  await setKeepingNote(run, current, { ...fields, comment });
  return { user: await read() };
}
