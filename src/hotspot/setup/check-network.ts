import type { Run } from '@/routeros/command';
import { addresses, overlap, routes } from '@/routeros/menus/addresses';
import { FILTER, hasIpv6, readRules, type Rule } from '@/routeros/menus/firewall';
import { ifAvailable } from '@/routeros/menus/menu';
import { listMembers } from '@/routeros/menus/ports';
import { runningInterfaces } from '@/routeros/menus/server-states';
import { mayCutOff } from './cut-off';
import { unlessHolds, type Finding } from './finding';
import { guardNetwork, guardRouter } from './guest-rules';

interface Guests {
  name: string;
  lists: string[];
  networks: string[];
}

const NAMES_A_GOAL = /^(dst-address|out-interface)(-list)?$/;

/** Whether a rule's test holds for every new connection of these customers. Undefined for any other kind of test. */
function holds({ name, lists, networks }: Guests, test: string, written: string): boolean | undefined {
  const value = written.replace(/^!/, '');
  const outcomes: Record<string, () => boolean> = {
    'in-interface': () => value === name,
    'in-interface-list': () => value === 'all' || lists.includes(value),
    'src-address': () => networks.some((network) => overlap(network, value)),
    'connection-state': () => value.split(',').includes('new'),
  };
  const outcome = outcomes[test]?.();
  return outcome === undefined ? undefined : outcome === (value === written);
}

const applies = (guests: Guests, { active, tests }: Rule, ignored?: RegExp): boolean =>
  active &&
  Object.entries(tests).every(([test, value = '']) => ignored?.test(test) || holds(guests, test, value));

const refuses = ({ action }: Rule): boolean => action === 'drop' || action === 'reject';

function reachRouter(guests: Guests, rules: readonly Rule[]): boolean {
  const deciding = rules.find(
    (rule) => rule.chain === 'input' && (refuses(rule) || rule.action === 'accept') && applies(guests, rule),
  );
  return !deciding || !refuses(deciding);
}

/** An owner who refuses them any destination has chosen what they may reach. */
const reachNetwork = (guests: Guests, rules: readonly Rule[]): boolean =>
  !rules.some((rule) => rule.chain === 'forward' && refuses(rule) && applies(guests, rule, NAMES_A_GOAL));

async function checkGuests(run: Run): Promise<Finding[]> {
  const names = await runningInterfaces(run);
  if (names.length === 0) return [];
  const [rules, members = [], own = [], withIpv6] = await Promise.all([
    readRules(run, FILTER, {}),
    ifAvailable(listMembers.list(run)),
    ifAvailable(addresses.list(run)),
    hasIpv6(run),
  ]);
  const all = names.map((name) => ({
    name,
    lists: members.filter(({ interfaceName }) => interfaceName === name).map(({ list }) => list),
    networks: own.filter(({ interfaceName }) => interfaceName === name).map(({ network }) => network),
  }));
  const those = (reach: typeof reachRouter): string[] =>
    all.filter((guests) => reach(guests, rules)).map(({ name }) => name);
  const atRouter = those(reachRouter);
  const [router, network] = await Promise.all([
    unlessHolds(
      run,
      'router-open',
      'guard-router',
      atRouter.flatMap((name) => guardRouter(name, withIpv6)),
    ),
    unlessHolds(run, 'network-open', 'guard-network', those(reachNetwork).flatMap(guardNetwork)),
  ]);
  const isHere = router.length > 0 && (await mayCutOff(run, atRouter));
  return [...(isHere ? [{ trouble: 'router-open-here' as const, commands: [] }] : router), ...network];
}

/** It sends nothing out, so it cannot tell that the line beyond a modem is dead. */
export async function checkInternet(run: Run): Promise<Finding[]> {
  const ways = await ifAvailable(routes.list(run, { 'dst-address': '0.0.0.0/0' }));
  return !ways || ways.some(({ active }) => active) ? [] : [{ trouble: 'no-internet', commands: [] }];
}

/** Whether customers reach the internet, and nothing else. */
export async function checkNetwork(run: Run): Promise<Finding[]> {
  return (await Promise.all([checkInternet(run), checkGuests(run)])).flat();
}
