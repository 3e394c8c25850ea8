import { PPP_PROFILES, SCHEDULER, SECRETS, USERS } from '@simulator/core/paths';
import { shareSheet } from '@test/device/react-native-share';
import {
  choose,
  fill,
  launchApp,
  navigate,
  openRouter,
  press,
  screen,
  see,
  seeNo,
  toggle,
  waitFor,
} from '@test/support/app';
import { entryRows } from '@test/support/books';
import { addMemberPlans, dueOnRouter } from '@test/support/members';

const comment = (name, due) => `member:${due} {"after":"a1","name":"${name}"}`;

function open(page, options) {
  function prepare({ router }) {
    addMemberPlans(router);
    router.add(SECRETS, {
      name: 'budi',
      password: 'pw',
      profile: 'Home',
      comment: comment('Budi Santoso', '2027-01-31'),
    });
    router.add(USERS, {
      name: 'room4',
      password: 'pw',
      profile: 'Home',
      comment: comment('Ani', '2027-01-05'),
    });
  }
  return openRouter(page, { site: 'empty', now: '2027-01-07 10:00:00', prepare, ...options });
}

async function pay() {
  await press(/^Budi Santoso/);
  await press('Paid');
  await press('Take the payment');
}

test('the list filters and searches, follows a payment of two months, and then its undoing', async () => {
  const { router } = await open('members');
  await press('Overdue 1');
  await seeNo('Budi Santoso');
  await press('All 2');
  await fill({ Search: 'santo' });
  await seeNo('Ani');
  await press(/^Budi Santoso/);
  await press('Paid');
  await press('One month more');
  await see('Mar 31, 2027');
  await press('Take the payment');
  await see('Receipt');
  await waitFor(() => expect(dueOnRouter(router, 'pppoe')).toBe('2027-03-31'));
  await press('Done');
  await press('Back');
  await see(/Due Mar 31, 2027/);
  await fill({ Search: '' });
  await see('300,000');

  await press(/^Budi Santoso/);
  await press(/^300,000/);
  await press('Undo this payment');
  await press('Undo the payment');
  await see('Due Jan 31, 2027');
  await waitFor(() => expect(dueOnRouter(router, 'pppoe')).toBe('2027-01-31'));
});

test('a payment whose date could not be written says so, and is finished at the next launch', async () => {
  const { router, simulator, routerId } = await open('members');
  const { faults } = simulator;
  faults.add({ kind: 'lost-request', match: { verb: 'set' }, times: Infinity });
  await pay();
  await see(/does not have the new date yet/);
  await screen.unmount();
  faults.clear();
  expect(dueOnRouter(router, 'pppoe')).toBe('2027-01-31');
  await launchApp(`/router/${routerId}/more`);
  await waitFor(() => expect(dueOnRouter(router, 'pppoe')).toBe('2027-02-28'));
  expect(entryRows(router)).toHaveLength(1);
});

test('a cashier finds a home by Check a code, and takes its payment under their own name', async () => {
  const { router } = await open('counter');
  await fill({ 'On duty': 'Sari', "Owner's PIN": '2580', 'Repeat the PIN': '2580' });
  await press('Start counter mode');
  await press(/Check a code/);
  await fill({ Code: 'room4' });
  await see('Ani');
  await fill({ Code: 'BUDI' });
  await pay();
  await see('Receipt');
  for (const owners of ['Undo this payment', 'More actions'])
    expect(screen.queryByRole('button', { name: owners })).toBeNull();
  expect(screen.queryByText('pw')).toBeNull();
  expect(entryRows(router)[0].source).toContain('"by":"Sari"');
});

test('Users opens a member on its own page, where a reminder goes to the share sheet', async () => {
  await open('users');
  await see('Member');
  await press(/^room4/);
  await see('Monthly price');
  await press('Remind');
  await waitFor(() => expect(shareSheet.shared).toHaveLength(1));
  expect(shareSheet.shared[0].message).toMatch(
    /^Hello Ani, .* was due on Jan 5, 2027\..*\nOne month is 150,000\./,
  );
});

test('members that no script watches are pointed out, and the rules reach the router', async () => {
  const { router } = await open('members');
  await see('The router may not suspend those who have not paid');
  await press('More actions');
  await press('Late payments');
  await see('Past their date, and suspended within a minute: 1');
  await fill({ 'Days of grace': '2' });
  await seeNo(/within a minute/);
  await choose('On PPPoE', 'Move to Unpaid');
  await press('Save');
  await seeNo('The router may not suspend those who have not paid');
  router.clock.advance('30d');
  expect([router.rows(SCHEDULER).length, router.find(SECRETS, 'budi').profile]).toEqual([2, 'Unpaid']);
});

test('dates in comments are used only when asked for, and an unclear one is a question', async () => {
  const { router, routerId } = await open('members');
  router.add(SECRETS, { name: 'bakery', profile: 'Home', comment: 'due 03/04/2027' });
  router.add(SECRETS, { name: 'school', profile: 'Home' });
  await navigate(`/router/${routerId}/adopt-members`);
  await see('school');
  await press('Select all');
  await press('Preview (2)');
  expect(await screen.findAllByText(/^Due Feb 7, 2027/)).toHaveLength(2);
  await toggle(/^Use the dates/);
  await press('Apr 3, 2027');
  await press('Make members (2)');
  await see('Members made: 2 of 2');
  expect(['bakery', 'school'].map((name) => dueOnRouter(router, 'pppoe', name))).toEqual([
    '2027-04-03',
    '2027-02-07',
  ]);
});

test('a PPPoE plan is made with a price, and a member is moved to it', async () => {
  const { router } = await open('members');
  await see('Ani');
  await see('Install the script');
  await press('More actions');
  await press('PPPoE plans');
  await press('Add');
  await fill({ Name: 'Fast', 'Monthly price': '250.000', Download: '20M', Upload: '5M' });
  await press('Save');
  await see(/^250,000/);
  expect(router.find(PPP_PROFILES, 'Fast')).toMatchObject({
    'rate-limit': '5M/20M',
    'remote-address': 'homes',
  });
  await press('Back');
  await press(/^Budi Santoso/);
  await press('More actions');
  await press('Edit');
  await choose('Plan', /^Fast/);
  await press('Save');
  await see('Fast · PPPoE');
  expect(router.find(SECRETS, 'budi')).toMatchObject({ profile: 'Fast', password: 'pw' });
});

test('a router with no PPPoE server shows none of it', async () => {
  await openRouter('members');
  await see('No members yet');
  await press('Add');
  await see('Due date');
  expect(screen.queryByText(/PPPoE/)).toBeNull();
});

test('the disk is read while the operator counts the money, and not while the customer waits', async () => {
  const { router } = await open('members');
  const diskReads = () => router.journal.requests.filter(({ menu }) => menu === '/system/resource').length;
  await press(/^Budi Santoso/);
  await see('Not online');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Paid' })).toBeEnabled());
  router.journal.clear();
  await press('Paid');
  await waitFor(() => expect(diskReads()).toBe(1));
  await press('Take the payment');
  await see('Receipt');
  expect(diskReads()).toBe(1);
});
