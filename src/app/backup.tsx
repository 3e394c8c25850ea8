export { LateBackupScreen as default } from '@/features/backup/late-backup-screen';
