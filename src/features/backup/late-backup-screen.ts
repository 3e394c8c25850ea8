import { t } from 'i18next';
import { lateScreen } from '@/ui/late-screen';
import { Screen } from '@/ui/screen';

/** Keeps the ciphers and the restore logic out of the app's start. */
export const LateBackupScreen = lateScreen(
  async () => (await import('./backup-screen')).BackupScreen,
  Screen,
  () => t('backup:title'),
);
