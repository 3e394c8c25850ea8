import type { Run } from '@/routeros/command';
import { failedWith, outcomeUnknown } from '@/routeros/failure';
import { packages } from '@/routeros/menus/packages';
import { resource } from '@/routeros/menus/resource';
import { versionAtLeast } from '@/routeros/values/scalars';

/** The request may die with its connection, and REST ends one after a minute. So both end together. */
const BUTTON_SECONDS = 55;

export type Unblocking = 'restarting' | 'not-confirmed' | 'no-download';

async function untilRestart(request: Promise<unknown>): Promise<Unblocking> {
  await request.catch((error: unknown) => {
    if (!outcomeUnknown(error)) throw error;
  });
  return 'restarting';
}

/** Waits while someone presses the router's button or pulls its plug, and the router answers nothing else. */
export async function allowHotspot(run: Run): Promise<Unblocking> {
  const args = { hotspot: 'yes', scheduler: 'yes', 'activation-timeout': `${BUTTON_SECONDS}s` };
  try {
    return await untilRestart(run({ menu: '/system/device-mode', verb: 'update', args }, { long: true }));
  } catch (error) {
    if (failedWith(error, 'refused') && error.message.includes('canceled')) return 'not-confirmed';
    throw error;
  }
}

/** From 7.18 the router fetches the package from MikroTik. Before, it has it and has switched it off. */
export async function installHotspot(run: Run): Promise<Unblocking> {
  const fetches = versionAtLeast((await resource.only(run)).version, 7, 18);
  if (fetches) await run({ menu: '/system/package/update', verb: 'check-for-updates' }, { long: true });
  const [listed] = await run({
    menu: packages.path,
    verb: 'print',
    where: { name: 'hotspot' },
    fields: ['.id'],
  });
  if (!listed?.['.id']) return 'no-download';
  await run({ menu: packages.path, verb: 'enable', ids: [listed['.id']] });
  return untilRestart(
    fetches
      ? run({ menu: packages.path, verb: 'apply-changes' }, { long: true })
      : run({ menu: '/system', verb: 'reboot' }),
  );
}
