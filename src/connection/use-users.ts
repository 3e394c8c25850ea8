import { useQueryClient, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';
import type { Evidence } from '@/hotspot/voucher/evidence';
import type { HotspotUser } from '@/routeros/menus/users';
import { useDeferredStore } from '@/ui/hooks/use-deferred-store';
import { useConnection } from './connection';
import { useReadAhead, useRouterQuery, type Options } from './use-router-query';
import { UserTable, USERS_KEY } from './user-table';

const tables = new WeakMap<QueryClient, UserTable>();

function useUserTable(): UserTable {
  const queries = useQueryClient();
  const table = tables.get(queries) ?? new UserTable(queries);
  tables.set(queries, table);
  return table;
}

function useUsersRead(): Options<HotspotUser[]> {
  return { key: USERS_KEY, read: useUserTable().read, freshSeconds: 300, structuralSharing: false };
}

/** The whole table, read once and then kept up through `useUserCache`. Data counters are read only where there is a data limit. */
export function useUsers(): UseQueryResult<HotspotUser[]> {
  return useRouterQuery(useUsersRead());
}

export function useReadUsersAhead(): () => void {
  return useReadAhead(useUsersRead());
}

/** The users so far, during the first read. They are not the whole table, and not enough for a status. */
export function useArrivingUsers(): readonly HotspotUser[] | undefined {
  const table = useUserTable();
  return useDeferredStore(
    table.subscribe,
    useCallback(() => table.arriving, [table]),
  );
}

/** For a screen that judges the table's users by this evidence. */
export function useUsersChangedByLogins(evidence: Evidence | undefined): void {
  const { run } = useConnection();
  const table = useUserTable();
  useEffect(() => {
    if (evidence) table.followLogins(run, evidence);
  }, [evidence, run, table]);
}

export interface UserCache {
  /** Adds or replaces users as the router now has them. */
  keep(changed: readonly HotspotUser[]): void;
  forget(ids: readonly string[]): void;
  /** For when it is not known what changed. */
  reload(): Promise<void>;
}

export function useUserCache(): UserCache {
  const table = useUserTable();
  return useMemo(
    () => ({
      keep: (changed) => table.keep(changed),
      forget: (ids) => table.edit(new Map(ids.map((id) => [id, undefined]))),
      reload: () => table.reload(),
    }),
    [table],
  );
}
