import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { guessableOdds } from '@/hotspot/batches/codes';
import { readTypedInteger } from '@/hotspot/input/typed-text';
import { Notice } from '@/ui/feedback/notice';
import { ChipsField, TextField, ToggleField } from '@/ui/forms/fields';
import { Grid } from '@/ui/layout';
import { FieldGroup } from './field-group';
import { PlanFields, type FieldsProps } from './plan-fields';
import { SellerField } from './seller-field';
import { CODE_LENGTH, type UserForm } from './user-form';

const CHARACTER_SETS = ['digits', 'letters', 'mixed'] as const;

export function BatchFields({ form, allProfiles }: FieldsProps): ReactNode {
  const { t } = useTranslation(['vouchers', 'sell']);
  const { control } = form;
  const separatePassword = useWatch({ control, name: 'separatePassword' });
  return (
    <Grid cellWidth={440}>
      <FieldGroup>
        <Grid>
          <TextField control={control} name="count" label={t('batch.count')} inputMode="numeric" />
          <TextField control={control} name="batchCount" label={t('batch.batchCount')} inputMode="numeric" />
        </Grid>
        <PlanFields form={form} allProfiles={allProfiles} />
      </FieldGroup>
      <FieldGroup>
        <Grid>
          <TextField control={control} name="prefix" label={t('batch.prefix')} />
          <TextField control={control} name="length" label={t('batch.length')} inputMode="numeric" />
        </Grid>
        <ChipsField
          control={control}
          name="characters"
          label={t('batch.characters')}
          options={CHARACTER_SETS.map((value) => ({ value, label: t(`batch.${value}`) }))}
        />
        <ToggleField control={control} name="separatePassword" label={t('batch.separatePassword')} />
        {separatePassword && (
          <TextField
            control={control}
            name="password"
            label={t('form.password')}
            hint={t('batch.passwordHint')}
          />
        )}
        {!separatePassword && (
          <ToggleField
            control={control}
            name="noPassword"
            label={t('sell:noPassword.label')}
            hint={t('sell:noPassword.hint')}
          />
        )}
        <SellerField form={form} />
      </FieldGroup>
    </Grid>
  );
}

/** Kept beside Create, where it cannot be scrolled past. */
export function GuessWarning({ form }: { form: UserForm }): ReactNode {
  const { t } = useTranslation('vouchers');
  const [characters, separatePassword, password, ...numbers] = useWatch({
    control: form.control,
    name: ['characters', 'separatePassword', 'password', 'length', 'count', 'batchCount'],
  });
  const [length = 0, count = 0, batchCount = 0] = numbers.map(readTypedInteger);
  // One password for all is on every card, so only random ones are in a guesser's way.
  if (length < CODE_LENGTH.least || (separatePassword && password === '')) return null;
  const odds = guessableOdds({ length, characters }, count * batchCount);
  return (
    odds && <Notice tone="warning" title={t('batch.guessable', { odds })} text={t('batch.guessableText')} />
  );
}
