import type { Run } from '@/routeros/command';
import { hungUp } from '@/routeros/failure';
import { resource } from '@/routeros/menus/resource';

/** Resolves once the router has taken the order. It is never sent twice. */
export async function reboot(run: Run): Promise<void> {
  // A dead connection must show itself here, or it would pass for the router going down.
  await resource.only(run);
  try {
    await run({ menu: '/system', verb: 'reboot' });
  } catch (error) {
    // A router may go down before its reply has left.
    if (!hungUp(error)) throw error;
  }
}
