import { cutOffCounterSales } from '@/hotspot/batches/counter-sales';
import { passTime } from './events';
import { finishIssuing, settleVanished, unfinishedBatches } from './issuing';
import { purchase, purchaseIn } from './model';
import { repair } from './plans';
import { readEveryScreen } from './readers';
import { Scene } from './scene';
import { listSales, ourBatches, salesIn, showBatches } from './screens';
import { demand } from './violation';
import { isStamped, planOf } from './vouchers';

/** Takes up all that the app offers after a launch, with no fault in the way. */
async function takeUpOffers(scene) {
  const { unfinished } = scene.site;
  // A replaced router needs its plans before anything else can be finished.
  for (let round = 0; round < 2; round++) for (const attempt of [...unfinished]) await attempt(scene);
  await finishIssuing(scene, scene.world.serial);
  await settleVanished(scene);
  const open =
    unfinished.size + unfinishedBatches(scene).length + cutOffCounterSales(ourBatches(scene)).length;
  demand('recovers', open === 0, `${open} jobs are still unfinished`);
}

function checkCodes(scene) {
  const { model } = scene;
  const users = model.users();
  for (const [name, { password, plan }] of model.shown) {
    const rows = users.filter((user) => user.name === name);
    if (rows.length === 0 && model.isExcused(name)) continue;
    demand('shown-exists', rows.length === 1, `${name} exists ${rows.length} times`);
    const works = rows[0].password === password && planOf(rows[0].profile) === plan;
    demand('shown-exists', works, `${name} is not the voucher that was shown`);
  }

  const known = new Map(ourBatches(scene).flatMap(({ codes }) => codes.map((code) => [code.name, code])));
  for (const user of users) {
    const { name, comment = '' } = user;
    const code = known.get(name);
    const live = code?.state === 'confirmed' && code.voidedAt === undefined;
    // A sale that was cancelled stays on the router when somebody has used it.
    const spared = code !== undefined && (comment.includes('renewed') || model.used.has(name));
    demand('phone-knows', !comment.includes('vc:') || live || spared, `${name} is ${JSON.stringify(code)}`);
    demand('stays-gone', !model.mustBeGone.has(name), `${name} was deleted`);
    const sold = model.sales.get(purchase(name, comment));
    demand('stays-gone', isStamped(user) || !sold, `${name} was used, and is like new`);
  }
}

function checkSales({ model }, records) {
  const found = records.map(purchaseIn);
  for (const key of found) demand('sales-match', model.sales.has(key), `no login for the sale of ${key}`);
  for (const [key, certain] of model.sales) {
    const times = found.filter((each) => each === key).length;
    demand('sales-match', times === 1 || (times === 0 && !certain), `${key} is counted ${times} times`);
  }
}

/** The worst comes first: a full disk loses power. Then the routers are put right and the app starts afresh. */
export async function recoverAndCheck(world) {
  for (const { router, model } of world.sites) {
    if (model.diskIsFull) router.powerCut();
    router.freeDisk();
    router.clock.sync();
  }
  for (const phone of world.phones) {
    phone.clockError = 0;
    await phone.launch();
  }
  for (const site of world.sites) {
    const failure = await new Scene(world, site, { operation: 'recovery' }).play(async (scene) => {
      await takeUpOffers(scene);
      passTime(world, 60);
      if (site.model.vouchers.clockWasWrong) await repair(scene);
      scene.writes();
      const printable = ourBatches(scene).map(({ id }) => id);
      showBatches(scene, printable);
      checkCodes(scene);
      for (const user of scene.model.users()) scene.model.vouchers.checkTime(user);
      checkSales(scene, salesIn(await listSales(scene)));
      // Most steps are on the first router, and this reading is the dearest part of a schedule.
      if (site === world.sites[0]) await readEveryScreen(scene);
    });
    demand('recovers', !failure, failure?.stack);
  }
}
