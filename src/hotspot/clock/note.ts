import type { Run } from '@/routeros/command';
import { ifAvailable } from '@/routeros/menus/menu';
import { readScriptSource, storedScripts } from '@/routeros/menus/stored-scripts';
import { DAY, MINUTE, WEEK } from '@/routeros/values/duration';
import type { WallTime } from '@/routeros/values/wall-time';

// The monitor's memory: one row of `/system script`, written on events only. Scripts have no negative numbers,
// so a signed one is stored as `ZERO` plus itself, and a moment as seconds since the year 0.

export const CLOCK_NOTE = 'hotspot-clock';
export const ZERO = 6_000_000_000;
const YEAR_1970 = 719_483 * DAY;
/** A smaller change is left to add up: the clock and the uptime are not read in the same instant. */
export const SMALLEST_JUMP = 2 * MINUTE;

/** Named as the script's variables. All are seconds, counts, or 0 and 1. */
const BLANK = {
  /** The clock less the uptime, which changes only when the clock jumps. */
  Base: 0,
  /** The uptime when the clock was first trusted in this boot, and at the last event. */
  Since: 0,
  Up: 0,
  /** The least that the router had run before this boot. */
  Ran: 0,
  /** The zone's offset plus a day. */
  Zone: 0,
  /** What the jumps of this boot add up to, changes of zone aside. */
  Drift: ZERO,
  /** A time service had confirmed the clock at the last event. */
  Sure: 0,
  /** The last boot's clock was confirmed and this one's was not, so older stamps are truer than the clock. */
  Unsure: 0,
  /** A restart has been seen, and the clock is not trusted yet. */
  Restarted: 0,
  /** The last jump worth telling the operator of. */
  JumpAt: 0,
  JumpBy: ZERO,
  /** The rest describes a move of the stamps, so that a later run can finish it. */
  Moving: 0,
  Moves: 0,
  MoveAt: 0,
  MoveBy: ZERO,
  /** Stamps from before this boot move by an amount of their own. They carry a mark, or else began before this. */
  MoveOldBy: ZERO,
  OldBefore: 0,
  OldAreMarked: 0,
  Reopens: 0,
};

export type ClockNote = typeof BLANK;
export const NOTE_FIELDS = Object.keys(BLANK) as (keyof ClockNote)[];
/** Added to each number, so that all have one width. */
export const PADDING = 1_000_000_000_000;

export function writeClockNote(values: Partial<ClockNote>): string {
  const note = { ...BLANK, ...values };
  return ['#', ...NOTE_FIELDS.map((field) => PADDING + note[field])].join(' ');
}

export async function readClockNote(run: Run): Promise<ClockNote | undefined> {
  const numbers = (await ifAvailable(readScriptSource(run, CLOCK_NOTE)))?.match(/\b1\d{12}\b/g);
  if (numbers?.length !== NOTE_FIELDS.length) return undefined;
  const entries = NOTE_FIELDS.map((field, index) => [field, Number(numbers[index]) - PADDING]);
  return Object.fromEntries(entries) as ClockNote;
}

export async function removeClockNote(run: Run): Promise<void> {
  for (const { id } of await storedScripts.list(run, { name: CLOCK_NOTE }, { long: true }))
    await storedScripts.remove(run, id);
}

/** What the monitor notes on first trusting a clock that shows `now`. */
export function firstNote(now: WallTime, uptime: number, zoneOffset = 0): Partial<ClockNote> {
  return { Base: YEAR_1970 + now - uptime, Since: uptime, Up: uptime, Zone: zoneOffset + DAY };
}

/** What the clock would show had it not jumped since the note. Undefined once the router has restarted. */
export function timeByUptime(note: ClockNote | undefined, uptime: number): WallTime | undefined {
  return note && !note.Restarted && uptime >= note.Up ? note.Base - YEAR_1970 + uptime : undefined;
}

/** Days that the router runs, beyond a voucher's whole validity, before an ending by the clock alone is final. */
export const DAYS_OF_DOUBT = 7;

export function inDoubtUntil(note: ClockNote | undefined, uptime: number, validity: number): number {
  return Math.floor(((note?.Ran ?? 0) + uptime + validity) / DAY) + DAYS_OF_DOUBT + 1;
}

export interface Jump {
  /** What the clock showed afterwards. */
  at: WallTime;
  /** Seconds, negative when it went back. */
  by: number;
}

/** The last jump that the monitor followed, for a week. */
export function recentJump(note: ClockNote | undefined, now: WallTime): Jump | undefined {
  const at = (note?.JumpAt ?? 0) - YEAR_1970;
  return note && now < at + WEEK ? { at, by: note.JumpBy - ZERO } : undefined;
}
