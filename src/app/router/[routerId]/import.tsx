export { LateImportScreen as default } from '@/features/import/late-import-screen';
