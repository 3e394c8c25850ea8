import { backupOf, everythingIn, phoneWith, putBatch, putRouter, savedRouter } from '@test/support/backups';
import { record } from '@test/support/sales';
import { batchOf } from '@test/support/sample-records';
import { memoryDatabase } from '@/platform/database/memory';
import { readPassword } from '@/storage/passwords';
import { saveRouter } from '@/storage/saved-routers';
import { put } from '@/storage/table';
import { batches } from '@/storage/tables/batches';
import { routers } from '@/storage/tables/routers';
import { salesMarks } from '@/storage/tables/sales';
import { DEFAULT_SETTINGS, settings } from '@/storage/tables/settings';
import { DEFAULT_SITE, sites } from '@/storage/tables/sites';
import { watches } from '@/storage/tables/watches';
import { openSalesCopy } from '../sales/copy';
import { restoreBackup } from './restore';
import { summarise } from './summary';

const R = { routerId: 'r' };

async function sell(storage, users, routerId = 'r') {
  const salesCopy = await openSalesCopy(storage, routerId);
  await salesCopy.keep(
    users.map((user) => record({ user })),
    { phoneOnly: users.length },
  );
}

async function buyers(storage, routerId = 'r') {
  const { index: salesIndex } = await openSalesCopy(storage, routerId);
  return [...salesIndex.sales()].map(({ user }) => user).sort();
}

async function oldPhone(batch = batchOf(['aaa', 'bbb'])) {
  const storage = await phoneWith([
    putRouter(savedRouter()),
    putBatch(batch),
    put(settings, {}, { ...DEFAULT_SETTINGS, theme: 'dark', activePollSec: 9, appLock: true }),
    put(sites, R, { ...DEFAULT_SITE, currency: 'KES', hotspotName: 'Harbour' }),
    put(watches, R, { enabled: true }),
  ]);
  await sell(storage, ['u1', 'u2']);
  return storage;
}

test('a new phone gets the routers, shop, batches, sales and settings, but no password, lock or Watch', async () => {
  const phone = await phoneWith();
  expect(await restoreBackup(phone, await backupOf(await oldPhone()))).toBe(true);

  const router = phone.get(routers, R);
  expect(router).toEqual(
    savedRouter({ lastStatus: 'unknown', passwordRef: expect.stringMatching(/^password\./) }),
  );
  expect(await readPassword(router.passwordRef)).toBeNull();
  expect(phone.get(sites, R).hotspotName).toBe('Harbour');
  expect(phone.list(batches)).toEqual([batchOf(['aaa', 'bbb'])]);
  expect(await buyers(phone)).toEqual(['u1', 'u2']);
  expect(phone.get(salesMarks, R)).toMatchObject({ kept: 2, phoneOnly: 2 });
  expect(phone.get(settings)).toMatchObject({ theme: 'dark', appLock: false });
  expect(phone.get(watches, R)).toBeUndefined();
});

test('the preview gives the value of the sales', async () => {
  expect(await summarise(await backupOf(await oldPhone()))).toMatchObject([
    { currency: 'KES', batches: 1, sales: { count: 2, amount: 8_000_000 }, stock: undefined },
  ]);
});

test.each([
  ['twice', () => phoneWith()],
  ['twice over a router that was typed in again', () => phoneWith([putRouter(savedRouter({ id: 'typed' }))])],
])('restoring %s changes nothing the second time', async (_, makePhone) => {
  const backup = await backupOf(await oldPhone(batchOf(['aaa', { name: 'bbb', state: 'pending' }])));
  const phone = await makePhone();
  await restoreBackup(phone, backup);
  const before = await everythingIn(phone);
  expect(await restoreBackup(phone, backup)).toBe(false);
  expect(await everythingIn(phone)).toEqual(before);
});

test('restoring on the phone that made the backup changes nothing', async () => {
  const phone = await oldPhone();
  expect(await restoreBackup(phone, await backupOf(phone))).toBe(false);
});

test('over newer data, each sale is kept once and every mark and choice stays', async () => {
  const backup = await backupOf(await oldPhone(batchOf(['aaa', { name: 'bbb', voidedAt: 3 }, 'ccc'])));
  const phone = await phoneWith([
    putRouter(savedRouter()),
    putBatch(batchOf([{ name: 'aaa', handedOverAt: 9 }, 'bbb', { name: 'ccc', state: 'unknown' }])),
    put(settings, {}, { ...DEFAULT_SETTINGS, theme: 'light' }),
    put(sites, R, { ...DEFAULT_SITE, hotspotName: 'Renamed' }),
  ]);
  await sell(phone, ['u2', 'u3']);
  await restoreBackup(phone, backup);

  expect(await buyers(phone)).toEqual(['u1', 'u2', 'u3']);
  expect(phone.list(batches)).toEqual([
    batchOf([{ name: 'aaa', handedOverAt: 9 }, { name: 'bbb', voidedAt: 3 }, 'ccc']),
  ]);
  expect(phone.get(settings)).toMatchObject({ theme: 'light', activePollSec: 9 });
  expect(phone.get(sites, R).hotspotName).toBe('Renamed');
});

test('a code that was never sent may have been since, and one given up since stays given up', async () => {
  const unsent = (name) => ({ name, state: 'pending' });
  const backup = await backupOf(await oldPhone(batchOf([unsent('aaa'), unsent('bbb')])));
  const phone = await phoneWith([putRouter(savedRouter()), putBatch(batchOf([], { retired: ['bbb'] }))]);
  await restoreBackup(phone, backup);
  expect(phone.list(batches)[0].codes).toEqual([{ name: 'aaa', state: 'unknown' }]);
});

test('a sale at the counter during the restore is not overwritten', async () => {
  const backup = await backupOf(await oldPhone());
  const phone = await phoneWith([putRouter(savedRouter())]);
  const save = phone.save.bind(phone);
  phone.save = async (changes) => {
    await save([putBatch(batchOf([{ name: 'aaa', handedOverAt: 9 }]))]);
    return save(changes);
  };
  await restoreBackup(phone, backup);
  expect(phone.list(batches)).toEqual([batchOf([{ name: 'aaa', handedOverAt: 9 }, 'bbb'])]);
});

test('the address for when away comes back, and no backup names an account for this device to replace', async () => {
  const away = { host: 'vpn.test', port: 8729 };
  const securing = { account: 'admin' };
  const backup = await backupOf(await phoneWith([putRouter(savedRouter({ away, securing }))]));
  expect(JSON.stringify(backup.records)).not.toContain('securing');
  for (const { value } of backup.records) value.securing = securing;
  const phone = await phoneWith();
  await restoreBackup(phone, backup);
  expect([phone.get(routers, R).away, phone.get(routers, R).securing]).toEqual([away, undefined]);
});

test('no backup points a saved password at another host', async () => {
  const phone = await phoneWith();
  await saveRouter(phone, savedRouter({ host: '127.0.0.2' }), 'secret');
  const mine = phone.get(routers, R);
  const backup = await backupOf(
    await phoneWith([putRouter(savedRouter()), putRouter(savedRouter({ id: 'x' }))]),
  );
  for (const { value } of backup.records) value.passwordRef = mine.passwordRef;
  await restoreBackup(phone, backup);

  expect(phone.get(routers, R)).toEqual(mine);
  expect(await readPassword(mine.passwordRef)).toBe('secret');
  expect(await readPassword(phone.get(routers, { routerId: 'x' }).passwordRef)).toBeNull();
});

test('a router typed in again gets its records, and another site at the same address does not', async () => {
  const backup = await backupOf(await oldPhone());
  const phone = await phoneWith([
    putRouter(savedRouter({ id: 'other', name: 'Hostel' })),
    putRouter(savedRouter({ id: 'typed', name: 'cafe' })),
  ]);
  await restoreBackup(phone, backup);
  expect(phone.list(routers)).toHaveLength(2);
  expect(phone.list(batches)).toMatchObject([{ routerId: 'typed' }]);
  expect([await buyers(phone, 'typed'), await buyers(phone, 'other')]).toEqual([['u1', 'u2'], []]);
});

test('a restore is one write, so a full phone is left as it was', async () => {
  const database = memoryDatabase();
  const write = jest.fn(database.write).mockRejectedValueOnce(new Error('disk full'));
  const phone = await phoneWith([], { ...database, write });
  const backup = await backupOf(await oldPhone());

  await expect(restoreBackup(phone, backup)).rejects.toMatchObject({ problem: 'write-failed' });
  expect(await everythingIn(phone)).toEqual([]);
  await restoreBackup(phone, backup);
  expect(write).toHaveBeenCalledTimes(2);
});

test('a router that was deleted comes back', async () => {
  const phone = await oldPhone();
  const backup = await backupOf(phone);
  await phone.removeRouter('r');
  await restoreBackup(phone, backup);
  expect(await buyers(phone)).toEqual(['u1', 'u2']);
});
