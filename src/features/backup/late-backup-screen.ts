import { t } from 'i18next';
import { Screen } from '@/ui/screen';
import { lateScreen } from '@/ui/screen/late-screen';

/** Keeps the ciphers and the restore logic out of the app's start. */
export const LateBackupScreen = lateScreen(
  async () => (await import('./backup-screen')).BackupScreen,
  Screen,
  () => t('backup:title'),
);
