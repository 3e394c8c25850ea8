export const FILTER = '/ip/firewall/filter';
export const IPV6_FILTER = '/ipv6/firewall/filter';
export const NTP = '/system/ntp/client';

/** Each gives a simulator one of the faults that real routers come with. */
export const SPOIL = {
  fasttrack(router) {
    const established = { chain: 'forward', 'connection-state': 'established,related' };
    router.add(FILTER, { chain: 'forward', action: 'passthrough', dynamic: 'true' });
    router.add(FILTER, { ...established, action: 'fasttrack-connection', comment: 'defconf: fasttrack' });
    router.add(FILTER, { ...established, action: 'accept' });
  },
  'ipv6-open'(router) {
    router.add('/ipv6/address', { address: '2001:db8::1/64', interface: 'bridge' });
    router.add(IPV6_FILTER, { chain: 'forward', action: 'accept', comment: 'Let everything out' });
  },
  'no-time'(router) {
    router.set(NTP, '', { enabled: 'no', servers: undefined, 'server-dns-names': undefined });
    router.set('/ip/cloud', '', { 'update-time': 'no' });
  },
  'server-off': (router) => router.set('/ip/hotspot', 'hotspot1', { disabled: 'yes' }),
};
