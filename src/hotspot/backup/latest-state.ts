import { inSlices } from '@/lib/in-slices';
import { batches, mergeBatch, type Batch } from '@/storage/tables/batches';
import { routers } from '@/storage/tables/routers';
import { salesPages, type SalesPage } from '@/storage/tables/sales';
import { batchComment } from '../comment/origin';
import type { RouterTarget } from '../router-target';
import { indexPages } from '../sales/sales-index';
import { restoreBytes } from '../users/raw-bytes';
import { wasSoldSince } from '../voucher/sale-of';
import { valuesIn } from './backup';
import { matchRouters } from './match-routers';
import type { SavedUser } from './snapshot';
import type { Source } from './source';

/** A snapshot, corrected by all that the backup's records and this phone know. */
export interface LatestState {
  /** With the vouchers of later batches, and with masked passwords filled in from batches. */
  users: SavedUser[];
  /** Names that were logged in with, voided or deleted, although the snapshot does not show it. */
  spent: Set<string>;
  batches: Batch[];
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

function unusedVoucher(batch: Batch, name: string, password: string): SavedUser {
  return {
    name,
    password,
    profile: batch.profile,
    comment: batchComment(batch.id),
    disabled: false,
    macAddress: '',
    server: batch.server ?? '',
    stage: 'unused',
    timeLeft: batch.timeLimit || undefined,
    dataLeft: batch.dataLimit || undefined,
  };
}

export async function latestState(target: RouterTarget, source: Source): Promise<LatestState> {
  const { storage } = target;
  const { backup, snapshot } = source;
  const idHere = matchRouters(storage, backup).get(source.routerId)?.id;
  const all = await latestBatches(target, source, idHere);

  const users = new Map<string, SavedUser>();
  await inSlices(snapshot.users, (user) => {
    // Names that differ only in bytes which are not UTF-8 read alike.
    const key = users.has(user.name) ? restoreBytes(user.name, 'name', user.rawBytes) : user.name;
    if (!users.has(key)) users.set(key, user);
  });
  const spent = new Set<string>();
  await inSlices(all, (batch) => {
    for (const { name, password = name, state, voidedAt, deletedAt } of batch.codes) {
      const user = users.get(name);
      if ((voidedAt ?? deletedAt) !== undefined) spent.add(name);
      if (state !== 'confirmed') continue;
      if (!user && batch.createdAt > snapshot.takenAt) users.set(name, unusedVoucher(batch, name, password));
      else if (user && user.password === undefined) users.set(name, { ...user, password });
    }
  });

  async function noteSales(pages: readonly SalesPage[], copiedAt: number): Promise<void> {
    const sales = await indexPages(pages);
    await inSlices(users.values(), (user) => wasSoldSince(user, sales, copiedAt) && spent.add(user.name));
  }
  const since = snapshot.routerTime ?? 0;
  await noteSales(valuesIn(backup, salesPages, source.routerId), since);
  for (const { id } of storage.list(routers)) {
    // Another site may have sold a code of the same name.
    const sameSite = id === idHere || id === target.routerId;
    await noteSales(await storage.read(salesPages, id), sameSite ? since : Infinity);
  }
  return { users: [...users.values()], spent, batches: all };
}
