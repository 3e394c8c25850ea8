import { useProfiles } from '@/connection/router-data';
import { useRouterQuery } from '@/connection/use-router-query';
import { countsSales, termsOf } from '@/hotspot/plan';
import type { BatchStock } from '@/hotspot/stock/stock';
import { unusedOf } from '@/hotspot/stock/unused';
import { findUsers } from '@/hotspot/users/find-users';
import { users } from '@/routeros/menus/users';

/** Where a plan records no sales, only a card's own row shows a session that has ended. The user table follows this read. */
export function useUnrecordedLogins(batch: BatchStock | undefined): void {
  const recording = useProfiles().data?.filter((plan) => countsSales(termsOf(plan))) ?? [];
  const ids = (batch ? unusedOf(batch) : [])
    .filter(({ profile }) => !recording.some(({ name }) => name === profile))
    .map(({ id }) => id);
  useRouterQuery({
    key: ['unrecorded-logins', batch?.key],
    read: (run) => findUsers(run, users, 'id', ids).then(() => null),
    freshSeconds: 2,
    enabled: ids.length > 0,
  });
}
