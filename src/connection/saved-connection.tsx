import { useCallback, useContext, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isDeviceAccount } from '@/hotspot/securing/own-account';
import { readPassword } from '@/storage/passwords';
import { routers, type SavedRouter } from '@/storage/tables/routers';
import { EmptyState } from '@/ui/feedback/states';
import { useRecord, useStorage } from '@/ui/hooks/stored';
import { goBack, Screen } from '@/ui/screen';
import { NewPasswordScreen } from './administrator/new-password-screen';
import { ConnectionProvider } from './connection-provider';
import { connectionKey } from './handles/connection-key';
import { handleOpenedAhead, releaseOpenedAhead } from './handles/opened-ahead';
import { savedHandle } from './handles/saved-handle';
import { LockContext } from './lock/lock-context';
import { PasswordScreen } from './password-screen';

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
  const lock = useContext(LockContext);
  const storage = useStorage();
  const [handle, setHandle] = useState(() => handleOpenedAhead(router));
  const [missing, setMissing] = useState<{ error?: unknown }>();
  const askForPassword = useCallback(() => setMissing({}), []);
  function connect(password: string): void {
    setHandle(savedHandle(router, password, lock, storage));
    setMissing(undefined);
  }
  const onRead = useEffectEvent((password: string | null) =>
    password === null ? setMissing({}) : connect(password),
  );
  useEffect(() => {
    if (handle) return releaseOpenedAhead();
    readPassword(router.passwordRef).then(
      (password) => onRead(password),
      (error: unknown) => setMissing({ error }),
    );
  }, [handle, router.passwordRef]);

  if (missing && isDeviceAccount(router.username)) return <NewPasswordScreen router={router} />;
  if (missing) return <PasswordScreen router={router} readError={missing.error} onKept={connect} />;
  if (!handle) return null;
  return (
    <ConnectionProvider router={router} handle={handle} askForPassword={askForPassword}>
      {children}
    </ConnectionProvider>
  );
}
