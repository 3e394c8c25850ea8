import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useProfiles, useSessions } from '@/connection/router-data';
import { useDeviceRecords } from '@/connection/use-evidence';
import { useListing } from '@/connection/use-listed-users';
import { useRouterBatches } from '@/connection/use-router-batches';
import { useRouterQuery } from '@/connection/use-router-query';
import { useRouterTarget } from '@/connection/use-router-target';
import { useSalesCopy } from '@/connection/use-sales';
import { useUsers } from '@/connection/use-users';
import { followPlans } from '@/hotspot/batches/follow-plans';
import { plansOnSale } from '@/hotspot/profiles/plans-on-sale';
import { takeStock, type Stock } from '@/hotspot/stock/stock';
import { useLatest } from '@/ui/hooks/use-latest';

export type StockQuery = Pick<UseQueryResult<Stock>, 'data' | 'error'> & {
  refetch: () => Promise<unknown>;
};

/** Counted from the shared user table and the phone's sales. Nothing is shown from a part of the table. */
export function useStock(): StockQuery {
  const [users, profiles, sessions, salesCopy] = [useUsers(), useProfiles(), useSessions(), useSalesCopy()];
  const listing = useListing(users.data);
  const records = useDeviceRecords();
  const made = useRouterBatches();
  const target = useRouterTarget();
  useRouterQuery({
    key: ['follow-plans', profiles.data?.map(({ id, name }) => [id, name])],
    read: (run) => followPlans({ ...target, run }, profiles.data ?? []).then(() => null),
    freshSeconds: 300,
    enabled: profiles.data !== undefined,
  });
  const entries = listing?.whole && listing.hasStatuses ? listing.entries : undefined;
  const data = useLatest(
    useMemo(
      () => entries && profiles.data && takeStock(entries, plansOnSale(profiles.data), made, records),
      [entries, made, records, profiles.data],
    ),
  );
  return {
    data,
    error: users.error ?? profiles.error ?? sessions.error ?? salesCopy.error,
    refetch: () =>
      Promise.all(
        [users, profiles, sessions, salesCopy].map((query) => query.refetch({ cancelRefetch: false })),
      ),
  };
}
