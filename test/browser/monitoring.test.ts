import { startBrowserApp } from '@test/support/browser';
import { addAndOpenRouter, openTab, press } from '@test/support/journeys';
import { simulate } from '@test/support/simulators';

let app;
beforeAll(async () => void (app = await startBrowserApp()));
afterAll(() => app.close());

test('an operator watches the Dashboard, disconnects a session and gets an alert', async () => {
  const simulator = await simulate();
  const { page, errors } = await app.open();
  await addAndOpenRouter(page, simulator);

  const chart = page.getByRole('img', { name: /^Traffic chart of [2-9] samples/ });
  await chart.waitFor();
  expect(await chart.locator('path[stroke-dasharray]').first().getAttribute('d')).toMatch(/^M.+C/);
  const uptime = await page.getByText('3d 4h 12m').boundingBox();
  const tabs = await page.getByRole('tablist').boundingBox();
  expect(uptime.y + uptime.height).toBeLessThan(tabs.y);

  await openTab(page, 'Active');
  await page.getByRole('button', { name: /^B482913/ }).click();
  await press(page, 'Disconnect');
  await page.getByText('Disconnect B482913?').waitFor();
  await press(page, 'Disconnect');
  await page.getByText('Nobody is online').waitFor();
  expect(simulator.router.rows('/ip/hotspot/active')).toEqual([]);

  await openTab(page, 'Logs');
  await page.getByText('logged out: admin reset').waitFor();
  await page.getByRole('switch', { name: 'Watch' }).click();
  await page.getByRole('switch', { name: 'Watch', checked: true }).waitFor();
  await openTab(page, 'More');
  simulator.router.log('script,error', 'disk is full');
  await page.getByText('Cafe: disk is full').waitFor();
  expect(errors).toEqual([]);
});
