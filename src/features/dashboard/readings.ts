import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useRouterQuery } from '@/connection/use-router-query';
import { sampleTraffic, type TrafficSample } from '@/hotspot/monitor/traffic';
import { countSessions, type SessionCount } from '@/hotspot/sessions/count';
import { readHealth, type Health } from '@/routeros/menus/health';
import { interfaces, type NetworkInterface } from '@/routeros/menus/interfaces';
import { useSettings } from '@/ui/hooks/stored';

const HEALTH_SECONDS = 30;
const INTERFACES_SECONDS = 300;

export function useOnlineCount({ enabled }: { enabled: boolean }): UseQueryResult<SessionCount> {
  const queries = useQueryClient();
  const key = ['session-count'];
  return useRouterQuery({
    key,
    read: (run) => countSessions(run, queries.getQueryData<SessionCount>(key)),
    pollSeconds: useSettings().dashboardPollSec,
    enabled,
  });
}

/** Null once the router has said that it will not tell, after which it is not asked again. */
export function useHealth(): Health | null | undefined {
  const queries = useQueryClient();
  const key = ['health'];
  return useRouterQuery({
    key,
    read: async (run) => (queries.getQueryData(key) === null ? null : ((await readHealth(run)) ?? null)),
    pollSeconds: HEALTH_SECONDS,
    freshSeconds: HEALTH_SECONDS,
  }).data;
}

export function useInterfaces(): UseQueryResult<NetworkInterface[]> {
  return useRouterQuery({ key: ['interfaces'], read: interfaces.list, freshSeconds: INTERFACES_SECONDS });
}

export function useTraffic(name: string): UseQueryResult<TrafficSample[]> {
  const queries = useQueryClient();
  const key = ['traffic', name];
  return useRouterQuery({
    key,
    read: (run) => sampleTraffic(run, name, queries.getQueryData<TrafficSample[]>(key)),
    pollSeconds: useSettings().dashboardPollSec,
    structuralSharing: false,
  });
}
