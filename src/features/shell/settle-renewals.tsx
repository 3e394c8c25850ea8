import type { ReactNode } from 'react';
import { useRouterQuery } from '@/connection/use-router-query';
import { useRouterTarget } from '@/connection/use-router-target';
import { settleRenewals } from '@/hotspot/check/open-renewals';
import { openRenewals } from '@/storage/tables/counter';
import { useRecords } from '@/ui/hooks/stored';

/** Finds out what became of a renewal that was cut off, whichever screen is in view. */
export function SettleRenewals(): ReactNode {
  const target = useRouterTarget();
  useRouterQuery({
    key: ['books', 'renewals'],
    read: (run) => settleRenewals({ ...target, run }).then(() => null),
    pollSeconds: 30,
    outOfView: true,
    enabled: useRecords(openRenewals, target.routerId).length > 0,
  });
  return null;
}
