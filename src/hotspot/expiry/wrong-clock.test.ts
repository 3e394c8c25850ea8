import { readFileSync } from 'node:fs';
import { PROFILES, SCHEDULER, USERS } from '@simulator/core/paths';
import { targetOn } from '@test/support/evidence';
import {
  addMikhmonPlan,
  addVoucher,
  commentOf,
  DAY_PLAN,
  phoneTimeOf,
  salesOf,
  scriptErrors,
} from '@test/support/plans';
import { connect, TRANSPORTS } from '@test/support/simulators';
import { profiles } from '@/routeros/menus/profiles';
import { userDetails, users } from '@/routeros/menus/users';
import { DAY, HOUR } from '@/routeros/values/duration';
import { addTime } from '../check/top-up';
import { examineClock, glanceAtRouterTime } from '../clock/reading';
import { setClock } from '../clock/set-clock';
import { monitorScript } from '../scripts/monitor';
import { onLoginScript } from '../scripts/on-login';
import { removeFinishedVouchers } from '../users/finished-vouchers';
import { checkExpiry } from './check';
import { planTroubles } from './plan-trouble';
import { rehearse } from './rehearsal';
import { repairExpiry } from './repair';
import { planRepair } from './repair-plan';
import { savePlan } from './save-plan';
import { expiryVerdict } from './verdict';

const YEAR = 365 * DAY;
const MONITOR = 'Hotspot Monitor expiry';
const VERSION_1 = JSON.parse(readFileSync('test/fixtures/format-1/router.json', 'utf8'));
const OLD_HOOK = VERSION_1[PROFILES].find(({ name }) => name === 'Day')['on-login'];
const OLD_MONITOR = VERSION_1[SCHEDULER][0]['on-event'];

afterEach(() => jest.restoreAllMocks());

describe.each(TRANSPORTS)('over %s', (transport) => {
  /** The phone keeps the true time, unless `phone.error` is set. */
  async function site(terms = { onExpiry: 'remove' }) {
    const { simulator, run } = await connect(transport, {
      site: 'empty',
      now: '2027-01-07 14:05:09',
      gmtOffset: 0,
    });
    const { router } = simulator;
    const phone = { error: 0 };
    jest
      .spyOn(Date, 'now')
      .mockImplementation(() => phoneTimeOf(router) + (phone.error - router.machine.clockError) * 1000);
    const target = await targetOn(run);
    if (terms) await savePlan(target, { fields: { name: 'Day' }, terms: { ...DAY_PLAN, ...terms } });
    function sell(name) {
      addVoucher(router, name, { password: name, 'limit-uptime': '3h' });
      router.customers.login(name);
      router.customers.use(name, { time: '10s' });
      router.customers.logout(name);
    }
    const check = () => checkExpiry(target);
    const repair = async (choices) => repairExpiry(target, planRepair(await check(), choices));
    const removeExpired = async () => removeFinishedVouchers(target, await users.list(run));
    return { router, run, target, phone, sell, check, repair, removeExpired };
  }

  test('a router that starts hours ahead and says it is synchronised gets no voucher removed', async () => {
    const { router, sell, removeExpired } = await site();
    sell('paid');
    router.clock.advance('6h');
    router.powerCut();
    router.clock.jump(20 * HOUR);
    await removeExpired();
    router.clock.advance('2m');
    await removeExpired();
    router.clock.sync();
    router.clock.advance('2m');
    expect(router.customers.login('paid').ok).toBe(true);
  });

  test.each([false, true])(
    'time is added only once a new zone is followed (restart: %s)',
    async (restarts) => {
      const { router, run, sell } = await site();
      router.clock.advance('2m');
      router.clock.shiftZone(-5 * HOUR);
      if (restarts) router.reboot();
      sell('new');
      const addHour = async () => (await addTime(run, (await userDetails.list(run))[0], HOUR, 0)).outcome;
      expect(await addHour()).toBe('no-clock');
      router.clock.advance('1m');
      expect(await addHour()).toBe('done');
      expect(commentOf(router, 'new')).toBe('jan/08/2027 10:07:09 vc:b1');
    },
  );

  test('the plan and users that a cut-off self-test left are nothing to repair', async () => {
    const { run, check } = await site();
    await rehearse(run, await examineClock(run));
    const found = await check();
    expect([found.plans.map(({ profile }) => profile.name), planRepair(found)]).toEqual([['Day'], undefined]);
  });

  test('a clock a year ahead for two minutes costs nobody anything, and the check tells of it', async () => {
    const { router, sell, check, removeExpired } = await site();
    for (let index = 0; index < 20; index++) sell(`v${index}`);
    const before = router.rows(USERS);
    router.clock.jump(YEAR);
    await removeExpired();
    router.clock.advance('2m');
    sell('meanwhile');
    expect(expiryVerdict(await check())).toBe('clock');
    router.clock.jump(-YEAR);
    router.clock.advance('1m');

    expect(router.rows(USERS).slice(0, -1)).toEqual(before);
    expect(commentOf(router, 'meanwhile')).toBe('jan/08/2027 14:10:29 vc:b1');
    const found = await check();
    expect([found.jump.by, expiryVerdict(found)]).toEqual([-YEAR, 'working']);
  });

  test('nothing is removed between a change of zone and the run that follows it', async () => {
    const { router, sell, check, removeExpired } = await site({ validity: HOUR });
    sell('running');
    router.clock.shiftZone(7 * HOUR);
    await removeExpired();
    expect((await check()).clock.doubt).toBe('jumped');
    router.clock.advance('1m');
    expect(commentOf(router, 'running')).toBe('jan/07/2027 22:05:09 vc:b1');
  });

  test('vouchers that a router ended on starting a year ahead are not removed as expired', async () => {
    const { router, sell, removeExpired } = await site();
    sell('running');
    router.powerCut();
    router.clock.jump(YEAR);
    router.clock.advance('5m');
    await removeExpired();
    expect(commentOf(router, 'running')).toContain('ended:10800s');
  });

  test('a stamp from a jump that fell between two runs is put right by the check', async () => {
    const { router, sell, check, repair } = await site();
    router.clock.jump(YEAR);
    sell('meanwhile');
    router.clock.jump(-YEAR);
    router.clock.advance('1m');
    expect(expiryVerdict(await check())).toBe('broken');
    await repair();
    expect(commentOf(router, 'meanwhile')).toBe('jan/08/2027 14:06:09 vc:b1');
    expect((await check()).misdated).toEqual([]);
  });

  test('what version 1 ended during a jump is reopened, with the limit of its plan', async () => {
    const { router, sell, repair, removeExpired } = await site({ timeLimit: 3 * HOUR });
    router.set(SCHEDULER, MONITOR, { 'on-event': OLD_MONITOR });
    sell('running');
    router.clock.jump(YEAR);
    router.clock.advance('2m');
    router.clock.jump(-YEAR);
    await removeExpired();
    expect(router.find(USERS, 'running')['limit-uptime']).toBe('1s');
    await repair();
    expect(router.find(USERS, 'running')['limit-uptime']).toBe('3h');
  });

  test('a phone a year ahead sets no clock unasked, and a wrong answer ends nobody', async () => {
    const { router, phone, sell, check, repair } = await site();
    sell('running');
    router.set('/system/ntp/client', '', { enabled: 'false' });
    router.set('/ip/cloud', '', { 'update-time': 'false' });
    phone.error = YEAR;
    const found = await check();
    expect([found.clock.doubt, planRepair(found)]).toEqual(['disputed', undefined]);

    expect(planRepair(found, { phoneIsRight: true }).cutOff).toEqual([]);
    await repair({ phoneIsRight: true });
    router.clock.advance('2m');
    expect(router.clock.now()).toMatch(/^2028-01-07/);
    expect(router.customers.login('running').ok).toBe(true);
  });

  test('under a clock of 1970 no time is added, and the clock is named', async () => {
    const { router, run, sell } = await site();
    sell('running');
    router.powerCut({ clock: '1970' });
    const [shown] = await userDetails.list(run, { name: 'running' });
    expect((await addTime(run, shown, DAY, 0)).outcome).toBe('no-clock');
    expect(await glanceAtRouterTime(run)).toEqual({ now: undefined, clockDoubt: 'unset' });
  });

  test('the date and the time are set in separate commands', async () => {
    const { router, run } = await site(null);
    router.powerCut({ clock: '1970' });
    router.journal.clear();
    await setClock(run, Date.now());
    const sets = router.journal.requests.filter(({ verb }) => verb === 'set');
    expect(sets.map(({ args }) => Object.keys(args))).toEqual([['date'], ['time']]);
    expect(router.clock.now()).toMatch(/^2027-01-07 14:05:/);
  });

  test("the cloud's address confirms no clock while it sets none", async () => {
    const { router, run, sell } = await site();
    router.powerCut({ clock: { behind: '3d' } });
    router.set('/system/ntp/client', '', { enabled: 'false' });
    const cloud = router.machine.menus.get('/ip/cloud');
    const record = () => ({ 'update-time': 'false', 'public-address': '203.0.113.10' });
    router.machine.menus.set('/ip/cloud', { ...cloud, record });
    sell('waits');
    expect([commentOf(router, 'waits'), (await examineClock(run)).trusted]).toEqual(['vc:b1', false]);
  });

  test('a Mikhmon plan with no fault is taken over only when asked', async () => {
    const { router, check, repair } = await site(null);
    addMikhmonPlan(router);
    router.set(SCHEDULER, 'Day', { 'on-event': ':put "-"' });
    expect(planRepair(await check())).toBeUndefined();
    await repair({ takeOver: true });
    expect(router.rows(SCHEDULER)).toMatchObject([{ name: MONITOR }]);
  });

  test.each([
    ['hook and monitor', OLD_HOOK, OLD_MONITOR],
    ['hook', OLD_HOOK, monitorScript()],
    ['monitor', onLoginScript(DAY_PLAN), OLD_MONITOR],
  ])(
    'a router with the %s of version 1 works, raises no alarm, and is updated by a repair',
    async (_, hook, monitor) => {
      const { router, run, target, sell, check, repair } = await site({});
      router.set(PROFILES, 'Day', { 'on-login': hook });
      router.set(SCHEDULER, MONITOR, { 'on-event': monitor });
      sell('first');
      router.clock.advance('25h');
      sell('second');
      expect([router.customers.login('first').ok, salesOf(router).length, scriptErrors(router)]).toEqual([
        false,
        2,
        [],
      ]);
      expect((await planTroubles(target, await profiles.list(run))).size).toBe(0);
      expect(expiryVerdict(await check())).toBe('update');

      await repair();
      router.clock.shiftZone(HOUR);
      router.clock.advance('1m');
      expect([expiryVerdict(await check()), commentOf(router, 'second')]).toEqual([
        'working',
        'jan/09/2027 16:05:19 vc:b1',
      ]);
    },
  );
});
