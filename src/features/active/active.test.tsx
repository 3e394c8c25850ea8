import { fireEvent } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { ACTIVE } from '@simulator/core/paths';
import { shownToasts } from '@test/device/burnt';
import {
  fill,
  openRouter,
  press,
  saveSettings,
  screen,
  see,
  seeNo,
  waitFor,
  within,
} from '@test/support/app';

/** The list reuses its rows, so their order on screen is in their positions and not in the tree. */
const topOf = (view) => StyleSheet.flatten(view.props.style)?.top ?? topOf(view.parent);
const order = () =>
  screen
    .getAllByRole('button', { name: /10\.5\.50\./ })
    .sort((one, other) => topOf(one) - topOf(other))
    .map((row) => within(row).getAllByText(/./)[0].children[0]);

async function disconnect(action, question = /^Device 02:00:00:00:00:17 is logged out of Cafe/) {
  await press(/^B482913/);
  await press(action);
  await see(question);
  await press(action);
}

test('a row shows the session and its device, then its speed, and stays in place when polled', async () => {
  const prepare = ({ router }) => {
    router.customers.login('staff');
    return saveSettings({ activePollSec: 3 });
  };
  const { router } = await openRouter('active', { prepare });
  for (const text of [
    '10.5.50.2',
    '02:00:00:00:00:17',
    '12m 30s',
    '20.0 MiB',
    '1.0 MiB',
    '47m left',
    'Galaxy-A14',
  ]) {
    await see(text);
  }
  expect(order()).toEqual(['staff', 'B482913']);
  await press('Heaviest');
  await waitFor(() => expect(order()).toEqual(['B482913', 'staff']));

  router.customers.use('staff', { download: 90e6 });
  await see(/^\d+\.\d Mbps$/);
  expect(order()).toEqual(['B482913', 'staff']);
  await press('Heaviest');
  await waitFor(() => expect(order()).toEqual(['staff', 'B482913']));
});

test('Search finds a session by its device', async () => {
  await openRouter('active', { prepare: ({ router }) => router.customers.login('staff') });
  await see('Galaxy-A14');
  await fill({ Search: 'galaxy' });
  await waitFor(() => expect(order()).toEqual(['B482913']));
  await fill({ Search: 'nobody' });
  await press('Clear the filter');
  await see('staff');
});

test.each([{ via: 'http' }, { via: 'api' }, { bare: true }])(
  'Disconnect ends the session with %j',
  async (options) => {
    const { router } = await openRouter('active', options);
    await disconnect('Disconnect');
    await see('Nobody is online');
    expect(router.rows(ACTIVE)).toEqual([]);
    await waitFor(() => expect(shownToasts).toEqual(['Disconnected']));
  },
);

test('Disable user also keeps the code from logging in again', async () => {
  const { router } = await openRouter('active');
  await disconnect('Disable user', /^Every device that uses this code is logged out of Cafe/);
  await see('Nobody is online');
  expect(router.customers.login('B482913').ok).toBe(false);
});

test('a refused disconnect shows the reason, and the session stays', async () => {
  const { simulator, router } = await openRouter('active');
  simulator.faults.add({
    kind: 'refused',
    message: 'failure: busy',
    match: { menu: ACTIVE, verb: 'remove' },
    times: 2,
  });
  await disconnect('Disconnect');
  await see('failure: busy');
  expect(router.rows(ACTIVE)).toHaveLength(1);
});

test('Cancel sends nothing, and returns to the details', async () => {
  const { router } = await openRouter('active');
  await press(/^B482913/);
  await press('Disconnect');
  await press('Cancel');
  await seeNo('Disconnect B482913?');
  await see('MAC address');
  expect(router.journal.writes).toEqual([]);
});

test('a read-only account cannot disconnect', async () => {
  await openRouter('active', { policies: ['read', 'api', 'rest-api'] });
  await press(/^B482913/);
  await see('Read-only account');
  expect(screen.getByRole('button', { name: 'Disconnect' })).toBeDisabled();
});

test("Disable user ends the session on the user's other device too", async () => {
  const { router } = await openRouter('active', {
    prepare(site) {
      site.router.set('/ip/hotspot/user/profile', '1h', { 'shared-users': '2' });
      site.router.customers.login({ name: 'B482913', mac: '02:00:5E:00:00:99' });
    },
  });
  expect(router.rows(ACTIVE)).toHaveLength(2);
  await fireEvent.press((await screen.findAllByRole('button', { name: /^B482913/ }))[0]);
  await press('Disable user');
  await see('Disable B482913?');
  await press('Disable user');
  await see('Nobody is online');
  expect(router.rows('/ip/hotspot/cookie', { user: 'B482913' })).toEqual([]);
});
