import {
  keepPreviousData,
  notifyManager,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { NameIndex } from '@/hotspot/diagnosis/name-index';
import { cardOf, indexPast, type Card, type Past } from '@/hotspot/diagnosis/past';
import { followLog, type LogTail } from '@/hotspot/logs/tail';
import type { Sale } from '@/hotspot/sales/sale';
import { copySales, type SyncOutcome } from '@/hotspot/sales/sync';
import type { LogEntry } from '@/routeros/menus/log';
import { ifAvailable } from '@/routeros/menus/menu';
import type { HotspotUser } from '@/routeros/menus/users';
import { useLatest } from '@/ui/hooks/use-latest';
import { useConnection } from '../connection/connection';
import { useRouterBatches } from '../connection/use-router-batches';
import { useRouterQuery } from '../connection/use-router-query';
import { useRouterTarget } from '../connection/use-router-target';
import { useSalesBook } from '../sales/use-sales';
import { USERS_KEY } from '../users/user-table';
import { CHECK_KEY } from './use-lookup';

/** A longer read of sales would keep the next customer waiting. */
const WHOLE_READ_LIMIT = 2000;
const LOG_KEY = [...CHECK_KEY, 'log'];

export function useCard(name: string): Card | undefined {
  const all = useRouterBatches();
  return useMemo(() => cardOf(name, all), [name, all]);
}

/** Brings in the router's newest sales. Null on a router that has none to give. */
export function useNewSales(enabled = true): UseQueryResult<SyncOutcome | null> {
  const target = useRouterTarget();
  const { isDemo } = useConnection();
  const wholeReadLimit = isDemo ? undefined : WHOLE_READ_LIMIT;
  return useRouterQuery({
    key: [...CHECK_KEY, 'sales'],
    read: async (run) => (await copySales({ ...target, run }, { wholeReadLimit })).outcome ?? null,
    enabled,
  });
}

/** Undefined until the phone's copy has been searched. */
export function useSalesOf(name: string): readonly Sale[] | undefined {
  const book = useSalesBook();
  return useQuery({
    queryKey: [...CHECK_KEY, 'sales-of', name, book.data?.version()],
    queryFn: async () => (await book.data?.ledger.salesOf(name)) ?? [],
    enabled: !book.isPending,
    placeholderData: keepPreviousData,
  }).data;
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
  const { data: book, isPending } = useSalesBook();
  const version = book?.version();
  const building = useMemo(
    () => (isPending ? undefined : indexPast(book?.ledger, all).then((past) => ({ past, version }))),
    [isPending, book, version, all],
  );
  const built = useLatest(building);
  return { past: built?.past, behind: built?.version !== version };
}
