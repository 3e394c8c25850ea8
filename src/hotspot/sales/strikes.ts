import { grouped, type Books } from '../books/books';
import { fixedId } from '../books/checksum';
import type { Draft } from '../books/entry';
import { readsAlike, type Sale } from './sale';

export const strikeId = ({ at, user, price }: Sale): string => fixedId('strike', at, user, price);

/** Its card stays used: only the money goes. */
export function strikeDraft(sale: Sale): Draft<'strike'> {
  return { kind: 'strike', id: strikeId(sale), soldAt: sale.at, user: sale.user, amount: sale.price };
}

const strikesByTime = grouped('strike', ({ soldAt }) => String(soldAt));

export function strikeFinder(books: Books): (sale: Sale) => boolean {
  const strikes = strikesByTime(books);
  return ({ at, user, price }) =>
    strikes.size > 0 &&
    strikes.get(String(at))?.some((one) => one.amount === price && readsAlike(one.user, user)) === true;
}
