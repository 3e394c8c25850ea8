import { arktypeResolver } from '@hookform/resolvers/arktype';
import { type, type Out, type Type } from 'arktype';
import i18next from 'i18next';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRouterTarget } from '@/connection/use-router-target';
import { useMoney, useSite } from '@/connection/use-site';
import type { Entry } from '@/hotspot/books/entry';
import { closeTill } from '@/hotspot/figures/till';
import { readTypedMoney } from '@/hotspot/input/typed-money';
import type { Money } from '@/hotspot/money';
import { openSalesCopy } from '@/hotspot/sales/copy';
import { Notice } from '@/ui/feedback/notice';
import { currencyDecimals } from '@/ui/format/format';
import { EnterSubmits } from '@/ui/forms/enter-submits';
import { TextField } from '@/ui/forms/fields';
import { moneyText, requiredText } from '@/ui/forms/rules';
import { useAction } from '@/ui/hooks/use-action';
import { Facts } from '@/ui/layout/facts';
import { WorkSheet } from '@/ui/overlays/work-sheet';
import { useTillWords } from './use-till-words';

type Count<Amount> = Record<'counted' | 'float', Amount>;

const countRules = (decimals: number): Type<(typed: Count<string>) => Out<Count<Money>>> =>
  type({ counted: requiredText(30).pipe(moneyText(decimals)), float: moneyText(decimals) }).pipe(
    (cash, context) =>
      cash.float <= cash.counted
        ? cash
        : context.error({ message: i18next.t('till:tooMuchLeft'), relativePath: ['float'] }),
  );

interface Props {
  expected: Money;
  onClose: () => void;
  onClosed: (closing: Entry<'till'>) => void;
}

export function CountSheet({ expected, onClose, onClosed }: Props): ReactNode {
  const { t } = useTranslation('till');
  const target = useRouterTarget();
  const money = useMoney();
  const { difference } = useTillWords();
  const decimals = currencyDecimals(useSite().currency);
  const { control, handleSubmit } = useForm<Count<string>, unknown, Count<Money>>({
    resolver: arktypeResolver(countRules(decimals)),
    defaultValues: { counted: '', float: '' },
  });
  const typed = useWatch({ control, name: 'counted' });
  const counted = typed.trim() === '' ? undefined : readTypedMoney(typed, decimals);
  const close = useAction(() =>
    handleSubmit(async (cash) => {
      const { books } = (await openSalesCopy(target.storage, target.routerId)).ledger;
      const closing = await closeTill(target, books, cash);
      onClose();
      onClosed(closing);
    })(),
  );
  return (
    <WorkSheet
      title={t('close')}
      work={close}
      button={{ kind: 'primary', label: t('confirm') }}
      onClose={onClose}
    >
      <Facts facts={[[t('expected'), money(expected)]]} />
      <EnterSubmits value={close.start}>
        <TextField control={control} name="counted" label={t('counted')} inputMode="decimal" />
        {typeof counted === 'number' && (
          <Notice
            tone={counted === expected ? undefined : 'warning'}
            icon={counted === expected ? 'check' : undefined}
            title={difference(counted - expected)}
          />
        )}
        <TextField
          control={control}
          name="float"
          label={t('left')}
          hint={t('leftHint')}
          inputMode="decimal"
          placeholder="0"
        />
      </EnterSubmits>
    </WorkSheet>
  );
}
