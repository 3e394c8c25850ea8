import { t } from 'i18next';
import { RouterScreen } from '@/connection/router-screen';
import { lateScreen } from '@/ui/screen/late-screen';

/** Keeps the page's markup and scripts out of the app's start. */
export const LateLoginPageScreen = lateScreen(
  async () => (await import('./login-page-screen')).LoginPageScreen,
  RouterScreen,
  () => t('more:login-page.title'),
);
