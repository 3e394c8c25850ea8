import { finishDeletions } from '@/hotspot/batches/deletions';
import { settleRenewals } from '@/hotspot/check/open-renewals';
import { finishPayments } from '@/hotspot/members/payments';
import { sendEntries } from '@/hotspot/sales/send';
import { advance } from '../events';
import { pick } from '../pick';
import { pickPlan, save } from '../plans';
import { clearSales } from '../records';
import { closeOwnTill, finishSales, renewCode, sell, ticketLogsIn, undoSale } from './counter';
import { bothTakeOnePayment, memberPays, undoMemberPayment } from './members';
import {
  cardsAreBought,
  finishRestocks,
  restock,
  sellerPays,
  settle,
  takeCardsBack,
  undoSellerPayment,
} from './sellers';

/** What an open router's screens do unasked. */
export async function tidyUp({ app }) {
  for (const finish of [settleRenewals, finishPayments, finishDeletions, sendEntries]) await finish(app);
}

export async function finishIssuing(scene, choice) {
  await finishRestocks(scene);
  await finishSales(scene, choice % 3 === 1);
}

async function changePrice(scene, choice, reachesStock = false) {
  const opened = await pickPlan(scene, 0);
  await scene.confirm();
  const price = pick([6_000_000, 2_000_000, 3_000_000], choice);
  const terms = { ...opened.terms, price, sellingPrice: price + 1_500_000 };
  const { kind } = await save(scene, opened, { terms, reachesStock });
  if (kind !== 'saved' || !reachesStock || price === opened.terms.price) return;
  for (const batch of scene.model.restocks.values()) batch.price = price;
}

/** A count that finds cards bought and unused holds their batch back, but only on a device that has heard of it. */
async function repriceStock(scene, choice) {
  const { model } = scene;
  await scene.confirm();
  if (model.diskIsFull || model.handedOver().some(({ isHeldBack }) => isHeldBack)) return;
  await changePrice(scene, choice, true);
}

function customersCome(scene, choice) {
  cardsAreBought(scene, choice);
  if (choice % 2 === 0 && !scene.model.diskIsFull) ticketLogsIn(scene, choice >> 1);
}

function makeRoom({ router }) {
  router.powerCut();
  router.freeDisk();
}

/** `offPhone` is what the world does while both phones lie still. `spared` matches faults that are left out. */
export const SHOP_OPERATIONS = {
  'counter sale': { weight: 5, play: sell },
  'undo a sale': { weight: 2, play: undoSale },
  renewal: { weight: 3, play: renewCode },
  'finish or give up': { weight: 2, play: finishIssuing },
  restock: { weight: 2, play: restock },
  'take cards back': { weight: 3, play: takeCardsBack },
  settle: { weight: 4, play: settle },
  'a seller pays': { weight: 1, play: sellerPays },
  "undo a seller's payment": { weight: 1, play: undoSellerPayment },
  'a member pays': { weight: 5, play: memberPays },
  'both take one payment': { weight: 2, play: bothTakeOnePayment },
  "undo a member's payment": { weight: 3, play: undoMemberPayment },
  // The earlier terms that a full disk may forget are a stated limit.
  'change a price': { weight: 2, spared: /full disk/, play: changePrice },
  // Nothing would tell which price a card has after this was cut off.
  'reprice unsold cards': { weight: 2, spared: /./, play: repriceStock },
  'close a till': { weight: 2, play: closeOwnTill },
  'clear old months': { weight: 1, play: clearSales },
  'customers come': { weight: 6, offPhone: true, play: customersCome },
  // The shop opens on the last day of a month.
  'a day passes': { weight: 1, offPhone: true, play: ({ router }) => advance(router, 90_000) },
  'power cut, then room is made': { weight: 1, offPhone: true, play: makeRoom },
};
