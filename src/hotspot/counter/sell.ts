import { RouterError } from '@/routeros/failure';
import { profiles } from '@/routeros/menus/profiles';
import { hasDiskRoom, resource, type Resource } from '@/routeros/menus/resource';
import { users, type HotspotUser } from '@/routeros/menus/users';
import type { StorageError } from '@/storage/storage-error';
import { put } from '@/storage/table';
import { batches, type Batch, type BatchCode } from '@/storage/tables/batches';
import { sites } from '@/storage/tables/sites';
import { updateBatch, newUserOf } from '../batches/batch';
import { ALPHABETS, randomText, type CodeShape } from '../batches/codes';
import { cutOffCounterSales, newPrepaidId } from '../batches/counter-sales';
import { markDeleted } from '../batches/deletions';
import { resumeBatches } from '../batches/resume-batches';
import { sendBatches, type BatchRun } from '../batches/send-batches';
import type { Tender } from '../books/entry';
import { countsSales, type Plan } from '../plan';
import type { RouterTarget } from '../router-target';
import { findUsers } from '../users/find-users';
import { isOwnUser } from '../users/new-user';
import { issuedCodeWasUsed } from '../voucher/departed';
import { readEvidence, type Evidence } from '../voucher/evidence';
import { limitsOf, sameLimits } from '../voucher/limits';
import { voucherStatus } from '../voucher/status';
import type { Offer } from './offers';

/** One of 656 billion, so that asking the router whether it is free would only cost a round trip. */
const SHAPE: CodeShape = { prefix: '', length: 8, characters: 'mixed' };

const YOUNG_MS = 10 * 60_000;

export type CounterSaleResult =
  | { kind: 'sold'; saleId: string }
  /** Nothing was made, since the router's plan is not the one that was shown. */
  | { kind: 'plan-changed' }
  /** It is saved, and among the `cutOffSales` until it is finished or cancelled. */
  | { kind: 'cut-off'; problem?: BatchRun['problem']; stoppedBy?: RouterError | StorageError };

interface SaleOptions {
  tender?: Tender;
  /** Read within the last minute or so. Without it, REST needs a third round trip to ask about the disk. */
  recentBoard?: Resource;
}

/** A reading that shows less room than this may not be true any more. */
const AMPLE_BYTES = 100_000;

/**
 * Makes one voucher in two round trips. The save that hands it over also books it, and the entry is sent later.
 * Rejects when it fails before anything is saved or made.
 */
export async function sellVoucher(
  target: RouterTarget,
  plan: Plan & Pick<Offer, 'server'>,
  { tender = 'cash', recentBoard }: SaleOptions = {},
): Promise<CounterSaleResult> {
  const { run, storage, routerId } = target;
  const [current, board] = await Promise.all([
    profiles.get(run, plan.id),
    recentBoard && hasDiskRoom(recentBoard, AMPLE_BYTES) ? recentBoard : resource.only(run),
  ]);
  if (current?.name !== plan.name || current.onLogin !== plan.onLogin) return { kind: 'plan-changed' };

  const { price, sellingPrice, validity } = plan.terms;
  const terms = { profile: plan.name, server: plan.server, price, sellingPrice, validity };
  // Tapping the plan again is the natural retry.
  const begun = cutOffCounterSales(storage.list(batches, routerId)).find(
    (counterSale) =>
      sameLimits(counterSale, plan.terms) &&
      Object.entries(terms).every(([field, value]) => counterSale[field as keyof typeof terms] === value),
  );
  if (begun) {
    await updateBatch(storage, begun, (counterSale) => ({ ...counterSale, tender }));
    return finishCounterSale(target, begun.id);
  }

  const counterSale: Batch = {
    ...terms,
    ...limitsOf(plan.terms),
    profileId: plan.id,
    id: newPrepaidId(),
    routerId,
    createdAt: Date.now(),
    seller: '',
    counterSale: true,
    tender,
    countsSales: countsSales(plan.terms),
    shape: SHAPE,
    codes: [
      {
        name: randomText(ALPHABETS[SHAPE.characters], SHAPE.length),
        state: 'pending',
        ...(storage.get(sites, { routerId })?.noPassword && { password: '' }),
      },
    ],
    retired: [],
  };
  await storage.save([put(batches, counterSale, counterSale)]);
  return handOver(target, counterSale.id, await sendBatches(target, [counterSale.id], { board }));
}

/** Looks on the router first, and sends the voucher again only when it is missing. */
export async function finishCounterSale(target: RouterTarget, saleId: string): Promise<CounterSaleResult> {
  // A young sale is sent again as it is: under a new name, a first request that arrived late would make a
  // second voucher. An old one that is missing may have been given out from the Users tab, and used up.
  const counterSale = target.storage.get(batches, { routerId: target.routerId, id: saleId });
  const state = Date.now() - (counterSale?.createdAt ?? 0) < YOUNG_MS ? 'pending' : 'unknown';
  await changeCode(target, saleId, (code) =>
    code.handedOverAt === undefined && !code.taken && code.state !== 'pending' ? { ...code, state } : code,
  );
  return handOver(target, saleId, await resumeBatches(target, [saleId]));
}

/** Of a code that this device made, whether or not the router still has its user. */
export function wasUsed(name: string, found: readonly HotspotUser[], evidence: Evidence): boolean {
  return (
    issuedCodeWasUsed(name, evidence) ||
    found.some((user) => voucherStatus(user, evidence).stage !== 'unused')
  );
}

/** Gives up a sale that was cut off, and takes its voucher off the router. */
export async function cancelCounterSale(target: RouterTarget, saleId: string): Promise<void> {
  const { run, storage, routerId } = target;
  const counterSale = cutOffCounterSales(storage.list(batches, routerId)).find(({ id }) => id === saleId);
  const code = counterSale?.codes[0];
  if (!counterSale || !code) return;

  const found = await findUsers(run, users, 'name', [code.name]);
  const own = found.filter((user) => isOwnUser(newUserOf(counterSale, code), user));
  // The Users tab lists it, so someone may have given it out from there. Then it is a sale after all.
  if (!code.taken && wasUsed(code.name, own, await readEvidence(target))) {
    await changeCode(target, saleId, (latest) => ({
      ...latest,
      state: 'confirmed',
      handedOverAt: Date.now(),
    }));
    return;
  }
  if (own.length > 0) await markDeleted(target, [code.name]);
  for (const { id } of own) await users.remove(run, id);
  await changeCode(target, saleId, (latest) => ({ ...latest, voidedAt: Date.now() }));
}

async function handOver(
  target: RouterTarget,
  saleId: string,
  { problem, stoppedBy }: BatchRun,
): Promise<CounterSaleResult> {
  const code = target.storage.get(batches, { routerId: target.routerId, id: saleId })?.codes[0];
  if (code?.state !== 'confirmed' || code.voidedAt !== undefined) {
    const refusal = code?.error ? new RouterError({ kind: 'refused', detail: code.error }) : undefined;
    return { kind: 'cut-off', problem, stoppedBy: stoppedBy ?? refusal };
  }
  await changeCode(target, saleId, (latest) => ({ handedOverAt: Date.now(), ...latest }));
  return { kind: 'sold', saleId };
}

function changeCode(
  { storage, routerId }: RouterTarget,
  id: string,
  change: (code: BatchCode) => BatchCode,
): Promise<void> {
  return updateBatch(storage, { routerId, id }, (counterSale) => ({
    ...counterSale,
    codes: counterSale.codes.map(change),
  }));
}
