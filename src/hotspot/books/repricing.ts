import type { WallTime } from '@/routeros/values/wall-time';
import type { Money } from '../money';
import { grouped, type Books } from './books';
import { batchesIn, type BatchTerms } from './cards';
import type { Draft } from './entry';

type Prices = Pick<BatchTerms, 'price' | 'sellingPrice'>;

const repricings = grouped('reprice', ({ batch }) => batch);
const counts = grouped('count', ({ batch }) => batch);

/** For batches whose unsold cards are about to get these prices. One that the books do not know is charged by its records. */
export function repriceDrafts(
  books: Books,
  batches: readonly string[],
  { price, sellingPrice }: Prices,
  now: WallTime,
): Draft<'reprice'>[] {
  return batches.flatMap((batch) => {
    const earlier = repricings(books).get(batch)?.at(-1);
    const before = earlier ?? batchesIn(books).get(batch);
    if (!before || (before.price === price && before.sellingPrice === sellingPrice)) return [];
    // Later than the one that it follows, whatever the clock said then.
    return [{ kind: 'reprice', at: Math.max(now, (earlier?.at ?? 0) + 1), batch, price, sellingPrice }];
  });
}

/**
 * The prices of a batch's card, by its place in the order of selling (from 0) and its first login, if it has had one.
 * A card that a count found gone before that was sold by then, so no later price reopens what was settled.
 */
export function cardPrices(
  books: Books,
  terms: BatchTerms,
): (place: number, login?: { at: WallTime; price: Money }) => Prices {
  const later = repricings(books).get(terms.batch);
  if (!later) return () => terms;
  const history = [{ ...terms, at: -Infinity }, ...later];
  const counted = counts(books).get(terms.batch) ?? [];
  return (place, login) => {
    const goneAt = counted[counted.findLastIndex(({ gone }) => gone <= place) + 1]?.at ?? Infinity;
    const soldAt = Math.min(goneAt, login?.at ?? Infinity);
    // The record knows its price better than two clocks can tell.
    const recorded = login?.at === soldAt ? history.filter(({ price }) => price === login.price) : [];
    const possible = recorded.length > 0 ? recorded : history;
    return possible.findLast(({ at }) => at < soldAt) ?? possible[0] ?? terms;
  };
}
