import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, type ReactNode } from 'react';
import { noteRouterStatus } from '@/storage/saved-routers';
import type { SavedRouter } from '@/storage/tables/routers';
import { useStorage } from '@/ui/hooks/stored';
import { ConnectionContext, DEMO_ROUTER_ID, type Connection } from './connection';
import type { RouterHandle } from './handles/router-handle';

interface Props extends Pick<Connection, 'askForPassword'> {
  router: SavedRouter;
  /** Held until the provider goes. */
  handle: RouterHandle;
  children: ReactNode;
}

export function ConnectionProvider({ router, handle, askForPassword, children }: Props): ReactNode {
  const storage = useStorage();
  useEffect(() => handle.hold(), [handle]);

  useEffect(() => {
    let noted: string | undefined;
    const note = (): void => {
      const kind = handle.health.current().failure?.kind;
      const status = kind === 'offline' || kind === 'timeout' ? 'offline' : 'online';
      // Only a hint for the router list, which probes again anyway.
      if (status !== noted) noteRouterStatus(storage, router.id, status).catch(() => undefined);
      noted = status;
    };
    if (handle.health.current().phase !== 'connecting') note();
    return handle.health.subscribe(note);
  }, [handle, storage, router.id]);

  const connection = useMemo(
    () => ({
      router,
      isDemo: router.id === DEMO_ROUTER_ID,
      run: handle.run,
      health: handle.health,
      userTable: handle.userTable,
      reconnect: handle.reconnect,
      askForPassword,
    }),
    [router, handle, askForPassword],
  );
  return (
    <QueryClientProvider client={handle.queries}>
      <ConnectionContext value={connection}>{children}</ConnectionContext>
    </QueryClientProvider>
  );
}
