import { chunksOf } from '@/lib/chunks';
import { pacer } from '@/lib/in-slices';
import { FORMAT_VERSION } from '@/storage/format';
import { tables } from '@/storage/schema';
import type { Storage } from '@/storage/storage';
import type { Table } from '@/storage/table';
import { routers } from '@/storage/tables/routers';
import { watches } from '@/storage/tables/watches';
import { seal, type SealOptions } from './envelope';
import type { Snapshot } from './snapshot';

const USERS_PER_LINE = 200;

/** Watch needs each phone's own permission, and an old place in the log would raise old alerts. */
const THIS_PHONE_ONLY: readonly Table<unknown>[] = [watches];

/** Everything stored, and the snapshots by router id, as one encrypted file. */
export async function writeBackup(
  storage: Storage,
  snapshots: ReadonlyMap<string, Snapshot>,
  passphrase: string,
  options?: SealOptions,
): Promise<Uint8Array> {
  const pause = pacer();
  const lines = [JSON.stringify({ format: FORMAT_VERSION, madeAt: Date.now() })];
  const saved = storage.list(routers);
  for (const router of saved) {
    const value = { ...router, passwordRef: '' };
    lines.push(JSON.stringify({ table: routers.name, routerId: router.id, id: '', value }));
  }

  const owners = new Set(['', ...saved.map(({ id }) => id)]);
  for (const table of tables) {
    if (table === routers || THIS_PHONE_ONLY.includes(table)) continue;
    for (const { routerId, id, json } of await storage.dump(table)) {
      if (!owners.has(routerId)) continue;
      lines.push(JSON.stringify({ table: table.name, routerId, id, value: JSON.parse(json) }));
      await pause();
    }
  }

  for (const [routerId, { users, ...snapshot }] of snapshots) {
    if (!owners.has(routerId)) continue;
    lines.push(JSON.stringify({ routerId, ...snapshot }));
    for (const some of chunksOf(users, USERS_PER_LINE)) {
      lines.push(JSON.stringify({ routerId, users: some }));
      await pause();
    }
  }
  return seal(lines, passphrase, options);
}
