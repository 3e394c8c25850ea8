export { RouterListScreen as default } from '@/features/routers/router-list-screen';
