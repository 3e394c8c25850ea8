export { LogsScreen as default } from '@/features/logs/logs-screen';
