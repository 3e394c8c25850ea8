import { readWallTime, writeWallTime, type DateStyle, type WallTime } from '@/routeros/values/wall-time';

/** The end of a voucher's validity, kept at the start of its comment. */
export interface Stamp {
  expiresAt: WallTime;
  style: DateStyle;
  /** What follows the stamp: a mode letter, the comment from before the first login, a note. */
  note: string;
}

const STAMP = /^([a-z]{3}\/\d\d\/\d{4}|\d{4}-\d\d-\d\d) (\d\d:\d\d:\d\d)(?: (.*))?$/is;
// Monitors take a comment for a stamp by its separators alone.
const STAMP_LIKE = /^(.{3}\/..\/|\d{4}-..-)/s;

/** `damaged` is shaped like a stamp but names no time, so it never expires. */
export function readStamp(comment: string): Stamp | 'damaged' | undefined {
  if (!STAMP_LIKE.test(comment)) return undefined;
  const [, date = '', time = '', note = ''] = STAMP.exec(comment) ?? [];
  const expiresAt = readWallTime(date, time);
  if (expiresAt === undefined) return 'damaged';
  return { expiresAt, style: date.includes('/') ? 'named' : 'iso', note };
}

export function writeStamp({ expiresAt, style, note }: Stamp): string {
  const stamp = writeWallTime(expiresAt, style);
  return note ? `${stamp} ${note}` : stamp;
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

/** The mark or the stamp, with Mikhmon's mode letter if it has one, and the operator's own text after it. */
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
