import { PrinterError } from '../printer/types';
import type { Bluetooth } from './types';

const refuse = (): Promise<never> => Promise.reject(new PrinterError('no-bluetooth'));

export const bluetooth: Bluetooth = { scan: refuse, open: refuse };
