import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useRouterClock, useSessions, useProfiles } from '@/connection/router-data';
import { useRouterQuery } from '@/connection/use-router-query';
import { lookUp, readUser, type Lookup } from '@/hotspot/check/lookup';
import type { TypedCode } from '@/hotspot/check/typed-code';
import type { Run } from '@/routeros/command';
import type { UserDetail } from '@/routeros/menus/users';

/** Every read of the Check screen starts with this. */
export const CHECK_KEY = ['check'];
export const LOOKUP_KEY = [...CHECK_KEY, 'lookup'];

/** A user that was picked, or what was typed. */
export type Subject = { id: string; name?: string } | TypedCode;

const RECENT_MS = 60_000;

export function useLookup(subject: Subject | undefined): UseQueryResult<Lookup> {
  const queries = useQueryClient();
  const clock = useRouterClock();
  const online = useSessions();
  // The verdict needs the plans too, so they are asked for while the code is still being typed.
  useProfiles();
  const key = [...LOOKUP_KEY, subject];

  /** Recent sessions give a verdict at once. The rest of the read confirms it. */
  function showEarly([user, ...others]: UserDetail[]): void {
    const recent = Date.now() - Math.min(clock.dataUpdatedAt, online.dataUpdatedAt) < RECENT_MS;
    if (!user || others.length > 0 || !recent || queries.getQueryData(key)) return;
    const sessions = online.data?.filter((session) => session.user === user.name) ?? [];
    queries.setQueryData<Lookup>(key, { readings: [{ user, sessions, now: clock.data?.now }] });
  }

  async function read(run: Run): Promise<Lookup> {
    if (subject && 'code' in subject) return lookUp(run, subject, showEarly);
    const reading = subject && (await readUser(run, subject));
    return { readings: reading ? [reading] : [] };
  }
  return useRouterQuery({ key, read, enabled: subject !== undefined });
}
