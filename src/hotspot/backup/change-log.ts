import type { Storage } from '@/storage/storage';
import { put } from '@/storage/table';
import {
  changePages,
  latestChanges,
  type LatestChanges,
  type UserChange,
} from '@/storage/tables/user-changes';

/** The newest page is written again with every change, so it is small. */
export const NAMES_PER_PAGE = 200;
export const MOST_PAGES = 250;
const SNAPSHOTS_KEPT = 20;

/** With its clock moved on. */
function nextLatest(storage: Storage, routerId: string): LatestChanges {
  const latest = storage.get(latestChanges, { routerId }) ?? {
    at: 0,
    snapshots: [],
    changes: [],
    nextPage: 0,
  };
  return { ...latest, at: Math.max(Date.now(), latest.at + 1) };
}

export function logChange(storage: Storage, routerId: string, change: Omit<UserChange, 'at'>): Promise<void> {
  return storage.save(() => {
    const latest = nextLatest(storage, routerId);
    const changes = [...latest.changes, { ...change, at: latest.at }];
    if (changes.flatMap(({ names }) => names).length < NAMES_PER_PAGE)
      return [put(latestChanges, { routerId }, { ...latest, changes })];
    const id = String(latest.nextPage);
    return [
      put(changePages, { routerId, id }, { id, changes }),
      put(
        latestChanges,
        { routerId },
        { ...latest, changes: [], nextPage: (latest.nextPage + 1) % MOST_PAGES },
      ),
    ];
  });
}

/** Resolves with an `at` above that of every change so far, and below that of every later one. */
export async function logSnapshot(storage: Storage, routerId: string): Promise<number> {
  let at = 0;
  await storage.save(() => {
    const latest = nextLatest(storage, routerId);
    ({ at } = latest);
    const snapshots = [...latest.snapshots, at].slice(-SNAPSHOTS_KEPT);
    return [put(latestChanges, { routerId }, { ...latest, snapshots })];
  });
  return at;
}

/** In no set order. */
export async function loggedChanges(storage: Storage, routerId: string): Promise<UserChange[]> {
  const pages = await storage.read(changePages, routerId);
  return [...pages, ...storage.list(latestChanges, routerId)].flatMap(({ changes }) => changes);
}
