export { RouterLayout as default } from '@/features/shell/router-layout';
