import { PROFILES, SCHEDULER, USERS } from '@simulator/core/paths';
import { openRouter, press, screen, see, seeNo, toggle, waitFor } from '@test/support/app';
import { addMikhmonPlan, addVoucher, salesOf } from '@test/support/plans';
import { NO_TERMS } from '@/hotspot/plan';
import { onLoginScript } from '@/hotspot/scripts/on-login';

const LONG_AGO = '2025-11-13 09:00:00';

async function openBrokenSite(options = {}) {
  let plan;
  const prepare = ({ router }) => {
    plan = addMikhmonPlan(router);
    for (let index = 1; index <= 13; index++) addVoucher(router, `late${index}`, { comment: LONG_AGO });
  };
  return { ...(await openRouter('expiry', { site: 'empty', prepare, ...options })), plan };
}

test('Repair shows who would be cut off, and the replaced script can be put back', async () => {
  const { router, plan } = await openBrokenSite();
  await see('13 expired vouchers can still log in');
  await see('Its monitor cannot read the dates of RouterOS 7.10 and later.');
  await press('Repair');
  await see('13 vouchers will be cut off');
  await press('Show all 13');
  await see(/late12, late13$/);
  expect(router.journal.writes).toEqual([]);

  addVoucher(router, 'unseen', { comment: LONG_AGO });
  await press('Repair now');
  await see('The router has changed since the check');
  await see('14 vouchers will be cut off');
  await press('Repair now');
  await see('No fault found');
  expect(router.rows(USERS, { 'limit-uptime': '1s' })).toHaveLength(14);

  addVoucher(router, 'k7m3p2');
  router.customers.login('k7m3p2');
  await press('Check again');
  await see('Expiry is working');

  await press(/Saved /);
  await press('Put back');
  await seeNo('Replaced scripts');
  expect(router.find(PROFILES, 'Day')['on-login']).toBe(plan.onLogin);
  expect(router.rows(SCHEDULER)).toMatchObject([{ name: 'Day' }]);
});

test('a repair that the router cannot carry out says why', async () => {
  const { simulator, router } = await openBrokenSite();
  simulator.faults.add({
    kind: 'refused',
    message: 'syntax error (line 1 column 9)',
    match: { verb: 'run' },
  });
  await press('Repair');
  await press('Repair now');
  await see(/failed their test on this router/);
  await see('syntax error (line 1 column 9)');
  expect(router.rows(USERS, { 'limit-uptime': '1s' })).toEqual([]);
});

test('a read-only account sees the findings and cannot repair', async () => {
  await openBrokenSite({ policies: ['read', 'api', 'rest-api'] });
  await see('Expiry is not working');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Repair' })).toBeDisabled());
});

test('a wrong clock is repaired from the phone, and a router with no plans says what to do', async () => {
  const prepare = ({ router }) => {
    router.reboot({ clock: '1970' });
    router.fillDisk();
  };
  const { router } = await openRouter('expiry', { site: 'empty', prepare });
  await see("The router's disk is nearly full");
  await press('Repair');
  await see('Nobody will be cut off');
  await press('Repair now');
  await seeNo("The router's clock is wrong");
  expect(router.clock.now()).not.toMatch(/^1970/);
  await see('Nothing expires yet');
});

test('a sale that waits on a plan without a validity is shown, and recorded by Repair', async () => {
  function prepare({ router }) {
    const now = router.clock.now();
    router.add(PROFILES, { name: 'Day', 'on-login': onLoginScript({ ...NO_TERMS, price: 2_000_000 }) });
    addVoucher(router, 'k7m3p2');
    router.clock.set('1970-01-02 00:10:00');
    router.customers.login('k7m3p2');
    router.clock.set(now);
  }
  const { router } = await openRouter('expiry', { site: 'empty', prepare });
  await see('Sales are not being recorded');
  await see('1 first login has not been counted');
  await press('Repair');
  await see('Record 1 missing sale, dated today.');
  await press('Repair now');
  await see("The router recorded a real login's sale.");
  expect(salesOf(router)).toHaveLength(1);
});

test('a damaged stamp whose validity nothing tells leads to its user', async () => {
  const prepare = ({ router }) =>
    addVoucher(router, 'wrecked', { profile: 'default', comment: 'jan/02/mar/  14:05:0' });
  await openRouter('expiry', { site: 'empty', prepare });
  await see('1 voucher has an unreadable expiry date');
  expect(screen.queryByRole('button', { name: 'Repair' })).toBeNull();
  await press('Open wrecked');
  await screen.findByDisplayValue('wrecked');
});

test.each([
  ['Open Profiles', 'No speed limit'],
  ['Open Sales', 'Sales'],
])('%s leads there', async (link, text) => {
  await openRouter('expiry', { site: 'empty', prepare: ({ router }) => router.fillDisk() });
  await press(link);
  expect(await see(text)).toBeOnTheScreen();
});

test("the voucher form's warning leads to the check, and a plan there to its form", async () => {
  await openRouter('user/new', { site: 'empty', prepare: ({ router }) => addMikhmonPlan(router) });
  await press('Check expiry');
  await see('Expiry is not working');
  await press(/^Day/);
  expect(await screen.findByLabelText('Validity')).toHaveDisplayValue('1d');
});

describe('when the two clocks disagree', () => {
  const prepare = ({ router }) => {
    addMikhmonPlan(router);
    addVoucher(router, 'late', { comment: LONG_AGO });
    router.clock.jump(365 * 86_400);
  };

  test("the router's is set only once the operator says that this device is right", async () => {
    const { router } = await openRouter('expiry', { site: 'empty', prepare });
    await see('Which clock is right?');
    expect(screen.queryByRole('button', { name: 'Repair' })).toBeNull();
    await press('This device is right');
    await press('Repair now');
    await seeNo('Which clock is right?');
    expect(Math.abs(router.machine.clockError)).toBeLessThan(60);
  });

  test('the router can be believed instead, and a name left out of its repair', async () => {
    const { router } = await openRouter('expiry', { site: 'empty', prepare });
    await press('The router is right');
    await see("This device's clock is wrong");
    await press('Repair');
    await see('1 voucher will be cut off');
    await press('Leave some out');
    await toggle('late');
    await see('Nobody will be cut off');
    await press('Repair now');
    await seeNo('1 expired voucher can still log in');
    expect([router.machine.clockError, router.customers.login('late').ok]).toEqual([365 * 86_400, true]);
  });
});

test('a Mikhmon plan with no fault can be taken over, and a jump of the clock is then told', async () => {
  const prepare = ({ router }) => addMikhmonPlan(router);
  const { router } = await openRouter('expiry', { site: 'empty', version: '7.9', prepare });
  await press('Take over');
  await press('Repair now');
  await see('No fault found');
  router.clock.shiftZone(7 * 3600);
  router.clock.advance('1m');
  await press('Check again');
  expect(await see(/^The router's clock jumped forward by 7/)).toBeOnTheScreen();
});
