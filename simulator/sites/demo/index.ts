import { writeLog } from '../../core/log';
import { BINDINGS, PROFILES, USERS } from '../../core/paths';
import type { Router } from '../../core/router';
import { DAY } from '../../core/time';
import { addPlan, batchComment, codeMaker, voucherFields, type Plan } from '../foreign-plans';
import { addSale } from '../foreign-sales';
import { deviceName, enliven } from '../life';
import { addPppoe } from '../pppoe';
import { HOUR, MONTH, ONE_DAY, WEEK } from './plans';
import { addSoldVouchers, inventSales, type Batch, type LogLine } from './sales';

const STOCK: [Plan, count: number, seller?: string][] = [
  [HOUR, 60, 'counter'],
  [ONE_DAY, 80, 'kiosk'],
  [ONE_DAY, 40, 'market'],
  [WEEK, 24, 'counter'],
  [HOUR, 30],
  [MONTH, 8],
];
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
  router.add('/ip/firewall/filter', { chain: 'input', action: 'drop', 'in-interface': 'bridge' });
  router.add('/ip/hotspot/walled-garden', { 'dst-host': 'menu.example', comment: 'Our menu' });
  router.customers.connect({ mac: '02:00:5E:10:20:30', hostName: 'card-terminal' });
  for (let host = 0; host < 3; host++) router.customers.connect({ hostName: deviceName(random) });
}

function addStock(router: Router, nextCode: () => string): Batch[] {
  const { wall } = router.machine;
  return STOCK.map(([plan, count, seller], index) => {
    const comment = seller
      ? batchComment(417 + index * 83, wall - (9 - index) * DAY, seller)
      : `vc:${nextCode()}`;
    for (let card = 0; card < count; card++) router.add(USERS, voucherFields(plan, nextCode(), comment));
    return { plan, comment };
  });
}

/** A café with four plans, printed stock, two months of sales and customers who come and go. */
export function seedDemoSite(router: Router): void {
  const { machine } = router;
  const { wall } = machine;
  const style = machine.atLeast(7, 10) ? 'iso' : 'named';
  const nextCode = codeMaker(router);
  router.set('/system/identity', '', { name: machine.options.identity ?? 'Harbour Café' });
  for (const plan of [HOUR, ONE_DAY, WEEK, MONTH]) addPlan(router, plan, style);

  const sales = inventSales(router, addStock(router, nextCode), nextCode);
  for (const sale of sales) addSale(router, sale, style === 'iso' ? 'fork' : 'stock');
  const lines: LogLine[] = [
    [wall - 5400, 'system,error,critical', 'login failure for user root from 203.0.113.7 via ssh'],
    [wall - 3100, 'interface,warning', 'ether2 excessive or late collision, link duplex mismatch ?'],
    [wall - 1500, 'hotspot,info,debug', 'free (10.5.50.201): login failed: invalid username or password'],
    ...addSoldVouchers(router, sales, style),
  ];
  for (const [at, topics, message] of lines.sort(([a], [b]) => a - b)) writeLog(machine, topics, message, at);
  addSurroundings(router);
  addPppoe(router);
  enliven(router);
}
