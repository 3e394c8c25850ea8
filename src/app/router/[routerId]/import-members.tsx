export { LateImportMembersScreen as default } from '@/features/members/joining/late-import-screen';
