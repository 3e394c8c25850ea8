import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { readPassword } from '@/storage/passwords';
import { routers, type SavedRouter } from '@/storage/tables/routers';
import { goBack, Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';
import { useRecord } from '@/ui/stored';
import { ConnectionProvider } from './connection-provider';
import { PasswordScreen } from './password-screen';
import { clientFor, connectionKey } from './saved-client';

export function SavedConnection({
  routerId,
  children,
}: {
  routerId: string;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation('connection');
  const router = useRecord(routers, { routerId });
  if (!router) {
    return (
      <Screen title={t('routers')}>
        <EmptyState
          icon="router-wireless-off"
          title={t('missing.title')}
          actions={[{ label: t('routers'), onPress: goBack }]}
        />
      </Screen>
    );
  }
  return (
    <WithPassword key={connectionKey(router)} router={router}>
      {children}
    </WithPassword>
  );
}

function WithPassword({ router, children }: { router: SavedRouter; children: ReactNode }): ReactNode {
  const [found, setFound] = useState<{ password: string | null; error?: unknown }>();
  useEffect(() => {
    readPassword(router.passwordRef).then(
      (password) => setFound({ password }),
      (error: unknown) => setFound({ password: null, error }),
    );
  }, [router.passwordRef]);

  if (!found) return null;
  const { password, error } = found;
  if (password === null) {
    return (
      <PasswordScreen router={router} readError={error} onKept={(typed) => setFound({ password: typed })} />
    );
  }
  return (
    <ConnectionProvider router={router} connect={() => clientFor(router, password)}>
      {children}
    </ConnectionProvider>
  );
}
