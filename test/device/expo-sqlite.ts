import { readFileSync } from 'node:fs';
import initSqlJs from 'sql.js';

const engine = initSqlJs({ wasmBinary: readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm')) });

/** Real SQLite in memory. `file` outlives the app within one test, as a file would. */
export const sqlite = { file: undefined, failingReads: false, failingWrites: false };

/** Gives the phone a database file from elsewhere. */
export async function loadDatabaseFile(bytes) {
  sqlite.file = new (await engine).Database(bytes);
}

export async function openDatabaseAsync() {
  sqlite.file ??= new (await engine).Database();
  const { file } = sqlite;
  return {
    execAsync: async (sql) => void file.exec(sql),
    async runAsync(sql, values) {
      if (sqlite.failingWrites) throw new Error('database or disk is full');
      file.run(sql, values);
    },
    async getAllAsync(sql, values) {
      if (sqlite.failingReads) throw new Error('disk I/O error');
      const [{ columns = [], values: rows = [] } = {}] = file.exec(sql, values);
      return rows.map((row) => Object.fromEntries(columns.map((name, index) => [name, row[index]])));
    },
    async withTransactionAsync(work) {
      file.run('BEGIN');
      try {
        await work();
        file.run('COMMIT');
      } catch (error) {
        file.run('ROLLBACK');
        throw error;
      }
    },
  };
}

beforeEach(() => Object.assign(sqlite, { file: undefined, failingReads: false, failingWrites: false }));
