import type { Machine } from './machine';
import { BINDINGS, HOSTS, LEASES, SERVER_PROFILES, SERVERS } from './paths';
import type { Row, StoredRow } from './table';
import { formatDuration } from './time';
import { counters } from './usage';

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
  const lease = leaseFor(machine, mac, device);
  const address = device.address ?? lease.address;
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
