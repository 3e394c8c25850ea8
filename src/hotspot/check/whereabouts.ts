import { type } from 'arktype';
import type { Command, Run } from '@/routeros/command';
import { hosts } from '@/routeros/menus/devices';
import { defineMenu, ifAvailable } from '@/routeros/menus/menu';
import { readServerNames } from '@/routeros/menus/servers';

/** What matters to a code that works on one hotspot server only. */
export interface Whereabouts {
  allServers: string[];
  /** The one that the customer's device is on, where that is known. */
  server: string | undefined;
}

const hostServers = defineMenu(
  hosts.path,
  type({ '.id': 'string', 'server?': 'string' }),
  (row) => row.server,
);

/** The device is the one that the operator named, or else the one that last tried the code. */
export async function readWhereabouts(
  run: Run,
  macAddress?: string,
  triedFrom?: string,
): Promise<Whereabouts> {
  const where: Command['where'] = macAddress
    ? { 'mac-address': macAddress }
    : { address: triedFrom ? [triedFrom] : [] };
  const [names, found] = await Promise.all([readServerNames(run), ifAvailable(hostServers.list(run, where))]);
  return { allServers: [...(names ?? [])], server: found?.at(-1) };
}
