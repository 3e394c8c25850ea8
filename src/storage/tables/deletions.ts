import { type } from 'arktype';
import { defineTable } from '../table';

export const voidReason = type("'voided' | 'returned' | 'spent'");

const deletion = type({
  /** Also that of its entry in the books, if it has one. */
  id: 'string',
  /** The phone's time, in milliseconds. */
  startedAt: 'number',
  announced: 'boolean',
  cards: type({ name: 'string', batch: 'string', why: voidReason }).array(),
});

/** Cards that were sent for removal, and that the books do not know to be gone yet. */
export type Deletion = typeof deletion.infer;

export const deletions = defineTable<Deletion>('deletions', deletion, { inBackups: false });
