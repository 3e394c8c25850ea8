import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReadableCard } from '@/hotspot/printing/card';
import type { Roll } from '@/hotspot/printing/receipt';
import { Notice } from '@/ui/feedback/notice';
import { PrintOnRoll } from './print-on-roll';
import { fitsReceipt, voucherReceipts } from './receipts';
import type { Choosing } from './use-choices';
import { LoginNotice, useLogin } from './use-login';
import { useWording } from './use-wording';

interface Props {
  vouchers: readonly ReadableCard[];
  roll: Roll;
  choosing: Choosing;
  children: ReactNode;
}

export function PrintReceipts({ vouchers: all, ...shared }: Props): ReactNode {
  const { t } = useTranslation('printing');
  const wording = useWording();
  const { pending } = useLogin();
  const vouchers = useMemo(() => all.filter(fitsReceipt), [all]);
  const receipts = useMemo(() => voucherReceipts(vouchers, wording), [vouchers, wording]);
  const unprintable = all.length - vouchers.length;
  return (
    <PrintOnRoll
      // Other vouchers have other numbers, so a run of them starts afresh.
      key={vouchers.length}
      {...shared}
      name="vouchers"
      receipts={receipts}
      pending={pending}
      below={
        <>
          {unprintable > 0 && (
            <Notice
              tone="warning"
              title={t('unprintable.title', { count: unprintable })}
              text={t('unprintable.text')}
            />
          )}
          <LoginNotice />
        </>
      }
    />
  );
}
