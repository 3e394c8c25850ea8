import { randomId } from '@/platform/random';
import { keepPassword, sweepPasswords } from './passwords';
import type { Storage } from './storage';
import { put } from './table';
import { routers, type SavedRouter } from './tables/routers';

/** A new password gets a new reference, so that a failed save leaves the old pair as it was. */
export async function saveRouter(
  storage: Storage,
  router: Omit<SavedRouter, 'passwordRef'>,
  password: string | undefined,
): Promise<void> {
  const place = { routerId: router.id };
  const keptRef = password === undefined ? storage.get(routers, place)?.passwordRef : undefined;
  const passwordRef = keptRef ?? `password.${randomId()}`;
  const saveRecord = (): Promise<void> => storage.save([put(routers, place, { ...router, passwordRef })]);
  if (password === undefined) return saveRecord();
  await keepPassword(passwordRef, password, saveRecord);
  // The router is saved; a sweep that fails now runs again at the next launch.
  await removeOrphanPasswords(storage).catch(() => undefined);
}

/** `lastSeenAt` is shown to the minute, and a write at every probe would wear the phone's flash. */
const SEEN_PRECISION_MS = 60_000;

export function noteRouterStatus(
  storage: Storage,
  routerId: string,
  status: 'online' | 'offline',
): Promise<void> {
  return storage.save(() => {
    const router = storage.get(routers, { routerId });
    if (!router) return [];
    const seenLongAgo = Date.now() - (router.lastSeenAt ?? 0) > SEEN_PRECISION_MS;
    if (status === router.lastStatus && !(status === 'online' && seenLongAgo)) return [];
    const seen = status === 'online' && { lastSeenAt: Date.now() };
    return [put(routers, { routerId }, { ...router, ...seen, lastStatus: status })];
  });
}

/** The records go in one step. If the password is left behind, the next launch removes it. */
export async function deleteRouter(storage: Storage, routerId: string): Promise<void> {
  await storage.removeRouter(routerId);
  await removeOrphanPasswords(storage);
}

export function removeOrphanPasswords(storage: Storage): Promise<void> {
  return sweepPasswords(() => storage.list(routers).map(({ passwordRef }) => passwordRef));
}
