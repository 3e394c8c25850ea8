import { confirmedUsers } from '@/hotspot/batches/batch';
import { plansOnSale } from '@/hotspot/profiles/plans-on-sale';
import { openSalesCopy } from '@/hotspot/sales/copy';
import { syncSales } from '@/hotspot/sales/sync';
import { takeStock } from '@/hotspot/stock/stock';
import { readAllUsers } from '@/hotspot/users/read-users';
import { readListEvidence, deviceRecords } from '@/hotspot/voucher/evidence';
import { voucherStatus } from '@/hotspot/voucher/status';
import { profiles } from '@/routeros/menus/profiles';
import { batches } from '@/storage/tables/batches';
import { demand } from './model';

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

export const listUsers = ({ app, model }) =>
  wholeList(
    () => names(model.users()),
    () => readAllUsers(app.run),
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

export async function judgeUsers(scene) {
  const [users, evidence] = [await listUsers(scene), await readListEvidence(scene.app)];
  return users.map((user) => ({ user, status: voucherStatus(user, evidence) }));
}

export async function listStock(scene) {
  const { ledger } = await listSales(scene);
  const judged = await judgeUsers(scene);
  const plans = plansOnSale(await profiles.list(scene.app.run));
  return takeStock(
    judged,
    plans,
    ourBatches(scene),
    deviceRecords(scene.app.storage, scene.app.routerId, ledger),
  );
}

/** A batch's summary, and its Share and Print buttons. */
export function showBatches(scene, batchIds) {
  const made = ourBatches(scene).filter(({ id }) => batchIds.includes(id));
  for (const voucher of made.flatMap(confirmedUsers)) scene.show(voucher);
}

export function showTicket(scene, { kind, saleId }) {
  if (kind === 'sold') showBatches(scene, [saleId]);
}
