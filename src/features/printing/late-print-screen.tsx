import { lazy, Suspense, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loading } from '@/ui/states';
import { RouterScreen } from '../connection/router-screen';

const PrintScreen = lazy(async () => ({ default: (await import('./print-screen')).PrintScreen }));

/** Keeps the layouts and the receipt encoder out of the app's start. */
export function LatePrintScreen(): ReactNode {
  const { t } = useTranslation('printing');
  return (
    <Suspense
      fallback={
        <RouterScreen title={t('title')}>
          <Loading />
        </RouterScreen>
      }
    >
      <PrintScreen />
    </Suspense>
  );
}
