import { notifyManager, useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useRouterBatches } from '@/connection/use-router-batches';
import { useRouterQuery } from '@/connection/use-router-query';
import { useSalesCopy } from '@/connection/use-sales';
import { USERS_KEY } from '@/connection/user-table';
import { NameIndex } from '@/hotspot/check/name-index';
import { indexPast, type Past } from '@/hotspot/check/past';
import { followLog, type LogTail } from '@/hotspot/logs/tail';
import { issuedCodes, type IssuedCode } from '@/hotspot/voucher/issued';
import type { LogEntry } from '@/routeros/menus/log';
import { ifAvailable } from '@/routeros/menus/menu';
import type { HotspotUser } from '@/routeros/menus/users';
import { useLatest } from '@/ui/hooks/use-latest';
import { CHECK_KEY } from './use-lookup';

const LOG_KEY = [...CHECK_KEY, 'log'];

export function useIssuedCode(name: string): IssuedCode | undefined {
  return issuedCodes(useRouterBatches()).get(name);
}

export function useLogEntries(): readonly LogEntry[] | undefined {
  const queries = useQueryClient();
  return useRouterQuery({
    key: LOG_KEY,
    read: async (run) => (await ifAvailable(followLog(run, queries.getQueryData<LogTail>(LOG_KEY)))) ?? null,
    structuralSharing: false,
  }).data?.entries;
}

/** Of the users that some screen has read. It asks the router for nothing. */
export function useUserIndex(): NameIndex<HotspotUser> | undefined {
  const queries = useQueryClient();
  const subscribe = useCallback(
    (onChange: () => void) => queries.getQueryCache().subscribe(notifyManager.batchCalls(onChange)),
    [queries],
  );
  const all = useSyncExternalStore(subscribe, () => queries.getQueryData<HotspotUser[]>(USERS_KEY));
  return useLatest(useMemo(() => all && NameIndex.of(all, ({ name }) => name), [all]));
}

/** `behind` is true while it lacks sales that the phone has. */
export function usePast(): { past: Past | undefined; behind: boolean } {
  const all = useRouterBatches();
  const { data: salesCopy, isPending } = useSalesCopy();
  const version = salesCopy?.ledger;
  const building = useMemo(
    () => (isPending ? undefined : indexPast(version?.sales, all).then((past) => ({ past, version }))),
    [isPending, version, all],
  );
  const built = useLatest(building);
  return { past: built?.past, behind: built?.version !== version };
}
