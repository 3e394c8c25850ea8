import { USERS } from '../../core/paths';
import type { Router } from '../../core/router';
import { DAY, formatDuration, toSeconds } from '../../core/time';
import { counters } from '../../core/usage';
import { batchComment, stampIn, voucherFields, type DateStyle, type Plan } from '../foreign-plans';
import type { Sale } from '../foreign-sales';
import { deviceName } from '../life';
import { putOnline } from '../online';
import { HOUR, MONTH, ONE_DAY, WEEK } from './plans';

const DEMAND = [...Array<Plan>(14).fill(HOUR), ...Array<Plan>(22).fill(ONE_DAY), WEEK, WEEK, WEEK, MONTH];
const SELLERS = ['counter', 'kiosk', 'market'];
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

export interface Batch {
  plan: Plan;
  comment: string;
}

export type LogLine = [at: number, topics: string, message: string];

export function inventSales(router: Router, batches: Batch[], nextCode: () => string): Sale[] {
  const { random, wall } = router.machine;
  return saleTimes(router).map((at): Sale => {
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
}

/** The vouchers that have not yet been cleared away, the newest of them online. Returns what they logged. */
export function addSoldVouchers(router: Router, sales: Sale[], style: DateStyle): LogLine[] {
  const { machine } = router;
  const { random, wall } = machine;
  const lines: LogLine[] = [];
  for (const { at, plan, user, mac } of [...sales].reverse()) {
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
  return lines;
}
