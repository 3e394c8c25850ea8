import { chunksOf } from '@/lib/chunks';
import { pacer } from '@/lib/in-slices';
import { FORMAT_VERSION } from '@/storage/format';
import { tables } from '@/storage/schema';
import type { Storage } from '@/storage/storage';
import { routers } from '@/storage/tables/routers';
import { seal, type SealOptions } from './envelope';
import type { Snapshot } from './snapshot';

const USERS_PER_LINE = 200;

/** Everything stored, and the snapshots by router id, as one encrypted file. */
export async function writeBackup(
  storage: Storage,
  snapshots: ReadonlyMap<string, Snapshot>,
  passphrase: string,
  options?: SealOptions,
): Promise<Uint8Array> {
  const pause = pacer();
  const lines = [JSON.stringify({ format: FORMAT_VERSION, madeAt: Date.now() })];
  const owners = new Set(['']);
  for (const table of tables.filter(({ inBackups }) => inBackups)) {
    for (const { routerId, id, json } of await storage.dump(table)) {
      if (table === routers) owners.add(routerId);
      if (!owners.has(routerId)) continue;
      lines.push(
        JSON.stringify({ table: table.name, routerId, id, value: table.forBackup(JSON.parse(json)) }),
      );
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
