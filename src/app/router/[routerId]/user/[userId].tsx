export { EditUserScreen as default } from '@/features/vouchers/edit-user-screen';
