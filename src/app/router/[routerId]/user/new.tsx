export { NewUserScreen as default } from '@/features/vouchers/new-user-screen';
