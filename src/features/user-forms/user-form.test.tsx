import { USERS } from '@simulator/core/paths';
import { shareSheet } from '@test/device/react-native-share';
import {
  choose,
  fill,
  launchApp,
  openRouter,
  press,
  screen,
  see,
  seeNo,
  toggle,
  VIAS,
  waitFor,
} from '@test/support/app';
import { addMikhmonPlan } from '@test/support/plans';
import { addCards } from '@test/support/selling';
import { NO_TERMS, writePlanHeader } from '@/hotspot/plan';

const DAY_PLAN = {
  name: 'Day',
  'on-login': writePlanHeader({ ...NO_TERMS, validity: 86_400, timeLimit: 10_800 }),
};
const withDayPlan = ({ router }) => router.add(`${USERS}/profile`, DAY_PLAN);

const madeCodes = (router) =>
  router
    .rows(USERS)
    .map(({ name }) => name)
    .filter((name) => name.startsWith('A'));

async function createTen() {
  await press('Batch');
  await fill({ Count: '10', Prefix: 'A', 'Code length': '6' });
  await press('Digits');
  await press('Create');
}

async function share(button = 'Share') {
  const before = shareSheet.shared.length;
  await press(button);
  await waitFor(() => expect(shareSheet.shared).toHaveLength(before + 1));
  return shareSheet.shared.at(-1);
}

describe.each([false, true])('bare: %s', (bare) => {
  test('a single user is made, and listed', async () => {
    const { router } = await openRouter('users', { bare });
    await press('Add');
    await fill({ Name: ' t100 ', 'Uptime limit': '1h 30m', 'Data limit': '1,5gb', Comment: 'room 12' });
    await choose('Profile', '1h');
    await press('Create');
    await see('t100');
    expect(router.find(USERS, 't100')).toMatchObject({
      password: 't100',
      profile: '1h',
      'limit-uptime': '1h30m',
      'limit-bytes-total': '1610612736',
      comment: 'room 12',
    });
  });

  test('a batch of ten reads "10 ok", and is shared as ten lines or as CSV', async () => {
    const { router } = await openRouter('user/new', { bare });
    await createTen();
    await see('10 ok');
    expect(madeCodes(router).filter((code) => /^A\d{6}$/.test(code))).toHaveLength(10);
    expect((await share()).message.split('\n')).toEqual(madeCodes(router));
    expect((await share('CSV')).content.trim().split('\r\n')).toHaveLength(11);
  });

  test('an edit keeps a stamp that a login wrote while the form was open', async () => {
    const { router } = await openRouter('users', { bare });
    await press(/^B305518/);
    await fill({ Comment: 'vc:b1 paid' });
    router.set(USERS, 'B305518', { comment: 'jan/07/2037 14:05:09 vc:b1', 'limit-uptime': '2h' });
    await press('Save');
    await see(/^Until .*2037.* vc:b1 paid$/);
    expect(router.find(USERS, 'B305518')).toMatchObject({
      comment: 'jan/07/2037 14:05:09 vc:b1 paid',
      'limit-uptime': '2h',
    });
  });
});

test('mistakes are named beside their fields, and the form keeps its text', async () => {
  const { router } = await openRouter('user/new');
  await fill({ Name: 'staff', 'Uptime limit': '90' });
  await press('Create');
  await see(/Add a unit/);
  await fill({ 'Uptime limit': '90m', Comment: '2027-01-07 paid' });
  await press('Create');
  await see(/cannot begin with a date/);
  await fill({ Comment: '' });
  await press('Create');
  await see('The router already has a user with this name.');
  await press('Batch');
  await fill({ Count: '201', Prefix: 'a b', 'Number of batches': '26' });
  await press('Create');
  await see('Enter a whole number from 1 to 200.');
  await see('Enter a whole number from 1 to 25.');
  await see(/Use up to 12 letters/);
  expect(screen.getByLabelText('Uptime limit')).toHaveDisplayValue('90m');
  expect(router.journal.writes).toEqual([]);
});

test('a plan fills in its limits, and the form warns of what would stop expiry', async () => {
  const prepare = (site) => {
    withDayPlan(site);
    site.router.set(`${USERS}/profile`, '1h', { 'on-login': ':log info "hello"' });
  };
  const { router } = await openRouter('user/new', { prepare });
  await see('This profile runs its own login script');
  await fill({ Name: 'guest', 'Data limit': '1 GB', Comment: 'VIP' });
  await choose('Profile', 'Day');
  await see('This user would never expire');
  await press('Put vc- in front');
  await seeNo('This user would never expire');
  await press('Create');
  await waitFor(() =>
    expect(router.find(USERS, 'guest')).toMatchObject({
      'limit-uptime': '3h',
      'limit-bytes-total': '1073741824',
      comment: 'vc-VIP',
    }),
  );
});

test('short codes are called guessable, unless each has a password of its own', async () => {
  const { router } = await openRouter('user/new?mode=batch');
  await fill({ Count: '200', 'Number of batches': '5', 'Code length': '4', Prefix: 'A' });
  await press('Digits');
  await see('One guess in 9 would be a working code');
  await toggle('Separate password');
  await seeNo(/One guess/);
  await fill({ Count: '3', Seller: 'kiosk' });
  await press('Create');
  await see('15 ok');
  const lines = madeCodes(router).map((name) => `${name} ${router.find(USERS, name).password}`);
  expect((await share()).message.split('\n')).toEqual(lines);
});

test('a failed code is left out of what is shared until Retry failed has made it', async () => {
  const { router, simulator } = await openRouter('user/new', { bare: true });
  simulator.faults.add({ kind: 'refused', message: 'failure: busy', match: { verb: 'add' }, nth: 4 });
  await createTen();
  await see('9 ok');
  await see('failure: busy');
  expect((await share()).message.split('\n')).toEqual(madeCodes(router));
  await press('Retry failed');
  await see('10 ok');
  expect(madeCodes(router)).toHaveLength(10);
});

/** Holds the reply to the fourth add until `release` is called. */
async function stuckAtFourth() {
  const site = await openRouter('user/new', { bare: true });
  let release;
  const until = new Promise((resolve) => (release = resolve));
  site.simulator.faults.add({ kind: 'late-reply', until, match: { verb: 'add' }, nth: 4 });
  await createTen();
  await see('3 of 10');
  await waitFor(() => expect(madeCodes(site.router)).toHaveLength(4));
  return { ...site, release };
}

test('a batch that the app died in is offered on the Users tab, and resumes to its size', async () => {
  const { router, routerId, release } = await stuckAtFourth();
  await screen.unmount();
  release();
  await launchApp(`/router/${routerId}/users`);
  await press('Resume');
  await see('10 ok');
  expect(madeCodes(router)).toHaveLength(10);
});

test('a resumed batch leaves out a card that was used meanwhile', async () => {
  const { router, routerId, release } = await stuckAtFourth();
  await screen.unmount();
  release();
  const [used] = madeCodes(router);
  router.customers.login(used);
  await launchApp(`/router/${routerId}/users`);
  await press('Resume');
  await see('Left out, as used or no longer in stock: 1');
  expect((await share()).message.split('\n').sort()).toEqual(madeCodes(router).slice(1).sort());
  await press('Print');
  await see(/^9 vouchers/);
});

test("a batch takes the limits of its plan's cards, and asks once whether it too has no password", async () => {
  const card = { 'limit-uptime': '3h', 'limit-bytes-out': '1048576' };
  const prepare = ({ router }) => (
    addMikhmonPlan(router),
    addCards(router, 3, { ...card, password: undefined })
  );
  const { router } = await openRouter('user/new', { site: 'empty', prepare });
  await createTen();
  await press('No password');
  await see('10 ok');
  expect((await share()).message.split('\n').sort()).toEqual(madeCodes(router).sort());
  const [name] = madeCodes(router);
  expect([router.find(USERS, name), router.customers.login({ name, password: '' })]).toMatchObject([
    card,
    { ok: true },
  ]);
});

test.each(VIAS)('where codes have no password, an empty Password means none, over %s', async (via) => {
  const prepare = ({ router }) => {
    addMikhmonPlan(router);
    addCards(router, 1, { password: undefined });
    router.add(USERS, { name: 'amina', password: 'secret' });
  };
  const { router } = await openRouter('users', { site: 'empty', via, prepare });
  await press('Add');
  await fill({ Name: 'guest' });
  await press('Create');
  await press('No password');
  await press(/^amina/);
  await see(/^Leave it empty for no password/);
  await fill({ Password: '' });
  await press('Save');
  await seeNo('Edit user');
  for (const name of ['guest', 'amina']) expect(router.customers.login({ name, password: '' }).ok).toBe(true);
});

test('a cancelled batch can be given up', async () => {
  const { router, routerId, release } = await stuckAtFourth();
  await press('Cancel');
  release();
  await see('6 not sent');
  await screen.unmount();
  await launchApp(`/router/${routerId}/users`);
  await press('Give up');
  await see('Give up the missing codes?');
  await press('Give up');
  await seeNo(/unfinished|Checking the batch/);
  expect(madeCodes(router)).toHaveLength(4);
});

test('a masked password is never written back, and the form can delete its user', async () => {
  const { router } = await openRouter('users', { policies: ['read', 'write', 'api', 'rest-api'] });
  await press(/^staff/);
  await fill({ Name: 'clerk' });
  await press('Save');
  await press(/^clerk/);
  expect(router.find(USERS, 'clerk').password).toBe('counter-42');
  await see('Check this code');
  await press('Delete');
  await see('Delete 1 user?');
  await press('Delete');
  await seeNo('Edit user');
  expect(router.find(USERS, 'clerk')).toBeUndefined();
});

async function editUser(row, prepare, via) {
  const site = await openRouter('users', {
    via,
    site: 'empty',
    prepare(simulator) {
      prepare?.(simulator);
      simulator.router.add(USERS, row);
    },
  });
  await press(new RegExp(`^${row.name}`));
  await screen.findByLabelText('Data limit');
  return site;
}

test.each(VIAS)(
  'an emptied password becomes the name, and a download limit can be changed, over %s',
  async (via) => {
    const amina = { name: 'amina', password: 'secret', 'limit-bytes-out': '1048576' };
    const { router } = await editUser(amina, undefined, via);
    expect(screen.getByLabelText('Download limit').props.value).toBe('1 MB');
    expect(screen.queryByLabelText('Upload limit')).toBeNull();
    expect(screen.queryByRole('button', { name: 'Server' })).toBeNull();
    await fill({ Password: '', 'Download limit': '2 MB' });
    await press('Save');
    await see('0s used of 2.0 MiB down');
    expect(router.find(USERS, 'amina')).toMatchObject({ password: 'amina', 'limit-bytes-out': '2097152' });
  },
);

test('an ended voucher shows no mark as its limit, and leads to Renew', async () => {
  const comment = '2020-01-01 10:00:00 ended:10800s; vc:b1';
  await editUser({ name: 'k7m3p2', profile: 'Day', comment, 'limit-uptime': '1s' }, withDayPlan);
  expect(screen.queryByLabelText('Uptime limit')).toBeNull();
  expect(screen.getByLabelText('Comment').props.value).toBe('vc:b1');
  await screen.findByRole('button', { name: 'Add time' });
  await press('Renew');
  await see('This code has expired.');
  await screen.findByRole('button', { name: 'Close' });
});

test("a running voucher that would leave Mikhmon's plan is not said never to expire", async () => {
  const running = { name: 'k7m3p2', profile: 'Day', comment: '2037-01-01 10:00:00' };
  await editUser(running, ({ router }) => addMikhmonPlan(router));
  await choose('Profile', 'default');
  await see('The router would not end it');
  expect(screen.queryByText('This user would never expire')).toBeNull();
});

test.each(VIAS)('a batch takes the chosen server, and a trimmed password, over %s', async (via) => {
  const prepare = ({ router }) => router.add('/ip/hotspot', { name: 'hotspot2', interface: 'ether1' });
  const { router } = await openRouter('user/new', { via, prepare });
  await press('Batch');
  await choose('Server', 'hotspot2');
  await toggle('Separate password');
  await fill({ Password: 'wifi ' });
  await createTen();
  await see('10 ok');
  expect(router.rows(USERS, { server: 'hotspot2', password: 'wifi' })).toHaveLength(10);
});
