import { profiles } from '@/routeros/menus/profiles';
import { userDetails, type HotspotUser } from '@/routeros/menus/users';
import { batches } from '@/storage/tables/batches';
import { sightings } from '@/storage/tables/sightings';
import { readWaitingLogins } from '../expiry/waiting-logins';
import { userVoucher, type Voucher } from '../printing/voucher';
import type { RouterTarget } from '../router-target';
import { copySales } from '../sales/sync';
import { readStatusContext } from '../status-context';
import { removeUsers, type ChangeOutcome } from '../users/change-users';
import { findUsers } from '../users/find-users';
import type { BulkOptions, BulkResult } from '../users/outcome';
import { voucherStatus } from '../voucher-status';
import { updateCodes } from '../vouchers/batch';
import { deleteOnPurpose } from '../vouchers/deletions';
import { placeUser, readHistory, type History } from './history';
import type { StockBatch } from './stock';

export function unusedOf({ vouchers }: StockBatch): HotspotUser[] {
  return vouchers.flatMap(({ standing, user }) => (standing === 'unused' && user) || []);
}

/** The latest sales come first, since they are what tells a renewed voucher from a new one. */
export async function freshHistory(target: RouterTarget): Promise<History> {
  const { book } = await copySales(target);
  const { storage, routerId } = target;
  return readHistory(storage.list(batches, routerId), book.ledger, storage.get(sightings, { routerId }));
}

async function stillUnused(
  { run }: RouterTarget,
  batch: StockBatch,
  history: History,
): Promise<(user: HotspotUser) => boolean> {
  const [context, waiting] = await Promise.all([readStatusContext(run), readWaitingLogins(run)]);
  return (user) => {
    const { key, standing } = placeUser(user, voucherStatus(user, context), history);
    return key === batch.key && standing === 'unused' && !waiting.has(user.name);
  };
}

/** The batch's stock as the router has it now, with passwords, to print or share. */
export async function readUnusedVouchers(target: RouterTarget, batch: StockBatch): Promise<Voucher[]> {
  const history = await freshHistory(target);
  const isUnused = await stillUnused(target, batch, history);
  const names = unusedOf(batch).map(({ name }) => name);
  const [found, allProfiles] = await Promise.all([
    findUsers(target.run, userDetails, 'name', names),
    profiles.list(target.run),
  ]);
  const planByName = new Map(allProfiles.map((profile) => [profile.name, profile]));
  return found.filter(isUnused).map((user) => {
    const code = history.issued.get(user.name)?.code;
    const password = user.password ?? (code && (code.password ?? code.name));
    return userVoucher({ ...user, password }, planByName.get(user.profile));
  });
}

/** Removes the batch's stock. Outcomes follow `unusedOf`; a voucher that is stock no longer is `skipped`. */
export async function voidUnused(
  target: RouterTarget,
  batch: StockBatch,
  options: BulkOptions = {},
): Promise<BulkResult<ChangeOutcome>> {
  const history = await freshHistory(target);
  const targets = unusedOf(batch);
  const onlyIf = (): ReturnType<typeof stillUnused> => stillUnused(target, batch, history);
  const result = await deleteOnPurpose(target, targets, () =>
    removeUsers(target.run, targets, { ...options, onlyIf }),
  );
  const voided = new Set(
    targets.filter((_, index) => result.outcomes[index]?.state === 'done').map(({ name }) => name),
  );
  if (batch.ours && voided.size > 0) {
    await updateCodes(target.storage, batch.ours, voided, (code) => ({ ...code, voidedAt: Date.now() }));
  }
  return result;
}
