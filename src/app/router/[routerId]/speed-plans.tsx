export { SpeedPlansScreen as default } from '@/features/members/plans/speed-plans-screen';
