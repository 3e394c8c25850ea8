export { NewUserScreen as default } from '@/features/user-forms/new-user-screen';
