export { CounterScreen as default } from '@/features/counter-mode/counter-screen';
