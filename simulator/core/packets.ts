import { IPv4 } from 'ipaddr.js';
import { modeAllows } from './device-mode';
import { addressesOn, isInList, routedInterface, rowsOn } from './interfaces';
import type { Machine } from './machine';
import { ADDRESSES, FILTER, IPV6_FILTER, NAT, ROUTES, SERVERS } from './paths';
import type { Row } from './table';

export interface Packet {
  /** The port or Wi-Fi interface that the sender is on. */
  from: string;
  /** An IPv4 address. With `ipv6` it only says whether the router or something beyond it is meant. */
  to: string;
  ipv6?: boolean;
  protocol?: 'tcp' | 'udp';
  port?: number;
  state?: 'new' | 'established';
  /** Logged in to the hotspot, or bypassed. */
  authorized?: boolean;
}

/** `fasttracked` also passes the queues that limit speed. `hotspot` is answered by the login page or its DNS. */
export type Fate = 'delivered' | 'fasttracked' | 'hotspot' | 'rejected' | 'dropped' | 'no-route';

interface Flow extends Required<Packet> {
  arrival: string;
  source: string;
  exit?: string;
}

const HOTSPOT_PORTS = [53, 80, 443];

const within = (address: string, range: string): boolean =>
  IPv4.parse(address).match(IPv4.parseCIDR(range.includes('/') ? range : `${range}/32`));

const hasPort = (ports: string, port: number): boolean =>
  ports.split(',').some((range) => {
    const [low = 0, high = low] = range.split('-').map(Number);
    return low <= port && port <= high;
  });

function matches(machine: Machine, rule: Row, flow: Flow): boolean {
  const tests: Record<string, (value: string) => boolean> = {
    'in-interface': (name) => name === flow.arrival,
    'out-interface': (name) => name === flow.exit,
    'in-interface-list': (list) => isInList(machine, flow.arrival, list),
    'out-interface-list': (list) => isInList(machine, flow.exit, list),
    'src-address': (range) => !flow.ipv6 && within(flow.source, range),
    'dst-address': (range) => !flow.ipv6 && within(flow.to, range),
    'connection-state': (states) => states.split(',').includes(flow.state),
    protocol: (name) => name === flow.protocol,
    'dst-port': (ports) => hasPort(ports, flow.port),
    // No packet here has a mark, or an address that is in a list.
    'connection-mark': () => false,
    'src-address-list': () => false,
    'dst-address-list': () => false,
  };
  return Object.entries(tests).every(([name, test]) => {
    const value = rule[name];
    return value === undefined || (value.startsWith('!') ? !test(value.slice(1)) : test(value));
  });
}

function filter(machine: Machine, chain: string, flow: Flow): Fate {
  for (const rule of rowsOn(machine, flow.ipv6 ? IPV6_FILTER : FILTER)) {
    if (rule.chain !== chain || !matches(machine, rule, flow)) continue;
    if (rule.action === 'accept') break;
    if (rule.action === 'drop') return 'dropped';
    if (rule.action === 'reject') return 'rejected';
    if (rule.action === 'fasttrack-connection') return 'fasttracked';
  }
  return 'delivered';
}

const networkOf = (machine: Machine, address: string): Row | undefined =>
  rowsOn(machine, ADDRESSES).find((row) => within(address, row.address ?? ''));

/** The interface that a route leaves by, while that is up. */
export function exitOf(machine: Machine, { gateway = '' }: Row): string | undefined {
  const name = IPv4.isValid(gateway) ? networkOf(machine, gateway)?.interface : gateway;
  return rowsOn(machine, '/interface').find((row) => row.name === name && row.running === 'true')?.name;
}

function forward(machine: Machine, flow: Flow): Fate {
  const local = networkOf(machine, flow.to)?.interface;
  const route = rowsOn(machine, ROUTES).find((row) => within(flow.to, row['dst-address'] ?? ''));
  const leaving = { ...flow, exit: local ?? (route && exitOf(machine, route)) };
  if (!leaving.exit) return 'no-route';
  const fate = filter(machine, 'forward', leaving);
  const masked = rowsOn(machine, NAT).some(
    (rule) => rule.chain === 'srcnat' && rule.action === 'masquerade' && matches(machine, rule, leaving),
  );
  // No answer finds its way back to a private address.
  return local || flow.ipv6 || masked ? fate : 'no-route';
}

/** Follows one packet. A hotspot's own rules come ahead of the firewall's, and know nothing of IPv6. */
export function trace(machine: Machine, packet: Packet): Fate {
  const arrival = routedInterface(machine, packet.from);
  const [own] = addressesOn(machine, arrival);
  if (!arrival || !own || (packet.ipv6 && !machine.menus.has(IPV6_FILTER))) return 'no-route';
  const source = own.replace(/\d+\/.*/, '200');
  const usual = { ipv6: false, protocol: 'tcp', port: 443, state: 'new', authorized: false } as const;
  const flow: Flow = { ...usual, ...packet, arrival, source };
  const toRouter = rowsOn(machine, ADDRESSES).some(({ address }) => address?.split('/')[0] === flow.to);
  const guarded = rowsOn(machine, SERVERS).some((server) => server.interface === arrival);
  if (guarded && !flow.ipv6 && modeAllows(machine, 'hotspot')) {
    const caught = flow.port === 53 || !flow.authorized || own.startsWith(`${flow.to}/`);
    if (caught && HOTSPOT_PORTS.includes(flow.port)) return 'hotspot';
    if (!flow.authorized) return 'rejected';
  }
  return toRouter ? filter(machine, 'input', flow) : forward(machine, flow);
}
