import { chunksOf } from '@/lib/chunks';
import { derived, grouped, type Books } from './books';
import { checksum, fixedId } from './checksum';
import type { Draft, Entry } from './entry';

/** A batch's latest seller and terms. `at` is when it was made, and `count` all the cards that it has had. */
export type BatchTerms = Entry<'batch'>;

/** By the comment that each was made with. */
export const batchesIn = derived('batch', (entries): ReadonlyMap<string, BatchTerms> => {
  const batches = new Map<string, BatchTerms>();
  for (const entry of entries) {
    const earlier = batches.get(entry.batch);
    batches.set(
      entry.batch,
      earlier ? { ...entry, at: earlier.at, count: Math.max(earlier.count, entry.count) } : entry,
    );
  }
  return batches;
});

const MARKS_PER_ENTRY = 200;

/**
 * A mark is short, but it hides nothing: a code can be worked back from it. So name only codes that the router has
 * confirmed as gone, which are worth nothing to whoever reads them.
 */
export function voidDrafts(
  batch: string,
  goneCodes: readonly string[],
  why: Entry<'void'>['why'] = 'voided',
): Draft<'void'>[] {
  return [...chunksOf(goneCodes.map(checksum).sort(), MARKS_PER_ENTRY)].map((marks) => ({
    kind: 'void',
    id: fixedId('void', batch, ...marks),
    batch,
    marks,
    why,
  }));
}

const voidsByBatch = grouped('void', ({ batch }) => batch);

const voidsByMark = derived('void', (entries) => {
  const found = new Map<string, Entry<'void'>[]>();
  for (const entry of entries) {
    for (const mark of entry.marks) found.set(mark, [...(found.get(mark) ?? []), entry]);
  }
  return found;
});

/** Give the batch where it is known, since another tool's short codes come round again. */
export function voidOf(books: Books, code: string, batch?: string): Entry<'void'> | undefined {
  return voidsByMark(books)
    .get(checksum(code))
    ?.find((entry) => batch === undefined || entry.batch === batch);
}

export function isVoided(books: Books, code: string, batch?: string): boolean {
  return voidOf(books, code, batch) !== undefined;
}

/** A card that two devices have named counts once, and one that turns out to have been `used` not at all. */
export function countVoids(
  books: Books,
  batch: string,
  used: readonly string[] = [],
): Record<'returned' | 'voided', number> {
  const reasons = new Map<string, Entry<'void'>['why']>();
  for (const { marks, why } of voidsByBatch(books).get(batch) ?? []) {
    for (const mark of marks) if (!reasons.has(mark)) reasons.set(mark, why);
  }
  if (reasons.size > 0) for (const code of used) reasons.delete(checksum(code));
  const count = (wanted: string): number => [...reasons.values()].filter((why) => why === wanted).length;
  return { returned: count('returned'), voided: count('voided') };
}

/** The batches that some device is deleting cards of, or was when it was cut off. */
export const batchesBeingDeleted = derived(
  'deleting',
  (entries): ReadonlySet<string> => new Set(entries.flatMap(({ batches }) => batches)),
);

const countsByBatch = grouped('count', ({ batch }) => batch);

export function lastCount(books: Books, batch: string): Entry<'count'> | undefined {
  return countsByBatch(books).get(batch)?.at(-1);
}
