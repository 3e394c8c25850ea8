import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isEnded } from '@/hotspot/voucher/ending';
import type { UserDetail } from '@/routeros/menus/users';
import { DurationField } from '@/ui/forms/duration-field';
import { TextField } from '@/ui/forms/fields';
import { Grid } from '@/ui/layout';
import type { UserForm } from './user-form';

const ONE_WAY = ['downloadLimit', 'uploadLimit'] as const;

/** `opened` is the user being edited. A limit for one direction shows once it has been filled in, and then stays. */
export function LimitFields({ form, opened }: { form: UserForm; opened?: UserDetail }): ReactNode {
  const { t } = useTranslation(['vouchers', 'common']);
  const shared = { control: form.control, placeholder: t('common:noLimit') };
  const typed = useWatch({ control: form.control, name: ONE_WAY });
  const [oneWay, setOneWay] = useState<(typeof ONE_WAY)[number][]>([]);
  const due = ONE_WAY.filter((name, place) => typed[place] || oneWay.includes(name));
  if (due.length > oneWay.length) setOneWay(due);
  const sizes = ['dataLimit', ...due] as const;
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
