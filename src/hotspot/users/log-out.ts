import { type } from 'arktype';
import { chunksOf } from '@/lib/chunks';
import type { Run } from '@/routeros/command';
import { cookies } from '@/routeros/menus/devices';
import { defineMenu, ifAvailable } from '@/routeros/menus/menu';
import { sessions } from '@/routeros/menus/sessions';
import { userDetails, type UserFields } from '@/routeros/menus/users';
import { isEnded } from '../voucher/ending';
import { MOST_PER_QUERY } from './find-users';
import { lostBytes } from './foreign-bytes';
import { isRefusal } from './outcome';

const logins = defineMenu(
  sessions.path,
  type({ '.id': 'string', 'user?': 'string', 'server?': 'string' }),
  (row) => ({ id: row['.id'], user: row.user ?? '', server: row.server }),
);

/** Whether a user with these fields is shut out: disabled, or ended. */
export function shutsOut({ disabled, timeLimit = 0 }: UserFields): boolean {
  return disabled === true || isEnded({ timeLimit });
}

async function removeRows(
  run: Run,
  menu: typeof logins | typeof cookies,
  rows: readonly { id: string }[],
): Promise<void> {
  const ids = rows.map(({ id }) => id);
  try {
    if (ids.length > 1) return void (await run({ menu: menu.path, verb: 'remove', ids }, { long: true }));
  } catch (error) {
    // A router stops at the first row that has gone meanwhile, and a minimal server takes no list.
    if (!isRefusal(error)) throw error;
  }
  for (const id of ids) await menu.remove(run, id);
}

/**
 * For users that were just deleted, disabled or ended, whom a router may leave online: ends all of their sessions,
 * and first the cookies that would log a device back in. Where there are none, it costs two small reads.
 */
export async function logOut(run: Run, names: readonly string[]): Promise<void> {
  for (const group of chunksOf(names, MOST_PER_QUERY)) {
    // A name in an old code page cannot be asked for.
    const where = group.some(lostBytes) ? undefined : { user: group };
    const theirs = <Row extends { user: string }>(rows: Row[] = []): Row[] =>
      rows.filter(({ user }) => group.includes(user));
    const [held, online] = await Promise.all([
      ifAvailable(cookies.list(run, where)).then(theirs),
      logins.list(run, where).then(theirs),
    ]);
    await removeRows(run, cookies, held);
    if (online.length === 0) continue;
    // Two servers can each have a user of one name.
    const namesakes = await userDetails.list(run, { name: online.map((login) => login.user) });
    const working = namesakes.filter((namesake) => !shutsOut(namesake));
    const unwanted = online.filter(
      (login) => !working.some(({ name, server }) => name === login.user && server === login.server),
    );
    await removeRows(run, logins, unwanted);
  }
}
