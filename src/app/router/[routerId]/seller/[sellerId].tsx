export { SellerScreen as default } from '@/features/sellers/seller-screen';
