export { RouterStart as default } from '@/features/shell/router-start';
