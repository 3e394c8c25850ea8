import { RouterError } from '@/routeros/failure';
import { StorageError } from '@/storage/storage-error';
import { batches, type Batch, type BatchCode } from '@/storage/tables/batches';
import type { RouterTarget } from '../router-target';
import { addUsers, type AddOptions, type AddOutcome } from '../users/add-users';
import { openCodes, updateBatch, newUserOf } from './batch';

/** Each code's result is in its stored batch. */
export interface BatchRun {
  batchIds: string[];
  /** Why the codes could not be tried. */
  problem?: 'profile-missing' | 'too-few-codes';
  /** What ended the run early. Cancelling is no error. */
  stoppedBy?: RouterError | StorageError;
}

/** A run that stops has a result too, since its batches are saved and can be resumed. */
export async function batchRun(
  batchIds: string[],
  work: () => Promise<BatchRun['problem']>,
): Promise<BatchRun> {
  try {
    return { batchIds, problem: await work() };
  } catch (error) {
    if (error instanceof RouterError || error instanceof StorageError) return { batchIds, stoppedBy: error };
    throw error;
  }
}

/** Creates the `pending` codes, whose names the caller has just found free. */
export function sendBatches(
  target: RouterTarget,
  batchIds: string[],
  options: AddOptions = {},
): Promise<BatchRun> {
  const { storage, routerId } = target;
  const sizeOf = (id: string): number => pendingCodes(storage.get(batches, { routerId, id })).length;
  const total = batchIds.reduce((sum, id) => sum + sizeOf(id), 0);
  return batchRun(batchIds, async () => {
    let before = 0;
    options.onProgress?.(0, total);
    for (const id of batchIds) {
      if (options.signal?.aborted) break;
      const size = sizeOf(id);
      await sendBatch(target, id, {
        ...options,
        onProgress: (done) => options.onProgress?.(before + done, total),
      });
      before += size;
    }
    return undefined;
  });
}

function pendingCodes(batch: Batch | undefined): BatchCode[] {
  return batch ? openCodes(batch).filter(({ state }) => state === 'pending') : [];
}

async function sendBatch(
  { run, storage, routerId }: RouterTarget,
  id: string,
  options: AddOptions,
): Promise<void> {
  const place = { routerId, id };
  let due: BatchCode[] = [];
  // Saved first, so that after a crash no code that may have been sent passes for one that was not.
  await updateBatch(storage, place, (batch) => {
    due = pendingCodes(batch);
    return withOutcomes(batch, due, []);
  });
  const batch = storage.get(batches, place);
  if (!batch || due.length === 0) return;

  const wanted = due.map((code) => newUserOf(batch, code));
  const { outcomes, stoppedBy } = await addUsers(run, wanted, { ...options, namesAreFree: true });
  await updateBatch(storage, place, (latest) => withOutcomes(latest, due, outcomes));
  if (stoppedBy) throw stoppedBy;
}

function withOutcomes(batch: Batch, sent: BatchCode[], outcomes: AddOutcome[]): Batch {
  const results = new Map(
    sent.map(({ name }, index) => [name, resultOf(outcomes[index] ?? { state: 'unknown' })]),
  );
  const codes = batch.codes.map((code) =>
    code.state === 'confirmed' ? code : { ...code, ...results.get(code.name) },
  );
  return { ...batch, codes };
}

function resultOf(outcome: AddOutcome): Pick<BatchCode, 'state' | 'error' | 'taken'> {
  if (outcome.state === 'added') return { state: 'confirmed' };
  if (outcome.state === 'exists') return { state: 'failed', taken: true };
  if (outcome.state !== 'failed') return outcome;
  const { failure } = outcome.error;
  return 'detail' in failure ? { state: 'failed', error: failure.detail } : { state: 'failed' };
}
