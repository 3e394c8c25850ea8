import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccess } from '@/connection/use-access';
import { useNewSales } from '@/connection/use-evidence';
import { useRouterTarget } from '@/connection/use-router-target';
import { useSalesCopy } from '@/connection/use-sales';
import { useMoney } from '@/connection/use-site';
import { UnsentNotice } from '@/connection/unsent-entries';
import type { Draft } from '@/hotspot/books/entry';
import { recordEntries } from '@/hotspot/books/outbox';
import { listSellers } from '@/hotspot/figures/seller-account';
import { Button } from '@/ui/controls/button';
import { Notice } from '@/ui/feedback/notice';
import { EnterSubmits } from '@/ui/forms/enter-submits';
import { Select } from '@/ui/forms/select';
import { useAction } from '@/ui/hooks/use-action';
import { Sheet } from '@/ui/overlays/sheet';
import { WorkSheet } from '@/ui/overlays/work-sheet';
import { usePrint } from '../printing/use-print';
import { usePayment } from './fields';
import { useSellerWords } from './use-seller-words';

interface Props {
  /** Without it, the sheet asks who is paying. */
  seller?: string;
  onClose: () => void;
}

/** Shows no balance, so that a cashier may use it too. */
export function PaymentSheet({ seller: given, onClose }: Props): ReactNode {
  const { t } = useTranslation(['sellers', 'vouchers', 'printing', 'common']);
  const [target, money, print, words] = [useRouterTarget(), useMoney(), usePrint(), useSellerWords()];
  const ledger = useSalesCopy().data?.ledger;
  const { canWrite } = useAccess();
  useNewSales(given === undefined);
  const sellers = useMemo(() => (ledger && given === undefined ? listSellers(ledger) : []), [ledger, given]);
  const [seller, setSeller] = useState(given);
  const { amount, tender, fields } = usePayment();
  const [paid, setPaid] = useState<Draft<'settlement'>>();
  const work = useAction(async () => {
    if (!canWrite || !seller || !amount) return;
    const payment = { kind: 'settlement', seller, amount, tender } as const;
    await recordEntries(target, [payment]);
    setPaid(payment);
  });
  const title = t('payment.take');
  if (paid) {
    const printReceipt = (): void => {
      onClose();
      print({ slip: words.receipt(paid.seller, paid) });
    };
    const footer = (
      <>
        <Button grow icon="printer" label={t('printing:print')} onPress={printReceipt} />
        <Button grow kind="primary" label={t('common:done')} onPress={onClose} />
      </>
    );
    return (
      <Sheet {...{ title, onClose, footer }}>
        <Notice tone="good" title={t('payment.taken', { seller: paid.seller, amount: money(paid.amount) })} />
        <UnsentNotice />
      </Sheet>
    );
  }
  return (
    <WorkSheet
      {...{ title, work, onClose }}
      button={{ kind: 'primary', label: t('common:save'), disabled: !canWrite || !seller || !amount }}
    >
      {given === undefined && sellers.length === 0 && <Notice title={t('empty.title')} />}
      {sellers.length > 0 && (
        <Select
          label={t('vouchers:batch.seller')}
          options={sellers.map(({ name }) => ({ value: name, label: name }))}
          value={seller}
          onChange={setSeller}
        />
      )}
      <EnterSubmits value={work.start}>{fields}</EnterSubmits>
    </WorkSheet>
  );
}
