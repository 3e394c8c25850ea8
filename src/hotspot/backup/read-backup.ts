import { type } from 'arktype';
import { FORMAT_VERSION, migrate } from '@/storage/format';
import type { LooseRecord } from '@/storage/migrations/rewrite';
import { tableNamed } from '@/storage/schema';
import { routers } from '@/storage/tables/routers';
import type { Backup } from './backup';
import { BackupError, orDamaged } from './backup-error';
import { unseal, type OnProgress } from './envelope';
import { savedMembers, savedPlan, savedUser } from './snapshot';

/** What a `Date` can hold. */
const phoneTime = type('0 <= number <= 8640000000000000');

const recordLine = type({ table: 'string', routerId: 'string', id: 'string', value: 'unknown' });
const usersPart = type({ users: savedUser.array() });
const plansPart = type({
  takenAt: phoneTime,
  loggedAt: 'number',
  'routerTime?': 'number',
  plans: savedPlan.array(),
  'members?': savedMembers,
});
const snapshotLine = type({ routerId: 'string' });

/** Lines with no table are parts of a snapshot. Migrations know them by this name. */
const SNAPSHOT = 'snapshot';

function check(holds: boolean): asserts holds {
  if (!holds) throw new BackupError('damaged');
}

interface Reading {
  format: number;
  backup: Backup;
  /** The routers met so far. A router's own record comes before all else of that router. */
  owners: Set<string>;
}

function readFirstLine(line: unknown): Reading {
  const { format } = type({ format: 'number.integer >= 1' }).assert(line);
  if (format > FORMAT_VERSION) throw new BackupError('newer');
  const { madeAt } = type({ madeAt: phoneTime }).assert(line);
  return { format, backup: { madeAt, records: [], snapshots: new Map() }, owners: new Set() };
}

function addSnapshotPart({ backup, owners }: Reading, { routerId, value }: LooseRecord): void {
  if (usersPart.allows(value)) {
    const snapshot = backup.snapshots.get(routerId);
    check(snapshot !== undefined);
    for (const user of value.users) snapshot.users.push(user);
  } else {
    const { takenAt, loggedAt, routerTime, plans, members } = plansPart.assert(value);
    check(owners.has(routerId));
    backup.snapshots.set(routerId, { takenAt, loggedAt, routerTime, plans, members, users: [] });
  }
}

function addRecord({ backup, owners }: Reading, { table: name, value: loose, ...place }: LooseRecord): void {
  const table = tableNamed(name);
  if (!table) throw new BackupError('newer');
  const value = table.check(loose);
  if (table === routers) owners.add(place.routerId);
  check(table.isSound(value, place) && (place.routerId === '' || owners.has(place.routerId)));
  if (table.inBackups) backup.records.push({ ...place, table, value });
}

function addLine(reading: Reading, line: unknown): void {
  const old = recordLine.allows(line)
    ? line
    : { table: SNAPSHOT, routerId: snapshotLine.assert(line).routerId, id: '', value: line };
  for (const record of migrate(old, reading.format)) {
    if (record.table === SNAPSHOT) addSnapshotPart(reading, record);
    else addRecord(reading, record);
  }
}

/** Resolves only for a file that is whole and understood, in today's format. Any other gives a `BackupError`. */
export async function readBackup(
  file: Uint8Array,
  passphrase: string,
  onProgress?: OnProgress,
): Promise<Backup> {
  let reading: Reading | undefined;
  const onLine = (text: string): void =>
    orDamaged(() => {
      if (reading) addLine(reading, JSON.parse(text));
      else reading = readFirstLine(JSON.parse(text));
    });
  await unseal(file, passphrase, onLine, onProgress);
  check(reading !== undefined);
  return reading.backup;
}
