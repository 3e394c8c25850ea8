export { EditUserScreen as default } from '@/features/user-forms/edit-user-screen';
