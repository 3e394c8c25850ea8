import { type } from 'arktype';
import type { Run } from '../command';
import { readWallTime, type WallTime } from '../values/wall-time';
import { defineMenu, ifAvailable } from './menu';

const clock = defineMenu('/system/clock', type({ 'date?': 'string', 'time?': 'string' }), (row) =>
  readWallTime(row.date ?? '', row.time ?? ''),
);

/** Undefined where the router will not tell. The phone's clock is no substitute. */
export function readClock(run: Run): Promise<WallTime | undefined> {
  return ifAvailable(clock.only(run));
}

/** Seconds east of UTC: `+07:00`, or a count that wraps round 2^32 when it is negative. */
function readZoneOffset(text: string): number | undefined {
  if (/^-?\d+$/.test(text)) return Number(text) | 0;
  const parts = /^([+-]?)(\d\d):(\d\d)/.exec(text);
  return parts ? (parts[1] === '-' ? -60 : 60) * (Number(parts[2]) * 60 + Number(parts[3])) : undefined;
}

export const clockSettings = defineMenu(
  clock.path,
  type({ 'date?': 'string', 'gmt-offset?': 'string' }),
  (row) => ({
    dateStyle: row.date?.includes('/') ? ('named' as const) : ('iso' as const),
    zoneOffset: readZoneOffset(row['gmt-offset'] ?? ''),
  }),
);
