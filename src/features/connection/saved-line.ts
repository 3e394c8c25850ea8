import { readPassword } from '@/storage/passwords';
import type { SavedRouter } from '@/storage/tables/routers';
import type { Lock } from '../lock/lock';
import { openLine, type Line } from './line';
import { RESOURCE } from './router-data';
import { clientFor, connectionKey } from './saved-client';
import { readAhead } from './use-router-query';

export function openSavedLine(router: SavedRouter, password: string, lock: Lock): Line {
  return openLine(() => clientFor(router, password), lock);
}

/** Until the router's screens take it over. */
let waiting: { key: string; line: Line } | undefined;

/** Connects and asks for the first values at the tap on a router, so that the link works while its screens are built. */
export async function openAhead(router: SavedRouter, lock: Lock): Promise<void> {
  // The router's screens explain a password that is missing or cannot be read.
  const password = await readPassword(router.passwordRef).catch(() => null);
  const key = connectionKey(router);
  if (password === null || waiting?.key === key) return;
  waiting?.line.close();
  const line = openSavedLine(router, password, lock);
  waiting = { key, line };
  readAhead(line, line.queries, RESOURCE);
}

export function lineOpenedAhead(router: SavedRouter): Line | undefined {
  return waiting?.key === connectionKey(router) ? waiting.line : undefined;
}

/** Called once a router's screens have their line. Any other that waits would have no owner, and is closed. */
export function endHeadStart(taken: Line): void {
  if (waiting?.line !== taken) waiting?.line.close();
  waiting = undefined;
}
