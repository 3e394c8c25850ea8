import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { glanceAtRouterTime, type RouterTime } from '@/hotspot/clock/reading';
import { noteOnline } from '@/hotspot/voucher/sightings';
import { yieldToScreen } from '@/lib/in-slices';
import { profiles, type Profile } from '@/routeros/menus/profiles';
import { resource, type Resource } from '@/routeros/menus/resource';
import { sessions, type Session } from '@/routeros/menus/sessions';
import { useStorage } from '@/ui/hooks/stored';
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
      yieldToScreen()
        .then(() => noteOnline(storage, routerId, online))
        .catch(() => undefined);
  }, [storage, routerId, online]);
  return query;
}

export function useReadSessionsAhead(): () => void {
  return useReadAhead(SESSIONS);
}

/** The router's time at its last reading, within about a minute. */
export function useRouterClock(): UseQueryResult<RouterTime> {
  return useRouterQuery({ key: ['clock'], read: glanceAtRouterTime, pollSeconds: 60, freshSeconds: 2 });
}
