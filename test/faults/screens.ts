import { openSalesBook } from '@/hotspot/sales/book';
import { syncSales } from '@/hotspot/sales/sync';
import { readStatusContext } from '@/hotspot/status-context';
import { readHistory } from '@/hotspot/stock/history';
import { plansOnSale } from '@/hotspot/stock/plans-on-sale';
import { takeStock } from '@/hotspot/stock/stock';
import { readAllUsers } from '@/hotspot/users/read-users';
import { voucherStatus } from '@/hotspot/voucher-status';
import { confirmedVouchers } from '@/hotspot/vouchers/batch';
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
export const salesIn = ({ ledger }) => [...ledger.sales()].map(({ record }) => record);

export const listUsers = ({ app, model }) =>
  wholeList(
    () => names(model.users()),
    () => readAllUsers(app.run),
    names,
  );

export async function listSales({ app, model }) {
  const book = await openSalesBook(app.storage, app.routerId);
  await wholeList(
    () => model.records(),
    () => syncSales(app.run, book),
    () => salesIn(book),
  );
  return book;
}

export async function judgeUsers(scene) {
  const [users, context] = [await listUsers(scene), await readStatusContext(scene.app.run)];
  return users.map((user) => ({ user, status: voucherStatus(user, context) }));
}

export async function listStock(scene) {
  const judged = await judgeUsers(scene);
  const { ledger } = await listSales(scene);
  const plans = plansOnSale(await profiles.list(scene.app.run));
  return takeStock(judged, plans, await readHistory(ourBatches(scene), ledger));
}

/** A batch's summary, and its Share and Print buttons. */
export function showBatches(scene, batchIds) {
  const made = ourBatches(scene).filter(({ id }) => batchIds.includes(id));
  for (const voucher of made.flatMap(confirmedVouchers)) scene.show(voucher);
}

export function showTicket(scene, { kind, saleId }) {
  if (kind === 'sold') showBatches(scene, [saleId]);
}
