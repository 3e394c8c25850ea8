import { batches, type Batch } from '@/storage/tables/batches';
import { useRecords } from '@/ui/hooks/stored';
import { useConnection } from './connection';

/** The batches and counter sales that this phone made on the open router. */
export function useRouterBatches(): readonly Batch[] {
  return useRecords(batches, useConnection().router.id);
}
