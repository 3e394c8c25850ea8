import { groupBy } from '@/lib/group-by';
import { profiles } from '@/routeros/menus/profiles';
import { users } from '@/routeros/menus/users';
import { batches, type Batch, type BatchCode } from '@/storage/tables/batches';
import { placeOf, spanOf } from '../books/numbers';
import type { RouterTarget } from '../router-target';
import { findUsers } from '../users/find-users';
import { isOwnUser } from '../users/new-user';
import type { BulkOptions } from '../users/outcome';
import { openCodes, updateBatch, updateCodes, newUserOf } from './batch';
import { followPlans } from './follow-plans';
import { freshCodes } from './fresh-codes';
import { batchRun, sendBatches, type BatchRun } from './send-batches';

/**
 * Finishes batches after a failure, a crash or a cancel. It looks on the router first and sends only
 * what is missing. A confirmed code is never sent again, even when it has gone from the router.
 */
export async function resumeBatches(
  target: RouterTarget,
  batchIds: string[],
  options: BulkOptions = {},
): Promise<BatchRun> {
  const prepared = await batchRun(batchIds, async () => {
    const unusable = await lookForOpenCodes(target, batchIds);
    const allProfiles = await profiles.list(target.run);
    await followPlans(target, allProfiles);
    for (const batch of unfinished(target, batchIds)) {
      if (!allProfiles.some(({ name }) => name === batch.profile)) return 'profile-missing';
      const old = openCodes(batch).filter(({ name }) => unusable.has(name));
      // A new code takes over the running number of the one that it replaces.
      const span = spanOf(batch);
      const places = { span, placeAt: (index: number) => placeOf(old[index]?.name ?? '', span) };
      const fresh =
        old.length > 0 ? await freshCodes(target, allProfiles, batch.shape, old.length, places) : [];
      if (!fresh) return 'too-few-codes';
      const newNames = new Map(old.map(({ name }, index) => [name, fresh[index]]));
      await updateBatch(target.storage, batch, (latest) => reopened(latest, newNames));
    }
    return undefined;
  });
  return prepared.problem || prepared.stoppedBy ? prepared : sendBatches(target, batchIds, options);
}

/** Ends batches at the codes that the router has, and gives up the rest. */
export async function closeBatches(target: RouterTarget, batchIds: string[]): Promise<void> {
  await lookForOpenCodes(target, batchIds);
  for (const place of unfinished(target, batchIds)) {
    await updateBatch(target.storage, place, (batch) => {
      const open = new Set(openCodes(batch));
      const retired = [...batch.retired, ...[...open].map(({ name }) => name)];
      return { ...batch, retired, codes: batch.codes.filter((code) => !open.has(code)) };
    });
  }
}

function unfinished({ storage, routerId }: RouterTarget, batchIds: string[]): Batch[] {
  return batchIds
    .flatMap((id) => storage.get(batches, { routerId, id }) ?? [])
    .filter((batch) => openCodes(batch).length > 0);
}

/** Confirms the open codes that the router has after all, and returns the names that must not be sent. */
async function lookForOpenCodes(target: RouterTarget, batchIds: string[]): Promise<Set<string>> {
  const open = unfinished(target, batchIds);
  const names = open.flatMap(openCodes).map(({ name }) => name);
  const found = groupBy(await findUsers(target.run, users, 'name', names), ({ name }) => name);
  const unusable = new Set(found.keys());
  for (const batch of open) {
    const own = openCodes(batch).flatMap((code) => {
      // With no word on it, a missing code may have been made, used and removed since.
      if (code.state === 'unknown' || code.taken || code.deletedAt) unusable.add(code.name);
      return (
        found.get(code.name)?.find((user) => !code.taken && isOwnUser(newUserOf(batch, code), user)) ?? []
      );
    });
    if (own.length === 0) continue;
    const made = own.map(({ name }) => name);
    await updateCodes(target.storage, batch, made, (code) => inState(code, 'confirmed'));
  }
  return unusable;
}

function reopened(batch: Batch, newNames: ReadonlyMap<string, string | undefined>): Batch {
  const open = new Set(openCodes(batch));
  const retired = [...batch.retired];
  const codes = batch.codes.map((code) => {
    if (!open.has(code)) return code;
    const name = newNames.get(code.name);
    if (name) retired.push(code.name);
    return inState({ ...code, name: name ?? code.name }, 'pending');
  });
  return { ...batch, codes, retired };
}

function inState(code: BatchCode, state: BatchCode['state']): BatchCode {
  return { ...code, state, error: undefined, taken: undefined, deletedAt: undefined };
}
