import { startTransition, useEffect, useMemo, useRef, useState } from 'react';
import { createLister, type ListedUser } from '@/hotspot/users/user-list';
import { batchMembers, type Members } from '@/hotspot/vouchers/membership';
import { breathe } from '@/lib/in-slices';
import type { HotspotUser } from '@/routeros/menus/users';
import { useStatusContext } from '../connection/router-data';
import { useRouterBatches } from '../connection/use-router-batches';
import { useArrivingUsers, useUsersOfChangedSessions } from './use-users';

export function useBatchMembers(): Members {
  const all = useRouterBatches();
  return useMemo(() => batchMembers(all), [all]);
}

export interface Listing {
  entries: readonly ListedUser[];
  /** False while the first read is still bringing rows. */
  whole: boolean;
  hasStatuses: boolean;
}

/** Undefined until there is something to show. `all` is the whole table, once it is in. */
export function useListing(all: readonly HotspotUser[] | undefined): Listing | undefined {
  const arriving = useArrivingUsers();
  const members = useBatchMembers();
  const list = useMemo(() => createLister(members), [members]);
  const anyContext = useStatusContext();
  const context = all && anyContext;
  const source = all ?? arriving;
  const [listing, setListing] = useState<Listing>();
  const turns = useRef({ begun: 0, shown: 0 });
  useUsersOfChangedSessions(anyContext);

  useEffect(() => {
    if (!source) return;
    const turn = ++turns.current.begun;
    void breathe()
      .then(() => list(source, context))
      .then((entries) => {
        if (turn < turns.current.shown) return;
        turns.current.shown = turn;
        startTransition(() =>
          setListing({ entries, whole: source === all, hasStatuses: context !== undefined }),
        );
      });
  }, [list, source, all, context]);
  return source && listing;
}
