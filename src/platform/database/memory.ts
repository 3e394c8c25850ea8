import type { Database, StoredRecord } from './types';

/** Forgets everything when the app closes, as the demo router does. */
export function memoryDatabase(): Database {
  const records = new Map<string, StoredRecord>();
  const inTable = (table: string): StoredRecord[] =>
    [...records.values()].filter((record) => record.table === table);
  return {
    read: async (table) => inTable(table),
    readSome: async (first, most) =>
      inTable(first.table)
        .filter(({ routerId, id }) => routerId === first.routerId && id >= first.id)
        .sort((a, b) => (a.id < b.id ? -1 : 1))
        .slice(0, most),
    async write(changes) {
      for (const { table, routerId, id, json } of changes) {
        const key = JSON.stringify([table, routerId, id]);
        if (json === undefined) records.delete(key);
        else records.set(key, { table, routerId, id, json });
      }
    },
    async removeRouter(routerId) {
      for (const [key, record] of records) if (record.routerId === routerId) records.delete(key);
    },
    clear: async () => records.clear(),
  };
}
