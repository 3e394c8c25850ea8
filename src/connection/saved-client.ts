import { createClient, type RouterClient } from '@/routeros/client';
import type { Timing } from '@/routeros/wire/deadline';
import type { SavedRouter } from '@/storage/tables/routers';
import { endpointOf } from './endpoint-of';

export function clientFor(router: SavedRouter, password: string, timing?: Partial<Timing>): RouterClient {
  return createClient(endpointOf(router), { username: router.username, password }, timing);
}

/** Changes with the address or the login, so that an edit leaves behind whatever came from the old ones. */
export function connectionKey(router: SavedRouter): string {
  return JSON.stringify([router.id, endpointOf(router), router.username, router.passwordRef]);
}
