import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { noteOnline, seenOnline } from '@/hotspot/sessions/sightings';
import { statusContext } from '@/hotspot/status-context';
import type { StatusContext } from '@/hotspot/voucher-status';
import { breathe } from '@/lib/in-slices';
import type { Run } from '@/routeros/command';
import { readClock } from '@/routeros/menus/clock';
import { profiles, type Profile } from '@/routeros/menus/profiles';
import { resource, type Resource } from '@/routeros/menus/resource';
import { sessions, type Session } from '@/routeros/menus/sessions';
import type { WallTime } from '@/routeros/values/wall-time';
import { sightings } from '@/storage/tables/sightings';
import { useStorage } from '@/ui/stored';
import { useConnection } from './connection';
import { useReadAhead, useRouterQuery } from './use-router-query';

/** Invalidate these after a write that changes them. */
export const PROFILES_KEY = ['profiles'];
export const SESSIONS_KEY = ['sessions'];

export const RESOURCE = { key: ['resource'], read: resource.only };

export function useResource(pollSeconds?: number): UseQueryResult<Resource> {
  return useRouterQuery({ ...RESOURCE, pollSeconds, freshSeconds: pollSeconds ?? 300 });
}

export function useProfiles(): UseQueryResult<Profile[]> {
  return useRouterQuery({ key: PROFILES_KEY, read: profiles.list, freshSeconds: 10 });
}

const SESSIONS = { key: SESSIONS_KEY, read: sessions.list, freshSeconds: 2 };

export function useSessions(pollSeconds?: number): UseQueryResult<Session[]> {
  const storage = useStorage();
  const routerId = useConnection().router.id;
  const query = useRouterQuery({ ...SESSIONS, pollSeconds });
  // An old reply from the cache must not pass for a sighting of now. The next reading makes up for a failed save.
  const online = query.isFetchedAfterMount && query.isSuccess ? query.data : undefined;
  useEffect(() => {
    if (online)
      breathe()
        .then(() => noteOnline(storage, routerId, online))
        .catch(() => undefined);
  }, [storage, routerId, online]);
  return query;
}

export function useReadSessionsAhead(): () => void {
  return useReadAhead(SESSIONS);
}

/** The router's time at its last reading, within about a minute. Null where it will not tell. */
export function useRouterClock(): UseQueryResult<WallTime | null> {
  const read = async (run: Run): Promise<WallTime | null> => (await readClock(run)) ?? null;
  return useRouterQuery({ key: ['clock'], read, pollSeconds: 60, freshSeconds: 2 });
}

/** Undefined until the sessions, the profiles and the clock are all in: a status without them could be wrong. */
export function useStatusContext(): StatusContext | undefined {
  const now = useRouterClock().data;
  const online = useSessions().data;
  const allProfiles = useProfiles().data;
  const storage = useStorage();
  const routerId = useConnection().router.id;
  const queries = useQueryClient();
  return useMemo(() => {
    if (now === undefined || !online || !allProfiles) return undefined;
    // Neither is watched: a new sighting is of someone in `online`, and each new context lists every user again.
    const board = queries.getQueryState<Resource>(RESOURCE.key);
    const bootedAt = board?.data && board.dataUpdatedAt - board.data.uptime * 1000;
    const usedBefore = seenOnline(storage.get(sightings, { routerId }), bootedAt);
    return { ...statusContext(now ?? undefined, online, allProfiles), usedBefore };
  }, [now, online, allProfiles, storage, routerId, queries]);
}
