export { EditRouterScreen as default } from '@/features/routers/router-form-screen';
