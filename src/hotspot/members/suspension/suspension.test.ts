import fc from 'fast-check';
import { createRouter } from '@simulator/core';
import { PPP_ACTIVE, PPP_PROFILES, SCHEDULER, SCRIPTS, SECRETS, USERS } from '@simulator/core/paths';
import {
  addMemberPlans,
  getsOnline,
  hasService,
  MEMBER_ROUTERS,
  memberSite,
  MENUS,
  newcomer,
  shownMember,
} from '@test/support/members';
import { ROUTER_KINDS, scriptErrors, statementsOf } from '@test/support/plans';
import { DAY } from '@/routeros/values/duration';
import { isoDay } from '../../days';
import { editMember, resumeMember, suspendMember } from '../change-member';
import { enrol } from '../joining/enrol';
import { isPastGrace } from '../member';
import { readOffer } from '../roster';
import { suspensionScript } from './script';
import { DEFAULT_RULES, keepWatch, readWatches } from './watch';

const COMMENT = 'member:2027-01-31 {"after":"a1","name":"Budi"} pays on Fridays é';
const WAYS = [
  ['hotspot', ''],
  ['pppoe', ''],
  ['pppoe', 'Unpaid'],
];

function watched(kind, rules, options) {
  const router = createRouter({ site: 'empty', now: '2027-01-31 23:50:00', ...options });
  addMemberPlans(router);
  const script = suspensionScript(kind, { ...DEFAULT_RULES, ...rules });
  router.add(SCHEDULER, {
    name: 'watch',
    'on-event': script,
    'start-time': 'startup',
    interval: '1m',
    policy: 'read,write',
  });
  router.add(MENUS[kind], { name: 'budi', password: 'pw', profile: 'Home', comment: COMMENT });
  return router;
}

describe.each(WAYS)('%s, with "%s" as the plan for those who have not paid', (kind, latePlan) => {
  describe.each(ROUTER_KINDS)('on RouterOS $version, case $#', (options) => {
    test('service lasts through the due date and the days of grace, and then the session ends', () => {
      const router = watched(kind, { latePlan, graceDays: 2 }, options);
      expect(getsOnline(router, kind)).toBe(true);
      router.clock.advance('2d9m');
      expect(hasService(router, kind)).toBe(true);
      router.clock.advance('2m');
      expect([hasService(router, kind), getsOnline(router, kind)]).toEqual([false, false]);
      expect(router.homes.profileOf('budi')).toBe(latePlan || undefined);

      router.journal.clear();
      router.clock.advance('400d');
      expect([router.journal.writes, scriptErrors(router)]).toEqual([[], []]);
    });

    test("a wrong clock's suspension is undone once the clock is right", () => {
      const router = watched(kind, { latePlan }, { ...options, now: '2027-01-07 10:00:00' });
      const before = router.find(MENUS[kind], 'budi');
      router.clock.jump(365 * DAY);
      router.clock.advance('1m');
      expect(getsOnline(router, kind)).toBe(false);
      router.clock.sync();
      router.clock.advance('1m');
      expect(getsOnline(router, kind)).toBe(true);
      expect(router.find(MENUS[kind], 'budi')).toMatchObject({ comment: before.comment, profile: 'Home' });
    });
  });

  test.each(['1970', { behind: '30d' }])(
    'a clock that is not trusted after a power cut (%j) changes nobody',
    (clock) => {
      const router = watched(kind, { latePlan });
      router.clock.advance('1h');
      router.powerCut({ clock, syncAfter: '3h' });
      router.journal.clear();
      router.clock.advance('4h');
      expect([router.journal.writes, getsOnline(router, kind)]).toEqual([[], false]);
    },
  );

  test('a power cut at any statement leaves the suspension to the next run', () => {
    const start = () => watched(kind, { latePlan }, { now: '2027-02-01 00:00:00' });
    for (const nth of statementsOf(start(), (router) => router.clock.advance('1m'))) {
      const router = start();
      router.cutPowerAtStatement(nth);
      router.clock.advance('3m');
      expect(router.find(MENUS[kind], 'budi').comment).toBe(
        COMMENT.replace(' ', ` late(${latePlan && 'Home'}); `),
      );
    }
  });
});

test("the router suspends exactly those that the app's rule says, on any day", () => {
  const day = fc.integer({ min: 18_300, max: 40_000 }).map((days) => days * DAY);
  const offsets = fc.array(fc.oneof(fc.integer({ min: -3, max: 3 }), fc.integer({ min: -4000, max: 4000 })), {
    size: 'small',
  });
  fc.assert(
    fc.property(day, fc.nat(60), offsets, (today, graceDays, days) => {
      const rules = { ...DEFAULT_RULES, graceDays };
      const router = createRouter({ site: 'empty', now: `${isoDay(today)} 12:00:00` });
      const dues = days.map((offset) => today + (offset - graceDays) * DAY);
      dues.forEach((due, index) => {
        router.add(USERS, { name: `on${index}`, comment: `member:${isoDay(due)}` });
        router.add(USERS, { name: `off${index}`, comment: `member:${isoDay(due)} late();`, disabled: 'yes' });
      });
      router.runScript(suspensionScript('hotspot', rules));
      dues.forEach((due, index) => {
        const expected = String(isPastGrace(due, { today, rules }));
        expect(['on', 'off'].map((name) => router.find(USERS, name + index).disabled)).toEqual([
          expected,
          expected,
        ]);
      });
    }),
    { seed: 15, numRuns: 100 },
  );
});

test('a run reads no row of those who have paid', () => {
  const cost = (count) => {
    const router = watched('pppoe', {});
    for (let index = 0; index < count; index++) router.add(SECRETS, { name: `m${index}`, comment: COMMENT });
    return statementsOf(router, () => router.clock.advance('1m')).length;
  };
  expect(cost(200)).toBe(cost(0));
});

test.each([
  ['has an address of its own', (router) => router.set(SECRETS, 'budi', { 'remote-address': '10.20.9.9' })],
  ['finds the other plan gone', (router) => router.remove(PPP_PROFILES, 'Unpaid')],
])('a home that %s is disabled instead of moved', (_, change) => {
  const router = watched('pppoe', { latePlan: 'Unpaid' });
  change(router);
  router.clock.advance('1h');
  expect(router.find(SECRETS, 'budi')).toMatchObject({ disabled: 'true', profile: 'Home' });
});

test('VPN accounts and connections are left alone, and so are other comments', () => {
  const router = watched('pppoe', {});
  router.add(SECRETS, { name: 'office', service: 'l2tp', comment: COMMENT });
  for (const comment of ['member: Ani', 'member:2020-13-01', 'EXP: 2020-01-01'])
    router.add(SECRETS, { name: comment, comment });
  router.clock.advance('1h');
  expect(router.rows(SECRETS, { disabled: 'true' }).map(({ name }) => name)).toEqual(['budi']);

  const other = watched('pppoe', { latePlan: 'Unpaid' });
  other.homes.switchOn({ name: 'budi', service: 'l2tp' });
  other.clock.advance('1h');
  expect(other.rows(PPP_ACTIVE)).toMatchObject([{ service: 'l2tp', uptime: '1h' }]);
});

describe.each(MEMBER_ROUTERS)('on RouterOS $version', (options) => {
  test.each(WAYS)("the router never lifts the operator's own suspension (%s, %s)", async (kind, latePlan) => {
    const { router, target, run } = await memberSite(options, newcomer(kind));
    expect(await keepWatch(run, [kind], { ...DEFAULT_RULES, latePlan })).toBeUndefined();
    router.clock.jump(60 * DAY);
    router.clock.advance('1m');
    expect(await shownMember(target)).toMatchObject({ suspendedBy: 'router', plan: 'Home' });
    await suspendMember(target, await shownMember(target));
    router.clock.sync();
    router.clock.advance('5m');
    expect([(await shownMember(target)).suspendedBy, getsOnline(router, kind)]).toEqual(['operator', false]);

    await resumeMember(target, await shownMember(target));
    expect(getsOnline(router, kind)).toBe(true);
    await suspendMember(target, await shownMember(target));
    expect(hasService(router, kind)).toBe(false);
  });

  test.each(WAYS)(
    "an edit keeps the router's suspension, and a later date lifts it (%s, %s)",
    async (kind, latePlan) => {
      const { router, target, run } = await memberSite(options, newcomer(kind, '2027-01-01'));
      await keepWatch(run, [kind], { ...DEFAULT_RULES, latePlan });
      router.clock.advance('1m');
      await editMember(target, await shownMember(target), { phone: '0812' });
      expect(await shownMember(target)).toMatchObject({ suspendedBy: 'router', phone: '0812', plan: 'Home' });
      expect(getsOnline(router, kind)).toBe(false);
      await editMember(target, await shownMember(target), { due: newcomer(kind, '2027-01-20').due });
      expect(getsOnline(router, kind)).toBe(true);
    },
  );

  test('the first member of a kind installs its tested script, which leaves nothing behind', async () => {
    const { router, run } = await memberSite(options, newcomer('pppoe'));
    expect(router.rows(SCHEDULER).map(({ name }) => name)).toEqual(['Hotspot Monitor members (pppoe)']);
    expect([router.rows(SECRETS).length, router.rows(SCRIPTS)]).toEqual([1, []]);
    router.journal.clear();
    await enrol(run, [newcomer('pppoe', '2027-01-31', { login: 'ani' })]);
    expect(router.journal.writes).toMatchObject([{ name: 'ani' }]);
  });

  test('the rules are on the router, for every device and for the next kind', async () => {
    const { router, run } = await memberSite(options, newcomer('pppoe', '2027-01-01'));
    const rules = { suspends: false, graceDays: 3, latePlan: 'Tidak $Bayar; "é' };
    await keepWatch(run, [], rules);
    await enrol(run, [newcomer('hotspot', '2027-01-01')]);
    expect(await readWatches(run)).toMatchObject({ rules, states: { hotspot: 'kept', pppoe: 'kept' } });
    router.clock.advance('1h');
    expect([getsOnline(router, 'hotspot'), getsOnline(router, 'pppoe')]).toEqual([true, true]);

    router.add(PPP_PROFILES, { name: rules.latePlan });
    expect(await keepWatch(run, [], { ...rules, suspends: true })).toBeUndefined();
    router.clock.advance('1m');
    expect(router.find(SECRETS, 'budi').profile).toBe(rules.latePlan);
    router.set(SCHEDULER, 'Hotspot Monitor members (hotspot)', { 'on-event': ':put 1' });
    expect((await readWatches(run)).states.hotspot).toBe('broken');
  });

  test('a script that does not work on this router is not installed', async () => {
    const { router, run } = await memberSite(options);
    const runsNothing = (command, how) => (command.verb === 'run' ? Promise.resolve([]) : run(command, how));
    expect(await keepWatch(runsNothing, ['pppoe'])).toMatchObject({ reason: 'self-test-failed' });
    expect([router.rows(SCHEDULER), router.rows(SECRETS)]).toEqual([[], []]);
  }, 15_000);
});

test('where the scheduler is blocked a member is still made, and is known not to be watched', async () => {
  const { router, run } = await memberSite({ flagged: true }, newcomer('pppoe'));
  expect([router.rows(SECRETS).length, (await readOffer(run)).watches.pppoe]).toEqual([1, 'missing']);
  expect(await keepWatch(run, ['pppoe'])).toMatchObject({ reason: 'flagged' });
});
