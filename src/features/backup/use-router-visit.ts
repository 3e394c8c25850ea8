import { useContext, useEffect, useState } from 'react';
import { visitRouter } from '@/connection/handles/saved-handle';
import { LockContext } from '@/connection/lock/lock-context';
import type { RouterTarget } from '@/hotspot/router-target';
import type { RouterClient } from '@/routeros/client';
import { RouterError } from '@/routeros/failure';
import { resource } from '@/routeros/menus/resource';
import { keepPassword, readPassword } from '@/storage/passwords';
import { routers } from '@/storage/tables/routers';
import { useStorage } from '@/ui/hooks/stored';

export class PasswordNeeded extends Error {}

type Visit = <Result>(
  routerId: string,
  work: (target: RouterTarget) => Promise<Result>,
  typedPassword?: string,
) => Promise<Result>;

/** Holds a router for one piece of work, and lets go when that ends or the screen is left. */
export function useRouterVisit(): Visit {
  const storage = useStorage();
  const lock = useContext(LockContext);
  const [clients] = useState(() => new Set<RouterClient>());
  useEffect(() => () => clients.forEach((client) => client.close()), [clients]);

  return async (routerId, work, typedPassword) => {
    const router = storage.get(routers, { routerId });
    if (!router) throw new RouterError({ kind: 'cancelled' });
    const password = typedPassword ?? (await readPassword(router.passwordRef));
    if (password === null) throw new PasswordNeeded();
    const client = visitRouter(router, password, lock, storage);
    clients.add(client);
    try {
      // One request first, since each refused login leaves an error in the router's log.
      await resource.only(client.run);
      if (typedPassword !== undefined) await keepPassword(router.passwordRef, typedPassword);
      return await work({ run: client.run, storage, routerId });
    } finally {
      client.close();
      clients.delete(client);
    }
  };
}
