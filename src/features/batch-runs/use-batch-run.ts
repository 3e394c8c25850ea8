import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRouterBatches } from '@/connection/use-router-batches';
import { useRouterTarget } from '@/connection/use-router-target';
import { createBatches, type BatchOrder } from '@/hotspot/batches/create-batches';
import { closeBatches, resumeBatches } from '@/hotspot/batches/resume-batches';
import type { BatchRun } from '@/hotspot/batches/send-batches';
import type { BulkOptions } from '@/hotspot/users/outcome';
import type { Batch } from '@/storage/tables/batches';
import { ExplainedError } from '@/ui/feedback/error-text';
import { useAction } from '@/ui/hooks/use-action';
import { useTrackedWork, type Work } from '@/ui/overlays/progress-sheet';

export interface BatchRunner {
  create: (orders: readonly BatchOrder[]) => void;
  resume: (batchIds: string[]) => void;
  /** Gives up the codes that the router does not have. */
  close: (batchIds: string[]) => void;
  work: Work | undefined;
  /** The batches of the last run, once it has saved any. */
  batchIds: string[] | undefined;
  forget: () => void;
  /** Why the last run failed or stopped early. */
  error: unknown;
}

export function useBatchRun(): BatchRunner {
  const { t } = useTranslation('vouchers');
  const target = useRouterTarget();
  const [work, track] = useTrackedWork();
  const [batchIds, setBatchIds] = useState<string[]>();

  const { start, error } = useAction(
    async (title: string, total: number, job: (options: BulkOptions) => Promise<BatchRun | void>) => {
      const result = await track(title, total, job);
      if (!result) return;
      if (result.batchIds.length > 0) setBatchIds(result.batchIds);
      if (result.problem) throw new ExplainedError(t(`problems.${result.problem}`));
      if (result.stoppedBy) throw result.stoppedBy;
    },
  );
  return {
    create(orders) {
      const total = orders.reduce((sum, { count, batchCount }) => sum + count * batchCount, 0);
      start(t('batch.working'), total, (options) => createBatches(target, orders, options));
    },
    resume: (ids) => start(t('batch.working'), 0, (options) => resumeBatches(target, ids, options)),
    close: (ids) => start(t('unfinished.checking'), 0, () => closeBatches(target, ids)),
    work,
    batchIds,
    forget: () => setBatchIds(undefined),
    error,
  };
}

/** The batches of a run, as they are stored now. */
export function useBatches(batchIds: readonly string[]): Batch[] {
  const all = useRouterBatches();
  return batchIds.flatMap((wanted) => all.find(({ id }) => id === wanted) ?? []);
}
