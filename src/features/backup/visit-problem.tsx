import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { failedWith } from '@/routeros/failure';
import type { SavedRouter } from '@/storage/tables/routers';
import { Button, type Action } from '@/ui/controls/button';
import { ErrorNotice } from '@/ui/feedback/notice';
import { PasswordField } from '@/ui/forms/password-field';
import { PasswordNeeded } from './use-router-visit';

interface Props {
  router: SavedRouter;
  error: unknown;
  onRetry: (typedPassword?: string) => void;
  actions?: readonly Action[];
}

/** Why a router could not be used, and a field for its password where that would help. */
export function VisitProblem({ router, error, onRetry, actions }: Props): ReactNode {
  const { t } = useTranslation('connection');
  const [password, setPassword] = useState('');
  const missing = error instanceof PasswordNeeded;
  if (!missing && !failedWith(error, 'unauthorized')) return <ErrorNotice error={error} actions={actions} />;
  const { username, host } = router;
  return (
    <>
      {!missing && <ErrorNotice error={error} />}
      <PasswordField
        label={t('password.label')}
        hint={t('password.text', { username, host })}
        value={password}
        onChange={setPassword}
        onSubmit={() => onRetry(password)}
      />
      <Button label={t('password.connect')} onPress={() => onRetry(password)} />
    </>
  );
}
