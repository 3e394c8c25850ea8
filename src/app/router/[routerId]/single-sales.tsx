export { SingleSalesScreen as default } from '@/features/sales/single-sales-screen';
