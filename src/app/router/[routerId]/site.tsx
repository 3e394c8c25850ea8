export { SiteScreen as default } from '@/features/site/site-screen';
