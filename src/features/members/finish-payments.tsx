import type { ReactNode } from 'react';
import { useAccess } from '@/connection/use-access';
import { useRouterQuery } from '@/connection/use-router-query';
import { useRouterTarget } from '@/connection/use-router-target';
import type { Member } from '@/hotspot/members/member';
import { finishPayments } from '@/hotspot/members/payments';
import { unfinishedPayments } from '@/storage/tables/unfinished-payments';
import { useRecords } from '@/ui/hooks/stored';
import { useShowChange } from './use-members';

const RETRY_SECONDS = 15;

function useFinishing(enabled: boolean, behind: readonly Member[] = []): void {
  const target = useRouterTarget();
  const showChange = useShowChange();
  useRouterQuery({
    key: ['finish-payments', behind.map(({ login, period }) => login.id + period.after)],
    async read(run) {
      for (const member of await finishPayments({ ...target, run }, behind)) showChange(member, member);
      return null;
    },
    pollSeconds: RETRY_SECONDS,
    outOfView: behind.length === 0,
    enabled,
  });
}

/** Moves the due date of any payment that this device was cut off from, whichever screen is in view. */
export function FinishPayments(): ReactNode {
  useFinishing(useRecords(unfinishedPayments, useRouterTarget().routerId).length > 0);
  return null;
}

/** Does the same for members whose payment another device left. `shown` are `read`, settled by the books. */
export function useCatchUp(read: readonly Member[] = [], shown: readonly Member[] = []): void {
  const behind = shown.filter((member, index) => member !== read[index]);
  useFinishing(useAccess().canWrite && behind.length > 0, behind);
}
