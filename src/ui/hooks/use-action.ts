import { useRef, useState } from 'react';

export interface ActionState<Args extends unknown[]> {
  /** Ignored while an earlier call is still running. */
  start: (...args: Args) => void;
  busy: boolean;
  /** Of the last call, until the next one starts or it is dismissed. */
  error: unknown;
  dismissError: () => void;
}

/** What a button needs around work that takes time and can fail. It is never repeated by itself. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
): ActionState<Args> {
  const running = useRef(false);
  const [state, setState] = useState<{ busy: boolean; error?: unknown }>({ busy: false });
  const start = (...args: Args): void => {
    if (running.current) return;
    running.current = true;
    setState({ busy: true });
    void work(...args)
      .then(
        () => setState({ busy: false }),
        (error: unknown) => setState({ busy: false, error }),
      )
      .finally(() => (running.current = false));
  };
  const dismissError = (): void => setState(({ busy }) => ({ busy }));
  return { start, busy: state.busy, error: state.error, dismissError };
}
