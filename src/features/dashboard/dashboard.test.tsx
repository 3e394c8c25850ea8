import { act } from '@testing-library/react-native';
import { charts } from '@/storage/tables/charts';
import {
  openRouter,
  openTab,
  press,
  saveSettings,
  screen,
  see,
  seeNo,
  storedData,
  waitFor,
} from '@test/support/app';

const fast = { prepare: () => saveSettings({ dashboardPollSec: 2 }) };
const asked = (router, menu) => router.journal.requests.filter((request) => request.menu === menu);
const chart = (samples) =>
  screen.findByRole('img', { name: new RegExp(`^Traffic chart of ${samples} sample`) });

test.each(['http', 'api'])('over %s the resource is read first, and every reading shows', async (via) => {
  const { router } = await openRouter('dashboard', { via });
  for (const text of [
    'hAP ax^2',
    /^RouterOS 7\.24/,
    /MiB of 256\.0 MiB$/,
    '3d 4h 12m',
    '39 °C',
    '23.8 V',
    'Free disk',
  ]) {
    await see(text);
  }
  expect(screen.getByLabelText('CPU')).toHaveAccessibilityValue({ min: 0, max: 100 });
  await screen.findByRole('button', { name: /^1\s*Active users/ });
  await see(via === 'api' ? /^The plain API is not encrypted/ : /^Plain HTTP is not encrypted/);
  expect(router.journal.requests[0].menu).toBe('/system/resource');
});

test('on a minimal server the chart gains points, and what was refused is not asked again', async () => {
  const { simulator } = await openRouter('dashboard', { bare: true, ...fast });
  await chart(2);
  await screen.findByRole('button', { name: /^1\s*Active users/ });
  simulator.traffic.clear();
  await press('Refresh');
  await chart('[3-9]');
  expect(simulator.traffic.httpRequests.filter((line) => /health|active\/print/.test(line))).toEqual([]);
  expect(screen.queryByText('Temperature')).toBeNull();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('the picker charts another interface, and remembers it', async () => {
  const { router, routerId } = await openRouter('dashboard');
  await press('Interface: ether1');
  await press('wlan1', 'menuitem');
  await waitFor(() => expect(asked(router, '/interface').at(-1).args.interface).toBe('wlan1'));
  expect((await storedData()).get(charts, { routerId })).toEqual({ interfaceName: 'wlan1' });
});

test('an encrypted link gets no warning, and a read-only account is told', async () => {
  await openRouter('dashboard', { via: 'https', policies: ['read', 'api', 'rest-api'] });
  await see('Read-only account');
  expect(screen.queryByText(/not encrypted/)).toBeNull();
});

test('the count of active users leads to Active', async () => {
  await openRouter('dashboard');
  await press(/Active users/);
  await see('B482913');
});

test('Check a code opens its screen', async () => {
  await openRouter('dashboard');
  await press('Check a code');
  expect(await screen.findByLabelText('Code')).toBeOnTheScreen();
});

test('pulling down reads the router again, without waiting for the next poll', async () => {
  const { router } = await openRouter('dashboard', { prepare: () => saveSettings({ dashboardPollSec: 30 }) });
  await chart(1);
  router.journal.clear();
  const [scroller] = screen.container.queryAll(({ props }) => props.refreshControl !== undefined);
  await act(() => scroller.props.refreshControl.props.onRefresh());
  await chart(2);
  expect(asked(router, '/system/resource')).not.toEqual([]);
});

test('Reboot asks first, and names the router', async () => {
  const { router } = await openRouter('dashboard');
  const answer = async (choice) => {
    await press('More actions');
    await press('Reboot');
    await see('Reboot Cafe?');
    await press(choice);
    await seeNo('Reboot Cafe?');
  };
  await answer('Cancel');
  expect(asked(router, '/system')).toEqual([]);
  await answer('Reboot');
  await waitFor(() => expect(asked(router, '/system')).toMatchObject([{ verb: 'reboot' }]));
});

test('an account that may not reboot is told which policy it lacks, until the notice is closed', async () => {
  await openRouter('dashboard', { policies: ['read', 'write', 'api', 'rest-api'] });
  await press('More actions');
  await press('Reboot');
  await see('Reboot Cafe?');
  await press('Reboot');
  await seeNo('Reboot Cafe?');
  expect(await see(/the reboot policy/)).toBeOnTheScreen();
  await press('Close');
  await seeNo(/the reboot policy/);
});

test('traffic is not polled while another tab is in view', async () => {
  const { router } = await openRouter('dashboard', fast);
  await chart(1);
  await openTab('Logs');
  await see('router rebooted');
  router.journal.clear();
  router.log('script,info', 'a poll later');
  await see('a poll later');
  router.journal.clear();
  router.log('script,info', 'two polls later');
  await see('two polls later');
  expect(asked(router, '/interface')).toEqual([]);
});
