import type { Run } from '@/routeros/command';
import { readDeviceMode } from '@/routeros/menus/device-mode';
import { ifAvailable } from '@/routeros/menus/menu';
import { packages } from '@/routeros/menus/packages';
import { serverStates, type ServerState } from '@/routeros/menus/server-states';
import { versionAtLeast } from '@/routeros/values/scalars';
import { mayCutOff } from './cut-off';
import { FLAGGED, HOTSPOT_BLOCKED, SCHEDULER_BLOCKED } from './device-mode';
import { unlessHolds, type Finding } from './finding';
import { NAME_MARK } from './step';
import { listTimers } from './undo-timer';

function noPackage(version: string): Finding {
  const enable = '/system package enable hotspot';
  const commands = versionAtLeast(version, 7, 18)
    ? ['/system package update check-for-updates', enable, '/system package apply-changes']
    : [enable, '/system reboot'];
  return { trouble: 'no-package', commands };
}

/** A hotspot that starts cuts off everyone on its interface. */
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
  return finding &&
    (await mayCutOff(
      run,
      disabled.map(({ interfaceName }) => interfaceName),
    ))
    ? { trouble: 'server-off-here', commands: finding.commands }
    : finding;
}

async function whyStopped(
  run: Run,
  servers: readonly ServerState[] | undefined,
  allowed: boolean,
): Promise<Finding | undefined> {
  if (servers?.length && !allowed) return HOTSPOT_BLOCKED;
  const isOurs = servers?.some(({ name }) => name.startsWith(NAME_MARK));
  if (isOurs && (await ifAvailable(listTimers(run)))?.length) return { trouble: 'half-made', commands: [] };
  if (servers?.some(({ state }) => state === 'running')) return undefined;
  const disabled = servers?.filter(({ state }) => state === 'disabled') ?? [];
  if (disabled.length > 0) return serversOff(run, disabled);
  if (servers?.length) return { trouble: 'server-invalid', commands: ['/ip hotspot print detail'] };

  // A minimal server has no hotspot servers to list either. Only a real router has packages.
  const installed = (await ifAvailable(packages.list(run)))?.filter(({ enabled }) => enabled);
  if (!installed?.[0]) return undefined;
  if (servers) return { trouble: 'no-server', commands: [] };
  return installed.some(({ name }) => name === 'hotspot') ? undefined : noPackage(installed[0].version);
}

/** Whether the router runs a hotspot and may end its vouchers. Worst first; two small reads when all is well. */
export async function checkHotspot(run: Run): Promise<Finding[]> {
  const [servers, mode] = await Promise.all([ifAvailable(serverStates.list(run)), readDeviceMode(run)]);
  const stopped = await whyStopped(run, servers, mode.hotspot);
  // One command allows both.
  const blocked = mode.hotspot ? !mode.scheduler && SCHEDULER_BLOCKED : HOTSPOT_BLOCKED;
  return [...new Set([stopped, mode.flagged && FLAGGED, blocked])].filter((finding) => !!finding);
}
