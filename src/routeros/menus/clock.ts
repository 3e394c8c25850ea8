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
