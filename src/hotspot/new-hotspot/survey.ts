import type { Run } from '@/routeros/command';
import { addresses, overlap, routes } from '@/routeros/menus/addresses';
import { ifAvailable } from '@/routeros/menus/menu';
import { bridgePorts, ethernetPorts } from '@/routeros/menus/ports';
import { readRadios, type Radio } from '@/routeros/menus/radios';
import { NAME_MARK } from '../setup/step';

/** The customers' bridge, and their pool, DHCP server, hotspot and its profile. */
export const GUESTS = `${NAME_MARK}-guests`;

/** Each starts a /23. The first is what MikroTik's own wizard offers. */
const PREFIXES = [
  ['10.5', 50],
  ['172.21', 50],
  ['192.168', 150],
  ['10.213', 50],
] as const;

export interface Subnet {
  network: string;
  gateway: string;
  pool: string;
}

export interface Port {
  name: string;
  hasCable: boolean;
  /** It serves customers already. */
  isOurs: boolean;
  /** It has a row of the owner's among the bridges' ports. */
  isBridged: boolean;
}

/** What a router offers a guest network. */
export interface Survey {
  radios: Radio[];
  /** Those that can be given to customers. */
  ports: Port[];
  subnet: Subnet;
}

const SUBNETS: Subnet[] = PREFIXES.map(([start, third]) => ({
  network: `${start}.${third}.0/23`,
  gateway: `${start}.${third}.1`,
  pool: `${start}.${third}.2-${start}.${third + 1}.254`,
}));

export const PORT_COMMENT = 'customers on';

export async function surveyRouter(run: Run): Promise<Survey> {
  const [radios, ethernet, bridged, own, ways = []] = await Promise.all([
    readRadios(run),
    ethernetPorts.list(run),
    bridgePorts.list(run),
    addresses.list(run),
    ifAvailable(routes.list(run)),
  ]);
  const ports = ethernet.flatMap(({ name, socket, hasCable }) => {
    const row = bridged.find(({ interfaceName }) => interfaceName === name);
    // A port outside any bridge that has a cable may be a second line to the internet.
    const hasJob = own.some(({ interfaceName }) => interfaceName === name) || (!row && hasCable);
    if (socket === 'ether1' || hasJob) return [];
    const isOurs = row?.bridge === GUESTS;
    return { name, hasCable, isOurs, isBridged: row !== undefined && !row.comment.includes(PORT_COMMENT) };
  });

  const clashes = ({ network }: Subnet): number =>
    [...own.map((each) => each.network), ...ways.map(({ to }) => to)].filter(
      (taken) => !taken.endsWith('/0') && overlap(taken, network),
    ).length;
  const begun = SUBNETS.find(({ network }) =>
    own.some((each) => each.interfaceName === GUESTS && overlap(each.network, network)),
  );
  const subnet = begun ?? SUBNETS.reduce((best, each) => (clashes(each) < clashes(best) ? each : best));
  return { radios, ports, subnet };
}

/** None where radios serve the customers. Otherwise an empty one, which the phone cannot be behind. */
export function likelyPort({ ports, radios }: Survey): string {
  const spare = radios.length > 0 ? undefined : (ports.findLast(({ hasCable }) => !hasCable) ?? ports.at(-1));
  return (ports.find(({ isOurs }) => isOurs) ?? spare)?.name ?? '';
}
