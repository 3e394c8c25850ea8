import type { Run } from '@/routeros/command';
import { ipv6Prefixes, routesIpv6 } from '@/routeros/menus/addresses';
import { FILTER, IPV6_FILTER, readRules, type Rule } from '@/routeros/menus/firewall';
import { ifAvailable } from '@/routeros/menus/menu';
import { profiles } from '@/routeros/menus/profiles';
import { runningInterfaces } from '@/routeros/menus/server-states';
import type { Values } from '@/routeros/terminal';
import { checkTime } from './check-time';
import { unlessHolds, type Finding } from './finding';
import { rejectIpv6 } from './guest-rules';
import type { Wish } from './step';

/** An owner who ties fasttrack to addresses, marks or one interface has chosen whom it serves. */
const CHOOSES_CLIENTS = /address|mark|^hotspot$|^in-interface$/;

/** A rule has no name. Its id is used only where nothing else tells it apart, since a restore changes ids. */
function keyOf({ id, chain, action, comment }: Rule, rules: readonly Rule[]): Values {
  const alike = rules.filter((rule) => rule.chain === chain && (!comment || rule.comment === comment));
  return { chain, action, ...(comment && { comment }), ...(alike.length > 1 && { '.id': id }) };
}

/** Fasttracked traffic passes the queues that hold customers to their plan's speed. */
export async function disableFasttrack(run: Run): Promise<Wish[]> {
  const rules = await readRules(run, FILTER, { action: 'fasttrack-connection' });
  const open = rules.filter(
    ({ active, dynamic, tests }) =>
      active && !dynamic && !Object.keys(tests).some((name) => CHOOSES_CLIENTS.test(name)),
  );
  return open.map((rule) => ({
    purpose: 'disable-fasttrack',
    subject: rule.comment || rule.id,
    menu: FILTER,
    key: keyOf(rule, rules),
    after: { disabled: 'yes' },
  }));
}

async function checkFasttrack(run: Run): Promise<Finding[]> {
  const wishes = await disableFasttrack(run);
  if (wishes.length === 0) return [];
  const speeds = await ifAvailable(run({ menu: profiles.path, verb: 'print', fields: ['rate-limit'] }));
  return speeds?.some((row) => row['rate-limit']) ? unlessHolds(run, 'fasttrack', 'fasttrack', wishes) : [];
}

const shutsOut = ({ active, action, tests }: Rule, interfaceName: string): boolean =>
  active &&
  (action === 'drop' || action === 'reject') &&
  Object.entries(tests).every(([name, value]) => name === 'in-interface' && value === interfaceName);

/** The factory's rules accept replies, control messages and IPsec, which are no way onto the web. */
const mayLetOut = ({ active, action, tests }: Rule, interfaceName: string): boolean =>
  active &&
  action === 'accept' &&
  (tests['in-interface'] ?? interfaceName) === interfaceName &&
  (tests['connection-state'] ?? 'new').includes('new') &&
  (tests.protocol ?? 'tcp') === 'tcp' &&
  !tests['ipsec-policy'];

/** A hotspot guards only IPv4, so a customer who is handed an IPv6 address needs no code. */
async function checkIpv6(run: Run): Promise<Finding[]> {
  const prefixes = await ifAvailable(ipv6Prefixes.list(run));
  if (!prefixes?.length) return [];
  const [routed, names, rules] = await Promise.all([
    ifAvailable(routesIpv6.only(run)),
    runningInterfaces(run),
    readRules(run, IPV6_FILTER, { chain: 'forward' }),
  ]);
  const isShut = (name: string): boolean => {
    const deciding = rules.find((rule) => shutsOut(rule, name) || mayLetOut(rule, name));
    return deciding !== undefined && shutsOut(deciding, name);
  };
  const open = (routed === false ? [] : names).filter(
    (name) => prefixes.some(({ interfaceName }) => interfaceName === name) && !isShut(name),
  );
  return unlessHolds(run, 'ipv6-open', 'ipv6', open.map(rejectIpv6));
}

/** Whether customers are held to what they paid for: a code, a time and a speed. Worst first. */
export async function checkLimits(run: Run): Promise<Finding[]> {
  return (await Promise.all([checkIpv6(run), checkTime(run), checkFasttrack(run)])).flat();
}
