import { useEffect, useMemo, useRef, useState } from 'react';
import { findUsers, MOST_PER_QUERY } from '@/hotspot/users/find-users';
import { createLister, type ListedUser } from '@/hotspot/users/user-list';
import type { StatusContext } from '@/hotspot/voucher-status';
import { batchMembers, type Members } from '@/hotspot/vouchers/membership';
import { users, type HotspotUser } from '@/routeros/menus/users';
import { useConnection } from '../connection/connection';
import { useStatusContext } from '../connection/router-data';
import { useRouterBatches } from '../connection/use-router-batches';
import { useArrivingUsers, useUserCache } from './use-users';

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
    void list(source, context).then((entries) => {
      if (turn < turns.current.shown) return;
      turns.current.shown = turn;
      setListing({ entries, whole: source === all, hasStatuses: context !== undefined });
    });
  }, [list, source, all, context]);
  return source && listing;
}

/** A login stamps its user and a logout adds to its counters. Without them, a used voucher would look unused. */
function useUsersOfChangedSessions(context: StatusContext | undefined): void {
  const { run } = useConnection();
  const cache = useUserCache();
  const online = context?.sessionsByUser;
  const last = useRef(online);
  useEffect(() => {
    const before = last.current;
    last.current = online;
    if (!before || !online) return;
    const names = [...before.keys(), ...online.keys()].filter(
      (name) => before.has(name) !== online.has(name),
    );
    if (names.length > MOST_PER_QUERY) void cache.reload();
    else if (names.length > 0) findUsers(run, users, 'name', names).then(cache.keep, cache.reload);
  }, [online, run, cache]);
}
