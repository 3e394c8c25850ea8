import type { RecordChange } from '@/platform/database/types';

/** Where a record is. A table with one record per router needs no `id`, and one for the whole app neither. */
export interface Place {
  routerId?: string;
  id?: string;
}

/** One router's records on both sides of a restore. */
export interface Merging {
  /** The router's id on this device. */
  routerId: string;
  stored<Value>(table: Table<Value>): Promise<readonly Value[]>;
  backedUp<Value>(table: Table<Value>): readonly Value[];
}

interface Rules<Value> {
  /** Too large to load at launch: reach it with `Storage.read`. It is restored by its `mergeAll` alone. */
  onDemand: boolean;
  inBackups: boolean;
  /** Takes out of a record what must not leave the device. */
  forBackup(value: Value): Value;
  /** What the code that saves a record sees to, beyond its shape. A file that fails this is damaged. */
  isSound(value: Value, place: Required<Place>): boolean;
  /** What a restore leaves at a place. A second restore must change nothing. */
  merge(here: Value | undefined, backedUp: Value, place: Required<Place>): Value | undefined;
  /** In place of `merge`, for a table whose records cannot be merged one by one. */
  mergeAll?(merging: Merging): Promise<RecordChange[]>;
}

export interface Table<Value> extends Rules<Value> {
  name: string;
  /** Throws unless the value has the table's shape. */
  check(value: unknown): Value;
}

/** Unless the rules say otherwise, a table is backed up, and a restore adds only the records that are missing. */
export function defineTable<Value>(
  name: string,
  shape: { assert(value: unknown): Value },
  rules: Partial<Rules<Value>> = {},
): Table<Value> {
  return {
    name,
    check: (value) => shape.assert(value),
    onDemand: false,
    inBackups: true,
    forBackup: (value) => value,
    isSound: () => true,
    merge: (here, backedUp) => here ?? backedUp,
    ...rules,
  };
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
