import { openDB, type DBSchema } from 'idb';
import type { OpenDatabase, StoredRecord } from './types';

interface Schema extends DBSchema {
  records: { key: unknown[] & IDBValidKey; value: StoredRecord; indexes: { routerId: string } };
}

export const openDatabase: OpenDatabase = async () => {
  const indexed = await openDB<Schema>('hotspot-monitor', 1, {
    upgrade(created) {
      created
        .createObjectStore('records', { keyPath: ['table', 'routerId', 'id'] })
        .createIndex('routerId', 'routerId');
    },
  });
  const begin = () => indexed.transaction('records', 'readwrite', { durability: 'strict' });
  return {
    // An array sorts after every string, so it ends a range of keys with the same start.
    read: (table) => indexed.getAll('records', IDBKeyRange.bound([table], [table, []])),
    readSome: ({ table, routerId, id }, most) =>
      indexed.getAll('records', IDBKeyRange.bound([table, routerId, id], [table, routerId, []]), most),
    async write(changes) {
      const transaction = begin();
      const { store, done } = transaction;
      const writes = changes.map(async ({ table, routerId, id, json }) =>
        json === undefined ? store.delete([table, routerId, id]) : store.put({ table, routerId, id, json }),
      );
      // A request that is refused outright does not end the transaction, and the others would be applied.
      await Promise.all([Promise.all(writes).catch(() => transaction.abort()), done]);
    },
    async removeRouter(routerId) {
      const { store, done } = begin();
      const keys = await store.index('routerId').getAllKeys(routerId);
      await Promise.all([...keys.map((key) => store.delete(key)), done]);
    },
    clear: () => indexed.clear('records'),
  };
};
