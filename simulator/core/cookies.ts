import type { Machine } from './machine';
import { COOKIES } from './paths';
import type { Row } from './table';
import { formatDuration, parseDuration } from './time';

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

export function removeCookies(machine: Machine, session: Row, onlyMacCookies: boolean): void {
  const cookies = machine.table(COOKIES);
  for (const cookie of cookies.named(session['mac-address'] ?? ''))
    if (!onlyMacCookies || cookie['mac-cookie'] === 'true') cookies.remove(cookie);
}
