import fc from 'fast-check';
import { put } from '@/storage/table';
import { routers } from '@/storage/tables/routers';
import { takeControl } from './determinism';
import { OPERATIONS } from './operations';
import { Phone } from './phone';
import { recoverAndCheck } from './recovery';
import { Scene } from './scene';
import { schedule } from './schedule';
import { openSite, savedRouterOf, START } from './site';
import { unlessStuck } from './stuck';

/** Gives the first steps some stock of our own to work on. */
const OPENING = { operation: 'batch', site: 0, choice: 0 };

async function playSteps(world, steps) {
  const { phones, sites } = world;
  for (const phone of phones) {
    await phone.launch();
    await phone.storage.save(sites.map((site) => put(routers, { routerId: site.id }, savedRouterOf(site))));
  }
  for (const step of [OPENING, ...steps]) {
    for (const phone of phones) if (!phone.alive) await phone.launch();
    await new Scene(world, sites[step.site], step).play(OPERATIONS[step.operation].play);
  }
  await recoverAndCheck(world);
}

/** Rejects with a `Violation` when a promise is broken. `tally` counts what really happened. */
export async function inWorld(phones, sites, work, tally = new Map()) {
  const control = takeControl(() => Date.parse(`${START}Z`) + sites[0].router.machine.elapsed * 1000);
  const count = (...keys) => keys.forEach((key) => tally.set(key, (tally.get(key) ?? 0) + 1));
  const world = { phones, sites, control, count, serial: 0 };
  try {
    const [{ router, endpoint }] = sites;
    count(`setup: ${endpoint.protocol} ${router.machine.version}`);
    count(...Object.entries(router.quirks).map(([name, value]) => `quirk: ${name} ${value}`));
    await unlessStuck(work(world), () => phones.reduce((sum, phone) => sum + phone.steps, 0));
  } finally {
    for (const phone of phones) phone.kill();
    control.release();
    await Promise.all(sites.map(({ simulator }) => simulator.close()));
  }
}

export async function play({ sites: setups, steps }, tally) {
  const phones = [new Phone()];
  const sites = await Promise.all(setups.map((setup, index) => openSite(setup, index, phones)));
  await inWorld(phones, sites, (world) => playSteps(world, steps), tally);
}

export const VOUCHER_RUNS = { schedule, play };

/** Plays so many schedules from a seed, and stops at the first that fails. */
export async function playMany(
  seed,
  numRuns,
  { shrink = true, tally = new Map(), runs = VOUCHER_RUNS } = {},
) {
  const property = fc.asyncProperty(runs.schedule, (each) => runs.play(each, tally));
  const details = await fc.check(property, { seed, numRuns, endOnFailure: !shrink });
  const { failed, errorInstance, counterexample } = details;
  const failure = failed
    ? { seed, promise: errorInstance.promise, message: errorInstance.message, schedule: counterexample[0] }
    : undefined;
  return { played: details.numRuns, failure };
}
