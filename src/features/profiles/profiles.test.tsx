import { PROFILES, USERS } from '@simulator/core/paths';
import {
  choose,
  fill,
  navigate,
  openRouter,
  press,
  screen,
  see,
  seeNo,
  toggle,
  VIAS,
  waitFor,
} from '@test/support/app';
import { termsOf } from '@/hotspot/plan';
import { readPlanHeader } from '@/hotspot/plan';
import { onLoginScript } from '@/hotspot/scripts/on-login';

const CUSTOMER = 'Selling price';
const SELLER = 'Price';

const openProfiles = (rows = [], { prepare, ...options } = {}) =>
  openRouter('profiles', {
    site: 'empty',
    now: '2026-03-20 12:00:00',
    ...options,
    prepare({ router }) {
      rows.forEach((row) => router.add(PROFILES, row));
      prepare?.(router);
    },
  });

describe.each([false, true])('on a minimal server: %s', (bare) => {
  test('a profile is created, listed with its limits, edited and deleted', async () => {
    const { router } = await openProfiles([], { bare });
    await press('Add');
    await fill({
      Name: 'Cafe',
      Download: '1,5 Mbps',
      Upload: '512k',
      'Shared users': '2',
      'Session timeout': '90m',
    });
    await press('Save');
    await see('1.5 Mbps down · 512.0 kbps up');
    await see('2 shared users · Session timeout 1h 30m');
    expect(router.find(PROFILES, 'Cafe')).toMatchObject({
      'rate-limit': '512k/1500k',
      'session-timeout': '1h30m',
    });
    expect(router.find(PROFILES, 'Cafe')['on-login']).toBeFalsy();

    await press(/^Cafe/);
    await fill({ 'Shared users': 'Unlimited', 'Session timeout': '' });
    await press('Save');
    await see('Unlimited shared users · No session timeout');

    await press('Delete Cafe');
    await press('Delete');
    await seeNo(/1.5 Mbps/);
    expect(router.find(PROFILES, 'Cafe')).toBeUndefined();
  });

  test.each([
    ['refused', 'The router refused'],
    ['deleted', /“Day” is in use by 1 user/],
  ])('a profile in use remains, where the router would have it %s', async (profileInUse, message) => {
    const prepare = (router) => router.add(USERS, { name: 'k7m3p2', profile: 'Day' });
    const { router } = await openProfiles([{ name: 'Day' }], { bare, quirks: { profileInUse }, prepare });
    await press(/^Day/);
    await press('Delete');
    await see('Delete this profile?');
    await press('Delete');
    await see(message);
    expect(router.rows(PROFILES).map(({ name }) => name)).toEqual(['default', 'Day']);
  });
});

test('what cannot be read gets a message beside its field, and nothing is sent', async () => {
  const { router } = await openProfiles([{ name: 'Day', 'rate-limit': '1M/2M 2M/4M 1M/2M 8/8' }]);
  await press(/^Day/);
  await fill({ Upload: '2', 'Shared users': '0' });
  await press('Save');
  await see('Add a unit. Write it like 2M, 512k or 1.5 Mbps.');
  await see('Enter a whole number from 1, or “unlimited”.');

  await fill({ Upload: '1M', 'Shared users': '1', Download: '5M' });
  await press('Save');
  await see(/above the profile's burst speed of 4M/);
  expect(router.journal.writes).toEqual([]);

  await toggle('Keep the burst settings');
  await press('Save');
  await waitFor(() => expect(router.find(PROFILES, 'Day')['rate-limit']).toBe('1M/5M'));
});

test('a plan that the router rejects shows its message, keeps the form and leaves nothing behind', async () => {
  const { simulator, router } = await openProfiles();
  const match = ({ menu, verb, args }) => menu === PROFILES && verb === 'add' && args.name === 'Day';
  simulator.faults.add({ kind: 'refused', message: 'failure: not on this board', match });
  await press('Add');
  await fill({ Name: 'Day', [CUSTOMER]: '5,000', Validity: '1d' });
  await press('Save');
  await see('failure: not on this board');
  expect(screen.getByLabelText(CUSTOMER)).toHaveDisplayValue('5,000');
  expect(router.rows(PROFILES)).toHaveLength(1);
  expect(router.rows('/system/scheduler')).toEqual([]);
});

async function createPlan(options) {
  const opened = await openProfiles([], options);
  await press('Add');
  await fill({ Name: 'Day', [SELLER]: '4000', [CUSTOMER]: '5.000', Validity: '1d', 'Time limit': '3h' });
  await press('Keep it as expired');
  await toggle('Lock to the first device');
  await press('Save');
  return opened;
}

test('a new plan is listed with its price, and counts as confirmed only after a real login', async () => {
  const { router } = await createPlan();
  await see('Valid for 1d');
  await see('5,000');
  await see('Not confirmed yet');
  expect(router.find(PROFILES, 'Day')['on-login']).toMatch(
    /^:put \(",ntfc,4000,1d,5000,,Enable,time=10800,"\)/,
  );

  router.add(USERS, { name: 'k7m3p2', password: 'k7m3p2', profile: 'Day', comment: 'vc:b1' });
  router.customers.login('k7m3p2');
  await press('Refresh');
  await see('Confirmed');
});

test.each([',remc,100,1d,100,,Disable,', ',remc,100,1d,0,,Disable,'])(
  'one price stays one when it is changed (%s)',
  async (header) => {
    const { router } = await openProfiles([
      { name: 'Day', 'on-login': onLoginScript(readPlanHeader(`:put ("${header}")`)) },
    ]);
    await press(/^Day/);
    await fill({ [CUSTOMER]: '150' });
    expect(screen.getByLabelText(SELLER)).toHaveDisplayValue('');
    await press('Save');
    await waitFor(() => expect(router.find(PROFILES, 'Day')['on-login']).toMatch(/^:put \(",remc,150,1d,0,/));
  },
);

test('a first price asks for the currency, and alone it is what a seller pays too', async () => {
  const { router } = await openProfiles();
  await press('Add');
  await fill({ Name: 'Day', [CUSTOMER]: '5000', Validity: '1d' });
  await press('Currency');
  await press(/IDR/);
  await press('Save');
  await see('Valid for 1d');
  await see(/^(IDR|Rp).*5,000$/);
  expect(router.find(PROFILES, 'Day')['on-login']).toMatch(/^:put \(",remc,5000,1d,0,/);
});

test('a speed edit leaves the script of a Mikhmon plan that has only a selling price', async () => {
  const onLogin = ':put (",remc,0,1d,5000,,Disable,");';
  const { router } = await openProfiles([{ name: 'Day', 'on-login': onLogin }]);
  await press(/^Day/);
  await fill({ Download: '2M', Upload: '1M' });
  await press('Save');
  await waitFor(() => expect(router.find(PROFILES, 'Day')['rate-limit']).toBe('1M/2M'));
  expect(router.find(PROFILES, 'Day')['on-login']).toBe(onLogin);
});

test('a login since the users were read confirms its plan, and is not taken for a missed one', async () => {
  const { router, routerId } = await createPlan();
  await see('Not confirmed yet');
  await navigate(`/router/${routerId}/sell`);
  await press(/^Sell Day/);
  await see('Sell another');
  router.customers.login(router.rows(USERS, { profile: 'Day' })[0].name);

  await navigate(`/router/${routerId}/active`);
  await see('1 online');
  await navigate(`/router/${routerId}/profiles`);
  await see('Confirmed');
  await navigate(`/router/${routerId}/users`);
  expect(await see('Online')).toBeOnTheScreen();
});

test('a login that was not stamped raises an alert', async () => {
  const { router } = await createPlan();
  await see('Not confirmed yet');
  router.add(USERS, { name: 'k7m3p2', profile: 'Day', comment: 'vc:b1', uptime: '2h' });
  await press('Refresh');
  expect(await screen.findByText('Vouchers on Day may not expire')).toBeOnTheScreen();
});

test('a router that cannot enforce a validity says why, and gets no profile', async () => {
  const { router } = await createPlan({ deviceMode: 'home' });
  await see('This plan was not saved');
  expect(router.find(PROFILES, 'Day')).toBeUndefined();
});

test("someone else's script is replaced only with consent", async () => {
  const { router } = await openProfiles([{ name: 'Day', 'on-login': ':log info "mine"' }]);
  await press(/^Day/);
  await fill({ Validity: '1d' });
  await press('Save');
  await press('Cancel');
  expect(router.journal.writes).toEqual([]);

  await press('Save');
  await press('Replace and save');
  await see('Valid for 1d');
});

test('an account that may only read is offered no changes', async () => {
  await openProfiles([{ name: 'Day' }], { policies: ['read', 'api', 'rest-api'] });
  await see('Day');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Add' })).toBeDisabled());
  expect(screen.getByRole('button', { name: 'Delete Day' })).toBeDisabled();
});

test('a Mikhmon profile with a price and no validity counts sales once switched on and agreed to', async () => {
  const { router } = await openProfiles([{ name: 'Hours', 'on-login': ':put (",,3000,,,noexp,Disable,")' }]);
  await press(/^Hours/);
  await toggle('Count its sales in the takings');
  await press('Save');
  await press('Replace and save');
  await waitFor(() =>
    expect(router.find(PROFILES, 'Hours')['on-login']).toContain(',,3000,,,noexp,Disable,sales=1,'),
  );
  await seeNo('Count its sales in the takings');
});

test('such a profile counts sales when it is given a validity', async () => {
  const { router } = await openProfiles([{ name: 'Hours', 'on-login': ':put (",,3000,,,noexp,Disable,")' }]);
  await press(/^Hours/);
  await fill({ Validity: '1d' });
  await press('Save');
  await press('Replace and save');
  await waitFor(() => expect(router.find(PROFILES, 'Hours')['on-login']).toContain(',remc,3000,1d,'));
  await seeNo('Count its sales in the takings');
});

test.each(VIAS)('a time is spelled out as it is typed, and a bare M is not saved, over %s', async (via) => {
  const { router } = await openProfiles([], { via });
  await press('Add');
  await fill({ Name: 'Month', Validity: '1 month', 'Session timeout': '90m' });
  await see(/^= 30 days/);
  await see(/^= 1 hour 30 minutes/);
  await fill({ Validity: '1M' });
  await see(/^Months or minutes/);
  await press('Save');
  expect(await screen.findByRole('alert')).toHaveTextContent(/^Months or minutes/);
  expect(router.journal.writes).toEqual([]);
  await fill({ Validity: '1 month' });
  await press('Save');
  await see('Not confirmed yet');
  expect(termsOf({ onLogin: router.find(PROFILES, 'Month')['on-login'] }).validity).toBe(30 * 86_400);
});

test.each(VIAS)("the router's pools and queues can be chosen and cleared, over %s", async (via) => {
  const { router } = await openProfiles([], {
    via,
    prepare(site) {
      site.add('/ip/pool', { name: 'vip-pool', ranges: '10.6.0.2-10.6.0.254' });
      site.add('/queue/simple', { name: 'all-guests' });
    },
  });
  await press('Add');
  await fill({ Name: 'VIP' });
  await choose('Address pool', 'vip-pool');
  await choose('Parent queue', 'all-guests');
  await press('Save');
  await press(/^VIP/);
  expect(router.find(PROFILES, 'VIP')).toMatchObject({
    'address-pool': 'vip-pool',
    'parent-queue': 'all-guests',
  });
  await choose('Address pool', "The server's own");
  await press('Save');
  await waitFor(() => expect(router.find(PROFILES, 'VIP')['address-pool']).toBeUndefined());
  expect(router.find(PROFILES, 'VIP')['parent-queue']).toBe('all-guests');
});
