import { grouped, type Books } from '../books/books';
import { fixedId } from '../books/checksum';
import type { Draft } from '../books/entry';
import { readsAlike, type Sale } from './sale';

/** Its card stays used: only the money goes. */
export function strikeDraft({ at, user, price }: Sale): Draft<'strike'> {
  return { kind: 'strike', id: fixedId('strike', at, user, price), soldAt: at, user, amount: price };
}

const strikesByTime = grouped('strike', ({ soldAt }) => String(soldAt));

export function strikeFinder(books: Books): (sale: Sale) => boolean {
  const strikes = strikesByTime(books);
  return ({ at, user, price }) =>
    strikes.size > 0 &&
    strikes.get(String(at))?.some((one) => one.amount === price && readsAlike(one.user, user)) === true;
}
