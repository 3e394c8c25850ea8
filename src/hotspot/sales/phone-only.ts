import type { Storage } from '@/storage/storage';
import { salesMarks } from '@/storage/tables/sales';

/** Sales that the router no longer had when it was last read. They go for good with the saved router. */
export function countPhoneOnlySales(storage: Storage, routerId: string): number {
  return storage.get(salesMarks, { routerId })?.phoneOnly ?? 0;
}
