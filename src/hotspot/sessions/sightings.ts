import type { Session } from '@/routeros/menus/sessions';
import type { Storage } from '@/storage/storage';
import { put } from '@/storage/table';
import { sightings } from '@/storage/tables/sightings';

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
