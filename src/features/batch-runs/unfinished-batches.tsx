import { useIsFocused } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccess } from '@/connection/use-access';
import { useRouterBatches } from '@/connection/use-router-batches';
import { openCodes } from '@/hotspot/batches/batch';
import { ErrorNotice, Notice } from '@/ui/feedback/notice';
import { useConfirm } from '@/ui/overlays/confirm';
import { ProgressSheet } from '@/ui/overlays/progress-sheet';
import { Sheet } from '@/ui/overlays/sheet';
import { BatchSummary } from './batch-summary';
import { ShareButtons } from './share-buttons';
import { useBatchRun } from './use-batch-run';

/** Offers to finish the batches that a crash, a failure or a cancel left open. */
export function UnfinishedBatches(): ReactNode {
  const { t } = useTranslation('vouchers');
  const all = useRouterBatches();
  // The Sell screen finishes its own sales.
  const open = useMemo(() => all.filter((batch) => !batch.counterSale && openCodes(batch).length > 0), [all]);
  const runner = useBatchRun();
  const confirm = useConfirm();
  const { canWrite } = useAccess();
  const focused = useIsFocused();

  if (runner.work) return <ProgressSheet {...runner.work} />;
  // A sheet would cover the screen in front, and a batch that is being made there would look unfinished.
  if (!focused) return null;
  if (runner.batchIds) {
    return (
      <Sheet
        title={t('summary.title')}
        onClose={runner.forget}
        footer={<ShareButtons batchIds={runner.batchIds} />}
      >
        <BatchSummary resumed batchIds={runner.batchIds} runner={runner} />
      </Sheet>
    );
  }
  if (open.length === 0) return null;

  const ids = open.map(({ id }) => id);
  const giveUp = (): void =>
    void confirm(t('unfinished.giveUp', { returnObjects: true })).then(
      (agreed) => agreed && runner.close(ids),
    );
  return (
    <Notice
      tone="warning"
      title={t('unfinished.title', { count: open.length })}
      text={t('unfinished.text', { count: open.flatMap(openCodes).length })}
      actions={[
        { label: t('unfinished.giveUp.confirm'), onPress: giveUp },
        { label: t('unfinished.resume'), disabled: !canWrite, onPress: () => runner.resume(ids) },
      ]}
    >
      <ErrorNotice error={runner.error} />
    </Notice>
  );
}
