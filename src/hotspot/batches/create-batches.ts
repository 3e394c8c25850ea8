import { chunksOf } from '@/lib/chunks';
import { profiles } from '@/routeros/menus/profiles';
import { put } from '@/storage/table';
import { batches, type Batch, type BatchCode } from '@/storage/tables/batches';
import { countsSales, termsOf } from '../plan';
import type { RouterTarget } from '../router-target';
import type { BulkOptions } from '../users/outcome';
import { limitsOf } from '../voucher/limits';
import { ALPHABETS, randomText } from './codes';
import { freshCodes } from './fresh-codes';
import { sendBatches, type BatchRun } from './send-batches';

export const MOST_CODES = 200;
export const MOST_BATCHES = 25;

export interface BatchOrder extends Pick<
  Batch,
  'profile' | 'timeLimit' | 'dataLimit' | 'uploadLimit' | 'downloadLimit' | 'seller' | 'shape' | 'counterSale'
> {
  server?: Batch['server'];
  /** Codes in each batch. */
  count: number;
  batchCount: number;
  password: 'code' | 'none' | 'random' | { forAll: string };
}

const ID_LENGTH = 6;

/**
 * Draws the codes, saves every batch, and only then creates the users. Rejects when the router or the
 * storage fails before that save, with nothing made. Later failures are part of the result.
 */
export async function createBatches(
  target: RouterTarget,
  order: BatchOrder,
  options: BulkOptions = {},
): Promise<BatchRun> {
  const { run, storage, routerId } = target;
  const { profile, seller, shape, counterSale, count, batchCount } = order;
  // A router would take a name that it lacks for the start of another profile's.
  const allProfiles = await profiles.list(run);
  const plan = allProfiles.find(({ name }) => name === profile);
  if (!plan) return { batchIds: [], problem: 'profile-missing' };
  const names = await freshCodes(target, allProfiles, shape, count * batchCount);
  if (!names) return { batchIds: [], problem: 'too-few-codes' };
  if (options.signal?.aborted) return { batchIds: [] };

  const { price, sellingPrice, validity } = termsOf(plan);
  const terms = {
    routerId,
    profile,
    profileId: plan.id,
    ...limitsOf(order),
    price,
    sellingPrice,
    validity,
    seller,
    shape,
  };
  const usedIds = new Set(storage.list(batches, routerId).map(({ id }) => id));
  const now = Date.now();
  const made = [...chunksOf(names, count)].map((group, index): Batch => ({
    ...terms,
    countsSales: countsSales(termsOf(plan)),
    counterSale,
    ...(order.server && { server: order.server }),
    id: unusedId(usedIds),
    // Keeps the batches of one run in order.
    createdAt: now + index,
    codes: group.map((name) => newCode(name, order)),
    retired: [],
  }));
  await storage.save(made.map((batch) => put(batches, batch, batch)));
  return sendBatches(
    target,
    made.map(({ id }) => id),
    options,
  );
}

function unusedId(used: Set<string>): string {
  const id = randomText(ALPHABETS.mixed, ID_LENGTH);
  if (used.has(id)) return unusedId(used);
  used.add(id);
  return id;
}

function newCode(name: string, { password, shape }: BatchOrder): BatchCode {
  if (password === 'code') return { name, state: 'pending' };
  if (password === 'none') return { name, password: '', state: 'pending' };
  const own = password === 'random' ? randomText(ALPHABETS.digits, shape.length) : password.forAll;
  return { name, password: own, state: 'pending' };
}
