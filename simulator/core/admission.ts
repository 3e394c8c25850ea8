import { serverProfileOf } from './hosts';
import type { Machine } from './machine';
import { USERS } from './paths';
import { profileOf, sessionsOf } from './sessions';
import type { Row, StoredRow } from './table';
import { secondsLeft, userBytesLeft } from './usage';

export const NO_CHALLENGE = 'web browser did not send challenge response (try again, enable JavaScript)';

export function usersCalled(machine: Machine, name: string): StoredRow[] {
  const users = machine.table(USERS);
  return machine.quirks.userNameCase === 'ignored' ? users.like(name) : users.named(name);
}

export function loginMethods(machine: Machine, server: string | undefined): string[] {
  return serverProfileOf(machine, server)['login-by']?.split(',') ?? [];
}

function whyRefused(machine: Machine, user: Row, host: Row): string | undefined {
  if (user['mac-address'] && user['mac-address'] !== host['mac-address'])
    return `user ${user.name} is not allowed to log in from this MAC address`;
  if (secondsLeft(user) <= 0) return 'your uptime limit is reached';
  if (userBytesLeft(user).some(([, left]) => left <= 0)) return `user ${user.name} has reached traffic limit`;
  if (sessionsOf(machine, user.name ?? '').length >= Number(profileOf(machine, user)['shared-users']))
    return 'no more sessions are allowed for user';
  return undefined;
}

/** The user that a login from this host lets in, or the router's reason for refusing it. */
export function admit(
  machine: Machine,
  host: Row,
  { name, password, method }: { name: string; password: string | undefined; method: string },
): { user: StoredRow } | { reason: string } {
  if (!loginMethods(machine, host.server).includes(method)) return { reason: NO_CHALLENGE };
  const namesakes = usersCalled(machine, name);
  const user =
    namesakes.find(({ server }) => server === host.server) ?? namesakes.find(({ server }) => !server);
  const wrongPassword = password !== undefined && password !== (user?.password ?? '');
  if (!user || user.disabled === 'true' || user.default || wrongPassword)
    return { reason: 'invalid username or password' };
  const reason = whyRefused(machine, user, host);
  return reason === undefined ? { user } : { reason };
}
