import { type } from 'arktype';
import { FORMAT_VERSION } from '@/storage/format';
import { tables } from '@/storage/schema';
import { batches } from '@/storage/tables/batches';
import { routers } from '@/storage/tables/routers';
import { sites } from '@/storage/tables/sites';
import { readTypedHost } from '../input/typed-host';
import { isOf, type Backup, type BackupRecord } from './backup';
import { BackupError, orDamaged } from './backup-error';
import { unseal, type OnProgress } from './envelope';
import { savedPlan, savedUser } from './snapshot';

/** What a `Date` can hold. */
const phoneTime = type('0 <= number <= 8640000000000000');

const recordLine = type({ table: 'string', routerId: 'string', id: 'string', value: 'unknown' });
const usersLine = type({ routerId: 'string', users: savedUser.array() });
const snapshotLine = type({
  routerId: 'string',
  takenAt: phoneTime,
  'routerTime?': 'number',
  plans: savedPlan.array(),
});

function check(holds: boolean): asserts holds {
  if (!holds) throw new BackupError('damaged');
}

/** What the forms and the code that saves a record see to, beyond its shape. */
function isSound(record: BackupRecord): boolean {
  if (isOf(record, routers)) {
    const { id, host } = record.value;
    const typed = readTypedHost(host);
    const plainHost = typeof typed === 'object' && typed.host === host;
    return plainHost && id === record.routerId && record.id === '' && /^[\w-]+$/.test(id);
  }
  if (isOf(record, batches)) {
    return record.value.id === record.id && record.value.routerId === record.routerId;
  }
  if (isOf(record, sites)) {
    const { currency, logo } = record.value;
    return /^([A-Z]{3})?$/i.test(currency) && (!logo || logo.startsWith('data:image/'));
  }
  return true;
}

function readFirstLine(line: unknown): Backup {
  const { format } = type({ format: 'number' }).assert(line);
  if (format > FORMAT_VERSION) throw new BackupError('newer');
  return { madeAt: type({ madeAt: phoneTime }).assert(line).madeAt, records: [], snapshots: new Map() };
}

/** A router's own record comes before all else of that router. */
function addLine(backup: Backup, owners: Set<string>, line: unknown): void {
  if (recordLine.allows(line)) {
    const table = tables.find(({ name }) => name === line.table);
    if (!table) throw new BackupError('newer');
    const record = { table, routerId: line.routerId, id: line.id, value: table.check(line.value) };
    if (table === routers) owners.add(record.routerId);
    check(isSound(record) && (record.routerId === '' || owners.has(record.routerId)));
    backup.records.push(record);
  } else if (usersLine.allows(line)) {
    const snapshot = backup.snapshots.get(line.routerId);
    check(snapshot !== undefined);
    for (const user of line.users) snapshot.users.push(user);
  } else {
    const { routerId, takenAt, routerTime, plans } = snapshotLine.assert(line);
    check(owners.has(routerId));
    backup.snapshots.set(routerId, { takenAt, routerTime, plans, users: [] });
  }
}

/** Resolves only for a file that is whole and understood. Any other gives a `BackupError`. */
export async function readBackup(
  file: Uint8Array,
  passphrase: string,
  onProgress?: OnProgress,
): Promise<Backup> {
  let backup: Backup | undefined;
  const owners = new Set<string>();
  const onLine = (text: string): void =>
    orDamaged(() => {
      if (backup) addLine(backup, owners, JSON.parse(text));
      else backup = readFirstLine(JSON.parse(text));
    });
  await unseal(file, passphrase, onLine, onProgress);
  check(backup !== undefined);
  return backup;
}
