import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, type ReactNode } from 'react';
import { noteRouterStatus } from '@/storage/saved-routers';
import type { SavedRouter } from '@/storage/tables/routers';
import { useStorage } from '@/ui/stored';
import { ConnectionContext, DEMO_ROUTER_ID } from './connection';
import type { Line } from './line';

interface Props {
  router: SavedRouter;
  /** Closed when the provider goes. */
  line: Line;
  children: ReactNode;
}

export function ConnectionProvider({ router, line, children }: Props): ReactNode {
  const storage = useStorage();
  useEffect(() => {
    line.reopen();
    return line.close;
  }, [line]);

  useEffect(() => {
    let noted: string | undefined;
    const note = (): void => {
      const kind = line.link.current().failure?.kind;
      const status = kind === 'offline' || kind === 'timeout' ? 'offline' : 'online';
      // Only a hint for the router list, which probes again anyway.
      if (status !== noted) noteRouterStatus(storage, router.id, status).catch(() => undefined);
      noted = status;
    };
    if (line.link.current().phase !== 'connecting') note();
    return line.link.subscribe(note);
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
