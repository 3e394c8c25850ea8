import { writeLog } from '../core/log';
import { SCRIPTS, USERS } from '../core/paths';
import type { Router } from '../core/router';
import { counters } from '../core/sessions';
import { DAY, formatDuration, isoDate, toSeconds } from '../core/time';
import {
  addPlan,
  addSale,
  batchComment,
  codeMaker,
  RECORD_WRITERS,
  stampIn,
  voucherFields,
  type Plan,
} from './foreign-plans';
import { deviceName } from './life';
import { putOnline } from './online';

export interface MikhmonSize {
  users: number;
  sessions: number;
  /** Sales records, the unreadable ones among them. */
  records: number;
  unreadableRecords: number;
  logLines: number;
  /** How far back the records go. */
  salesSpan: 'year' | 'this-month';
}

type Tally = Record<string, { count: number; total: number }>;

/** What the site really holds, counted while it was made. */
export interface MikhmonTruth {
  /** Every user is in exactly one of these. `online` and `resting` are still valid; `overdue` can log in but should not. */
  users: Record<'unused' | 'online' | 'resting' | 'expired' | 'overdue' | 'unstamped' | 'damaged', number>;
  unusedByProfile: Record<string, number>;
  unusedByBatch: Record<string, number>;
  /** Totals are in whole currency units. Records that name no profile are under `""`. */
  sales: { count: number; total: number; unreadable: number; byDay: Tally; byMonth: Tally; byProfile: Tally };
}

const PLANS: Plan[] = [
  { name: 'Hour-3', mode: 'remc', price: 2000, validity: '12h', timeLimit: '3h', rateLimit: '512k/2M' },
  {
    name: 'Day-1',
    mode: 'remc',
    price: 4000,
    sellingPrice: 5000,
    validity: '1d',
    rateLimit: '1M/3M',
    lock: true,
  },
  {
    name: 'Week-1',
    mode: 'ntfc',
    price: 20_000,
    sellingPrice: 22_000,
    validity: '7d',
    dataLimit: 10_737_418_240,
    rateLimit: '1M/4M',
  },
  { name: 'Month-30', mode: 'ntfc', price: 75_000, validity: '30d', rateLimit: '2M/6M', devices: 2 },
];
const NOTES = ['kiosk-2', 'market', 'counter', ''];
const BATCH_SIZE = 200;

function stateOf(index: number): keyof MikhmonTruth['users'] {
  if (index % 100 < 2) return index % 100 ? 'unstamped' : 'damaged';
  if (index % 100 < 8) return 'overdue';
  if (index % 100 < 20) return 'expired';
  return index % 100 < 30 ? 'resting' : 'unused';
}

function addUsers(router: Router, size: MikhmonSize, nextCode: () => string): Omit<MikhmonTruth, 'sales'> {
  const { machine } = router;
  const { random, wall } = machine;
  const users = { unused: 0, online: 0, resting: 0, expired: 0, overdue: 0, unstamped: 0, damaged: 0 };
  const unusedByProfile: Record<string, number> = {};
  const unusedByBatch: Record<string, number> = {};
  for (let index = 0; index < size.users; index++) {
    const number = Math.floor(index / BATCH_SIZE);
    const plan = PLANS[number % PLANS.length] as Plan;
    const batch = batchComment(
      number * 7,
      wall - (1 + (number % 60)) * DAY,
      NOTES[number % 3] + (number % 5 ? '' : '-b'),
    );
    const state = index < size.sessions ? 'online' : stateOf(index * 37);
    const name = nextCode();
    users[state]++;
    if (state === 'unused') {
      unusedByProfile[plan.name] = (unusedByProfile[plan.name] ?? 0) + 1;
      unusedByBatch[batch] = (unusedByBatch[batch] ?? 0) + 1;
      router.add(USERS, voucherFields(plan, name, batch));
      continue;
    }
    const past = state === 'expired' || state === 'overdue';
    const ends =
      wall + (past ? -random.between(3600, 20 * DAY) : random.between(3600, toSeconds(plan.validity) - 7200));
    const stamp =
      stampIn(machine.atLeast(7, 10) && random.chance(60) ? 'iso' : 'named', ends) +
      random.pick(['', '', '', ' N', ' paid cash']);
    const comment = state === 'damaged' ? 'jan/02/mar/  14:05:0' : state === 'unstamped' ? batch : stamp;
    const seconds = random.between(60, 7000);
    const [upload, download] = [seconds * random.between(500, 4000), seconds * random.between(8000, 60_000)];
    const mac = random.mac();
    router.add(USERS, {
      ...voucherFields(plan, name, comment),
      ...(state !== 'online' && { uptime: formatDuration(seconds), ...counters(upload, download) }),
      ...(state === 'expired' && { 'limit-uptime': '1s' }),
      ...(plan.lock && { 'mac-address': mac }),
    });
    if (state === 'online')
      putOnline(router, name, { mac, hostName: deviceName(random), seconds, upload, download });
  }
  return { users, unusedByProfile, unusedByBatch };
}

function addRecords(router: Router, size: MikhmonSize, nextCode: () => string): MikhmonTruth['sales'] {
  const { random, wall } = router.machine;
  const unreadable = Math.min(size.unreadableRecords, size.records);
  const count = size.records - unreadable;
  const sales: MikhmonTruth['sales'] = { count, total: 0, unreadable, byDay: {}, byMonth: {}, byProfile: {} };
  const span =
    size.salesSpan === 'year' ? 365 * DAY : (Number(isoDate(wall).slice(8)) - 1) * DAY + (wall % DAY);
  for (let index = 1; index <= count; index++) {
    const at = wall - span + Math.floor((span * index) / count);
    const plan = random.pick(PLANS);
    const writer = RECORD_WRITERS[index % 50 ? index % 4 : 4] ?? 'stock';
    const fortnight = Math.floor(at / (14 * DAY));
    const note = random.between(0, NOTES.length - 1);
    const batch = batchComment(
      fortnight * 16 + note * 4 + PLANS.indexOf(plan),
      fortnight * 14 * DAY,
      NOTES[note] ?? '',
    );
    addSale(router, { at, user: nextCode(), plan, batch, mac: random.mac() }, writer);
    sales.total += plan.price;
    const day = isoDate(at);
    const tallies = [
      [sales.byDay, day],
      [sales.byMonth, day.slice(0, 7)],
      [sales.byProfile, writer === 'ancient' ? '' : plan.name],
    ] as const;
    for (const [tally, key] of tallies) {
      const line = (tally[key] ??= { count: 0, total: 0 });
      line.count++;
      line.total += plan.price;
    }
  }
  for (let index = 0; index < unreadable; index++) {
    const name = `jan/02/mar/ -|-14:05:19-|-${nextCode()}-|-4000-|-10.5.50.23-|-${random.mac()}-|-1d-|-Day-1-|-`;
    router.add(SCRIPTS, { name, source: 'jan/02/mar/ ', owner: 'janmar/', comment: 'mikhmon' });
  }
  return sales;
}

/** A site that Mikhmon has run for a year, through the change of date format. Call it on the `empty` site. */
export function seedMikhmonSite(router: Router, wanted: Partial<MikhmonSize> = {}): MikhmonTruth {
  const size: MikhmonSize = {
    users: 5000,
    sessions: 200,
    records: 13_000,
    unreadableRecords: 3,
    logLines: 1000,
    salesSpan: 'year',
    ...wanted,
  };
  const { machine } = router;
  const nextCode = codeMaker(router);
  for (const plan of PLANS) addPlan(router, plan, 'named');
  router.add('/system/logging', { topics: 'hotspot,info,debug', action: 'disk', prefix: '->' });
  router.add(SCRIPTS, {
    name: 'Quick_Print_One-Day',
    source: '#One Day#all#vc#6#D#mix#Day-1#3h#1073741824#kiosk#1d#4000_5000#Enable',
    comment: 'QuickPrintMikhmon',
  });
  const truth = { ...addUsers(router, size, nextCode), sales: addRecords(router, size, nextCode) };

  const events = ['trying to log in by http-chap', 'logged in', 'logged out: keepalive timeout'];
  let visitor = '';
  for (let line = 0; line < size.logLines; line++) {
    if (line % 3 === 0) visitor = `${nextCode()} (10.5.50.${machine.random.between(2, 250)})`;
    const topics = line % 3 === 1 ? 'hotspot,account,info,debug' : 'hotspot,info,debug';
    writeLog(machine, topics, `${visitor}: ${events[line % 3]}`, machine.wall - (size.logLines - line) * 20);
  }
  return truth;
}
