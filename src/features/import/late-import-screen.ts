import { t } from 'i18next';
import { lateScreen } from '@/ui/late-screen';
import { RouterScreen } from '../connection/router-screen';

/** Keeps the reader and its text decoder out of the app's start. */
export const LateImportScreen = lateScreen(
  async () => (await import('./import-screen')).ImportScreen,
  RouterScreen,
  () => t('transfer:title'),
);
