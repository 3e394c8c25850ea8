import { useEffect, useRef, useState } from 'react';
import { useAction, type ActionState } from '@/ui/use-action';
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
  const running = useRef<AbortController>(undefined);
  const [done, report] = useState(0);
  useEffect(() => () => running.current?.abort(), []);
  const action = useAction((...args: Args) => {
    running.current = new AbortController();
    return work({ report, signal: running.current.signal }, ...args);
  });
  return { ...action, done, stop: () => running.current?.abort() };
}
