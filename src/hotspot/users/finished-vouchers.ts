import type { Run } from '@/routeros/command';
import type { HotspotUser } from '@/routeros/menus/users';
import { readStatusContext } from '../status-context';
import { voucherStatus, type VoucherStatus } from '../voucher-status';
import { isVoucher, type Members } from '../vouchers/membership';
import { removeUsers, type ChangeOutcome, type UserRef } from './change-users';
import type { BulkOptions, BulkResult } from './outcome';

/** Never one that is online, or whose figures cannot be trusted. */
export function isSpent({ stage, online, problem }: VoucherStatus): boolean {
  return stage === 'finished' && !online && problem !== 'unreadable';
}

/** Judges each voucher again just before it goes, so one that was renewed or logged in meanwhile is `skipped`. */
export function removeFinishedVouchers(
  run: Run,
  targets: readonly UserRef[],
  members: Members,
  options: BulkOptions = {},
): Promise<BulkResult<ChangeOutcome>> {
  async function onlyIf(): Promise<(user: HotspotUser) => boolean> {
    const context = await readStatusContext(run);
    return (user) => isVoucher(user, members) && isSpent(voucherStatus(user, context));
  }
  return removeUsers(run, targets, { ...options, onlyIf });
}
