import { lazy, Suspense, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loading } from '@/ui/states';
import { RouterScreen } from '../connection/router-screen';

const ImportScreen = lazy(async () => ({ default: (await import('./import-screen')).ImportScreen }));

/** Keeps the reader and its text decoder out of the app's start. */
export function LateImportScreen(): ReactNode {
  const { t } = useTranslation('transfer');
  const waiting = (
    <RouterScreen title={t('title')}>
      <Loading />
    </RouterScreen>
  );
  return (
    <Suspense fallback={waiting}>
      <ImportScreen />
    </Suspense>
  );
}
