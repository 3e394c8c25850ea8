import type { Run } from '@/routeros/command';
import { outcomeUnknown } from '@/routeros/failure';
import { cookies } from '@/routeros/menus/devices';
import { ifAvailable } from '@/routeros/menus/menu';
import { sessions, type Session } from '@/routeros/menus/sessions';

export type SessionRef = Pick<Session, 'id' | 'user' | 'macAddress'>;

export interface Disconnection {
  /** `still-online` means that the device was back, or had never left, when the list was read again. */
  outcome: 'disconnected' | 'already-gone' | 'still-online';
  /** The same user's other sessions that ended with it, as some routers are reported to do. */
  othersEnded: number;
  /** Everyone who is online afterwards. */
  sessions: Session[];
}

/** An id alone passes to the next client on the same address. */
export function sessionKey({ id, user, macAddress }: SessionRef): string {
  return `${id} ${macAddress} ${user}`;
}

/** Ends one session, and first the cookies that would log its device straight back in. */
export async function disconnect(run: Run, target: SessionRef): Promise<Disconnection> {
  const { user, macAddress } = target;
  const held = macAddress ? await ifAvailable(cookies.list(run, { 'mac-address': macAddress })) : [];
  const before = await sessions.list(run, { user });
  const others = before.filter((session) => sessionKey(session) !== sessionKey(target));
  if (others.length === before.length) {
    return { outcome: 'already-gone', othersEnded: 0, sessions: await sessions.list(run) };
  }

  for (const cookie of held ?? []) await cookies.remove(run, cookie.id);
  try {
    await sessions.remove(run, target.id);
  } catch (error) {
    // The list below says whether it went through.
    if (!outcomeUnknown(error)) throw error;
  }

  const after = await sessions.list(run);
  const online = new Set(after.map(sessionKey));
  const back = after.some((session) => session.user === user && session.macAddress === macAddress);
  return {
    outcome: back ? 'still-online' : 'disconnected',
    othersEnded: others.filter((session) => !online.has(sessionKey(session))).length,
    sessions: after,
  };
}
