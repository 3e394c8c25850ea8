import { readPassword } from '@/storage/passwords';
import type { Storage } from '@/storage/storage';
import type { SavedRouter } from '@/storage/tables/routers';
import type { Lock } from '../lock/lock';
import { RESOURCE } from '../router-data';
import { readAhead } from '../use-router-query';
import { connectionKey } from './connection-key';
import type { RouterHandle } from './router-handle';
import { savedHandle } from './saved-handle';

/** Until the router's screens take it over. */
let waiting: { key: string; handle: RouterHandle; release: () => void } | undefined;

/** Connects and asks for the first values at the tap on a router, so that the link works while its screens are built. */
export async function openAhead(router: SavedRouter, lock: Lock, storage: Storage): Promise<void> {
  // The router's screens explain a password that is missing or cannot be read.
  const password = await readPassword(router.passwordRef).catch(() => null);
  const key = connectionKey(router);
  if (password === null || waiting?.key === key) return;
  waiting?.release();
  const handle = savedHandle(router, password, lock, storage);
  waiting = { key, handle, release: handle.hold() };
  readAhead(handle, handle.queries, RESOURCE);
}

export function handleOpenedAhead(router: SavedRouter): RouterHandle | undefined {
  return waiting?.key === connectionKey(router) ? waiting.handle : undefined;
}

/** Called once a router's screens hold their handle. Any other that waits would have no owner, and hangs up. */
export function releaseOpenedAhead(): void {
  waiting?.release();
  waiting = undefined;
}
