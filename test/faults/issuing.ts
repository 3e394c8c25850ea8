import { openCodes } from '@/hotspot/batches/batch';
import { cutOffCounterSales } from '@/hotspot/batches/counter-sales';
import { createBatches } from '@/hotspot/batches/create-batches';
import { closeBatches, resumeBatches } from '@/hotspot/batches/resume-batches';
import { cancelCounterSale, finishCounterSale, sellVoucher } from '@/hotspot/counter/sell';
import { putBackVanished, writeOffVanished } from '@/hotspot/stock/settle-vanished';
import { readUnusedCards } from '@/hotspot/stock/unused';
import { pick } from './pick';
import { pickPlan } from './plans';
import { listStock, names, ourBatches, showBatches, showTicket } from './screens';
import { LIMITS } from './site';

export async function makeBatch(scene, choice) {
  const plan = await pickPlan(scene, choice);
  if (!plan) return;
  await scene.confirm();
  const { batchIds } = await createBatches(scene.app, {
    profile: plan.name,
    // From four codes on, a recent router gets a script.
    count: pick([3, 1, 4, 6, 2], choice),
    batchCount: pick([1, 1, 2], choice),
    password: pick(['code', 'random'], choice >> 1),
    shape: { prefix: 'v', length: 6, characters: 'mixed' },
    ...pick(LIMITS, choice >> 2),
    seller: '',
  });
  showBatches(scene, batchIds);
}

export async function sell(scene, choice) {
  const plan = await pickPlan(scene, choice);
  if (!plan) return;
  await scene.confirm();
  showTicket(scene, await sellVoucher(scene.app, plan));
}

export async function reprint(scene, choice) {
  const batch = pick((await listStock(scene)).batches, choice);
  if (!batch) return;
  await scene.confirm([], names(batch.vouchers));
  for (const { code, password, plan } of await readUnusedCards(scene.app, batch)) {
    scene.show({ name: code, password, profile: plan });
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
  scene.model.vouchers.isResumed = true;
  const giveUp = choice % 4 === 3;
  const ids = unfinishedBatches(scene).map(({ id }) => id);
  if (ids.length > 0) {
    await scene.confirm();
    const problem = giveUp ? undefined : (await resumeBatches(scene.app, ids)).problem;
    if (giveUp || problem === 'profile-missing') await closeBatches(scene.app, ids);
    showBatches(scene, ids);
  }
  for (const { id, codes } of cutOffCounterSales(ourBatches(scene))) {
    await scene.confirm(giveUp ? names(codes) : []);
    if (giveUp) await cancelCounterSale(scene.app, id);
    else showTicket(scene, await finishCounterSale(scene.app, id));
  }
}
