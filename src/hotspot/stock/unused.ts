import { userDetails, type HotspotUser } from '@/routeros/menus/users';
import { updateCodes } from '../batches/batch';
import { deleteOnPurpose } from '../batches/deletions';
import { voidDrafts } from '../books/cards';
import { recordEntries } from '../books/outbox';
import { userCard, type Card } from '../printing/card';
import type { RouterTarget } from '../router-target';
import { removeUsers, type ChangeOutcome, type ChangeOptions } from '../users/change-users';
import { findUsers } from '../users/find-users';
import type { BulkOptions, BulkResult } from '../users/outcome';
import { readEvidence, type Evidence } from '../voucher/evidence';
import { confirmedCode } from '../voucher/issued';
import { batchKeyOf } from '../voucher/membership';
import { ownTermsOf } from '../voucher/own-terms';
import { standingOf } from '../voucher/standing';
import { voucherStatus } from '../voucher/status';
import type { BatchStock } from './stock';

export function unusedOf({ vouchers }: BatchStock): HotspotUser[] {
  return vouchers.flatMap(({ standing, user }) => (standing === 'unused' && user) || []);
}

function isStockOf({ key }: BatchStock, evidence: Evidence): (user: HotspotUser) => boolean {
  return (user) =>
    batchKeyOf(user, evidence) === key &&
    standingOf(user, voucherStatus(user, evidence), evidence) === 'unused';
}

/** The batch's stock as the router has it now, with passwords, to print or share. */
export async function readUnusedCards(target: RouterTarget, batch: BatchStock): Promise<Card[]> {
  const names = unusedOf(batch).map(({ name }) => name);
  const found = await findUsers(target.run, userDetails, 'name', names);
  const evidence = await readEvidence(target);
  return found.filter(isStockOf(batch, evidence)).map((user) => {
    const code = confirmedCode(user.name, evidence.issued)?.code;
    const password = user.password ?? (code && (code.password ?? code.name));
    return userCard({ ...user, password }, ownTermsOf(user, evidence));
  });
}

/** Removes the batch's stock. Outcomes follow `unusedOf`; a voucher that is stock no longer is `skipped`. */
export async function voidUnused(
  target: RouterTarget,
  batch: BatchStock,
  options: BulkOptions = {},
): Promise<BulkResult<ChangeOutcome>> {
  const targets = unusedOf(batch);
  const onlyIf: ChangeOptions['onlyIf'] = async () => isStockOf(batch, await readEvidence(target));
  const result = await deleteOnPurpose(target, targets, () =>
    removeUsers(target.run, targets, { ...options, onlyIf }),
  );
  const voided = new Set(
    targets.filter((_, index) => result.outcomes[index]?.state === 'done').map(({ name }) => name),
  );
  if (!batch.ours) await recordEntries(target, voidDrafts(batch.key, [...voided]));
  else if (voided.size > 0) {
    await updateCodes(target.storage, batch.ours, voided, (code) => ({ ...code, voidedAt: Date.now() }));
  }
  return result;
}
