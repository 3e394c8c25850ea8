import { fireEvent } from '@testing-library/react-native';
import { shownToasts } from '@test/device/burnt';
import { notifications } from '@test/device/expo-notifications';
import {
  fill,
  navigate,
  openRouter,
  openTab,
  press,
  saveSettings,
  screen,
  see,
  seeNo,
  toggle,
  waitFor,
} from '@test/support/app';

const ERROR = 'login failure for user root from 203.0.113.7 via ssh';
const fast = { prepare: () => saveSettings({ dashboardPollSec: 2 }) };

async function turnWatchOn() {
  await see(ERROR);
  await toggle('Watch');
  await waitFor(() => expect(screen.getByRole('switch', { name: 'Watch' })).toBeChecked());
}

test('the newest entry is first, and topics and Search narrow the list', async () => {
  await openRouter('logs');
  await see(ERROR);
  expect(screen.getAllByText(/^(router rebooted|login failure)/).map(({ children }) => children[0])).toEqual([
    ERROR,
    'router rebooted',
  ]);
  await press('error');
  await seeNo('router rebooted');
  await see(ERROR);
  await fill({ Search: 'rebooted' });
  await press('Clear the filter');
  await fill({ Search: 'REBOOTED' });
  await see('router rebooted');
  await seeNo(ERROR);
});

test("the app's own logins can be hidden", async () => {
  await openRouter('logs', { via: 'api' });
  await see(/^user admin logged in/);
  await press("Hide this app's logins");
  await seeNo(/^user admin logged in/);
  await see(ERROR);
});

test('new entries wait behind a button while the list is scrolled', async () => {
  const { router } = await openRouter('logs', fast);
  const size = { width: 360, height: 900 };
  let list = await see(ERROR);
  while (list.type !== 'RCTScrollView') list = list.parent;
  await fireEvent.scroll(list, {
    nativeEvent: { contentOffset: { x: 0, y: 40 }, contentSize: size, layoutMeasurement: size },
  });
  router.log('script,info', 'just now');
  await screen.findByRole('button', { name: 'Show new entries' });
  expect(screen.queryByText('just now')).toBeNull();
  await press('Show new entries');
  await see('just now');
});

test.each([{ via: 'api' }, { bare: true }])(
  'with %j Watch notifies on any screen, over one login',
  async (options) => {
    const { router } = await openRouter('logs', { ...options, ...fast });
    await turnWatchOn();
    await openTab('More');
    router.log('script,error', 'backup failed for B305518');
    await waitFor(() =>
      expect(notifications.shown).toEqual([{ title: 'Cafe', body: 'backup failed for •••' }]),
    );
    await navigate('/settings');
    router.log('script,error', 'disk is full');
    await waitFor(() => expect(notifications.shown).toHaveLength(2));
    expect(router.journal.logins).toHaveLength(1);
  },
);

test('without permission, alerts are toasts', async () => {
  notifications.allowed = false;
  const { router } = await openRouter('logs', fast);
  await turnWatchOn();
  router.log('script,error', 'disk is full');
  await waitFor(() => expect(shownToasts).toContain('Cafe: disk is full'));
  expect(notifications.shown).toEqual([]);
});
