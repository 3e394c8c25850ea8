import type { Database, RecordChange } from '@/platform/database/types';
import type { LooseRecord, Rewrite } from './migrations/rewrite';
import { toFormat2 } from './migrations/to-format-2';
import { tableNamed } from './schema';
import { StorageError } from './storage-error';
import { put } from './table';

/** The first leads from format 1 to 2, and so on. A step that was released never changes. */
const STEPS: readonly (readonly Rewrite[])[] = [toFormat2];

export const FORMAT_VERSION = STEPS.length + 1;

/** Goes along with every write, so that no record is ever stored without it. */
export const FORMAT_RECORD: RecordChange = {
  table: 'format',
  routerId: '',
  id: '',
  json: String(FORMAT_VERSION),
};

const rewritesSince = (format: number): Rewrite[] => STEPS.slice(format - 1).flat();

/** What a record of that format, from the database or from a backup, is today. */
export function migrate(record: LooseRecord, format: number): LooseRecord[] {
  return rewritesSince(format).reduce(
    (records, { table, into }) => records.flatMap((one) => (one.table === table ? into(one) : [one])),
    [record],
  );
}

/** The one write that brings a database up to date, with every record in it checked. It writes nothing itself. */
export async function upgradeOf(database: Database): Promise<RecordChange[]> {
  const [marker = FORMAT_RECORD] = await database.read(FORMAT_RECORD.table);
  const format = Number(marker.json);
  if (format === FORMAT_VERSION) return [];
  if (format > FORMAT_VERSION) throw new StorageError('newer-format');
  if (!Number.isInteger(format) || format < 1) throw new StorageError('read-failed');

  const names = new Set(rewritesSince(format).map(({ table }) => table));
  const old = (await Promise.all([...names].map((name) => database.read(name)))).flat();
  const renewed = old
    .flatMap(({ json, ...key }) => migrate({ ...key, value: JSON.parse(json) }, format))
    .map((record) => {
      const table = tableNamed(record.table);
      if (!table) throw new StorageError('read-failed');
      return put(table, record, record.value);
    });
  return [...old.map(({ table, routerId, id }) => ({ table, routerId, id })), ...renewed, FORMAT_RECORD];
}
