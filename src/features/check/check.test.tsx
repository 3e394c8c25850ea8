import { PROFILES, SCHEDULER, USERS } from '@simulator/core/paths';
import { addPlan } from '@simulator/sites/foreign-plans';
import { shownToasts } from '@test/device/burnt';
import {
  choose,
  fill,
  launchApp,
  openRouter,
  press,
  saveRouterFor,
  screen,
  see,
  seeNo,
  simulate,
  storedData,
  VIAS,
  waitFor,
} from '@test/support/app';
import { kioskBatch, CODE, NEW_PHONE, OLD_PHONE } from '@test/support/complaints';
import { addVoucher, commentOf, routerWithPlan, salesOf } from '@test/support/plans';
import { addCards } from '@test/support/selling';
import { fireEvent } from '@testing-library/react-native';
import { put } from '@/storage/table';
import { batches } from '@/storage/tables/batches';
import { sightings } from '@/storage/tables/sightings';

const FINE = 'This code is fine.';

async function open(arrange, { terms, codes = [{ name: CODE }], ...options } = {}) {
  const router = routerWithPlan({ terms: { validity: 3600, ...terms } });
  arrange(router);
  async function prepare(_, routerId) {
    const batch = kioskBatch(codes, { routerId });
    await (await storedData()).save([put(batches, batch, batch)]);
  }
  return openRouter('check', { router, prepare, ...options });
}

async function check(Code, sentence) {
  await fill({ Code });
  await fireEvent(screen.getByLabelText('Code'), 'submitEditing');
  await see(sentence);
}

const login = (router, mac = OLD_PHONE, name = CODE) => router.customers.login({ name, mac }).ok;
const expire = (router) => (login(router), router.clock.advance('62m'));

async function submit(fix, values) {
  await press(fix);
  await fill(values);
  await press(fix);
}

test('an expired code tells its story as it is typed, and Renew counts one sale', async () => {
  const { router } = await open(expire, { via: 'api' });
  await fill({ Code: CODE });
  await see('This code has expired.');
  for (const text of [
    'b1',
    'Kiosk',
    /Jan 2, 2027/,
    /^Jan 7, 2027.*2:05/,
    /^Jan 7, 2027.*3:05/,
    OLD_PHONE,
    /logged in$/,
  ])
    await see(text);

  await submit('Renew', { 'Uptime limit': '3h' });
  await see(FINE);
  await see('Yes, no login since');
  expect([login(router), router.find(USERS, CODE)['limit-uptime'], salesOf(router).length]).toEqual([
    true,
    '3h',
    2,
  ]);
});

test('Add time asks for an amount, and adds it once although the link breaks', async () => {
  const { router, simulator } = await open((router) =>
    router.set(USERS, CODE, { 'limit-uptime': '1h', uptime: '1h' }),
  );
  await check(CODE, 'This code is out of time.');
  await submit('Add time', {});
  await see('Fill this in.');
  await press('30m');
  simulator.faults.add({ kind: 'lost-request', match: { menu: USERS, verb: 'set' } });
  await press('Add time');
  await see(/The link broke/);
  simulator.faults.add({ kind: 'lost-reply', match: { menu: USERS, verb: 'set' } });
  await press('Add time');
  await see(FINE);
  expect(router.find(USERS, CODE)['limit-uptime']).toBe('1h30m');
});

test('Add data revives a code that is out of data', async () => {
  const { router } = await open((router) =>
    router.set(USERS, CODE, { 'limit-bytes-total': '1048576', 'bytes-out': '1048576' }),
  );
  await check(CODE, 'This code is out of data.');
  await submit('Add data', { 'Data to add': '5 MB' });
  await see('5.0 MiB');
  expect(login(router)).toBe(true);
});

test("the new phone's MAC address leads to the tied code, and one tap frees it", async () => {
  const { router } = await open((router) => (login(router), login(router, NEW_PHONE)), {
    terms: { lockToDevice: true },
  });
  const stamped = commentOf(router, CODE);
  await check('06-00-5e-00-00-09', 'This code is tied to another device.');
  await press('Free from device');
  await see(FINE);
  expect([login(router, NEW_PHONE), commentOf(router, CODE)]).toEqual([true, stamped]);
});

test.each(VIAS)('the message after a fix follows the new verdict, over %s', async (via) => {
  const { router } = await open(expire, { via, terms: { lockToDevice: true } });
  await check(CODE, 'This code has expired.');
  await press('Free from device');
  await waitFor(() => expect(shownToasts).toEqual(['Freed. This code has expired.']));
  router.set(USERS, CODE, { 'mac-address': OLD_PHONE });
  await submit('Renew', { 'Uptime limit': '3h' });
  await waitFor(() => expect(shownToasts[1]).toBe('Renewed. This code is tied to another device.'));
  await press('Free from device');
  await waitFor(() => expect(shownToasts[2]).toBe('Freed. The customer can log in.'));
});

test('a wrong password in the log and a spent download limit are the verdict', async () => {
  await open((router) => {
    router.customers.login({ name: CODE, password: 'wrong' });
    addVoucher(router, 'capped', { 'limit-bytes-out': '1048576', 'bytes-out': '1048897' });
  });
  await check(CODE, 'The last try had the wrong password.');
  await check('capped', 'It has used all of its 1.0 MiB.');
  await submit('Add data', { 'Data to add': '5 MB' });
  await see(FINE);
  await see('Download left');
  await see('5.0 MiB');
});

describe("on Mikhmon's plan", () => {
  const PLAN = { name: 'Day', mode: 'ntfc', price: 3000, validity: '1d', rateLimit: '1M/1M', lock: true };
  function openUsedCard(cards) {
    const prepare = ({ router }) => {
      addPlan(router, PLAN, 'iso');
      addCards(router, cards, { 'limit-uptime': '3h', 'limit-bytes-total': '1073741824' });
      login(router, OLD_PHONE, 'card01');
    };
    return openRouter('check', { site: 'empty', prepare });
  }

  test("Renew gives the limits of the plan's cards, without a top-up", async () => {
    const { router } = await openUsedCard(12);
    await check('card01', 'This code is tied to another device.');
    await submit('Add data', { 'Data to add': '1 GB' });
    await see('2.0 GiB');
    await press('Renew');
    await screen.findByDisplayValue('3h');
    await press('Renew');
    await see('Yes, no login since');
    expect(router.find(USERS, 'card01')).toMatchObject({
      'limit-uptime': '3h',
      'limit-bytes-total': '1073741824',
    });
  });

  test('Renew asks where no card is left, and offers what the code had before a top-up', async () => {
    const { router } = await openUsedCard(1);
    await check('card01', 'This code is tied to another device.');
    await submit('Add data', { 'Data to add': '1 GB' });
    await see('2.0 GiB');
    await press('Renew');
    await press('3h online · 1.0 GiB');
    await press('Renew');
    await see('Yes, no login since');
    expect(router.find(USERS, 'card01')['limit-bytes-total']).toBe('1073741824');
  });

  test('Free from device takes the plan over with consent, and the next device takes the code', async () => {
    const { router } = await openUsedCard(1);
    await check('card01', 'This code is tied to another device.');
    await press('Free from device');
    await press('Take over the plan');
    await press(/^Replace/);
    await see(FINE);
    login(router, NEW_PHONE, 'card01');
    expect(router.find(USERS, 'card01')['mac-address']).toBe(NEW_PHONE);
  });
});

test("a link opens a fix's sheet", async () => {
  const router = routerWithPlan();
  login(router);
  await openRouter(`check?userId=${router.find(USERS, CODE)['.id']}&fix=addTime`, { router });
  await screen.findByLabelText('Time to add');
});

test('a code in use elsewhere is disconnected, disabled and enabled', async () => {
  const { router } = await open(
    (router) => (router.set(PROFILES, 'Day', { 'shared-users': '1' }), login(router)),
  );
  await check('K7M 3P2', 'This code is in use elsewhere.');
  await see(`Closest match: ${CODE}`);
  await submit('Disconnect', {});
  await see(FINE);
  await submit('Disable', {});
  await see('This code is disabled.');
  expect(login(router)).toBe(false);
  await press('Enable');
  await see(FINE);
  expect(login(router, NEW_PHONE)).toBe(true);
});

test('Change plan mends a missing profile', async () => {
  const { router } = await open((router) => router.remove(PROFILES, 'Day'));
  await check(CODE, "This code's profile is missing.");
  await submit('Change plan', {});
  await see('Choose a plan.');
  await choose('Plan', 'default');
  await press('Change plan');
  await see(FINE);
  expect(router.find(USERS, CODE).profile).toBe('default');
});

test('codes that the router lacks are explained, and near ones offered', async () => {
  const codes = [{ name: 'void44', voidedAt: 1 }, { name: 'lost44' }];
  await open(
    (router) => {
      for (const name of ['early4', 'w4x7ya', 'w4x7yc']) addVoucher(router, name);
      expire(router);
      login(router, NEW_PHONE, 'early4');
      router.remove(USERS, 'early4');
    },
    { terms: { onExpiry: 'remove' }, codes },
  );
  await check(CODE, 'This code was removed after it expired.');
  await check('early4', 'This code was removed before its validity ended.');
  await check('void44', 'This code was voided.');
  await check('LOST44', 'This code was removed from the router.');
  await check('4X7', 'Which one is it?');
  await check('w4x7ye', 'This code never existed, or it is mistyped.');
  await press(/^w4x7yc/);
  await see(FINE);
  await seeNo('w4x7ya');
});

test('overdue, never-stamped and damaged codes are flagged, and so is a restart', async () => {
  await open((router) => {
    router.remove(SCHEDULER, 'monitor');
    addVoucher(router, 'never', { uptime: '2h' });
    addVoucher(router, 'damaged', { comment: 'jan/02/mar/  14:05:0' });
    expire(router);
    router.powerCut();
  });
  await check(CODE, 'This code has expired, but the router still lets it in.');
  await check('never', 'Used, but it has no expiry');
  await see(/Counters may have been lost/);
  await check('damaged', 'Its expiry date is damaged');
});

test('a code that was seen online is flagged, although a power cut left no trace of it', async () => {
  const router = routerWithPlan({ terms: { recordsSales: false } });
  router.customers.login(CODE);
  router.clock.advance('2h');
  const { routerId } = await openRouter('active', { router });
  await see(CODE);
  await waitFor(async () => expect((await storedData()).list(sightings)).toHaveLength(1));
  await screen.unmount();

  router.customers.logout(CODE);
  router.powerCut();
  router.set(USERS, CODE, { comment: 'vc:b1', uptime: '0s' });
  await launchApp(`/router/${routerId}/check`);
  await check(CODE, 'Used, but it has no expiry');
  await see(/Counters may have been lost/);
  await screen.unmount();

  await launchApp(`/router/${routerId}/users`);
  await see('Used, no expiry');
  await press('Unused');
  await waitFor(() => expect(screen.queryByText(CODE)).toBeNull());
});

test('a link opens one user, and a read-only account cannot change it', async () => {
  const simulator = await simulate({ router: routerWithPlan() });
  simulator.router.setAccount({ name: 'viewer', password: 'look', policies: ['read', 'api', 'rest-api'] });
  const id = addVoucher(simulator.router, 'off', { disabled: 'true' });
  const routerId = await saveRouterFor(simulator, { username: 'viewer', password: 'look' });
  await launchApp(`/router/${routerId}/check?userId=${id}`);
  await see('This code is disabled.');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Enable' })).toBeDisabled());
  expect(screen.getByRole('button', { name: 'Change plan' })).toBeDisabled();
});

test('a router with only the basic menus gives verdicts and shows no error', async () => {
  const prepare = ({ router }) => router.add(USERS, { name: 'ko5b2l', profile: 'default' });
  await openRouter('check', { site: 'empty', bare: true, prepare });
  await check('K0S8Z1', FINE);
  await check('nothing', 'This code never existed, or it is mistyped.');
  expect(screen.queryAllByRole('alert')).toEqual([]);
});
