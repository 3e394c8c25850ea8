import { OTHER_QUIRKS } from '@simulator/core';
import { PROFILES, SCRIPTS, USERS } from '@simulator/core/paths';
import { Table } from '@simulator/core/table';
import {
  addMikhmonPlan,
  addVoucher,
  commentOf,
  routerWithPlan,
  salesOf,
  scriptErrors,
  scriptRows,
} from '@test/support/plans';
import { monitorScript } from '.';

const isExpired = (router, name = 'k7m3p2') => router.find(USERS, name)['limit-uptime'] === '1s';
const online = (router) => router.rows('/ip/hotspot/active').map(({ user }) => user);

describe.each([{ version: '6.49' }, { version: '7.24' }, { version: '7.24', quirks: OTHER_QUIRKS }])(
  'on RouterOS $version, case $#',
  (options) => {
    test.each(['keep', 'remove'])(
      'a voucher lasts its whole validity, and ends within two minutes (%s)',
      (onExpiry) => {
        const router = routerWithPlan({
          ...options,
          now: '2027-01-31 23:30:30',
          terms: { validity: 3600, onExpiry },
        });
        addVoucher(router, 'stock');
        router.customers.login('k7m3p2');
        router.clock.advance('1h', { everyRun: true });
        expect(online(router)).toEqual(['k7m3p2']);
        router.clock.advance('2m');

        expect(online(router)).toEqual([]);
        expect(router.customers.login('k7m3p2').ok).toBe(false);
        expect(router.rows(USERS, { name: 'k7m3p2' })).toHaveLength(onExpiry === 'keep' ? 1 : 0);
        expect(commentOf(router, 'stock')).toBe('vc:b1');
        expect(scriptErrors(router)).toEqual([]);
      },
    );

    test.each([
      ['2027-01-07 14:00:00', true],
      ['dec/31/2026 23:59:59 X paid cash', true],
      ['2026-10-09 08:08:08 N', true],
      ['feb/01/2027 00:00:00', false],
      ['oct/01/2027 00:00:00', false],
      ['2027-01-07 15:00:00', false],
      ['jan/02/mar/  14:05:0', false],
      ['xyz/02/2020 14:05:09', false],
      ['2020-00-02 14:05:09', false],
      ['vc-2020-03-15 14:05:09', false],
    ])('the comment %s ends the voucher: %s', (comment, ends) => {
      const router = routerWithPlan(options);
      router.set(USERS, 'k7m3p2', { comment });
      router.clock.advance('1m');
      expect(isExpired(router)).toBe(ends);
      expect(scriptErrors(router)).toEqual([]);
    });

    describe.each([true, false])('with NTP enabled: %s', (ntp) => {
      test.each(['1970', { behind: '3d' }])(
        'a clock that is wrong after a boot (%j) cuts nobody off early',
        (clock) => {
          const router = routerWithPlan(options);
          router.set('/system/ntp/client', '', { enabled: String(ntp) });
          router.powerCut({ clock, syncAfter: '30m' });
          const { address } = router.customers.login('k7m3p2');
          router.customers.use('k7m3p2', { time: '5m' });
          router.customers.logout('k7m3p2');
          expect(commentOf(router, 'k7m3p2')).toBe('vc:b1');
          router.clock.advance('27m', { everyRun: true });

          expect(commentOf(router, 'k7m3p2')).toBe('jan/08/2027 14:35:09 vc:b1');
          expect(scriptRows(router)).toMatchObject([
            { name: expect.stringContaining(`-|-5000-|-${address}-|-`) },
          ]);
          expect(isExpired(router)).toBe(false);
        },
      );
    });
  },
);

test('a clock that nothing confirms is believed after six hours, unless it shows 1970', () => {
  for (const [clock, stamped] of [
    [{ behind: '1h' }, true],
    ['1970', false],
  ]) {
    const router = routerWithPlan();
    router.powerCut({ clock });
    router.customers.login('k7m3p2');
    router.clock.advance('5h58m');
    expect(salesOf(router)).toHaveLength(0);
    router.clock.advance('4m');
    expect(commentOf(router, 'k7m3p2') !== 'vc:b1').toBe(stamped);
    expect(salesOf(router)).toHaveLength(Number(stamped));
  }
});

test('a power cut at any statement of the monitor leaves one sale for a waiting login', () => {
  let wasCut = true;
  for (let nth = 1; wasCut; nth++) {
    const router = routerWithPlan();
    router.powerCut({ clock: '1970' });
    router.customers.login('k7m3p2');
    router.clock.sync();
    router.cutPowerAtStatement(nth, { offFor: '1h' });
    router.runScript(monitorScript());
    wasCut = online(router).length === 0;
    router.beforeStatement(undefined);
    router.clock.advance('3m');

    expect(commentOf(router, 'k7m3p2')).toMatch(/^jan\/08\/2027 1[45]:0.* vc:b1$/);
    expect(scriptRows(router)).toMatchObject([{ comment: 'mikhmon' }]);
  }
});

test('someone who was online before the plan had a script is stamped in their turn', () => {
  const router = routerWithPlan();
  router.add(PROFILES, { name: 'plain' });
  router.set(USERS, 'k7m3p2', { profile: 'plain' });
  router.customers.login('k7m3p2');
  router.clock.advance('20m');
  expect(scriptRows(router)).toEqual([]);

  router.set(USERS, 'k7m3p2', { profile: 'Day' });
  router.clock.advance('2m');
  expect(commentOf(router, 'k7m3p2')).toBe('jan/08/2027 14:26:09 vc:b1');
  expect(salesOf(router)).toEqual(['jan/07/2027-|-14:26:09-|-k7m3p2-|-5000-|--|--|-1d-|-Day-|-vc:b1']);
});

test("it follows a plan that was renamed, and leaves other tools' plans alone", () => {
  const router = routerWithPlan();
  addMikhmonPlan(router, 'Theirs');
  addVoucher(router, 'theirs', { profile: 'Theirs', comment: 'jan/01/2020 00:00:00' });
  router.set(PROFILES, 'Day', { name: '24 "hours" $x' });
  router.customers.login('k7m3p2');
  router.clock.advance('25h');
  expect([isExpired(router), isExpired(router, 'theirs')]).toEqual([true, false]);
  expect(salesOf(router)[0]).toContain('-|-24 "hours" $x-|-');
});

function idleRun(fill) {
  const router = routerWithPlan();
  fill(router);
  router.customers.login('k7m3p2');
  router.clock.advance('5m');
  const searches = jest.spyOn(Table.prototype, 'all');
  router.journal.clear();
  expect(router.runScript(monitorScript()).error).toBeUndefined();
  expect(router.journal.writes).toEqual([]);
  const rowsSearched = searches.mock.results.reduce((sum, { value }) => sum + value.length, 0);
  const cost = { searches: searches.mock.calls.length, gets: router.journal.fieldsPrinted - rowsSearched };
  searches.mockRestore();
  return cost;
}
const many = (add) => (router) => Array.from({ length: 50 }, (_, index) => add(router, `n${index}`));

test.each([
  ['unsold stock', (router, name) => addVoucher(router, name)],
  [
    'sales and entries',
    (router, name) => router.add(SCRIPTS, { name, comment: name < 'n3' ? 'mikhmon' : 'books' }),
  ],
  ...['', ' ended:0s;', ' ended:0s:00099;'].map((mark) => [
    `kept vouchers marked “${mark}”`,
    (router, name) =>
      addVoucher(router, name, { comment: `jan/01/2020 00:00:00${mark}`, 'limit-uptime': '1s' }),
  ]),
])('an idle run writes nothing, and asks the router nothing more for %s', (_, add) =>
  expect(idleRun(many(add))).toEqual(idleRun(() => {})),
);

test("an idle run makes the same few searches for any number of sessions, and of other tools' overdue users", () => {
  const busy = idleRun((router) => {
    addMikhmonPlan(router, 'Theirs');
    many((_, name) => {
      addVoucher(router, `late${name}`, { profile: 'Theirs', comment: 'jan/01/2020 00:00:00' });
      addVoucher(router, name);
      router.customers.login(name);
    })(router);
  });
  expect(busy.searches).toBe(idleRun(() => {}).searches);
  expect(busy.searches).toBeLessThanOrEqual(9);
});

test.each([
  ['jan/07/2027 14:00:00 vc:b1', true],
  ['jan/07/2027 14:00:00 ', true],
  ['2026-11-02 09:00:00 account created', false],
  ['2026-11-02 09:00:00', false],
])('on a plain profile, the comment “%s” ends the user: %s', (comment, ends) => {
  const router = routerWithPlan();
  router.set(USERS, 'k7m3p2', { comment, profile: 'default' });
  router.clock.advance('1m');
  expect(isExpired(router)).toBe(ends);
});
