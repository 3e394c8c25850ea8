import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { Takings } from '@/hotspot/figures/takings';
import { openSalesCopy, type SalesCopy } from '@/hotspot/sales/copy';
import { noteRouterClock, routerNow } from '@/hotspot/router-now';
import { copySales, type SyncOptions, type SyncOutcome } from '@/hotspot/sales/sync';
import type { Run } from '@/routeros/command';
import type { WallTime } from '@/routeros/values/wall-time';
import { clockOffsets, salesMarks } from '@/storage/tables/sales';
import { useRecord, useStorage } from '@/ui/hooks/stored';
import { useConnection } from './connection';
import { useRouterQuery } from './use-router-query';

const POLL_SECONDS = 60;

const nothingToFollow = (): (() => void) => () => undefined;

/** The phone's copy of the sales and the books. It needs no router, and renders again as its `ledger` changes. */
export function useSalesCopy(): UseQueryResult<SalesCopy> {
  const storage = useStorage();
  const routerId = useConnection().router.id;
  const query = useQuery({
    queryKey: ['sales', 'book'],
    // Opening it again is free, unless a restore has replaced what is stored.
    queryFn: () => openSalesCopy(storage, routerId),
    structuralSharing: false,
    gcTime: 0,
  });
  const { data: salesCopy, refetch } = query;
  useEffect(() => {
    const reopenIfReplaced = (): void => void (salesCopy && !salesCopy.isCurrent && refetch());
    reopenIfReplaced();
    return storage.subscribe(salesMarks, reopenIfReplaced);
  }, [storage, salesCopy, refetch]);
  // Screens read the copy itself as they draw, so React must learn of a change at once, or it may skip their effects.
  const subscribe = salesCopy?.subscribe ?? nothingToFollow;
  useSyncExternalStore(subscribe, () => salesCopy?.ledger);
  useSyncExternalStore(subscribe, () => `${salesCopy?.seen?.wholeAt} ${salesCopy?.phoneOnly}`);
  return query;
}

/** Undefined until the copy is open. A new one whenever a sale or an entry comes in. */
export function useTakings(): Takings | undefined {
  const ledger = useSalesCopy().data?.ledger;
  return useMemo(() => ledger && new Takings(ledger), [ledger]);
}

/** Keeps the copy up to date while the screen is in view. Null on a router that has no sales records to give. */
export function useSalesSync(
  purpose: 'tile' | 'report',
  options: SyncOptions,
): UseQueryResult<SyncOutcome | null> {
  const storage = useStorage();
  const routerId = useConnection().router.id;
  async function read(run: Run): Promise<SyncOutcome | null> {
    // No report can be drawn before "today" is known. After that, the sales matter more.
    const clockKnown = storage.get(clockOffsets, { routerId }) !== undefined;
    if (!clockKnown) await noteRouterClock(run, storage, routerId);
    const { outcome } = await copySales({ run, storage, routerId }, options);
    if (clockKnown) await noteRouterClock(run, storage, routerId);
    return outcome ?? null;
  }
  const freshSeconds = purpose === 'tile' ? POLL_SECONDS : 0;
  return useRouterQuery({ key: ['sales', 'sync', purpose], read, pollSeconds: POLL_SECONDS, freshSeconds });
}

export function useRouterNow(): WallTime {
  return routerNow(useRecord(clockOffsets, { routerId: useConnection().router.id }));
}
