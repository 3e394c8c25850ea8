import type { WallTime } from '@/routeros/values/wall-time';
import { derived, type Books } from './books';

export interface Seller {
  /** The same for every spelling. Empty for no seller. */
  key: string;
  name: string;
}

/** "Kiosk" and "kiosk " are one seller without being merged. */
export const spellingKey = (name: string): string => name.trim().replace(/\s+/g, ' ').toLowerCase();

type Merges = ReadonlyMap<string, { into: string; at: WallTime }>;

function follow(merges: Merges, spelling: string): Seller {
  const key = spellingKey(spelling);
  const merge = merges.get(key);
  return merge ? follow(merges, merge.into) : { key, name: spelling.trim() };
}

const mergesIn = derived('merge', (entries) => {
  const merges = new Map<string, { into: string; at: WallTime }>();
  for (const entry of entries) {
    const [from, into] = [follow(merges, entry.seller), follow(merges, entry.into)];
    // Two devices may have merged the same pair in opposite directions.
    if (from.key !== into.key && from.key && into.key)
      merges.set(from.key, { into: into.name, at: entry.at });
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
 * When each spelling's account was opened, by its `spellingKey`: at the first entry made for it, or when it was
 * merged with one that has an account. Cards sold before then are no debt, and a seller with no account owes nothing.
 */
export function accountOpenings(books: Books): Map<string, WallTime> {
  const bySpelling = new Map<string, WallTime>();
  const made = books.all('batch').filter(({ carried }) => !carried);
  for (const entries of [made, books.all('opening'), books.all('settlement')]) {
    for (const { seller, at } of entries)
      if (at < (bySpelling.get(seller) ?? Infinity)) bySpelling.set(seller, at);
  }
  const earliestLast = [...bySpelling].sort(([, a], [, b]) => b - a);
  const opened = new Map(earliestLast.map(([spelling, at]) => [spellingKey(spelling), at]));
  const links = [...mergesIn(books).merges].flatMap(([from, { into, at }]) => [
    { from, to: spellingKey(into), at },
    { from: spellingKey(into), to: from, at },
  ]);
  for (let spread = true; spread;) {
    spread = false;
    for (const { from, to, at } of links) {
      const joined = Math.max(at, opened.get(from) ?? Infinity);
      if (joined >= (opened.get(to) ?? Infinity)) continue;
      opened.set(to, joined);
      spread = true;
    }
  }
  return opened;
}
