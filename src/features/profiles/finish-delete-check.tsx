import { useEffect, type ReactNode } from 'react';
import { finishDeleteCheck } from '@/hotspot/profiles/delete-check';
import { useStorage } from '@/ui/stored';
import { useConnection, useLinkState } from '../connection/connection';

/** Each time the router answers again, removes the throwaway rows of a profile delete that was cut off. */
export function FinishDeleteCheck(): ReactNode {
  const { run, router } = useConnection();
  const storage = useStorage();
  const { phase, failure } = useLinkState();
  const answers = phase === 'connected' && !failure;
  useEffect(() => {
    // A failure keeps the reminder stored, for the next time.
    if (answers) finishDeleteCheck(run, storage, router.id).catch(() => undefined);
  }, [answers, run, storage, router.id]);
  return null;
}
