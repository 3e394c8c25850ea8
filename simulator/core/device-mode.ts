import type { Machine } from './machine';
import type { Row } from './table';
import { Trap } from './trap';

export interface ModeChoices {
  /** What differs from the mode's own settings, such as `hotspot` or `flagged`. */
  chosen: Row;
  /** An update that waits for someone at the router. */
  pending?: { values: Row; until: number; boots: number };
}

export function deviceModeOf({ options, modeChoices }: Machine): Row {
  const { deviceMode: mode = 'advanced', flagged = false } = options;
  return {
    mode,
    flagged: String(flagged),
    scheduler: String(mode !== 'home'),
    fetch: String(mode !== 'home'),
    hotspot: String(mode === 'advanced'),
    ...modeChoices.chosen,
  };
}

export const modeAllows = (machine: Machine, feature: 'hotspot' | 'scheduler'): boolean =>
  deviceModeOf(machine)[feature] === 'true';

/** A flagged router keeps running its scheduler entries, and lets them be disabled or removed. */
export function checkSchedulerSave(machine: Machine, addsOrEnables: boolean): void {
  if (!modeAllows(machine, 'scheduler')) throw new Trap('failure: not allowed by device-mode');
  if (addsOrEnables && deviceModeOf(machine).flagged === 'true') {
    throw new Trap(
      'failure: configuration flagged, check all router configuration for unauthorized changes and update device-mode',
    );
  }
}

/** A power cut confirms an update in time. An ordinary reboot has cancelled it. */
export function confirmModeUpdate({ modeChoices, elapsed, boots }: Machine): void {
  const { pending } = modeChoices;
  if (pending?.boots === boots && elapsed <= pending.until) Object.assign(modeChoices.chosen, pending.values);
  modeChoices.pending = undefined;
}
