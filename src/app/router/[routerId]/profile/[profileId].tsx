export { EditProfileScreen as default } from '@/features/profiles/profile-screen';
