import { groupBy } from '@/lib/group-by';
import { userDetails, type HotspotUser } from '@/routeros/menus/users';
import { updateCodes } from '../batches/batch';
import { deleteOnPurpose, type VoidReason } from '../batches/deletions';
import { userCard, type Card } from '../printing/card';
import type { RouterTarget } from '../router-target';
import { removeUsers, type ChangeOutcome, type ChangeOptions } from '../users/change-users';
import { findUsers } from '../users/find-users';
import type { BulkOptions, BulkResult } from '../users/outcome';
import { readEvidence, type Evidence } from '../voucher/evidence';
import { confirmedCode } from '../voucher/issued';
import { batchKeyOf, numberOf } from '../voucher/membership';
import { ownTermsOf } from '../voucher/own-terms';
import { standingOf, type Standing } from '../voucher/standing';
import { voucherStatus } from '../voucher/status';
import type { PickedCard } from './pick-cards';
import type { BatchStock } from './stock';

export function unusedOf({ vouchers }: BatchStock): HotspotUser[] {
  return vouchers.flatMap(({ standing, user }) => (standing === 'unused' && user) || []);
}

function standsAs(
  { key }: BatchStock,
  standings: readonly Standing[],
  evidence: Evidence,
): (user: HotspotUser) => boolean {
  return (user) =>
    batchKeyOf(user, evidence) === key &&
    standings.includes(standingOf(user, voucherStatus(user, evidence), evidence));
}

/** The batch's stock as the router has it now, with passwords, to print or share. */
export async function readUnusedCards(target: RouterTarget, batch: BatchStock): Promise<Card[]> {
  const names = unusedOf(batch).map(({ name }) => name);
  const found = await findUsers(target.run, userDetails, 'name', names);
  const evidence = await readEvidence(target);
  return found
    .filter(standsAs(batch, ['unused'], evidence))
    .map((user) => {
      const code = confirmedCode(user.name, evidence.issued)?.code;
      const password = user.password ?? (code && (code.password ?? code.name));
      const card = userCard({ ...user, password }, ownTermsOf(user, evidence));
      return { ...card, number: numberOf(user, evidence) };
    })
    .sort((a, b) => (a.number ?? 0) - (b.number ?? 0));
}

type Chosen = readonly { user: HotspotUser; batch: BatchStock }[];

async function voidChosen(
  target: RouterTarget,
  chosen: Chosen,
  { standings, why }: { standings: readonly Standing[]; why: VoidReason },
  options: BulkOptions,
): Promise<BulkResult<ChangeOutcome>> {
  const targets = chosen.map(({ user }) => user);
  const batchOf = new Map(chosen.map(({ user, batch }) => [user.name, batch]));
  const onlyIf: ChangeOptions['onlyIf'] = async () => {
    const evidence = await readEvidence(target);
    return (user) => {
      const batch = batchOf.get(user.name);
      return batch !== undefined && standsAs(batch, standings, evidence)(user);
    };
  };
  const remove = (): Promise<BulkResult<ChangeOutcome>> =>
    removeUsers(target.run, targets, { ...options, onlyIf });
  const result = await deleteOnPurpose(target, targets, remove, why);
  const voided = chosen.filter((_, index) => result.outcomes[index]?.state === 'done');
  for (const [ours, cards] of groupBy(voided, ({ batch }) => batch.ours)) {
    const names = cards.map(({ user }) => user.name);
    if (ours) await updateCodes(target.storage, ours, names, (code) => ({ ...code, voidedAt: Date.now() }));
  }
  return result;
}

/** Removes the batch's stock. Outcomes follow `unusedOf`; a voucher that is stock no longer is `skipped`. */
export function voidUnused(
  target: RouterTarget,
  batch: BatchStock,
  options: BulkOptions = {},
): Promise<BulkResult<ChangeOutcome>> {
  const chosen = unusedOf(batch).map((user) => ({ user, batch }));
  return voidChosen(target, chosen, { standings: ['unused'], why: 'voided' }, options);
}

/** Removes cards that the operator has in hand and has named, which no customer can have bought. */
export function voidCards(
  target: RouterTarget,
  cards: readonly PickedCard[],
  why: VoidReason,
  options: BulkOptions = {},
): Promise<BulkResult<ChangeOutcome>> {
  const chosen = cards.flatMap(({ user, batch }) => (user ? [{ user, batch }] : []));
  return voidChosen(target, chosen, { standings: ['unused', 'counted'], why }, options);
}
