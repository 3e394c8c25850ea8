import { fill, openTab, press } from '@test/support/journeys';
import { sampleLogo } from '@test/support/sample-vouchers';
import { chooseCurrency, chooseFile, openFromMore, pressFirst } from './steps';

export async function loginPage({ page, openSite, stop }) {
  const { router } = await openSite({ site: 'demo' });
  router.set('/ip/hotspot/profile', 'hsprof1', { 'login-by': 'cookie,http-chap' });
  router.add('/ip/hotspot/user/profile', {
    name: 'Day',
    'on-login': ':put (",,3000,,,noexp,Disable,time=10800,")',
  });
  await chooseCurrency(page);
  await openFromMore(page, 'Login page');
  await stop('login-page', 'Customers do not see this page yet');
  await press(page, 'Shop details');
  await chooseFile(page, 'Choose a logo', 'logo.png', sampleLogo());
  await page.getByText('Remove logo').waitFor();
  await fill(page, {
    'Wi-Fi name': 'Harbour Wi-Fi',
    'Your own line': 'Need help? Ask at the counter.',
    'Where to buy': 'At the counter, 7 to 22.',
  });
  await press(page, 'Teal');
  await stop('login-page-details', 'Shown under the prices.');
  await press(page, 'Save');
  await press(page, 'Publish');
  await stop('login-page-published', 'Customers see this page');
  await press(page, 'Back');

  await openFromMore(page, 'Profiles');
  await pressFirst(page, /^Day/);
  await fill(page, { 'Selling price': 7000 });
  await press(page, 'Green');
  await stop('plan-colour', /^On its cards/);
  await press(page, 'Save');
  await press(page, 'Replace and save');
  await stop('login-page-old-prices', 'The login page shows old prices');
  await press(page, 'Back');
  await openTab(page, 'Dashboard');
  await pressFirst(page, /^Sell/);
  await stop('sell-coloured', '1-Week');
  await pressFirst(page, /^Sell Day/);
  await stop('ticket-coloured', 'Wi-Fi: Harbour Wi-Fi');
}
