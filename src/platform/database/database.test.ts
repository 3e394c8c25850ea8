import 'fake-indexeddb/auto';
import { IDBFactory } from 'fake-indexeddb';
import { openDatabase as openSqlite } from './index';
import { openDatabase as openIndexed } from './index.web';
import { memoryDatabase } from './memory';

beforeEach(() => void (globalThis.indexedDB = new IDBFactory()));

const record = (table, routerId, id, json = '{}') => ({ table, routerId, id, json });
const sorted = (records) => records.sort((a, b) => (a.routerId + a.id < b.routerId + b.id ? -1 : 1));
const LASTING = [
  ['SQLite', openSqlite],
  ['IndexedDB', openIndexed],
];

describe.each([...LASTING, ['memory', async () => memoryDatabase()]])('%s', (_, open) => {
  test('reads one table, whole or for one router, and none whose name only starts alike', async () => {
    const database = await open();
    const [shared, one, ten] = [
      record('sale', '', ''),
      record('sale', 'r1', 'a'),
      record('sale', 'r10', 'a'),
    ];
    await database.write([shared, one, ten, record('sales', 'r1', 'a')]);
    expect(await database.read('sale')).toEqual(expect.arrayContaining([shared, one, ten]));
    expect(await database.read('sale')).toHaveLength(3);
    expect(await database.readSome({ table: 'sale', routerId: 'r1', id: '' }, 9)).toEqual([one]);
    expect(await database.readSome({ table: 'sale', routerId: '', id: '' }, 9)).toEqual([shared]);
  });

  test("reads a router's records a few at a time, in the order of their ids", async () => {
    const database = await open();
    await database.write(['c', '', 'b', 'a'].map((id) => record('t', 'r', id, '1')));
    const idsFrom = async (id) =>
      (await database.readSome({ table: 't', routerId: 'r', id }, 2)).map((found) => found.id);
    expect([await idsFrom(''), await idsFrom('b'), await idsFrom('d')]).toEqual([['', 'a'], ['b', 'c'], []]);
  });

  test('replaces and removes records in the order given', async () => {
    const database = await open();
    await database.write([record('t', 'r', 'a', '1'), record('t', 'r', 'b', '1')]);
    await database.write([
      record('t', 'r', 'a', '2'),
      record('t', 'r', 'a', '3'),
      { table: 't', routerId: 'r', id: 'b' },
      { table: 't', routerId: 'r', id: 'never-there' },
    ]);
    expect(await database.read('t')).toEqual([record('t', 'r', 'a', '3')]);
  });

  test('keeps any text as it is', async () => {
    const database = await open();
    const records = ['007', "x'); DROP TABLE records; --", 'مقهى ☕'].map((text) =>
      record('t', 'r', text, JSON.stringify(text)),
    );
    await database.write(records);
    expect(sorted(await database.read('t'))).toEqual(records);
  });

  test("removes one router's records from every table, or everything", async () => {
    const database = await open();
    await database.write([record('a', 'r1', '1'), record('b', 'r1', '2'), record('b', 'r2', '2')]);
    await database.removeRouter('r1');
    expect([await database.read('a'), await database.read('b')]).toEqual([[], [record('b', 'r2', '2')]]);
    await database.clear();
    expect(await database.read('b')).toEqual([]);
  });
});

describe.each(LASTING)('%s across launches', (_, open) => {
  test('keeps what was written', async () => {
    await (await open()).write([record('t', 'r', 'a')]);
    expect(await (await open()).read('t')).toEqual([record('t', 'r', 'a')]);
  });

  test('applies none of a write that fails part-way', async () => {
    const database = await open();
    await database.write([record('t', 'r', 'a', 'old')]);
    const unstorable = record('t', 'r', null);
    await expect(database.write([record('t', 'r', 'a', 'new'), unstorable])).rejects.toThrow();
    expect(await (await open()).read('t')).toEqual([record('t', 'r', 'a', 'old')]);
  });
});

describe('two tabs on one IndexedDB', () => {
  test('the older one is told, and can change nothing', async () => {
    let told;
    const takenOver = new Promise((resolve) => (told = resolve));
    const older = await openIndexed(told);
    await older.write([record('t', 'r', 'a', 'older')]);
    const newer = await openIndexed();

    await expect(older.write([record('t', 'r', 'a', 'stale')])).rejects.toThrow();
    await expect(older.removeRouter('r')).rejects.toThrow();
    await expect(older.clear()).rejects.toThrow();
    await takenOver;
    expect(await newer.read('t')).toEqual([record('t', 'r', 'a', 'older')]);
  });

  test('clearing everything leaves the database with the tab that has it', async () => {
    const [older, newer] = [await openIndexed(), await openIndexed()];
    await newer.clear();
    await newer.write([record('t', 'r', 'a')]);
    await expect(older.write([record('t', 'r', 'b')])).rejects.toThrow();
    expect(await newer.read('t')).toEqual([record('t', 'r', 'a')]);
  });
});
