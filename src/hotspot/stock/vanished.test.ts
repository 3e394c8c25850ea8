import { USERS } from '@simulator/core/paths';
import { openSite } from '@test/support/sales';
import { addDayPlan, codesOn, vouchersOn } from '@test/support/selling';
import { profiles } from '@/routeros/menus/profiles';
import { users } from '@/routeros/menus/users';
import { batches } from '@/storage/tables/batches';
import { createBatches } from '../batches/create-batches';
import { deleteOnPurpose } from '../batches/deletions';
import { resumeBatches } from '../batches/resume-batches';
import { sellVoucher } from '../counter/sell';
import { plansOnSale } from '../profiles/plans-on-sale';
import { removeUsers } from '../users/change-users';
import { putBackVanished, writeOffVanished } from './settle-vanished';

const ORDER = {
  profile: 'Day',
  timeLimit: 10_800,
  dataLimit: 0,
  seller: '',
  count: 3,
  batchCount: 1,
  password: 'random',
  shape: { prefix: '', length: 6, characters: 'mixed' },
};

async function shopWithBatch(terms) {
  const shop = await openSite();
  addDayPlan(shop.router, terms);
  await createBatches(shop, ORDER);
  return { ...shop, codes: codesOn(shop.router) };
}

test('a full disk gets no batch and no sale, and the batch is finished once there is room', async () => {
  const shop = await openSite();
  addDayPlan(shop.router);
  const [plan] = plansOnSale(await profiles.list(shop.run));
  shop.router.fillDisk();
  const { batchIds, stoppedBy } = await createBatches(shop, ORDER);
  expect(stoppedBy.failure).toEqual({ kind: 'disk-full' });
  expect((await sellVoucher(shop, plan)).stoppedBy.failure).toEqual({ kind: 'disk-full' });
  expect(codesOn(shop.router)).toEqual([]);

  shop.router.freeDisk();
  await resumeBatches(shop, batchIds);
  expect(codesOn(shop.router)).toHaveLength(3);
});

test('codes that a disk forgot come back as they were printed, once', async () => {
  const shop = await openSite();
  const { router, simulator } = shop;
  addDayPlan(router);
  simulator.faults.add({ kind: 'meanwhile', match: { verb: 'add' }, run: () => router.fillDisk() });
  await createBatches(shop, ORDER);
  const cards = () => vouchersOn(router).map((row) => ({ ...row, '.id': '' }));
  const [printed, codes] = [cards(), codesOn(router)];
  router.powerCut();
  router.freeDisk();
  expect([printed.length, cards().length]).toEqual([3, 0]);

  await putBackVanished(shop, codes);
  await putBackVanished(shop, codes);
  expect(cards()).toEqual(printed);
});

test('a code that was used, deleted here or written off is never put back', async () => {
  const shop = await shopWithBatch();
  const { router, run, codes } = shop;
  router.customers.login(codes[0]);
  router.remove(USERS, codes[0]);
  const targets = await users.list(run, { name: codes[1] });
  const killedAfterRemoving = () => removeUsers(run, targets).then(() => Promise.reject(new Error('killed')));
  await expect(deleteOnPurpose(shop, targets, killedAfterRemoving)).rejects.toThrow('killed');
  router.remove(USERS, codes[2]);
  await writeOffVanished(shop, [codes[2]]);

  await putBackVanished(shop, codes);
  expect(codesOn(router)).toEqual([]);
});

test('a plan that ends vouchers without recording sales gets none put back', async () => {
  const shop = await shopWithBatch({ recordsSales: false });
  shop.router.remove(USERS, shop.codes[0]);
  await putBackVanished(shop, shop.codes);
  expect(codesOn(shop.router)).toHaveLength(2);
});

test('a deletion that the router refuses leaves no mark', async () => {
  const shop = await shopWithBatch();
  const targets = await users.list(shop.run, { name: shop.codes[0] });
  shop.simulator.faults.add({ kind: 'refused', message: 'no', match: { verb: 'remove' }, times: Infinity });
  await deleteOnPurpose(shop, targets, () => removeUsers(shop.run, targets));
  expect(shop.storage.list(batches)[0].codes.filter(({ deletedAt }) => deletedAt)).toEqual([]);
});
