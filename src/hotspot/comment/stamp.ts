import { readWallTime, writeWallTime, type DateStyle, type WallTime } from '@/routeros/values/wall-time';

/** Follows the stamp of a voucher that was ended, as `ended:10800s;` or `ended:10800s:00042;`. */
export interface Ending {
  /** The time limit that it had, in seconds. */
  timeLimit: number;
  /** Until the router has run for this many days in all, a wrong clock may be what ended it. */
  inDoubtUntil?: number;
}

/** The end of a voucher's validity, kept at the start of its comment. */
export interface Stamp {
  expiresAt: WallTime;
  style: DateStyle;
  /** What follows the stamp and our marks: a mode letter, the comment from before the first login, a note. */
  note: string;
  ending?: Ending;
}

export const ENDED_MARK = 'ended:';
/** The monitor's own, while it moves stamps after a jump of the clock. */
export const MOVED_MARK = 'clock:';
export const DOUBT_DIGITS = 5;
/** How a batch's or a renewal's comment starts. After a stamp, it makes the user a voucher on any profile. */
export const VOUCHER_NOTE = 'vc:|vc-|up-';

const STAMP = new RegExp(
  String.raw`^([a-z]{3}/\d\d/\d{4}|\d{4}-\d\d-\d\d) (\d\d:\d\d:\d\d)` +
    String.raw`(?: ${ENDED_MARK}(\d+)s(?::(\d+))?;)?(?: ${MOVED_MARK}\w+;)?(?: (.*))?$`,
  'is',
);
// Monitors take a comment for a stamp by its separators alone.
const STAMP_LIKE = /^(.{3}\/..\/|\d{4}-..-)/s;

/** `damaged` is shaped like a stamp but names no time, so it never expires. */
export function readStamp(comment: string): Stamp | 'damaged' | undefined {
  if (!STAMP_LIKE.test(comment)) return undefined;
  const [, date = '', time = '', limit, doubt, note = ''] = STAMP.exec(comment) ?? [];
  const expiresAt = readWallTime(date, time);
  if (expiresAt === undefined) return 'damaged';
  const stamp: Stamp = { expiresAt, style: date.includes('/') ? 'named' : 'iso', note };
  if (limit) stamp.ending = { timeLimit: Number(limit), inDoubtUntil: doubt ? Number(doubt) : undefined };
  return stamp;
}

function writeEnding({ timeLimit, inDoubtUntil }: Ending): string {
  const doubt = inDoubtUntil === undefined ? '' : `:${String(inDoubtUntil).padStart(DOUBT_DIGITS, '0')}`;
  return `${ENDED_MARK}${timeLimit}s${doubt};`;
}

/** The comment of a voucher that runs, unless an `ending` is given: one that was read with the stamp is left off. */
export function writeStamp({ expiresAt, style, note }: Stamp, ending?: Ending): string {
  return [writeWallTime(expiresAt, style), ending && writeEnding(ending), note].filter(Boolean).join(' ');
}

const STARTS_AS_VOUCHER = new RegExp(`^(${VOUCHER_NOTE})`);

/** Whether our hook wrote this stamp. It leaves a space after the stamp of an empty comment. */
export function endsOnAnyProfile(comment: string): boolean {
  const stamp = readStamp(comment);
  return (
    typeof stamp === 'object' &&
    (STARTS_AS_VOUCHER.test(stamp.note) || (!stamp.note && comment.endsWith(' ')))
  );
}

/** Takes the stamp's place on a plan without a validity. The scripts need it to be as long as one. */
export const COUNTED_MARK = 'first login counted:';

export const hasCountedMark = (comment: string): boolean => comment.startsWith(COUNTED_MARK);

/** The comment without its stamp or mark. */
export function noteOf(comment: string): string {
  if (hasCountedMark(comment)) return comment.slice(COUNTED_MARK.length).replace(/^ /, '');
  const stamp = readStamp(comment);
  return typeof stamp === 'object' ? stamp.note : comment;
}

/** `note` is the operator's own text. `stamp` is all that comes before it, to be written back and never shown. */
export function splitComment(comment: string): { stamp: string; note: string } {
  if (hasCountedMark(comment)) return { stamp: COUNTED_MARK, note: noteOf(comment) };
  if (typeof readStamp(comment) !== 'object') return { stamp: '', note: comment };
  const note = noteOf(comment).replace(/^[XN]( |$)/, '');
  return { stamp: comment.slice(0, comment.length - note.length).trimEnd(), note };
}

/** Whether a login with this comment starts the validity. Any other comment never expires. */
export function startsValidity(comment: string): boolean {
  return comment === '' || /^(vc|up)/.test(comment);
}
