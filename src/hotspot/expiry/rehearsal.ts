import { randomId } from '@/platform/random';
import type { Run } from '@/routeros/command';
import { readClock } from '@/routeros/menus/clock';
import { profiles } from '@/routeros/menus/profiles';
import { storedScripts } from '@/routeros/menus/stored-scripts';
import { newUserArgs, userDetails, type UserFields } from '@/routeros/menus/users';
import { DAY, HOUR } from '@/routeros/values/duration';
import { quoted } from '@/routeros/values/script-text';
import { writeWallTime } from '@/routeros/values/wall-time';
import { firstNote, writeClockNote } from '../clock/note';
import type { ClockReading } from '../clock/reading';
import { COUNTED_MARK, readStamp, writeStamp, type Ending } from '../comment/stamp';
import { NO_TERMS, type PlanTerms } from '../plan';
import { REHEARSAL } from '../scripts/edition';
import { orderHead } from '../scripts/first-login';
import { monitorScript } from '../scripts/monitor';
import { onLoginScript } from '../scripts/on-login';
import { EXPIRED_MARK, isEnded, ownTimeLimit } from '../voucher/ending';
import { keptRow, keptRowName } from '../voucher/own-terms';

// What the self-test plays: two logins, then a run of the monitor that finds the clock put back by an hour.

// Long enough to cross a month's end on any day.
const VALIDITY = 45 * DAY + HOUR;
const KEY = 'test00';
export const TERMS: PlanTerms = {
  ...NO_TERMS,
  validity: DAY,
  onExpiry: 'keep',
  lockToDevice: true,
  kept: { key: KEY, longest: VALIDITY },
};
export const NO_VALIDITY: PlanTerms = { ...NO_TERMS, price: 1000 };
export const PROFILE = 'Hotspot Monitor test';
const NOTE = 'vc:hotspot-test';
const DEVICE = '02:00:5E:00:53:01';
const RUNNER = 'hotspot-test-run';
const LIMIT = 8 * DAY + 3 * HOUR + 61;

const ROLES = ['login', 'waiting', 'counted', 'overdue', 'running', 'early', 'settled'] as const;
type Role = (typeof ROLES)[number];
const nameOf = (role: Role): string => `hotspot-test-${role}`;
export const USER_NAMES = ROLES.map(nameOf);
export const ROW_COMMENTS = [
  RUNNER,
  REHEARSAL.salesComment,
  REHEARSAL.clockNote,
  ...USER_NAMES.map((name) => REHEARSAL.tag + name),
  REHEARSAL.countingTag + nameOf('counted'),
];

/** Runs a script with no more rights than the scheduler entry gets. */
async function runStored(run: Run, name: string, source: string): Promise<void> {
  const id = await storedScripts.add(run, {
    name: `${RUNNER}-${name}`,
    comment: RUNNER,
    source,
    policy: 'read,write',
  });
  await run({ menu: storedScripts.path, verb: 'run', ids: [id] }, { long: true });
}

export async function rehearse(run: Run, { now, uptime, zoneOffset }: ClockReading): Promise<void> {
  const stamped = (left: number, ending?: Ending): UserFields => ({
    comment: writeStamp({ expiresAt: now + left, style: 'iso', note: NOTE }, ending),
    timeLimit: ending ? EXPIRED_MARK : LIMIT,
  });
  const fields: Partial<Record<Role, UserFields>> = {
    overdue: stamped(-2 * HOUR),
    running: stamped(VALIDITY + DAY),
    early: stamped(DAY, { timeLimit: LIMIT, inDoubtUntil: 99_999 }),
    settled: stamped(-DAY, { timeLimit: LIMIT, inDoubtUntil: 0 }),
  };
  const hook = onLoginScript(TERMS, REHEARSAL);
  await profiles.add(run, { name: PROFILE, 'on-login': hook });
  for (const role of ROLES) {
    const user = { name: nameOf(role), password: randomId(), profile: PROFILE, disabled: true };
    await userDetails.add(run, newUserArgs({ ...user, comment: NOTE, ...fields[role] }));
  }
  const rows = [
    { ...keptRow(keptRowName(KEY, NOTE), { ...NO_TERMS, validity: VALIDITY }), comment: RUNNER },
    {
      name: `${REHEARSAL.tag}${nameOf('waiting')}-|-${NOTE}-|-wait`,
      comment: REHEARSAL.tag + nameOf('waiting'),
      source: `${orderHead(VALIDITY, true)}0`,
    },
    {
      name: REHEARSAL.clockNote,
      comment: REHEARSAL.clockNote,
      source: writeClockNote(firstNote(now + HOUR, uptime, zoneOffset)),
    },
  ];
  for (const row of rows) await storedScripts.add(run, { ...row, policy: 'read,write' });
  const login = (role: Role): string =>
    `:local user ${quoted(nameOf(role))};:local address 192.0.2.1;:local "mac-address" ${quoted(DEVICE)}`;
  await runStored(run, 'count', `${login('counted')};${onLoginScript(NO_VALIDITY, REHEARSAL)}`);
  await runStored(run, 'login', `${login('login')};${hook}`);
  await runStored(run, 'monitor', monitorScript(REHEARSAL));
}

export async function rehearsedRight(run: Run, { now: startedAt }: ClockReading): Promise<boolean> {
  const found = await userDetails.list(run, { name: USER_NAMES }, { long: true });
  const sales = await storedScripts.list(run, { comment: REHEARSAL.salesComment }, { long: true });
  const now = (await readClock(run)) ?? startedAt;
  const [login, waiting, counted, overdue, running, early, settled] = USER_NAMES.map((name) =>
    found.find((user) => user.name === name),
  );
  if (!login || !waiting || !counted || !overdue || !running || !early || !settled) return false;
  const wasSold = ({ name, comment, timeLimit }: typeof login): boolean => {
    const stamp = readStamp(comment);
    if (typeof stamp !== 'object' || stamp.note !== NOTE || timeLimit !== 0) return false;
    const start = stamp.expiresAt - VALIDITY;
    const record = `${writeWallTime(start, 'named').replace(' ', '-|-')}-|-${name}-|-0-|-`;
    return start >= startedAt && start <= now && sales.some((sale) => sale.name.startsWith(record));
  };
  return (
    wasSold(login) &&
    wasSold(waiting) &&
    counted.comment === `${COUNTED_MARK} ${NOTE}` &&
    sales.some(({ name }) => name.includes(`-|-${counted.name}-|-1-|-`)) &&
    sales.length === 3 &&
    login.macAddress === DEVICE &&
    isEnded(overdue) &&
    ownTimeLimit(overdue) === LIMIT &&
    running.comment === `${writeWallTime(startedAt + VALIDITY + DAY - HOUR, 'named')} ${NOTE}` &&
    early.timeLimit === LIMIT &&
    settled.comment.includes(`${LIMIT}s; `)
  );
}
