import type { ReactNode } from 'react';
import { Controller, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSite } from '@/connection/use-site';
import type { Readiness } from '@/hotspot/new-hotspot/readiness';
import { useFormat } from '@/ui/format/use-format';
import { SelectField, TextField, ToggleField } from '@/ui/forms/fields';
import { SearchSheet } from '@/ui/forms/search-sheet';
import { PickerField } from '@/ui/forms/select';
import { Row } from '@/ui/layout';
import { Tile } from '@/ui/layout/tile';
import { Text } from '@/ui/text';
import { View } from 'react-native';
import { CurrencyField } from '../site/currency-field';
import { hasOpenWifi, MEGABITS, startersFor, type Filled, type FormValues } from './answers';
import { countryOf, findCountries } from './countries';

interface Props {
  form: UseFormReturn<FormValues, unknown, Filled>;
  readiness: Readiness;
  onSubmit: () => void;
}

const OWN_HEIGHT = { flexGrow: 0 };

export function ShopFields({ form: { control, setValue }, onSubmit }: Props): ReactNode {
  const { t } = useTranslation(['newHotspot', 'common']);
  const site = useSite();
  const shopName = useWatch({ control, name: 'shopName' });
  const typed = { control, onSubmitEditing: onSubmit };
  return (
    <Tile title={t('shop.title')} style={OWN_HEIGHT}>
      <TextField {...typed} name="shopName" label={t('shop.name')} autoCapitalize="words" />
      <TextField
        {...typed}
        name="wifiName"
        label={t('shop.wifiName')}
        hint={t('shop.wifiNameHint')}
        placeholder={shopName}
      />
      <Controller
        control={control}
        name="country"
        render={({ field, fieldState }) => (
          <PickerField
            label={t('shop.country')}
            chosen={countryOf(field.value)?.name}
            error={fieldState.error?.message}
          >
            {(close) => (
              <SearchSheet
                title={t('shop.country')}
                placeholder={t('shop.countrySearch')}
                find={findCountries}
                value={field.value}
                onChange={(code) => {
                  field.onChange(code);
                  if (!site.currency) setValue('currency', countryOf(code)?.currency ?? '');
                }}
                onClose={close}
              />
            )}
          </PickerField>
        )}
      />
    </Tile>
  );
}

export function PriceFields({ form: { control }, readiness, onSubmit }: Props): ReactNode {
  const { t } = useTranslation('newHotspot');
  const format = useFormat();
  const starters = startersFor(readiness);
  if (starters.length === 0) return null;
  return (
    <Tile title={t('prices.title')} style={OWN_HEIGHT}>
      <Text color="muted">{t('prices.hint')}</Text>
      <Controller
        control={control}
        name="currency"
        render={({ field }) => <CurrencyField value={field.value} onChange={field.onChange} />}
      />
      <Row wrap style={{ alignItems: 'flex-start' }}>
        {starters.map((name) => (
          <View key={name} style={{ flexGrow: 1, flexBasis: '40%' }}>
            <TextField
              control={control}
              name={name}
              label={t(`plans.${name}`)}
              inputMode="decimal"
              onSubmitEditing={onSubmit}
            />
          </View>
        ))}
      </Row>
      <SelectField
        control={control}
        name="megabits"
        label={t('prices.speed')}
        options={MEGABITS.map((value) => ({ value, label: format.bitRate(Number(value) * 1e6) }))}
      />
    </Tile>
  );
}

export function NetworkFields({ form: { control }, readiness, onSubmit }: Props): ReactNode {
  const { t } = useTranslation(['newHotspot', 'setup']);
  const { radios, ports } = readiness.survey;
  const options = ports.map(({ name, hasCable }) => ({
    value: name,
    label: name,
    detail: hasCable ? t('network.hasCable') : undefined,
  }));
  return (
    <Tile title={t('network.title')} style={OWN_HEIGHT}>
      {hasOpenWifi(readiness) && (
        <TextField
          control={control}
          name="password"
          label={t('network.password')}
          hint={t('network.passwordHint', { name: radios.find(({ isOpen }) => isOpen)?.ssid })}
          onSubmitEditing={onSubmit}
        />
      )}
      <SelectField
        control={control}
        name="port"
        label={t('network.port')}
        hint={t(radios.length > 0 ? 'network.portHint' : 'network.noRadio')}
        options={[...(radios.length > 0 ? [{ value: '', label: t('network.noPort') }] : []), ...options]}
      />
      <ToggleField control={control} name="blocksSharing" {...t('setup:sharing', { returnObjects: true })} />
    </Tile>
  );
}
