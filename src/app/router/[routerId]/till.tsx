export { TillScreen as default } from '@/features/till/till-screen';
