import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Evidence } from '@/hotspot/voucher/evidence';
import type { HotspotUser } from '@/routeros/menus/users';
import { useConnection } from './connection';
import { useReadAhead, useRouterQuery, type Options } from './use-router-query';
import { USERS_KEY } from './user-table';

function useUsersRead(): Options<HotspotUser[]> {
  const { read } = useConnection().userTable;
  return { key: USERS_KEY, read, freshSeconds: 300, structuralSharing: false };
}

/** The whole table, read once. It follows every write by itself. Data counters are sure only where there is a data limit. */
export function useUsers(): UseQueryResult<HotspotUser[]> {
  return useRouterQuery(useUsersRead());
}

export function useReadUsersAhead(): () => void {
  return useReadAhead(useUsersRead());
}

/** For a screen that judges the table's users by this evidence. */
export function useUsersChangedByLogins(
  all: readonly HotspotUser[] | undefined,
  evidence: Evidence | undefined,
): void {
  const { userTable } = useConnection();
  useEffect(() => {
    if (all && evidence) userTable.followLogins(evidence);
  }, [all, evidence, userTable]);
}
