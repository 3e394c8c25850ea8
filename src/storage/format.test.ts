import { batchOf } from '@test/support/sample-records';
import { memoryDatabase } from '@/platform/database/memory';
import { FORMAT_VERSION, migrate } from './format';
import { Storage } from './storage';
import { batches } from './tables/batches';

const oldBatch = (id, fields) => ({ ...batchOf(['k7m3p2'], { id }), countsSales: undefined, ...fields });

async function databaseOf(format, oldBatches, others = []) {
  const database = memoryDatabase();
  await database.write([
    { table: 'format', routerId: '', id: '', json: String(format) },
    ...oldBatches.map((batch) => ({
      table: 'batches',
      routerId: 'r',
      id: batch.id,
      json: JSON.stringify(batch),
    })),
    ...others,
  ]);
  return { ...database, write: jest.fn(database.write) };
}

const contents = async (database) => [await database.read('format'), await database.read('batches')];

test('format 2 says of every batch whether it counts sales', async () => {
  const database = await databaseOf(1, [
    oldBatch('timed'),
    oldBatch('free', { validity: 0 }),
    oldBatch('counted', { validity: 0, countsSales: true }),
  ]);
  const counts = (storage) => storage.list(batches).map(({ id, countsSales }) => [id, countsSales]);
  const expected = Object.entries({ timed: true, free: false, counted: true });
  expect(counts(await Storage.open(database))).toEqual(expected);
  expect(counts(await Storage.open(database))).toEqual(expected);
  expect(await database.read('format')).toMatchObject([{ json: String(FORMAT_VERSION) }]);
  expect(database.write).toHaveBeenCalledTimes(1);
});

test('an upgrade that is cut off leaves the old format whole, and the next launch does it', async () => {
  const database = await databaseOf(1, [oldBatch('b1')]);
  const before = await contents(database);
  database.write.mockRejectedValueOnce(new Error('disk full'));
  await expect(Storage.open(database)).rejects.toMatchObject({ problem: 'write-failed' });
  expect(await contents(database)).toEqual(before);
  expect((await Storage.open(database)).list(batches)).toMatchObject([{ id: 'b1', countsSales: true }]);
});

test.each([
  ['a record that the step cannot mend', 1, [oldBatch('b1', { codes: 7 })], []],
  ['a damaged record that no step touches', 1, [], [{ table: 'routers', routerId: 'r', id: '', json: '{}' }]],
  ['a format that is no number', 'x', [oldBatch('b1')], []],
])('nothing is upgraded beside %s', async (_, ...stored) => {
  const database = await databaseOf(...stored);
  await expect(Storage.open(database)).rejects.toMatchObject({ problem: 'read-failed' });
  expect(database.write).not.toHaveBeenCalled();
});

describe("format 2 turns a backup's", () => {
  const migrated = (value) => migrate({ table: 'snapshot', routerId: 'r', id: '', value }, 1)[0].value;

  test.each([
    [
      { stage: 'unused', timeLeft: 60 },
      { timeLimit: 60, wasUsed: false },
    ],
    [
      { stage: 'in-use', dataLeft: 500 },
      { dataLimit: 500, wasUsed: true },
    ],
    [
      { stage: 'finished', timeLeft: 0 },
      { timeLimit: 1, wasUsed: true },
    ],
    [
      { stage: 'finished', dataLeft: 0 },
      { dataLimit: 1, dataUsed: 1, wasUsed: true },
    ],
    [{ stage: 'unreadable' }, { wasUsed: true, unreadable: true }],
  ])('user with %j into one with %j', (before, after) => {
    expect(migrated({ users: [{ name: 'k7', ...before }] })).toEqual({
      users: [{ name: 'k7', unreadable: false, ...after }],
    });
  });

  test('plans into ones with no other settings', () => {
    expect(migrated({ takenAt: 5, plans: [{ name: 'Day' }] })).toEqual({
      takenAt: 5,
      loggedAt: 5,
      plans: [{ name: 'Day', settings: {} }],
    });
  });
});
