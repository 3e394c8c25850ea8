import { inSlices } from '@/lib/in-slices';
import type { Row } from '@/routeros/command';
import { readClock } from '@/routeros/menus/clock';
import { identified } from '@/routeros/menus/menu';
import { profiles } from '@/routeros/menus/profiles';
import { sessions, type Session } from '@/routeros/menus/sessions';
import { isCustomer, userDetails } from '@/routeros/menus/users';
import { readCount } from '@/routeros/values/scalars';
import type { RouterTarget } from '../router-target';
import { statusContext } from '../status-context';
import { readErasedUse } from '../stock/erased-use';
import { readRawBytes } from '../users/raw-bytes';
import { voucherStatus, type StatusContext } from '../voucher-status';
import type { SavedUser, Snapshot } from './snapshot';

const FIELDS = [
  ...['.id', 'name', 'password', 'profile', 'comment', 'disabled', 'mac-address', 'server'],
  ...['uptime', 'bytes-in', 'bytes-out', 'limit-uptime', 'limit-bytes-in', 'limit-bytes-out'],
  'limit-bytes-total',
];

/** The app sets only a total. Limits for one direction become one, or their user would come back unlimited. */
function leftByDirection(row: Row, online: readonly Session[]): number | undefined {
  const directions = [
    ['bytes-in', 'uploaded'],
    ['bytes-out', 'downloaded'],
  ] as const;
  const left = directions.flatMap(([counter, live]) => {
    const limit = readCount(row[`limit-${counter}`]);
    const used = online.reduce((sum, session) => sum + session[live], readCount(row[counter]));
    return limit > 0 ? [Math.max(0, limit - used)] : [];
  });
  if (left.length === 0) return undefined;
  return left.includes(0) ? 0 : left.reduce((sum, bytes) => sum + bytes);
}

function savedUserOf(row: Row, context: StatusContext, showsPasswords: boolean): SavedUser | undefined {
  const user = userDetails.parse(row);
  if (!isCustomer(user)) return undefined;
  const { name, profile, comment, disabled, macAddress, server } = user;
  const status = voucherStatus(user, context);
  const limits = [status.dataLeft, leftByDirection(row, context.sessionsByUser.get(name) ?? [])].filter(
    (left) => left !== undefined,
  );
  const dataLeft = limits.length > 0 ? Math.min(...limits) : undefined;
  const stage = user.unreadable ? 'unreadable' : dataLeft === 0 ? 'finished' : status.stage;
  // A router that shows other passwords leaves out only an empty one.
  const password = showsPasswords && row.password === undefined ? '' : user.password;
  const { timeLeft } = status;
  return { name, password, profile, comment, disabled, macAddress, server, stage, timeLeft, dataLeft };
}

/** Reads the plans and users, and brings the phone's sales up to date. It writes nothing to the router. */
export async function takeSnapshot(target: RouterTarget): Promise<Snapshot> {
  const { run } = target;
  const takenAt = Date.now();
  const [routerTime, allProfiles] = await Promise.all([readClock(run), profiles.list(run)]);
  const rows = await run({ menu: userDetails.path, verb: 'print', fields: FIELDS }, { long: true });
  // After the users: a session that ends in between must not be counted in both.
  const online = await sessions.list(run);
  const named = identified(rows).map(({ '.id': id, name = '', password, comment = '' }) => ({
    id,
    name,
    password,
    comment,
  }));
  const raw = await readRawBytes(run, named);
  const usedBefore = await readErasedUse(target, named);
  const context = { ...statusContext(routerTime, online, allProfiles), usedBefore };
  const showsPasswords = rows.some(({ password = '' }) => /[^*]/.test(password));
  const users: SavedUser[] = [];
  await inSlices(identified(rows), (row) => {
    const user = savedUserOf(row, context, showsPasswords);
    if (user) users.push(raw.has(row['.id']) ? { ...user, rawBytes: raw.get(row['.id']) } : user);
  });
  const plans = allProfiles.map(({ name, rateLimit, sharedUsers, sessionTimeout, onLogin }) => ({
    name,
    rateLimit,
    sharedUsers,
    sessionTimeout,
    onLogin,
  }));
  return { takenAt, routerTime, plans, users };
}
