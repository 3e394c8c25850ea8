import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRouterTarget } from '@/connection/use-router-target';
import { deleteOnPurpose } from '@/hotspot/batches/deletions';
import { removeUsers, setUsers, type BulkFields, type ChangeOutcome } from '@/hotspot/users/change-users';
import { removeFinishedVouchers } from '@/hotspot/users/finished-vouchers';
import type { BulkOptions, BulkResult } from '@/hotspot/users/outcome';
import type { HotspotUser } from '@/routeros/menus/users';
import { showToast } from '@/ui/feedback/toast';
import { useAction } from '@/ui/hooks/use-action';
import { useTrackedWork, type Work } from '@/ui/overlays/progress-sheet';

export type BulkChange =
  { kind: 'delete' } | { kind: 'delete-finished' } | { kind: 'change'; fields: BulkFields };

export interface BulkReport extends BulkResult<ChangeOutcome> {
  change: BulkChange;
  targets: readonly HotspotUser[];
}

export interface BulkActions {
  start: (change: BulkChange, targets: readonly HotspotUser[]) => void;
  work: Work | undefined;
  /** Set when some user was not dealt with as asked. */
  report: BulkReport | undefined;
  closeReport: () => void;
  error: unknown;
}

export function useBulkActions(onFinished?: () => void): BulkActions {
  const { t } = useTranslation('users');
  const target = useRouterTarget();
  const { run } = target;
  const [work, track] = useTrackedWork();
  const [report, setReport] = useState<BulkReport>();

  function apply(
    change: BulkChange,
    targets: readonly HotspotUser[],
    options: BulkOptions,
  ): Promise<BulkResult<ChangeOutcome>> {
    if (change.kind === 'change') return setUsers(run, targets, change.fields, options);
    return deleteOnPurpose(target, targets, () =>
      change.kind === 'delete'
        ? removeUsers(run, targets, options)
        : removeFinishedVouchers(target, targets, options),
    );
  }

  const { start, error } = useAction(async (change: BulkChange, targets: readonly HotspotUser[]) => {
    const verb = change.kind === 'change' ? 'change' : 'delete';
    setReport(undefined);
    const result = await track(t(`bulk.${verb}.working`), targets.length, (options) =>
      apply(change, targets, options),
    );
    const { outcomes, stoppedBy } = result;
    if (
      !stoppedBy &&
      outcomes.every(({ state }) => state === 'done' || (state === 'gone' && verb === 'delete'))
    ) {
      showToast(t(`bulk.${verb}.done`, { count: targets.length }));
      onFinished?.();
    } else {
      setReport({ ...result, change, targets });
    }
  });
  return { start, work, report, closeReport: () => setReport(undefined), error };
}
