import { useMemo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSalesCopy } from '@/connection/use-sales';
import { spellingKey } from '@/hotspot/books/sellers';
import { listSellers } from '@/hotspot/figures/seller-account';
import { Chips } from '@/ui/controls/chips';
import { TextField } from '@/ui/forms/fields';
import type { UserForm } from './user-form';

const MOST_OFFERED = 6;

/** Offers the sellers whose names fit what is typed, so that one does not get a second spelling. */
export function SellerField({ form: { control, setValue } }: { form: UserForm }): ReactNode {
  const { t } = useTranslation(['vouchers', 'sellers']);
  const ledger = useSalesCopy().data?.ledger;
  const sellers = useMemo(() => (ledger ? listSellers(ledger) : []), [ledger]);
  const typed = spellingKey(useWatch({ control, name: 'seller' }));
  const offered = sellers.filter(({ key }) => key.includes(typed)).slice(0, MOST_OFFERED);
  return (
    <>
      <TextField control={control} name="seller" label={t('batch.seller')} hint={t('batch.sellerHint')} />
      {offered.length > 0 && (
        <Chips
          label={t('sellers:title')}
          options={offered.map(({ name }) => ({ value: name, label: name }))}
          selected={offered.filter(({ key }) => key === typed).map(({ name }) => name)}
          onPress={(name) => setValue('seller', name, { shouldDirty: true, shouldValidate: true })}
        />
      )}
    </>
  );
}
