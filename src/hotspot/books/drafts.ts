import type { Books } from './books';
import { fixedId } from './checksum';
import type { Author, Draft, Entry } from './entry';

// Entries whose id or facts follow a rule. Any other is recorded as a plain object.

/** A till is one device's cash between two closings. */
export type Till = Pick<Author, 'device' | 'shift'>;

export const closingId = ({ device, shift }: Till): string => fixedId('till', device, shift);

export function cashIn(entry: Entry | undefined): number {
  return entry && 'tender' in entry && entry.tender === 'cash' ? entry.amount : 0;
}

export const undoId = ({ id }: Entry): string => fixedId('undo', id);

/** A till that was closed stays as it was counted, so cash taken in it is paid back from the present one. */
export function undoDraft(books: Books, entry: Entry): Draft<'undo'> & { id: string } {
  const refund = books.get(closingId(entry)) ? cashIn(entry) : 0;
  return { kind: 'undo', id: undoId(entry), of: entry.id, ...(refund > 0 && { refund }) };
}
