import type { Session } from '@/routeros/menus/sessions';
import type { HotspotUser } from '@/routeros/menus/users';
import type { Storage } from '@/storage/storage';
import { put } from '@/storage/table';
import { sightings } from '@/storage/tables/sightings';
import { batchOrigin, renewalTag } from '../comment/origin';
import type { Evidence } from './evidence';

const SAVE_EVERY_MS = 60_000;
/** Twice the sessions of the largest capped licence. */
const KEPT = 1000;

/** Remembers who is online, at most once a minute. */
export function noteOnline(storage: Storage, routerId: string, online: readonly Session[]): Promise<void> {
  return storage.save(() => {
    const at = Date.now();
    const earlier = storage.get(sightings, { routerId }) ?? [];
    if (online.length === 0 || Math.abs(at - (earlier[0]?.at ?? 0)) < SAVE_EVERY_MS) return [];
    const names = new Set(online.map(({ user }) => user));
    const all = [
      ...online.map(({ user, uptime }) => ({ user, at, online: uptime })),
      ...earlier.filter(({ user }) => !names.has(user)),
    ];
    return [put(sightings, { routerId }, all.slice(0, KEPT))];
  });
}

/**
 * Whether the phone has seen this very voucher online. A batch's codes are new names, but any other user may be
 * a later namesake, so it counts only if the router has restarted since. A renewal came after the sighting.
 */
export function wasSeenOnline(
  { name, comment }: Pick<HotspotUser, 'name' | 'comment'>,
  { sightings: seen, bootedAt }: Pick<Evidence, 'sightings' | 'bootedAt'>,
): boolean {
  const at = seen.get(name)?.at;
  if (at === undefined || renewalTag(comment)) return false;
  const origin = batchOrigin(comment);
  if (!origin) return bootedAt >= at;
  // Mikhmon's short codes come round again.
  return origin.maker === 'app' || at >= (origin.madeOn ?? 0) * 1000;
}
