export { SellersScreen as default } from '@/features/sellers/sellers-screen';
