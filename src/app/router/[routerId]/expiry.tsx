export { ExpiryScreen as default } from '@/features/expiry/expiry-screen';
