import { chunksOf } from '@/lib/chunks';
import { profiles } from '@/routeros/menus/profiles';
import { put } from '@/storage/table';
import { batches, type Batch, type BatchCode } from '@/storage/tables/batches';
import { nextNumber } from '../books/numbers';
import { countsSales, termsOf } from '../plan';
import type { RouterTarget } from '../router-target';
import { openSalesCopy } from '../sales/copy';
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
  orders: BatchOrder | readonly BatchOrder[],
  options: BulkOptions = {},
): Promise<BatchRun> {
  const { run, storage, routerId } = target;
  const [allProfiles, { ledger }] = await Promise.all([profiles.list(run), openSalesCopy(storage, routerId)]);
  const stored = storage.list(batches, routerId);
  const usedIds = new Set(stored.map(({ id }) => id));
  const now = Date.now();
  const made: Batch[] = [];
  for (const order of [orders].flat()) {
    const { profile, seller, shape, counterSale, count, batchCount } = order;
    // A router would take a name that it lacks for the start of another profile's.
    const plan = allProfiles.find(({ name }) => name === profile);
    if (!plan) return { batchIds: [], problem: 'profile-missing' };
    const places = { span: count, placeAt: (index: number) => index % count };
    const drawn = made.flatMap(({ codes }) => codes.map(({ name }) => name));
    const names = await freshCodes(target, allProfiles, shape, count * batchCount, places, drawn);
    if (!names) return { batchIds: [], problem: 'too-few-codes' };
    if (options.signal?.aborted) return { batchIds: [] };

    const { price, sellingPrice, validity } = termsOf(plan);
    for (const group of chunksOf(names, count)) {
      const firstNumber = nextNumber([...ledger.books.all('batch'), ...stored, ...made]);
      made.push({
        ...{ routerId, profile, profileId: plan.id, ...limitsOf(order), price, sellingPrice, validity },
        ...{ seller, shape, counterSale, firstNumber, lastNumber: firstNumber + count - 1 },
        ...(order.server && { server: order.server }),
        countsSales: countsSales(termsOf(plan)),
        id: unusedId(usedIds),
        // Keeps the batches of one run in order.
        createdAt: now + made.length,
        codes: group.map((name) => newCode(name, order)),
        retired: [],
      });
    }
  }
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
