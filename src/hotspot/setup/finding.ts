import type { Run } from '@/routeros/command';
import { planChange, scriptOf, type Change } from './change';
import type { Wish } from './step';

/** With any of these, no customer can log in. */
const STOPPAGES = [
  'no-package',
  'hotspot-blocked',
  'no-server',
  'server-invalid',
  'server-off',
  'server-off-here',
] as const;

export type Trouble =
  (typeof STOPPAGES)[number] | 'flagged' | 'scheduler-blocked' | 'ipv6-open' | 'no-time' | 'fasttrack';

export interface Finding {
  trouble: Trouble;
  /** The fix, for the router's terminal. */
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
