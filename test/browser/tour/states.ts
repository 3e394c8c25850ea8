import { addRouter, openTab, press, routerCard } from '@test/support/journeys';
import { holdReply, openFromMore } from './steps';

export async function emptySite({ page, openSite, stop }) {
  await openSite({ site: 'empty' });
  await stop('empty-dashboard', 'Receive');
  await press(page, 'Sell');
  await stop('empty-sell', 'No plans to sell yet');
  await press(page, 'Back');
  await openTab(page, 'Users');
  await stop('empty-users', 'No users yet');
  await openTab(page, 'Active');
  await stop('empty-active', 'Nobody is online');
  await openFromMore(page, 'Batches');
  await stop('empty-batches', 'No batches yet');
  await press(page, 'Back');
  await press(page, 'Sales');
  await stop('empty-sales', 'No sales in this period');
}

export async function readOnly({ page, openSite, stop }) {
  await openSite({ site: 'demo', policies: ['read', 'api', 'rest-api'] });
  await press(page, 'Sell');
  await stop('read-only-sell', 'Read-only account');
  await press(page, 'Back');
  await openTab(page, 'Users');
  await stop('read-only-users', /^\d+ users$/);
}

export async function trouble({ page, simulate, stop }) {
  const simulator = await simulate({ site: 'small' });
  const { faults } = simulator;
  await addRouter(page, simulator, { name: 'Roof', password: 'wrong' });
  await routerCard(page, 'Roof').click();
  await stop('wrong-password', 'Wrong username or password');
  await press(page, 'Routers');

  await addRouter(page, simulator);
  await routerCard(page).click();
  await page.getByText('Receive').first().waitFor();
  const release = holdReply(faults, { match: { menu: '/ip/hotspot/user' } });
  await openTab(page, 'Users');
  await stop('loading', 'Loading…');
  release();

  faults.add({ kind: 'refused', message: 'out of memory', match: { menu: '/log' }, times: Infinity });
  await openTab(page, 'Logs');
  await stop('refused', 'out of memory');

  await openTab(page, 'Dashboard');
  faults.linkDown();
  await stop('offline', 'Reconnect');

  // A browser refuses to open a database at an older version than the one that it holds.
  await page.goto(new URL('/favicon.svg', page.url()).href);
  await page.evaluate(
    () => new Promise((resolve) => (indexedDB.open('hotspot-monitor', 1000).onsuccess = resolve)),
  );
  await page.goto(new URL('/', page.url()).href);
  await stop('storage-error', 'Your saved data could not be read');
}

export async function demo({ page, stop }) {
  await press(page, 'Try the demo router');
  await stop('demo', /\d sales/);
}
