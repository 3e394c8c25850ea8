import type { SavedRouter } from '@/storage/tables/routers';

/** What logging in to a router showed. It is not stored. */
export type Reading = { users: number | undefined; cpuLoad: number } | { trouble: Trouble };

export type Trouble = 'login' | 'certificate' | 'service';

const OVERLOADED_PERCENT = 90;

export function troubleOf(reading: Reading | undefined): Trouble | 'busy' | undefined {
  if (!reading) return undefined;
  if ('trouble' in reading) return reading.trouble;
  return reading.cpuLoad >= OVERLOADED_PERCENT ? 'busy' : undefined;
}

export function needsAttention(router: SavedRouter, reading: Reading | undefined): boolean {
  return router.lastStatus === 'offline' || troubleOf(reading) !== undefined;
}
