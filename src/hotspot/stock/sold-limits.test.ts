import { PROFILES, USERS } from '@simulator/core/paths';
import { codeMaker } from '@simulator/sites/foreign-plans';
import { targetOn } from '@test/support/evidence';
import { addMikhmonPlan } from '@test/support/plans';
import { batchOf } from '@test/support/sample-records';
import { addCards, addDayPlan, MIKHMON_BATCH } from '@test/support/selling';
import { connect, TRANSPORTS } from '@test/support/simulators';
import { profiles } from '@/routeros/menus/profiles';
import { userDetails } from '@/routeros/menus/users';
import { planLimits } from '@/storage/tables/plan-limits';
import { changePlan } from '../check/fixes';
import { renew } from '../check/renew';
import { addData } from '../check/top-up';
import { offersOf } from '../counter/offers';
import { sellVoucher } from '../counter/sell';
import { limitsOf } from '../voucher/limits';
import { learnCardLimits, readSoldLimits } from './card-limits';
import { stockLacksPasswords } from './no-password';
import { changeKnownLimits } from './sold-limits';

const GB = 1024 ** 3;
const CARD = { 'limit-uptime': '3h', 'limit-bytes-total': String(GB) };
const SOLD = limitsOf({ timeLimit: 10_800, dataLimit: GB });
const OTHER_BATCH = 'vc-900-03.15.26-';

describe.each(TRANSPORTS)('over %s', (protocol) => {
  async function openShop({ addPlan = addMikhmonPlan, made, ...options } = {}) {
    const { router, run } = await connect(protocol, { site: 'empty', ...options });
    addPlan(router);
    const rowsRead = [];
    const counting = async (command, runOptions) => {
      const rows = await run(command, runOptions);
      if (command.menu === USERS && command.verb === 'print') rowsRead.push(rows.length);
      return rows;
    };
    const target = await targetOn(counting, made);
    const shown = async (name) => (await userDetails.list(run, { name }))[0];
    async function withPlan(work, name = 'Day') {
      const all = await profiles.list(run);
      return work(
        all.find((each) => each.name === name),
        all,
      );
    }
    return {
      router,
      run,
      target,
      shown,
      sold: (renewed, name) => withPlan((plan, all) => readSoldLimits(target, plan, all, renewed), name),
      answer: (answer) => withPlan((plan, all) => changeKnownLimits(target, plan, all, { answer })),
      takeRowsRead: () => rowsRead.splice(0),
    };
  }
  const addOthers = (router, fields, comment = OTHER_BATCH) =>
    ['b1', 'b2'].forEach((name) => router.add(USERS, { name, profile: 'Day', comment, ...fields }));

  test.each([
    ['in all', CARD, {}],
    ['in each direction', { 'limit-bytes-in': '1000', 'limit-bytes-out': '5000' }, {}],
    ['on a minimal server', CARD, { bare: true }],
  ])("a Mikhmon plan is sold with its cards' limits %s", async (_, fields, options) => {
    const { router, run, target, sold } = await openShop(options);
    addCards(router, 12, fields);
    router.add(USERS, { name: 'staff', profile: 'Day' });
    addOthers(router, {}, 'vc:sold-by-format-1');
    const limits = await sold();
    const [offer] = offersOf(await profiles.list(run), [], () => limits);
    await sellVoucher(target, offer);
    expect([limits.ask, router.rows(USERS).at(-1)]).toMatchObject([false, fields]);
    expect(router.rows(USERS).at(-1).comment).toMatch(/^vc:paid_\w{8}$/);
  });

  test('once the cards are known it takes one request with an empty reply, and still sees a new kind', async () => {
    const { router, sold, takeRowsRead } = await openShop();
    const names = addCards(router, 12, CARD);
    await sold();
    takeRowsRead();
    router.journal.clear();
    expect(await sold()).toMatchObject({ limits: SOLD, ask: false });
    expect(router.journal.requests.filter(({ menu }) => menu === USERS)).toHaveLength(1);
    expect(takeRowsRead().filter(Boolean)).toEqual([]);

    for (const name of names) router.remove(USERS, name);
    expect(await sold()).toMatchObject({ limits: SOLD, ask: false });
    addOthers(router, { 'limit-uptime': '5h' });
    expect(await sold()).toMatchObject({ limits: limitsOf({ timeLimit: 18_000 }), ask: false });
  });

  test('a large stock is judged from a sample, and one unlike batch outside it is still found', async () => {
    async function firstLook(others) {
      const { router, sold, takeRowsRead } = await openShop();
      const nextCode = codeMaker(router);
      for (let card = 0; card < 1000; card++)
        router.add(USERS, { name: nextCode(), profile: 'Day', comment: MIKHMON_BATCH, ...CARD });
      if (others) addOthers(router, others);
      return { ...(await sold()), rows: takeRowsRead().reduce((sum, rows) => sum + rows) };
    }
    const alike = await firstLook();
    expect(alike).toMatchObject({ ask: false, limits: SOLD });
    expect(alike.rows).toBeLessThan(100);
    expect(await firstLook({ 'limit-uptime': '5h' })).toMatchObject({ ask: true, limits: SOLD });
  });

  test('cards that differ are asked about once, and the answer follows a renamed plan', async () => {
    const { router, sold, answer } = await openShop();
    addCards(router, 12, CARD);
    addOthers(router, { 'limit-uptime': '5h' });
    const other = limitsOf({ timeLimit: 18_000 });
    expect(await sold()).toEqual({ limits: SOLD, ask: true, choices: [SOLD, other] });
    await answer(other);
    router.set(PROFILES, 'Day', { name: 'Daytime' });
    expect(await sold(undefined, 'Daytime')).toMatchObject({ limits: other, ask: false });
  });

  test("with no cards, Mikhmon's plan is asked about, and ours only when its vouchers have limits", async () => {
    expect(await (await openShop()).sold()).toMatchObject({ ask: true, choices: [] });
    const addPlan = (router) => addDayPlan(router, { timeLimit: 0, dataLimit: 0 });
    expect(await (await openShop({ addPlan })).sold()).toMatchObject({ ask: false, limits: limitsOf({}) });
    const { router, sold } = await openShop({ addPlan });
    addCards(router, 2, { ...CARD, comment: '2030-01-01 10:00:00', uptime: '1h' });
    expect(await sold()).toMatchObject({ ask: true, choices: [SOLD] });
  });

  test("a plan's own limits win, and cost no read", async () => {
    const { router, sold } = await openShop({ addPlan: addDayPlan });
    addCards(router, 3, { 'limit-uptime': '9h' });
    router.journal.clear();
    expect(await sold()).toMatchObject({ limits: SOLD, ask: false });
    expect(router.journal.requests.filter(({ menu }) => menu === USERS)).toEqual([]);
  });

  test('a top-up reaches neither the renewal of that card nor any other', async () => {
    const { router, run, sold, shown } = await openShop();
    const [used, unused] = addCards(router, 12, CARD);
    router.set(USERS, used, { comment: '2020-01-01 10:00:00', 'limit-uptime': '1s', uptime: '3h' });
    for (const name of [used, unused]) await addData(run, await shown(name), GB);
    const user = await shown(used);
    const { limits, ask } = await sold({ user });
    await renew(await targetOn(run), user, { profile: 'Day', ...limits });
    expect([ask, router.find(USERS, used)]).toMatchObject([false, CARD]);
  });

  test('a lone voucher that was topped up is asked about, unless its batch was made here', async () => {
    const batch = batchOf(['card01'], { dataLimit: 10 * GB, counterSale: true });
    const { router, sold, shown } = await openShop();
    addCards(router, 1, {
      'limit-bytes-total': String(11 * GB),
      comment: '2030-01-01 10:00:00',
      uptime: '1h',
    });
    const user = await shown('card01');
    expect(await sold({ user })).toMatchObject({ ask: true });
    expect(await sold({ user, batch })).toMatchObject({ ask: false, limits: { dataLimit: 10 * GB } });
    expect(await sold({ user, batch: { ...batch, dataLimit: 0 } })).toMatchObject({ ask: true });
  });

  test('on a plain profile a voucher follows the cards, and any other user keeps its own limits', async () => {
    const { router, sold, shown } = await openShop({
      addPlan: (router) => router.add(PROFILES, { name: 'Day' }),
    });
    addOthers(router, CARD);
    addCards(router, 1, { 'limit-bytes-total': String(2 * GB), uptime: '1h' });
    router.add(USERS, {
      name: 'lodger',
      profile: 'Day',
      comment: 'Room 4',
      'limit-bytes-total': String(20 * GB),
    });
    expect((await sold({ user: await shown('card01') })).limits).toEqual(SOLD);
    expect((await sold({ user: await shown('lodger') })).limits).toEqual(limitsOf({ dataLimit: 20 * GB }));
  });

  test('an unused card moved to a Mikhmon plan takes the limits of its cards, and waits while those are unknown', async () => {
    const { router, target, shown } = await openShop();
    router.add(USERS, { name: 'moved', profile: 'default', comment: 'vc:b9', 'limit-bytes-out': '500' });
    expect((await changePlan(target, await shown('moved'), 'Day')).outcome).toBe('limits-unknown');
    addCards(router, 3, CARD);
    const { reading } = await changePlan(target, await shown('moved'), 'Day');
    expect(reading.user).toMatchObject({ profile: 'Day', ...SOLD });
  });
});

test("the demo's plans are sold with the limits of their cards", async () => {
  const { run } = await connect('api', { site: 'demo' });
  const [target, all] = [await targetOn(run), await profiles.list(run)];
  const soldOf = (name) =>
    readSoldLimits(
      target,
      all.find((plan) => plan.name === name),
      all,
    );
  expect(await soldOf('1-Hour')).toMatchObject({ ask: false, limits: { timeLimit: 3600 } });
  expect(await soldOf('1-Day')).toMatchObject({ ask: false, limits: { dataLimit: 3 * GB } });
  expect(await soldOf('Family-Month')).toMatchObject({ ask: false, limits: limitsOf({}) });
});

test('a minimal server can be asked about several plans at once, and about passwords', async () => {
  const { router, run } = await connect('rest', { site: 'empty', bare: true });
  for (const name of ['Day', 'Week']) addMikhmonPlan(router, name);
  addCards(router, 3, CARD);
  const [target, all] = [await targetOn(run), await profiles.list(run)];
  for (let look = 0; look < 2; look++) await learnCardLimits(target, all, all);
  expect(target.storage.get(planLimits, { routerId: 'r', id: 'Day' }).stock).toEqual([SOLD]);
  expect(await stockLacksPasswords(run)).toBe(false);
});
