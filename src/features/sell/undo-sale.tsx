import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCounterMode } from '@/connection/counter-mode';
import { useAccess } from '@/connection/use-access';
import { useRouterTarget } from '@/connection/use-router-target';
import { useMoney } from '@/connection/use-site';
import type { Entry } from '@/hotspot/books/entry';
import { undoCounterSale } from '@/hotspot/counter/undo';
import { amountPaid } from '@/hotspot/figures/takings';
import { Button } from '@/ui/controls/button';
import { ExplainedError } from '@/ui/feedback/error-text';
import { ErrorNotice } from '@/ui/feedback/notice';
import { useAction } from '@/ui/hooks/use-action';
import { useConfirm } from '@/ui/overlays/confirm';

/** Only the owner can take back the money for a code that the customer has had the use of. */
export function UndoSale({ entry }: { entry: Entry<'counter'> }): ReactNode {
  const { t } = useTranslation('sell');
  const target = useRouterTarget();
  const confirm = useConfirm();
  const atCounter = useCounterMode() !== undefined;
  const facts = { plan: entry.plan, amount: useMoney()(amountPaid(entry)) };
  const agrees = (about: 'unused' | 'used'): Promise<boolean> =>
    confirm({
      title: t(`undo.${about}.title`, facts),
      text: t(`undo.${about}.text`, facts),
      confirm: t(`undo.${about}.confirm`),
      danger: true,
    });
  const undo = useAction(async () => {
    if (!(await agrees('unused')) || (await undoCounterSale(target, entry.id)) === 'undone') return;
    if (atCounter) throw new ExplainedError(t('undo.ownerOnly'));
    if (await agrees('used')) await undoCounterSale(target, entry.id, { evenIfUsed: true });
  });
  return (
    <>
      <ErrorNotice error={undo.error} />
      <Button
        kind="quiet"
        icon="undo"
        label={t('undo.open')}
        disabled={!useAccess().canWrite}
        busy={undo.busy}
        onPress={undo.start}
      />
    </>
  );
}
