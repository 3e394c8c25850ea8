import fc from 'fast-check';
import { USERS } from '@simulator/core/paths';
import {
  addVoucher,
  commentOf,
  DAY_PLAN,
  ownRows,
  ROUTER_KINDS,
  routerWithPlan,
  salesOf,
  scriptErrors,
  scriptRows,
  statementsOf,
} from '@test/support/plans';
import { writeWallTime } from '@/routeros/values/wall-time';
import { readStamp } from '../comment/stamp';
import { NO_TERMS, readPlanHeader } from '../plan';
import { monitorScript } from './monitor';
import { onLoginScript } from './on-login';

const PHONE = { mac: '02:00:5E:00:00:01' };
const OTHER_PHONE = { mac: '02:00:5E:00:00:02' };
const STAMPED = 'jan/08/2027 14:05:09 vc:b1';

test('the scripts are plain ASCII, a hook fits in a RouterOS 6 variable, and the monitor in the editor', () => {
  const most = {
    price: 99_999_999_999_999,
    validity: 999 * 86_400 + 86_399,
    timeLimit: 1e9,
    dataLimit: 1e15,
    kept: { key: 'abcdef', longest: 0 },
  };
  const hooks = [most.validity, 0].map((validity) =>
    onLoginScript({ ...DAY_PLAN, ...most, validity, lockToDevice: true }),
  );
  for (const hook of hooks) expect(hook).toMatch(/^[ -~]{1,4095}$/);
  expect(monitorScript()).toMatch(/^[ -~]{1,29999}$/);
});

test('a profile with no terms gets no script, and one with only a price that is not counted gets only the label', () => {
  expect(onLoginScript(NO_TERMS)).toBe('');
  const priced = onLoginScript({ ...NO_TERMS, price: 250, recordsSales: false });
  expect(readPlanHeader(priced).price).toBe(250);
  expect(priced).not.toContain('/ip');
});

describe.each(ROUTER_KINDS)('on RouterOS $version, case $#', (options) => {
  test('the first login is stamped and sold, and later ones are not', () => {
    const router = routerWithPlan(options);
    const { address } = router.customers.login({ name: 'k7m3p2', ...PHONE });
    expect(commentOf(router, 'k7m3p2')).toBe(STAMPED);
    router.customers.use('k7m3p2', { time: '10m' });
    router.customers.logout('k7m3p2');
    router.customers.login({ name: 'k7m3p2', ...PHONE });

    expect(commentOf(router, 'k7m3p2')).toBe(STAMPED);
    expect(scriptRows(router)).toMatchObject([
      {
        name: `jan/07/2027-|-14:05:09-|-k7m3p2-|-5000-|-${address}-|-${PHONE.mac}-|-1d-|-Day-|-vc:b1`,
        source: 'jan/07/2027',
        comment: 'mikhmon',
      },
    ]);
    expect(scriptErrors(router)).toEqual([]);
  });

  test.each([
    '"; /system reboot; "',
    '$user',
    '[:error 1]',
    'a\\b',
    '(a|',
    '.*',
    'x-|-y',
    'дом 7',
    // Bytes of an old code page, as the simulator holds them.
    '\udce4\udcee\udcec',
    '123',
    '*1',
  ])('a user and a comment holding %s stay text', (text) => {
    const router = routerWithPlan(options);
    addVoucher(router, text, { comment: `vc ${text}` });
    router.customers.login(text);
    expect(commentOf(router, text)).toBe(`jan/08/2027 14:05:09 vc ${text}`);
    router.clock.advance('23h');
    router.customers.login('k7m3p2');
    router.clock.advance('2h');

    expect(router.rows(USERS, { 'limit-uptime': '1s' })).toMatchObject([{ name: text }]);
    expect(router.rows('/ip/hotspot/active')).toMatchObject([{ user: 'k7m3p2' }]);
    expect(salesOf(router)).toHaveLength(2);
    expect(scriptErrors(router)).toEqual([]);
  });

  test.each(['0123', '90m', 'yes'])(
    'the code %s is stamped, even if the hook is handed it as another type',
    (name) => {
      const router = routerWithPlan(options);
      addVoucher(router, name);
      router.customers.login(name);
      router.clock.advance('1m');
      expect(commentOf(router, name)).toMatch(/^jan\/08\/2027 14:0[56]:\d\d vc:b1$/);
      expect(salesOf(router)).toHaveLength(1);
    },
  );

  test('an empty comment starts the validity, and any other text does not', () => {
    const router = routerWithPlan(options);
    addVoucher(router, 'reset', { comment: undefined });
    addVoucher(router, 'owner', { comment: 'VIP' });
    router.customers.login('reset');
    router.customers.login('owner');
    router.clock.advance('2m');
    expect(readStamp(commentOf(router, 'reset'))).toMatchObject({ note: '' });
    expect(commentOf(router, 'owner')).toBe('VIP');
    expect(salesOf(router)).toHaveLength(1);
  });
});

test.each([
  ['2019-03-31 09:59:00', 1, 'apr/01/2019 09:59:00'],
  ['2026-12-31 23:59:59', 1, 'jan/01/2027 23:59:59'],
  ['2028-02-28 08:09:08', 1, 'feb/29/2028 08:09:08'],
  ['2028-02-29 00:00:00', 1, 'mar/01/2028 00:00:00'],
  ['2027-02-28 12:00:00', 1, 'mar/01/2027 12:00:00'],
  ['2028-02-29 12:00:00', 365, 'feb/28/2029 12:00:00'],
  ['2027-01-31 12:00:00', 30, 'mar/02/2027 12:00:00'],
])('a login at %s for %d days ends at %s', (now, days, stamp) => {
  for (const version of ['6.49', '7.24']) {
    const router = routerWithPlan({ now, version, terms: { validity: days * 86_400 } });
    router.customers.login('k7m3p2');
    expect(commentOf(router, 'k7m3p2')).toBe(`${stamp} vc:b1`);
  }
});

test('any validity from any moment agrees with the calendar, rounded up to a minute', () => {
  const moment = fc.integer({ min: Date.UTC(2020, 0) / 1000, max: Date.UTC(2090, 0) / 1000 });
  const span = fc.integer({ min: 1, max: 3650 * 86_400 });
  const agrees = (now, validity, version) => {
    const router = routerWithPlan({ now: writeWallTime(now, 'iso'), version, terms: { validity } });
    router.customers.login('k7m3p2');
    expect(readStamp(commentOf(router, 'k7m3p2')).expiresAt).toBe(now + Math.ceil(validity / 60) * 60);
  };
  fc.assert(fc.property(moment, span, fc.constantFrom('6.49', '7.24'), agrees), { seed: 7, numRuns: 200 });
});

const login = (router) => router.customers.login({ name: 'k7m3p2', ...PHONE });
const LOGIN_STATEMENTS = statementsOf(routerWithPlan(), login);

test('a power cut at any statement of a login ends with one stamp and one sale', () => {
  expect(LOGIN_STATEMENTS.length).toBeGreaterThan(30);
  for (const nth of LOGIN_STATEMENTS) {
    for (const monitorFirst of [true, false]) {
      const router = routerWithPlan();
      router.cutPowerAtStatement(nth, { offFor: '3h' });
      login(router);
      const saved = scriptRows(router).length > 0;
      if (monitorFirst) router.clock.advance('1m');
      if (monitorFirst && saved) expect(commentOf(router, 'k7m3p2')).toBe(STAMPED);
      router.customers.login({ name: 'k7m3p2', ...OTHER_PHONE });
      router.clock.advance('2m');

      expect(commentOf(router, 'k7m3p2')).toMatch(saved ? STAMPED : /^jan\/08\/2027 17:0/);
      expect(salesOf(router)).toHaveLength(1);
      expect(ownRows(router)).toEqual([]);
    }
  }
});

test.each([
  ['a second login', (router) => router.customers.login({ name: 'k7m3p2', ...OTHER_PHONE })],
  ['the monitor', (router) => router.runScript(monitorScript())],
])('%s at any statement of the first records one sale', (_, intrude) => {
  for (const nth of LOGIN_STATEMENTS) {
    for (const later of [false, true]) {
      const router = routerWithPlan();
      let left = nth;
      router.beforeStatement(() => {
        if (--left !== 0) return;
        if (later) router.clock.set('2027-01-07 14:05:10');
        intrude(router);
      });
      login(router);
      router.clock.advance('2m');
      expect(commentOf(router, 'k7m3p2')).toMatch(/^jan\/08\/2027 14:05:(09|10) vc:b1$/);
      expect(salesOf(router)).toHaveLength(1);
      expect(ownRows(router)).toEqual([]);
    }
  }
});

test('midnight at any statement of a login never costs the customer a day', () => {
  for (const nth of LOGIN_STATEMENTS) {
    const router = routerWithPlan({ now: '2027-01-31 23:59:59' });
    let left = nth;
    router.beforeStatement(() => void (--left === 0 && router.clock.set('2027-02-01 00:00:00')));
    login(router);
    router.clock.advance('1m');
    expect(commentOf(router, 'k7m3p2')).toMatch(/^feb\/(01\/2027 23:59:59|02\/2027 00:0)/);
  }
});

test('a renewal is one more sale, also when a power cut left the first one unfinished', () => {
  for (const nth of LOGIN_STATEMENTS.slice(-3)) {
    const router = routerWithPlan();
    router.cutPowerAtStatement(nth, { offFor: '2d' });
    login(router);
    router.set(USERS, 'k7m3p2', { comment: 'vc:renewed' });
    router.clock.advance('2m');
    expect(commentOf(router, 'k7m3p2')).toBe('vc:renewed');
    const before = salesOf(router).length;
    login(router);
    router.clock.advance('2m');
    expect(commentOf(router, 'k7m3p2')).toBe('jan/10/2027 14:07:09 vc:renewed');
    expect(salesOf(router)).toHaveLength(before + 1);
  }
});

test('a disk too full for the sale still lets the stamp be set', () => {
  const router = routerWithPlan();
  router.fillDisk('refuses');
  login(router);
  expect(commentOf(router, 'k7m3p2')).toBe(STAMPED);
});

test('a plan that records no sales is still stamped', () => {
  const router = routerWithPlan({ terms: { recordsSales: false } });
  login(router);
  expect(commentOf(router, 'k7m3p2')).toBe(STAMPED);
  expect(scriptRows(router)).toEqual([]);
});

test.each([86_400, 0])(
  'the lock refuses a second device until the voucher is freed (validity %d)',
  (validity) => {
    const router = routerWithPlan({ terms: { validity, lockToDevice: true } });
    login(router);
    router.customers.logout('k7m3p2');
    expect(router.customers.login({ name: 'k7m3p2', ...OTHER_PHONE }).reason).toMatch(/MAC address/);

    router.set(USERS, 'k7m3p2', { 'mac-address': '00:00:00:00:00:00' });
    expect(router.customers.login({ name: 'k7m3p2', ...OTHER_PHONE }).ok).toBe(true);
    expect(router.find(USERS, 'k7m3p2')['mac-address']).toBe(OTHER_PHONE.mac);
    expect(commentOf(router, 'k7m3p2')).toBe(validity ? STAMPED : 'first login counted: vc:b1');
  },
);

test('of two users with one name, the one whose server was logged in to is stamped and sold', () => {
  const router = routerWithPlan();
  const [{ name: here, interface: port }] = router.rows('/ip/hotspot');
  router.add('/ip/hotspot', {
    name: 'elsewhere',
    interface: router.rows('/interface').find(({ name }) => name !== port).name,
  });
  for (const server of ['elsewhere', here]) addVoucher(router, 'twin', { server });
  router.customers.login('twin');
  expect(router.rows(USERS, { name: 'twin' }).map(({ comment }) => comment)).toEqual(['vc:b1', STAMPED]);
  expect(salesOf(router)).toHaveLength(1);
});
