export { NewProfileScreen as default } from '@/features/profiles/profile-screen';
