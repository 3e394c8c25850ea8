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

export function noteRouterStatus(
  storage: Storage,
  routerId: string,
  status: 'online' | 'offline',
): Promise<void> {
  return storage.save(() => {
    const router = storage.get(routers, { routerId });
    if (!router) return [];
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
