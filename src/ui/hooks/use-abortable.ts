import { useEffect, useRef } from 'react';

interface Abortable {
  /** Stops the work before it, and gives the signal for the next. */
  begin: () => AbortSignal;
  stop: () => void;
}

/** For one piece of work at a time, which ends when its screen is left. */
export function useAbortable(): Abortable {
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);
  const stop = (): void => running.current?.abort();
  return {
    stop,
    begin() {
      stop();
      running.current = new AbortController();
      return running.current.signal;
    },
  };
}
