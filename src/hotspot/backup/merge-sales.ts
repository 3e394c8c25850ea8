import { pacer } from '@/lib/in-slices';
import type { RecordChange } from '@/platform/database/types';
import { randomId } from '@/platform/random';
import type { Storage } from '@/storage/storage';
import { put } from '@/storage/table';
import { salesMarks, salesPages } from '@/storage/tables/sales';
import { recordKey } from '../sales/sale';
import { valuesIn, type Backup } from './backup';

/** Adds, on pages of their own, the sales of the backup's router that the phone's router lacks. */
export async function mergeSales(
  storage: Storage,
  routerId: string,
  backup: Backup,
  idInBackup: string,
): Promise<RecordChange[]> {
  const pause = pacer();
  const keys = new Set<string>();
  for (const { records } of await storage.read(salesPages, routerId)) {
    for (const record of records) keys.add(recordKey(record));
    await pause();
  }

  const keptBefore = keys.size;
  const isNew = (record: string): boolean => keys.size < keys.add(recordKey(record)).size;
  const changes: RecordChange[] = [];
  for (const page of valuesIn(backup, salesPages, idInBackup)) {
    const [id, records] = [randomId(), page.records.filter(isNew)];
    if (records.length > 0) changes.push(put(salesPages, { routerId, id }, { id, records }));
    await pause();
  }
  if (changes.length === 0) return [];

  const here = storage.get(salesMarks, { routerId });
  const phoneOnly = here
    ? here.phoneOnly + keys.size - keptBefore
    : (valuesIn(backup, salesMarks, idInBackup)[0]?.phoneOnly ?? 0);
  // With no `seen`, the router's list is read whole at the next look.
  return [...changes, put(salesMarks, { routerId }, { revision: randomId(), kept: keys.size, phoneOnly })];
}
