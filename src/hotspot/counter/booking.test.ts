import { SCRIPTS, USERS } from '@simulator/core/paths';
import { addPlan } from '@simulator/sites/foreign-plans';
import { entryRows, heldBy, newDevice, readFigures } from '@test/support/books';
import { salesOf } from '@test/support/plans';
import { openSite } from '@test/support/sales';
import { addDayPlan, codesOn } from '@test/support/selling';
import { TRANSPORTS } from '@test/support/simulators';
import { profiles } from '@/routeros/menus/profiles';
import { userDetails } from '@/routeros/menus/users';
import { Storage } from '@/storage/storage';
import { put } from '@/storage/table';
import { batches } from '@/storage/tables/batches';
import { openRenewals } from '@/storage/tables/counter';
import { cutOffCounterSales } from '../batches/counter-sales';
import { deskOf } from '../books/outbox';
import { settleRenewals } from '../check/open-renewals';
import { renew } from '../check/renew';
import { closeTill, tillState } from '../figures/till';
import { plansOnSale } from '../profiles/plans-on-sale';
import { sendEntries } from '../sales/send';
import { editUser } from '../users/save-user';
import { cancelCounterSale, finishCounterSale, sellVoucher } from './sell';
import { undoCounterSale } from './undo';

const [COST, PRICE] = [4_000_000, 5_000_000];
const NOTHING = { count: 0, amount: 0 };
const ONE_SALE = { count: 1, amount: PRICE };

describe.each(TRANSPORTS)('over %s', (protocol) => {
  async function openShop(mikhmonMode) {
    const site = await openSite({ protocol });
    const { router, run } = site;
    const theirs = { name: 'Day', mode: mikhmonMode, price: 4000, sellingPrice: 5000, validity: '1d' };
    if (mikhmonMode) addPlan(router, theirs, 'iso');
    else addDayPlan(router, { price: COST, sellingPrice: PRICE });
    const [plan] = plansOnSale(await profiles.list(run));
    const [own, other] = [await newDevice(site), await newDevice(site)];
    const { faults } = site.simulator;
    const codeOf = (id) => own.storage.get(batches, { routerId: own.routerId, id }).codes[0].name;
    return {
      ...{ router, own, other, plan, faults },
      restart: async () => void (own.storage = await Storage.open(own.database)),
      till: async () => tillState((await heldBy(own)).books, deskOf(own)),
      shown: async (name) => (await userDetails.list(run, { name }))[0],
      async sell(tender) {
        const { saleId } = await sellVoucher(own, plan, { tender });
        return { id: saleId, code: codeOf(saleId) };
      },
      /** The write may arrive, and the link dies before the device can look. */
      cutAt(verb, kind) {
        let sent = false;
        const isLater = (request) =>
          (sent ||= request.menu === USERS && request.verb === verb) && request.verb === 'print';
        faults.add({ kind: 'lost-request', match: isLater, times: Infinity });
        faults.add({ kind, match: { menu: USERS, verb } });
      },
      /** What both devices show. */
      async figures() {
        await sendEntries(own);
        const figures = await readFigures(own);
        expect(await readFigures(other)).toEqual(figures);
        return figures;
      },
    };
  }

  test.each([
    ['our plan', undefined],
    ["Mikhmon's plan", 'remc'],
  ])("a sale on %s counts at once at the customer's price, and its login adds nothing", async (_, mode) => {
    const shop = await openShop(mode);
    const { code } = await shop.sell();
    expect(entryRows(shop.router)).toEqual([]);
    expect((await shop.figures()).total).toEqual(ONE_SALE);
    shop.router.customers.login(code);
    expect(salesOf(shop.router)).toHaveLength(1);
    expect((await shop.figures()).total).toEqual(ONE_SALE);
    expect(JSON.stringify(entryRows(shop.router))).not.toContain(code);
  });

  test('a note that is typed over an unused code does not make its login count again', async () => {
    const shop = await openShop();
    const { code } = await shop.sell();
    await editUser(shop.own.run, await shop.shown(code), { note: 'vc room 12' });
    shop.router.customers.login(code);
    expect([salesOf(shop.router).length, (await shop.figures()).total]).toEqual([1, ONE_SALE]);
  });

  test('a transfer is takings and no cash, and a free voucher is neither', async () => {
    const shop = await openShop();
    for (const tender of [undefined, 'transfer', 'free']) await shop.sell(tender);
    expect((await shop.figures()).total).toEqual({ count: 3, amount: 2 * PRICE });
    expect((await shop.till()).expected).toBe(PRICE);
  });

  test.each(['lost-request', 'lost-reply'])(
    'a sale with a %s counts once, when it is finished',
    async (kind) => {
      const shop = await openShop();
      shop.cutAt('add', kind);
      await sellVoucher(shop.own, shop.plan, { tender: 'transfer' });
      shop.faults.clear();
      await shop.restart();
      expect((await shop.figures()).total).toEqual(NOTHING);
      const [{ id }] = cutOffCounterSales(shop.own.storage.list(batches));
      await finishCounterSale(shop.own, id);
      shop.faults.add({ kind: 'lost-reply', match: { menu: SCRIPTS, verb: 'add' } });
      await expect(sendEntries(shop.own)).rejects.toThrow();
      await finishCounterSale(shop.own, id);
      expect([(await shop.figures()).total, (await shop.till()).expected]).toEqual([ONE_SALE, 0]);
    },
  );

  test.each([
    ['unused', NOTHING],
    ['in use', ONE_SALE],
    ['used up', ONE_SALE],
  ])('cancelling a cut-off sale whose code is %s', async (state, total) => {
    const shop = await openShop();
    shop.cutAt('add', 'lost-reply');
    await sellVoucher(shop.own, shop.plan);
    shop.faults.clear();
    const [{ id, codes }] = cutOffCounterSales(shop.own.storage.list(batches));
    if (state !== 'unused') shop.router.customers.login(codes[0].name);
    if (state === 'used up') shop.router.remove(USERS, codes[0].name);
    await cancelCounterSale(shop.own, id);
    expect((await shop.figures()).total).toEqual(total);
  });

  describe('undo', () => {
    test.each(['nothing', 'lost-request', 'lost-reply'])(
      'with %s cut stops the code, then the money',
      async (kind) => {
        const shop = await openShop();
        const { id } = await shop.sell();
        if (kind !== 'nothing') {
          shop.cutAt('remove', kind);
          await expect(undoCounterSale(shop.own, id)).rejects.toThrow();
          shop.faults.clear();
          expect((await shop.figures()).total).toEqual(ONE_SALE);
        }
        expect(await undoCounterSale(shop.own, id)).toBe('undone');
        expect(codesOn(shop.router)).toEqual([]);
        expect([(await shop.figures()).total, (await shop.till()).expected]).toEqual([NOTHING, 0]);
      },
    );

    test('leaves a used code alone until told otherwise, and then disconnects it', async () => {
      const shop = await openShop();
      const { id, code } = await shop.sell();
      shop.router.customers.login(code);
      expect(await undoCounterSale(shop.own, id)).toBe('used');
      expect([codesOn(shop.router), (await shop.figures()).total]).toEqual([[code], ONE_SALE]);
      await undoCounterSale(shop.own, id, { evenIfUsed: true });
      expect([codesOn(shop.router), (await shop.figures()).total]).toEqual([[], NOTHING]);
      expect(shop.router.rows('/ip/hotspot/active').map(({ user }) => user)).not.toContain(code);
    });

    test('spares a renewal that was paid for since', async () => {
      const shop = await openShop();
      const { id, code } = await shop.sell();
      shop.router.customers.login(code);
      await renew(shop.own, await shop.shown(code), { profile: 'Day' });
      await undoCounterSale(shop.own, id, { evenIfUsed: true });
      expect([codesOn(shop.router), (await shop.figures()).total]).toEqual([[code], ONE_SALE]);
    });

    test('after the till was closed pays back from the next one', async () => {
      const shop = await openShop();
      const { id } = await shop.sell();
      await closeTill(shop.own, (await heldBy(shop.own)).books, { counted: PRICE, float: PRICE });
      await undoCounterSale(shop.own, id);
      expect(await shop.till()).toMatchObject({ float: PRICE, refunds: PRICE, expected: 0 });
    });
  });

  describe("renewing a seller's card", () => {
    const RENEWED = { count: 2, amount: COST + PRICE };
    async function usedCard(mode) {
      const shop = await openShop(mode);
      shop.router.add(USERS, {
        name: 'card',
        password: 'card',
        profile: 'Day',
        comment: 'vc-417-03.14.26-kiosk',
      });
      shop.router.customers.login('card');
      shop.router.clock.advance('5m');
      const user = await shop.shown('card');
      return { ...shop, renew: (shown = user) => renew(shop.own, shown, { profile: 'Day' }) };
    }

    test("is a counter sale, and never the seller's", async () => {
      const shop = await usedCard();
      await shop.renew();
      const figures = await shop.figures();
      expect(figures.batches).toEqual({ single: [1, PRICE], 'vc-417-03.14.26-kiosk': [1, COST] });
      shop.router.customers.login('card');
      expect([salesOf(shop.router).length, await shop.figures()]).toEqual([2, figures]);
    });

    test.each([
      ['is tried again', (shop) => shop.renew()],
      ['is left', (shop) => settleRenewals(shop.own)],
      [
        'is used up meanwhile',
        (shop) => {
          shop.router.customers.login('card');
          shop.router.remove(USERS, 'card');
          return settleRenewals(shop.own);
        },
      ],
    ])('counts once when it arrives unheard and %s', async (_, next) => {
      const shop = await usedCard();
      shop.cutAt('set', 'lost-reply');
      await expect(shop.renew()).rejects.toThrow();
      shop.faults.clear();
      await shop.restart();
      await next(shop);
      expect([(await shop.figures()).total, shop.own.storage.list(openRenewals)]).toEqual([RENEWED, []]);
    });

    test("counts when Mikhmon's stamp has erased its tag, on a plan that records nothing", async () => {
      const shop = await usedCard('rem');
      shop.cutAt('set', 'lost-reply');
      await expect(shop.renew()).rejects.toThrow();
      shop.faults.clear();
      shop.router.customers.login('card');
      expect((await shop.shown('card')).comment).not.toContain('renewed');
      await settleRenewals(shop.own);
      expect((await shop.figures()).batches.single).toEqual([1, PRICE]);
    });

    test.each([true, false])('that never arrived counts only if tried again (%s)', async (again) => {
      const shop = await usedCard();
      shop.cutAt('set', 'lost-request');
      await expect(shop.renew()).rejects.toThrow();
      shop.faults.clear();
      if (again) await shop.renew();
      const { storage, routerId } = shop.own;
      const aged = (open) => put(openRenewals, { routerId, id: open.id }, { ...open, sentAt: 0 });
      await storage.save(storage.list(openRenewals).map(aged));
      await settleRenewals(shop.own);
      expect((await shop.figures()).total).toEqual(again ? RENEWED : { count: 1, amount: COST });
      expect(storage.list(openRenewals)).toEqual([]);
    });
  });
});
