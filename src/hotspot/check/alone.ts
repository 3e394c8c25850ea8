import type { Run } from '@/routeros/command';
import { failedWith, outcomeUnknown } from '@/routeros/failure';
import { readClock } from '@/routeros/menus/clock';
import { ifAvailable } from '@/routeros/menus/menu';
import { storedScripts } from '@/routeros/menus/stored-scripts';
import type { WallTime } from '@/routeros/values/wall-time';
import { ALPHABETS, randomText } from '../batches/codes';

// A router cannot make a write conditional, but it refuses a second script of the same name. So a device claims
// a user with an empty script, and of two that try at once, one is told.

/** A claim this old was left by a device that lost its link. */
const STALE_SECONDS = 90;

/** Our own claims that are over, but may still be on the router. */
const abandoned = new Set<string>();

const isStale = (claim: string, now: WallTime): boolean =>
  abandoned.has(claim) || !(Math.abs(now - parseInt(claim)) < STALE_SECONDS);

/** The claim's row, which is absent where the router will keep none. Undefined when another device holds it. */
async function take(
  run: Run,
  name: string,
  claim: string,
  now: WallTime,
): Promise<{ id?: string } | undefined> {
  try {
    return { id: await storedScripts.add(run, { name, comment: claim, policy: 'read', source: '#' }) };
  } catch (error) {
    if (!outcomeUnknown(error) && !failedWith(error, 'refused', 'unsupported', 'forbidden', 'not-found'))
      throw error;
    const [held] = (await ifAvailable(storedScripts.list(run, { name }, { long: true }))) ?? [];
    if (!held && outcomeUnknown(error)) throw error;
    if (!held || held.comment === claim) return { id: held?.id };
    if (!isStale(held.comment, now)) return undefined;
    await storedScripts.remove(run, held.id);
    return take(run, name, claim, now);
  }
}

/** Does the work while no other device does such work on this user. Undefined, with nothing done, when one does. */
export async function alone<Result>(
  run: Run,
  userId: string,
  work: () => Promise<Result>,
): Promise<Result | undefined> {
  const now = await readClock(run);
  if (now === undefined) return work();
  const claim = `${now} ${randomText(ALPHABETS.mixed, 8)}`;
  let row: { id?: string } | undefined;
  try {
    row = await take(run, `hotspot-monitor-fixing-${userId.replace('*', '')}`, claim, now);
    return row && (await work());
  } finally {
    abandoned.add(claim);
    if (row?.id)
      await storedScripts.remove(run, row.id).then(
        () => abandoned.delete(claim),
        () => undefined,
      );
  }
}
