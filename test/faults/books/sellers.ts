import { confirmedUsers, openCodes } from '@/hotspot/batches/batch';
import { createBatches } from '@/hotspot/batches/create-batches';
import { resumeBatches } from '@/hotspot/batches/resume-batches';
import { undoDraft } from '@/hotspot/books/drafts';
import { booksNow, recordEntries } from '@/hotspot/books/outbox';
import { sellerAccount } from '@/hotspot/figures/seller-account';
import { holdingsOf } from '@/hotspot/sellers/holdings';
import { restockOrders } from '@/hotspot/sellers/restock';
import { countable, countDrafts } from '@/hotspot/sellers/settle';
import { cardPicker } from '@/hotspot/stock/pick-cards';
import { voidCards } from '@/hotspot/stock/unused';
import { createLister } from '@/hotspot/users/user-list';
import { readAllUsers } from '@/hotspot/users/read-users';
import { readEvidence } from '@/hotspot/voucher/evidence';
import { pick } from '../pick';
import { pickPlan } from '../plans';
import { names, ourBatches, stockOf } from '../screens';
import { PLAN, SELLERS } from './shop';

async function sellerPage(scene, seller) {
  const all = await readAllUsers(scene.app.run);
  const evidence = await readEvidence(scene.app);
  const { batches } = await stockOf(scene, {
    entries: await createLister()(all, evidence, evidence),
    evidence,
  });
  const account = sellerAccount(evidence, seller);
  return { ledger: evidence, batches, account, holdings: holdingsOf(evidence, account, batches) };
}

const printed = (scene) => ourBatches(scene).filter(({ counterSale }) => !counterSale);

/** Only a batch that is whole goes to its seller. */
function handOver(scene) {
  for (const batch of scene.phone.alive ? printed(scene) : []) {
    const cards = confirmedUsers(batch);
    const order = scene.model.restocks.get(batch.shape.prefix);
    if (!order.key && cards.length === order.count)
      scene.model.handOver(order, cards[0].comment, names(cards));
  }
}

export async function restock(scene, choice) {
  const { app, model, world } = scene;
  const offer = await pickPlan(scene, 0);
  await scene.confirm();
  const [seller, count, prefix] = [pick(SELLERS, choice), pick([3, 5, 4], choice), `k${++world.serial}x`];
  model.restocks.set(prefix, { seller, count, price: model.pricesOf(PLAN).price, events: [] });
  const [order] = restockOrders(seller, [{ offer, count }], { made: [], noPassword: false });
  await createBatches(app, [{ ...order, shape: { ...order.shape, prefix } }]);
  handOver(scene);
}

export async function finishRestocks(scene) {
  const ids = printed(scene).flatMap((batch) => (openCodes(batch).length > 0 ? batch.id : []));
  if (ids.length > 0) await resumeBatches(scene.app, ids);
  handOver(scene);
}

/** Some who buy a card keep it for later. A login on a full disk is a stated limit. */
export function cardsAreBought({ model, router }, choice) {
  const batch = pick(model.handedOver(), choice);
  if (!batch || batch.isAtCounter) return;
  batch.bought.push(...batch.inHand.splice(0, pick([2, 1, 0], choice)));
  const code = batch.bought.find((each) => !model.logins.has(each));
  if (code && choice % 5 < 3 && !model.diskIsFull && router.customers.login(code).ok) model.loggedIn(code);
}

export async function takeCardsBack(scene, choice) {
  const batch = pick(scene.model.handedOver(), choice);
  if (!batch) return;
  const { batches } = await sellerPage(scene, batch.seller);
  const { cards } = cardPicker(batches)(batch.inHand.slice(-pick([1, 2, 1], choice)).join(','));
  // Nobody buys a card that the operator is holding.
  batch.isAtCounter = true;
  await scene.confirm().finally(() => (batch.isAtCounter = false));
  const { outcomes } = await voidCards(scene.app, cards, pick(['returned', 'voided'], choice >> 1));
  if (outcomes.some(({ state }) => state === 'done')) scene.world.count('effect: cards were taken back');
}

async function pay({ app, model }, payment, counts) {
  const { seller, amount, tender } = payment;
  model.payments.set(amount, Object.assign(payment, { times: [0, 1] }));
  await recordEntries(app, [...counts, { kind: 'settlement', seller, amount, tender }]);
  payment.times = [1];
}

/** Needs no link. */
export async function sellerPays(scene, choice) {
  await scene.confirm();
  await pay(scene, { ...scene.newPayment(choice), seller: pick(SELLERS, choice) }, []);
}

/** The operator counts each batch that the page shows as the hand-over slip does. */
export async function settle(scene, choice) {
  const { seller } = pick(scene.model.handedOver(), choice) ?? {};
  if (!seller) return;
  const { ledger, account, holdings } = await sellerPage(scene, seller);
  const payment = { ...scene.newPayment(choice), seller };
  const [inHand, counted] = [new Map(), []];
  for (const { key, given } of holdings.filter(countable)) {
    const batch = scene.model.handedOver().find((each) => each.key === key);
    if (batch?.given !== given || batch.isUnsure) continue;
    inHand.set(key, batch.inHand.length);
    batch.isHeldBack ||= batch.bought.some((code) => !scene.model.logins.has(code));
    counted.push([batch, batch.bought.length, batch.price]);
  }
  const counts = countDrafts(ledger, account, holdings, inHand, booksNow(scene.app));
  await scene.confirm();
  for (const [{ events }, gone, price] of counted) events.push({ price, gone, payment });
  if (counted.length > 0) scene.world.count('effect: a batch was counted');
  await pay(scene, payment, counts);
}

export async function undoSellerPayment(scene, choice) {
  const { app, model, who } = scene;
  const ledger = await readEvidence(app);
  const entry = sellerAccount(ledger, pick(SELLERS, choice)).settlements.at(-1);
  if (!entry) return;
  await scene.confirm();
  const payment = model.payments.get(entry.amount);
  Object.assign(payment, { wasSeen: true, times: [...payment.times, 0] });
  model.tillsAreOwn &&= payment.phone === who;
  await recordEntries(app, [undoDraft(ledger.books, entry)]);
  payment.times = [0];
}
