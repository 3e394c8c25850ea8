import { type } from 'arktype';
import type { Run } from '../command';
import { readWallTime, type DateStyle, type WallTime } from '../values/wall-time';
import { defineMenu, ifAvailable } from './menu';

/** Seconds east of UTC: `+07:00`, or a count that wraps round 2^32 when it is negative. */
function readZoneOffset(text: string): number | undefined {
  if (/^-?\d+$/.test(text)) return Number(text) | 0;
  const parts = /^([+-]?)(\d\d):(\d\d)/.exec(text);
  return parts ? (parts[1] === '-' ? -60 : 60) * (Number(parts[2]) * 60 + Number(parts[3])) : undefined;
}

export interface ClockFace {
  now: WallTime | undefined;
  dateStyle: DateStyle;
  zoneOffset: number | undefined;
}

export const clockSettings = defineMenu(
  '/system/clock',
  type({ 'date?': 'string', 'time?': 'string', 'gmt-offset?': 'string' }),
  (row): ClockFace => ({
    now: readWallTime(row.date ?? '', row.time ?? ''),
    dateStyle: row.date?.includes('/') ? 'named' : 'iso',
    zoneOffset: readZoneOffset(row['gmt-offset'] ?? ''),
  }),
);

/** What the clock shows, right or wrong. Undefined where the router will not tell. */
export async function readClock(run: Run): Promise<WallTime | undefined> {
  return (await ifAvailable(clockSettings.only(run)))?.now;
}
