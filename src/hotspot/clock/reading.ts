import type { Run } from '@/routeros/command';
import { clockSettings, readClock } from '@/routeros/menus/clock';
import { ifAvailable } from '@/routeros/menus/menu';
import { resource } from '@/routeros/menus/resource';
import { readTimeSource } from '@/routeros/menus/time-source';
import { MINUTE, HOUR } from '@/routeros/values/duration';
import { writeWallTime, type DateStyle, type WallTime } from '@/routeros/values/wall-time';

const YEAR_2000 = 946_684_800;
/** Seconds after a boot from which a clock is believed although nothing has confirmed it. */
export const CLOCK_WAIT = 6 * HOUR;
const TOLERANCE = 10 * MINUTE;

/** A router with no saved time starts in 1970. */
export const clockWasSet = (now: WallTime): boolean => now >= YEAR_2000;

export interface ClockReading {
  now: WallTime;
  bootedAt: WallTime;
  dateStyle: DateStyle;
  /** The phone's time in the router's zone. */
  phoneNow: WallTime;
  /** The scripts' own rule. Until it holds, they neither stamp nor end anything. */
  trusted: boolean;
  /**
   * `wrong` disagrees with the phone and nothing has set it; `differs` was set by a time service, so the
   * phone is the likelier culprit; `unconfirmed` agrees with the phone, but nothing keeps it right.
   */
  fault: 'wrong' | 'differs' | 'unconfirmed' | undefined;
}

/** Undefined where the router will not tell its time. `phoneTime` is in milliseconds. */
export async function examineClock(
  run: Run,
  uptime: number,
  phoneTime: number,
): Promise<ClockReading | undefined> {
  const [now, settings, source] = await Promise.all([
    readClock(run),
    ifAvailable(clockSettings.only(run)),
    readTimeSource(run),
  ]);
  if (now === undefined || !settings) return undefined;
  const phoneNow = Math.floor(phoneTime / 1000) + (settings.zoneOffset ?? 0);
  const apart =
    !clockWasSet(now) || (settings.zoneOffset !== undefined && Math.abs(phoneNow - now) > TOLERANCE);
  const wasSynchronised = source !== 'none' && clockWasSet(now);
  return {
    now,
    bootedAt: now - uptime,
    dateStyle: settings.dateStyle,
    phoneNow,
    trusted: wasSynchronised || (clockWasSet(now) && uptime >= CLOCK_WAIT),
    fault: wasSynchronised ? (apart ? 'differs' : undefined) : apart ? 'wrong' : 'unconfirmed',
  };
}

/** The router's time or, where that is wrong, the phone's in the router's zone. */
export async function readLikelyTime(run: Run): Promise<WallTime> {
  const clock = await examineClock(run, (await resource.only(run)).uptime, Date.now());
  if (!clock) return Math.floor(Date.now() / 1000);
  return clock.fault === 'wrong' ? clock.phoneNow : clock.now;
}

export async function setClock(run: Run, to: WallTime, style: DateStyle): Promise<void> {
  const [date = '', time = ''] = writeWallTime(to, style).split(' ');
  await run({ menu: clockSettings.path, verb: 'set', args: { date, time } });
}
