import { cutOffCounterSales } from '@/hotspot/batches/counter-sales';
import { deskOf } from '@/hotspot/books/outbox';
import { readUser } from '@/hotspot/check/lookup';
import { renew } from '@/hotspot/check/renew';
import { cancelCounterSale, finishCounterSale, sellVoucher } from '@/hotspot/counter/sell';
import { undoCounterSale } from '@/hotspot/counter/undo';
import { closeTill, tillState } from '@/hotspot/figures/till';
import { booksOf } from '@/hotspot/members/change-member';
import { users } from '@/routeros/menus/users';
import { pick } from '../pick';
import { pickPlan } from '../plans';
import { ourBatches } from '../screens';
import { TIME_LIMIT } from '../site';
import { PLAN } from './shop';

function showTicket({ model, phone, world }, { kind, saleId }, tender) {
  if (kind !== 'sold' || !phone.alive) return;
  const payment = model.payments.get(saleId);
  payment.isUnshown = false;
  if (tender) payment.tenders = [tender];
  world.count(`sold: ${tender ?? 'finished later'}`);
}

export async function sell(scene, choice) {
  const { model, who } = scene;
  const plan = await pickPlan(scene, 0);
  await scene.confirm();
  const tender = pick(['cash', 'transfer', 'free'], choice);
  // Tapping the plan again finishes a sale that was cut off.
  scene.phone.tenders.push(tender);
  model.asking = { amount: model.pricesOf(PLAN).sellingPrice, tenders: scene.phone.tenders, phone: who };
  showTicket(scene, await sellVoucher(scene.app, plan, { tender }), tender);
}

export async function finishSales(scene, giveUp) {
  for (const { id, sellingPrice } of cutOffCounterSales(ourBatches(scene))) {
    // The notice names the price that the sale was begun at.
    scene.model.asking = { amount: sellingPrice, tenders: scene.phone.tenders, phone: scene.who };
    if (giveUp) await cancelCounterSale(scene.app, id);
    else showTicket(scene, await finishCounterSale(scene.app, id));
  }
}

const tickets = ({ model }) =>
  [...model.payments].filter(([, { code, isUnshown, isUnheard }]) => code && !isUnshown && !isUnheard);

export async function undoSale(scene, choice) {
  const own = tickets(scene).filter(([, { phone, isRenewal }]) => phone === scene.who && !isRenewal);
  const [saleId, payment] = own.at(-1) ?? [];
  if (!payment) return;
  await scene.confirm();
  const before = payment.times;
  payment.times = [...before, 0];
  const result = await undoCounterSale(scene.app, saleId, { evenIfUsed: choice % 2 === 0 });
  payment.times = result === 'undone' ? [0] : before;
  payment.mustStop = result === 'undone' && !scene.model.diskIsFull;
  scene.world.count(`undo: ${result}`);
}

export async function renewCode(scene, choice) {
  const { app, model } = scene;
  const [, ticket] = pick(tickets(scene), choice) ?? [];
  const [listed] = ticket ? await users.list(app.run, { name: ticket.code }) : [];
  const shown = listed && (await readUser(app.run, listed))?.user;
  if (!shown) return;
  await scene.confirm();
  const asking = (model.asking = { ...scene.newPayment(choice), isRenewal: true });
  const { amount, tender } = asking;
  const { outcome } = await renew(app, shown, { profile: PLAN, timeLimit: TIME_LIMIT, amount, tender });
  if (outcome !== 'done') return;
  const payment = [...model.payments.values()].find((each) => each.amount === amount);
  Object.assign(payment, { isUnheard: false, times: [1] });
  scene.world.count('effect: a renewal was booked');
}

export function ticketLogsIn(scene, choice) {
  const [, ticket] = pick(tickets(scene), choice) ?? [];
  if (ticket) scene.router.customers.login(ticket.code);
}

export async function closeOwnTill(scene, choice) {
  await scene.confirm();
  const books = await booksOf(scene.app);
  const { expected } = tillState(books, deskOf(scene.app));
  await closeTill(scene.app, books, { counted: Math.max(0, expected), float: pick([0, 500_000], choice) });
}
