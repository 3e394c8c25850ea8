import { openCodes } from '@/hotspot/batches/batch';
import { cutOffCounterSales } from '@/hotspot/batches/counter-sales';
import { createBatches } from '@/hotspot/batches/create-batches';
import { closeBatches, resumeBatches } from '@/hotspot/batches/resume-batches';
import { cancelCounterSale, finishCounterSale, sellVoucher } from '@/hotspot/counter/sell';
import { plansOnSale } from '@/hotspot/profiles/plans-on-sale';
import { putBackVanished, writeOffVanished } from '@/hotspot/stock/settle-vanished';
import { readUnusedCards } from '@/hotspot/stock/unused';
import { profiles } from '@/routeros/menus/profiles';
import { pick } from './events';
import { listStock, names, ourBatches, showBatches, showTicket } from './screens';
import { PLANS, TIME_LIMIT } from './site';

export async function makeBatch(scene, choice) {
  await scene.confirm();
  const { batchIds } = await createBatches(scene.app, {
    profile: pick(PLANS, choice),
    // From four codes on, a recent router gets a script.
    count: pick([3, 1, 4, 6, 2], choice),
    batchCount: pick([1, 1, 2], choice),
    password: pick(['code', 'random'], choice >> 1),
    shape: { prefix: 'v', length: 6, characters: 'mixed' },
    timeLimit: TIME_LIMIT,
    dataLimit: 0,
    seller: '',
  });
  showBatches(scene, batchIds);
}

export async function sell(scene, choice) {
  const plan = pick(plansOnSale(await profiles.list(scene.app.run)), choice);
  if (!plan) return;
  await scene.confirm();
  showTicket(scene, await sellVoucher(scene.app, plan));
}

export async function reprint(scene, choice) {
  const batch = pick((await listStock(scene)).batches, choice);
  if (!batch) return;
  await scene.confirm([], names(batch.vouchers));
  for (const { code, password } of await readUnusedCards(scene.app, batch)) {
    scene.show({ name: code, password, profile: scene.router.find('/ip/hotspot/user', code)?.profile });
  }
}

/** The operator knows what was deleted from the second phone, and has the rest put back. */
export async function settleVanished(scene) {
  const { vanished } = await listStock(scene);
  if (vanished.length === 0) return;
  const deleted = vanished.filter((name) => scene.model.deletedElsewhere.has(name));
  const lost = vanished.filter((name) => !deleted.includes(name));
  await scene.confirm();
  await writeOffVanished(scene.app, deleted);
  const { outcomes } = await putBackVanished(scene.app, lost);
  if (outcomes.some(({ state }) => state === 'added')) scene.world.count('effect: lost codes were put back');
}

export const unfinishedBatches = (scene) =>
  ourBatches(scene).filter((batch) => !batch.counterSale && openCodes(batch).length > 0);

/** Answers the notices about cut-off batches and sales: mostly by finishing them, at times by giving up. */
export async function finishIssuing(scene, choice) {
  const giveUp = choice % 4 === 3;
  const ids = unfinishedBatches(scene).map(({ id }) => id);
  if (ids.length > 0) {
    await scene.confirm();
    await (giveUp ? closeBatches : resumeBatches)(scene.app, ids);
    showBatches(scene, ids);
  }
  for (const { id, codes } of cutOffCounterSales(ourBatches(scene))) {
    await scene.confirm(giveUp ? names(codes) : []);
    if (giveUp) await cancelCounterSale(scene.app, id);
    else showTicket(scene, await finishCounterSale(scene.app, id));
  }
}
