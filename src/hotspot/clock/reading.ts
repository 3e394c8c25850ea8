import type { Run } from '@/routeros/command';
import { clockSettings, type ClockFace } from '@/routeros/menus/clock';
import { ifAvailable } from '@/routeros/menus/menu';
import { resource } from '@/routeros/menus/resource';
import { scheduler } from '@/routeros/menus/scheduler';
import { readTimeSource } from '@/routeros/menus/time-source';
import { DAY, HOUR, MINUTE } from '@/routeros/values/duration';
import type { DateStyle, WallTime } from '@/routeros/values/wall-time';
import { CLOCK_NOTE, readClockNote, SMALLEST_JUMP, timeByUptime, ZERO, type ClockNote } from './note';

const YEAR_2000 = 946_684_800;
/** Seconds after a boot from which a clock is believed although nothing has confirmed it. */
export const CLOCK_WAIT = 6 * HOUR;
/** Two clocks that are no further apart than this agree. */
export const TOLERANCE = 10 * MINUTE;
/** A clock that is ahead ends vouchers, so past this not even a time service is taken at its word. */
const FAR_AHEAD = 180 * DAY;

/** A router with no saved time starts in 1970. */
export const clockWasSet = (now: WallTime): boolean => now >= YEAR_2000;

/**
 * Why no date may be judged by a router's clock: it was never set, the phone disagrees and nothing speaks for the
 * router, or it has jumped and the monitor has yet to move the stamps.
 */
export type ClockDoubt = 'unset' | 'disputed' | 'jumped';

export interface ClockReading {
  now: WallTime;
  uptime: number;
  dateStyle: DateStyle;
  zoneOffset: number | undefined;
  /** The phone's time in the router's zone. */
  phoneNow: WallTime;
  agrees: boolean;
  /** A time service has set it since the last boot. */
  confirmed: boolean;
  /** The scripts' own rule. Until it holds, they neither stamp nor end anything. */
  trusted: boolean;
  /** What a running monitor remembers. */
  note: ClockNote | undefined;
  doubt: ClockDoubt | undefined;
}

const phoneOffset = (phoneTime: number): number => -60 * new Date(phoneTime).getTimezoneOffset();

/** A clock that was set by hand often shows the local time in the wrong zone, which does no harm. */
function agreesWithPhone({ now = 0, zoneOffset }: ClockFace, phoneTime: number): boolean {
  const shows = (offset: number): boolean => Math.abs(phoneTime / 1000 + offset - now) <= TOLERANCE;
  if (!clockWasSet(now)) return false;
  return zoneOffset === undefined || shows(zoneOffset) || shows(phoneOffset(phoneTime));
}

/** A note that no monitor keeps up says nothing about the clock. */
async function readLiveNote(run: Run): Promise<ClockNote | undefined> {
  const [note, entries = []] = await Promise.all([readClockNote(run), ifAvailable(scheduler.list(run))]);
  return entries.some(({ script, disabled }) => !disabled && script.includes(CLOCK_NOTE)) ? note : undefined;
}

function doubtOf(clock: Omit<ClockReading, 'doubt'>): ClockDoubt | undefined {
  const { now, note } = clock;
  if (!clockWasSet(now)) return 'unset';
  const expected = timeByUptime(note, clock.uptime);
  const unfollowed = expected !== undefined && Math.abs(now - expected) >= SMALLEST_JUMP;
  const hasJumped = unfollowed || Math.abs((note?.Drift ?? ZERO) - ZERO) > TOLERANCE;
  const unseenSinceBoot = note !== undefined && expected === undefined;
  const speaksForItself =
    clock.confirmed && !hasJumped && !unseenSinceBoot && now < clock.phoneNow + FAR_AHEAD;
  if (!clock.agrees && !speaksForItself) return 'disputed';
  // A restart undoes the last boot's jumps, and the monitor's first run then moves the stamps back.
  const moveIsDue = unseenSinceBoot && (hasJumped || note.Zone !== (clock.zoneOffset ?? 0) + DAY);
  return clock.trusted && (unfollowed || moveIsDue || note?.Moving === 1) ? 'jumped' : undefined;
}

/** Undefined where the router will not tell its time. `phoneTime` is in milliseconds. */
export async function examineClock(run: Run, phoneTime = Date.now()): Promise<ClockReading | undefined> {
  const [face, { uptime }, source, note] = await Promise.all([
    ifAvailable(clockSettings.only(run)),
    resource.only(run),
    readTimeSource(run),
    readLiveNote(run),
  ]);
  if (face?.now === undefined) return undefined;
  const { now, dateStyle, zoneOffset } = face;
  const confirmed = source !== 'none' && clockWasSet(now);
  const clock = {
    now,
    uptime,
    dateStyle,
    zoneOffset,
    phoneNow: Math.floor(phoneTime / 1000) + (zoneOffset ?? 0),
    agrees: agreesWithPhone(face, phoneTime),
    confirmed,
    trusted: confirmed || (clockWasSet(now) && uptime >= CLOCK_WAIT),
    note,
  };
  return { ...clock, doubt: doubtOf(clock) };
}

/** The one answer to whether a stamp may be judged, and by what time. */
export interface RouterTime {
  /** Undefined where the router will not tell its time, or its clock is in doubt. */
  now: WallTime | undefined;
  clockDoubt: ClockDoubt | undefined;
}

export function timeOf(clock: ClockReading | undefined): RouterTime {
  return { now: clock?.doubt ? undefined : clock?.now, clockDoubt: clock?.doubt };
}

/** For whatever deletes, ends or leaves out a voucher. */
export async function readRouterTime(run: Run): Promise<RouterTime> {
  return timeOf(await examineClock(run));
}

/** For a screen: one request while the phone agrees. It misses only a change of zone within the last minute. */
export async function glanceAtRouterTime(run: Run): Promise<RouterTime> {
  const face = await ifAvailable(clockSettings.only(run));
  if (face?.now === undefined || agreesWithPhone(face, Date.now()))
    return { now: face?.now, clockDoubt: undefined };
  return readRouterTime(run);
}

/** The time to write on the router's behalf: its own or, where it keeps none that it trusts, the phone's. */
export async function readLikelyTime(run: Run): Promise<WallTime> {
  const clock = await examineClock(run);
  if (!clock) return Math.floor(Date.now() / 1000);
  return clock.agrees || clock.trusted ? clock.now : clock.phoneNow;
}

/** For users that come from another router, whose stamps no monitor here has followed: a time that has come by both clocks. */
export function sureTimeOf({ now }: RouterTime): WallTime | undefined {
  return now === undefined ? undefined : Math.min(now, Date.now() / 1000 + phoneOffset(Date.now()));
}
