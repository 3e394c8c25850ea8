import { pacer } from '@/lib/in-slices';
import type { RecordChange } from '@/platform/database/types';
import { tables } from '@/storage/schema';
import type { Storage } from '@/storage/storage';
import { put, type Merging } from '@/storage/table';
import { routers } from '@/storage/tables/routers';
import { valuesIn, type Backup, type BackupRecord } from './backup';
import { matchRouters } from './match-routers';

function changesFor({ table, value: backedUp, ...place }: BackupRecord, here: unknown): RecordChange[] {
  const value = table.merge(here, backedUp, place);
  return value === here || JSON.stringify(value) === JSON.stringify(here) ? [] : [put(table, place, value)];
}

/** Adds what the phone lacks, in one write. Resolves with false when it lacked nothing. */
export async function restoreBackup(storage: Storage, backup: Backup): Promise<boolean> {
  const matches = matchRouters(storage, backup);
  const idHere = (id: string): string => matches.get(id)?.id ?? id;

  const wholeTables: RecordChange[] = [];
  for (const { id } of valuesIn(backup, routers)) {
    const routerId = idHere(id);
    const merging: Merging = {
      routerId,
      stored: (table) => storage.read(table, routerId),
      backedUp: (table) => valuesIn(backup, table, id),
    };
    for (const table of tables) wholeTables.push(...((await table.mergeAll?.(merging)) ?? []));
  }

  const pause = pacer();
  const prepared: { record: BackupRecord; here: unknown; changes: RecordChange[] }[] = [];
  for (const saved of backup.records) {
    if (saved.table.mergeAll) continue;
    const record = { ...saved, routerId: idHere(saved.routerId) };
    const here = storage.get(record.table, record);
    prepared.push({ record, here, changes: changesFor(record, here) });
    await pause();
  }

  let changed = false;
  await storage.save(() => {
    const others = prepared.flatMap(({ record, here, changes }) => {
      const latest = storage.get(record.table, record);
      return latest === here ? changes : changesFor(record, latest);
    });
    changed = others.length + wholeTables.length > 0;
    return [...others, ...wholeTables];
  });
  return changed;
}
