import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSite } from '@/connection/use-site';
import { splitComment } from '@/hotspot/comment/stamp';
import { commentStopsExpiry, countLosingExpiry } from '@/hotspot/users/expiry-risks';
import { IconButton } from '@/ui/controls/button';
import { Notice } from '@/ui/feedback/notice';
import { TextField } from '@/ui/forms/fields';
import { Grid } from '@/ui/layout';
import { LeftToRepairNotice } from '../expiry/left-to-repair-notice';
import { FieldGroup } from './field-group';
import { PlanFields, useChosenProfile, type FieldsProps } from './plan-fields';

interface Props extends FieldsProps {
  onSubmit: () => void;
}

export function SingleFields({ form, allProfiles, opened, onSubmit }: Props): ReactNode {
  const { t } = useTranslation('vouchers');
  const { control } = form;
  const emptyHint = useSite().noPassword ? 'form.noPasswordHint' : 'form.passwordHint';
  const [revealed, setRevealed] = useState(false);
  const profile = useChosenProfile({ form, allProfiles });
  const note = useWatch({ control, name: 'note' }).trim();
  const stamped = splitComment(opened?.comment ?? '').stamp !== '';
  return (
    <Grid cellWidth={440}>
      <FieldGroup>
        <TextField control={control} name="name" label={t('form.name')} onSubmitEditing={onSubmit} />
        <TextField
          control={control}
          name="password"
          label={t('form.password')}
          hint={t(opened && !opened.password ? 'form.passwordHidden' : emptyHint)}
          secureTextEntry={!revealed}
          onSubmitEditing={onSubmit}
          accessory={
            <IconButton
              icon={revealed ? 'eye-off-outline' : 'eye-outline'}
              label={t(revealed ? 'form.hide' : 'form.show')}
              onPress={() => setRevealed(!revealed)}
            />
          }
        />
      </FieldGroup>
      <FieldGroup>
        <PlanFields form={form} allProfiles={allProfiles} opened={opened} />
        {opened && profile && countLosingExpiry([opened], profile, allProfiles) > 0 && (
          <Notice tone="warning" title={t('form.neverExpires')} text={t('form.profileStopsExpiry')} />
        )}
        {opened && profile && <LeftToRepairNotice user={opened} target={profile} allProfiles={allProfiles} />}
        <TextField control={control} name="note" label={t('form.comment')} onSubmitEditing={onSubmit} />
        {profile && !stamped && commentStopsExpiry(note, profile) && (
          <Notice
            tone="warning"
            title={t('form.neverExpires')}
            text={t('form.commentStopsExpiry')}
            actions={[
              {
                label: t('form.keepExpiry'),
                onPress: () => form.setValue('note', `vc-${note}`, { shouldDirty: true }),
              },
            ]}
          />
        )}
      </FieldGroup>
    </Grid>
  );
}
