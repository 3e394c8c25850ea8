import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRouterTarget } from '@/connection/use-router-target';
import type { Member } from '@/hotspot/members/member';
import { takePayment, type PaymentOrder } from '@/hotspot/members/payments';
import type { MemberPayment } from '@/hotspot/members/period';
import type { Money } from '@/hotspot/money';
import { lookAtDisk } from '@/hotspot/sales/send';
import { Notice } from '@/ui/feedback/notice';
import { Sheet } from '@/ui/overlays/sheet';
import { PaySheet } from './pay-sheet';
import { ReceiptSheet, type Receipt } from './receipt-sheet';
import { useOutlook, useShowChange } from './use-members';

/** The sheet pays for the member as it was when Paid was pressed, so that a poll cannot move it on to the next month. */
type Step = { at: 'paying'; shown: Member } | ({ at: 'receipt' } & Receipt) | { at: 'changed' };

interface Paying {
  /** Undefined until all that a payment needs has been read. */
  start: (() => void) | undefined;
  show: (payment: MemberPayment) => void;
  sheet: ReactNode;
}

export function usePaying(member: Member | undefined, price: Money | undefined): Paying {
  const { t } = useTranslation('members');
  const target = useRouterTarget();
  const outlook = useOutlook();
  const showChange = useShowChange();
  const [step, setStep] = useState<Step>();
  const show = (payment: MemberPayment): void => setStep({ at: 'receipt', payment });
  if (!member || !outlook || price === undefined) return { start: undefined, show, sheet: null };

  async function pay(shown: Member, order: PaymentOrder): Promise<void> {
    const outcome = await takePayment(target, shown, order, ({ kind, payment }) =>
      setStep({ at: 'receipt', payment, waiting: kind === 'waiting' }),
    );
    if (outcome.member) showChange(shown, outcome.member);
    if (outcome.kind === 'changed') setStep({ at: 'changed' });
    else if (!outcome.member)
      setStep((last) => (last?.at === 'receipt' ? { ...last, unfinished: true } : last));
  }
  const close = (): void => setStep(undefined);
  const sheet = (
    <>
      {step?.at === 'paying' && (
        <PaySheet
          member={step.shown}
          price={price}
          outlook={outlook}
          onPay={(order) => pay(step.shown, order)}
          onClose={close}
        />
      )}
      {step?.at === 'receipt' && <ReceiptSheet {...step} member={member} onClose={close} />}
      {step?.at === 'changed' && (
        <Sheet title={t('pay.changed')} onClose={close}>
          <Notice tone="warning" title={t('pay.changedText')} />
        </Sheet>
      )}
    </>
  );
  const start = (): void => {
    // The payment looks again if this fails.
    lookAtDisk(target).catch(() => undefined);
    setStep({ at: 'paying', shown: member });
  };
  return { start, show, sheet };
}
