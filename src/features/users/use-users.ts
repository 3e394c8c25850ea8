import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { users, type HotspotUser } from '@/routeros/menus/users';
import { useRouterQuery } from '../connection/use-router-query';

const USERS_KEY = ['users'];

/** The whole table, read once and then kept up through `useUserCache`. */
export function useUsers(): UseQueryResult<HotspotUser[]> {
  return useRouterQuery({
    key: USERS_KEY,
    read: (run) => users.list(run, undefined, { long: true }),
    freshSeconds: 300,
    structuralSharing: false,
  });
}

export interface UserCache {
  /** Adds or replaces users as the router now has them. */
  keep(changed: readonly HotspotUser[]): void;
  forget(ids: readonly string[]): void;
  /** For when it is not known what changed. */
  reload(): Promise<void>;
}

export function useUserCache(): UserCache {
  const queries = useQueryClient();
  const edit = (change: (byId: Map<string, HotspotUser>) => void): void => {
    const state = queries.getQueryState<HotspotUser[]>(USERS_KEY);
    if (!state?.data) return;
    const byId = new Map(state.data.map((user) => [user.id, user]));
    change(byId);
    queries.setQueryData(USERS_KEY, [...byId.values()], { updatedAt: state.dataUpdatedAt });
  };
  return {
    keep: (changed) => edit((byId) => changed.forEach((user) => byId.set(user.id, user))),
    forget: (ids) => edit((byId) => ids.forEach((id) => byId.delete(id))),
    reload: () => queries.invalidateQueries({ queryKey: USERS_KEY }),
  };
}
