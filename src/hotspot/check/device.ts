import type { Run } from '@/routeros/command';
import { bindings, cookies, hosts } from '@/routeros/menus/devices';
import { log } from '@/routeros/menus/log';
import { ifAvailable } from '@/routeros/menus/menu';
import { sessions } from '@/routeros/menus/sessions';
import { userNames } from '@/routeros/menus/users';
import { rulesInForce } from '../devices/hosts';
import { lastCodeTriedFrom } from './log-lines';
import type { TypedCode } from './typed-code';

/** The device that the operator named by one of its addresses. */
export interface AskingDevice {
  /** Empty when no device has the IP address now. */
  macAddress: string;
  blocked: boolean;
  /** What it is online with, or else what it has held or tried. */
  codes: string[];
}

export async function findDevice(run: Run, typed: TypedCode): Promise<AskingDevice> {
  const where: Record<string, string> = typed.macAddress
    ? { 'mac-address': typed.macAddress }
    : { address: typed.address ?? '' };
  const [session] = await sessions.list(run, where);
  if (session) return { macAddress: session.macAddress, blocked: false, codes: [session.user] };

  const [host] = (await ifAvailable(hosts.list(run, where))) ?? [];
  const macAddress = typed.macAddress ?? host?.macAddress ?? '';
  const address = typed.address ?? host?.address;
  const ofDevice = { 'mac-address': macAddress ? [macAddress] : [] };
  const [tied, held = [], rules = [], entries = []] = await Promise.all([
    userNames.list(run, ofDevice),
    ifAvailable(cookies.list(run, ofDevice)),
    ifAvailable(bindings.list(run)),
    address ? ifAvailable(log.list(run, undefined, { long: true })) : undefined,
  ]);
  const tried = address && lastCodeTriedFrom(address, entries);
  const codes = [...(tried ? [tried] : []), ...held.map(({ user }) => user), ...tied.map(({ name }) => name)];
  const types = rulesInForce(rules);
  const blocked = (types.get(macAddress) ?? types.get(address ?? '')) === 'blocked';
  return { macAddress, blocked, codes: [...new Set(codes)] };
}
