import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/controls/button';
import { TextField } from '@/ui/forms/fields';
import { Grid, Row } from '@/ui/layout';
import type { RouterForm } from './router-fields';

interface Props {
  form: RouterForm;
  hostChanged: boolean;
  onSubmit: () => void;
}

export function LoginFields({ form, hostChanged, onSubmit }: Props): ReactNode {
  const { t } = useTranslation('routers');
  const { control } = form;
  const [password, keepsPassword] = useWatch({ control, name: ['password', 'keepsPassword'] });
  const keeping = keepsPassword && password === '';
  const forget = (): void => {
    form.setValue('keepsPassword', false, { shouldDirty: true });
    form.clearErrors('password');
  };
  return (
    <>
      <Grid>
        <TextField
          control={control}
          name="username"
          label={t('form.username')}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <TextField
          secureTextEntry
          control={control}
          name="password"
          label={t('form.password')}
          hint={keeping ? t(hostChanged ? 'form.hostChanged' : 'form.keptHint') : undefined}
          enterKeyHint="go"
          onSubmitEditing={onSubmit}
        />
      </Grid>
      {keeping && (
        <Row>
          <Button kind="quiet" icon="key-remove" label={t('form.forget')} onPress={forget} />
        </Row>
      )}
    </>
  );
}
