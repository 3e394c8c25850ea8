import { type } from 'arktype';
import type { Run } from '../command';
import { readFlag } from '../values/scalars';
import { defineMenu, ifAvailable } from './menu';

export interface DeviceMode {
  hotspot: boolean;
  scheduler: boolean;
  /** The router has found signs of a break-in. Its scheduler entries run on, but it takes no new one. */
  flagged: boolean;
}

// Before 7.17 a router lists only the features that differ from its mode.
const deviceMode = defineMenu(
  '/system/device-mode',
  type({ 'mode?': 'string', 'hotspot?': 'string', 'scheduler?': 'string', 'flagged?': 'string' }),
  ({ mode, hotspot, scheduler, flagged }): DeviceMode => ({
    hotspot: hotspot ? readFlag(hotspot) : mode !== 'home' && mode !== 'basic',
    scheduler: scheduler ? readFlag(scheduler) : mode !== 'home',
    flagged: readFlag(flagged),
  }),
);

/** A router that has no device mode allows everything. */
export async function readDeviceMode(run: Run): Promise<DeviceMode> {
  return (await ifAvailable(deviceMode.only(run))) ?? deviceMode.parse({});
}
