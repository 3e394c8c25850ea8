export { LateLoginPageScreen as default } from '@/features/login-page/late-login-page-screen';
