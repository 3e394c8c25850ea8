import { randomId } from '@/platform/random';
import type { Run } from '@/routeros/command';
import { failedWith } from '@/routeros/failure';
import { readClock } from '@/routeros/menus/clock';
import { DAY } from '@/routeros/values/duration';
import { writeFlag } from '@/routeros/values/scalars';
import { clockWasSet } from '../../clock/reading';
import { MEMBER_MARK, writeMemberComment } from '../../comment/member';
import { dayOf } from '../../days';
import { cannotEnforce, type CannotEnforce } from '../../expiry/cannot-enforce';
import { runOnce } from '../../users/foreign-bytes';
import { KINDS } from '../logins';
import type { KindName } from '../logins/login-kind';
import { memberOf, type Member, type Rules } from '../member';
import { dueOn } from '../period';
import { rehearsalScript, TEST_MARK } from './script';

/** Every router has a profile of this name, for each kind. */
const PLAN = 'default';

interface Role {
  /** From the last day that is served. Two, so that midnight may fall during the test. */
  days: 2 | -2;
  before: Member['suspendedBy'];
  after: Member['suspendedBy'];
}

const ROLES: Record<string, Role> = {
  'hotspot-test-unpaid': { days: -2, before: undefined, after: 'router' },
  'hotspot-test-paid': { days: 2, before: undefined, after: undefined },
  'hotspot-test-wronged': { days: 2, before: 'router', after: undefined },
  'hotspot-test-held': { days: 2, before: 'operator', after: 'operator' },
};
const NAMES = Object.keys(ROLES);

/** Runs the script on throwaway logins, and leaves none behind. Undefined when it did its job. */
export async function testSuspension(
  run: Run,
  kind: KindName,
  rules: Rules,
): Promise<CannotEnforce | undefined> {
  const { logins, newArgs, script } = KINDS[kind];
  const now = await readClock(run);
  if (now === undefined) return cannotEnforce('self-test-failed');
  if (!clockWasSet(now)) return cannotEnforce('clock-wrong');

  async function add(name: string, { days, before }: Role): Promise<void> {
    const period = { ...dueOn(dayOf(now ?? 0) + (days - rules.graceDays) * DAY), after: '' };
    const moved = before === 'router' && script.canMove !== undefined && rules.latePlan !== '';
    const late = before === 'router' ? (moved ? PLAN : '') : undefined;
    const comment = writeMemberComment({ period, late, name, phone: '', note: '', older: '' });
    await logins.add(run, {
      ...newArgs,
      name,
      password: randomId(),
      profile: moved ? rules.latePlan : PLAN,
      comment: comment.replace(MEMBER_MARK, TEST_MARK),
      disabled: writeFlag(before !== undefined && !moved),
    });
  }
  async function wentRight(): Promise<boolean> {
    const rows = await logins.list(run, { name: NAMES }, { long: true });
    const right = rows.filter((row) => {
      const member = memberOf(kind, { ...row, comment: row.comment.replace(TEST_MARK, MEMBER_MARK) });
      return (
        member?.name === row.name && member.plan === PLAN && member.suspendedBy === ROLES[row.name]?.after
      );
    });
    return right.length === NAMES.length;
  }
  async function cleanUp(): Promise<void> {
    for (const { id } of await logins.list(run, { name: NAMES }, { long: true }))
      await logins.remove(run, id);
  }

  // An earlier test may have been cut off.
  await cleanUp();
  try {
    for (const [name, role] of Object.entries(ROLES)) await add(name, role);
    return (await runOnce(run, rehearsalScript(kind, rules), wentRight))
      ? undefined
      : cannotEnforce('self-test-failed');
  } catch (error) {
    if (!failedWith(error, 'refused', 'unsupported')) throw error;
    return cannotEnforce('self-test-failed', 'detail' in error.failure ? error.failure.detail : '');
  } finally {
    await cleanUp();
  }
}
