export interface RecordKey {
  table: string;
  /** Empty for what belongs to no router. */
  routerId: string;
  id: string;
}

export interface StoredRecord extends RecordKey {
  json: string;
}

/** Without `json`, the record is removed. */
export type RecordChange = RecordKey & { json?: string };

/** Each write is applied whole or not at all, and rejects when it was not. */
export interface Database {
  read(table: string): Promise<StoredRecord[]>;
  /** One router's next records in the order of their ids, from `first.id` on. */
  readSome(first: RecordKey, most: number): Promise<StoredRecord[]>;
  write(changes: readonly RecordChange[]): Promise<void>;
  removeRouter(routerId: string): Promise<void>;
  clear(): Promise<void>;
}

/** A browser's tabs share one database. Only the one that opened it last can write, and the others are told. */
export type OpenDatabase = (onTakenOver?: () => void) => Promise<Database>;
