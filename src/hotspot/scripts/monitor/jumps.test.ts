import fc from 'fast-check';
import { SCRIPTS, USERS } from '@simulator/core/paths';
import { addVoucher, commentOf, ROUTER_KINDS, routerWithPlan, scriptErrors } from '@test/support/plans';
import { DAY, HOUR, MINUTE } from '@/routeros/values/duration';
import { monitorScript } from '.';
import { expiryOf } from '../../voucher/ending';

const YEAR = 365 * DAY;
const LIMIT = '3h';

function sell(router, name) {
  addVoucher(router, name, { 'limit-uptime': LIMIT });
  router.customers.login(name);
  router.customers.use(name, { time: '10s' });
  router.customers.logout(name);
}

/** By the router's clock. Undefined once it is ended or gone. */
function minutesLeft(router, name) {
  const [user] = router.rows(USERS, { name });
  return user?.['limit-uptime'] === LIMIT
    ? Math.round((expiryOf(user) - router.machine.wall) / MINUTE)
    : undefined;
}

/** `early` is from before the last boot, and has 19 hours left. `late` has 22. */
function site(options = {}) {
  const router = routerWithPlan({ terms: { onExpiry: 'remove' }, ...options });
  sell(router, 'early');
  router.clock.advance('1h');
  router.powerCut({ offFor: '1h' });
  router.clock.advance('1h');
  sell(router, 'late');
  router.clock.advance('2h');
  return router;
}
const bothLeft = (router) => ['early', 'late'].map((name) => minutesLeft(router, name));

describe.each(ROUTER_KINDS)('on RouterOS $version, case $#', (options) => {
  test.each([YEAR, -YEAR, 7 * HOUR, -HOUR])(
    'a clock that is out by %d s for two minutes changes nothing',
    (by) => {
      const router = site(options);
      const before = ['early', 'late'].map((name) => commentOf(router, name));
      router.clock.jump(by);
      sell(router, 'unseen');
      router.clock.advance('2m');
      sell(router, 'meanwhile');
      expect(bothLeft(router)).not.toContain(undefined);
      router.clock.jump(-by);
      router.clock.advance('2m');

      expect(['early', 'late'].map((name) => commentOf(router, name))).toEqual(before);
      expect([minutesLeft(router, 'unseen'), minutesLeft(router, 'meanwhile')]).toEqual([1436, 1438]);
      expect(scriptErrors(router)).toEqual([]);
    },
  );

  test.each([7 * HOUR, -7 * HOUR, HOUR, -HOUR])('a zone that moves by %d s leaves each its time', (by) => {
    const router = site({ ...options, gmtOffset: -3 * HOUR });
    router.clock.shiftZone(by);
    router.clock.advance('2m');
    expect(bothLeft(router)).toEqual([19 * 60 - 2, 22 * 60 - 2]);

    router.powerCut({ offFor: '10m' });
    router.clock.shiftZone(-by);
    router.clock.advance('2m');
    expect(bothLeft(router)).toEqual([19 * 60 - 14, 22 * 60 - 14]);
  });
});

test('a router that starts a year ahead ends vouchers, deletes none, and reopens them once it is put right', () => {
  const router = site();
  router.powerCut();
  router.clock.jump(YEAR);
  router.clock.advance('1h');
  expect(commentOf(router, 'late')).toMatch(/ ended:10800s:\d{5}; vc:b1$/);
  router.clock.sync();
  router.clock.advance('2m');
  expect(bothLeft(router)).toEqual([18 * 60 - 2, 21 * 60 - 2]);
});

test.each([YEAR, -YEAR])('a clock that is out by %d s until the next restart takes no time', (by) => {
  const router = site();
  router.clock.jump(by);
  router.clock.advance('2m');
  router.powerCut({ offFor: '1h' });
  router.clock.advance('2m');
  const [early, late] = bothLeft(router);
  expect(Math.min(early - 18 * 60, late - 21 * 60)).toBeGreaterThanOrEqual(-4);
  expect(Math.max(early - 19 * 60, late - 22 * 60)).toBeLessThanOrEqual(0);
});

test('when a stale clock is put right after hours, what it stamped moves and older stamps stay', () => {
  const router = site();
  router.powerCut({ clock: { behind: '3d' }, syncAfter: '8h' });
  router.clock.advance('7h');
  sell(router, 'stale');
  router.clock.advance('1h', { everyRun: true });
  router.clock.advance('2m');
  expect([...bothLeft(router), minutesLeft(router, 'stale')]).toEqual([
    11 * 60 - 2,
    14 * 60 - 2,
    23 * 60 - 2,
  ]);
});

test.each(['remove', 'keep'])(
  'an ending that only the clock vouches for is final after days of running (%s)',
  (onExpiry) => {
    const router = site({ terms: { onExpiry } });
    router.clock.advance('1d');
    expect(commentOf(router, 'late')).toBe(
      onExpiry === 'keep' ? 'jan/08/2027 17:05:19 ended:10800s; vc:b1' : undefined,
    );
    router.clock.jump(YEAR);
    router.clock.advance('7d');
    expect(commentOf(router, 'early')).toMatch(/ended:10800s:\d{5};/);
    router.clock.advance('3d');
    expect(commentOf(router, 'early')).toEqual(
      onExpiry === 'keep' ? expect.stringMatching(/ ended:10800s; vc:b1$/) : undefined,
    );
  },
);

test('a router that is switched off every night still comes to delete', () => {
  const router = site();
  for (let day = 0; day < 30; day++) {
    router.powerCut({ offFor: '10h' });
    router.clock.advance('13h');
    sell(router, `day${day}`);
    router.clock.advance('1h');
  }
  expect(router.rows(USERS, { name: 'early' })).toEqual([]);
});

test('a clock that is put back reopens no voucher whose whole validity was measured', () => {
  const router = site({ terms: { onExpiry: 'keep' } });
  router.clock.advance('1d');
  router.clock.jump(-YEAR);
  router.clock.advance('2m');
  expect(router.customers.login('late').ok).toBe(false);
});

describe('a move of the stamps', () => {
  function jumped() {
    const router = routerWithPlan();
    sell(router, 'early');
    sell(router, 'late');
    router.clock.advance('10m');
    router.clock.shiftZone(7 * HOUR);
    return router;
  }
  const run = (router) => router.runScript(monitorScript());
  // Only a statement that follows a read or a write of the router can meet anything new.
  const points = [];
  const probe = jumped();
  let [count, last] = [0, 0];
  probe.beforeStatement(() => {
    const done = probe.journal.fieldsPrinted + probe.journal.writes.length;
    if (++count && done !== last) points.push(count);
    last = done;
  });
  run(probe);

  test('happens once, when another run overtakes it at any point', () => {
    expect(points.length).toBeGreaterThan(40);
    for (const nth of points) {
      const router = jumped();
      let left = nth;
      router.beforeStatement(() => void (--left === 0 && run(router)));
      run(router);
      router.clock.advance('1m');
      expect(bothLeft(router)).toEqual([1429, 1429]);
    }
  });

  test('happens once, when the power is cut at any point', () => {
    for (const nth of points) {
      const router = jumped();
      router.cutPowerAtStatement(nth, { offFor: '10m' });
      run(router);
      router.beforeStatement(undefined);
      router.clock.advance('3m');
      expect(bothLeft(router)).toEqual([1417, 1417]);
    }
  });
});

test('the note is written on events only, and one that was edited is started again', () => {
  const router = site();
  router.journal.clear();
  router.clock.advance('10h');
  expect(router.journal.writes).toEqual([]);
  router.set(SCRIPTS, 'hotspot-clock', { source: 'edited', policy: 'read,write,policy' });
  router.clock.advance('1m');
  router.clock.shiftZone(HOUR);
  router.clock.advance('1m');
  expect(bothLeft(router)).toEqual([9 * 60 - 2, 12 * 60 - 2]);
});

test('no run of jumps, zones and restarts leaves a voucher less time than it was sold', () => {
  const amount = fc.constantFrom(YEAR, -YEAR, 7 * HOUR, -7 * HOUR, 30 * MINUTE, -30 * MINUTE);
  const step = fc.oneof(
    fc.tuple(fc.constant('jump'), amount),
    fc.tuple(fc.constant('zone'), fc.constantFrom(HOUR, -HOUR)),
    fc.tuple(fc.constantFrom('sell', 'sync', 'restart')),
    fc.tuple(fc.constant('start ahead'), fc.constantFrom(YEAR, 7 * HOUR)),
  );
  fc.assert(
    fc.property(fc.array(step, { maxLength: 7 }), (steps) => {
      const router = routerWithPlan({ terms: { onExpiry: 'remove' }, gmtOffset: 0 });
      const soldAt = [];
      for (const [action, by] of [['sell'], ...steps, ['sync']]) {
        if (action === 'sell') sell(router, `v${soldAt.push(router.machine.elapsed) - 1}`);
        if (action === 'restart' || action === 'start ahead') router.powerCut({ offFor: '20m' });
        if (action === 'jump' || action === 'start ahead') router.clock.jump(by);
        if (action === 'zone') router.clock.shiftZone(by);
        if (action === 'sync') router.clock.sync();
        router.clock.advance('6m');
      }
      soldAt.forEach((at, index) => {
        const owed = (DAY - (router.machine.elapsed - at)) / MINUTE;
        expect(minutesLeft(router, `v${index}`)).toBeGreaterThanOrEqual(owed - 2);
      });
    }),
    { seed: 22, numRuns: 150 },
  );
});
