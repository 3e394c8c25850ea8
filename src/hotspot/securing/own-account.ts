import { bytesToHex } from '@noble/hashes/utils.js';
import { randomBytes } from '@/platform/random';
import type { Run } from '@/routeros/command';
import type { Login } from '@/routeros/endpoint';
import { APP_NAME, appPolicies } from '@/routeros/menus/access';
import { accounts, groups } from '@/routeros/menus/accounts';
import { resource } from '@/routeros/menus/resource';
import { readPassword } from '@/storage/passwords';
import { saveRouter } from '@/storage/saved-routers';
import type { SavedRouter } from '@/storage/tables/routers';
import { loggedIn, noteSecuring, savedRouter, type Device, type Securing } from './device';

/** Each device has an account of its own, so that securing a second one locks no other out. */
const newAccountName = (): string => `${APP_NAME}-${bytesToHex(randomBytes(3))}`;

/** Nobody knows the password of such an account but the device that made it. */
export const isDeviceAccount = (username: string): boolean =>
  new RegExp(`^${APP_NAME}-[0-9a-f]{6}$`).test(username);

/** A router can be set to demand all four kinds of character. */
const newPassword = (): string => `Hm1-${bytesToHex(randomBytes(16))}`;

/** Saved before the first write to the router, so that a second run finds what the first one left. */
export async function beginSecuring(device: Device, facts: Partial<Securing> = {}): Promise<Securing> {
  const securing = { account: newAccountName(), ...facts, ...savedRouter(device).securing };
  await noteSecuring(device, securing);
  return securing;
}

async function putAccount(run: Run, { username: name, password }: Login): Promise<void> {
  const [{ version }, [group], [account]] = await Promise.all([
    resource.only(run),
    groups.list(run, { name }),
    accounts.list(run, { name }),
  ]);
  const policy = appPolicies(version).join(',');
  await (group ? groups.set(run, group.id, { policy }) : groups.add(run, { name, policy }));
  const values = { group: name, password, disabled: 'no' };
  await (account ? accounts.set(run, account.id, values) : accounts.add(run, { name, ...values }));
}

/**
 * Makes this device's account over the given way to the router, and proves it with a login of its own.
 * Only then are both saved, in one step, which drops the password that was saved before.
 */
export async function moveToOwnAccount(
  device: Device,
  administrator: Login,
  way: Partial<SavedRouter> = {},
): Promise<void> {
  const { account: username } = await beginSecuring(device);
  const before = savedRouter(device);
  // Replacing the saved password on the router would lock this device out if the link broke just then.
  const inUse =
    before.username === username ? await readPassword(before.passwordRef).catch(() => null) : null;
  const login = { username, password: inUse ?? newPassword() };
  await loggedIn(device, way, administrator, (run) => putAccount(run, login));
  await loggedIn(device, way, login, resource.only);
  await saveRouter(device.storage, { ...savedRouter(device), ...way, username }, login.password);
}
