import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useRouterQuery } from '@/connection/use-router-query';
import { checkHotspot } from '@/hotspot/setup/check-hotspot';
import { checkLimits } from '@/hotspot/setup/check-limits';
import { checkNetwork } from '@/hotspot/setup/check-network';
import { checkTime } from '@/hotspot/setup/check-time';
import type { Finding } from '@/hotspot/setup/finding';

export const SETUP_KEY = ['setup'];

const CHECKS = { hotspot: checkHotspot, limits: checkLimits, network: checkNetwork, time: checkTime };
/** A router's set-up seldom changes, so it is never polled. */
const FRESH_SECONDS = 600;

/** Read behind whatever the operator is waiting for. Every screen shares the answer. */
export function useFindings(
  check: keyof typeof CHECKS,
  { freshSeconds = FRESH_SECONDS, enabled = true } = {},
): UseQueryResult<Finding[]> {
  const key = [...SETUP_KEY, check];
  // The operator may be back from the router's terminal.
  const awaitsHand = useQueryClient()
    .getQueryData<Finding[]>(key)
    ?.some(({ change }) => !change);
  return useRouterQuery({
    key,
    read: (run) => CHECKS[check]((command, options) => run(command, { ...options, priority: 'poll' })),
    freshSeconds: awaitsHand ? 0 : freshSeconds,
    enabled,
  });
}
