import type { Books } from '../books/books';
import { cashIn, closingId, type Till } from '../books/drafts';
import type { Entry } from '../books/entry';
import { deskChange, deskOf, entryChanges, signed, type BooksPlace } from '../books/outbox';
import type { Money } from '../money';

/** What passed through one device between two closings. Printed cards never do. */
export interface TillState {
  /** Left in the drawer by the closing before. */
  float: Money;
  /** Counter sales, renewals, and members' and sellers' payments, in any tender, oldest first. */
  received: Entry<'counter' | 'member' | 'settlement'>[];
  /** Cash paid back for what an earlier till took. */
  refunds: Money;
  /** The cash that should be in the drawer. */
  expected: Money;
}

export function tillState(books: Books, till: Till): TillState {
  const isOwn = ({ device, shift }: Till): boolean => device === till.device && shift === till.shift;
  const refunded = books.all('undo').filter(({ refund }) => refund !== undefined);
  const received = [
    ...books.all('counter').filter(isOwn),
    ...books.all('member').filter(isOwn),
    ...books.all('settlement').filter(isOwn),
    // Their cash was here when this till was closed.
    ...refunded.flatMap(({ of }) => {
      const entry = books.get(of);
      return entry && 'tender' in entry && isOwn(entry) ? [entry] : [];
    }),
  ].sort((a, b) => a.at - b.at);
  const before = books.get(closingId({ ...till, shift: till.shift - 1 }));
  const float = before?.kind === 'till' ? before.float : 0;
  const refunds = refunded.filter(isOwn).reduce((sum, { refund = 0 }) => sum + refund, 0);
  const expected = received.reduce((sum, entry) => sum + cashIn(entry), float - refunds);
  return { float, received, refunds, expected };
}

/** Records the count and opens this device's next till, in one save. Pass the books as they are when it is called. */
export async function closeTill(
  place: BooksPlace,
  books: Books,
  cash: Pick<Entry<'till'>, 'counted' | 'float'>,
): Promise<Entry<'till'>> {
  let closing: Entry | undefined;
  await place.storage.save(() => {
    const desk = deskOf(place);
    const { expected } = tillState(books, desk);
    closing = signed(place, { kind: 'till', id: closingId(desk), expected, ...cash }, desk);
    return [...entryChanges(place, [closing], desk), deskChange(place, { ...desk, shift: desk.shift + 1 })];
  });
  return closing as Entry<'till'>;
}
