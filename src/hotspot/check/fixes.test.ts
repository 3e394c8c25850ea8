import { PROFILES, SCRIPTS, USERS } from '@simulator/core/paths';
import { addPlan } from '@simulator/sites/foreign-plans';
import { kioskBatch, CODE, counter, NEW_PHONE, OLD_PHONE } from '@test/support/complaints';
import { onlyFacts, targetOn } from '@test/support/evidence';
import { addVoucher, commentOf, DAY_PLAN, ownRows, salesOf } from '@test/support/plans';
import { connect, TRANSPORTS } from '@test/support/simulators';
import { memoryDatabase } from '@/platform/database/memory';
import { readClock } from '@/routeros/menus/clock';
import { profiles } from '@/routeros/menus/profiles';
import { userDetails } from '@/routeros/menus/users';
import { HOUR } from '@/routeros/values/duration';
import { Storage } from '@/storage/storage';
import { put } from '@/storage/table';
import { batches } from '@/storage/tables/batches';
import { savePlan } from '../expiry/save-plan';
import { onLoginScript } from '../scripts/on-login';
import { soldLimits } from '../stock/sold-limits';
import { issuedCodes } from '../voucher/issued';
import { usableData } from '../voucher/usage';
import { changePlan, disable, disconnectAll, enable, freeFromDevice, wouldStayFree } from './fixes';
import { statusOf } from './lookup';
import { keepOutOfStock, renew } from './renew';
import { addData, addTime } from './top-up';

const DAY_AGAIN = { profile: 'Day', timeLimit: 3 * HOUR, dataLimit: 0 };
const SET = { menu: USERS, verb: 'set' };
const rowOf = (router) => router.find(USERS, CODE);
const fieldsSent = (router) =>
  router.journal.requests
    .filter(({ menu, verb, via }) => menu === USERS && verb === 'set' && via !== 'script')
    .map(({ args }) =>
      Object.keys(args)
        .filter((field) => field !== '.id')
        .sort(),
    );

describe.each(TRANSPORTS)('over %s', (protocol) => {
  /** Sold with an hour's validity, used, and ended by the monitor at 15:07. */
  async function expired() {
    const site = await counter(protocol, { terms: { validity: HOUR } });
    site.login();
    site.router.clock.advance('62m');
    expect(site.login().ok).toBe(false);
    return site;
  }

  describe('adding time', () => {
    test.each([
      ['jan/08/2027 10:00:00 vc:b1', 'jan/08/2027 11:00:00 vc:b1'],
      ['2027-01-31 23:30:00 N paid cash', '2027-02-01 00:30:00 N paid cash'],
    ])('moves %s and sends nothing else', async (comment, moved) => {
      const { router, run, shown } = await counter(protocol);
      router.set(USERS, CODE, { comment });
      await addTime(run, await shown(), HOUR, 0);
      expect([commentOf(router, CODE), fieldsSent(router)]).toEqual([moved, [['comment']]]);
    });

    test('revives an expired voucher from now, with no sale, until the new end', async () => {
      const { router, run, shown, login } = await expired();
      // As Mikhmon leaves it, with no word of the limit that it had.
      router.set(USERS, CODE, { comment: commentOf(router, CODE).replace(' ended:0s;', '') });
      await addTime(run, await shown(), HOUR, 3 * HOUR);
      expect(rowOf(router)).toMatchObject({ comment: 'jan/07/2027 16:07:09 vc:b1', 'limit-uptime': '4h' });
      router.clock.advance('55m');
      expect(login().ok).toBe(true);
      router.clock.advance('7m');
      expect([login().ok, salesOf(router).length]).toEqual([false, 1]);
    });

    test('counts the running session, and keeps a stamp written since the screen was read', async () => {
      const { router, run, shown, login } = await counter(protocol);
      router.set(USERS, CODE, { 'limit-uptime': '30m' });
      const unused = await shown();
      login();
      router.clock.advance('10m');
      const { reading } = await addTime(run, unused, HOUR, 0);
      expect(statusOf(reading, onlyFacts()).timeLeft).toBe(80 * 60);
      expect(commentOf(router, CODE)).toBe('jan/08/2027 15:05:09 vc:b1');
    });

    test('never makes a voucher endless, nor limits one that had no limit', async () => {
      const { router, run, shown } = await counter(protocol);
      expect((await addTime(run, await shown(), HOUR, 0)).outcome).toBe('nothing-to-extend');
      expect((await addData(run, await shown(), 1000)).outcome).toBe('nothing-to-extend');
      router.set(USERS, CODE, { comment: 'member', 'limit-uptime': '1s', uptime: '2h' });
      await addTime(run, await shown(), HOUR, 0);
      expect(rowOf(router)['limit-uptime']).toBe('3h');
    });
  });

  test('added data lets the customer back in, with no sale', async () => {
    const { router, run, shown, login } = await counter(protocol);
    router.set(USERS, CODE, { 'limit-bytes-total': '1000' });
    login();
    router.customers.use(CODE, { download: 2000 });
    expect(login().ok).toBe(false);
    const { reading } = await addData(run, await shown(), 500);
    expect([statusOf(reading, onlyFacts()).dataLeft, login().ok, salesOf(router).length]).toEqual([
      500,
      true,
      1,
    ]);
  });

  test.each([
    ['limit-bytes-out', 'bytes-out', 'download'],
    ['limit-bytes-in', 'bytes-in', 'upload'],
  ])(
    'a code past its %s is out of data, and added data or a renewal can be used',
    async (limit, count, way) => {
      const { router, run, shown, login, verdict } = await counter(protocol);
      router.set(USERS, CODE, { [limit]: '1000000', [count]: '1000321' });
      expect([await verdict(), login().ok]).toEqual(['out-of-data', false]);
      const { reading } = await addData(run, await shown(), 500);
      expect([usableData(statusOf(reading, onlyFacts())), await verdict(), login().ok]).toEqual([
        500,
        'fine',
        true,
      ]);
      expect(rowOf(router)['limit-bytes-total']).toBeUndefined();

      router.customers.use(CODE, { [way]: 600 });
      await renew(await targetOn(run), await shown(), { profile: 'Day', [`${way}Limit`]: 1_000_000 });
      expect([rowOf(router)[limit], login().ok]).toEqual(['1000000', true]);
    },
  );

  describe.each([
    ['time', (run, user) => addTime(run, user, HOUR, 0), { 'limit-uptime': '4h' }, { 'limit-uptime': '5h' }],
    [
      'data',
      (run, user) => addData(run, user, 500),
      { 'limit-bytes-total': '1500' },
      { 'limit-bytes-total': '2000' },
    ],
  ])('two devices add %s', (_, add, once, twice) => {
    async function twoDevices() {
      const site = await counter(protocol);
      site.router.set(USERS, CODE, { 'limit-uptime': '3h', 'limit-bytes-total': '1000' });
      return { ...site, other: (await connect(protocol, { router: site.router })).run };
    }

    test('at once: one is told, and can then add its own', async () => {
      const { router, run, other, shown } = await twoDevices();
      const user = await shown();
      let second;
      // The other device does all of its work between this one's read and its write.
      const slow = async (command, options) => {
        if (command.verb === 'set') second = await add(other, user);
        return run(command, options);
      };
      expect([(await add(slow, user)).outcome, second.outcome]).toEqual(['done', 'claimed']);
      expect(rowOf(router)).toMatchObject(once);
      expect((await add(other, user)).outcome).toBe('overtaken');
      await add(other, await shown());
      expect([rowOf(router), ownRows(router)]).toMatchObject([twice, []]);
    });

    test('and one that lost its link holds the other up only briefly', async () => {
      const { router, other, shown } = await twoDevices();
      const { id } = await shown();
      const now = await readClock(other);
      router.add(SCRIPTS, { name: `hotspot-monitor-fixing-${id.slice(1)}`, comment: `${now} elsewhere` });
      expect((await add(other, await shown())).outcome).toBe('claimed');
      router.clock.advance('2m');
      expect((await add(other, await shown())).outcome).toBe('done');
      expect([rowOf(router), ownRows(router)]).toMatchObject([once, []]);
    });
  });

  describe("on a plan that Mikhmon's script locks", () => {
    async function tiedByMikhmon() {
      const { router, run } = await connect(protocol, { site: 'empty' });
      addPlan(
        router,
        { name: 'Day', mode: 'ntfc', price: 3000, validity: '1d', rateLimit: '1M/1M', lock: true },
        'iso',
      );
      addVoucher(router, CODE);
      const login = (mac) => router.customers.login({ name: CODE, mac }).ok;
      login(OLD_PHONE);
      const [[user], [plan]] = [
        await userDetails.list(run, { name: CODE }),
        await profiles.list(run, { name: 'Day' }),
      ];
      expect([user.macAddress, wouldStayFree(user, plan)]).toEqual([OLD_PHONE, true]);
      return { router, run, user, plan, login };
    }

    test('the next device takes a freed code once the plan is taken over', async () => {
      const { router, run, user, plan, login } = await tiedByMikhmon();
      const [target, draft] = [await targetOn(run), { id: plan.id, fields: {}, takeOver: true }];
      const request = await savePlan(target, draft);
      expect(request).toMatchObject({ kind: 'needs-consent', replaces: { owner: 'mikhmon' } });
      await savePlan(target, draft, request);
      await freeFromDevice(run, user);
      expect(login(NEW_PHONE)).toBe(true);
      expect([rowOf(router), salesOf(router).length]).toMatchObject([
        { 'mac-address': NEW_PHONE, comment: user.comment },
        1,
      ]);
    });

    test("a code moves straight to the customer's device", async () => {
      const { run, user, login } = await tiedByMikhmon();
      await freeFromDevice(run, user, NEW_PHONE);
      expect([login(OLD_PHONE), login(NEW_PHONE)]).toEqual([false, true]);
    });
  });

  test('added time gives an ended voucher back the limit that it had', async () => {
    const { router, run, shown } = await counter(protocol);
    router.set(USERS, CODE, { comment: 'jan/07/2027 10:00:00 ended:7200s; vc:b1', 'limit-uptime': '1s' });
    await addTime(run, await shown(), HOUR, 0);
    expect(rowOf(router)).toMatchObject({ comment: 'jan/07/2027 15:05:09 vc:b1', 'limit-uptime': '3h' });
  });

  describe.each([
    ['time', (run, user) => addTime(run, user, HOUR, 0), { 'limit-uptime': '4h' }],
    ['data', (run, user) => addData(run, user, 500), { 'limit-bytes-total': '1500' }],
  ])('%s is added once', (_, add, expected) => {
    test.each([
      [
        'the reply is lost',
        ({ faults }) => faults.add({ kind: 'lost-reply', match: SET }),
        ['done', 'overtaken'],
      ],
      [
        'the request is lost',
        ({ faults }) => faults.add({ kind: 'lost-request', match: SET }),
        ['failed', 'done'],
      ],
      [
        'the link dies with the reply',
        ({ faults, router }) => {
          faults.add({ kind: 'lost-reply', match: SET });
          faults.add({ kind: 'lost-request', times: Infinity, match: () => fieldsSent(router).length > 0 });
        },
        ['failed', 'overtaken'],
      ],
    ])('when %s and the operator tries again', async (_, breakLink, outcomes) => {
      const site = await counter(protocol);
      site.router.set(USERS, CODE, { 'limit-uptime': '3h', 'limit-bytes-total': '1000' });
      const user = await site.shown();
      breakLink(site);
      const first = await add(site.run, user).catch(() => ({ outcome: 'failed' }));
      site.faults.clear();
      expect([first.outcome, (await add(site.run, user)).outcome]).toEqual(outcomes);
      expect(rowOf(site.router)).toMatchObject(expected);
    });
  });

  describe('renewing', () => {
    test('onto another plan keeps the login, and counts one sale at the next login', async () => {
      const { router, run, shown, login } = await expired();
      router.add(PROFILES, {
        name: 'Month',
        'on-login': onLoginScript({ ...DAY_PLAN, validity: 30 * 86_400, timeLimit: 3 * HOUR }),
      });
      const [month] = await profiles.list(run, { name: 'Month' });
      const user = await shown();
      const { reading } = await renew(await targetOn(run), user, {
        profile: 'Month',
        ...soldLimits(month).limits,
      });
      expect(rowOf(router)).toMatchObject({
        password: 'x',
        profile: 'Month',
        uptime: '0s',
        'limit-uptime': '3h',
      });
      expect([statusOf(reading, onlyFacts()).stage, salesOf(router).length]).toEqual(['in-use', 1]);

      expect(login().ok).toBe(true);
      router.customers.logout(CODE);
      login();
      router.clock.advance('3m');
      expect(commentOf(router, CODE)).toMatch(/^feb\/06\/2027 15:07:09 vc-renewed-paid_\w{8} vc:b1$/);
      expect(salesOf(router)).toHaveLength(2);
    });

    test('ends the session first, and each renewal is a sale of its own', async () => {
      const { router, run, shown, login } = await counter(protocol);
      for (let round = 0; round < 2; round++) {
        login();
        router.clock.advance('5m');
        const { reading } = await renew(await targetOn(run), await shown(), DAY_AGAIN);
        expect(statusOf(reading, onlyFacts())).toMatchObject({ online: false, timeUsed: 0 });
      }
      expect(commentOf(router, CODE)).toMatch(/^vc-renewed-paid_\w{8} vc:b1$/);
      login();
      expect(salesOf(router)).toHaveLength(3);
    });

    const steps = [
      { menu: '/ip/hotspot/active', verb: 'remove' },
      { menu: USERS, verb: 'reset-counters' },
      SET,
    ];
    test.each(
      steps.flatMap((match) => ['lost-request', 'lost-reply'].map((kind) => [kind, match.verb, match])),
    )('with a %s at %s leaves a working code, and can be finished for one sale', async (kind, _, match) => {
      const { router, run, faults, shown, login } = await counter(protocol);
      login();
      router.clock.advance('5m');
      const user = await shown();
      const fault = faults.add({ kind, match });
      await renew(await targetOn(run), user, DAY_AGAIN).catch(() => undefined);
      expect([fault.struck, login().ok]).toEqual([1, true]);
      await renew(await targetOn(run), user, DAY_AGAIN);
      expect(login().ok).toBe(true);
      expect([rowOf(router)['limit-uptime'], salesOf(router).length]).toEqual(['3h', 2]);
    });

    test('onto a plan that is gone changes nothing', async () => {
      const { router, run, shown } = await expired();
      const before = rowOf(router);
      expect((await renew(await targetOn(run), await shown(), { ...DAY_AGAIN, profile: 'Da' })).outcome).toBe(
        'plan-gone',
      );
      expect(rowOf(router)).toEqual(before);
    });
  });

  test.each([
    ['added time', (run, user) => addTime(run, user, HOUR, 0)],
    ['a renewal', async (run, user) => renew(await targetOn(run), user, { ...DAY_AGAIN, timeLimit: 0 })],
  ])('%s survives the monitor running just before the write', async (_, fix) => {
    const { router, run, faults, shown, login } = await counter(protocol);
    router.set(USERS, CODE, { comment: 'jan/07/2027 14:05:30 vc:b1' });
    faults.add({ kind: 'meanwhile', match: SET, run: () => router.clock.advance('3m') });
    await fix(run, await shown());
    expect(login().ok).toBe(true);
  });

  test('freeing lets the new phone in, shuts the old one out and keeps the expiry', async () => {
    const { router, run, shown, login } = await counter(protocol, { terms: { lockToDevice: true } });
    login();
    const tied = await shown();
    expect(login(NEW_PHONE).ok).toBe(false);
    await freeFromDevice(run, tied);
    expect(router.customers.returnByCookie(OLD_PHONE).ok).toBe(false);
    expect(login(NEW_PHONE).ok).toBe(true);
    expect((await freeFromDevice(run, tied)).outcome).toBe('overtaken');
    expect(rowOf(router)).toMatchObject({ comment: tied.comment, 'mac-address': NEW_PHONE });
    expect(fieldsSent(router)).toEqual([['mac-address']]);
  });

  test("another plan brings its limits to an unused voucher, and leaves a used one's alone", async () => {
    const { router, run, shown, login } = await counter(protocol);
    router.add(PROFILES, { name: 'Short', 'on-login': onLoginScript({ ...DAY_PLAN, timeLimit: HOUR }) });
    await changePlan(await targetOn(run), await shown(), 'Short');
    login();
    const { comment } = await shown();
    await changePlan(await targetOn(run), await shown(), 'Day');
    expect(rowOf(router)).toMatchObject({ profile: 'Day', comment, 'limit-uptime': '1h' });
    expect([login(NEW_PHONE).ok, salesOf(router).length]).toEqual([true, 1]);
  });

  test('disabling ends the session and refuses logins until it is enabled', async () => {
    const { router, run, faults, shown, login } = await counter(protocol);
    login(NEW_PHONE);
    router.customers.logout(CODE);
    login();
    faults.add({ kind: 'lost-reply', match: SET });
    expect(await disable(run, await shown())).toMatchObject({ outcome: 'done', reading: { sessions: [] } });
    expect(router.rows('/ip/hotspot/cookie')).toEqual([]);
    expect(login().ok).toBe(false);
    await enable(run, await shown());
    expect(login().ok).toBe(true);
  });

  test('disconnecting makes room for the customer', async () => {
    const { router, run, shown, login } = await counter(protocol);
    router.set(PROFILES, 'Day', { 'shared-users': '1' });
    login();
    expect(login(NEW_PHONE).ok).toBe(false);
    await disconnectAll(run, await shown());
    expect([router.customers.returnByCookie(OLD_PHONE).ok, login(NEW_PHONE).ok]).toEqual([false, true]);
  });

  test('a user that the monitor has removed is reported as gone', async () => {
    const { router, run, shown } = await counter(protocol);
    const user = await shown();
    router.remove(USERS, CODE);
    await expect(enable(run, user)).rejects.toMatchObject({ failure: { kind: 'not-found' } });
  });
});

test('a router that cannot reset counters gets the new limit on top of them', async () => {
  const { router, run } = await connect('rest', { site: 'empty', bare: true });
  const id = router.add(USERS, { name: CODE, profile: 'default', uptime: '1h', 'limit-uptime': '1h' });
  const { reading } = await renew(await targetOn(run), await userDetails.get(run, id), {
    ...DAY_AGAIN,
    profile: 'default',
  });
  expect([statusOf(reading, onlyFacts()).timeLeft, router.customers.login(CODE).ok]).toEqual([
    3 * HOUR,
    true,
  ]);
});

test('a card that is about to be renewed is marked as handed over', async () => {
  const storage = await Storage.open(memoryDatabase());
  const batch = kioskBatch([{ name: CODE }, { name: 'other' }]);
  await storage.save([put(batches, batch, batch)]);
  await keepOutOfStock(storage, issuedCodes([batch]).get(CODE));
  expect(storage.get(batches, batch).codes.map(({ handedOverAt }) => handedOverAt > 0)).toEqual([
    true,
    false,
  ]);
});

test('an unconfirmed sale stays unfinished when its code is renewed', async () => {
  const storage = await Storage.open(memoryDatabase());
  const batch = kioskBatch([{ name: CODE, state: 'unknown' }]);
  await storage.save([put(batches, batch, batch)]);
  await keepOutOfStock(storage, issuedCodes([batch]).get(CODE));
  expect(storage.get(batches, batch).codes).toEqual([{ name: CODE, state: 'unknown' }]);
});

test('a renewal that was lost is not reported done because a first login changed the comment', async () => {
  const { run, router, faults, login, shown } = await counter('api');
  function loginThenPowerCut() {
    login();
    router.powerCut();
  }
  faults.add({ kind: 'meanwhile', match: SET, run: loginThenPowerCut });
  await expect(renew(await targetOn(run), await shown(), DAY_AGAIN)).rejects.toThrow('offline');
  expect(commentOf(router, CODE)).not.toContain('renewed');
});
