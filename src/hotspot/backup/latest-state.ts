import { inSlices } from '@/lib/in-slices';
import { batches, mergeBatch, type Batch } from '@/storage/tables/batches';
import { routers } from '@/storage/tables/routers';
import { salesPages, type SalesPage } from '@/storage/tables/sales';
import { sightings } from '@/storage/tables/sightings';
import { changePages, latestChanges } from '@/storage/tables/user-changes';
import { isVoided } from '../books/cards';
import { batchComment, batchOrigin, prepaidId } from '../comment/origin';
import type { RouterTarget } from '../router-target';
import { RecordLedger, recordsOn } from '../sales/ledger';
import type { Sale } from '../sales/sale';
import { restoreBytes } from '../users/raw-bytes';
import { limitsOf } from '../voucher/limits';
import { wasSoldSince } from '../voucher/sale-of';
import { wasSeenOnline } from '../voucher/sightings';
import { valuesIn } from './backup';
import { loggedChanges } from './change-log';
import { matchRouters } from './match-routers';
import { replayChanges } from './replay-changes';
import type { SavedUser, Snapshot } from './snapshot';
import type { Source } from './source';

/** A snapshot, corrected by all that the backup's records and this phone know. */
export interface LatestState {
  /** With later changes and the vouchers of later batches, and with masked passwords filled in from batches. */
  users: SavedUser[];
  /** Names that were voided or deleted since. */
  removed: Set<string>;
  /** Names whose first login came since, with its sale if it has one. How much they have used is not known. */
  used: Map<string, Sale | undefined>;
  batches: Batch[];
  /** Those made after the backup, each under the name that its plan had in it. */
  laterBatches: Batch[];
}

/** A batch may be kept under several routers by now, and a code voided under any of them. */
async function latestBatches({ storage }: RouterTarget, source: Source, idHere?: string): Promise<Batch[]> {
  const found = new Map(valuesIn(source.backup, batches, source.routerId).map((batch) => [batch.id, batch]));
  const onPhone = storage.list(batches);
  for (const batch of onPhone)
    if (batch.routerId === idHere && !found.has(batch.id)) found.set(batch.id, batch);
  await inSlices(onPhone, (batch) => {
    const known = found.get(batch.id);
    if (known?.createdAt === batch.createdAt && known !== batch)
      found.set(batch.id, mergeBatch(batch, known));
  });
  return [...found.values()];
}

/** A backup that this device made holds every batch that it had, which tells without a clock. */
function laterBatchTest(
  { storage }: RouterTarget,
  source: Source,
  idHere?: string,
): (batch: Batch) => boolean {
  const { backup, snapshot, routerId } = source;
  const madeHere = storage.get(latestChanges, { routerId: idHere })?.snapshots.includes(snapshot.loggedAt);
  const backedUp = new Set(valuesIn(backup, batches, routerId).map(({ id }) => id));
  return ({ id, createdAt }) => createdAt > snapshot.takenAt || (madeHere === true && !backedUp.has(id));
}

function asOfBackup(batch: Batch, { plans }: Snapshot): Batch {
  const plan =
    plans.find(({ name }) => name === batch.profile) ??
    plans.find(({ idThen }) => idThen !== undefined && idThen === batch.profileId);
  return plan ? { ...batch, profile: plan.name } : batch;
}

function unusedVoucher(batch: Batch, name: string, password: string): SavedUser {
  const { id, profile, server } = batch;
  return { name, password, profile, comment: batchComment(id), server, ...limitsOf(batch) };
}

/** `site` holds the ids under which this device knows the backup's router and its replacement. */
async function newsSince(
  { storage }: RouterTarget,
  { backup, snapshot, routerId }: Source,
  site: readonly string[],
  users: readonly SavedUser[],
): Promise<{ used: LatestState['used']; voided: string[] }> {
  const voided: string[] = [];
  const used: LatestState['used'] = new Map();
  const lately = site.flatMap((id) => storage.get(sightings, { routerId: id }) ?? []);
  const seen = { sightings: new Map(lately.map((sighting) => [sighting.user, sighting])), bootedAt: 0 };
  await inSlices(
    users,
    (user) => !user.wasUsed && wasSeenOnline(user, seen) && used.set(user.name, undefined),
  );

  async function noteSales(pages: readonly SalesPage[], copiedAt: number): Promise<void> {
    const { sales, books } = await RecordLedger.of(recordsOn(pages));
    await inSlices(users, (user) => {
      const batch = batchOrigin(user.comment)?.key;
      if (batch && (isVoided(books, user.name, batch) || books.isUndone(prepaidId(batch) ?? '')))
        voided.push(user.name);
      // The router's clock may have been behind at the backup.
      const since = Math.max(copiedAt, (user.lastSoldAt ?? 0) + 1);
      if (wasSoldSince(user, sales, since)) used.set(user.name, sales.salesOf(user.name).at(-1));
    });
  }
  const copiedAt = snapshot.routerTime ?? 0;
  await noteSales(valuesIn(backup, salesPages, routerId), copiedAt);
  for (const { id } of storage.list(routers)) {
    // Another site may have sold a code of the same name.
    await noteSales(await storage.read(salesPages, id), site.includes(id) ? copiedAt : Infinity);
  }
  return { used, voided };
}

export async function latestState(target: RouterTarget, source: Source): Promise<LatestState> {
  const { storage } = target;
  const { backup, snapshot, routerId } = source;
  const idHere = matchRouters(storage, backup).get(routerId)?.id;
  const site = [...new Set([idHere ?? target.routerId, target.routerId])];
  const all = await latestBatches(target, source, idHere);
  const laterOnes = all.filter(laterBatchTest(target, source, idHere));
  const laterById = new Map(laterOnes.map((batch) => [batch.id, asOfBackup(batch, snapshot)]));

  const byName = new Map<string, SavedUser>();
  await inSlices(snapshot.users, (user) => {
    // Names that differ only in bytes which are not UTF-8 read alike.
    const key = byName.has(user.name) ? restoreBytes(user.name, 'name', user.rawBytes) : user.name;
    if (!byName.has(key)) byName.set(key, user);
  });
  const removed = new Set<string>();
  await inSlices(all, (batch) => {
    const madeSince = laterById.get(batch.id);
    for (const { name, password = name, state, voidedAt, deletedAt } of batch.codes) {
      const user = byName.get(name);
      if ((voidedAt ?? deletedAt) !== undefined) removed.add(name);
      if (state !== 'confirmed') continue;
      if (!user && madeSince) byName.set(name, unusedVoucher(madeSince, name, password));
      else if (user && user.password === undefined) byName.set(name, { ...user, password });
    }
  });

  const inBackup = [...valuesIn(backup, changePages, routerId), ...valuesIn(backup, latestChanges, routerId)];
  const onDevice = await Promise.all(site.map((id) => loggedChanges(storage, id)));
  const logged = [...inBackup.flatMap(({ changes }) => changes), ...onDevice.flat()];
  const later = logged.filter(({ at }) => at > snapshot.loggedAt);
  for (const name of await replayChanges(byName, later)) removed.add(name);

  const users = [...byName.values()];
  const { used, voided } = await newsSince(target, source, site, users);
  return {
    users,
    removed: new Set([...removed, ...voided]),
    used,
    batches: all,
    laterBatches: [...laterById.values()],
  };
}
