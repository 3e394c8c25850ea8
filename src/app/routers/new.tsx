export { NewRouterScreen as default } from '@/features/routers/router-form-screen';
