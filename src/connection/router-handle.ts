import { QueryClient } from '@tanstack/react-query';
import type { RouterClient } from '@/routeros/client';
import type { Run } from '@/routeros/command';
import { RouterError } from '@/routeros/failure';
import type { Connection } from './connection';
import { HealthTracker } from './health';
import type { Lock } from './lock/lock';

/** One router's client and cache. It connects at its first command. */
export interface RouterHandle extends Pick<Connection, 'run' | 'health' | 'reconnect'> {
  queries: QueryClient;
  /** Undoes `close`, since React may end an effect and start it again. */
  reopen(): void;
  close(): void;
}

export function openRouter(connect: () => RouterClient, lock: Lock): RouterHandle {
  let client: RouterClient | undefined;
  let closed = false;
  const hangUp = (): void => {
    client?.close();
    client = undefined;
  };
  // Work that outlives its screen must not open a new connection.
  const run: Run = (command, options) =>
    lock.whenOpen(() =>
      closed
        ? Promise.reject(new RouterError({ kind: 'cancelled' }))
        : (client ??= connect()).run(command, options),
    );
  const queries = new QueryClient({
    // The router is often on a network without internet, and the next poll is the retry.
    defaultOptions: { queries: { networkMode: 'always', retry: false, gcTime: Infinity } },
  });
  return {
    run,
    queries,
    health: new HealthTracker(),
    async reconnect() {
      await queries.cancelQueries();
      hangUp();
      await queries.refetchQueries({ type: 'active' });
    },
    reopen() {
      closed = false;
    },
    close() {
      closed = true;
      hangUp();
    },
  };
}
