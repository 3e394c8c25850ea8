import { readBackup } from '@/hotspot/backup/read-backup';
import { writeBackup } from '@/hotspot/backup/write-backup';
import { memoryDatabase } from '@/platform/database/memory';
import { tables } from '@/storage/schema';
import { Storage } from '@/storage/storage';
import { put } from '@/storage/table';
import { batches } from '@/storage/tables/batches';
import { routers } from '@/storage/tables/routers';

export const PASSPHRASE = 'mango roof ladder 7';

export const savedRouter = (fields = {}) => ({
  id: 'r',
  name: 'Cafe',
  host: '127.0.0.1',
  port: 80,
  protocol: 'rest',
  useHttps: false,
  allowSelfSigned: false,
  username: 'admin',
  passwordRef: 'password.old-phone',
  lastStatus: 'online',
  createdAt: 1,
  ...fields,
});

/** Each code is a name, or the fields of a confirmed one. */
export const batchOf = (codes, fields = {}) => ({
  id: 'b1',
  routerId: 'r',
  createdAt: 1,
  profile: 'Day',
  timeLimit: 0,
  dataLimit: 0,
  price: 5_000_000,
  sellingPrice: 0,
  validity: 86_400,
  seller: '',
  shape: { prefix: '', length: 6, characters: 'mixed' },
  codes: codes.map((code) => ({ state: 'confirmed', ...(code.name ? code : { name: code }) })),
  retired: [],
  ...fields,
});

export const putRouter = (router) => put(routers, { routerId: router.id }, router);
export const putBatch = (batch) => put(batches, batch, batch);

export async function phoneWith(changes = [], database = memoryDatabase()) {
  const storage = await Storage.open(database);
  await storage.save(changes);
  return storage;
}

/** With a key that takes no time to derive. */
export const quickFile = (storage, snapshots = {}) =>
  writeBackup(storage, new Map(Object.entries(snapshots)), PASSPHRASE, { cost: 1 });

export const backupOf = async (storage, snapshots) =>
  readBackup(await quickFile(storage, snapshots), PASSPHRASE);

export const everythingIn = async (storage) =>
  (await Promise.all(tables.map((table) => storage.dump(table)))).flat();
