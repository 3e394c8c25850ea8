import type { Run } from '@/routeros/command';
import { MANGLE, readRules } from '@/routeros/menus/firewall';
import { ifAvailable } from '@/routeros/menus/menu';
import { runningInterfaces } from '@/routeros/menus/server-states';
import { planChange, type Change } from './change';
import { blockSharing, SHARING_COMMENT } from './guest-rules';

export interface Sharing {
  isBlocked: boolean;
  /** Turns it the other way. */
  flip: Change;
}

/** Null where no hotspot runs, or the router has no such rules. */
export async function readSharing(run: Run): Promise<Sharing | null> {
  const [names, rules] = await Promise.all([
    runningInterfaces(run),
    readRules(run, MANGLE, { comment: SHARING_COMMENT }),
  ]);
  const isBlocked = rules.some(({ active }) => active);
  const wishes = isBlocked
    ? rules.map(({ tests }) => ({ ...blockSharing(tests['out-interface'] ?? ''), after: undefined }))
    : names.map(blockSharing);
  const flip = await ifAvailable(planChange(run, 'sharing', wishes));
  return flip?.steps.length ? { isBlocked, flip: { ...flip, undoes: isBlocked } } : null;
}
