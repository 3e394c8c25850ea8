import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { sqlite } from '@test/device/expo-sqlite';
import { sampleRouter } from '@test/support/sample-records';
import { openDatabase } from '@/platform/database';
import { changeSettings } from './change-settings';
import { FORMAT_RECORD, FORMAT_VERSION } from './format';
import { tables } from './schema';
import { Storage } from './storage';
import { drop, put } from './table';
import { routers } from './tables/routers';
import { salesPages } from './tables/sales';
import { DEFAULT_SETTINGS, settings } from './tables/settings';
import { watches } from './tables/watches';

const launch = async () => Storage.open(await openDatabase());
const onDisk = () => sqlite.file.exec('SELECT * FROM records ORDER BY 1, 2, 3')[0]?.values ?? [];
const router = (id, name = 'Cafe') =>
  put(routers, { routerId: id }, { ...sampleRouter({ id, name }), passwordRef: id });
const watch = (routerId) => put(watches, { routerId }, { enabled: true });
const page = (routerId) => put(salesPages, { routerId, id: '1' }, { id: '1', records: ['k7m3p2'] });

test('every table is in the schema, under a name of its own', () => {
  const folder = join(__dirname, 'tables');
  const defined = readdirSync(folder)
    .flatMap((file) => Object.values(require(join(folder, file))))
    .filter((value) => value.check && value.name);
  const names = tables.map(({ name }) => name);
  expect([...new Set([...names, FORMAT_RECORD.table])]).toHaveLength(names.length + 1);
  expect(defined.map(({ name }) => name).sort()).toEqual(names.sort());
});

test('a table that is not loaded at launch says how it is restored', () => {
  const unrestorable = tables.filter(
    ({ onDemand, inBackups, mergeAll }) => onDemand && inBackups && !mergeAll,
  );
  expect(unrestorable).toEqual([]);
});

describe('a save', () => {
  test('is there at the next launch, with the format version', async () => {
    const storage = await launch();
    await storage.save([router('a'), router('b'), page('a')]);
    await storage.save([drop(routers, { routerId: 'b' })]);
    const again = await launch();
    expect(again.list(routers).map(({ id }) => id)).toEqual(['a']);
    expect(await again.read(salesPages, 'a')).toEqual([{ id: '1', records: ['k7m3p2'] }]);
    expect(onDisk()).toContainEqual(['format', '', '', String(FORMAT_VERSION)]);
  });

  test('that fails is not shown, tells no listener, and does not stop the next', async () => {
    const storage = await launch();
    await storage.save([router('a', 'Old')]);
    const listener = jest.fn();
    storage.subscribe(routers, listener);

    sqlite.failingWrites = true;
    await expect(storage.save([router('a', 'New')])).rejects.toMatchObject({ problem: 'write-failed' });
    await expect(storage.removeRouter('a')).rejects.toMatchObject({ problem: 'write-failed' });
    await expect(storage.clear()).rejects.toMatchObject({ problem: 'write-failed' });
    expect(storage.list(routers)).toMatchObject([{ name: 'Old' }]);
    expect(listener).not.toHaveBeenCalled();

    sqlite.failingWrites = false;
    await storage.save([router('a', 'New')]);
    expect(storage.list(routers)).toMatchObject([{ name: 'New' }]);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('cannot hold what the next launch would refuse', () => {
    expect(() => put(settings, {}, { ...DEFAULT_SETTINGS, dashboardPollSec: 1 })).toThrow();
    expect(() => put(routers, {}, { ...sampleRouter({ createdAt: NaN }), passwordRef: '' })).toThrow();
  });

  test('leaves unchanged records and lists as the same objects, so that screens do not redraw', async () => {
    const storage = await launch();
    await storage.save([router('a'), router('b'), watch('a')]);
    const [a, watchList] = [storage.get(routers, { routerId: 'a' }), storage.list(watches)];
    await storage.save([router('b', 'Renamed')]);
    expect(storage.get(routers, { routerId: 'a' })).toBe(a);
    expect(storage.list(watches)).toBe(watchList);
  });

  test('of one setting does not undo another that is still being saved', async () => {
    const storage = await launch();
    await Promise.all([
      changeSettings(storage, () => ({ theme: 'dark' })),
      changeSettings(storage, () => ({ activePollSec: 10 })),
    ]);
    expect((await launch()).get(settings)).toEqual({ ...DEFAULT_SETTINGS, theme: 'dark', activePollSec: 10 });
  });
});

describe('a launch that cannot read changes nothing', () => {
  const spoil = (table, json) =>
    sqlite.file.run('UPDATE records SET json = ? WHERE tableName = ?', [json, table]);

  test.each([
    ['the disk fails', 'read-failed', () => (sqlite.failingReads = true)],
    ['a record is cut off', 'read-failed', () => spoil('routers', '{"id":"a","na')],
    ['a record has another shape', 'read-failed', () => spoil('routers', '{"id":7}')],
    ['the format is newer', 'newer-format', () => spoil('format', String(FORMAT_VERSION + 1))],
  ])('when %s', async (_, problem, damage) => {
    await (await launch()).save([router('a')]);
    damage();
    const before = onDisk();
    await expect(launch()).rejects.toMatchObject({ problem });
    expect(onDisk()).toEqual(before);
  });

  test("and a damaged record's error quotes none of it", async () => {
    const storage = await launch();
    await storage.save([page('a')]);
    spoil('salesPages', '{"id":"1","records":"k7m3p2"}');
    const error = await storage.read(salesPages, 'a').catch((thrown) => thrown);
    expect(error.problem).toBe('read-failed');
    expect(`${error.stack} ${error.cause}`).not.toContain('k7m3p2');
  });
});

describe.each([
  ['deleted', (storage) => storage.removeRouter('a')],
  ['cleared', (storage) => storage.clear()],
])('once a router is %s', (_, wipe) => {
  test('work that was still running stores nothing for it', async () => {
    const storage = await launch();
    await storage.save([router('a')]);
    await wipe(storage);
    await expect(storage.save([page('a')])).rejects.toMatchObject({ problem: 'write-failed' });
    expect(JSON.stringify(onDisk())).not.toContain('k7m3p2');
  });

  test('it can be restored under the same id', async () => {
    const storage = await launch();
    await storage.save([router('a')]);
    await wipe(storage);
    await storage.save([watch('a'), router('a')]);
    await storage.save([page('a')]);
    expect(await storage.read(salesPages, 'a')).toHaveLength(1);
  });
});
