import type { WallTime } from '@/routeros/values/wall-time';
import { derived, type Books } from './books';

export interface Seller {
  /** The same for every spelling. Empty for no seller. */
  key: string;
  name: string;
}

/** "Kiosk" and "kiosk " are one seller without being merged. */
export const spellingKey = (name: string): string => name.trim().replace(/\s+/g, ' ').toLowerCase();

function follow(merges: ReadonlyMap<string, string>, spelling: string): Seller {
  const key = spellingKey(spelling);
  const into = merges.get(key);
  return into === undefined ? { key, name: spelling.trim() } : follow(merges, into);
}

const mergesIn = derived('merge', (entries) => {
  const merges = new Map<string, string>();
  for (const entry of entries) {
    const [from, into] = [follow(merges, entry.seller), follow(merges, entry.into)];
    // Two devices may have merged the same pair in opposite directions.
    if (from.key !== into.key && from.key && into.key) merges.set(from.key, into.name);
  }
  return { merges, known: new Map<string, Seller>() };
});

export function sellerOf(books: Books, spelling: string): Seller {
  const { merges, known } = mergesIn(books);
  const seller = known.get(spelling) ?? follow(merges, spelling);
  known.set(spelling, seller);
  return seller;
}

/**
 * When each spelling's account was opened, by its `spellingKey`: at the first entry made for it. Cards that were
 * sold before then are no debt, and a seller with no account owes nothing.
 */
export function accountOpenings(books: Books): Map<string, WallTime> {
  const bySpelling = new Map<string, WallTime>();
  const made = books.all('batch').filter(({ carried }) => !carried);
  for (const entries of [made, books.all('opening'), books.all('settlement')]) {
    for (const { seller, at } of entries)
      if (at < (bySpelling.get(seller) ?? Infinity)) bySpelling.set(seller, at);
  }
  const earliestLast = [...bySpelling].sort(([, a], [, b]) => b - a);
  return new Map(earliestLast.map(([spelling, at]) => [spellingKey(spelling), at]));
}
