export { LatePrintScreen as default } from '@/features/printing/late-print-screen';
