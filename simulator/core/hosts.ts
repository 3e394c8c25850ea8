import type { Machine } from './machine';
import { BINDINGS, COOKIES, HOSTS, LEASES, SERVER_PROFILES, SERVERS } from './paths';
import { counters } from './sessions';
import type { Row, StoredRow } from './table';
import { formatDuration, parseDuration } from './time';

export interface Device {
  mac?: string;
  address?: string;
  /** The name that it gives the DHCP server. */
  hostName?: string;
  server?: string;
}

export function serverProfileOf(machine: Machine, server: string | undefined): Row {
  return machine.table(SERVER_PROFILES).find(machine.table(SERVERS).find(server ?? '')?.profile ?? '') ?? {};
}

export function bindingType(machine: Machine, mac: string | undefined): string | undefined {
  return machine
    .table(BINDINGS)
    .named(mac ?? '')
    .find((binding) => binding.disabled !== 'true')?.type;
}

function leaseFor(machine: Machine, mac: string, { address, hostName }: Device): StoredRow {
  const leases = machine.table(LEASES);
  const number = leases.nextId + 8;
  const given = address ?? `10.5.${50 + Math.floor(number / 250)}.${2 + (number % 250)}`;
  return (
    leases.named(mac)[0] ??
    leases.add({
      address: given,
      'mac-address': mac,
      'active-address': given,
      'active-mac-address': mac,
      'host-name': hostName,
      server: 'dhcp1',
      status: 'bound',
      'expires-after': '28m10s',
      'last-seen': '1m50s',
      dynamic: 'true',
      blocked: 'false',
      disabled: 'false',
    })
  );
}

/** A device joins the Wi-Fi: it gets a lease, and waits at the login page. */
export function connectHost(machine: Machine, device: Device, secondsAgo = 0): StoredRow {
  const mac = device.mac?.toUpperCase() ?? machine.random.mac();
  const hosts = machine.table(HOSTS);
  const known = hosts.named(mac)[0];
  if (known) return known;
  const address = device.address ?? leaseFor(machine, mac, device).address;
  leaseFor(machine, mac, device);
  const since = machine.elapsed - secondsAgo;
  return hosts.add(
    {
      'mac-address': mac,
      address,
      'to-address': address,
      server: device.server ?? machine.table(SERVERS).all()[0]?.name,
      DHCP: 'true',
      authorized: 'false',
      'idle-time': '2s',
      'host-dead-time': '2s',
      'keepalive-timeout': '2m',
      ...counters(4200, 11_800),
    },
    () => ({
      uptime: formatDuration(machine.elapsed - since),
      bypassed: String(bindingType(machine, mac) === 'bypassed'),
    }),
  );
}

export function giveCookie(
  machine: Machine,
  session: Row,
  macCookie: boolean,
  lifetime: string | undefined,
): void {
  const cookies = machine.table(COOKIES);
  const { user, 'mac-address': mac = '' } = session;
  for (const old of cookies.named(mac)) if (old['mac-cookie'] === String(macCookie)) cookies.remove(old);
  const expiry = machine.elapsed + (parseDuration(lifetime) ?? 0);
  const cookie = cookies.add({ user, 'mac-address': mac, 'mac-cookie': String(macCookie) }, () => ({
    'expires-in': formatDuration(expiry - machine.elapsed),
  }));
  machine.cookieExpiry.set(cookie, expiry);
}

export function expireCookies(machine: Machine): void {
  for (const [cookie, expiry] of machine.cookieExpiry) {
    if (expiry > machine.elapsed) continue;
    machine.table(COOKIES).remove(cookie);
    machine.cookieExpiry.delete(cookie);
  }
}
