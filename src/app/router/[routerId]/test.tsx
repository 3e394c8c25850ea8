export { RouterTestScreen as default } from '@/features/router-test/router-test-screen';
