import { router as navigation } from 'expo-router';
import { t } from 'i18next';
import { createContext, useContext, useSyncExternalStore } from 'react';
import type { Run } from '@/routeros/command';
import type { SavedRouter } from '@/storage/tables/routers';
import { showToast } from '@/ui/feedback/toast';
import { opensAtCounter, useCounterMode } from './counter-mode';
import type { HealthTracker, Health } from './health';
import type { UserTable } from './user-table';

export const DEMO_ROUTER_ID = 'demo';

/** The open router. Each has its own client and cache, so nothing can reach the wrong one. */
export interface Connection {
  router: SavedRouter;
  isDemo: boolean;
  run: Run;
  health: HealthTracker;
  userTable: UserTable;
  /** Drops the socket and reads everything in view again. */
  reconnect: () => Promise<void>;
  /** Closes the router until its password has been typed again. */
  askForPassword?: () => void;
}

export const ConnectionContext = createContext<Connection | undefined>(undefined);

export function useConnection(): Connection {
  const connection = useContext(ConnectionContext);
  if (!connection) throw new Error('No router is open');
  return connection;
}

/** Renders again only when the selected part changes. */
export function useHealth<Part>(select: (state: Health) => Part): Part {
  const { health: health } = useConnection();
  return useSyncExternalStore(health.subscribe, () => select(health.current()));
}

/** Parameters end up in a browser's history: pass ids, never codes or passwords. */
type Go = (page: string, params?: Record<string, string>) => void;

/** Opens the router's other screens by their path below it, such as `user/new`. A transition lets React pause. */
export function useGo(): Record<'push' | 'replace' | 'navigate', Go> {
  const { id } = useConnection().router;
  const atCounter = useCounterMode() !== undefined;
  const go =
    (how: 'push' | 'replace' | 'navigate'): Go =>
    (page, params) =>
      atCounter && !opensAtCounter(page)
        ? showToast(t('connection:ownerOnly'))
        : navigation[how]({ pathname: `/router/${id}/${page}`, params }, { inTransition: how !== 'replace' });
  return { push: go('push'), replace: go('replace'), navigate: go('navigate') };
}
