import { USERS } from '@simulator/core/paths';
import { choose, fill, openTab, press } from '@test/support/journeys';
import { BUSY_SITE, chooseCurrency, holdReply, openFromMore, pressFirst } from './steps';

export async function dailyWork({ page, openSite, stop }) {
  const { router } = await openSite(BUSY_SITE);
  await openTab(page, 'More');
  await stop('more', 'Upkeep');
  await press(page, 'Shop details');
  await fill(page, { 'Hotspot name': 'Harbour Café' });
  await press(page, 'Currency');
  await fill(page, { Search: 'rup' });
  await stop('currency', 'IDR');
  await pressFirst(page, /IDR/);
  await stop('shop-details', 'Login address');
  await press(page, 'Save');

  await openTab(page, 'Dashboard');
  await page.getByRole('img', { name: /^Traffic chart of (?!1 )/ }).waitFor();
  await stop('dashboard', /\d sales/);
  await press(page, 'Sell');
  await stop('sell', 'Family-Month');
  await pressFirst(page, /^Sell 1-Day/);
  await stop('ticket', 'Sell another');
  await press(page, 'Sell another');
  await stop('sell-recent', 'Recent sales');
  await press(page, 'Back');

  await press(page, 'Check a code');
  await stop('check-start', 'Why does it not work?');
  await fill(page, { Code: 'zzzzzzzz' });
  await stop('check-unknown', 'This code never existed');
  await fill(page, { Code: 'kg' });
  await stop('check-matches', 'Which one is it?');
  await fill(page, { Code: router.rows(USERS, { uptime: '0s', profile: '1-Week' })[0].name });
  await stop('check-fine', 'This code is fine.');
  await fill(page, { Code: router.rows(USERS, { 'limit-uptime': '1s' })[0].name });
  await stop('check-expired', 'This code has expired.');
  await press(page, 'Renew');
  await stop('check-renew', /counts in the takings now/);
  await press(page, 'Close');
  await fill(page, { Code: router.rows('/ip/hotspot/active')[0].user });
  await stop('check-online', /^Online for/);
  await press(page, 'Add time');
  await stop('check-add-time', 'Time to add');
}

export async function lists({ page, openSite, stop }) {
  // Sessions have a speed only while time passes.
  await openSite({ ...BUSY_SITE, realTime: true });
  await openTab(page, 'Users');
  await stop('users', /^\d+ users$/);
  await press(page, 'Any profile');
  await stop('users-filter', 'Filter by profile');
  await press(page, 'Close');
  await press(page, 'More actions');
  await press(page, 'Remove expired vouchers');
  await stop('users-finished', /^Past their validity/);
  await press(page, 'Close');
  await fill(page, { Search: 'no such name' });
  await stop('users-no-match', 'Nothing matches');
  await press(page, 'Clear the filter');
  await press(page, 'Expired');
  await press(page, 'Select');
  await press(page, 'Select all');
  await stop('users-selected', /\d+ selected/);
  await press(page, 'More actions');
  await stop('users-actions', 'Export CSV');
  await press(page, 'Close');
  await press(page, 'Stop selecting');
  await pressFirst(page, /Until/);
  await stop('user-edit', 'Its validity has ended');
  await press(page, 'Back');

  await openTab(page, 'Active');
  await stop('active', /bps$/);
  await pressFirst(page, /10\.5\.50/);
  await stop('session', 'Check this code');
  await press(page, 'Close');
  await openTab(page, 'Logs');
  await stop('logs', /logged in/);
}

export async function vouchers({ page, openSite, stop }) {
  const { faults } = await openSite({ ...BUSY_SITE, version: '7.6' });
  await chooseCurrency(page);
  await openTab(page, 'Users');
  await press(page, 'Add');
  await choose(page, 'Profile', '1-Day');
  await stop('user-new', /Valid for/);
  await press(page, 'Batch');
  await fill(page, { Count: 24 });
  await stop('batch-new', 'Code length');

  faults.add({ kind: 'refused', message: 'not enough space', match: { verb: 'add' }, nth: 3 });
  const release = holdReply(faults, { match: { verb: 'add' }, nth: 9 });
  await press(page, 'Create');
  await stop('batch-progress', 'Creating vouchers');
  release();
  await stop('batch-partly-made', 'Retry failed');
  await press(page, 'Retry failed');
  await stop('batch-made', '24 ok');
  await press(page, 'Print');
  await stop('print-sheet', /cards to a page/);
  await press(page, '58 mm');
  await stop('print-receipt', 'Receipt printer');
  await pressFirst(page, /Receipt printer/);
  await stop('printer', 'Bluetooth');
  await press(page, 'Print dialog');
  await stop('printer-dialog', 'Use the print dialog');
  await press(page, 'Close');
  await press(page, 'Back');
  await press(page, 'Done');

  await openFromMore(page, 'Batches');
  await stop('batches', /taken$/);
  await pressFirst(page, /80 unused|kiosk/);
  await stop('batch', /^Reprint/);
}
