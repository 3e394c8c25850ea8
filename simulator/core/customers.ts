import { admit, loginMethods } from './admission';
import type { Clock } from './clock';
import { giveCookie, removeCookies } from './cookies';
import { bindingType, connectHost, serverProfileOf, type Device } from './hosts';
import { logHotspot } from './log';
import type { Machine, Session } from './machine';
import { COOKIES, HOSTS, SERVERS } from './paths';
import {
  endSession,
  profileOf,
  runSessionHook,
  sessionsOf,
  sessionsOnDevice,
  startSession,
  transfer,
} from './sessions';
import type { Row } from './table';
import type { Span } from './time';

export interface LoginAttempt extends Device {
  name: string;
  /** When left out, the customer types the right one. */
  password?: string;
  method?: string;
}

export type LoginResult =
  { ok: true; id: string; address: string; mac: string } | { ok: false; reason: string };

const admitted = ({ row }: Session): LoginResult => ({
  ok: true,
  id: row['.id'],
  address: row.address ?? '',
  mac: row['mac-address'] ?? '',
});

/** The people on the Wi-Fi. Unless given a `mac`, each name keeps one device of its own. */
export class Customers {
  private readonly devices = new Map<string, string>();

  constructor(
    private readonly machine: Machine,
    private readonly clock: Clock,
  ) {}

  /** Joins the Wi-Fi without logging in, and returns the host's row. */
  connect(device: Device = {}): Row {
    return this.machine.table(HOSTS).current(connectHost(this.machine, device));
  }

  login(attempt: string | LoginAttempt): LoginResult {
    const { machine } = this;
    const {
      name,
      password,
      method = 'http-chap',
      ...device
    } = typeof attempt === 'string' ? ({ name: attempt } as LoginAttempt) : attempt;
    const host = connectHost(machine, { ...device, mac: device.mac ?? this.deviceOf(name) });
    const { address = '', 'mac-address': mac = '', server = '' } = host;
    if (machine.table(SERVERS).find(server)?.disabled !== 'false')
      return { ok: false, reason: 'hotspot is not running' };
    if (bindingType(machine, mac) === 'blocked') return { ok: false, reason: 'device is blocked' };
    const [online] = sessionsOnDevice(machine, mac);
    if (online?.row.user === name) return admitted(online);
    if (online) endSession(machine, online, 'user request');

    logHotspot(machine, name, address, `trying to log in by ${method}`);
    const verdict = admit(machine, host, { name, password, method });
    if ('reason' in verdict) {
      logHotspot(machine, name, address, `login failed: ${verdict.reason}`);
      return { ok: false, reason: verdict.reason };
    }
    const session = startSession(machine, verdict.user, host, method);
    logHotspot(machine, name, address, 'logged in', true);
    machine.recording?.customerLogins.push({ name, mac, time: this.clock.now() });
    if (method.startsWith('http')) this.giveCookies(session);
    runSessionHook(machine, session, 'on-login');
    return admitted(session);
  }

  /** Opens the link in a voucher's QR code. */
  loginByUrl(link: string, device: Device = {}): LoginResult {
    const { protocol, hostname, pathname, searchParams } = new URL(link);
    const profile = serverProfileOf(
      this.machine,
      device.server ?? this.machine.table(SERVERS).all()[0]?.name,
    );
    const ownNames = [profile['dns-name']?.toLowerCase(), profile['hotspot-address']];
    if (!ownNames.includes(hostname) || pathname !== '/login')
      return { ok: false, reason: 'not the login page' };
    const [name, password] = [searchParams.get('username') ?? '', searchParams.get('password') ?? ''];
    return this.login({ ...device, name, password, method: protocol === 'https:' ? 'https' : 'http-pap' });
  }

  /** The device comes back and is let in by its cookie, if it still has one. */
  returnByCookie(mac: string): LoginResult {
    const cookie = this.machine.table(COOKIES).like(mac)[0];
    if (!cookie) return { ok: false, reason: 'no cookie' };
    return this.login({
      name: cookie.user ?? '',
      mac,
      method: cookie['mac-cookie'] === 'true' ? 'mac-cookie' : 'cookie',
    });
  }

  /** `who` is a user's name or a session's id. Time passes for the whole router. */
  use(
    who: string,
    { time = 0, upload = 0, download = 0 }: { time?: Span; upload?: number; download?: number },
  ): void {
    transfer(this.machine, this.session(who), upload, download);
    if (time) this.clock.advance(time);
  }

  /** Only a `user request` clears the device's cookies; with `keepalive timeout` it just walks away. */
  logout(who: string, reason = 'user request'): void {
    const session = this.session(who);
    if (reason === 'user request') removeCookies(this.machine, session.row, false);
    endSession(this.machine, session, reason);
  }

  private session(who: string): Session {
    const session = this.machine.sessions.get(who) ?? sessionsOf(this.machine, who)[0];
    if (!session) throw new Error(`"${who}" is not online`);
    return session;
  }

  private deviceOf(name: string): string {
    const mac = this.devices.get(name) ?? this.machine.random.mac();
    this.devices.set(name, mac);
    return mac;
  }

  private giveCookies({ row, user }: Session): void {
    const server = serverProfileOf(this.machine, row.server);
    const methods = loginMethods(this.machine, row.server);
    const profile = profileOf(this.machine, user);
    if (methods.includes('cookie')) giveCookie(this.machine, row, false, server['http-cookie-lifetime']);
    if (methods.includes('mac-cookie') && profile['add-mac-cookie'] === 'true')
      giveCookie(this.machine, row, true, profile['mac-cookie-timeout']);
  }
}
