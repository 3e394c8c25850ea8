import type { TimeSource } from '@/routeros/menus/time-source';
import type { WallTime } from '@/routeros/values/wall-time';
import { LIVE } from './scripts/edition';

const YEAR_2000 = 946_684_800;

/** A router with no saved time starts in 1970. */
export const clockWasSet = (now: WallTime): boolean => now >= YEAR_2000;

/** The scripts' own rule. Until it holds, they neither stamp nor end anything. */
export function scriptsTrustClock(now: WallTime, uptime: number, source: TimeSource): boolean {
  return clockWasSet(now) && (source !== 'none' || uptime >= LIVE.clockWait);
}
