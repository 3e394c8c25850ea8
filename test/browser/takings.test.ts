import { readFile } from 'node:fs/promises';
import { startBrowserApp } from '../support/browser';
import { addAndOpenRouter, button, fill, openTab, press } from '../support/journeys';
import { simulate } from '../support/simulators';

let app;
beforeAll(async () => void (app = await startBrowserApp()));
afterAll(() => app.close());

test('a plan is created, and its first login is counted and exported', async () => {
  const simulator = await simulate({ site: 'empty', now: '2026-03-20 12:00:00' });
  const { router } = simulator;
  const { page, errors } = await app.open();
  await addAndOpenRouter(page, simulator);
  await openTab(page, 'More');
  await press(page, 'Profiles');
  await press(page, 'Add');
  await fill(page, {
    Name: 'Day',
    Download: '2M',
    'Selling price': '5,000',
    Validity: '1d',
  });
  await press(page, 'Save');
  await button(page, /^Day.*5,000.*Valid for 1d/).waitFor();

  router.add('/ip/hotspot/user', { name: 'k7m3p2', password: 'k7m3p2', profile: 'Day', comment: 'vc:b1' });
  router.customers.login('k7m3p2');
  await press(page, 'Back');
  await press(page, 'Sales');
  await page.getByRole('img', { name: /Best day: Mar 20 · 5,000/ }).waitFor();
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Export CSV')]);
  expect(await readFile(await download.path(), 'utf8')).toMatch(
    /"2026-03-20","12:00:\d\d","k7m3p2","Day","5000"/,
  );
  expect(errors).toEqual([]);
});
