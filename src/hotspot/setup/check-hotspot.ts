import ipaddr from 'ipaddr.js';
import type { Run } from '@/routeros/command';
import { addresses, loginAddresses } from '@/routeros/menus/addresses';
import { readDeviceMode } from '@/routeros/menus/device-mode';
import { ifAvailable } from '@/routeros/menus/menu';
import { packages } from '@/routeros/menus/packages';
import { serverStates, type ServerState } from '@/routeros/menus/server-states';
import { versionAtLeast } from '@/routeros/values/scalars';
import { FLAGGED, HOTSPOT_BLOCKED, SCHEDULER_BLOCKED } from './device-mode';
import { unlessHolds, type Finding } from './finding';

const { IPv4 } = ipaddr;

function noPackage(version: string): Finding {
  const enable = '/system package enable hotspot';
  const commands = versionAtLeast(version, 7, 18)
    ? ['/system package update check-for-updates', enable, '/system package apply-changes']
    : [enable, '/system reboot'];
  return { trouble: 'no-package', commands };
}

/** A hotspot that starts cuts off everyone on its interface. True also where the router will not tell. */
async function mayCutOff(run: Run, starting: readonly ServerState[]): Promise<boolean> {
  const [logins, own] = await Promise.all([
    ifAvailable(loginAddresses.list(run)),
    ifAvailable(addresses.list(run, { interface: starting.map(({ interfaceName }) => interfaceName) })),
  ]);
  if (!logins?.length || !own) return true;
  const networks = own.filter(({ network }) => IPv4.isValidCIDR(network));
  return logins.some(
    (login) =>
      !IPv4.isValid(login) ||
      networks.some(({ network }) => IPv4.parse(login).match(IPv4.parseCIDR(network))),
  );
}

async function serversOff(run: Run, disabled: readonly ServerState[]): Promise<Finding | undefined> {
  const [finding] = await unlessHolds(
    run,
    'server-off',
    'server',
    disabled.map(({ name }) => ({
      purpose: 'enable-server',
      subject: name,
      menu: serverStates.path,
      key: { name },
      after: { disabled: 'no' },
    })),
  );
  return finding && (await mayCutOff(run, disabled))
    ? { trouble: 'server-off-here', commands: finding.commands }
    : finding;
}

async function whyStopped(
  run: Run,
  servers: readonly ServerState[] | undefined,
  allowed: boolean,
): Promise<Finding | undefined> {
  if (servers && !allowed) return HOTSPOT_BLOCKED;
  if (servers?.some(({ state }) => state === 'running')) return undefined;
  const disabled = servers?.filter(({ state }) => state === 'disabled') ?? [];
  if (disabled.length > 0) return serversOff(run, disabled);
  if (servers?.length) return { trouble: 'server-invalid', commands: ['/ip hotspot print detail'] };

  // A minimal server has no hotspot servers to list either. Only a real router has packages.
  const installed = (await ifAvailable(packages.list(run)))?.filter(({ enabled }) => enabled);
  if (!installed?.[0]) return undefined;
  if (servers) return { trouble: 'no-server', commands: ['/ip hotspot setup'] };
  return installed.some(({ name }) => name === 'hotspot') ? undefined : noPackage(installed[0].version);
}

/** Whether the router runs a hotspot and may end its vouchers. Worst first; two small reads when all is well. */
export async function checkHotspot(run: Run): Promise<Finding[]> {
  const [servers, mode] = await Promise.all([ifAvailable(serverStates.list(run)), readDeviceMode(run)]);
  const stopped = await whyStopped(run, servers, mode.hotspot);
  return [
    stopped,
    mode.flagged ? FLAGGED : undefined,
    // One command allows both.
    mode.scheduler || stopped === HOTSPOT_BLOCKED ? undefined : SCHEDULER_BLOCKED,
  ].filter((finding) => finding !== undefined);
}
