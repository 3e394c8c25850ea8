import type { HotspotUser } from '@/routeros/menus/users';
import type { RouterTarget } from '../router-target';
import { readEvidence } from '../voucher/evidence';
import { isVoucher } from '../voucher/membership';
import { voucherStatus, type VoucherStatus } from '../voucher/status';
import { removeUsers, type ChangeOutcome, type UserRef } from './change-users';
import type { BulkOptions, BulkResult } from './outcome';

/** Never one that is online, or whose figures cannot be trusted. */
export function isSpent({ stage, online, problem }: VoucherStatus): boolean {
  return stage === 'finished' && !online && problem !== 'unreadable';
}

/** Judges each voucher again just before it goes, so one that was renewed or logged in meanwhile is `skipped`. */
export function removeFinishedVouchers(
  target: RouterTarget,
  targets: readonly UserRef[],
  options: BulkOptions = {},
): Promise<BulkResult<ChangeOutcome>> {
  async function onlyIf(): Promise<(user: HotspotUser) => boolean> {
    const evidence = await readEvidence(target);
    return (user) => isVoucher(user, evidence) && isSpent(voucherStatus(user, evidence));
  }
  return removeUsers(target.run, targets, { ...options, onlyIf });
}
