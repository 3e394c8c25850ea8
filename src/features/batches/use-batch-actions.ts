import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '@/connection/connection';
import { SESSIONS_KEY } from '@/connection/router-data';
import { useRouterTarget } from '@/connection/use-router-target';
import { vouchersText } from '@/hotspot/batches/batch';
import { isReadable, type Card } from '@/hotspot/printing/card';
import type { BatchStock } from '@/hotspot/stock/stock';
import { readUnusedCards, unusedOf, voidUnused } from '@/hotspot/stock/unused';
import type { ChangeOutcome } from '@/hotspot/users/change-users';
import type { BulkResult } from '@/hotspot/users/outcome';
import { sharing } from '@/platform/share';
import { ExplainedError } from '@/ui/feedback/error-text';
import { useAction } from '@/ui/hooks/use-action';
import { useConfirm } from '@/ui/overlays/confirm';
import { useTrackedWork, type Work } from '@/ui/overlays/progress-sheet';
import { usePrint } from '../printing/use-print';
import { LOW_STOCK_KEY } from './use-low-stock';

type Job = 'print' | 'share' | 'void';

export interface BatchActions {
  start: (job: Job, batch: BatchStock) => void;
  busyWith: Job | undefined;
  work: Work | undefined;
  /** Of the last voiding. */
  result: BulkResult<ChangeOutcome> | undefined;
  error: unknown;
}

export function useBatchActions(): BatchActions {
  const { t } = useTranslation(['batches', 'printing']);
  const { router } = useConnection();
  const target = useRouterTarget();
  const queries = useQueryClient();
  const confirm = useConfirm();
  const print = usePrint();
  const [work, track] = useTrackedWork();
  const [job, setJob] = useState<Job>();
  const [result, setResult] = useState<BatchActions['result']>();

  async function unusedNow(batch: BatchStock): Promise<Card[]> {
    const vouchers = await readUnusedCards(target, batch);
    if (vouchers.length < batch.counts.unused) void queries.invalidateQueries({ queryKey: SESSIONS_KEY });
    if (vouchers.length === 0) throw new ExplainedError(t('noneLeft'));
    return vouchers;
  }

  async function share(vouchers: Card[]): Promise<void> {
    if (!vouchers.every(isReadable)) throw new ExplainedError(t('printing:hidden.text'));
    await sharing.text(
      vouchersText(vouchers.map(({ code, password }) => ({ name: code, password }))),
      'vouchers.txt',
    );
  }

  async function voidStock(batch: BatchStock): Promise<void> {
    const targets = unusedOf(batch);
    const agreed = await confirm({
      title: t('void.title', { count: targets.length }),
      text: `${t('void.text', { plan: batch.plan, router: router.name })}\n\n${t('void.instead')}`,
      confirm: t('void.confirm'),
      danger: true,
    });
    if (!agreed) return;
    const voided = await track(t('void.working'), 0, (options) => voidUnused(target, batch, options));
    for (const queryKey of [SESSIONS_KEY, LOW_STOCK_KEY]) void queries.invalidateQueries({ queryKey });
    setResult(voided);
  }

  const { start, busy, error } = useAction(async (wanted: Job, batch: BatchStock) => {
    setJob(wanted);
    setResult(undefined);
    if (wanted === 'void') await voidStock(batch);
    else if (wanted === 'share') await share(await unusedNow(batch));
    else print({ vouchers: await unusedNow(batch) });
  });
  return { start, busyWith: busy ? job : undefined, work, result, error };
}
