import type { Run } from '@/routeros/command';
import { readClock } from '@/routeros/menus/clock';
import type { WallTime } from '@/routeros/values/wall-time';
import type { Storage } from '@/storage/storage';
import { put } from '@/storage/table';
import { clockOffsets } from '@/storage/tables/sales';
import { dayOf, EARLIEST_REAL_TIME } from './days';

const DRIFT_SECONDS = 30;

const phoneSeconds = (): number => Math.floor(Date.now() / 1000);

/** What the router's clock shows by its last reading. Only a router that never told falls back on the phone's. */
export function routerNow(offset: { seconds: number } | undefined): WallTime {
  return phoneSeconds() + (offset?.seconds ?? -60 * new Date().getTimezoneOffset());
}

export async function noteRouterClock(run: Run, storage: Storage, routerId: string): Promise<void> {
  const now = await readClock(run);
  // Money that is taken while it shows 1970 keeps its true date.
  if (now === undefined || now < EARLIEST_REAL_TIME) return;
  const offset = storage.get(clockOffsets, { routerId });
  const expected = routerNow(offset);
  if (offset && Math.abs(now - expected) <= DRIFT_SECONDS && dayOf(now) === dayOf(expected)) return;
  await storage.save([put(clockOffsets, { routerId }, { seconds: now - phoneSeconds() })]);
}
