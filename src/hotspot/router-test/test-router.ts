import type { Quirks } from '@simulator/core';
import { failedWith } from '@/routeros/failure';
import { readPolicies } from '@/routeros/menus/access';
import { log } from '@/routeros/menus/log';
import { ifAvailable } from '@/routeros/menus/menu';
import { profiles } from '@/routeros/menus/profiles';
import { resource } from '@/routeros/menus/resource';
import type { RouterTarget } from '../router-target';
import { CHECKS } from './checks';
import { FILE_PROBES } from './files';
import { hotspotWordings } from './log-wording';
import { addUser, ROW_PROBES } from './row-probes';
import { SCRIPT_PROBES } from './script-probes';
import { SYSTEM_PROBES } from './system-probes';
import { addSweeper, NAME, testRows } from './throwaways';
import type { Account, Probes, Trial } from './trial';

/** `skipped`: the router or the account has no way to show it. */
export type Verdict = 'passed' | 'failed' | 'skipped';
export type Check = 'scheduler' | keyof typeof CHECKS;

/** Holds none of the router's own text but its version and model. */
export interface TestResult extends Pick<Account, 'protocol'> {
  version: string;
  board: string;
  checks: [Check, Verdict][];
  quirks: Partial<Quirks>;
  wordings: string[];
}

type OnProgress = (done: number, total: number) => void;

/** In this order: the rows' probes add namesakes of the user that the scripts look for. */
const PROBES: Probes = { ...SCRIPT_PROBES, ...SYSTEM_PROBES, ...FILE_PROBES, ...ROW_PROBES };

async function verdictOf(check: Promise<boolean | undefined>): Promise<Verdict> {
  try {
    const passed = await check;
    return passed === undefined ? 'skipped' : passed ? 'passed' : 'failed';
  } catch (error) {
    if (failedWith(error, 'unsupported', 'forbidden')) return 'skipped';
    if (failedWith(error, 'refused', 'not-found')) return 'failed';
    throw error;
  }
}

async function runTest(target: RouterTarget, account: Account, onProgress?: OnProgress): Promise<TestResult> {
  const { run } = target;
  const { version, boardName: board } = await resource.only(run);
  const policies = await ifAvailable(readPolicies(run, account.username));
  // Read first, since the test's own lines push older ones out.
  const wordings = hotspotWordings((await ifAvailable(log.list(run, undefined, { long: true }))) ?? []);

  const sweeper = await verdictOf(addSweeper(run, policies?.includes('ftp') ?? false).then(() => true));
  const checks: TestResult['checks'] = [['scheduler', sweeper]];
  const quirks: Partial<Quirks> = {};
  if (policies?.includes('write') && !policies.includes('policy') && sweeper !== 'failed')
    quirks.schedulerWithoutPolicyRight = sweeper === 'passed' ? 'allowed' : 'refused';

  const profileId = await profiles.add(run, { name: NAME });
  const trial: Trial = {
    ...target,
    ...account,
    version,
    policies,
    profileId,
    userId: await addUser(target, NAME),
  };
  const steps = [
    ...Object.entries(CHECKS).map(([name, check]) => async () => {
      checks.push([name as Check, await verdictOf(check(trial))]);
    }),
    ...Object.entries(PROBES).map(([name, probe]) => async () => {
      const found = await ifAvailable<unknown>(probe(trial));
      if (found !== undefined) Object.assign(quirks, { [name]: found });
    }),
  ];
  for (const [done, step] of steps.entries()) {
    onProgress?.(done, steps.length);
    await step();
  }
  return { version, board, protocol: account.protocol, checks, quirks, wordings };
}

/** Tries what the app assumes of a router, on throwaway rows. */
export function testRouter(
  target: RouterTarget,
  account: Account,
  onProgress?: OnProgress,
): Promise<TestResult> {
  return testRows.during(target, () => runTest(target, account, onProgress));
}
