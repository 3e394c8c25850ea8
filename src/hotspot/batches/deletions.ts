import { put } from '@/storage/table';
import { batches } from '@/storage/tables/batches';
import { voidDrafts } from '../books/cards';
import { entryChanges } from '../books/outbox';
import { batchComment } from '../comment/origin';
import type { RouterTarget } from '../router-target';
import type { ChangeOutcome, UserRef } from '../users/change-users';
import type { BulkResult } from '../users/outcome';
import { issuedCodeWasUsed } from '../voucher/departed';
import { openDeviceRecords } from '../voucher/evidence';

function setDeletedAt(
  { storage, routerId }: RouterTarget,
  names: readonly string[],
  deletedAt: number | undefined,
): Promise<void> {
  const chosen = new Set(names);
  return storage.save(() =>
    storage.list(batches, routerId).flatMap((batch) => {
      if (!batch.codes.some(({ name }) => chosen.has(name))) return [];
      const codes = batch.codes.map((code) => (chosen.has(code.name) ? { ...code, deletedAt } : code));
      return [put(batches, batch, { ...batch, codes })];
    }),
  );
}

/** Nothing puts these codes back on a router afterwards. */
export function markDeleted(target: RouterTarget, names: readonly string[]): Promise<void> {
  return setDeletedAt(target, names, Date.now());
}

/** For codes that are known to be gone: no device then waits for an unused counter sale, or puts it back. Its money stays. */
export async function voidUnusedSales(target: RouterTarget, names: readonly string[]): Promise<void> {
  const { storage, routerId } = target;
  const gone = new Set(names);
  const sold = storage
    .list(batches, routerId)
    .filter(({ counterSale, codes }) => counterSale && gone.has(codes[0]?.name ?? ''));
  if (sold.length === 0) return;
  const records = await openDeviceRecords(target);
  const drafts = sold.flatMap(({ id, codes }) =>
    voidDrafts(
      batchComment(id),
      codes.map(({ name }) => name).filter((name) => !issuedCodeWasUsed(name, records)),
    ),
  );
  await storage.save(() => entryChanges(target, drafts));
}

const SPARED = new Set<ChangeOutcome['state']>(['pending', 'failed', 'skipped']);

/** Notes the deletion before `remove` sends it, so that after a crash no deleted code passes for a lost one. */
export async function deleteOnPurpose(
  target: RouterTarget,
  targets: readonly UserRef[],
  remove: () => Promise<BulkResult<ChangeOutcome>>,
): Promise<BulkResult<ChangeOutcome>> {
  const names = targets.map(({ name }) => name);
  await markDeleted(target, names);
  const result = await remove();
  const spared = names.filter((_, index) => SPARED.has(result.outcomes[index]?.state ?? 'pending'));
  // The outcomes matter more than a mark that stays on a working code.
  await setDeletedAt(target, spared, undefined).catch(() => undefined);
  const gone = names.filter((_, index) => result.outcomes[index]?.state === 'done');
  await voidUnusedSales(target, gone).catch(() => undefined);
  return result;
}
