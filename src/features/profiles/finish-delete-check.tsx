import { useEffect, type ReactNode } from 'react';
import { useHealth } from '@/connection/connection';
import { useRouterTarget } from '@/connection/use-router-target';
import { finishDeleteCheck } from '@/hotspot/profiles/delete-check';

/** Each time the router answers again, removes the throwaway rows of a profile delete that was cut off. */
export function FinishDeleteCheck(): ReactNode {
  const target = useRouterTarget();
  const { phase, failure } = useHealth((whole) => whole);
  const answers = phase === 'connected' && !failure;
  useEffect(() => {
    // A failure keeps the reminder stored, for the next time.
    if (answers) finishDeleteCheck(target).catch(() => undefined);
  }, [answers, target]);
  return null;
}
