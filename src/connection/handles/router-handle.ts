import { QueryClient } from '@tanstack/react-query';
import type { RouterClient } from '@/routeros/client';
import type { Run } from '@/routeros/command';
import { RouterError } from '@/routeros/failure';
import type { Connection } from '../connection';
import { HealthTracker } from '../health';
import type { Lock } from '../lock/lock';
import { UserTable } from '../user-table';

/** The only way to a router: its client, its queue and its cache. It connects at its first command. */
export interface RouterHandle extends Pick<Connection, 'run' | 'health' | 'reconnect' | 'userTable'> {
  queries: QueryClient;
  /** Keeps it open until the result is called. It hangs up when the last holder lets go. */
  hold(): () => void;
}

export function openRouter(
  connect: () => RouterClient,
  lock: Lock,
  onHeld?: (held: boolean) => void,
): RouterHandle {
  let client: RouterClient | undefined;
  const holders = new Set<object>();
  let closed = false;
  const hangUp = (): void => {
    client?.close();
    client = undefined;
  };
  const countHolders = (): void => {
    closed = holders.size === 0;
    if (closed) hangUp();
    onHeld?.(!closed);
  };
  // Work that outlives its screen must not open a new connection.
  const send: Run = (command, options) =>
    lock.whenOpen(() =>
      closed
        ? Promise.reject(new RouterError({ kind: 'cancelled' }))
        : (client ??= connect()).run(command, options),
    );
  const queries = new QueryClient({
    // The router is often on a network without internet, and the next poll is the retry.
    defaultOptions: { queries: { networkMode: 'always', retry: false, gcTime: Infinity } },
  });
  const userTable = new UserTable(queries, send);
  return {
    run: userTable.run,
    userTable,
    queries,
    health: new HealthTracker(),
    async reconnect() {
      await queries.cancelQueries();
      hangUp();
      await queries.refetchQueries({ type: 'active' });
    },
    hold() {
      const holder = {};
      holders.add(holder);
      countHolders();
      return () => void (holders.delete(holder) && countHolders());
    },
  };
}
