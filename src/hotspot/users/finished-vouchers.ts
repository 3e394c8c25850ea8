import type { Run } from '@/routeros/command';
import { userDetails, type HotspotUser } from '@/routeros/menus/users';
import type { RouterTarget } from '../router-target';
import { readEvidence } from '../voucher/evidence';
import { batchKeyOf, isVoucher } from '../voucher/membership';
import { voucherStatus, type VoucherStatus } from '../voucher/status';
import { removeUsers, type ChangeOutcome, type UserRef } from './change-users';
import { findUsers } from './find-users';
import type { BulkOptions, BulkResult } from './outcome';

/** Never one that is online, whose figures cannot be trusted, or that a wrong clock may have ended. */
export function isSpent({ stage, online, problem, mayReopen }: VoucherStatus): boolean {
  return stage === 'finished' && !online && !mayReopen && problem !== 'unreadable';
}

/**
 * Outside a batch, a user with a password of its own is a person's account, which they may come back to renew.
 * Gives the ids of those, and of any whose password this router account may not read.
 */
export async function findOwnAccounts(run: Run, among: readonly UserRef[]): Promise<Set<string>> {
  const ids = among.map(({ id }) => id);
  const found = await findUsers(run, userDetails, 'id', ids);
  return new Set(
    found.filter(({ name, password }) => password !== name && password !== '').map(({ id }) => id),
  );
}

/** Judges each voucher again just before it goes, so one that was renewed or logged in meanwhile is `skipped`. */
export function removeFinishedVouchers(
  target: RouterTarget,
  targets: readonly UserRef[],
  options: BulkOptions = {},
): Promise<BulkResult<ChangeOutcome>> {
  async function onlyIf(group: readonly UserRef[]): Promise<(user: HotspotUser) => boolean> {
    const accounts = await findOwnAccounts(target.run, group);
    const evidence = await readEvidence(target);
    return (user) =>
      isVoucher(user, evidence) &&
      (batchKeyOf(user, evidence) !== undefined || !accounts.has(user.id)) &&
      isSpent(voucherStatus(user, evidence));
  }
  return removeUsers(target.run, targets, { ...options, onlyIf });
}
