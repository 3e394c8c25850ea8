import { fireEvent } from '@testing-library/react-native';
import { PROFILES, SCHEDULER, SCRIPTS, USERS } from '@simulator/core/paths';
import { shareSheet } from '@test/device/react-native-share';
import { fill, launchApp, openRouter, press, screen, see, seeNo, waitFor } from '@test/support/app';
import { addMikhmonPlan } from '@test/support/plans';
import { addCards, codesOn } from '@test/support/selling';

const ADD = { menu: USERS, verb: 'add' };
const QR = 'QR code that logs the customer in';
const TILE = /^Sell Day, 5,000, Valid for 1d/;

const isLookByName = ({ menu, query = [] }) =>
  menu === USERS && query.some((word) => word.startsWith('name='));

function openSell({ prepare, page = 'sell', limits = 'time=3600,', ...options } = {}) {
  return openRouter(page, {
    site: 'empty',
    version: '7.9',
    via: 'api',
    prepare(simulator) {
      addMikhmonPlan(simulator.router, 'Day', `,ntfc,4000,24h,5000,,Disable,${limits}`);
      prepare?.(simulator);
    },
    ...options,
  });
}

async function cutOffSale() {
  const site = await openSell();
  await see('Day');
  site.simulator.faults.add({ kind: 'lost-reply', match: ADD });
  site.simulator.faults.add({ kind: 'lost-request', match: isLookByName, times: Infinity });
  await press(TILE);
  await see('A sale of Day is unfinished');
  site.simulator.faults.clear();
  return site;
}

test('two taps from the Dashboard make one voucher, which can be sent, reopened and printed', async () => {
  const { router } = await openSell({ page: 'dashboard' });
  await press('Sell');
  const tile = await screen.findByRole('button', { name: TILE });
  await fireEvent.press(tile);
  await fireEvent.press(tile);
  await screen.findByRole('img', { name: QR });
  const [code] = codesOn(router);
  await see(code);

  await press('Send');
  await waitFor(() =>
    expect(shareSheet.shared[0].message).toContain(`/login?username=${code}&password=${code}`),
  );
  await press('Sell another');
  await seeNo(code);
  expect(codesOn(router)).toEqual([code]);
  await press(/Day · 5,000/);
  await see(code);
  await press('Print');
  await screen.findByLabelText('Preview');
});

test('a sale that was cut off shows no code, and is finished after a restart', async () => {
  const { router, routerId } = await cutOffSale();
  const [code] = codesOn(router);
  await seeNo(code);
  await screen.unmount();
  await launchApp(`/router/${routerId}/sell`);
  await press('Finish the sale');
  await see(code);
  expect(codesOn(router)).toEqual([code]);
});

test('Cancel the sale takes its voucher off the router', async () => {
  const { router } = await cutOffSale();
  await press('Cancel the sale');
  await seeNo('A sale of Day is unfinished');
  expect(codesOn(router)).toEqual([]);
});

test('a hotspot that would refuse the QR code gets a warning and a ticket without one', async () => {
  const prepare = ({ router }) => router.set('/ip/hotspot/profile', 'hsprof1', { 'login-by': 'http-chap' });
  await openSell({ prepare });
  await see('No QR code, since it would not log customers in');
  await press(TILE);
  await see('Join the Wi-Fi, then type the code');
  expect(screen.queryByRole('img', { name: QR })).toBeNull();
});

test('a tap that comes before the expiry warning is asked about, and a changed price stops the sale', async () => {
  let answer;
  const prepare = ({ router, faults }) => {
    router.remove(SCHEDULER, 'Day');
    faults.add({
      kind: 'late-reply',
      match: { menu: SCHEDULER },
      until: new Promise((done) => (answer = done)),
    });
  };
  const { router } = await openSell({ prepare });
  await press(TILE);
  answer();
  await see('Vouchers on Day may not expire');
  router.set(PROFILES, 'Day', { 'on-login': ':put (",ntfc,6000,24h,0,,Disable,time=3600,")' });
  await press('Sell anyway');
  await see(/This plan has just changed/);
  await see('6,000');
  await see('May not expire');
  expect(codesOn(router)).toEqual([]);
});

test('low stock leads to a new batch of that plan', async () => {
  await openSell({ prepare: ({ router }) => addCards(router, 3) });
  await see('Only 3 unused cards of Day are left');
  await press('Make more Day');
  await screen.findByLabelText('Count');
  await see(/Valid for 1d from the first login/);
});

test('a read-only account is told why it cannot sell', async () => {
  await openSell({ policies: ['read', 'api'] });
  await see('Read-only account');
  expect(await screen.findByRole('button', { name: TILE })).toBeDisabled();
});

test('a router without plans leads to Profiles', async () => {
  await openRouter('sell', { site: 'empty' });
  await see('No plans to sell yet');
  await press('Profiles');
  await see('default');
});

test("Mikhmon's Quick Print package is a tile, and its voucher gets the package's limits", async () => {
  const source = '#Three hours#all#vc#6#D#mix#Day#3h#0##1d#4000_5000#Disable';
  const { router } = await openSell({
    limits: '',
    prepare: ({ router }) =>
      router.add(SCRIPTS, { name: 'Quick_Print_3', comment: 'QuickPrintMikhmon', source }),
  });
  await press(/^Sell Three hours, 5,000/);
  await screen.findByRole('img', { name: QR });
  expect(router.rows(USERS, { profile: 'Day' })).toMatchObject([{ 'limit-uptime': '3h' }]);
});

const soldOn = (router) => router.rows(USERS).filter(({ comment }) => comment?.startsWith('vc:paid_'));

test("a Mikhmon plan's tile and voucher have the limits of its cards", async () => {
  const card = { 'limit-uptime': '3h', 'limit-bytes-total': '1073741824' };
  const { router } = await openSell({ limits: '', prepare: ({ router }) => addCards(router, 12, card) });
  await press(/^Sell Day, 5,000, Valid for 1d, 3h online, 1.0 GiB/);
  await see('Sell another');
  expect(soldOn(router)).toMatchObject([card]);
});

test('a plan with no cards is asked about once, and the answer can be changed', async () => {
  const { router } = await openSell({ limits: '' });
  await press(/^Sell Day.*Limits to choose/);
  await press('Sell');
  await see('Choose the limits, or type them.');
  await fill({ 'Uptime limit': '2h' });
  await press('Sell');
  await press('Sell another');
  await press(/^Sell Day.*2h online/);
  await press('Sell another');
  await press('Voucher limits');
  await fill({ 'Uptime limit': '4h' });
  await press('Save');
  await see('4h online');
  expect(soldOn(router).map((row) => row['limit-uptime'])).toEqual(['2h', '2h']);
});

test('where the stock has no passwords it asks once, and the voucher has none', async () => {
  const { router } = await openSell({
    prepare: ({ router }) => addCards(router, 12, { password: undefined }),
  });
  await press(TILE);
  await press('No password');
  await see('Code');
  await press('Sell another');
  await press(TILE);
  await see('Sell another');
  expect(soldOn(router).map(({ name }) => router.customers.login({ name, password: '' }).ok)).toEqual([
    true,
    true,
  ]);
});

test.each([
  ['This code was removed from the router.', (router, code) => router.remove(USERS, code)],
  ['This code has expired.', (router, code) => router.set(USERS, code, { 'limit-uptime': '1s' })],
])('a reopened ticket says “%s”, and cannot be printed', async (sentence, end) => {
  const { router } = await openSell();
  await press(TILE);
  await press('Sell another');
  end(router, codesOn(router)[0]);
  await press(/Day · 5,000/);
  await see(sentence);
  expect([screen.queryByRole('button', { name: 'Print' }), screen.queryByRole('img', { name: QR })]).toEqual([
    null,
    null,
  ]);
});
