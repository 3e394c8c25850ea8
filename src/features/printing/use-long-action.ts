import { useState } from 'react';
import { useAbortable } from '@/ui/hooks/use-abortable';
import { useAction, type ActionState } from '@/ui/hooks/use-action';
import type { Progress } from './progress';

export interface LongAction<Args extends unknown[]> extends ActionState<Args> {
  /** What the work last reported. */
  done: number;
  stop: () => void;
}

/** An action that reports its progress, and stops when asked or when its screen closes. */
export function useLongAction<Args extends unknown[]>(
  work: (progress: Progress, ...args: Args) => Promise<unknown>,
): LongAction<Args> {
  const running = useAbortable();
  const [done, report] = useState(0);
  const action = useAction((...args: Args) => work({ report, signal: running.begin() }, ...args));
  return { ...action, done, stop: running.stop };
}
