import { COUNTED_MARK, hasCountedMark, noteOf, readStamp } from '../stamp';

/** The mark or the stamp, with Mikhmon's mode letter if it has one, and the operator's own text after it. */
export function splitComment(comment: string): { stamp: string; note: string } {
  if (hasCountedMark(comment)) return { stamp: COUNTED_MARK, note: noteOf(comment) };
  if (typeof readStamp(comment) !== 'object') return { stamp: '', note: comment };
  const note = noteOf(comment).replace(/^[XN]( |$)/, '');
  return { stamp: comment.slice(0, comment.length - note.length).trimEnd(), note };
}
