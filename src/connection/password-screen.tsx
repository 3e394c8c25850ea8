import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { keepPassword } from '@/storage/passwords';
import type { SavedRouter } from '@/storage/tables/routers';
import { Button } from '@/ui/controls/button';
import { ErrorNotice, Notice } from '@/ui/feedback/notice';
import { LoginForm } from '@/ui/forms/login-form';
import type { LoginFormHandle } from '@/ui/forms/login-form-props';
import { PasswordField } from '@/ui/forms/password-field';
import { useAction } from '@/ui/hooks/use-action';
import { useNoScreenshots } from '@/ui/hooks/use-no-screenshots';
import { Screen } from '@/ui/screen';

interface Props {
  router: SavedRouter;
  readError: unknown;
  onKept: (password: string) => void;
}

/** After a reload in a browser, or a restore on a new phone. */
export function PasswordScreen({ router, readError, onKept }: Props): ReactNode {
  const { t } = useTranslation('connection');
  useNoScreenshots();
  const [password, setPassword] = useState('');
  const keep = useAction(async () => {
    await keepPassword(router.passwordRef, password);
    onKept(password);
  });
  const form = useRef<LoginFormHandle>(null);
  const submit = (): void => form.current?.requestSubmit();
  return (
    <Screen
      title={router.name}
      footer={<Button grow kind="primary" label={t('password.connect')} busy={keep.busy} onPress={submit} />}
    >
      <Notice
        icon="key-outline"
        title={t('password.title')}
        text={t('password.text', { username: router.username, host: router.host })}
      />
      {/* With the address, since most routers have an account of the same name. */}
      <LoginForm ref={form} account={`${router.username}@${router.host}`} onSubmit={keep.start}>
        <PasswordField
          autoFocus
          autoComplete="current-password"
          label={t('password.label')}
          value={password}
          onChange={setPassword}
          onSubmit={submit}
        />
      </LoginForm>
      <ErrorNotice error={keep.error ?? readError} />
    </Screen>
  );
}
