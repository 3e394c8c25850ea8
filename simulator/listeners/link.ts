import type { Journal } from '../core/journal';

export interface Link {
  roundTripMs: number;
  bitsPerSecond: number;
}

/** What a router's work costs, in milliseconds. These are assumptions, not measurements. */
export interface Cost {
  rowWritten: number;
  fieldPrinted: number;
  rowPrinted: number;
}

export const FIELD_LINK: Link = { roundTripMs: 100, bitsPerSecond: 4_000_000 };

export const COSTS = {
  quick: { rowWritten: 3, fieldPrinted: 0.01, rowPrinted: 0 },
  slow: { rowWritten: 30, fieldPrinted: 0.1, rowPrinted: 0 },
  'small-board': { rowWritten: 30, fieldPrinted: 0, rowPrinted: 1 },
  'weak-board': { rowWritten: 200, fieldPrinted: 0, rowPrinted: 5 },
} satisfies Record<string, Cost>;

/** The cost of all the work in the journal so far. */
export function workMs(journal: Journal, cost: Cost | undefined): number {
  if (!cost) return 0;
  return (
    journal.rowsWritten * cost.rowWritten +
    journal.fieldsPrinted * cost.fieldPrinted +
    journal.rowsPrinted * cost.rowPrinted
  );
}

/** One direction of a link, whose bandwidth all connections share. */
export class Lane {
  private freeAt = 0;

  /** When bytes handed over now, or at `notBefore`, reach the other end. */
  arrival(link: Link, bytes: number, notBefore = 0): number {
    this.freeAt = Math.max(this.freeAt, performance.now()) + (bytes * 8000) / link.bitsPerSecond;
    return Math.max(this.freeAt, notBefore) + link.roundTripMs / 2;
  }
}
