import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { readHistory, type History } from '@/hotspot/stock/history';
import { plansOnSale } from '@/hotspot/stock/plans-on-sale';
import { takeStock, type Stock } from '@/hotspot/stock/stock';
import { batches } from '@/storage/tables/batches';
import { sightings } from '@/storage/tables/sightings';
import { useLatest } from '@/ui/hooks/use-latest';
import { useRecord, useRecords } from '@/ui/stored';
import { useConnection } from '../connection/connection';
import { useProfiles, useSessions } from '../connection/router-data';
import { useSalesBook } from '../sales/use-sales';
import { useListing } from '../users/use-listed-users';
import { useUsers } from '../users/use-users';

export type StockQuery = Pick<UseQueryResult<Stock>, 'data' | 'error'> & {
  refetch: () => Promise<unknown>;
};

function useHistory(book: ReturnType<typeof useSalesBook>['data']): History | undefined {
  const routerId = useConnection().router.id;
  const ours = useRecords(batches, routerId);
  const seen = useRecord(sightings, { routerId });
  const version = book?.version();
  return useLatest(
    useMemo(
      () => (book && version !== undefined ? readHistory(ours, book.ledger, seen) : undefined),
      [ours, book, version, seen],
    ),
  );
}

/** Counted from the shared user table and the phone's sales. Nothing is shown from a part of the table. */
export function useStock(): StockQuery {
  const [users, profiles, sessions, book] = [useUsers(), useProfiles(), useSessions(), useSalesBook()];
  const listing = useListing(users.data);
  const history = useHistory(book.data);
  const entries = listing?.whole && listing.hasStatuses ? listing.entries : undefined;
  const data = useLatest(
    useMemo(
      () => entries && history && profiles.data && takeStock(entries, plansOnSale(profiles.data), history),
      [entries, history, profiles.data],
    ),
  );
  return {
    data,
    error: users.error ?? profiles.error ?? sessions.error ?? book.error,
    refetch: () =>
      Promise.all([users, profiles, sessions, book].map((query) => query.refetch({ cancelRefetch: false }))),
  };
}
