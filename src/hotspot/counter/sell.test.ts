import { OTHER_QUIRKS } from '@simulator/core';
import { PROFILES, SCHEDULER, USERS } from '@simulator/core/paths';
import { addMikhmonPlan, salesOf } from '@test/support/plans';
import { openSite } from '@test/support/sales';
import { addDayPlan, codesOn, SHOP_PLAN, vouchersOn } from '@test/support/selling';
import { TRANSPORTS } from '@test/support/simulators';
import { profiles } from '@/routeros/menus/profiles';
import { resource } from '@/routeros/menus/resource';
import { Storage } from '@/storage/storage';
import { put } from '@/storage/table';
import { batches } from '@/storage/tables/batches';
import { guessableOdds } from '../batches/codes';
import { cutOffCounterSales, finishedCounterSales } from '../batches/counter-sales';
import { planTroubles } from '../expiry/plan-trouble';
import { plansOnSale } from '../profiles/plans-on-sale';
import { REHEARSAL } from '../scripts/edition';
import { onLoginScript } from '../scripts/on-login';
import { cancelCounterSale, finishCounterSale, sellVoucher } from './sell';

const ADD = { menu: USERS, verb: 'add' };
const stored = ({ storage, routerId }) => storage.list(batches, routerId);

describe.each(TRANSPORTS)('over %s', (protocol) => {
  async function openShop(options = {}) {
    const site = await openSite({ protocol, ...options });
    addDayPlan(site.router);
    const [plan] = plansOnSale(await profiles.list(site.run));
    site.router.journal.clear();
    return { ...site, plan, faults: site.simulator.faults };
  }

  /** The router makes the voucher, and the link dies before it can say so. */
  async function sellUnheard(shop) {
    shop.faults.add({ kind: 'lost-reply', match: ADD });
    shop.faults.add({ kind: 'lost-request', match: { menu: USERS, verb: 'print' }, times: Infinity });
    expect(await sellVoucher(shop, shop.plan)).toMatchObject({ kind: 'cut-off' });
    shop.faults.clear();
    return cutOffCounterSales(stored(shop))[0];
  }

  test('a cut-off sale whose code has gone after a long while is finished under a new code', async () => {
    const shop = await openShop();
    const sale = await sellUnheard(shop);
    const [{ name }] = sale.codes;
    shop.router.remove(USERS, name);
    await shop.storage.save([put(batches, sale, { ...sale, createdAt: sale.createdAt - 86_400_000 })]);
    expect(await finishCounterSale(shop, sale.id)).toMatchObject({ kind: 'sold' });
    expect(codesOn(shop.router)).toEqual([expect.not.stringContaining(name)]);
  });

  test('a cancelled code does not come back when the cancelling was cut off', async () => {
    const shop = await openShop();
    const sale = await sellUnheard(shop);
    shop.faults.add({ kind: 'lost-reply', match: { verb: 'remove' } });
    await expect(cancelCounterSale(shop, sale.id)).rejects.toThrow('offline');
    await finishCounterSale(shop, sale.id);
    expect(codesOn(shop.router)).toEqual([expect.not.stringContaining(sale.codes[0].name)]);
  });

  test("a sale takes three requests, is saved first, and has the plan's limits", async () => {
    const shop = await openShop();
    let savedFirst;
    shop.faults.add({ kind: 'meanwhile', match: ADD, run: () => (savedFirst = stored(shop)[0]) });
    const result = await sellVoucher(shop, shop.plan);

    const [sale] = finishedCounterSales(stored(shop));
    const [{ name }] = sale.codes;
    expect(result).toEqual({ kind: 'sold', saleId: sale.id });
    expect(savedFirst.codes).toEqual([{ name, state: 'unknown' }]);
    expect(shop.router.journal.requests).toHaveLength(3);
    expect(vouchersOn(shop.router)).toMatchObject([
      { name, password: name, 'limit-uptime': '3h', 'limit-bytes-total': '1073741824' },
    ]);
    expect(guessableOdds(sale.shape, 50_000)).toBeUndefined();
    shop.router.customers.login(name);
    expect(salesOf(shop.router)).toEqual([expect.stringContaining(`-|-${name}-|-5000-|-`)]);
  });

  test.each([
    [
      'repriced',
      (router, id) => router.set(PROFILES, id, { 'on-login': onLoginScript({ ...SHOP_PLAN, price: 1 }) }),
    ],
    ['stripped of its script', (router, id) => router.set(PROFILES, id, { 'on-login': '' })],
    ['renamed', (router, id) => router.set(PROFILES, id, { name: 'Daytime' })],
    ['deleted', (router, id) => router.remove(PROFILES, id)],
  ])('a plan that was %s since it was shown sells nothing', async (_, change) => {
    const shop = await openShop();
    change(shop.router, shop.plan.id);
    expect(await sellVoucher(shop, shop.plan)).toEqual({ kind: 'plan-changed' });
    expect([stored(shop), shop.router.journal.writes]).toEqual([[], []]);
  });

  test.each([
    [2, {}],
    [3, { freeDisk: 0 }],
  ])('after a recent look at the disk it takes %i requests (%j)', async (requests, seen) => {
    const shop = await openShop();
    const recentBoard = { ...(await resource.only(shop.run)), ...seen };
    shop.router.journal.clear();
    expect(await sellVoucher(shop, shop.plan, { recentBoard })).toMatchObject({ kind: 'sold' });
    expect(shop.router.journal.requests).toHaveLength(requests);
  });

  test('a lost reply is confirmed by looking', async () => {
    const shop = await openShop();
    shop.faults.add({ kind: 'lost-reply', match: ADD });
    expect(await sellVoucher(shop, shop.plan)).toMatchObject({ kind: 'sold' });
    expect(codesOn(shop.router)).toHaveLength(1);
  });

  test.each([{}, OTHER_QUIRKS])(
    'a sale that was cut off is finished after a restart (%#)',
    async (quirks) => {
      const shop = await openShop({ quirks });
      const sale = await sellUnheard(shop);
      expect(finishedCounterSales(stored(shop))).toEqual([]);
      const restarted = { ...shop, storage: await Storage.open(shop.database) };
      expect(await finishCounterSale(restarted, sale.id)).toEqual({ kind: 'sold', saleId: sale.id });
      expect(codesOn(shop.router)).toEqual([sale.codes[0].name]);
      expect(cutOffCounterSales(stored(restarted))).toEqual([]);
    },
  );

  test('tapping the plan again finishes the same sale, and the tap after that makes a new one', async () => {
    const shop = await openShop();
    const sale = await sellUnheard(shop);
    expect(await sellVoucher(shop, shop.plan)).toEqual({ kind: 'sold', saleId: sale.id });
    await sellVoucher(shop, shop.plan);
    expect(new Set(codesOn(shop.router)).size).toBe(2);
  });

  test('a first request that arrives during the retry still leaves one voucher', async () => {
    const shop = await openShop();
    const sale = await sellUnheard(shop);
    const [{ '.id': id, name, comment }] = vouchersOn(shop.router);
    shop.router.remove(USERS, id);
    const arrive = () => shop.router.add(USERS, { name, password: name, profile: 'Day', comment });
    shop.faults.add({ kind: 'meanwhile', match: ADD, run: arrive });
    expect(await finishCounterSale(shop, sale.id)).toMatchObject({ kind: 'sold' });
    expect(codesOn(shop.router)).toEqual([name]);
  });

  test("a refusal comes with the router's words, and hands nothing over", async () => {
    const shop = await openShop();
    shop.faults.add({ kind: 'refused', match: ADD, message: 'failure: no room' });
    const { stoppedBy } = await sellVoucher(shop, shop.plan);
    expect(stoppedBy.failure.detail).toContain('no room');
    expect(finishedCounterSales(stored(shop))).toEqual([]);
  });

  test('a phone that cannot save makes no voucher', async () => {
    const shop = await openShop();
    jest.spyOn(shop.database, 'write').mockRejectedValue(new Error('full'));
    await expect(sellVoucher(shop, shop.plan)).rejects.toMatchObject({ problem: 'write-failed' });
    expect(codesOn(shop.router)).toEqual([]);
  });

  test.each([false, true])('cancelling removes the voucher unless it is in use (%s)', async (inUse) => {
    const shop = await openShop();
    const sale = await sellUnheard(shop);
    if (inUse) shop.router.customers.login(sale.codes[0].name);
    await cancelCounterSale(shop, sale.id);
    expect(codesOn(shop.router)).toHaveLength(inUse ? 1 : 0);
    expect(cutOffCounterSales(stored(shop))).toEqual([]);
    expect(finishedCounterSales(stored(shop))).toHaveLength(inUse ? 1 : 0);
  });

  test('plans come cheapest first, each with what is wrong behind it', async () => {
    const shop = await openShop({ version: '7.9' });
    addMikhmonPlan(shop.router, 'Sound');
    addMikhmonPlan(shop.router, 'Stopped', ',ntfc,9000,24h,0,,Disable,');
    shop.router.set(SCHEDULER, 'Stopped', { disabled: 'true' });
    const plans = plansOnSale(await profiles.list(shop.run));
    const troubles = await planTroubles(shop, plans);
    expect(plans.map(({ id, name }) => [name, troubles.get(id)])).toEqual([
      ['Sound', undefined],
      ['Day', 'monitor-missing'],
      ['Stopped', 'monitor-disabled'],
    ]);
  });
});

test('the plan that a cut-off self-test left behind is not on sale', () => {
  const left = { name: 'Hotspot Monitor test', onLogin: onLoginScript(SHOP_PLAN, REHEARSAL) };
  const day = { name: 'Day', onLogin: onLoginScript(SHOP_PLAN) };
  expect(plansOnSale([left, day])).toMatchObject([{ name: 'Day' }]);
});
