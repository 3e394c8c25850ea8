import { readdirSync } from 'node:fs';
import { startBrowserApp } from '@test/support/browser';
import { fill, openTab, press } from '@test/support/journeys';

let app;
beforeAll(async () => void (app = await startBrowserApp()));
afterAll(() => app.close());

const TABS = ['Dashboard', 'Users', 'Active', 'Logs', 'More'];

/** The taps that open each of a router's screens from its Dashboard. */
const WAYS = {
  dashboard: [],
  users: ['Users'],
  active: ['Active'],
  logs: ['Logs'],
  more: ['More'],
  sell: ['Sell'],
  check: ['Check a code'],
  sales: [/^Takings/],
  'single-sales': [/^Takings/, /^[\d,]+ sales$/],
  'ticket/[saleId]': ['Sell', /^Sell 1-Day/],
  print: ['Sell', /^Sell 1-Day/, 'Print'],
  'user/new': ['Users', 'Add'],
  'user/[userId]': ['Users', /used of/],
  profiles: ['Users', 'Profiles'],
  'profile/new': ['Users', 'Profiles', 'Add'],
  'profile/[profileId]': ['Users', 'Profiles', /^1-Day/],
  till: ['More', 'Till'],
  counter: ['More', 'Counter mode'],
  batches: ['More', 'Batches'],
  'batch/[batchId]': ['More', 'Batches', /vouchers/],
  members: ['More', 'Members'],
  member: ['More', 'Members', /^Blue house/],
  'member-form': ['More', 'Members', 'Add'],
  'adopt-members': ['Members', 'More actions', 'Add existing logins'],
  'import-members': ['Members', 'More actions', 'Import members'],
  'speed-plans': ['Members', 'More actions', 'PPPoE plans'],
  sellers: ['More', 'Sellers'],
  'seller/[sellerId]': ['More', 'Sellers', /^kiosk/],
  site: ['More', 'Shop details'],
  devices: ['More', 'Devices'],
  expiry: ['More', 'Is expiry working?'],
  'login-page': ['More', 'Login page'],
  setup: ['More', 'Router set-up'],
  test: ['More', 'Test this router'],
  import: ['More', 'Import users'],
  'clear-sales': ['More', 'Clear old months'],
};

const tap = (page, name) =>
  page
    .getByRole(TABS.includes(name) ? 'tab' : 'button', { name, exact: true })
    .first()
    .click();

test("each of a router's screens is at most three taps from the Dashboard", async () => {
  const screens = readdirSync('src/app/router/[routerId]', { recursive: true })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => file.replaceAll('\\', '/').replace(/^\(tabs\)\/|\.tsx$/g, ''));
  // Only a router with no hotspot leads there, as its own test shows.
  expect([...Object.keys(WAYS), 'new-hotspot'].sort()).toEqual(screens.sort());

  const { page, errors } = await app.open({ path: '/router/demo/dashboard' });
  for (const [screen, taps] of Object.entries(WAYS)) {
    expect(taps.length).toBeLessThanOrEqual(3);
    for (const name of taps) await tap(page, name);
    await page.waitForURL(new RegExp(`/demo/${screen.replace(/\[.*\]/, '(?!new).+')}($|\\?)`));
    for (const name of taps) if (![...TABS, 'More actions'].includes(name)) await press(page, 'Back');
    await openTab(page, 'Dashboard');
  }
  expect(errors).toEqual([]);
});

test('a wide window keeps the tabs beside every screen, and they ask before a form is lost', async () => {
  const viewport = { width: 1280, height: 800 };
  const { page, errors } = await app.open({ path: '/router/demo/sales', viewport });
  const selected = (name) => page.getByRole('tab', { name, selected: true }).waitFor();
  await page.getByText('By seller').waitFor();
  await openTab(page, 'Users');
  await press(page, 'Add');
  await fill(page, { Name: 'half typed' });
  await selected('Users');

  await openTab(page, 'Logs');
  await press(page, 'Cancel');
  await selected('Users');
  await openTab(page, 'Logs');
  await press(page, 'Discard');
  await page.getByRole('switch', { name: 'Watch' }).waitFor();
  await selected('Logs');

  await openTab(page, 'More');
  await press(page, 'Settings');
  await page.getByText('Live updates').waitFor();
  expect(await page.getByRole('tab').count()).toBe(0);
  expect(errors).toEqual([]);
});
