import { removeCookies } from './cookies';
import { logHotspot } from './log';
import type { Machine, Session } from './machine';
import { ACTIVE, HOSTS, PROFILES } from './paths';
import { runHook } from './scripts';
import { toId, type Row, type StoredRow } from './table';
import { formatDuration, parseDuration } from './time';
import { bytesLeft, counters, countUsage, secondsLeft, userBytesLeft } from './usage';

export const profileOf = (machine: Machine, user: Row): Row =>
  machine.table(PROFILES).find(user.profile ?? '') ?? {};

export function sessionsOf(machine: Machine, name: string): Session[] {
  return machine
    .table(ACTIVE)
    .named(name)
    .flatMap((row) => machine.sessions.get(row['.id']) ?? []);
}

export const sessionsOnDevice = (machine: Machine, mac: string | undefined): Session[] =>
  [...machine.sessions.values()].filter(({ row }) => row['mac-address'] === mac);

export function runSessionHook(
  machine: Machine,
  { row, user }: Session,
  hook: 'on-login' | 'on-logout',
): void {
  const { user: name = '', address = '', 'mac-address': mac = '' } = row;
  const variables = { user: name, username: name, address, 'mac-address': mac, interface: 'bridge' };
  runHook(machine, profileOf(machine, user)[hook], variables);
}

export function applyProfile(machine: Machine, session: Omit<Session, 'row'>): void {
  const timeout = parseDuration(profileOf(machine, session.user)['session-timeout']);
  session.timeoutAt = session.startedAt + (timeout || Infinity);
}

export const endOf = (session: Omit<Session, 'row'>): number => Math.min(session.limitAt, session.timeoutAt);

function markHost(machine: Machine, session: Row, authorized: boolean): void {
  const hosts = machine.table(HOSTS);
  for (const host of hosts.named(session['mac-address'] ?? ''))
    hosts.update(host, { authorized: String(authorized) });
}

export function startSession(
  machine: Machine,
  user: StoredRow,
  host: Row,
  method: string,
  secondsAgo = 0,
): Session {
  const { address = '', server } = host;
  const addressNumber = address.split('.').reduce((sum, part) => sum * 256 + Number(part), 0);
  const startedAt = machine.elapsed - secondsAgo;
  const counted = { seconds: 0, upload: 0, download: 0 };
  const usage = {
    user,
    startedAt,
    limitAt: startedAt + secondsLeft(user),
    timeoutAt: Infinity,
    upload: 0,
    download: 0,
    counted,
  };
  applyProfile(machine, usage);
  const row = machine.table(ACTIVE).add(
    {
      '.id': machine.quirks.activeIds === 'address' ? toId(addressNumber) : undefined,
      server,
      user: user.name,
      address,
      'mac-address': host['mac-address'],
      'login-by': method,
      'idle-time': '0s',
      'keepalive-timeout': profileOf(machine, user)['keepalive-timeout'],
      radius: 'false',
      comment: user.comment,
      ...Object.fromEntries(userBytesLeft(user).map(([field, left]) => [field, String(left)])),
    },
    () => ({
      uptime: formatDuration(machine.elapsed - startedAt),
      ...(endOf(usage) < Infinity && { 'session-time-left': formatDuration(endOf(usage) - machine.elapsed) }),
      ...counters(usage.upload, usage.download),
    }),
  );
  const session = Object.assign(usage, { row });
  machine.sessions.set(row['.id'], session);
  markHost(machine, row, true);
  return session;
}

export function endSession(machine: Machine, session: Session, reason: string): void {
  const { row } = session;
  if (!machine.sessions.delete(row['.id'])) return;
  countUsage(machine, session);
  machine.table(ACTIVE).remove(row);
  markHost(machine, row, false);
  logHotspot(
    machine,
    row.user ?? '',
    row.address ?? '',
    `logged out: ${reason}`,
    machine.quirks.logoutAccountTopic,
  );
  runSessionHook(machine, session, 'on-logout');
}

export function transfer(machine: Machine, session: Session, upload: number, download: number): void {
  const [up, down] = [session.upload + upload, session.download + download];
  const left = Object.fromEntries(bytesLeft(session.row, session.upload, session.download));
  const total = left['limit-bytes-total'] ?? Infinity;
  const sent = Math.min(upload, left['limit-bytes-in'] ?? Infinity, total);
  session.upload += sent;
  session.download += Math.min(download, left['limit-bytes-out'] ?? Infinity, total - sent);
  if (machine.quirks.userTotals === 'live') countUsage(machine, session);
  if (bytesLeft(session.row, up, down).some(([, bytes]) => bytes <= 0))
    endSession(machine, session, 'traffic limit reached');
}

/** What removing a row of the active list does. */
export function disconnect(machine: Machine, row: StoredRow): void {
  const all = sessionsOf(machine, row.user ?? '');
  for (const session of machine.quirks.disconnectEnds === 'all-of-user'
    ? all
    : all.filter((each) => each.row === row)) {
    removeCookies(machine, session.row, machine.quirks.httpCookieAfterDisconnect === 'survives');
    endSession(machine, session, 'admin reset');
  }
}
