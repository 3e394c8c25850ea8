import { pacer } from '@/lib/in-slices';
import type { RecordChange } from '@/platform/database/types';
import { randomId } from '@/platform/random';
import type { Storage } from '@/storage/storage';
import { put } from '@/storage/table';
import { batches, type Batch } from '@/storage/tables/batches';
import { routers } from '@/storage/tables/routers';
import { salesMarks, salesPages } from '@/storage/tables/sales';
import { DEFAULT_SETTINGS, settings, type Settings } from '@/storage/tables/settings';
import { isOf, valuesIn, type Backup, type BackupRecord } from './backup';
import { matchRouters } from './match-routers';
import { mergeBatch } from './merge-batch';
import { mergeSales } from './merge-sales';

const same = (one: unknown, other: unknown): boolean => JSON.stringify(one) === JSON.stringify(other);

/** A choice made on this phone stays. So does its lock, since it may have no PIN to open one with. */
function mergeSettings(here: Settings, other: Settings): Settings {
  const chosen = Object.entries(here).filter(
    ([name, value]) => !same(value, DEFAULT_SETTINGS[name as keyof Settings]),
  );
  return { ...here, ...other, ...Object.fromEntries(chosen), appLock: here.appLock };
}

/** Unless its table has a rule here, a record that the phone has stays as it is. */
function merged(record: BackupRecord, here: unknown): unknown {
  const { routerId } = record;
  if (isOf(record, batches)) return mergeBatch(here as Batch | undefined, { ...record.value, routerId });
  if (isOf(record, settings)) return mergeSettings((here as Settings) ?? DEFAULT_SETTINGS, record.value);
  if (here === undefined && isOf(record, routers)) {
    // A new reference, so that no file can point a saved password at another host.
    return { ...record.value, id: routerId, passwordRef: `password.${randomId()}`, lastStatus: 'unknown' };
  }
  return here ?? record.value;
}

function changesFor(record: BackupRecord, here: unknown): RecordChange[] {
  const value = merged(record, here);
  return value === here || same(value, here) ? [] : [put(record.table, record, value)];
}

/** Adds what the phone lacks, in one write. Resolves with false when it lacked nothing. */
export async function restoreBackup(storage: Storage, backup: Backup): Promise<boolean> {
  const matches = matchRouters(storage, backup);
  const idHere = (id: string): string => matches.get(id)?.id ?? id;

  const sales: RecordChange[] = [];
  for (const { id } of valuesIn(backup, routers)) {
    sales.push(...(await mergeSales(storage, idHere(id), backup, id)));
  }

  const pause = pacer();
  const prepared: { record: BackupRecord; here: unknown; changes: RecordChange[] }[] = [];
  for (const saved of backup.records) {
    if (saved.table === salesPages || saved.table === salesMarks) continue;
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
    changed = others.length + sales.length > 0;
    return [...others, ...sales];
  });
  return changed;
}
