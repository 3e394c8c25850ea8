import { t } from 'i18next';
import { RouterScreen } from '@/connection/router-screen';
import { lateScreen } from '@/ui/screen/late-screen';

/** Keeps the reader and its text decoder out of the app's start. */
export const LateImportMembersScreen = lateScreen(
  async () => (await import('./import-members-screen')).ImportMembersScreen,
  RouterScreen,
  () => t('members:import.title'),
);
