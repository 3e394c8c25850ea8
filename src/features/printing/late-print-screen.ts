import { t } from 'i18next';
import { RouterScreen } from '@/connection/router-screen';
import { lateScreen } from '@/ui/screen/late-screen';

/** Keeps the layouts and the receipt encoder out of the app's start. */
export const LatePrintScreen = lateScreen(
  async () => (await import('./print-screen')).PrintScreen,
  RouterScreen,
  () => t('printing:title'),
);
