import { lazy, Suspense, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/ui/screen';
import { Loading } from '@/ui/states';

const BackupScreen = lazy(async () => ({ default: (await import('./backup-screen')).BackupScreen }));

/** Keeps the ciphers and the restore logic out of the app's start. */
export function LateBackupScreen(): ReactNode {
  const { t } = useTranslation('backup');
  const waiting = (
    <Screen title={t('title')}>
      <Loading />
    </Screen>
  );
  return (
    <Suspense fallback={waiting}>
      <BackupScreen />
    </Suspense>
  );
}
