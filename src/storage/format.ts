import type { Database, RecordChange } from '@/platform/database/types';
import { StorageError } from './storage-error';

/** A change of shape raises this, and adds a step here that brings older records up to it. */
export const FORMAT_VERSION = 1;

/** Goes along with every write, so that no record is ever stored without it. */
export const FORMAT_RECORD: RecordChange = {
  table: 'format',
  routerId: '',
  id: '',
  json: String(FORMAT_VERSION),
};

export async function checkFormat(database: Database): Promise<void> {
  const [record] = await database.read(FORMAT_RECORD.table);
  if (record && Number(record.json) > FORMAT_VERSION) throw new StorageError('newer-format');
}
