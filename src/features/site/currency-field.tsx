import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MONEY_UNIT } from '@/hotspot/money';
import { useFormat } from '@/ui/format/use-format';
import { SearchField } from '@/ui/forms/search-field';
import { PickerField } from '@/ui/forms/select';
import { ListRow } from '@/ui/lists/list-row';
import { Sheet } from '@/ui/overlays/sheet';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { currencyName, findCurrencies, listCurrencies } from './currencies';

const SAMPLE = 5000 * MONEY_UNIT;

interface Props {
  value: string;
  onChange: (code: string) => void;
}

function CurrencySheet({ value, onChange, onClose }: Props & { onClose: () => void }): ReactNode {
  const { t, i18n } = useTranslation(['site', 'common']);
  const [typed, setTyped] = useState('');
  const all = useMemo(() => listCurrencies(i18n.language), [i18n.language]);
  const found = findCurrencies(all, typed);
  const row = (code: string, title: string): ReactNode => (
    <ListRow
      key={code}
      title={title}
      selected={code === value}
      trailing={<Text color="muted">{code}</Text>}
      onPress={() => {
        onChange(code);
        onClose();
      }}
    />
  );
  return (
    <Sheet flush title={t('currency')} onClose={onClose}>
      <View style={{ padding: space.lg, paddingTop: space.xs, gap: space.md }}>
        <SearchField value={typed} onChange={setTyped} placeholder={t('currencySearch')} />
        {found.length === 0 && <Text color="muted">{t('common:nothingMatches')}</Text>}
      </View>
      {typed === '' && row('', t('noCurrency'))}
      {found.map(({ code, name }) => row(code, name))}
    </Sheet>
  );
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
