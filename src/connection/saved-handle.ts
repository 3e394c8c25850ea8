import { readPassword } from '@/storage/passwords';
import type { SavedRouter } from '@/storage/tables/routers';
import type { Lock } from './lock/lock';
import { RESOURCE } from './router-data';
import { openRouter, type RouterHandle } from './router-handle';
import { clientFor, connectionKey } from './saved-client';
import { readAhead } from './use-router-query';

export function openSavedRouter(router: SavedRouter, password: string, lock: Lock): RouterHandle {
  return openRouter(() => clientFor(router, password), lock);
}

/** Until the router's screens take it over. */
let waiting: { key: string; handle: RouterHandle } | undefined;

/** Connects and asks for the first values at the tap on a router, so that the link works while its screens are built. */
export async function openAhead(router: SavedRouter, lock: Lock): Promise<void> {
  // The router's screens explain a password that is missing or cannot be read.
  const password = await readPassword(router.passwordRef).catch(() => null);
  const key = connectionKey(router);
  if (password === null || waiting?.key === key) return;
  waiting?.handle.close();
  const handle = openSavedRouter(router, password, lock);
  waiting = { key, handle };
  readAhead(handle, handle.queries, RESOURCE);
}

export function handleOpenedAhead(router: SavedRouter): RouterHandle | undefined {
  return waiting?.key === connectionKey(router) ? waiting.handle : undefined;
}

/** Called once a router's screens have their line. Any other that waits would have no owner, and is closed. */
export function claimOpenedAhead(taken: RouterHandle): void {
  if (waiting?.handle !== taken) waiting?.handle.close();
  waiting = undefined;
}
