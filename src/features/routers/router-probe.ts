import { endpointOf } from '@/connection/handles/endpoint-of';
import { visitRouter } from '@/connection/handles/saved-handle';
import type { Lock } from '@/connection/lock/lock';
import { countSessions } from '@/hotspot/sessions/count';
import type { RouterClient } from '@/routeros/client';
import type { Run } from '@/routeros/command';
import { probeReachable } from '@/routeros/connection-test/probe';
import { failedWith } from '@/routeros/failure';
import { ifAvailable } from '@/routeros/menus/menu';
import { resource } from '@/routeros/menus/resource';
import { readPassword } from '@/storage/passwords';
import type { Storage } from '@/storage/storage';
import type { SavedRouter } from '@/storage/tables/routers';
import type { Reading, Trouble } from './reading';

export interface ProbeResult {
  status: 'online' | 'offline';
  reading?: Reading;
  /** The login that the probe holds, for readings that may take longer. */
  run?: Run;
}

/** Half of the usual wait, since other routers are waiting their turn. */
const PATIENCE_MS = 4000;

/** Probes routers until the signal aborts. Logins are kept until then, since each one writes to a router's log. */
export function createProbe(
  signal: AbortSignal,
  lock: Lock,
  storage: Storage,
): (router: SavedRouter, mayLogIn: boolean) => Promise<ProbeResult> {
  const clients = new Map<string, RouterClient>();
  signal.addEventListener('abort', () => clients.forEach((client) => client.close()));

  async function logIn(router: SavedRouter): Promise<RouterClient | undefined> {
    const password = await readPassword(router.passwordRef).catch(() => null);
    if (password === null || signal.aborted) return undefined;
    const client = visitRouter(router, password, lock, storage);
    clients.set(router.id, client);
    return client;
  }

  async function read(router: SavedRouter, client: RouterClient): Promise<Reading | undefined> {
    const run: Run = (command) => {
      const timer = setTimeout(() => client.close(), PATIENCE_MS);
      return client.run(command, { priority: 'poll' }).finally(() => clearTimeout(timer));
    };
    try {
      const { cpuLoad } = await resource.only(run);
      return { cpuLoad, users: (await ifAvailable(countSessions(run)))?.online };
    } catch (error) {
      client.close();
      clients.delete(router.id);
      const trouble = troubleIn(error);
      return trouble && { trouble };
    }
  }

  return async (router, mayLogIn) => {
    const kept = clients.get(router.id);
    const fresh = kept && (await read(router, kept));
    if (fresh) return { status: 'online', reading: fresh, run: clients.get(router.id)?.run };

    const knock = (): Promise<boolean> => probeReachable(endpointOf(router), signal);
    // One lost packet must not turn a working router red.
    const answers = (await knock()) || (router.lastStatus === 'online' && (await knock()));
    if (!answers) return { status: 'offline' };
    // On a strange network someone else may hold the address, so a clear-text login waits for a tap.
    const client = router.useHttps && mayLogIn && !kept ? await logIn(router) : undefined;
    const reading = client && (await read(router, client));
    return { status: 'online', reading, run: clients.get(router.id)?.run };
  };
}

function troubleIn(error: unknown): Trouble | undefined {
  if (failedWith(error, 'unauthorized', 'forbidden')) return 'login';
  if (failedWith(error, 'certificate')) return 'certificate';
  return failedWith(error, 'not-router') ? 'service' : undefined;
}
