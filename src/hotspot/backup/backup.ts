import type { Table } from '@/storage/table';
import type { Snapshot } from './snapshot';

/** A stored record that has passed its table's check. */
export interface BackupRecord<Value = unknown> {
  table: Table<Value>;
  routerId: string;
  id: string;
  value: Value;
}

/** An opened backup file. */
export interface Backup {
  /** By the clock of the phone that made it, in milliseconds. */
  madeAt: number;
  records: BackupRecord[];
  /** By router id. A router that was not read has none. */
  snapshots: Map<string, Snapshot>;
}

function isOf<Value>(record: BackupRecord, table: Table<Value>): record is BackupRecord<Value> {
  return record.table === table;
}

/** One router's values, or everyone's. */
export function valuesIn<Value>({ records }: Backup, table: Table<Value>, routerId?: string): Value[] {
  return records.flatMap((record) =>
    isOf(record, table) && (routerId === undefined || record.routerId === routerId) ? [record.value] : [],
  );
}
