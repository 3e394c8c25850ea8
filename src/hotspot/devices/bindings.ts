import type { Run } from '@/routeros/command';
import { bindings, type Binding } from '@/routeros/menus/devices';
import { sessions } from '@/routeros/menus/sessions';
import { readTypedAddresses } from '../input/typed-addresses';
import { readTypedMac } from '../input/typed-mac';
import { disconnect } from '../sessions/disconnect';

/** A device by its MAC address or, where that is empty, whoever has these IP addresses. */
export type BindingTarget = Pick<Binding, 'macAddress' | 'address'>;

export function readBindingTarget(typed: string): BindingTarget | undefined {
  const macAddress = readTypedMac(typed);
  // To a router, all zeros means any device.
  if (macAddress) return /[1-9A-F]/.test(macAddress) ? { macAddress, address: '' } : undefined;
  const address = readTypedAddresses(typed);
  return address === undefined ? undefined : { macAddress: '', address };
}

function bindingsOf(all: readonly Binding[], { macAddress, address }: BindingTarget): Binding[] {
  return all.filter(
    (rule) => rule.macAddress === macAddress && (macAddress !== '' || rule.address === address),
  );
}

/**
 * A router takes the same device twice and obeys only the first rule, so an existing rule is changed and
 * none is added. That also makes it safe to repeat after a lost reply.
 */
export async function bind(
  run: Run,
  target: BindingTarget,
  type: 'bypassed' | 'blocked',
  comment = '',
): Promise<void> {
  const existing = bindingsOf(await bindings.list(run), target);
  const args = { type, ...(comment && { comment }) };
  for (const { id } of existing) await bindings.set(run, id, { ...args, disabled: 'no' });
  const whom: Record<string, string> = target.macAddress
    ? { 'mac-address': target.macAddress }
    : { address: target.address };
  if (existing.length === 0) await bindings.add(run, { ...whom, ...args });
  // A blocked device's session would go on using up its voucher.
  if (type === 'blocked')
    for (const session of await sessions.list(run, whom)) await disconnect(run, session);
}

/** Removes every rule for the device, since a second one would take the place of the first. */
export async function unbind(run: Run, target: BindingTarget): Promise<void> {
  for (const { id } of bindingsOf(await bindings.list(run), target)) await bindings.remove(run, id);
}
