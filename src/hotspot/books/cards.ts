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

const batchesByMark = derived('void', (entries) => {
  const found = new Map<string, string[]>();
  for (const { batch, marks } of entries) {
    for (const mark of marks) found.set(mark, [...(found.get(mark) ?? []), batch]);
  }
  return found;
});

/** Give the batch where it is known, since another tool's short codes come round again. */
export function isVoided(books: Books, code: string, batch?: string): boolean {
  const batches = batchesByMark(books).get(checksum(code));
  return batches !== undefined && (batch === undefined || batches.includes(batch));
}

/** A card that two devices have named counts once. */
export function countVoids(books: Books, batch: string): Record<Entry<'void'>['why'], number> {
  const reasons = new Map<string, Entry<'void'>['why']>();
  for (const { marks, why } of voidsByBatch(books).get(batch) ?? []) {
    for (const mark of marks) reasons.set(mark, why);
  }
  const returned = [...reasons.values()].filter((why) => why === 'returned').length;
  return { returned, voided: reasons.size - returned };
}
