import { PROFILES, SCHEDULER, SCRIPTS, USERS } from '@simulator/core/paths';
import { onlyFacts } from '@test/support/evidence';
import {
  addVoucher,
  commentOf,
  connectedSite,
  ownRows,
  ROUTER_KINDS,
  routerWithPlan,
  salesOf,
  scriptErrors,
  scriptRows,
  statementsOf,
} from '@test/support/plans';
import { profiles } from '@/routeros/menus/profiles';
import { userDetails } from '@/routeros/menus/users';
import { renew } from '../check/renew';
import { batchOrigin } from '../comment/origin';
import { sellVoucher } from '../counter/sell';
import { savePlan } from '../expiry/save-plan';
import { NO_TERMS, termsOf } from '../plan';
import { plansOnSale } from '../profiles/plans-on-sale';
import { readSale } from '../sales/sale';
import { carryOver } from '../users/carry-over';
import { editUser } from '../users/save-user';
import { voucherStatus } from '../voucher/status';
import { onLoginScript } from './on-login';
import { scriptOwner } from './script-owner';
import { readWaitingRows } from './waiting-logins';

const HOURS = { ...NO_TERMS, price: 2_000_000, timeLimit: 10_800 };
const COUNTED = 'first login counted: vc:b1';
const MAC = '02:00:5E:00:00:01';
const login = (router, mac = MAC) => router.customers.login({ name: 'k7m3p2', mac });
const secondLogin = (router) => login(router, '02:00:5E:00:00:02');
const soldTo = (router) => salesOf(router).map((record) => readSale(record).user);

function expectOneSale(router) {
  expect(commentOf(router, 'k7m3p2')).toBe(COUNTED);
  expect(soldTo(router).filter((name) => name === 'k7m3p2')).toHaveLength(1);
  expect(ownRows(router)).toEqual([]);
}

describe.each(ROUTER_KINDS)('a plan without a validity on RouterOS $version, case $#', (options) => {
  const site = (terms = HOURS) => routerWithPlan({ ...options, terms });

  test('sells at the first login only, even while the counters show no use', () => {
    const router = site();
    const { address } = login(router);
    router.customers.logout('k7m3p2');
    router.clock.advance('5m');
    login(router);
    expectOneSale(router);
    expect(salesOf(router)).toEqual([
      `jan/07/2027-|-14:05:09-|-k7m3p2-|-2000-|-${address}-|-${MAC}-|--|-Day-|-vc:b1`,
    ]);
    expect(scriptErrors(router)).toEqual([]);
  });

  test.each(['"; /system reboot; "', '$user', '(a|', 'x-|-y', 'дом 7', '123'])('keeps %s as text', (text) => {
    const router = site();
    addVoucher(router, text, { comment: `vc ${text}` });
    router.customers.login(text);
    expect(commentOf(router, text)).toBe(`first login counted: vc ${text}`);
    expect(soldTo(router)).toEqual([text]);
  });

  test.each([true, false])('does not count a voucher from before its script (still online: %s)', (online) => {
    const router = site({ ...HOURS, recordsSales: false });
    login(router);
    router.clock.advance('10m');
    if (!online) router.customers.logout('k7m3p2');
    router.set(PROFILES, 'Day', { 'on-login': onLoginScript(HOURS) });
    expect(secondLogin(router).ok).toBe(true);
    expect(scriptRows(router)).toEqual([]);
    expect(commentOf(router, 'k7m3p2')).toBe('vc:b1');
  });
});

describe.each(['6.49', '7.24'])('on %s', (version) => {
  const site = () => routerWithPlan({ version, terms: HOURS });
  const STATEMENTS = statementsOf(site(), login);

  test('a power cut at any statement ends with one sale, at the next login of anybody', () => {
    expect(STATEMENTS.length).toBeGreaterThan(30);
    for (const nth of STATEMENTS) {
      for (const otherFirst of [true, false]) {
        const router = site();
        addVoucher(router, 'other');
        router.cutPowerAtStatement(nth, { offFor: '3h' });
        login(router);
        if (otherFirst && router.rows(SCRIPTS).length > 0) {
          router.customers.login('other');
          expectOneSale(router);
        }
        secondLogin(router);
        expectOneSale(router);
      }
    }
  });

  test.each([
    ['the same voucher', secondLogin, 1],
    ['another voucher', (router) => router.customers.login('other'), 2],
  ])('a login of %s at any statement sells each once', (_, intrude, sales) => {
    for (const nth of STATEMENTS) {
      const router = site();
      addVoucher(router, 'other');
      let left = nth;
      router.beforeStatement(() => {
        if (--left !== 0) return;
        router.clock.set('2027-01-07 14:05:10');
        intrude(router);
      });
      login(router);
      expectOneSale(router);
      expect(salesOf(router)).toHaveLength(sales);
      expect(scriptErrors(router)).toEqual([]);
    }
  });

  test('under a clock that is not trusted the sale waits, in one row, for a login under one that is', () => {
    const router = site();
    router.clock.set('1970-01-02 00:10:00');
    login(router);
    router.customers.use('k7m3p2', { time: '10m' });
    router.customers.logout('k7m3p2');
    login(router);
    expect(salesOf(router)).toEqual([]);
    expect(ownRows(router)).toHaveLength(1);

    router.clock.set('2027-01-07 15:00:00');
    addVoucher(router, 'owner', { comment: 'VIP' });
    router.customers.login('owner');
    expectOneSale(router);
    expect(salesOf(router)).toEqual([expect.stringMatching(/^jan\/07\/2027-\|-15:00:00/)]);
  });
});

test.each([
  ['vc:b1', HOURS, 0],
  ['', HOURS, 0],
  [COUNTED, HOURS, 0],
  ['vc:b1', NO_TERMS, 0],
  ['vc-renewed-abcde vc:b1', HOURS, 1],
])(
  'a voucher in use that is restored with the comment “%s” is sold only if renewed (case %#)',
  (comment, terms, sales) => {
    const router = routerWithPlan({ terms: HOURS });
    const restored = carryOver({ comment, wasUsed: true }, undefined, 'restored', terms);
    addVoucher(router, 'moved', { comment: restored.comment || undefined });
    expect(router.customers.login('moved').ok).toBe(true);
    expect(salesOf(router)).toHaveLength(sales);
  },
);

async function savedSite(options) {
  const { router, target } = await connectedSite(options);
  const outcome = await savePlan(target, { fields: { name: 'Day' }, terms: HOURS });
  return { router, target, outcome };
}

test.each(['6.49', '7.24'])('on %s it is sold, edited and renewed, with no monitor', async (version) => {
  const { router, target } = await savedSite({ version });
  const { run } = target;
  const [plan] = plansOnSale(await profiles.list(run));
  expect(plan.onLogin).toMatch(/^:put \(",,2000,,,noexp,Disable,time=10800,sales=1,"\)/);
  expect([scriptOwner(plan), termsOf(plan)]).toEqual(['ours', HOURS]);
  expect([...router.rows(SCHEDULER), ...router.rows(SCRIPTS)]).toEqual([]);

  const { saleId } = await sellVoucher(target, plan);
  const read = async () => (await userDetails.list(run, { profile: 'Day' }))[0];
  const { name } = await read();
  const visit = () => {
    router.clock.advance('1m');
    router.customers.login(name);
    router.customers.logout(name);
  };
  visit();
  const used = await read();
  expect(batchOrigin(used.comment).batchId).toBe(saleId);
  expect(voucherStatus(used, onlyFacts({ allProfiles: [plan] }))).toMatchObject({
    stage: 'in-use',
    problem: undefined,
  });

  await editUser(run, used, { note: 'vc room 12' });
  visit();
  expect(soldTo(router)).toEqual([name]);

  await renew(target, await read(), { profile: 'Day', timeLimit: 0, dataLimit: 0 });
  visit();
  visit();
  expect(soldTo(router)).toEqual([name, name]);
  expect(commentOf(router, name)).toMatch(/^first login counted: vc-renewed-\w+ vc room 12$/);
});

test('a voucher whose sale is waiting is known to have logged in', async () => {
  const { router, target } = await savedSite();
  addVoucher(router, 'k7m3p2');
  router.clock.set('1970-01-02 00:10:00');
  login(router);
  expect([...(await readWaitingRows(target.run)).values()]).toMatchObject([{ user: 'k7m3p2' }]);
});

test('a router that fails the self-test does not get the plan', async () => {
  const { router, outcome } = await savedSite({ bare: true });
  expect(outcome).toMatchObject({ kind: 'cannot-enforce', reason: 'self-test-failed' });
  expect(router.find(PROFILES, 'Day')).toBeUndefined();
});

test("Mikhmon's profile of mode none keeps its script until counting is switched on and agreed to", async () => {
  const { router, target } = await connectedSite();
  const onLogin = ':put (",,3000,,,noexp,Disable,")';
  const id = router.add(PROFILES, { name: 'Day', 'on-login': onLogin });
  const terms = termsOf({ onLogin });
  await savePlan(target, { id, fields: { sharedUsers: 2 }, terms });
  const draft = { id, fields: {}, terms: { ...terms, recordsSales: true } };
  const request = await savePlan(target, draft);
  expect(request).toMatchObject({ kind: 'needs-consent', replaces: { owner: 'mikhmon' } });
  expect(router.find(PROFILES, 'Day')['on-login']).toBe(onLogin);

  await savePlan(target, draft, request);
  addVoucher(router, 'k7m3p2');
  login(router);
  expectOneSale(router);
  expect(router.rows(USERS, { profile: 'Day' })).toHaveLength(1);
});
