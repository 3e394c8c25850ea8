import type { RouterClient } from '@/routeros/client';
import type { Run } from '@/routeros/command';
import type { Login } from '@/routeros/endpoint';
import { RouterError } from '@/routeros/failure';
import type { Storage } from '@/storage/storage';
import { put } from '@/storage/table';
import { routers, type SavedRouter } from '@/storage/tables/routers';

/** A saved router on this device, and the means to log in to it in other ways than the saved one. */
export interface Device {
  storage: Storage;
  routerId: string;
  open(router: SavedRouter, password: string): RouterClient;
}

export type Securing = NonNullable<SavedRouter['securing']>;

export function savedRouter({ storage, routerId }: Device): SavedRouter {
  const router = storage.get(routers, { routerId });
  if (!router) throw new RouterError({ kind: 'cancelled' });
  return router;
}

export function noteSecuring(device: Device, securing: Securing | undefined): Promise<void> {
  const { storage, routerId } = device;
  return storage.save(() => [put(routers, { routerId }, { ...savedRouter(device), securing })]);
}

/** Logs in to the saved router, as if it had these changes, for as long as the work takes. */
export function loggedIn<Result>(
  device: Device,
  changes: Partial<SavedRouter>,
  { username, password }: Login,
  work: (run: Run) => Promise<Result>,
): Promise<Result> {
  const client = device.open({ ...savedRouter(device), ...changes, username }, password);
  return work(client.run).finally(() => client.close());
}
