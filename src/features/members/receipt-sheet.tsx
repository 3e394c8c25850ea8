import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCounterMode } from '@/connection/counter-mode';
import { useAccess } from '@/connection/use-access';
import { useRouterTarget } from '@/connection/use-router-target';
import { useSalesCopy } from '@/connection/use-sales';
import { useMoney, useSite } from '@/connection/use-site';
import { amountPaid } from '@/hotspot/figures/takings';
import { nameOf, type Member } from '@/hotspot/members/member';
import { undoPayment } from '@/hotspot/members/payments';
import { paymentBehind, type MemberPayment } from '@/hotspot/members/period';
import { Button } from '@/ui/controls/button';
import { CancelOr } from '@/ui/controls/cancel-or';
import { ErrorNotice, Notice } from '@/ui/feedback/notice';
import { useFormat } from '@/ui/format/use-format';
import { useAction } from '@/ui/hooks/use-action';
import { Facts, Figure } from '@/ui/layout/facts';
import { Sheet } from '@/ui/overlays/sheet';
import { Text } from '@/ui/text';
import { usePrint } from '../printing/use-print';
import { paymentSlip } from './customer-words';
import { useShowChange } from './use-members';

export interface Receipt {
  payment: MemberPayment;
  /** The router does not have the entry yet. */
  waiting?: boolean;
  /** The router does not have the new date yet. */
  unfinished?: boolean;
}

type Props = Receipt & { member: Member; onClose: () => void };

export function ReceiptSheet(props: Props): ReactNode {
  const { member, payment, waiting, unfinished, onClose } = props;
  const { t } = useTranslation(['members', 'common', 'sales']);
  const format = useFormat();
  const money = useMoney();
  const site = useSite();
  const print = usePrint();
  const { canWrite } = useAccess();
  const atCounter = useCounterMode() !== undefined;
  const mayUndo = canWrite && !atCounter;
  const [undoing, setUndoing] = useState(false);
  const printing = useAction(async () => {
    const slip = await paymentSlip(site, member, payment);
    onClose();
    print({ slip });
  });
  if (undoing) return <UndoSheet {...props} />;
  return (
    <Sheet
      title={t('receipt.title')}
      onClose={onClose}
      footer={
        <>
          <Button grow icon="printer-outline" label={t('receipt.print')} onPress={printing.start} />
          <Button grow kind="primary" label={t('common:done')} onPress={onClose} />
        </>
      }
    >
      <Figure label={nameOf(member)} value={money(amountPaid(payment))} />
      <Facts
        facts={[
          [t('pay.until'), format.wallTime(payment.until, 'date')],
          [t('receipt.date'), format.wallTime(payment.at)],
          [t('sales:columns.tender'), t(`sales:tender.${payment.tender}`)],
          [t('sales:columns.by'), payment.by],
        ]}
      />
      {waiting && <Notice tone="warning" title={t('receipt.waiting')} />}
      {unfinished && <Notice tone="warning" title={t('receipt.unfinished')} />}
      <ErrorNotice error={printing.error} />
      {mayUndo && (
        <Button kind="quiet" icon="undo" label={t('undo.action')} onPress={() => setUndoing(true)} />
      )}
    </Sheet>
  );
}

function UndoSheet({ member, payment, onClose }: Props): ReactNode {
  const { t } = useTranslation('members');
  const format = useFormat();
  const money = useMoney();
  const target = useRouterTarget();
  const showChange = useShowChange();
  const books = useSalesCopy().data?.ledger.books;
  const [movesBack] = useState(() => books && paymentBehind(member, member.period, books)?.id === payment.id);
  const undo = useAction(async () => {
    showChange(member, (await undoPayment(target, member, payment)) ?? member);
    onClose();
  });
  const date = format.wallTime(movesBack ? payment.from : member.period.due, 'date');
  return (
    <Sheet
      title={t('undo.action')}
      onClose={undo.busy ? undefined : onClose}
      footer={
        <CancelOr
          kind="danger"
          label={t('undo.confirm')}
          busy={undo.busy}
          onPress={undo.start}
          onCancel={onClose}
        />
      }
    >
      <Text>{t('undo.text', { amount: money(amountPaid(payment)), name: nameOf(member), date })}</Text>
      <ErrorNotice error={undo.error} />
    </Sheet>
  );
}
