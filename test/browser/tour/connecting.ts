import { fill, openTab, press, routerCard } from '@test/support/journeys';

export async function connecting({ page, simulate, stop }) {
  const { host, ports } = await simulate({ tls: 'factory', accounts: [{ name: 'admin', password: '' }] });
  await press(page, 'Add');
  await fill(page, { Name: 'Kiosk', Host: `${host}:${ports.api}`, Username: 'admin' });
  await stop('router-form-address', 'the app finds the safest way');
  await press(page, 'Save');
  await stop('clear-text-question', 'Connect without encryption?');
  await press(page, 'Connect');
  await routerCard(page, 'Kiosk').click();
  await stop('dashboard-clear-text', /^RouterOS/);

  await press(page, 'Secure this connection');
  await stop('secure', 'admin has no password');
  await press(page, 'Secure');
  await page.getByText('is not encrypted').waitFor({ state: 'detached' });
  await openTab(page, 'More');
  await press(page, /^Secure this connection/);
  await stop('secured', 'an account of its own');
  await press(page, 'Undo');
  await stop('secure-undo', 'goes back to the way');
  await press(page, 'Close');

  await press(page, /^Edit router/);
  await fill(page, { 'Address when away': `localhost:${ports.apiTls}` });
  await press(page, 'Test connection');
  await stop('away-address', 'leads to this router');
  await press(page, 'Save');
  await page.getByText(/^RouterOS/).waitFor();

  await page.reload();
  await stop('new-password', 'An administrator is needed');
  await press(page, 'Connect');
  await page.getByText(/^RouterOS/).waitFor();
}
