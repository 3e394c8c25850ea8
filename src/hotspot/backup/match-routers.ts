import type { Storage } from '@/storage/storage';
import { routers, type SavedRouter } from '@/storage/tables/routers';
import { valuesIn, type Backup } from './backup';

const plainName = ({ name }: SavedRouter): string => name.trim().toLowerCase();

/** An address alone proves nothing, since most sites keep the factory's. */
function looksTheSame(one: SavedRouter, other: SavedRouter): boolean {
  if (one.pinnedKey && one.pinnedKey === other.pinnedKey) return true;
  return one.host === other.host && plainName(one) === plainName(other);
}

/** By their ids in the backup: the routers that this phone has too, some perhaps typed in again by hand. */
export function matchRouters(storage: Storage, backup: Backup): Map<string, SavedRouter> {
  const backedUp = valuesIn(backup, routers);
  const unclaimed = new Set(storage.list(routers).filter(({ id }) => !backedUp.some((one) => one.id === id)));
  const matches = new Map<string, SavedRouter>();
  for (const router of backedUp) {
    const match =
      storage.get(routers, { routerId: router.id }) ??
      [...unclaimed].find((other) => looksTheSame(router, other));
    if (!match) continue;
    unclaimed.delete(match);
    matches.set(router.id, match);
  }
  return matches;
}
