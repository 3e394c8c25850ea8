import { arktypeResolver } from '@hookform/resolvers/arktype';
import { type } from 'arktype';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TenderChips } from '@/connection/tender-chips';
import { useSite } from '@/connection/use-site';
import type { Tender } from '@/hotspot/books/entry';
import { typedMoney } from '@/hotspot/input/typed-money';
import { nameOf, type Member, type Outlook } from '@/hotspot/members/member';
import type { PaymentOrder } from '@/hotspot/members/payments';
import { dueAfterPaying, hasLapsed } from '@/hotspot/members/period';
import type { Money } from '@/hotspot/money';
import { Button, IconButton } from '@/ui/controls/button';
import { ErrorNotice } from '@/ui/feedback/notice';
import { currencyDecimals } from '@/ui/format/format';
import { useFormat } from '@/ui/format/use-format';
import { TextField } from '@/ui/forms/fields';
import { moneyText } from '@/ui/forms/rules';
import { useAction } from '@/ui/hooks/use-action';
import { Row } from '@/ui/layout';
import { Figure } from '@/ui/layout/facts';
import { Sheet } from '@/ui/overlays/sheet';
import { Text } from '@/ui/text';

const MOST_MONTHS = 24;

interface Props {
  member: Member;
  price: Money;
  outlook: Outlook;
  onPay: (order: PaymentOrder) => Promise<void>;
  onClose: () => void;
}

export function PaySheet({ member, price, outlook, onPay, onClose }: Props): ReactNode {
  const { t } = useTranslation(['members', 'common']);
  const format = useFormat();
  const [months, setMonths] = useState(1);
  const [tender, setTender] = useState<Tender>('cash');
  const { control, handleSubmit, setValue, setError } = useForm({
    resolver: arktypeResolver(type({ amount: moneyText(currencyDecimals(useSite().currency)) })),
    defaultValues: { amount: typedMoney(price) },
  });
  const until = dueAfterPaying(member, months, outlook);
  function choose(count: number): void {
    setMonths(count);
    if (price > 0) setValue('amount', typedMoney(price * count));
  }
  const pay = useAction(
    handleSubmit(async ({ amount }) => {
      if (amount > 0 || tender === 'free') await onPay({ until, amount, tender });
      else setError('amount', { message: t('common:invalid.required') });
    }),
  );
  return (
    <Sheet
      title={nameOf(member)}
      onClose={pay.busy ? undefined : onClose}
      footer={<Button grow kind="primary" label={t('pay.confirm')} busy={pay.busy} onPress={pay.start} />}
    >
      <Row>
        <IconButton
          icon="minus-box-outline"
          label={t('pay.fewer')}
          disabled={months === 1}
          onPress={() => choose(months - 1)}
        />
        <Text kind="heading" centered aria-live="polite" style={{ flex: 1 }}>
          {t('pay.months', { count: months })}
        </Text>
        <IconButton
          icon="plus-box-outline"
          label={t('pay.more')}
          disabled={months === MOST_MONTHS}
          onPress={() => choose(months + 1)}
        />
      </Row>
      <TextField control={control} name="amount" label={t('pay.amount')} inputMode="decimal" />
      <TenderChips value={tender} onChange={setTender} />
      <Figure
        label={t('pay.until')}
        value={format.wallTime(until.due, 'date')}
        note={hasLapsed(member, outlook) ? t('pay.fromToday') : undefined}
      />
      <ErrorNotice error={pay.error} />
    </Sheet>
  );
}
