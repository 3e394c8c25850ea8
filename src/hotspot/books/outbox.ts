import type { RecordChange } from '@/platform/database/types';
import { randomId } from '@/platform/random';
import { put } from '@/storage/table';
import { desks, outbox, type Desk } from '@/storage/tables/books';
import { clockOffsets } from '@/storage/tables/sales';
import { routerNow } from '../router-now';
import type { RouterTarget } from '../router-target';
import type { Draft, Entry } from './entry';
import { writeEntry } from './entry-row';

/** One router's books on this device. */
export type BooksPlace = Pick<RouterTarget, 'storage' | 'routerId'>;

const randomHex = (length: number): string => randomId().replaceAll('-', '').slice(-length);

/** A device that has made no entry yet gets a new one each time, until `deskChange` is saved. */
export function deskOf({ storage, routerId }: BooksPlace): Desk {
  return storage.get(desks, { routerId }) ?? { device: randomHex(8), shift: 0, person: '' };
}

export function deskChange({ routerId }: BooksPlace, desk: Desk): RecordChange {
  return put(desks, { routerId }, desk);
}

export function booksNow({ storage, routerId }: BooksPlace): number {
  return Math.max(0, routerNow(storage.get(clockOffsets, { routerId })));
}

export function signed(place: BooksPlace, draft: Draft, { device, shift, person }: Desk): Entry {
  const { id = `${draft.kind}-${randomHex(15)}`, at = booksNow(place) } = draft;
  return { ...draft, id, at, device, shift, by: person };
}

/**
 * For the function that `Storage.save` takes, so that entries are saved in one step with what they speak of.
 * The connection sends them on. An id that is already waiting stays as it is.
 */
export function entryChanges(
  place: BooksPlace,
  drafts: readonly Draft[],
  desk = deskOf(place),
): RecordChange[] {
  if (drafts.length === 0) return [];
  const { storage, routerId } = place;
  const rows = drafts.map((draft) => writeEntry(signed(place, draft, desk)));
  return [
    ...(storage.get(desks, { routerId }) ? [] : [deskChange(place, desk)]),
    ...rows.flatMap((row) => {
      const slot = { routerId, id: row.name };
      return storage.get(outbox, slot) ? [] : [put(outbox, slot, row)];
    }),
  ];
}

/** Needs no router. The entries are in this device's figures as soon as it resolves. */
export function recordEntries(place: BooksPlace, drafts: readonly Draft[]): Promise<void> {
  return place.storage.save(() => entryChanges(place, drafts));
}
