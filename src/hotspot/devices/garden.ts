import type { Run } from '@/routeros/command';
import { walledGarden, type GardenRule } from '@/routeros/menus/walled-garden';
import { readTypedAddresses } from '../input/typed-addresses';
import { readTypedHost } from '../input/typed-host';
import { plainText } from '../input/typed-text';

export interface Destination {
  /** A `pattern` is a name with a `*`, which only rules for web pages can match. */
  kind: 'name' | 'pattern' | 'addresses';
  value: string;
}

/** From a name, `*.name`, a link copied from a browser, or IP addresses. */
export function readDestination(typed: string): Destination | undefined {
  const addresses = readTypedAddresses(typed);
  if (addresses) return { kind: 'addresses', value: addresses };
  const text = plainText(typed);
  if (/^[\d.]+\s*[/-]/.test(text) && !/[a-z]/.test(text)) return undefined;

  const [, wildcard = '', rest = ''] = /^(?:https?:\/\/)?(\*\.?)?(.*)$/.exec(text) ?? [];
  const found = readTypedHost(`http://${rest}`);
  // Without a dot, `*.com` would open a good part of the internet.
  if (typeof found === 'string' || !found.host.includes('.') || found.host.includes(':')) return undefined;
  if (readTypedAddresses(found.host)) return wildcard ? undefined : { kind: 'addresses', value: found.host };
  return { kind: wildcard ? 'pattern' : 'name', value: wildcard + found.host };
}

export async function listGarden(run: Run): Promise<GardenRule[]> {
  return (await Promise.all([walledGarden.web.list(run), walledGarden.all.list(run)])).flat();
}

/** Opens a destination to everyone. A rule that is already there is turned on, and not added again. */
export async function openInGarden(
  run: Run,
  { kind, value }: Destination,
  wanted: GardenRule['traffic'],
  comment = '',
): Promise<void> {
  const traffic = kind === 'name' ? wanted : kind === 'pattern' ? 'web' : 'all';
  const menu = walledGarden[traffic];
  const args = { action: traffic === 'web' ? 'allow' : 'accept', ...(comment && { comment }) };
  const existing = (await menu.list(run)).find(
    ({ destination, conditions }) => destination.toLowerCase() === value && conditions === '',
  );
  if (existing) await menu.set(run, existing.id, { ...args, disabled: 'no' });
  else await menu.add(run, { [kind === 'addresses' ? 'dst-address' : 'dst-host']: value, ...args });
}
