import { FILTER, IPV6_FILTER, MANGLE } from '@/routeros/menus/firewall';
import type { Values } from '@/routeros/terminal';
import { marked, type Wish } from './step';

// Each only refuses, so their order among themselves does not matter. A hotspot's own rules come ahead of
// them and let its login page and DNS through, and DHCP passes no filter.

const PRIVATE_NETWORKS = ['10.0.0.0/8', '172.16.0.0/12', '192.168.0.0/16'];
/** Answers to the router and to the owner's devices still pass. */
const DROP_NEW = { action: 'drop', 'connection-state': 'new' };

const rule = (purpose: Wish['purpose'], menu: string, from: string, label: string, values: Values): Wish => ({
  purpose,
  subject: from,
  menu,
  key: { comment: marked(label), 'in-interface': from },
  after: { ...values, disabled: 'no' },
  first: true,
});

export function guardRouter(from: string, hasIpv6: boolean): Wish[] {
  return (hasIpv6 ? [FILTER, IPV6_FILTER] : [FILTER]).map((menu) =>
    rule('guard-router', menu, from, 'customers stay off the router', { chain: 'input', ...DROP_NEW }),
  );
}

/** Private addresses include the modem's own network. */
export const guardNetwork = (from: string): Wish[] =>
  PRIVATE_NETWORKS.map((network) =>
    rule('guard-network', FILTER, from, `customers stay off ${network}`, {
      chain: 'forward',
      'dst-address': network,
      ...DROP_NEW,
    }),
  );

export const rejectIpv6 = (from: string): Wish =>
  rule('reject-ipv6', IPV6_FILTER, from, 'no IPv6 past the login', { chain: 'forward', action: 'reject' });

export const SHARING_COMMENT = marked('no sharing of a login');

/** A packet that may cross no further router dies in the phone that would pass it on. */
export const blockSharing = (to: string): Wish => ({
  purpose: 'block-sharing',
  subject: to,
  menu: MANGLE,
  key: { comment: SHARING_COMMENT, 'out-interface': to },
  after: { chain: 'postrouting', action: 'change-ttl', 'new-ttl': 'set:1', disabled: 'no' },
});
