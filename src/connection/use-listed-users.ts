import { startTransition, useEffect, useRef, useState } from 'react';
import { createLister, type ListedUser } from '@/hotspot/users/user-list';
import { yieldToScreen } from '@/lib/in-slices';
import type { HotspotUser } from '@/routeros/menus/users';
import { useDeferredStore } from '@/ui/hooks/use-deferred-store';
import { useConnection } from './connection';
import { useDeviceRecords, useEvidence } from './use-evidence';
import { useUsersChangedByLogins } from './use-users';

export interface Listing {
  entries: readonly ListedUser[];
  /** False while the first read is still bringing rows. */
  whole: boolean;
  hasStatuses: boolean;
}

/** Undefined until there is something to show. `all` is the whole table, once it is in. */
export function useListing(all: readonly HotspotUser[] | undefined): Listing | undefined {
  const { userTable } = useConnection();
  const arriving = useDeferredStore(userTable.arrivals.subscribe, userTable.arrivals.current);
  const catchingUp = useDeferredStore(userTable.subscribe, userTable.catchingUp);
  const records = useDeviceRecords();
  const [list] = useState(createLister);
  const anyEvidence = useEvidence({ catchUp: all !== undefined });
  const evidence = all && anyEvidence;
  const source = all ?? arriving;
  const [listing, setListing] = useState<Listing>();
  const turns = useRef({ begun: 0, shown: 0 });
  useUsersChangedByLogins(all, evidence);

  useEffect(() => {
    if (!source) return;
    const turn = ++turns.current.begun;
    void yieldToScreen()
      .then(() => list(source, records, evidence, userTable.catchingUp()))
      .then((entries) => {
        if (turn < turns.current.shown) return;
        turns.current.shown = turn;
        startTransition(() =>
          setListing({ entries, whole: source === all, hasStatuses: evidence !== undefined }),
        );
      });
  }, [list, source, all, records, evidence, userTable, catchingUp]);
  return source && listing;
}
