import { t } from 'i18next';
import { lateScreen } from '@/ui/late-screen';
import { RouterScreen } from '../connection/router-screen';

/** Keeps the layouts and the receipt encoder out of the app's start. */
export const LatePrintScreen = lateScreen(
  async () => (await import('./print-screen')).PrintScreen,
  RouterScreen,
  () => t('printing:title'),
);
