import { fireEvent } from '@testing-library/react-native';
import { PROFILES, USERS } from '@simulator/core/paths';
import { shareSheet } from '@test/device/react-native-share';
import {
  choose,
  fill,
  openRouter,
  openTab,
  press,
  screen,
  see,
  seeNo,
  VIAS,
  waitFor,
} from '@test/support/app';
import { addVoucher, DAY_PLAN } from '@test/support/plans';
import { swipe } from '@test/support/swipe';
import { NO_TERMS, writePlanHeader } from '@/hotspot/plan';
import { onLoginScript } from '@/hotspot/scripts/on-login';

const VOUCHERS = ['B482913', 'B771204', 'B305518'];

async function openUsers(options = {}) {
  const site = await openRouter('users', options);
  await see('Online');
  return site;
}

const listed = (names) =>
  waitFor(() =>
    expect(
      screen
        .queryAllByText(/^(B\d{6}|staff)$/)
        .map(({ children }) => children[0])
        .sort(),
    ).toEqual([...names].sort()),
  );
const tableReads = (router) =>
  router.journal.requests.filter(
    ({ menu, verb, query }) => menu === USERS && verb === 'print' && !query?.length,
  );

async function selectVouchers() {
  await press('Vouchers');
  await listed(VOUCHERS);
  await press('Select');
  await press('Select all');
  await see('3 selected');
}

test.each([false, true])('search, chips, profile and batch narrow the list (bare: %s)', async (bare) => {
  await openUsers({ bare });
  await listed([...VOUCHERS, 'staff']);
  await see('12m 30s used of 1h');
  await press('Unused');
  await listed(['B305518', 'staff']);
  await choose('Any profile', '1h');
  await listed(['B305518']);
  await press('Expired');
  await listed(['B771204']);
  await fill({ Search: 'front' });
  await see('Nothing matches');
  await press('Clear the filter');
  await choose('Any batch', 'vc:b1');
  await listed(VOUCHERS);
});

test('an empty router says so, and Refresh shows a user of a deleted profile', async () => {
  const { router } = await openRouter('users', { site: 'empty' });
  await see('No users yet');
  router.add(USERS, { name: 'orphan', profile: '*9' });
  await press('Refresh');
  await see('Deleted profile');
});

test('the bin or a swipe deletes only after confirmation, and the table is not read again', async () => {
  const { router } = await openUsers();
  await press('Delete staff');
  await see(/removes staff from Cafe/);
  await press('Cancel');
  const row = screen.getByText('B305518');
  await swipe(row, -30);
  await swipe(row, 100);
  expect(screen.queryByText('Delete 1 user?')).toBeNull();
  await swipe(row, -100);
  await press('Delete');
  await listed(['B482913', 'B771204', 'staff']);
  const toUsers = router.journal.writes.filter(({ menu }) => menu === USERS);
  expect(toUsers).toMatchObject([{ verb: 'remove', name: 'B305518' }]);
  expect(tableReads(router)).toHaveLength(1);
});

test('users selected by a filter are disabled, and one selected by hand is enabled', async () => {
  const { router } = await openUsers();
  await selectVouchers();
  await press('More actions');
  await press('Disable');
  await see('Disable 3 users?');
  await press('Disable');
  await see('Disabled');
  expect(router.rows(USERS, { disabled: 'true' })).toHaveLength(3);

  await fireEvent(screen.getByText('B305518'), 'longPress');
  await press('More actions');
  await press('Enable');
  await see('Enable 1 user?');
  await press('Enable');
  await seeNo('1 selected');
  expect(router.rows(USERS, { disabled: 'true' }).map(({ name }) => name)).toEqual(['B482913', 'B771204']);
});

test('changing the profile warns where expiry would stop', async () => {
  const onLogin = writePlanHeader({ ...NO_TERMS, validity: 86_400 });
  const prepare = ({ router }) => router.set(`${USERS}/profile`, '1h', { 'on-login': onLogin });
  const { router } = await openRouter('users', { prepare });
  await selectVouchers();
  await press('More actions');
  await choose('Change profile', 'default');
  await see(/3 vouchers would never expire/);
  await press('Change profile');
  await seeNo('3 selected');
  expect(router.rows(USERS, { profile: '1h' })).toEqual([]);
});

test('the export holds the selected users and no others', async () => {
  await openUsers();
  await selectVouchers();
  await press('More actions');
  await press('Export CSV');
  await waitFor(() => expect(shareSheet.shared).toHaveLength(1));
  const lines = shareSheet.shared[0].content.trim().split('\r\n').slice(1);
  expect(lines.map((line) => line.split(',')[1])).toEqual(VOUCHERS.map((code) => `"${code}"`));
});

test('the menu exports every user, whatever the filter', async () => {
  const { router } = await openUsers();
  await press('Vouchers');
  await press('More actions');
  await press('Export all users');
  await waitFor(() => expect(shareSheet.shared).toHaveLength(1));
  const lines = shareSheet.shared[0].content.trim().split('\r\n').slice(1);
  const names = router
    .rows('/ip/hotspot/user')
    .map(({ name }) => name)
    .filter((name) => name !== 'default-trial');
  expect(names.length).toBeGreaterThan(VOUCHERS.length);
  expect(lines.map((line) => line.split(',')[0])).toEqual(names.map((name) => `"${name}"`));
});

test('a bulk delete names who failed and why, and can be retried', async () => {
  const { router, simulator } = await openUsers({ via: 'api' });
  await selectVouchers();
  simulator.faults.add({ kind: 'refused', message: 'failure: busy', match: { verb: 'remove' }, times: 2 });
  await press('Delete');
  await see('Delete 3 users?');
  await press('Delete');
  await see('1 failed');
  await see('failure: busy');
  await see('2 users deleted');
  await press('Retry the rest');
  await see('Nothing matches');
  expect(router.rows(USERS, { profile: '1h' })).toEqual([]);
});

test('a finished voucher that is renewed after the preview stays', async () => {
  const spent = { name: 'B000001', comment: 'vc:b1', 'limit-uptime': '1s' };
  const { router } = await openUsers({ prepare: (site) => site.router.add(USERS, spent) });
  await press('More actions');
  await press('Remove expired vouchers');
  await see('Out of time: 1');
  router.set(USERS, 'B771204', { 'limit-uptime': '2h' });
  await press('Remove 2 vouchers');
  await see('1 kept: changed, online or a member');
  const toUsers = router.journal.writes.filter(({ menu }) => menu === USERS);
  expect(toUsers).toMatchObject([{ verb: 'remove', name: 'B000001' }]);
});

test('rows that are still arriving can be searched, but are not shown as the whole list', async () => {
  let finish;
  const until = new Promise((resolve) => (finish = resolve));
  const match = ({ query }) => query?.includes('disabled=true');
  await openRouter('users', { prepare: ({ faults }) => faults.add({ kind: 'late-reply', until, match }) });
  await see('Still reading: 4 so far');
  await fill({ Search: 'sta' });
  await listed(['staff']);
  expect(screen.getByRole('button', { name: 'Select' })).toBeDisabled();
  finish();
  await see('1 user');
});

test('an account that may not write is offered no Add and no Delete', async () => {
  await openUsers({ policies: ['read', 'api', 'rest-api'] });
  await waitFor(() => expect(screen.getByRole('button', { name: 'Add' })).toBeDisabled());
  expect(screen.queryByRole('button', { name: 'Delete staff' })).toBeNull();
});

test.each(VIAS)('ticked users that the search then hides are not deleted, over %s', async (via) => {
  const { router } = await openUsers({ via });
  await fill({ Search: 'B77' });
  await listed(['B771204']);
  await press('Select');
  await press('Select all');
  await see('1 selected');
  await fill({ Search: 'staff' });
  await see('0 selected');
  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  await fill({ Search: '' });
  await listed([...VOUCHERS, 'staff']);
  await press('Select all');
  await fill({ Search: 'staff' });
  await see('1 selected');
  await press('Delete');
  await see('Delete 1 user?');
  await press('Delete');
  await see('Nothing matches');
  expect(router.journal.writes).toMatchObject([{ verb: 'remove', name: 'staff' }]);
});

test('a lapsed user with a password of their own is not offered for removal', async () => {
  const lapsed = { name: 'amina', password: 'her-own', comment: '2020-01-01 10:00:00', 'limit-uptime': '1s' };
  await openUsers({ prepare: ({ router }) => router.add(USERS, lapsed) });
  await press('More actions');
  await press('Remove expired vouchers');
  await see('Kept, as they may have a password of their own: 1');
  await screen.findByRole('button', { name: 'Remove 1 voucher' });
});

test.each(['http', 'api'])(
  'over %s, a card that logs in and out unseen is in use, and not taken for one without an expiry',
  async (via) => {
    const { router, simulator } = await openRouter('users', {
      via,
      site: 'empty',
      prepare(site) {
        site.router.add(PROFILES, { name: 'Day', 'on-login': onLoginScript(DAY_PLAN) });
        addVoucher(site.router, 'k7m3p2');
      },
    });
    await waitFor(() => expect(screen.getAllByText('Unused')).toHaveLength(2));
    await openTab('More');
    router.customers.login('k7m3p2');
    router.customers.logout('k7m3p2');
    let answer;
    const until = new Promise((resolve) => (answer = resolve));
    const match = ({ menu, query }) => menu === USERS && query?.includes('name=k7m3p2');
    simulator.faults.add({ kind: 'late-reply', until, match });
    await openTab('Users');
    await see('In use');
    expect(screen.queryByText('Used, no expiry')).toBeNull();
    answer();
    await see(/^Until /);
    expect(tableReads(router)).toHaveLength(1);
  },
);
