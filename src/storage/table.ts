import type { RecordChange } from '@/platform/database/types';

export interface Table<Value> {
  name: string;
  /** Too large to load at launch: reach it with `Storage.read`. */
  onDemand: boolean;
  /** Throws unless the value has the table's shape. */
  check(value: unknown): Value;
}

export function defineTable<Value>(
  name: string,
  shape: { assert(value: unknown): Value },
  { onDemand = false } = {},
): Table<Value> {
  return { name, onDemand, check: (value) => shape.assert(value) };
}

/** Where a record is. A table with one record per router needs no `id`, and one for the whole app neither. */
export interface Place {
  routerId?: string;
  id?: string;
}

export function put<Value>(table: Table<Value>, place: Place, value: NoInfer<Value>): RecordChange {
  const json = JSON.stringify(value);
  // What could not be read back must never be written.
  table.check(JSON.parse(json));
  return { ...drop(table, place), json };
}

export function drop(table: Table<unknown>, { routerId = '', id = '' }: Place): RecordChange {
  return { table: table.name, routerId, id };
}
