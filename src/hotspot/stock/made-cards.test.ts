import { PROFILES, USERS } from '@simulator/core/paths';
import { heldBy } from '@test/support/books';
import { targetOn } from '@test/support/evidence';
import { routerWithPlan } from '@test/support/plans';
import { batchOf } from '@test/support/sample-records';
import { addCards } from '@test/support/selling';
import { connect, TRANSPORTS } from '@test/support/simulators';
import { profiles } from '@/routeros/menus/profiles';
import { newUserArgs, users } from '@/routeros/menus/users';
import { put } from '@/storage/table';
import { batches } from '@/storage/tables/batches';
import { confirmedUsers, newUserOf, vouchersText } from '../batches/batch';
import { createBatches } from '../batches/create-batches';
import { deleteOnPurpose } from '../batches/deletions';
import { resumeBatches } from '../batches/resume-batches';
import { sellVoucher } from '../counter/sell';
import { readTicketState } from '../counter/ticket';
import { handedOverUnused } from '../figures/handed-over';
import { loginLink } from '../printing/login-link';
import { plansOnSale } from '../profiles/plans-on-sale';
import { removeUsers } from '../users/change-users';
import { readLowStock } from './low-stock';
import { madeCardsOnDevice, readMadeCards } from './made-cards';
import { rememberNoPassword, stockLacksPasswords } from './no-password';
import { putBackVanished, writeOffVanished } from './settle-vanished';

const ORDER = {
  ...{ profile: 'Day', timeLimit: 0, dataLimit: 0, seller: '', count: 3, batchCount: 1, password: 'code' },
  shape: { prefix: '', length: 6, characters: 'mixed' },
};

describe.each(TRANSPORTS)('over %s', (protocol) => {
  async function openShop(terms) {
    const { router, run, simulator } = await connect(protocol, { router: routerWithPlan({ terms }) });
    router.remove(USERS, 'k7m3p2');
    const target = await targetOn(run);
    const made = () => target.storage.list(batches, 'r');
    const plans = async () => plansOnSale(await profiles.list(run));
    async function make(order) {
      await createBatches(target, { ...ORDER, ...order });
      return made()[0].codes.map(({ name }) => name);
    }
    return { router, run, faults: simulator.faults, target, made, make, plans };
  }

  test('the cards of a run leave out those used, disabled or deleted since', async () => {
    const { router, target, made, make } = await openShop();
    const [used, disabled, deleted, edited, unused] = await make({ count: 5 });
    router.customers.login(used);
    router.set(USERS, disabled, { disabled: 'true' });
    router.remove(USERS, deleted);
    router.set(USERS, edited, { password: 'new' });
    expect(await readMadeCards(target, made())).toMatchObject([
      { code: edited, password: 'new' },
      { code: unused, password: unused },
    ]);
    expect((await madeCardsOnDevice(target, made())).map(({ code }) => code)).not.toContain(used);
  });

  test('a ticket follows its voucher from the sale until it has gone', async () => {
    const { router, target, made, plans } = await openShop({ validity: 3600 });
    await sellVoucher(target, (await plans())[0]);
    const [sale] = made();
    const [code] = sale.codes;
    const state = () => readTicketState(target, sale, code);
    expect(await state()).toMatchObject({ kind: 'unused', card: { code: code.name } });
    router.customers.login(code.name);
    expect(await state()).toMatchObject({ kind: 'in-use' });
    router.clock.advance('62m');
    expect(await state()).toMatchObject({ kind: 'dead', why: 'expired' });
    router.remove(USERS, code.name);
    expect(await state()).toMatchObject({ kind: 'dead', why: 'removed' });
  });

  test.each([
    ['here', (target, user) => deleteOnPurpose(target, [user], () => removeUsers(target.run, [user]))],
    [
      'elsewhere',
      (target, user) => users.remove(target.run, user.id).then(() => writeOffVanished(target, [user.name])),
    ],
  ])('a sale from before the books, deleted %s, is no longer waiting to be used', async (_, remove) => {
    const { run, target } = await openShop();
    const fields = { id: 'sold-1', routerId: target.routerId, profile: 'Day', counterSale: true };
    const sale = batchOf([{ name: 'early', handedOverAt: 1 }], fields);
    await users.add(run, newUserArgs(newUserOf(sale, sale.codes[0])));
    await target.storage.save([put(batches, sale, sale)]);
    const waiting = async () => handedOverUnused(await heldBy(target)).count;
    expect(await waiting()).toBe(1);
    await remove(target, (await users.list(run, { profile: 'Day' }))[0]);
    expect(await waiting()).toBe(0);
  });

  describe('a renamed plan', () => {
    test.each([
      ['as it is', () => undefined],
      ['with a new plan under its old name', ({ router }) => router.add(PROFILES, { name: 'Day' })],
      [
        'from a version that kept no id',
        ({ target, made }) =>
          target.storage.save(made().map((batch) => put(batches, batch, { ...batch, profileId: undefined }))),
      ],
    ])('keeps its batches, %s', async (_, arrange) => {
      const shop = await openShop();
      const { router, target, made, make, plans } = shop;
      const [lost] = await make();
      router.set(PROFILES, 'Day', { name: 'Daytime' });
      await arrange(shop);
      expect(await readLowStock(target, await plans())).toMatchObject([
        { plan: { name: 'Daytime' }, unused: 3 },
      ]);
      router.remove(USERS, lost);
      await putBackVanished(target, [lost]);
      expect([made()[0].profile, router.find(USERS, lost).profile]).toEqual(['Daytime', 'Daytime']);
    });

    test.each([1, 2])('is resumed, when add number %s and those after it had failed', async (nth) => {
      const { router, faults, target, made, make } = await openShop();
      faults.add({ kind: 'refused', message: 'no', match: { verb: 'add' }, nth, times: Infinity });
      await make();
      faults.clear();
      router.set(PROFILES, 'Day', { name: 'Daytime' });
      expect((await resumeBatches(target, [made()[0].id])).problem).toBeUndefined();
      expect(router.rows(USERS, { profile: 'Daytime' })).toHaveLength(3);
    });

    test('is not taken for another that has come by its id', async () => {
      const { router, target, made, make, plans } = await openShop();
      await make();
      const profileId = router.add(PROFILES, { name: 'Week' });
      await target.storage.save([put(batches, made()[0], { ...made()[0], profileId })]);
      await readLowStock(target, await plans());
      expect(made()[0].profile).toBe('Day');
    });
  });

  describe('codes with no password', () => {
    test('are noticed in the stock, but not among other users', async () => {
      const { router, run } = await openShop();
      addCards(router, 2);
      router.add(USERS, { name: '02:00:5E:00:00:07', profile: 'default' });
      expect(await stockLacksPasswords(run)).toBe(false);
      router.set(USERS, 'card01', { password: '' });
      expect(await stockLacksPasswords(run)).toBe(true);
      router.set(USERS, 'card01', { password: undefined });
      expect(await stockLacksPasswords(run)).toBe(true);
    });

    test('log in from a batch, its link, the counter and Put back', async () => {
      const { router, target, made, make, plans } = await openShop();
      const [typed, scanned, lost] = await make({ password: 'none' });
      expect(vouchersText(confirmedUsers(made()[0]))).toBe([typed, scanned, lost].join('\n'));
      const [, card] = await readMadeCards(target, made());
      const { 'hotspot-address': host } = router.find('/ip/hotspot/profile', 'hsprof1');
      router.set('/ip/hotspot/profile', 'hsprof1', { 'login-by': 'http-chap,http-pap' });
      expect(router.customers.loginByUrl(loginLink(`http://${host}`, card)).ok).toBe(true);

      router.remove(USERS, lost);
      await putBackVanished(target, [lost]);
      await rememberNoPassword(target, true);
      await sellVoucher(target, (await plans())[0]);
      const sold = made().find(({ counterSale }) => counterSale).codes[0].name;
      expect([typed, lost, sold].map((name) => router.customers.login({ name, password: '' }).ok)).toEqual([
        true,
        true,
        true,
      ]);
    });
  });
});
