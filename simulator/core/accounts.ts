import { IPv4 } from 'ipaddr.js';
import { writeLog } from './log';
import type { Caller, Machine } from './machine';
import type { AccountOptions } from './options';
import type { Row } from './table';
import { notEnoughPermissions } from './trap';

export const SCRIPT_POLICIES = 'ftp,reboot,read,write,policy,test,password,sniff,sensitive,romon'.split(',');
export const POLICIES = [...SCRIPT_POLICIES, 'local', 'telnet', 'ssh', 'winbox', 'web', 'api', 'rest-api'];
const REST_LOGIN_SECONDS = 600;

export const granted = (list = ''): Set<string> =>
  new Set(list.split(',').filter((policy) => policy && !policy.startsWith('!')));

export function requirePolicy(caller: Caller, policy: string | undefined): void {
  if (policy && !caller.policies.has(policy)) throw notEnoughPermissions();
}

/** A group as routers print it: what is granted, then what is not. */
export function policyList(policies: Iterable<string>): string {
  const given = new Set(policies);
  return [...given, ...POLICIES.filter((policy) => !given.has(policy)).map((policy) => `!${policy}`)].join(
    ',',
  );
}

/** Adds the account, or replaces the one of that name. */
export function saveAccount(machine: Machine, { name, password, policies, address }: AccountOptions): void {
  const unknown = policies?.find((policy) => !POLICIES.includes(policy));
  if (unknown) throw new Error(`"${unknown}" is not a policy. Choose from ${POLICIES.join(', ')}`);
  const [users, groups] = [machine.table('/user'), machine.table('/user/group')];
  const group = policies ? `group${groups.nextId}` : 'full';
  if (policies) groups.add({ name: group, policy: policyList(policies) });
  users.named(name).forEach((old) => users.remove(old));
  users.add({ name, password, group, address: address ?? '', disabled: 'false' });
}

export function callerOf(machine: Machine, account: Row, via: Caller['via']): Caller {
  const group = machine.table('/user/group').find(account.group ?? '');
  return { name: account.name ?? '', policies: granted(group?.policy), via };
}

function allowsAddress(allowed: string | undefined, address: string): boolean {
  const inside = (range: string): boolean =>
    IPv4.isValidCIDR(range) && IPv4.parse(address).match(IPv4.parseCIDR(range));
  return !allowed || allowed.split(',').some((range) => inside(range.includes('/') ? range : `${range}/32`));
}

export interface Credentials {
  name: string;
  /** Says whether the client proved that it knows this password. */
  knows(password: string): boolean;
  via: 'rest-api' | 'api';
  address: string;
}

/** REST logins are kept for ten minutes, with the policies that they started with. */
export function logIn(machine: Machine, { name, knows, via, address }: Credentials): Caller | undefined {
  const account = machine.table('/user').named(name)[0];
  const valid =
    account?.disabled === 'false' && knows(account.password ?? '') && allowsAddress(account.address, address);
  const kept = via === 'rest-api' ? machine.restLogins.get(name) : undefined;
  if (valid && kept?.account === JSON.stringify(account) && kept.until > machine.elapsed) return kept.caller;

  const caller = valid ? callerOf(machine, account, via) : undefined;
  const ok = caller !== undefined && (via === 'api' || caller.policies.has('rest-api'));
  machine.recording?.logins.push({ user: name, via, ok });
  if (!ok)
    return void writeLog(
      machine,
      'system,error,critical',
      `login failure for user ${name} from ${address} via ${via}`,
    );

  writeLog(machine, 'system,info,account', `user ${name} logged in from ${address} via ${via}`);
  machine.table('/user/active').add({ name, address, via, group: account?.group, when: machine.dateTime() });
  if (via === 'rest-api') {
    writeLog(machine, 'system,info,account', `user ${name} logged in via api`);
    const until = machine.elapsed + REST_LOGIN_SECONDS;
    machine.restLogins.set(name, { caller, account: JSON.stringify(account), until });
  }
  return caller;
}

export function logOut(machine: Machine, { name, via }: Caller, address: string): void {
  const active = machine.table('/user/active');
  const row = active.named(name).find((each) => each.via === via);
  if (!row) return;
  active.remove(row);
  writeLog(machine, 'system,info,account', `user ${name} logged out from ${address} via ${via}`);
}
