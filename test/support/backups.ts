import { readBackup } from '@/hotspot/backup/read-backup';
import { writeBackup } from '@/hotspot/backup/write-backup';
import { memoryDatabase } from '@/platform/database/memory';
import { tables } from '@/storage/schema';
import { Storage } from '@/storage/storage';
import { put } from '@/storage/table';
import { batches } from '@/storage/tables/batches';
import { routers } from '@/storage/tables/routers';
import { sampleRouter } from './sample-records';

export const PASSPHRASE = 'mango roof ladder 7';

export const savedRouter = (fields = {}) =>
  sampleRouter({
    id: 'r',
    host: '127.0.0.1',
    passwordRef: 'password.old-phone',
    lastStatus: 'online',
    createdAt: 1,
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
