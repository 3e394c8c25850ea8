import { useEffect, type ReactNode } from 'react';
import { useHealth } from '@/connection/connection';
import { useRouterTarget } from '@/connection/use-router-target';
import { finishDeletions } from '@/hotspot/batches/deletions';
import { finishDeleteCheck } from '@/hotspot/profiles/delete-check';
import { testRows } from '@/hotspot/router-test/throwaways';

/** Each time the router answers again, clears up after a profile delete, a test or a deletion that was cut off. */
export function TidyUp(): ReactNode {
  const target = useRouterTarget();
  const { phase, failure } = useHealth((whole) => whole);
  const answers = phase === 'connected' && !failure;
  useEffect(() => {
    // A failure keeps the reminder stored, for the next time.
    if (answers)
      for (const finish of [finishDeleteCheck, testRows.finish, finishDeletions])
        finish(target).catch(() => undefined);
  }, [answers, target]);
  return null;
}
