import type { LogEntry } from '@/routeros/menus/log';
import type { Storage } from '@/storage/storage';
import { put } from '@/storage/table';
import { watches, type WatchState } from '@/storage/tables/watches';
import { markOf } from './mark';

/** Alerts start after the entries that are `shown`, or else after the first look: never with the backlog. */
export function setWatch(
  storage: Storage,
  routerId: string,
  enabled: boolean,
  shown?: readonly LogEntry[],
): Promise<void> {
  const place = enabled && shown && { lastLog: markOf(shown.at(-1)) };
  return storage.save([put(watches, { routerId }, { enabled, ...place })]);
}

/** Does nothing once Watch is off, or its router is deleted. */
export function updateWatch(storage: Storage, routerId: string, changes: Partial<WatchState>): Promise<void> {
  return storage.save(() => {
    const state = storage.get(watches, { routerId });
    const next = state?.enabled && { ...state, ...changes };
    return next && JSON.stringify(next) !== JSON.stringify(state) ? [put(watches, { routerId }, next)] : [];
  });
}

/** Keeps Watch quiet about the outage and the restart that follow. */
export function noteRebootOrder(storage: Storage, routerId: string): Promise<void> {
  return updateWatch(storage, routerId, { rebootOrderedAt: Date.now() });
}
