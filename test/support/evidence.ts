import { Books } from '@/hotspot/books/books';
import { SalesIndex } from '@/hotspot/sales/sales-index';
import { readEvidence, evidenceOf } from '@/hotspot/voucher/evidence';
import { memoryDatabase } from '@/platform/database/memory';
import { Storage } from '@/storage/storage';
import { put } from '@/storage/table';
import { batches } from '@/storage/tables/batches';

/** The router behind `run`, as a device sees it that has made these batches and nothing else. */
export async function targetOn(run, made = []) {
  const storage = await Storage.open(memoryDatabase());
  await storage.save(made.map((batch) => put(batches, { routerId: 'r', id: batch.id }, batch)));
  return { run, storage, routerId: 'r' };
}

export const evidenceOn = async (run, made) => readEvidence(await targetOn(run, made));

/** Evidence without a router: nothing but the facts given. */
export const onlyFacts = (facts = {}) =>
  evidenceOf(
    { sales: new SalesIndex(), books: new Books(), issued: new Map(), sightings: new Map() },
    {
      now: undefined,
      bootedAt: 0,
      online: [],
      allProfiles: [],
      waiting: new Map(),
      kept: new Map(),
      ...facts,
    },
  );
