import type { Run } from '@/routeros/command';
import { planChange, scriptOf, type Change } from './change';
import type { Wish } from './step';

/** With any of these, no customer can log in. */
const STOPPAGES = [
  'no-package',
  'hotspot-blocked',
  'no-server',
  'half-made',
  'server-invalid',
  'server-off',
  'server-off-here',
] as const;

export type Trouble =
  | (typeof STOPPAGES)[number]
  | 'flagged'
  | 'scheduler-blocked'
  | 'ipv6-open'
  | 'no-time'
  | 'fasttrack'
  | 'no-internet'
  | 'router-open'
  | 'router-open-here'
  | 'network-open';

export interface Finding {
  trouble: Trouble;
  /** The fix, for the router's terminal, where there is one. */
  commands: string[];
  /** The same fix, where the app can make it. The others need someone at the router. */
  change?: Change;
}

export const stopsHotspot = ({ trouble }: Finding): boolean => STOPPAGES.some((each) => each === trouble);

/** A finding with its fix. None where the router already has all that is wished. */
export async function unlessHolds(
  run: Run,
  trouble: Trouble,
  job: Change['job'],
  wishes: readonly Wish[],
): Promise<Finding[]> {
  const change = await planChange(run, job, wishes);
  return change.steps.length > 0 ? [{ trouble, change, commands: scriptOf(change) }] : [];
}

/** Set up hotspot is the fix. A missing package hides whether the router has a hotspot, and set-up installs it. */
export const needsSetUp = ({ trouble }: Finding): boolean =>
  trouble === 'no-server' || trouble === 'half-made' || trouble === 'no-package';

/** What is looked at, and all that can be wrong with each. */
const CHECKS = {
  internet: ['no-internet'],
  clock: ['no-time'],
  mode: ['hotspot-blocked', 'scheduler-blocked', 'flagged'],
  package: ['no-package'],
  hotspot: STOPPAGES,
  guests: [...STOPPAGES, 'router-open', 'router-open-here', 'network-open'],
  speed: [...STOPPAGES, 'fasttrack'],
  ipv6: [...STOPPAGES, 'ipv6-open'],
} satisfies Record<string, readonly Trouble[]>;

export type Check = keyof typeof CHECKS;

export const passedChecks = (findings: readonly Finding[]): Check[] =>
  (Object.keys(CHECKS) as Check[]).filter(
    (check) => !findings.some(({ trouble }) => CHECKS[check].some((own) => own === trouble)),
  );
