import { openDatabaseAsync } from 'expo-sqlite';
import type { OpenDatabase, StoredRecord } from './types';

// secure_delete overwrites removed rows, since a saved code is a password.
const SETUP = `
  PRAGMA secure_delete = ON;
  CREATE TABLE IF NOT EXISTS records (
    tableName TEXT NOT NULL, routerId TEXT NOT NULL, id TEXT NOT NULL, json TEXT NOT NULL,
    PRIMARY KEY (tableName, routerId, id)
  );`;
const SELECT = 'SELECT tableName AS "table", routerId, id, json FROM records WHERE tableName = ?';
const SELECT_SOME = `${SELECT} AND routerId = ? AND id >= ? ORDER BY id LIMIT ?`;
const REPLACE = 'INSERT OR REPLACE INTO records VALUES (?, ?, ?, ?)';
const DELETE = 'DELETE FROM records WHERE tableName = ? AND routerId = ? AND id = ?';

export const openDatabase: OpenDatabase = async () => {
  const sqlite = await openDatabaseAsync('hotspot-monitor.db');
  await sqlite.execAsync(SETUP);
  return {
    read: (table) => sqlite.getAllAsync<StoredRecord>(SELECT, [table]),
    readSome: ({ table, routerId, id }, most) =>
      sqlite.getAllAsync<StoredRecord>(SELECT_SOME, [table, routerId, id, most]),
    write: (changes) =>
      sqlite.withTransactionAsync(async () => {
        for (const { table, routerId, id, json } of changes) {
          if (json === undefined) await sqlite.runAsync(DELETE, [table, routerId, id]);
          else await sqlite.runAsync(REPLACE, [table, routerId, id, json]);
        }
      }),
    async removeRouter(routerId) {
      await sqlite.runAsync('DELETE FROM records WHERE routerId = ?', [routerId]);
    },
    async clear() {
      await sqlite.runAsync('DELETE FROM records', []);
    },
  };
};
