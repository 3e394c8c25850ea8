import type { RecordChange } from '@/platform/database/types';
import type { Storage } from '@/storage/storage';
import type { Batch } from '@/storage/tables/batches';
import { batchComment, prepaidId } from '../comment/origin';
import { cardPrice } from '../plan';
import type { Books } from './books';
import { batchesIn, isVoided, voidDrafts } from './cards';
import { fixedId } from './checksum';
import type { Draft, Entry } from './entry';
import { booksNow, entryChanges, signed, type BooksPlace } from './outbox';

const cardsMade = ({ codes }: Batch): number => codes.filter(({ state }) => state === 'confirmed').length;

const voidedCodes = ({ codes }: Batch): string[] =>
  codes
    .filter(({ state, voidedAt }) => state === 'confirmed' && voidedAt !== undefined)
    .map(({ name }) => name);

function batchDraft(place: BooksPlace, made: Batch): Draft<'batch'> {
  const { seller, price, sellingPrice, validity, timeLimit, dataLimit, firstNumber, lastNumber } = made;
  const [batch, count] = [batchComment(made.id), cardsMade(made)];
  const age = Math.max(0, Math.round((Date.now() - made.createdAt) / 1000));
  return {
    kind: 'batch',
    id: fixedId('batch', batch, count),
    at: Math.max(0, booksNow(place) - age),
    ...{ batch, seller, plan: made.profile, count, price, sellingPrice, validity, timeLimit, dataLimit },
    ...(firstNumber !== undefined && { firstNumber, lastNumber }),
  };
}

const isHandedOver = ({ codes }: Batch): boolean =>
  codes.some(({ handedOverAt }) => handedOverAt !== undefined);

/** The money changes hands with the code. */
function counterDrafts(before: Batch, after: Batch): Draft<'counter'>[] {
  const id = prepaidId(batchComment(after.id));
  if (id === undefined || isHandedOver(before) || !isHandedOver(after)) return [];
  return [
    { kind: 'counter', id, plan: after.profile, amount: cardPrice(after), tender: after.tender ?? 'cash' },
  ];
}

/** The entries that tell other devices of a change to a batch: cards that were made, or a counter sale. */
export function batchEntryChanges(storage: Storage, before: Batch, after: Batch): RecordChange[] {
  const place = { storage, routerId: after.routerId };
  if (after.counterSale) return entryChanges(place, counterDrafts(before, after));
  return entryChanges(place, cardsMade(after) > cardsMade(before) ? [batchDraft(place, after)] : []);
}

const NOBODY = { device: '', shift: 0, person: '' };

/** What a batch on this device says and the books do not: it was made before there were any. */
export function carriedEntries(place: BooksPlace, books: Books, made: Batch): Entry[] {
  const key = batchComment(made.id);
  const awaitsLogin = made.countsSales && isHandedOver(made);
  if (made.counterSale && (prepaidId(key) !== undefined || !awaitsLogin)) return [];
  const drafts: Draft[] = voidDrafts(
    key,
    voidedCodes(made).filter((code) => !isVoided(books, code, key)),
  );
  if (cardsMade(made) > (batchesIn(books).get(key)?.count ?? 0)) {
    drafts.push({ ...batchDraft(place, made), carried: true, ...(made.counterSale && { single: true }) });
  }
  return drafts.map((draft) => signed(place, draft, NOBODY));
}
