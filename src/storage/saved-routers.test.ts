import { fileSystem } from '@test/device/expo-file-system';
import { secureStore, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from '@test/device/expo-secure-store';
import { sqlite } from '@test/device/expo-sqlite';
import { sampleRouter } from '@test/support/sample-records';
import { openDatabase } from '@/platform/database';
import { secrets } from '@/platform/secrets';
import { sharing } from '@/platform/share';
import { changeSettings } from './change-settings';
import { clearAllData, removeLeftovers } from './clear-all-data';
import { readPassword } from './passwords';
import { deleteRouter, noteRouterStatus, saveRouter } from './saved-routers';
import { Storage } from './storage';
import { put } from './table';
import { routers } from './tables/routers';
import { salesPages } from './tables/sales';
import { watches } from './tables/watches';

afterEach(() => jest.restoreAllMocks());

async function launch() {
  const database = await openDatabase();
  const storage = await Storage.open(database);
  await removeLeftovers(storage);
  return { storage, database };
}

const passwordOf = (storage, routerId) => readPassword(storage.get(routers, { routerId }).passwordRef);
const keptPasswords = () =>
  [...secureStore.items.values()]
    .map(({ value }) => value)
    .filter((value) => value.startsWith('secret-'))
    .sort();
/** Every byte of the database, free pages included. */
const databaseFile = () => Buffer.from(sqlite.file.export()).toString('latin1');

async function twoRouters() {
  const { storage } = await launch();
  for (const id of ['a', 'b']) {
    await saveRouter(storage, sampleRouter({ id, pinnedKey: `key-of-${id}` }), `secret-${id}`);
    await storage.save([
      put(watches, { routerId: id }, { enabled: true }),
      put(salesPages, { routerId: id, id: '1' }, { id: '1', records: [`code-of-${id}`] }),
    ]);
  }
  await changeSettings(storage, () => ({ theme: 'dark' }));
  return launch();
}

/** Runs the work once for each of its steps, with everything failing from that step on, as when the app is killed. */
async function cutAtEachStep(work, checkAfterRelaunch) {
  for (let allowed = 0; ; allowed++) {
    sqlite.file = undefined;
    secureStore.items.clear();
    const { storage, database } = await twoRouters();
    await sharing.file({ name: 'codes.csv', mimeType: 'text/csv', content: 'code-of-a' });
    let steps = 0;
    for (const [owner, names] of [
      [database, ['write', 'removeRouter', 'clear']],
      [secrets, ['set', 'remove']],
      [sharing, ['removeExports']],
    ]) {
      for (const name of names) {
        const real = owner[name];
        jest
          .spyOn(owner, name)
          .mockImplementation((...args) =>
            steps++ < allowed ? real(...args) : Promise.reject(new Error('cut')),
          );
      }
    }
    await work(storage).catch(() => undefined);
    await removeLeftovers(storage).catch(() => undefined);
    const cut = steps > allowed;
    jest.restoreAllMocks();
    await checkAfterRelaunch((await launch()).storage, { began: allowed > 0, cut });
    if (!cut) return allowed;
  }
}

describe('a password', () => {
  test('is in the secure store, tied to this device, and in no byte of the database', async () => {
    const { storage } = await twoRouters();
    await saveRouter(storage, sampleRouter({ id: 'a' }), 'secret-new');
    expect(keptPasswords()).toEqual(['secret-b', 'secret-new']);
    for (const { options } of secureStore.items.values()) {
      expect(options).toEqual({ keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY });
    }
    expect(databaseFile()).toContain('router.test');
    expect(databaseFile()).not.toContain('secret-');
  });

  test('is kept by an edit that gives none, and may be empty', async () => {
    const { storage } = await twoRouters();
    await saveRouter(storage, sampleRouter({ id: 'a', name: 'Renamed' }), undefined);
    await saveRouter(storage, sampleRouter({ id: 'b' }), '');
    expect([await passwordOf(storage, 'a'), await passwordOf(storage, 'b')]).toEqual(['secret-a', '']);
  });

  test('that cannot be stored saves no router', async () => {
    const { storage } = await launch();
    secureStore.failing = true;
    await expect(saveRouter(storage, sampleRouter(), 'secret-a')).rejects.toMatchObject({
      problem: 'secret-failed',
    });
    expect(storage.list(routers)).toEqual([]);
  });

  test('survives a sweep that runs while its router is being saved', async () => {
    const { storage } = await launch();
    const save = (id) => saveRouter(storage, sampleRouter({ id }), `secret-${id}`);
    await Promise.all([save('a'), removeLeftovers(storage), save('b'), removeLeftovers(storage)]);
    expect(keptPasswords()).toEqual(['secret-a', 'secret-b']);
  });

  test('that outlived a reinstall is deleted at the first launch', async () => {
    await twoRouters();
    sqlite.file = undefined;
    await launch();
    expect(secureStore.items.size).toBe(0);
  });
});

test('a status keeps the time last seen, and does not bring back a deleted router', async () => {
  const { storage } = await twoRouters();
  await noteRouterStatus(storage, 'a', 'online');
  await noteRouterStatus(storage, 'a', 'offline');
  await Promise.all([deleteRouter(storage, 'b'), noteRouterStatus(storage, 'b', 'online')]);
  expect(storage.list(routers)).toMatchObject([
    { id: 'a', lastStatus: 'offline', lastSeenAt: expect.any(Number) },
  ]);
});

test("deleting a router removes its password and overwrites its records, and no other's", async () => {
  const { storage } = await twoRouters();
  await deleteRouter(storage, 'a');
  expect(keptPasswords()).toEqual(['secret-b']);
  expect(storage.list(watches)).toHaveLength(1);
  expect(
    databaseFile()
      .match(/(key|code)-of-./g)
      .sort(),
  ).toEqual(['code-of-b', 'key-of-b']);
});

describe('cut off at any step', () => {
  test('an edit leaves the old host with the old password, or the new with the new', async () => {
    const steps = await cutAtEachStep(
      (storage) => saveRouter(storage, sampleRouter({ id: 'a', host: 'moved.test' }), 'secret-new'),
      async (storage, { cut }) => {
        const moved = storage.get(routers, { routerId: 'a' }).host === 'moved.test';
        const password = moved ? 'secret-new' : 'secret-a';
        expect(moved || cut).toBe(true);
        expect(await passwordOf(storage, 'a')).toBe(password);
        expect(keptPasswords()).toEqual([password, 'secret-b'].sort());
      },
    );
    expect(steps).toBeGreaterThanOrEqual(5);
  });

  test('a delete is finished at the next launch', async () => {
    const steps = await cutAtEachStep(
      (storage) => deleteRouter(storage, 'a'),
      async (storage, { began }) => {
        expect(keptPasswords()).toEqual(began ? ['secret-b'] : ['secret-a', 'secret-b']);
        expect(storage.list(routers)).toHaveLength(began ? 1 : 2);
        expect(await storage.read(salesPages, 'a')).toHaveLength(began ? 0 : 1);
      },
    );
    expect(steps).toBeGreaterThanOrEqual(3);
  });

  test('clearing all data is finished at the next launch', async () => {
    const steps = await cutAtEachStep(clearAllData, async (storage, { began }) => {
      if (!began) return expect(keptPasswords()).toHaveLength(storage.list(routers).length);
      expect([secureStore.items.size, fileSystem.files.size]).toEqual([0, 0]);
      expect(databaseFile()).not.toMatch(/router\.test|-of-|dark/);
    });
    expect(steps).toBeGreaterThanOrEqual(5);
  });
});
