export { BatchScreen as default } from '@/features/batches/batch-screen';
