import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { RecordLedger } from '@/hotspot/sales/ledger';
import { copySales, type SyncOutcome } from '@/hotspot/sales/sync';
import { readWaitingRows, type WaitingRows } from '@/hotspot/scripts/waiting-logins';
import { deviceRecords, evidenceOf, type DeviceRecords, type Evidence } from '@/hotspot/voucher/evidence';
import { anyKeepsTerms, NONE_KEPT, readKeptTerms, type KeptTerms } from '@/hotspot/voucher/own-terms';
import type { Profile } from '@/routeros/menus/profiles';
import type { Resource } from '@/routeros/menus/resource';
import { batches } from '@/storage/tables/batches';
import { useRecords } from '@/ui/hooks/stored';
import { useConnection } from './connection';
import { useRouterClock, useSessions, useProfiles, useResource, RESOURCE } from './router-data';
import { useRouterQuery } from './use-router-query';
import { useRouterTarget } from './use-router-target';
import { useSalesCopy } from './use-sales';

const NO_SALES = new RecordLedger();
const NONE_WAITING: WaitingRows = new Map();
/** A longer read of sales would keep the next customer waiting. */
const WHOLE_READ_LIMIT = 2000;
const FRESH_SECONDS = 60;

/** What the device knows of the open router's vouchers. `whole` is false while its sales are being loaded. */
export function useDeviceRecords(): DeviceRecords & { whole: boolean } {
  const { storage, routerId } = useRouterTarget();
  const made = useRecords(batches, routerId);
  const { data: salesCopy, isPending } = useSalesCopy();
  const ledger = salesCopy?.ledger ?? NO_SALES;
  // Sightings are not watched: a new one is of someone who is online, and each change lists every user again.
  return useMemo(
    () => ({
      ...deviceRecords(storage, routerId, ledger),
      made,
      whole: !isPending,
    }),
    [storage, routerId, made, ledger, isPending],
  );
}

/** Brings in the router's newest sales. Null on a router that has none to give. */
export function useNewSales(enabled = true, pollSeconds?: number): UseQueryResult<SyncOutcome | null> {
  const target = useRouterTarget();
  const wholeReadLimit = useConnection().isDemo ? undefined : WHOLE_READ_LIMIT;
  return useRouterQuery({
    key: ['sales', 'newest'],
    read: async (run) => (await copySales({ ...target, run }, { wholeReadLimit })).outcome ?? null,
    enabled,
    pollSeconds,
  });
}

/** An edit that leaves earlier terms also changes its plan's script, which reads them again. */
function useKeptTerms(allProfiles: readonly Profile[] = []): KeptTerms | undefined {
  const enabled = anyKeepsTerms(allProfiles);
  const key = ['kept-terms', allProfiles.map(({ onLogin }) => onLogin)];
  const { data } = useRouterQuery({ key, read: readKeptTerms, freshSeconds: FRESH_SECONDS, enabled });
  return enabled ? data : NONE_KEPT;
}

/**
 * Undefined until the sessions, the plans, the clock and the device's sales are all in: a status without them could
 * be wrong. Newer sales and waiting logins follow, and `catchUp` holds those reads back for one that matters more.
 */
export function useEvidence({ catchUp = true } = {}): Evidence | undefined {
  const time = useRouterClock().data;
  const online = useSessions().data;
  const allProfiles = useProfiles().data;
  // Only whether it is in: the Dashboard polls it, and each new piece of evidence lists every user again.
  const boardStatus = useResource().status;
  const queries = useQueryClient();
  const records = useDeviceRecords();
  const { storage, routerId } = useRouterTarget();

  const enabled = catchUp && time !== undefined && online !== undefined && allProfiles !== undefined;
  const waitingRead = {
    key: ['waiting-logins'],
    read: readWaitingRows,
    freshSeconds: FRESH_SECONDS,
    enabled,
  };
  const { data: rows, isPending } = useRouterQuery(waitingRead);
  const waiting = rows?.size ? rows : NONE_WAITING;
  // A sale is the only sign of a session that began and ended unseen. A poll that finds none changes nothing.
  useNewSales(enabled && !isPending, FRESH_SECONDS);
  const kept = useKeptTerms(allProfiles);

  return useMemo(() => {
    const board = boardStatus === 'pending' ? undefined : queries.getQueryState<Resource>(RESOURCE.key);
    if (!time || !kept || !online || !allProfiles || !board?.data || !records.whole) return undefined;
    const bootedAt = board.dataUpdatedAt - board.data.uptime * 1000;
    const facts = { ...time, bootedAt, online, allProfiles, waiting, kept };
    return evidenceOf(deviceRecords(storage, routerId, records), facts);
  }, [time, kept, online, allProfiles, boardStatus, queries, waiting, records, storage, routerId]);
}
