export { AdoptScreen as default } from '@/features/members/joining/adopt-screen';
