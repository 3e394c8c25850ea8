import { useState, type ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRouterTarget } from '@/connection/use-router-target';
import { useSite } from '@/connection/use-site';
import { saveShop } from '@/hotspot/books/shop';
import type { ProfileDraft } from '@/hotspot/profiles/changes';
import { ErrorNotice } from '@/ui/feedback/notice';
import { TextField } from '@/ui/forms/fields';
import { useAction } from '@/ui/hooks/use-action';
import { CurrencyField } from '../site/currency-field';
import type { ProfileValues } from './profile-form-rules';

interface Props {
  control: Control<ProfileValues, unknown, ProfileDraft>;
  onSubmit: () => void;
}

/** A shop that has no currency yet is asked for it here, where it first matters. */
export function PriceFields({ control, onSubmit }: Props): ReactNode {
  const { t } = useTranslation('profiles');
  const target = useRouterTarget();
  const { currency } = useSite();
  const [asksCurrency] = useState(currency === '');
  const choose = useAction((code: string) => saveShop(target, { currency: code }));
  const [sellingPrice, price] = useWatch({ control, name: ['sellingPrice', 'price'] });
  const field = (name: 'sellingPrice' | 'price', placeholder?: string): ReactNode => (
    <TextField
      control={control}
      name={name}
      label={t(`fields.${name}`)}
      caption={t(`captions.${name}`)}
      hint={t(`hints.${name}`)}
      placeholder={placeholder}
      inputMode="decimal"
      onSubmitEditing={onSubmit}
    />
  );
  return (
    <>
      {field('sellingPrice', price)}
      {field('price', sellingPrice)}
      {asksCurrency && (sellingPrice + price).trim() !== '' && (
        <CurrencyField value={currency} onChange={choose.start} />
      )}
      <ErrorNotice error={choose.error} />
    </>
  );
}
