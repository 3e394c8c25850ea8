import { t } from 'i18next';
import { RouterScreen } from '@/connection/router-screen';
import { lateScreen } from '@/ui/screen/late-screen';

/** Keeps what a router needs once out of the app's start. */
export const LateNewHotspotScreen = lateScreen(
  async () => (await import('./new-hotspot-screen')).NewHotspotScreen,
  RouterScreen,
  () => t('setup:jobs.hotspot'),
);
