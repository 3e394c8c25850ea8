import { PROFILES, SCHEDULER, SCRIPTS, USERS } from '@simulator/core/paths';
import {
  addMikhmonPlan,
  addVoucher,
  commentOf,
  connectedSite,
  DAY_PLAN,
  phoneTimeOf,
  salesOf,
} from '@test/support/plans';
import { seedMikhmonSite } from '@simulator/sites/mikhmon';
import { scriptCopies } from '@/storage/tables/expiry';
import { checkExpiry } from './check';
import { repairExpiry } from './repair';
import { planRepair } from './repair-plan';
import { savePlan } from './save-plan';

const MONITOR = 'Hotspot Monitor expiry';
/** Over the binary API, and over REST. */
const VERSIONS = ['6.49', '7.24'];
const namesOf = (users) => users.map(({ name }) => name).sort();

async function site(options) {
  const connected = await connectedSite(options);
  const { router, target } = connected;
  const check = (phoneTime = phoneTimeOf(router)) => checkExpiry(target, phoneTime);
  /** Repairs, and proves that a second repair has nothing to do. */
  async function repair(phoneTime = phoneTimeOf(router)) {
    const preview = planRepair(await check(phoneTime));
    expect(await repairExpiry(target, preview, phoneTime)).toEqual({ kind: 'repaired' });
    router.journal.clear();
    expect(planRepair(await check(phoneTime))).toBeUndefined();
    await repairExpiry(target, preview, phoneTime);
    expect(router.journal.writes).toEqual([]);
    return preview;
  }
  return { ...connected, check, repair };
}

async function siteWithPlan(options) {
  const made = await site(options);
  await savePlan(made.target, { fields: { name: 'Day' }, terms: DAY_PLAN });
  return made;
}

test('a healthy router has no findings, and the check writes nothing', async () => {
  const { router, check } = await siteWithPlan();
  addVoucher(router, 'stock');
  addVoucher(router, 'justEnded', { comment: 'jan/07/2027 14:04:30' });
  addVoucher(router, 'sold');
  router.customers.login('sold');
  router.journal.clear();
  const found = await check();
  expect(found).toMatchObject({
    overdue: [],
    unstamped: [],
    damaged: [],
    lowDisk: undefined,
    clock: { doubt: undefined },
  });
  expect(found.plans).toMatchObject([{ fault: undefined, confirmation: 'confirmed' }]);
  expect(planRepair(found)).toBeUndefined();
  expect(router.journal.writes).toEqual([]);
});

test("a monitor that cannot read the router's dates is replaced, and overdue vouchers end", async () => {
  const { router, target, check, repair } = await site({ version: '7.20', now: '2025-11-14 12:00:00' });
  const { onLogin } = addMikhmonPlan(router);
  addVoucher(router, 'late', { comment: '2025-11-13 09:00:00' });
  addVoucher(router, 'valid', { comment: '2025-11-15 09:00:00' });
  addVoucher(router, 'wrecked', { comment: 'jan/02/mar/  14:05:0' });
  router.customers.login('late');
  expect(await check()).toMatchObject({
    overdue: [{ name: 'late' }],
    unstamped: [{ user: { name: 'wrecked' } }],
    plans: [{ fault: 'monitor-misreads-dates' }],
  });

  expect(namesOf((await repair()).cutOff)).toEqual(['late']);
  expect(router.rows('/ip/hotspot/active')).toEqual([]);
  expect(router.find(USERS, 'late')['limit-uptime']).toBe('1s');
  expect(router.customers.login('valid').ok).toBe(true);
  expect(commentOf(router, 'wrecked')).toBe('nov/15/2025 12:00:00');
  expect(target.storage.list(scriptCopies)).toMatchObject([{ onLogin, monitor: { name: 'Day' } }]);
  router.clock.advance('1d');
  expect(router.customers.login('valid').ok).toBe(false);
});

test('a Mikhmon plan that works, and a script that we do not know, are left as they are', async () => {
  const { router, repair } = await site({ version: '6.49' });
  addMikhmonPlan(router);
  router.add(PROFILES, { name: 'Own', 'on-login': ':log info "own date fix"' });
  addVoucher(router, 'late', { profile: 'Own', comment: 'jan/01/2027 09:00:00' });
  const before = [router.rows(PROFILES), router.rows(SCHEDULER)];
  await repair();
  expect([router.rows(PROFILES), router.rows(SCHEDULER)]).toEqual(before);
  expect(router.find(USERS, 'late')['limit-uptime']).toBe('1s');
});

test('a used voucher with no stamp gets one, from its sale where there is one', async () => {
  const { router, check, repair } = await siteWithPlan();
  const batch = 'vc-417-08.20.24-';
  const sell = (date, name) =>
    router.add(SCRIPTS, {
      name: `${date}-|-06:00:00-|-${name}-|-5000-|-10.5.50.2-|-02:00:5E:00:00:01-|-1d-|-Day-|-${batch}`,
      comment: 'mikhmon',
    });
  addVoucher(router, 'noSale', { comment: batch, uptime: '2h' });
  addVoucher(router, 'soldToday', { comment: batch, uptime: '2h' });
  addVoucher(router, 'looksNew', { comment: batch });
  addVoucher(router, 'renewed', { comment: 'vc:fresh' });
  sell('2027-01-07', 'soldToday');
  sell('jan/06/2027', 'looksNew');
  sell('jan/01/2027', 'renewed');
  expect(namesOf((await check()).unstamped.map(({ user }) => user))).toEqual([
    'looksNew',
    'noSale',
    'soldToday',
  ]);

  expect(namesOf((await repair()).cutOff)).toEqual(['looksNew']);
  expect(commentOf(router, 'noSale')).toBe(`jan/08/2027 14:05:09 ${batch}`);
  expect(commentOf(router, 'soldToday')).toBe(`jan/08/2027 06:00:00 ${batch}`);
  expect(router.find(USERS, 'looksNew')['limit-uptime']).toBe('1s');
  expect(salesOf(router)).toHaveLength(4);
  expect((await check()).plans).toMatchObject([{ confirmation: 'unconfirmed' }]);
});

test.each([
  ['monitor-missing', (router) => router.remove(SCHEDULER, MONITOR)],
  ['monitor-disabled', (router) => router.set(SCHEDULER, MONITOR, { disabled: 'true' })],
  ['monitor-outdated', (router) => router.set(SCHEDULER, MONITOR, { 'on-event': ':put 1' })],
  [
    'monitor-outdated',
    (router) => router.set(SCHEDULER, MONITOR, { interval: '0s', policy: 'read,write,policy,sniff' }),
  ],
  ['second-monitor', (router) => router.add(SCHEDULER, { name: 'Day', comment: 'Monitor Profile Day' })],
])('%s is found and put right', async (fault, damage) => {
  const { router, check, repair } = await siteWithPlan({ policies: ['read', 'write', 'api', 'rest-api'] });
  damage(router);
  expect((await check()).plans).toMatchObject([{ fault }]);
  await repair();
  expect(router.rows(SCHEDULER)).toMatchObject([{ name: MONITOR, disabled: 'false', interval: '1m' }]);
});

test.each(VERSIONS)('a wrong clock is set, and what it stamped keeps its time left (%s)', async (version) => {
  const { router, target, check } = await siteWithPlan({ version });
  const rightTime = phoneTimeOf(router) + 7 * 3_600_000 + 300_000;
  addVoucher(router, 'old', { comment: 'jan/07/2027 15:00:00' });
  router.powerCut({ clock: { behind: '3d' } });
  router.clock.advance('7h');
  addVoucher(router, 'fresh');
  router.customers.login('fresh');
  router.clock.advance('5m');
  expect((await check(rightTime)).clock.doubt).toBe('disputed');

  const preview = planRepair(await check(rightTime), { phoneIsRight: true });
  expect(namesOf(preview.cutOff)).toEqual(['old']);
  await repairExpiry(target, preview, rightTime);
  expect(router.clock.now()).toMatch(/^2027-01-07 21:10:/);
  router.clock.advance('2m');
  expect(commentOf(router, 'fresh')).toBe('jan/08/2027 21:05:09 vc:b1');
  expect(router.rows(USERS, { 'limit-uptime': '1s' })).toMatchObject([{ name: 'old' }]);
});

test('a synchronised clock is believed, and not set from the phone unasked', async () => {
  const { router, check } = await siteWithPlan();
  const found = await check(phoneTimeOf(router) + 86_400_000);
  expect(found.clock).toMatchObject({ agrees: false, doubt: undefined });
  expect(planRepair(found)).toBeUndefined();
});

test('a blocked scheduler and a nearly full disk are reported, and overdue vouchers can still be ended', async () => {
  const { router, check, repair } = await site({ deviceMode: 'home' });
  router.add(PROFILES, { name: 'Day', 'on-login': ':put (",remc,1,1d,1,,Disable,")' });
  addVoucher(router, 'late', { comment: '2027-01-01 09:00:00' });
  router.fillDisk();
  expect(await check()).toMatchObject({ monitorBlock: 'scheduler-blocked', lowDisk: expect.any(Number) });
  expect((await repair()).rewrite).toEqual([]);
  expect(router.find(USERS, 'late')['limit-uptime']).toBe('1s');
});

test('nobody is cut off who was not in the preview, or who was renewed since', async () => {
  const { router, target, check } = await site();
  router.add(PROFILES, { name: 'Day' });
  for (const name of ['a', 'b']) addVoucher(router, name, { comment: '2027-01-01 09:00:00' });
  const preview = planRepair(await check());
  addVoucher(router, 'unseen', { comment: '2027-01-01 09:00:00' });
  expect(await repairExpiry(target, preview, phoneTimeOf(router))).toEqual({ kind: 'changed' });
  expect(router.journal.writes).toEqual([]);

  router.remove(USERS, 'unseen');
  router.set(USERS, 'b', { comment: 'vc:renewed' });
  await repairExpiry(target, preview, phoneTimeOf(router));
  expect(namesOf(router.rows(USERS, { 'limit-uptime': '1s' }))).toEqual(['a']);
});

test('on a site that Mikhmon ran through the change of date format, every fault is counted and repaired', async () => {
  const { router, check, repair } = await site();
  const { users } = seedMikhmonSite(router, { users: 800, sessions: 20, records: 300, logLines: 0 });
  router.journal.clear();
  const found = await check();
  expect(router.journal.writes).toEqual([]);
  expect([found.overdue.length, found.unstamped.length, found.damaged.length]).toEqual([
    users.overdue,
    users.unstamped + users.damaged,
    0,
  ]);

  expect((await repair()).rewrite).toHaveLength(4);
  expect(router.rows(SCHEDULER)).toMatchObject([{ name: MONITOR }]);
  expect(router.rows('/ip/hotspot/active')).toHaveLength(20);
  expect(salesOf(router)).toHaveLength(300 + users.unstamped);
  router.clock.advance('31d');
  expect(router.rows('/ip/hotspot/active')).toEqual([]);
  expect(await check()).toMatchObject({ overdue: [], unstamped: [] });
});

test.each(VERSIONS)(
  'a voucher whose sale was cleared is ended from it, and not sold again (%s)',
  async (version) => {
    const { router, check, repair } = await siteWithPlan({ version });
    addVoucher(router, 'k7m3p2');
    router.customers.login('k7m3p2');
    router.customers.logout('k7m3p2');
    router.set(USERS, 'k7m3p2', { comment: 'vc:b1', uptime: '1h' });
    router.clock.advance('40d');
    await check();
    router.remove(SCRIPTS, salesOf(router)[0]);
    expect(namesOf((await repair()).cutOff)).toEqual(['k7m3p2']);
    expect([router.customers.login('k7m3p2').ok, salesOf(router)]).toEqual([false, []]);
  },
);

test.each(VERSIONS)("somebody's note that starts with a date is no stamp (%s)", async (version) => {
  const { router, check } = await siteWithPlan({ version });
  addVoucher(router, 'owner', { profile: 'default', comment: '2026-11-02 09:00:00 account created' });
  addVoucher(router, 'guard', { profile: 'default', comment: '2026-11-02 started work' });
  const found = await check();
  expect([found.overdue, found.damaged, planRepair(found)]).toEqual([[], [], undefined]);
});

test.each(VERSIONS)(
  'a name that is left out of a repair is neither changed nor cut off (%s)',
  async (version) => {
    const { router, target, check } = await site({ version });
    addMikhmonPlan(router);
    for (const name of ['late', 'friend']) addVoucher(router, name, { comment: '2027-01-01 09:00:00' });
    const unstamped = addVoucher(router, 'used', { uptime: '1h' });
    const leftOut = new Set([router.find(USERS, 'friend')['.id'], unstamped]);
    await repairExpiry(target, planRepair(await check(), { leftOut }), phoneTimeOf(router));
    router.clock.advance('1h');
    expect(namesOf(router.rows(USERS, { 'limit-uptime': '1s' }))).toEqual(['late']);
    expect([commentOf(router, 'friend'), commentOf(router, 'used')]).toEqual([
      'no expiry: 2027-01-01 09:00:00',
      'vc:b1',
    ]);
  },
);

test.each(VERSIONS)('sales recorded in one second for Arabic names are all counted (%s)', async (version) => {
  const { router, check, repair } = await siteWithPlan({ version });
  for (const name of ['أحمد', 'سالم', 'ليلى']) addVoucher(router, name, { uptime: '1h' });
  await repair();
  expect([...(await check()).evidence.sales.sales()]).toHaveLength(3);
});

test.each(VERSIONS)('one repair rewrites all damaged stamps, with no second sale (%s)', async (version) => {
  const { router, check, repair } = await siteWithPlan({ version });
  for (let index = 0; index < 48; index++)
    addVoucher(router, `w${index}`, { comment: 'jan/02/mar/  14:05:0' });
  router.add(SCRIPTS, {
    name: 'jan/07/2027-|-06:00:00-|-w0-|-5000-|--|--|-1d-|-Day-|-vc:b1',
    comment: 'mikhmon',
  });
  await repair();
  expect([commentOf(router, 'w0'), commentOf(router, 'w47')]).toEqual([
    'jan/08/2027 06:00:00 vc:b1',
    'jan/08/2027 14:05:09',
  ]);
  expect([(await check()).damaged, salesOf(router).length]).toEqual([[], 1]);
});
