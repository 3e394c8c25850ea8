import { createStore } from 'tinybase/store';
import { pacer } from '@/lib/in-slices';
import { oneAtATime } from '@/lib/one-at-a-time';
import type { Database, RecordChange, RecordKey, StoredRecord } from '@/platform/database/types';
import { FORMAT_RECORD, upgradeOf } from './format';
import { tables } from './schema';
import { orFail, StorageError } from './storage-error';
import type { Place, Table } from './table';
import { routers } from './tables/routers';

/** A large table taken in one piece would freeze the screen. */
const RECORDS_PER_READ = 16;

const rowIdOf = ({ routerId = '', id = '' }: Place): string => `${routerId}/${id}`;

/**
 * Everything that the app keeps, but for passwords. The database is written first and the TinyBase store
 * after it, so a screen never shows what was not saved. TinyBase's own persisters hide failed reads and writes.
 */
export class Storage {
  private readonly store = createStore();
  /** Parsed values by table and place, so that an unchanged one keeps its identity. */
  private readonly parsed = new Map<string, unknown>();
  private readonly lists = new Map<string, readonly unknown[]>();
  private readonly removedRouters = new Set<string>();
  private readonly inTurn = oneAtATime();

  private constructor(private readonly database: Database) {}

  /** There is no Storage to write through unless every record was read and understood. */
  static open(database: Database): Promise<Storage> {
    return orFail('read-failed', async () => {
      const upgrade = await upgradeOf(database);
      const storage = new Storage(database);
      const atLaunch = tables.filter(({ onDemand }) => !onDemand);
      storage.show((await Promise.all(atLaunch.map(({ name }) => database.read(name)))).flat());
      storage.show(upgrade);
      for (const table of atLaunch) storage.list(table).forEach((value) => table.check(value));
      if (upgrade.length > 0) await orFail('write-failed', () => database.write(upgrade));
      return storage;
    });
  }

  get<Value>(table: Table<Value>, place: Place = {}): Value | undefined {
    return this.valueAt(table.name, rowIdOf(place)) as Value | undefined;
  }

  /** One router's records, or everyone's, in no set order. The same array until something is saved there. */
  list<Value>(table: Table<Value>, routerId?: string): readonly Value[] {
    const prefix = routerId === undefined ? '' : rowIdOf({ routerId });
    const key = `${table.name}/${prefix}`;
    const list =
      this.lists.get(key) ??
      this.store
        .getRowIds(table.name)
        .filter((rowId) => rowId.startsWith(prefix))
        .map((rowId) => this.valueAt(table.name, rowId));
    this.lists.set(key, list);
    return list as readonly Value[];
  }

  /** Reads from the database itself, for tables that are not loaded at launch. */
  read<Value>(table: Table<Value>, routerId: string): Promise<Value[]> {
    const readAll = async (): Promise<Value[]> => {
      const values: Value[] = [];
      const pause = pacer();
      let next: RecordKey | undefined = { table: table.name, routerId, id: '' };
      while (next) {
        const records: StoredRecord[] = await this.database.readSome(next, RECORDS_PER_READ + 1);
        [next] = records.splice(RECORDS_PER_READ);
        values.push(...records.map(({ json }) => table.check(JSON.parse(json))));
        await pause();
      }
      return values;
    };
    return this.inTurn(() => orFail('read-failed', readAll));
  }

  /** A whole table as it is stored, with the place of each record. */
  dump(table: Table<unknown>): Promise<StoredRecord[]> {
    return this.inTurn(() => orFail('read-failed', () => this.database.read(table.name)));
  }

  /** All or nothing. Pass a function when the changes depend on what is stored: it runs after earlier saves. */
  save(changes: readonly RecordChange[] | (() => readonly RecordChange[])): Promise<void> {
    return this.inTurn(async () => {
      const due = typeof changes === 'function' ? changes() : changes;
      if (due.length === 0) return;
      if (this.leavesOrphans(due)) throw new StorageError('write-failed');
      await orFail('write-failed', () => this.database.write([FORMAT_RECORD, ...due]));
      this.show(due);
    });
  }

  /** Removes the router's records from every table in one step. */
  removeRouter(routerId: string): Promise<void> {
    return this.wipe(() => this.database.removeRouter(routerId), rowIdOf({ routerId }));
  }

  clear(): Promise<void> {
    return this.wipe(() => this.database.clear(), '');
  }

  subscribe(table: Table<unknown>, onChange: () => void): () => void {
    const listener = this.store.addTableListener(table.name, onChange);
    return () => void this.store.delListener(listener);
  }

  /** Work that outlives a deleted router must not store its codes again, where nothing would remove them. */
  private leavesOrphans(changes: readonly RecordChange[]): boolean {
    const restored = new Set(
      changes.filter(({ table }) => table === routers.name).map(({ routerId }) => routerId),
    );
    return changes.some(
      ({ routerId }) =>
        this.removedRouters.has(routerId) && !restored.has(routerId) && !this.get(routers, { routerId }),
    );
  }

  private wipe(erase: () => Promise<void>, prefix: string): Promise<void> {
    return this.inTurn(async () => {
      await orFail('write-failed', erase);
      for (const { id } of this.list(routers)) {
        if (rowIdOf({ routerId: id }).startsWith(prefix)) this.removedRouters.add(id);
      }
      this.store.transaction(() => {
        for (const table of this.store.getTableIds()) {
          const doomed = this.store.getRowIds(table).filter((rowId) => rowId.startsWith(prefix));
          for (const rowId of doomed) this.setRow(table, rowId, undefined);
        }
      });
    });
  }

  private show(changes: readonly RecordChange[]): void {
    const onDemand = new Set(tables.filter((table) => table.onDemand).map(({ name }) => name));
    this.store.transaction(() => {
      for (const change of changes) {
        if (!onDemand.has(change.table)) this.setRow(change.table, rowIdOf(change), change.json);
      }
    });
  }

  private setRow(table: string, rowId: string, json: string | undefined): void {
    if (json === undefined) this.store.delRow(table, rowId);
    else this.store.setCell(table, rowId, 'json', json);
    this.parsed.delete(`${table}/${rowId}`);
    for (const key of this.lists.keys()) if (key.startsWith(`${table}/`)) this.lists.delete(key);
  }

  private valueAt(table: string, rowId: string): unknown {
    const json = this.store.getCell(table, rowId, 'json');
    if (typeof json !== 'string') return undefined;
    const key = `${table}/${rowId}`;
    if (!this.parsed.has(key)) this.parsed.set(key, JSON.parse(json));
    return this.parsed.get(key);
  }
}
