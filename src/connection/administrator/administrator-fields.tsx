import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Login } from '@/routeros/endpoint';
import { FieldFrame, Input } from '@/ui/forms/input';
import { PasswordField } from '@/ui/forms/password-field';
import { useNoScreenshots } from '@/ui/hooks/use-no-screenshots';

export const FACTORY_LOGIN: Login = { username: 'admin', password: '' };

interface Props {
  login: Login;
  /** It becomes the saved login. Otherwise it serves one job. */
  isKept?: boolean;
  onChange: (login: Login) => void;
  onSubmit: () => void;
}

export function AdministratorFields({ login, isKept, onChange, onSubmit }: Props): ReactNode {
  const { t } = useTranslation('securing');
  useNoScreenshots();
  return (
    <>
      <FieldFrame label={t('administrator.username')}>
        <Input
          label={t('administrator.username')}
          value={login.username}
          onChangeText={(username) => onChange({ ...login, username: username.trim() })}
        />
      </FieldFrame>
      <PasswordField
        label={t('administrator.password')}
        hint={isKept ? undefined : t('administrator.notKept')}
        value={login.password}
        onChange={(password) => onChange({ ...login, password })}
        onSubmit={onSubmit}
      />
    </>
  );
}
