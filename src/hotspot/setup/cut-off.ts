import ipaddr from 'ipaddr.js';
import type { Run } from '@/routeros/command';
import { addresses, loginAddresses, overlap } from '@/routeros/menus/addresses';
import { ifAvailable } from '@/routeros/menus/menu';

/** Whether anyone manages the router from behind these interfaces. True also where it will not tell. */
export async function mayCutOff(run: Run, interfaceNames: readonly string[]): Promise<boolean> {
  const [logins, own] = await Promise.all([
    ifAvailable(loginAddresses.list(run)),
    ifAvailable(addresses.list(run, { interface: interfaceNames })),
  ]);
  if (!logins?.length || !own) return true;
  return logins.some(
    (login) => !ipaddr.IPv4.isValid(login) || own.some(({ network }) => overlap(network, login)),
  );
}
