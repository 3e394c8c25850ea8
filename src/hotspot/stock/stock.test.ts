import { USERS } from '@simulator/core/paths';
import { seedMikhmonSite } from '@simulator/sites/mikhmon';
import { addRecord, openSite } from '@test/support/sales';
import { addCards, addDayPlan, codesOn, MIKHMON_BATCH, SHOP_PLAN } from '@test/support/selling';
import { TRANSPORTS } from '@test/support/simulators';
import { memoryDatabase } from '@/platform/database/memory';
import { profiles } from '@/routeros/menus/profiles';
import { Storage } from '@/storage/storage';
import { batches } from '@/storage/tables/batches';
import { updateBatch } from '../batches/batch';
import { createBatches } from '../batches/create-batches';
import { sellVoucher } from '../counter/sell';
import { MONEY_UNIT } from '../money';
import { plansOnSale } from '../profiles/plans-on-sale';
import { readAllUsers } from '../users/read-users';
import { readEvidence } from '../voucher/evidence';
import { noteOnline } from '../voucher/sightings';
import { voucherStatus } from '../voucher/status';
import { findBatches } from './find-batches';
import { batchOdds } from './guessable';
import { readLowStock } from './low-stock';
import { takeStock } from './stock';
import { readUnusedCards, voidUnused } from './unused';

const plansOf = async ({ run }) => plansOnSale(await profiles.list(run));

async function stockOf(site) {
  const evidence = await readEvidence(site);
  const judged = (await readAllUsers(site.run)).map((user) => ({
    user,
    status: voucherStatus(user, evidence),
  }));
  return takeStock(judged, await plansOf(site), site.storage.list(batches, site.routerId), evidence);
}

async function makeBatch(site, count, changes = {}) {
  const shape = { prefix: '', length: 6, characters: 'mixed' };
  const order = { ...SHOP_PLAN, profile: 'Day', seller: 'Kiosk', shape, batchCount: 1, password: 'code' };
  const { batchIds } = await createBatches(site, { ...order, count, ...changes });
  const batch = site.storage.get(batches, { routerId: site.routerId, id: batchIds[0] });
  return { batch, names: batch.codes.map(({ name }) => name) };
}

const sum = (items, valueOf) => items.reduce((total, item) => total + valueOf(item), 0);

describe.each(TRANSPORTS)('over %s', (protocol) => {
  async function openShop(options = {}) {
    const site = await openSite({ protocol, ...options });
    addDayPlan(site.router);
    return site;
  }

  test('a Mikhmon site of 5,000 users and 13,000 records shows its true stock without one write', async () => {
    const site = await openSite({ protocol, version: '7.16' });
    const truth = seedMikhmonSite(site.router);
    const stock = await stockOf(site);

    const stocked = stock.batches.filter(({ counts }) => counts.unused > 0);
    expect(Object.fromEntries(stocked.map(({ key, counts }) => [key, counts.unused]))).toEqual(
      truth.unusedByBatch,
    );
    expect(Object.fromEntries(stock.plans.map(({ plan, unused }) => [plan.name, unused]))).toEqual(
      truth.unusedByProfile,
    );
    expect(sum(stock.batches, ({ takings }) => takings) / MONEY_UNIT).toBe(
      truth.sales.total - truth.sales.byProfile[''].total,
    );
    expect(await readLowStock(site, await plansOf(site))).toEqual([]);
    expect(site.router.journal.writes).toEqual([]);
  });

  test('our batch keeps its vouchers through a stamp, a replaced comment and their removal', async () => {
    const site = await openShop();
    const { router } = site;
    const { names } = await makeBatch(site, 8);
    names.slice(0, 4).forEach((name) => router.customers.login(name));
    router.set(USERS, names[1], { comment: '2026-03-21 12:00:00' });
    router.set(USERS, names[2], { 'limit-uptime': '1s' });
    router.remove(USERS, names[3]);
    router.remove(USERS, names[4]);
    router.set(USERS, names[5], { disabled: 'true' });
    expect((await stockOf(site)).batches).toMatchObject([
      {
        seller: { name: 'Kiosk' },
        plan: 'Day',
        counts: { unused: 2, held: 1, 'in-use': 2, finished: 2, removed: 1 },
        unusedValue: 2 * SHOP_PLAN.price,
        takings: 4 * SHOP_PLAN.price,
      },
    ]);
  });

  test("Mikhmon's stamped and removed vouchers are found from their sales, and a reused code is not", async () => {
    const site = await openShop();
    addCards(site.router, 3);
    site.router.set(USERS, 'card01', { comment: 'mar/21/2026 12:00:00 N', uptime: '5m' });
    for (const user of ['card01', 'gone']) addRecord(site.router, { user, comment: MIKHMON_BATCH });
    addRecord(site.router, { user: 'card02', comment: 'vc-100-01.02.25-' });
    const { batches: found } = await stockOf(site);
    expect(found).toMatchObject([
      { seller: { name: 'kiosk 2/b%' }, counts: { unused: 2, 'in-use': 1, finished: 1 } },
    ]);
    expect(
      ['KIOSK day', 'Gone', 'gon', 'market'].map((text) => findBatches(found, text, false).length),
    ).toEqual([1, 1, 0, 0]);
  });

  test('counter sales are neither batches nor stock, on this phone or another', async () => {
    const site = await openShop();
    const [plan] = await plansOf(site);
    await sellVoucher(site, plan);
    await sellVoucher(site, plan);
    site.router.customers.login(codesOn(site.router)[0]);
    for (const storage of [site.storage, await Storage.open(memoryDatabase())]) {
      expect(await stockOf({ ...site, storage })).toMatchObject({
        batches: [],
        plans: [{ unused: 0, low: false }],
      });
    }
  });

  test('a voucher that was seen online is stock no more, unless its batch is from after that', async () => {
    const site = await openShop();
    const { names } = await makeBatch(site, 3);
    const [older] = addCards(site.router, 2);
    site.router.add(USERS, { name: 'again', profile: 'Day', comment: 'vc-417-03.14.99-' });
    await noteOnline(
      site.storage,
      site.routerId,
      [names[0], older, 'again'].map((user) => ({ user, uptime: 60 })),
    );
    const vouchers = (await stockOf(site)).batches.flatMap((batch) => batch.vouchers);
    const held = vouchers.filter(({ standing }) => standing !== 'unused').map(({ name }) => name);
    expect([held.sort(), vouchers.length]).toEqual([[names[0], older].sort(), 6]);
  });

  test('voiding and reprinting spare whatever was used, renewed or handed over after the list was read', async () => {
    const site = await openShop();
    const { router } = site;
    const { batch, names } = await makeBatch(site, 7);
    const [shown] = (await stockOf(site)).batches;
    const [online, renewedByMikhmon, renewedInPlace, handedOver, deleted, ...stock] = names;
    for (const name of [online, renewedByMikhmon, renewedInPlace]) router.customers.login(name);
    for (const [name, comment] of [
      [renewedByMikhmon, ''],
      [renewedInPlace, shown.key],
    ]) {
      router.customers.logout(name);
      router.set(USERS, name, { comment });
    }
    router.remove(USERS, deleted);
    await updateBatch(site.storage, batch, (latest) => ({
      ...latest,
      codes: latest.codes.map((code) => (code.name === handedOver ? { ...code, handedOverAt: 1 } : code)),
    }));

    const reprint = await readUnusedCards(site, shown);
    expect(reprint.map(({ code, password }) => [code, password])).toEqual(stock.map((name) => [name, name]));
    const { outcomes } = await voidUnused(site, shown);
    expect(outcomes.map(({ state }) => state).join()).toBe('skipped,skipped,skipped,skipped,gone,done,done');
    expect(codesOn(router)).toEqual([online, renewedByMikhmon, renewedInPlace, handedOver]);
    const voided = site.storage.get(batches, batch).codes.filter(({ voidedAt }) => voidedAt);
    expect(voided.map(({ name }) => name)).toEqual(stock);
  });

  test('stock is low under ten, and the quick check agrees with the whole count', async () => {
    const site = await openShop();
    const { names } = await makeBatch(site, 10);
    const low = async () => readLowStock(site, await plansOf(site));
    expect(await low()).toEqual([]);
    site.router.customers.login(names[0]);
    expect(await low()).toMatchObject([{ unused: 9, low: true }]);
    expect((await stockOf(site)).plans).toEqual(await low());
  });

  test('short codes are guessable, unless each has a password of its own', async () => {
    const site = await openShop();
    const shape = { prefix: 'a', length: 4, characters: 'digits' };
    await makeBatch(site, 20, { shape, seller: 'short' });
    await makeBatch(site, 20, { shape, seller: 'guarded', password: 'random' });
    await makeBatch(site, 20, { seller: 'long' });
    addCards(site.router, 20);
    const odds = (await stockOf(site)).batches.map((batch) => [batch.seller.name, batchOdds(batch)]);
    expect(Object.fromEntries(odds)).toEqual({
      short: 450,
      guarded: undefined,
      long: undefined,
      'kiosk 2/b%': 5,
    });
  });
});

test('a first login that waits for its stamp is not voided, although a power cut took its counters', async () => {
  const site = await openSite();
  addDayPlan(site.router);
  const { names } = await makeBatch(site, 2);
  site.router.powerCut({ clock: '1970' });
  site.router.customers.login(names[0]);
  site.router.powerCut({ clock: '1970' });
  await voidUnused(site, (await stockOf(site)).batches[0]);
  expect(codesOn(site.router)).toEqual([names[0]]);
});
