import type { Run } from '@/routeros/command';
import { sessions } from '@/routeros/menus/sessions';
import { userDetails, type HotspotUser } from '@/routeros/menus/users';
import type { SessionRef } from './disconnect';

/** The user behind a session. Trial and RADIUS logins have none on the router. */
export async function userOfSession(run: Run, session: SessionRef): Promise<HotspotUser | undefined> {
  const named = await userDetails.list(run, { name: session.user });
  if (named.length < 2) return named[0];
  // Two servers can each have a user of one name.
  const where = { '.id': session.id };
  const [row] = await run({ menu: sessions.path, verb: 'print', where, fields: ['server'] });
  return row && (named.find(({ server }) => server === row.server) ?? named.find(({ server }) => !server));
}
