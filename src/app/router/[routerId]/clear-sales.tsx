export { ClearSalesScreen as default } from '@/features/sales/clear-screen';
