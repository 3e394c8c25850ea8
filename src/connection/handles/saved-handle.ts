import { rememberingChanges } from '@/hotspot/backup/remember-changes';
import { createClient, type RouterClient } from '@/routeros/client';
import type { Run } from '@/routeros/command';
import type { Storage } from '@/storage/storage';
import type { SavedRouter } from '@/storage/tables/routers';
import type { Lock } from '../lock/lock';
import { connectionKey } from './connection-key';
import { endpointOf } from './endpoint-of';
import { openRouter, type RouterHandle } from './router-handle';

const held = new Map<RouterHandle, { key: string; password: string }>();

/** The handle that someone holds for this router and login, or else a new one. */
export function savedHandle(
  router: SavedRouter,
  password: string,
  lock: Lock,
  storage: Storage,
): RouterHandle {
  const key = connectionKey(router);
  for (const [handle, login] of held) if (login.key === key && login.password === password) return handle;
  const remembering = rememberingChanges(storage, router.id);
  const connect = (): RouterClient => {
    const client = createClient(endpointOf(router), { username: router.username, password });
    return { ...client, run: remembering(client.run) };
  };
  const handle = openRouter(
    connect,
    lock,
    (isHeld) => void (isHeld ? held.set(handle, { key, password }) : held.delete(handle)),
  );
  return handle;
}

/** For work outside a router's own screens. Closing it ends that work alone. */
export function visitRouter(
  router: SavedRouter,
  password: string,
  lock: Lock,
  storage: Storage,
): RouterClient {
  const handle = savedHandle(router, password, lock, storage);
  const release = handle.hold();
  const leaving = new AbortController();
  const run: Run = (command, options) => handle.run(command, { ...options, signal: leaving.signal });
  return {
    run,
    close() {
      leaving.abort();
      release();
    },
  };
}
