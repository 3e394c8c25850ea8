import { shareSheet } from '@test/device/react-native-share';
import { launchApp, openRouter, press, screen, see, waitFor } from '@test/support/app';

const throwaways = (router) =>
  ['/ip/hotspot/user', '/system/scheduler']
    .flatMap((menu) => router.rows(menu))
    .filter(({ name }) => /-test/i.test(name));

test('it asks first, and shares the report that it shows', async () => {
  const { router } = await openRouter('more', { via: 'api' });
  await press('Test this router');
  await press('Start the test');
  await see('Test Cafe?');
  expect(router.journal.writes).toEqual([]);
  await press('Test now');
  await see('No test failed');
  await see(/zeroLimit=absent/);
  await press('Share report');
  await waitFor(() => expect(JSON.stringify(shareSheet.shared)).toContain('zeroLimit=absent'));
  expect(throwaways(router)).toEqual([]);
});

test('what a cut link leaves is removed when the router is next opened', async () => {
  const { simulator, router, routerId } = await openRouter('test');
  simulator.faults.add({ kind: 'meanwhile', match: { verb: 'run' }, run: () => simulator.faults.linkDown() });
  await press('Start the test');
  await press('Test now');
  await see('Router offline');
  await screen.unmount();
  expect(throwaways(router)).not.toEqual([]);
  simulator.faults.clear();
  await launchApp(`/router/${routerId}/dashboard`);
  await waitFor(() => expect(throwaways(router)).toEqual([]));
});
