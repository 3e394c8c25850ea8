import type { Storage } from '@/storage/storage';
import { put } from '@/storage/table';
import { batches, type Batch, type BatchCode } from '@/storage/tables/batches';
import { batchEntryChanges } from '../books/batch-entries';
import { batchComment } from '../comment/origin';
import type { NewUser } from '../users/new-user';
import { limitsOf } from '../voucher/limits';

export type BatchPlace = Pick<Batch, 'routerId' | 'id'>;

/** Changes the codes as they are stored when the save runs. A batch that was deleted meanwhile stays deleted. */
export function updateBatch(
  storage: Storage,
  place: BatchPlace,
  change: (batch: Batch) => Batch,
): Promise<void> {
  return storage.save(() => {
    const batch = storage.get(batches, place);
    if (!batch) return [];
    const changed = change(batch);
    return [put(batches, place, changed), ...batchEntryChanges(storage, batch, changed)];
  });
}

/** Changes the codes with these names, and leaves the rest. */
export function updateCodes(
  storage: Storage,
  place: BatchPlace,
  names: Iterable<string>,
  change: (code: BatchCode) => BatchCode,
): Promise<void> {
  const chosen = new Set(names);
  return updateBatch(storage, place, (batch) => ({
    ...batch,
    codes: batch.codes.map((code) => (chosen.has(code.name) ? change(code) : code)),
  }));
}

export function newUserOf(batch: Batch, { name, password = name }: BatchCode): NewUser {
  const { profile, server } = batch;
  return {
    name,
    password,
    profile,
    ...limitsOf(batch),
    comment: batchComment(batch.id),
    ...(server && { server }),
  };
}

/** The codes that are still to be made: never sent, refused, or without an answer. */
export function openCodes({ codes }: Batch): BatchCode[] {
  return codes.filter(({ state, voidedAt }) => state !== 'confirmed' && voidedAt === undefined);
}

/** The only ones that may be shown, shared or printed. */
export function confirmedCodes({ codes }: Batch): BatchCode[] {
  return codes.filter(
    ({ state, voidedAt, deletedAt }) => state === 'confirmed' && (voidedAt ?? deletedAt) === undefined,
  );
}

export function confirmedUsers(batch: Batch): NewUser[] {
  return confirmedCodes(batch).map((code) => newUserOf(batch, code));
}

/** One line for each voucher and nothing else, with its password after a space when it has one that differs. */
export function vouchersText(vouchers: readonly NewUser[]): string {
  return vouchers
    .map(({ name, password }) => (!password || password === name ? name : `${name} ${password}`))
    .join('\n');
}
