import { inSlices } from '@/lib/in-slices';
import { userDetails } from '@/routeros/menus/users';
import { writeDuration } from '@/routeros/values/duration';
import { writeFlag } from '@/routeros/values/scalars';
import { csvLines, writeCsv, type CsvRow } from '../documents/csv';
import { typedSize } from '../input/typed-size';
import type { RouterTarget } from '../router-target';
import { readEvidence } from '../voucher/evidence';
import type { UserRef } from './change-users';
import { findUsers } from './find-users';
import type { NewUser } from './new-user';
import { portableUser, type PortableUser } from './portable-user';
import { readRawBytes } from './raw-bytes';

/** The chosen users as the router has them now, passwords included, in the order given. Any that have gone are left out. */
export async function readChosenUsers(target: RouterTarget, chosen: readonly UserRef[]): Promise<Exported[]> {
  const { run } = target;
  const ids = chosen.map(({ id }) => id);
  const listed = await findUsers(run, userDetails, 'id', ids);
  const found = new Map(listed.map((user) => [user.id, user]));
  const raw = await readRawBytes(run, listed);
  const evidence = await readEvidence(target);
  return chosen.flatMap(({ id, name }) => {
    const user = found.get(id);
    return user?.name === name ? [{ ...portableUser(user, evidence), rawBytes: raw.get(id) }] : [];
  });
}

/** The first six are those of Mikhmon's export. They stay in English, since importers look for them. */
const HEADER = [
  'Username',
  'Password',
  'Profile',
  'Time Limit',
  'Data Limit',
  'Comment',
  'Disabled',
  'MAC Address',
  'Server',
  'Time Used',
  'Data Used',
  'Was Used',
  'Upload Limit',
  'Download Limit',
  'Uploaded',
  'Downloaded',
  'IP Address',
  'Email',
  'Routes',
];

const HIDDEN_PASSWORD = '*****';

type Exported = NewUser & Partial<PortableUser> & { rawBytes?: string };

const duration = (seconds: number | undefined): string => (seconds ? writeDuration(seconds) : '');

function rowOf(user: Exported): CsvRow {
  return [
    { exact: user.name },
    // An empty cell would import as a user that needs no password.
    { exact: user.password ?? HIDDEN_PASSWORD },
    { exact: user.profile },
    duration(user.timeLimit),
    typedSize(user.dataLimit ?? 0),
    { exact: user.comment },
    writeFlag(user.disabled ?? false),
    user.macAddress,
    { exact: user.server },
    duration(user.timeUsed),
    String(user.dataUsed || ''),
    writeFlag(user.wasUsed ?? false),
    typedSize(user.uploadLimit ?? 0),
    typedSize(user.downloadLimit ?? 0),
    String(user.uploaded || ''),
    String(user.downloaded || ''),
    { exact: user.address },
    { exact: user.email },
    { exact: user.routes },
  ];
}

export async function usersCsv(exported: readonly Exported[]): Promise<string> {
  const withRaw = exported.some(({ rawBytes }) => rawBytes);
  let csv = writeCsv([withRaw ? [...HEADER, 'Raw Bytes'] : HEADER]);
  await inSlices(
    exported,
    (user) => (csv += csvLines([withRaw ? [...rowOf(user), user.rawBytes] : rowOf(user)])),
  );
  return csv;
}
