import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RouterChoiceField } from '@/connection/router-choice-field';
import type { ProfileDraft } from '@/hotspot/profiles/changes';
import { ColourField } from '@/ui/forms/colour-field';
import { DurationField } from '@/ui/forms/duration-field';
import { ChipsField, TextField, ToggleField } from '@/ui/forms/fields';
import type { InputProps } from '@/ui/forms/input';
import { Grid } from '@/ui/layout';
import { Tile } from '@/ui/layout/tile';
import { Text } from '@/ui/text';
import { PriceFields } from './price-fields';
import type { ProfileValues, TextName } from './profile-form-rules';

interface Props {
  control: Control<ProfileValues, unknown, ProfileDraft>;
  onSubmit: () => void;
}

const DURATIONS: TextName[] = ['sessionTimeout', 'validity', 'timeLimit'];

function ProfileText({
  name,
  onSubmit,
  ...rest
}: Props & { name: TextName; hint?: string } & Omit<InputProps, 'label'>): ReactNode {
  const { t } = useTranslation('profiles');
  const Field = DURATIONS.includes(name) ? DurationField : TextField;
  return <Field {...rest} name={name} label={t(`fields.${name}`)} onSubmitEditing={onSubmit} />;
}

export function BasicFields({ burst, ...form }: Props & { burst: string }): ReactNode {
  const { t } = useTranslation(['profiles', 'common']);
  const noLimit = t('common:noLimit');
  return (
    <Tile>
      <ProfileText {...form} name="name" />
      <Grid cellWidth={120}>
        <ProfileText {...form} name="download" placeholder={noLimit} hint={t('hints.download')} />
        <ProfileText {...form} name="upload" placeholder={noLimit} hint={t('hints.upload')} />
      </Grid>
      {burst !== '' && (
        <ToggleField control={form.control} name="keepBurst" label={t('fields.keepBurst')} hint={burst} />
      )}
      <ProfileText {...form} name="sharedUsers" hint={t('hints.sharedUsers')} />
      <ProfileText {...form} name="sessionTimeout" placeholder={noLimit} hint={t('hints.sessionTimeout')} />
      <RouterChoiceField control={form.control} name="addressPool" />
      <RouterChoiceField control={form.control} name="parentQueue" />
    </Tile>
  );
}

interface PlanProps extends Props {
  /** For a profile that records no sales yet. */
  offersRecording: boolean;
  /** Shown under the price and the validity, which it is about. */
  stockChoice: ReactNode;
  children: ReactNode;
}

export function PlanFields({ offersRecording, stockChoice, children, ...form }: PlanProps): ReactNode {
  const { t } = useTranslation(['profiles', 'common']);
  const { control } = form;
  const [price, sellingPrice, validity, recordsSales] = useWatch({
    control,
    name: ['price', 'sellingPrice', 'validity', 'recordsSales'],
  });
  const priced = (price + sellingPrice).trim() !== '';
  const expires = validity.trim() !== '';
  const noLimit = t('common:noLimit');
  return (
    <Tile title={t('plan.title')}>
      <Text kind="small" color="muted">
        {t('plan.text')}
      </Text>
      {children}
      <PriceFields {...form} />
      <ProfileText {...form} name="validity" placeholder={noLimit} hint={t('hints.validity')} />
      {stockChoice}
      {expires && (
        <ChipsField
          control={control}
          name="onExpiry"
          label={t('fields.onExpiry')}
          options={(['remove', 'keep'] as const).map((value) => ({ value, label: t(`onExpiry.${value}`) }))}
        />
      )}
      {(expires ? offersRecording || !recordsSales : priced) && (
        <ToggleField control={control} name="recordsSales" label={t('fields.recordsSales')} />
      )}
      <Grid cellWidth={120}>
        <ProfileText {...form} name="timeLimit" placeholder={noLimit} hint={t('hints.timeLimit')} />
        <ProfileText {...form} name="dataLimit" placeholder={noLimit} hint={t('hints.dataLimit')} />
      </Grid>
      <ToggleField
        control={control}
        name="lockToDevice"
        label={t('fields.lockToDevice')}
        hint={t('hints.lockToDevice')}
      />
      <ColourField control={control} name="colour" shade="bright" hint={t('hints.colour')} />
    </Tile>
  );
}
