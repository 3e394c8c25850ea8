import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isEnded } from '@/hotspot/voucher/ending';
import type { UserDetail } from '@/routeros/menus/users';
import { DurationField } from '@/ui/forms/duration-field';
import { TextField } from '@/ui/forms/fields';
import { Grid } from '@/ui/layout';
import type { UserForm } from './user-form';

const ONE_WAY = ['downloadLimit', 'uploadLimit'] as const;

/** `opened` is the user being edited. A limit for one direction shows only where it has one. */
export function LimitFields({ form, opened }: { form: UserForm; opened?: UserDetail }): ReactNode {
  const { t } = useTranslation(['vouchers', 'common']);
  const shared = { control: form.control, placeholder: t('common:noLimit') };
  const sizes = ['dataLimit', ...ONE_WAY.filter((name) => opened?.[name])] as const;
  return (
    <Grid>
      {!(opened && isEnded(opened)) && (
        <DurationField
          {...shared}
          name="timeLimit"
          label={t('form.timeLimit')}
          hint={t('form.timeLimitHint')}
        />
      )}
      {sizes.map((name) => (
        <TextField
          {...shared}
          key={name}
          name={name}
          label={t(`form.${name}`)}
          hint={t('form.dataLimitHint')}
        />
      ))}
    </Grid>
  );
}
