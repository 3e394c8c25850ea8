import { randomId } from '@/platform/random';
import type { Run } from '@/routeros/command';
import { failedWith } from '@/routeros/failure';
import { readClock } from '@/routeros/menus/clock';
import type { Menu } from '@/routeros/menus/menu';
import { profiles } from '@/routeros/menus/profiles';
import { awaitScriptEffect, storedScripts } from '@/routeros/menus/stored-scripts';
import { newUserArgs, userDetails } from '@/routeros/menus/users';
import { DAY, HOUR } from '@/routeros/values/duration';
import { quoted } from '@/routeros/values/script-text';
import { writeWallTime, type WallTime } from '@/routeros/values/wall-time';
import { COUNTED_MARK, readStamp } from '../comment/stamp';
import { NO_TERMS, type PlanTerms } from '../plan';
import { REHEARSAL } from '../scripts/edition';
import { orderHead } from '../scripts/first-login';
import { monitorScript } from '../scripts/monitor';
import { onLoginScript } from '../scripts/on-login';
import { digest } from '../scripts/seal';
import { EXPIRED_MARK } from '../voucher/ending';
import { cannotEnforce, type CannotEnforce } from './cannot-enforce';

// Long enough to cross a month's end on any day.
const TERMS: PlanTerms = { ...NO_TERMS, validity: 45 * DAY + HOUR, onExpiry: 'keep', lockToDevice: true };
const NO_VALIDITY: PlanTerms = { ...NO_TERMS, price: 1000 };
const PROFILE = 'Hotspot Monitor test';
const USERS = {
  hooked: 'hotspot-test-login',
  waiting: 'hotspot-test-waiting',
  overdue: 'hotspot-test-overdue',
  counted: 'hotspot-test-counted',
};
const NOTE = 'vc:test';
const DEVICE = '02:00:5E:00:53:01';
const RUNNER = 'hotspot-test-run';
const ROW_COMMENTS = [
  RUNNER,
  REHEARSAL.salesComment,
  ...Object.values(USERS).map((name) => REHEARSAL.tag + name),
  REHEARSAL.countingTag + USERS.counted,
];
const LOOKS = 10;

/** Changes whenever the text of a script that is tested does. */
export const testedScripts = (): string =>
  digest(onLoginScript(TERMS) + onLoginScript(NO_VALIDITY) + monitorScript());

async function cleanUp(run: Run): Promise<void> {
  const removeAll = async (
    menu: Menu<{ id: string }>,
    where: Record<string, string | string[]>,
  ): Promise<void> => {
    for (const { id } of await menu.list(run, where, { long: true })) await menu.remove(run, id);
  };
  await removeAll(userDetails, { name: Object.values(USERS) });
  await removeAll(storedScripts, { comment: ROW_COMMENTS });
  await removeAll(profiles, { name: PROFILE });
}

/** Runs a script with no more rights than the scheduler entry gets. */
async function runStored(run: Run, name: string, source: string): Promise<void> {
  const id = await storedScripts.add(run, {
    name: `${RUNNER}-${name}`,
    comment: RUNNER,
    source,
    policy: 'read,write',
  });
  await run({ menu: storedScripts.path, verb: 'run', ids: [id] }, { long: true });
}

async function rehearse(run: Run, now: WallTime): Promise<void> {
  const hook = onLoginScript(TERMS, REHEARSAL);
  await profiles.add(run, { name: PROFILE, 'on-login': hook });
  for (const name of Object.values(USERS)) {
    const comment = name === USERS.overdue ? writeWallTime(now - HOUR, 'iso') : NOTE;
    await userDetails.add(
      run,
      newUserArgs({ name, comment, password: randomId(), profile: PROFILE, disabled: true }),
    );
  }
  await storedScripts.add(run, {
    name: `${REHEARSAL.tag}${USERS.waiting}-|-${NOTE}-|-wait`,
    comment: REHEARSAL.tag + USERS.waiting,
    source: `${orderHead(TERMS.validity, true)}0`,
  });
  const login = (name: string): string =>
    `:local user ${quoted(name)};:local address 192.0.2.1;:local "mac-address" ${quoted(DEVICE)}`;
  await runStored(run, 'login', `${login(USERS.hooked)};${hook}`);
  await runStored(run, 'count', `${login(USERS.counted)};${onLoginScript(NO_VALIDITY, REHEARSAL)}`);
  await runStored(run, 'monitor', monitorScript(REHEARSAL));
}

async function resultIsRight(run: Run, startedAt: WallTime): Promise<boolean> {
  const found = await userDetails.list(run, { name: Object.values(USERS) }, { long: true });
  const sales = await storedScripts.list(run, { comment: REHEARSAL.salesComment }, { long: true });
  const now = (await readClock(run)) ?? startedAt;
  const user = (name: string) => found.find((each) => each.name === name);
  const wasSold = (name: string): boolean => {
    const stamp = readStamp(user(name)?.comment ?? '');
    if (typeof stamp !== 'object' || stamp.note !== NOTE || user(name)?.timeLimit !== 0) return false;
    const start = stamp.expiresAt - TERMS.validity;
    const record = `${writeWallTime(start, 'named').replace(' ', '-|-')}-|-${name}-|-0-|-`;
    return start >= startedAt && start <= now && sales.some((sale) => sale.name.startsWith(record));
  };
  return (
    wasSold(USERS.hooked) &&
    wasSold(USERS.waiting) &&
    user(USERS.counted)?.comment === `${COUNTED_MARK} ${NOTE}` &&
    sales.some(({ name }) => name.includes(`-|-${USERS.counted}-|-1-|-`)) &&
    sales.length === 3 &&
    user(USERS.hooked)?.macAddress === DEVICE &&
    user(USERS.overdue)?.timeLimit === EXPIRED_MARK
  );
}

/** Runs the scripts on throwaway users, and leaves nothing behind. Undefined when they did their job. */
export async function selfTest(run: Run, now: WallTime): Promise<CannotEnforce | undefined> {
  // An earlier test may have been cut off.
  await cleanUp(run);
  try {
    await rehearse(run, now);
    const passed = await awaitScriptEffect(LOOKS, () => resultIsRight(run, now));
    return passed ? undefined : cannotEnforce('self-test-failed');
  } catch (error) {
    if (!failedWith(error, 'refused', 'unsupported')) throw error;
    return cannotEnforce('self-test-failed', 'detail' in error.failure ? error.failure.detail : '');
  } finally {
    await cleanUp(run);
  }
}
