import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import type { RouterClient } from '@/routeros/client';
import type { Run } from '@/routeros/command';
import { RouterError } from '@/routeros/failure';
import { noteRouterStatus } from '@/storage/saved-routers';
import type { SavedRouter } from '@/storage/tables/routers';
import { useStorage } from '@/ui/stored';
import type { Lock } from '../lock/lock';
import { LockContext } from '../lock/lock-context';
import { ConnectionContext, DEMO_ROUTER_ID } from './connection';
import { LinkMonitor } from './link-state';

function openLine(connect: () => RouterClient, lock: Lock) {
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
    link: new LinkMonitor(),
    async reconnect(): Promise<void> {
      await queries.cancelQueries();
      hangUp();
      await queries.refetchQueries({ type: 'active' });
    },
    hold(): () => void {
      closed = false;
      return () => {
        closed = true;
        hangUp();
      };
    },
  };
}

interface Props {
  router: SavedRouter;
  /** Read once: give the provider a new key when the address or the login changes. */
  connect: () => RouterClient;
  children: ReactNode;
}

export function ConnectionProvider({ router, connect, children }: Props): ReactNode {
  const storage = useStorage();
  const lock = useContext(LockContext);
  const [line] = useState(() => openLine(connect, lock));
  useEffect(() => line.hold(), [line]);

  useEffect(() => {
    let noted: string | undefined;
    return line.link.subscribe(() => {
      const kind = line.link.current().failure?.kind;
      const status = kind === 'offline' || kind === 'timeout' ? 'offline' : 'online';
      // Only a hint for the router list, which probes again anyway.
      if (status !== noted) noteRouterStatus(storage, router.id, status).catch(() => undefined);
      noted = status;
    });
  }, [line, storage, router.id]);

  const connection = useMemo(
    () => ({
      router,
      isDemo: router.id === DEMO_ROUTER_ID,
      run: line.run,
      link: line.link,
      reconnect: line.reconnect,
    }),
    [router, line],
  );
  return (
    <QueryClientProvider client={line.queries}>
      <ConnectionContext value={connection}>{children}</ConnectionContext>
    </QueryClientProvider>
  );
}
