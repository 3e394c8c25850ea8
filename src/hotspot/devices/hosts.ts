import type { Binding, Host, Lease } from '@/routeros/menus/devices';

export interface Device extends Omit<Host, 'state'> {
  state: Host['state'] | 'blocked';
}

const STATE_ORDER: Device['state'][] = ['waiting', 'online', 'bypassed', 'blocked'];

/** By MAC address, or by IP address for a rule without one. The router obeys the first rule for each. */
export function rulesInForce(rules: readonly Binding[]): Map<string, Binding['type']> {
  const lastFirst = rules.filter(({ disabled }) => !disabled).reverse();
  return new Map(lastFirst.map(({ macAddress, address, type }) => [macAddress || address, type]));
}

/** A blocked host looks like one that is waiting, so the rules have to tell them apart. */
export function devicesOf(hosts: readonly Host[], rules: readonly Binding[]): Device[] {
  const types = rulesInForce(rules);
  const isBlocked = ({ state, macAddress, address }: Host): boolean =>
    state === 'waiting' && (types.get(macAddress) ?? types.get(address)) === 'blocked';
  return hosts
    .map((host): Device => (isBlocked(host) ? { ...host, state: 'blocked' } : host))
    .sort((one, other) => STATE_ORDER.indexOf(one.state) - STATE_ORDER.indexOf(other.state));
}

/** By MAC address. */
export function deviceNames(leases: readonly Lease[]): Map<string, string> {
  return new Map(leases.filter(({ name }) => name).map(({ macAddress, name }) => [macAddress, name]));
}
