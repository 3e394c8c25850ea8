import type { Run } from '@/routeros/command';
import { failedWith } from '@/routeros/failure';
import { profiles } from '@/routeros/menus/profiles';
import { awaitScriptEffect, storedScripts } from '@/routeros/menus/stored-scripts';
import { removeThrowaways, type Throwaway } from '@/routeros/menus/throwaways';
import { userDetails } from '@/routeros/menus/users';
import type { ClockReading } from '../clock/reading';
import { monitorScript } from '../scripts/monitor';
import { onLoginScript } from '../scripts/on-login';
import { digest } from '../scripts/seal';
import { cannotEnforce, type CannotEnforce } from './cannot-enforce';
import { NO_VALIDITY, PROFILE, rehearse, rehearsedRight, ROW_COMMENTS, TERMS, USER_NAMES } from './rehearsal';

const LOOKS = 10;

/** Changes whenever the text of a script that is tested does. */
export const testedScripts = (): string =>
  digest(onLoginScript(TERMS) + onLoginScript(NO_VALIDITY) + monitorScript());

export const SELF_TEST_ROWS: Throwaway[] = [
  { menu: userDetails.path, field: 'name', values: USER_NAMES },
  { menu: storedScripts.path, field: 'comment', values: ROW_COMMENTS },
  { menu: profiles.path, field: 'name', values: [PROFILE] },
];

const cleanUp = (run: Run): Promise<void> => removeThrowaways(run, SELF_TEST_ROWS);

/** Runs the scripts on throwaway users, and leaves nothing behind. Undefined when they did their job. */
export async function selfTest(run: Run, clock: ClockReading): Promise<CannotEnforce | undefined> {
  // An earlier test may have been cut off.
  await cleanUp(run);
  try {
    await rehearse(run, clock);
    const passed = await awaitScriptEffect(LOOKS, () => rehearsedRight(run, clock));
    return passed ? undefined : cannotEnforce('self-test-failed');
  } catch (error) {
    if (!failedWith(error, 'refused', 'unsupported')) throw error;
    return cannotEnforce('self-test-failed', 'detail' in error.failure ? error.failure.detail : '');
  } finally {
    await cleanUp(run);
  }
}
