import { writeLog } from '../core/log';
import { BINDINGS, PROFILES, USERS } from '../core/paths';
import type { Router } from '../core/router';
import { counters } from '../core/sessions';
import { DAY, formatDuration, toSeconds } from '../core/time';
import {
  addPlan,
  addSale,
  batchComment,
  codeMaker,
  stampIn,
  voucherFields,
  type Plan,
  type Sale,
} from './foreign-plans';
import { deviceName, enliven } from './life';
import { putOnline } from './online';

const GB = 1_073_741_824;
const HOUR: Plan = {
  name: '1-Hour',
  mode: 'ntfc',
  price: 2000,
  validity: '3h',
  timeLimit: '1h',
  rateLimit: '1M/3M',
};
const ONE_DAY: Plan = {
  name: '1-Day',
  mode: 'ntfc',
  price: 5000,
  validity: '1d',
  dataLimit: 3 * GB,
  rateLimit: '2M/5M',
};
const WEEK: Plan = {
  name: '1-Week',
  mode: 'ntfc',
  price: 25_000,
  validity: '7d',
  dataLimit: 15 * GB,
  rateLimit: '2M/8M',
  lock: true,
};
const MONTH: Plan = {
  name: 'Family-Month',
  mode: 'ntfc',
  price: 90_000,
  validity: '30d',
  rateLimit: '5M/15M',
  devices: 3,
};
const DEMAND = [...Array<Plan>(14).fill(HOUR), ...Array<Plan>(22).fill(ONE_DAY), WEEK, WEEK, WEEK, MONTH];
const SELLERS = ['counter', 'kiosk', 'market'];
const STOCK: [Plan, count: number, seller?: string][] = [
  [HOUR, 60, 'counter'],
  [ONE_DAY, 80, 'kiosk'],
  [ONE_DAY, 40, 'market'],
  [WEEK, 24, 'counter'],
  [HOUR, 30],
  [MONTH, 8],
];
const ONLINE = 14;

function saleTimes({ machine: { random, wall } }: Router): number[] {
  const midnight = wall - (wall % DAY);
  const times: number[] = [];
  for (let daysAgo = 61; daysAgo > 0; daysAgo--) {
    const day = midnight - daysAgo * DAY;
    const weekend = [0, 6].includes(new Date(day * 1000).getUTCDay());
    const count = random.between(9, 16) + (weekend ? 8 : 0) + Math.round((61 - daysAgo) / 12);
    for (let sale = 0; sale < count; sale++) times.push(day + random.between(7 * 3600, 22 * 3600));
  }
  const today = 5 + Math.floor((wall - midnight) / 4500);
  for (let sale = 0; sale < today; sale++)
    times.push(random.between(Math.max(midnight, wall - 12 * 3600), wall));
  return times.sort((a, b) => a - b);
}

function addSurroundings(router: Router): void {
  const { random } = router.machine;
  router.add(PROFILES, { name: 'Staff', 'rate-limit': '5M/10M', 'shared-users': '2' });
  router.add(USERS, {
    name: 'barista',
    password: 'espresso-24',
    profile: 'Staff',
    comment: 'Counter tablet',
  });
  router.add(BINDINGS, { 'mac-address': '02:00:5E:10:20:30', type: 'bypassed', comment: 'Card terminal' });
  router.add(BINDINGS, {
    'mac-address': '02:00:5E:66:13:07',
    type: 'blocked',
    comment: 'Kept guessing codes',
  });
  router.add('/ip/hotspot/walled-garden', { 'dst-host': 'menu.example', comment: 'Our menu' });
  router.customers.connect({ mac: '02:00:5E:10:20:30', hostName: 'card-terminal' });
  for (let host = 0; host < 3; host++) router.customers.connect({ hostName: deviceName(random) });
}

/** A café with four plans, printed stock, two months of sales and customers who come and go. */
export function seedDemoSite(router: Router): void {
  const { machine } = router;
  const { random, wall } = machine;
  const style = machine.atLeast(7, 10) ? 'iso' : 'named';
  const nextCode = codeMaker(router);
  router.set('/system/identity', '', { name: machine.options.identity ?? 'Harbour Café' });
  for (const plan of [HOUR, ONE_DAY, WEEK, MONTH]) addPlan(router, plan, style);

  const batches = STOCK.map(([plan, count, seller], index) => {
    const comment = seller
      ? batchComment(417 + index * 83, wall - (9 - index) * DAY, seller)
      : `vc:${nextCode()}`;
    for (let card = 0; card < count; card++) router.add(USERS, voucherFields(plan, nextCode(), comment));
    return { plan, comment };
  });

  const sales = saleTimes(router).map((at): Sale => {
    const plan = random.pick(DEMAND);
    const period = Math.floor(at / (14 * DAY));
    const seller = random.between(0, SELLERS.length - 1);
    const batch =
      at > wall - 4 * DAY
        ? random.pick(batches.filter((each) => each.plan === plan)).comment
        : batchComment(
            period * 37 + seller * 11 + DEMAND.indexOf(plan),
            period * 14 * DAY,
            SELLERS[seller] ?? '',
          );
    return { at, plan, batch, user: nextCode(), mac: random.mac() };
  });
  const lines: [at: number, topics: string, message: string][] = [
    [wall - 5400, 'system,error,critical', 'login failure for user root from 203.0.113.7 via ssh'],
    [wall - 3100, 'interface,warning', 'ether2 excessive or late collision, link duplex mismatch ?'],
    [wall - 1500, 'hotspot,info,debug', 'free (10.5.50.201): login failed: invalid username or password'],
  ];
  for (const sale of sales) addSale(router, sale, style === 'iso' ? 'fork' : 'stock');

  for (const { at, plan, user, mac } of sales.reverse()) {
    const ends = at + toSeconds(plan.validity);
    if (ends < wall - 2 * DAY) continue;
    const longest = Math.min(wall - at, toSeconds(plan.timeLimit ?? '5h') - 900);
    const seconds = Math.max(1, Math.round((longest * random.between(30, 100)) / 100));
    const [upload, download] = [
      seconds * random.between(900, 6000),
      seconds * random.between(12_000, 70_000),
    ];
    const online = ends > wall + 1800 && machine.sessions.size < ONLINE;
    router.add(USERS, {
      ...voucherFields(plan, user, stampIn(style, ends)),
      ...(!online && { uptime: formatDuration(seconds), ...counters(upload, download) }),
      ...(ends <= wall && { 'limit-uptime': '1s' }),
      ...(plan.lock && { 'mac-address': mac }),
    });
    if (!online) continue;
    const address = putOnline(router, user, { mac, hostName: deviceName(random), seconds, upload, download });
    lines.push([wall - seconds, 'hotspot,info,debug', `${user} (${address}): trying to log in by http-chap`]);
    lines.push([wall - seconds, 'hotspot,account,info,debug', `${user} (${address}): logged in`]);
  }

  for (const [at, topics, message] of lines.sort(([a], [b]) => a - b)) writeLog(machine, topics, message, at);
  addSurroundings(router);
  enliven(router);
}
