import type { Machine } from '../machine';
import type { Command, Menu } from '../menu';
import { PACKAGES, SERVERS } from '../paths';
import { restart } from '../power';
import { rowAt } from '../rows';
import { Trap } from '../trap';

/** Without its package, nothing under `/ip/hotspot` answers. */
export function checkPackage(machine: Machine, menu: string): void {
  if (!menu.startsWith(SERVERS) || machine.options.hotspotPackage !== false) return;
  if (machine.table(PACKAGES).named('hotspot')[0]?.disabled === 'false') return;
  throw machine.quirks.missingPackage === 'no-menu'
    ? new Trap('no such command or directory (hotspot)', 'unknown')
    : new Trap('failure: package is not installed');
}

/** RouterOS 6 lists a package that is switched off. RouterOS 7 does so once it has asked MikroTik. */
export function listHotspotPackage(machine: Machine): void {
  const packages = machine.table(PACKAGES);
  if (machine.options.hotspotPackage === false && !packages.find('hotspot'))
    packages.add({ name: 'hotspot', version: machine.version, disabled: 'true' });
}

export function installScheduledPackages(machine: Machine): void {
  const packages = machine.table(PACKAGES);
  for (const row of packages.all())
    if (row.scheduled) packages.update(row, { scheduled: undefined, disabled: 'false' });
}

const enable: Command = {
  policy: 'write',
  parameters: ['.id', 'numbers'],
  run(machine, { args }) {
    const row = rowAt(machine, PACKAGES, args['.id'] ?? args.numbers ?? '');
    return void machine.table(PACKAGES).update(row, { scheduled: 'scheduled for enable' });
  },
};

const applyChanges: Command = {
  policy: 'reboot',
  parameters: [],
  run(machine) {
    installScheduledPackages(machine);
    return void restart(machine, true);
  },
};

export function packageMenus(machine: Machine): Record<string, Menu> {
  const check: Command = { policy: 'write', parameters: [], run: () => void listHotspotPackage(machine) };
  return {
    [PACKAGES]: {
      readOnly: ['name', 'version', 'disabled', 'scheduled'],
      commands: { enable, ...(machine.atLeast(7, 18) && { 'apply-changes': applyChanges }) },
    },
    [`${PACKAGES}/update`]: {
      record: () => ({ channel: 'stable', 'installed-version': machine.version }),
      commands: { 'check-for-updates': check },
    },
  };
}
