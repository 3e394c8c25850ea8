import { inSlices } from '@/lib/in-slices';
import type { Row } from '@/routeros/command';
import { identified } from '@/routeros/menus/menu';
import { isCustomer, userDetails } from '@/routeros/menus/users';
import type { RouterTarget } from '../router-target';
import { readRawBytes } from '../users/raw-bytes';
import { readEvidence, type Evidence } from '../voucher/evidence';
import { voucherStatus } from '../voucher/status';
import type { Usage } from '../voucher/usage';
import type { SavedUser, Snapshot } from './snapshot';

const FIELDS = [
  ...['.id', 'name', 'password', 'profile', 'comment', 'disabled', 'mac-address', 'server'],
  ...['uptime', 'bytes-in', 'bytes-out', 'limit-uptime', 'limit-bytes-in', 'limit-bytes-out'],
  'limit-bytes-total',
];

/** The app sets only a total. Limits for one direction become one, or their user would come back unlimited. */
function leftByDirection({ uploadLeft, downloadLeft }: Usage): number | undefined {
  const left = [uploadLeft, downloadLeft].filter((bytes) => bytes !== undefined);
  if (left.length === 0) return undefined;
  return left.includes(0) ? 0 : left.reduce((sum, bytes) => sum + bytes);
}

function savedUserOf(row: Row, evidence: Evidence, showsPasswords: boolean): SavedUser | undefined {
  const user = userDetails.parse(row);
  if (!isCustomer(user)) return undefined;
  const { name, profile, comment, disabled, macAddress, server } = user;
  const status = voucherStatus(user, evidence);
  const limits = [status.dataLeft, leftByDirection(status)].filter((left) => left !== undefined);
  const dataLeft = limits.length > 0 ? Math.min(...limits) : undefined;
  const stage = user.unreadable ? 'unreadable' : status.stage;
  // A router that shows other passwords leaves out only an empty one.
  const password = showsPasswords && row.password === undefined ? '' : user.password;
  const { timeLeft } = status;
  return { name, password, profile, comment, disabled, macAddress, server, stage, timeLeft, dataLeft };
}

/** Reads the plans and users, and brings the phone's sales up to date. It writes nothing to the router. */
export async function takeSnapshot(target: RouterTarget): Promise<Snapshot> {
  const { run } = target;
  const takenAt = Date.now();

  const rows = await run({ menu: userDetails.path, verb: 'print', fields: FIELDS }, { long: true });
  // After the users: a session that ends in between must not be counted in both.
  const evidence = await readEvidence(target);
  const named = identified(rows).map(({ '.id': id, name = '', password, comment = '' }) => ({
    id,
    name,
    password,
    comment,
  }));
  const raw = await readRawBytes(run, named);

  const showsPasswords = rows.some(({ password = '' }) => /[^*]/.test(password));
  const users: SavedUser[] = [];
  await inSlices(identified(rows), (row) => {
    const user = savedUserOf(row, evidence, showsPasswords);
    if (user) users.push(raw.has(row['.id']) ? { ...user, rawBytes: raw.get(row['.id']) } : user);
  });
  const plans = evidence.allProfiles.map(({ name, rateLimit, sharedUsers, sessionTimeout, onLogin }) => ({
    name,
    rateLimit,
    sharedUsers,
    sessionTimeout,
    onLogin,
  }));
  return { takenAt, routerTime: evidence.now, plans, users };
}
