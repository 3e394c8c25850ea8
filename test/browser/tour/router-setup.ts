import { openTab, press } from '@test/support/journeys';
import { SPOIL } from '@test/support/setup-faults';
import { openFromMore, pressFirst } from './steps';

export async function routerSetup({ page, openSite, stop }) {
  const { router } = await openSite({ site: 'small', now: undefined });
  await openFromMore(page, 'Router set-up');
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

  router.remove('/ip/hotspot', 'hotspot1');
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
