import type { SavedRouter } from '@/storage/tables/routers';
import { endpointOf } from './endpoint-of';

/** Changes with the address or the login, so that an edit leaves behind whatever came from the old ones. */
export function connectionKey(router: SavedRouter): string {
  return JSON.stringify([router.id, endpointOf(router), router.username, router.passwordRef]);
}
