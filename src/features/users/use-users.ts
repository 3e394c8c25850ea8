import { useQueryClient, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';
import type { StatusContext } from '@/hotspot/voucher-status';
import type { HotspotUser } from '@/routeros/menus/users';
import { useUnhurried } from '@/ui/hooks/use-unhurried';
import { useConnection } from '../connection/connection';
import { useReadAhead, useRouterQuery, type Options } from '../connection/use-router-query';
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

/** The whole table, read once and then kept up through `useUserCache`. `bytes` is read only where there is a data limit. */
export function useUsers(): UseQueryResult<HotspotUser[]> {
  return useRouterQuery(useUsersRead());
}

export function useReadUsersAhead(): () => void {
  return useReadAhead(useUsersRead());
}

/** The users so far, during the first read. They are not the whole table, and not enough for a status. */
export function useArrivingUsers(): readonly HotspotUser[] | undefined {
  const table = useUserTable();
  return useUnhurried(
    table.subscribe,
    useCallback(() => table.arriving, [table]),
  );
}

/** For a screen that judges the table's users by this context. */
export function useUsersOfChangedSessions(context: StatusContext | undefined): void {
  const { run } = useConnection();
  const table = useUserTable();
  const online = context?.sessionsByUser;
  useEffect(() => {
    if (online) table.followSessions(run, online);
  }, [online, run, table]);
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
