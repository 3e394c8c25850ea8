import { USERS_KEY } from '@/connection/user-table';
import { confirmedUsers } from '@/hotspot/batches/batch';
import { followPlans } from '@/hotspot/batches/follow-plans';
import { plansOnSale } from '@/hotspot/profiles/plans-on-sale';
import { openSalesCopy } from '@/hotspot/sales/copy';
import { syncSales } from '@/hotspot/sales/sync';
import { takeStock } from '@/hotspot/stock/stock';
import { createLister } from '@/hotspot/users/user-list';
import { readListEvidence, deviceRecords } from '@/hotspot/voucher/evidence';
import { noteOnline } from '@/hotspot/voucher/sightings';
import { batches } from '@/storage/tables/batches';
import { demand } from './violation';

/** A list must hold whatever was on the router from before it was asked for until after it arrived. */
export async function wholeList(onRouter, read, namesIn) {
  const before = onRouter();
  const result = await read();
  const [after, listed] = [new Set(onRouter()), new Set(namesIn(result))];
  const missing = before.filter((name) => after.has(name) && !listed.has(name));
  demand('whole-lists', missing.length === 0, `left out ${missing}`);
  return result;
}

export const names = (rows) => rows.map(({ name }) => name);
export const ourBatches = ({ app }) => app.storage.list(batches, app.routerId);
export const salesIn = ({ index }) => [...index.sales()].map(({ record }) => record);

/** By user table: the model's `outsideChanges` when it was last read whole. */
const readAt = new WeakMap();

function usersFromTable({ phone, site }, staleTime) {
  const { queries, userTable, run } = phone.handleOf(site);
  async function queryFn() {
    const { outsideChanges } = site.model;
    const all = await userTable.read(run);
    readAt.set(userTable, outsideChanges);
    return all;
  }
  return queries.fetchQuery({ queryKey: USERS_KEY, queryFn, staleTime, structuralSharing: false });
}

/** As after a pull to refresh. */
export const listUsers = (scene) =>
  wholeList(
    () => names(scene.model.users()),
    () => usersFromTable(scene, 0),
    names,
  );

export async function listSales({ app, model }) {
  const salesCopy = await openSalesCopy(app.storage, app.routerId);
  await wholeList(
    () => model.records(),
    () => syncSales(app.run, salesCopy),
    () => salesIn(salesCopy),
  );
  return salesCopy;
}

async function listOf({ app }, all, evidence) {
  await noteOnline(app.storage, app.routerId, evidence.online);
  return { entries: await createLister()(all, evidence, evidence), evidence };
}

export const judgeUsers = async (scene) =>
  listOf(scene, await listUsers(scene), await readListEvidence(scene.app));

/** The Users list as it stands: with no refresh, its table must have followed the app's writes and all logins. */
export async function watchUsers(scene) {
  const { app, phone, site, model } = scene;
  const { userTable } = phone.handleOf(site);
  const isFollowing = readAt.get(userTable) === model.outsideChanges;
  if (isFollowing) scene.world.count('effect: a list followed by itself');
  await usersFromTable(scene, isFollowing ? Infinity : 0);
  await listSales(scene);
  const evidence = await readListEvidence(app);
  userTable.followLogins(evidence);
  await phone.atRest();
  return listOf(scene, await usersFromTable(scene, Infinity), evidence);
}

export async function stockOf(scene, { entries, evidence }) {
  await followPlans(scene.app, evidence.allProfiles);
  const { storage, routerId } = scene.app;
  const records = deviceRecords(storage, routerId, evidence);
  return takeStock(entries, plansOnSale(evidence.allProfiles), ourBatches(scene), records);
}

export async function listStock(scene) {
  await listSales(scene);
  return stockOf(scene, await judgeUsers(scene));
}

/** A batch's summary, and its Share and Print buttons. */
export function showBatches(scene, batchIds) {
  const made = ourBatches(scene).filter(({ id }) => batchIds.includes(id));
  for (const voucher of made.flatMap(confirmedUsers)) scene.show(voucher);
}

export function showTicket(scene, { kind, saleId }) {
  if (kind === 'sold') showBatches(scene, [saleId]);
}
