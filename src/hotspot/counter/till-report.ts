import type { Books } from '../books/books';
import type { Till } from '../books/drafts';
import type { Entry, Tender } from '../books/entry';
import { tillState, type TillState } from '../figures/till';
import type { Total } from '../sales/sales-index';

export interface TillReport extends Omit<TillState, 'received'> {
  /** For `free`, what they would have cost. */
  byTender: Record<Tender, Total>;
  /** Payments of this till that were undone while it was open. They are in no other figure. */
  undone: Total;
  /** Who took the money, in the order of their first payments. */
  people: string[];
}

const totalOf = (paid: readonly { amount: number }[]): Total => ({
  count: paid.length,
  amount: paid.reduce((sum, { amount }) => sum + amount, 0),
});

export function tillReport(books: Books, till: Till): TillReport {
  const { received, ...cash } = tillState(books, till);
  const isOwn = ({ device, shift }: Entry): boolean => device === till.device && shift === till.shift;
  const undone = books.all('undo').flatMap((undo) => {
    const entry = books.get(undo.of);
    return entry && 'tender' in entry && isOwn(entry) && isOwn(undo) ? [entry] : [];
  });
  const paidBy = (way: Tender): Total => totalOf(received.filter(({ tender }) => tender === way));
  return {
    ...cash,
    byTender: { cash: paidBy('cash'), transfer: paidBy('transfer'), free: paidBy('free') },
    undone: totalOf(undone),
    people: [...new Set(received.map(({ by }) => by))].filter(Boolean),
  };
}
