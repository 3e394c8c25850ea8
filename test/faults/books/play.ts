import { noteRouterClock } from '@/hotspot/router-now';
import { put } from '@/storage/table';
import { routers } from '@/storage/tables/routers';
import { Phone } from '../phone';
import { inWorld } from '../play';
import { savedRouterOf } from '../site';
import { demand } from '../violation';
import { catchUp, deskIn, judgeBooks, readBooks } from './closing';
import { enrolMembers } from './members';
import { SHOP_OPERATIONS, tidyUp } from './operations';
import { shopSchedule } from './schedule';
import { restock } from './sellers';
import { openShop, ShopScene } from './shop';

const NEWCOMER = 2;

async function playStep(world, step) {
  const [{ router }] = world.sites;
  const { play, offPhone, spared } = SHOP_OPERATIONS[step.operation];
  for (const phone of world.phones) if (!phone.alive) await phone.launch();
  // Two counts of one batch in one second have no order.
  router.clock.advance(5);
  const faults = step.faults.filter(({ kind }) => !spared?.test(kind));
  const meanwhile = step.meanwhile && (() => playStep(world, { ...step.meanwhile, phone: 1 - step.phone }));
  await new ShopScene(world, { ...step, faults }, meanwhile).play(async (scene, choice) => {
    await play(scene, choice);
    if (!offPhone) await tidyUp(scene);
  });
}

/** With no fault in the way, nothing may fail. */
async function calmly(world, phone, action) {
  let result;
  const failure = await new ShopScene(world, { operation: 'calm', phone }).play(async (scene) => {
    result = await action(scene);
  });
  demand('recovers', !failure, failure?.stack);
  return result;
}

async function playSteps(world, steps) {
  const [site] = world.sites;
  for (const [index, phone] of world.phones.entries()) {
    await phone.launch();
    await phone.storage.save([put(routers, { routerId: site.id }, savedRouterOf(site))]);
    await calmly(world, index, ({ app }) => noteRouterClock(app.run, app.storage, app.routerId));
  }
  await calmly(world, 0, async (scene) => {
    await enrolMembers(scene);
    await restock(scene, 4);
    await tidyUp(scene);
  });
  for (const step of steps) await playStep(world, step);

  if (site.model.diskIsFull) site.router.powerCut();
  site.router.freeDisk();
  for (const phone of world.phones) await phone.launch();
  // The first must hear what the second had kept to itself.
  for (const phone of [0, 1, 0]) await calmly(world, phone, catchUp);
  const desks = [await calmly(world, 0, deskIn), await calmly(world, 1, deskIn)];
  const shown = [];
  for (const phone of [0, 1, NEWCOMER])
    shown.push(await calmly(world, phone, (scene) => readBooks(scene, desks)));
  judgeBooks(site, shown);
}

/** Two copies of the app work on one router, and a third reads it for the first time at the end. */
async function playShop({ shop, steps }, tally) {
  const phones = [0, 1, NEWCOMER].map(() => Object.assign(new Phone(), { tenders: [] }));
  await inWorld(phones, [await openShop(shop)], (world) => playSteps(world, steps), tally);
}

export const BOOKS_RUNS = { schedule: shopSchedule, play: playShop };
