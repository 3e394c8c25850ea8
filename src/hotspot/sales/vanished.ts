import type { WallTime } from '@/routeros/values/wall-time';
import type { Books } from '../books/books';
import { undoDraft } from '../books/drafts';
import type { Draft } from '../books/entry';
import { recordEntries } from '../books/outbox';
import { prepaidId } from '../comment/origin';
import type { Money } from '../money';
import type { SalesCopy } from './copy';
import type { PhoneOnly } from './phone-only';
import { strikeDraft, strikeFinder } from './strikes';

/** A sale or a payment that left the router without being cleared. It counts here until it is struck out. */
export interface Vanished {
  at: WallTime;
  /** Its user, plan, member or seller. */
  name: string;
  amount: Money;
  /** The entry that would strike it out. */
  draft: Draft;
}

/** Newest first, without those that have been struck out since. */
export function vanishedMoney({ sales, entries }: PhoneOnly, books: Books): Vanished[] {
  const isStruck = strikeFinder(books);
  const logins = sales
    .filter((sale) => !prepaidId(sale.comment) && !isStruck(sale))
    .map((sale) => ({
      at: sale.at,
      name: sale.user,
      amount: sale.price,
      get draft(): Draft {
        return strikeDraft(sale);
      },
    }));
  const payments = entries.flatMap((entry): Vanished[] => {
    if (!('tender' in entry) || books.isUndone(entry.id)) return [];
    const name =
      entry.kind === 'counter' ? entry.plan : entry.kind === 'member' ? entry.member : entry.seller;
    return [{ at: entry.at, name, amount: entry.amount, draft: undoDraft(books, entry) }];
  });
  return [...logins, ...payments].sort((a, b) => b.at - a.at);
}

/** On every device that holds it. */
export async function strikeOut(salesCopy: SalesCopy, { draft }: Vanished): Promise<void> {
  await recordEntries(salesCopy, [draft]);
  await salesCopy.inTurn(() => salesCopy.keep([], { phoneOnly: Math.max(0, salesCopy.phoneOnly - 1) }));
}
