import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MONEY_UNIT } from '@/hotspot/money';
import { useFormat } from '@/ui/format/use-format';
import { SearchSheet } from '@/ui/forms/search-sheet';
import { PickerField } from '@/ui/forms/select';
import { currencyName, findCurrencies, listCurrencies, type Currency } from './currencies';

const SAMPLE = 5000 * MONEY_UNIT;

interface Props {
  value: string;
  onChange: (code: string) => void;
}

function CurrencySheet(props: Props & { onClose: () => void }): ReactNode {
  const { t, i18n } = useTranslation('site');
  const all = useMemo(() => listCurrencies(i18n.language), [i18n.language]);
  const find = (typed: string): Currency[] => [
    ...(typed === '' ? [{ code: '', name: t('noCurrency') }] : []),
    ...findCurrencies(all, typed),
  ];
  return <SearchSheet {...props} title={t('currency')} placeholder={t('currencySearch')} find={find} />;
}

export function CurrencyField({ value, onChange }: Props): ReactNode {
  const { t, i18n } = useTranslation('site');
  const format = useFormat();
  const chosen = value ? `${value} · ${currencyName(value, i18n.language)}` : t('noCurrency');
  return (
    <PickerField
      label={t('currency')}
      hint={t('sample', { amount: format.money(SAMPLE, value) })}
      chosen={chosen}
    >
      {(close) => <CurrencySheet value={value} onChange={onChange} onClose={close} />}
    </PickerField>
  );
}
