import { fill, openTab, press } from '@test/support/journeys';
import { FILTER, SPOIL } from '@test/support/setup-faults';
import { until } from '@test/support/until';
import { openFromMore, pressFirst } from './steps';

export async function routerSetup({ page, openSite, stop }) {
  const { router } = await openSite({ site: 'small', now: undefined });
  await openFromMore(page, 'Router set-up');
  await stop('setup-guests', 'Customers can reach your own devices');
  for (const chain of ['input', 'forward'])
    router.add(FILTER, { chain, action: 'drop', 'in-interface': 'bridge' });
  await press(page, 'Refresh');
  await stop('setup-well', 'No problem found');
  for (const spoil of Object.values(SPOIL)) spoil(router);
  await press(page, 'Refresh');
  await stop('setup-findings', 'The hotspot is switched off');
  await press(page, 'Back');
  await openTab(page, 'Dashboard');
  await stop('dashboard-finding', 'See all problems');

  await press(page, 'Fix');
  await press(page, 'Start the hotspot');
  await page.getByText('Customers can get online without a code').first().waitFor();
  await press(page, 'See all problems');
  await pressFirst(page, /^Fix$/);
  await stop('setup-fix', 'What changes on Harbour Café');
  await press(page, 'Show router commands');
  await stop('setup-fix-commands', 'Copy commands');
  await press(page, 'Block IPv6');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await page.getByText('Changes made by this app').scrollIntoViewIfNeeded();
  await stop('setup-changes', 'Changes made by this app');
  await pressFirst(page, /^Undo$/);
  await stop('setup-undo', /^Remove the app's rule/);
  await press(page, 'Cancel');

  router.set('/ip/hotspot', 'hotspot1', { invalid: 'true' });
  await press(page, 'Refresh');
  await press(page, 'How to fix it');
  await stop('setup-by-hand', 'Copy commands');
  await press(page, 'Close');
  await press(page, 'Back');

  await openFromMore(page, 'Test this router');
  await stop('router-test', 'Does the app suit this router?');
  await press(page, 'Start the test');
  await stop('router-test-ask', 'Test Harbour Café?');
  await press(page, 'Test now');
  await stop('router-test-result', 'No test failed');
}

export async function newHotspot({ page, openSite, stop }) {
  const { router } = await openSite({ site: 'factory', radio: 'wireless', now: undefined });
  await stop('new-dashboard', 'This router has no hotspot yet');
  await press(page, 'Set up hotspot');
  await stop('new-blocked', 'The router blocks its hotspot');
  await press(page, 'Fix');
  await press(page, 'Ask the router');
  await stop('new-button', 'Pull the plug or press the button now');
  await until(() => router.machine.modeChoices.pending);
  router.powerCut();
  await stop('new-questions', 'Your shop');
  await fill(page, { 'Shop name': 'Harbour Café', '3 hours': '20', '1 day': '50' });
  await press(page, 'Country');
  await stop('new-country', 'Afghanistan');
  await pressFirst(page, /^Tuvalu/);
  await press(page, 'Continue');
  await page.getByText('Block connection sharing').scrollIntoViewIfNeeded();
  await stop('new-network', /^Use 8 to 63/);
  await fill(page, { 'Password for your own Wi-Fi': 'mango roof' });
  await press(page, 'Continue');
  await stop('new-preview', 'What changes on Harbour Café');
  await press(page, 'Set up hotspot');
  await until(() => !router.phone.reaches(80));
  await stop('new-waiting', 'Waiting for the router');
  router.phone.key = 'mango roof';
  await stop('new-done', /^The router did not take/);
  await press(page, 'Sell');
  await stop('new-sell', '3 hours');
}
