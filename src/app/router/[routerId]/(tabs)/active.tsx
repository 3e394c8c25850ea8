export { ActiveScreen as default } from '@/features/active/active-screen';
