import type { Run } from '@/routeros/command';
import { outcomeUnknown, RouterError } from '@/routeros/failure';
import { hasDiskRoom, resource } from '@/routeros/menus/resource';
import { isMember, writeMemberComment, type Particulars } from '../../comment/member';
import { findUsers } from '../../users/find-users';
import { setKeepingComment } from '../../users/foreign-bytes';
import {
  isRefusal,
  untilStopped,
  type BulkOptions,
  type BulkResult,
  type Unsettled,
} from '../../users/outcome';
import { KINDS } from '../logins';
import { KIND_NAMES, type KindName, type Login } from '../logins/login-kind';
import { newPeriod, type Due } from '../period';
import { keepWatch } from '../suspension/watch';

/** Someone who is to become a member. */
export type Newcomer = Particulars & { kind: KindName; login: string; due: Due } & (
    | /** Its password, plan and comment stay. */ { existing: Login }
    | { existing?: undefined; password: string; plan: string; suspended?: boolean; older?: string }
  );

/** `taken` is a login that somebody else has, or one that changed after the preview. */
export type Enrolled = { state: 'done'; id: string } | { state: 'taken' } | Unsettled;

/** A generous guess at what one row takes on the router's disk. */
const ROW_BYTES = 400;

async function enrolOne(run: Run, newcomer: Newcomer, found: readonly Login[]): Promise<Enrolled> {
  const { kind, login: name, existing } = newcomer;
  const { logins, newArgs, joiningArgs } = KINDS[kind];
  const older = existing ? existing.comment : (newcomer.older ?? '');
  const comment = writeMemberComment({ ...newcomer, period: newPeriod(newcomer.due), older });
  const row = found.find(({ id }) => id === existing?.id) ?? found[0];
  // An earlier run got this far, and its reply was lost.
  if (row && isMember(row) && withoutId(row.comment) === withoutId(comment))
    return { state: 'done', id: row.id };
  if (row?.comment !== existing?.comment) return { state: 'taken' };
  if (row) {
    await setKeepingComment(run, logins, row, { ...joiningArgs, comment });
    return { state: 'done', id: row.id };
  }
  if (newcomer.existing) return { state: 'taken' };
  const { password, plan: profile, suspended } = newcomer;
  const args = { ...newArgs, name, password, profile, comment, ...(suspended && { disabled: 'yes' }) };
  return { state: 'done', id: await logins.add(run, args) };
}

const withoutId = (comment: string): string => comment.replace(/"after":"\w*"/, '');

async function findLogins(
  run: Run,
  newcomers: readonly Newcomer[],
): Promise<(newcomer: Newcomer) => Login[]> {
  const found = new Map<string, Login[]>();
  for (const kind of KIND_NAMES) {
    const names = newcomers.filter((each) => each.kind === kind).map(({ login }) => login);
    for (const row of await findUsers(run, KINDS[kind].logins, 'name', names))
      found.set(kind + row.name, [...(found.get(kind + row.name) ?? []), row]);
  }
  return ({ kind, login }) => found.get(kind + login) ?? [];
}

/**
 * Makes members, of new logins and existing ones, and has the router watch their dates. Where it will not, they are
 * made all the same, and the list says so. It looks afresh each time, so a run that was cut off is finished by the next.
 */
export function enrol(
  run: Run,
  newcomers: readonly Newcomer[],
  options: BulkOptions = {},
): Promise<BulkResult<Enrolled>> {
  const outcomes = newcomers.map((): Enrolled => ({ state: 'pending' }));
  return untilStopped(outcomes, async () => {
    if (!hasDiskRoom(await resource.only(run), newcomers.length * ROW_BYTES))
      throw new RouterError({ kind: 'disk-full' });
    await keepWatch(run, [...new Set(newcomers.map(({ kind }) => kind))]);
    const loginsOf = await findLogins(run, newcomers);
    for (const [index, newcomer] of newcomers.entries()) {
      if (options.signal?.aborted) return;
      try {
        outcomes[index] = await enrolOne(run, newcomer, loginsOf(newcomer));
      } catch (error) {
        if (outcomeUnknown(error)) outcomes[index] = { state: 'unknown' };
        if (!isRefusal(error)) throw error;
        outcomes[index] = { state: 'failed', error };
      }
      options.onProgress?.(index + 1, newcomers.length);
    }
  });
}
