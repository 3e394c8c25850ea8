import { writeLog } from './log';
import type { Machine } from './machine';
import { PPP_ACTIVE, PPP_PROFILES, PPPOE_SERVERS, SECRETS } from './paths';
import type { Row, StoredRow } from './table';
import { formatDuration } from './time';

export interface Dialler {
  name: string;
  /** When left out, it has the right one. */
  password?: string;
  /** `pppoe` when left out. A VPN client's is `l2tp`, `pptp`, `sstp` or `ovpn`. */
  service?: string;
}

/** A customer's own router, which dials whenever it is on and has no connection. */
export interface Home extends Dialler {
  callerId: string;
  link?: { active: StoredRow; interface: StoredRow; secret: StoredRow; profile: string };
}

export type DialResult = { ok: true; address: string; profile: string } | { ok: false; reason: string };

function freeAddress(machine: Machine, secret: Row, profile: Row): string | undefined {
  const source = secret['remote-address'] ?? profile['remote-address'] ?? '';
  const [first = ''] = (machine.table('/ip/pool').find(source)?.ranges ?? source).split('-');
  if (!first) return undefined;
  const taken = new Set(
    machine
      .table(PPP_ACTIVE)
      .all()
      .map(({ address }) => address),
  );
  for (let number = first.split('.').reduce((sum, part) => sum * 256 + Number(part), 0); ; number++) {
    const address = [24, 16, 8, 0].map((shift) => (number >>> shift) & 255).join('.');
    if (!taken.has(address)) return address;
  }
}

function dial(machine: Machine, home: Home, secondsAgo = 0): DialResult {
  const { name, password, service = 'pppoe', callerId } = home;
  const listening = machine
    .table(PPPOE_SERVERS)
    .all()
    .some(({ disabled }) => disabled === 'false');
  if (service === 'pppoe' && !listening) return { ok: false, reason: 'no server answers' };
  const [secret] = machine.table(SECRETS).named(name);
  const admitted =
    secret?.disabled === 'false' &&
    ['any', service].includes(secret.service ?? '') &&
    (password ?? secret.password) === secret.password &&
    (secret['caller-id'] || callerId) === callerId;
  if (!admitted) return { ok: false, reason: 'authentication failed' };
  const profile: Row = machine.table(PPP_PROFILES).find(secret.profile ?? '') ?? {};
  const address = freeAddress(machine, secret, profile);
  if (!address) return { ok: false, reason: 'could not determine remote address' };
  if (!(secret['local-address'] ?? profile['local-address']))
    return { ok: false, reason: 'could not determine local address' };

  const startedAt = machine.elapsed - secondsAgo;
  const active = machine
    .table(PPP_ACTIVE)
    .add({ name, service, 'caller-id': callerId, address, encoding: '', radius: 'false' }, () => ({
      uptime: formatDuration(machine.elapsed - startedAt),
    }));
  const link = machine.table('/interface').add({
    name: `<${service}-${name}>`,
    type: `${service}-in`,
    'rx-byte': '0',
    'tx-byte': '0',
    running: 'true',
    dynamic: 'true',
    disabled: 'false',
  });
  home.link = { active, interface: link, secret, profile: profile.name ?? '' };
  secret['last-caller-id'] = callerId;
  writeLog(machine, `${service},ppp,info,account`, `${name} logged in, ${address} from ${callerId}`);
  return { ok: true, address, profile: home.link.profile };
}

/** `reason` is one of the values of `last-disconnect-reason`. */
export function hangUp(machine: Machine, home: Home | undefined, reason: string): void {
  if (!home?.link) return;
  const { active, secret } = home.link;
  machine.table(PPP_ACTIVE).remove(active);
  machine.table('/interface').remove(home.link.interface);
  Object.assign(secret, { 'last-logged-out': machine.dateTime(), 'last-disconnect-reason': reason });
  home.link = undefined;
  writeLog(machine, `${active.service},ppp,info,account`, `${home.name} logged out`);
}

export function redial(machine: Machine): void {
  for (const home of machine.homes.values()) if (!home.link) dial(machine, home);
}

/** The customers who dial in. One who is refused or cut off tries again whenever time passes. */
export class Homes {
  constructor(private readonly machine: Machine) {}

  switchOn(dialler: string | Dialler, secondsAgo = 0): DialResult {
    const { machine } = this;
    const wanted = typeof dialler === 'string' ? { name: dialler } : dialler;
    this.switchOff(wanted.name);
    const callerId = (wanted.service ?? 'pppoe') === 'pppoe' ? machine.random.mac() : '198.51.100.7';
    const home = { ...wanted, callerId };
    machine.homes.set(home.name, home);
    return dial(machine, home, secondsAgo);
  }

  switchOff(name: string, reason = 'peer-request'): void {
    hangUp(this.machine, this.machine.homes.get(name), reason);
    this.machine.homes.delete(name);
  }

  /** The profile that its connection was made with, which no menu shows. Undefined while it has none. */
  profileOf(name: string): string | undefined {
    return this.machine.homes.get(name)?.link?.profile;
  }

  use(name: string, { upload = 0, download = 0 }: { upload?: number; download?: number }): void {
    const link = this.machine.homes.get(name)?.link?.interface;
    if (!link) throw new Error(`"${name}" is not online`);
    link['rx-byte'] = String(Number(link['rx-byte']) + upload);
    link['tx-byte'] = String(Number(link['tx-byte']) + download);
  }
}
