import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { USERS } from '@simulator/core/paths';
import { seedMikhmonSite } from '@simulator/sites/mikhmon';
import { startBrowserApp } from '@test/support/browser';
import { addAndOpenRouter, choose, fill, openTab, press, routerCard } from '@test/support/journeys';
import { salesOf } from '@test/support/plans';
import { printedPdf, scanQrCodes } from '@test/support/printed-pages';
import { simulate } from '@test/support/simulators';

let app;
beforeAll(async () => void (app = await startBrowserApp()));
afterAll(() => app.close());

const see = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor();
const open = (page, name) => page.getByRole('button', { name }).first().click();
const number = (value) => value.toLocaleString('en-US');

async function openFromMore(page, title) {
  await openTab(page, 'More');
  await open(page, new RegExp(`^${title}`));
}

async function createPlan(page) {
  await openFromMore(page, 'Profiles');
  await press(page, 'Add');
  await fill(page, { Name: 'Day', 'Selling price': 5000, Validity: '1d' });
  await press(page, 'Keep it as expired');
  await press(page, 'Save');
  await see(page, 'Valid for 1d');
  await press(page, 'Back');
}

test('a printed card logs a customer in, expires with the app closed, and counts as one sale', async () => {
  const simulator = await simulate({ site: 'empty', now: '2027-01-07 14:05:09' });
  const { router } = simulator;
  const { page, errors, foreignRequests } = await app.open();
  await addAndOpenRouter(page, simulator);
  await createPlan(page);

  await openFromMore(page, 'Batches');
  await press(page, 'New batch');
  await choose(page, 'Profile', 'Day');
  await fill(page, { Count: 6, Seller: 'Kiosk' });
  await press(page, 'Create');
  await see(page, '6 ok');
  await press(page, 'Print');
  await page.getByRole('group', { name: 'Preview' }).waitFor();
  const links = scanQrCodes(await printedPdf(page));
  expect(links).toHaveLength(6);
  expect(router.customers.loginByUrl(links[0])).toMatchObject({ ok: true });

  await page.goto('about:blank');
  router.clock.advance('1d5m');
  expect(router.rows('/ip/hotspot/active')).toEqual([]);
  expect(router.customers.loginByUrl(links[0])).toMatchObject({ ok: false });

  await page.goto(app.url);
  await routerCard(page).click();
  await page.getByLabel('Password', { exact: true }).fill(simulator.login.password);
  await press(page, 'Connect');
  await openTab(page, 'Users');
  await press(page, 'Expired');
  await see(page, '1 user');
  await see(page, new URL(links[0]).searchParams.get('username'));
  await openFromMore(page, 'Batches');
  await see(page, '5 unused · 0 in use · 1 expired');
  await see(page, '25,000 in stock · 5,000 taken');
  await press(page, 'Back');
  await openFromMore(page, 'Sales');
  await see(page, '1 sale');
  await see(page, '5,000');
  expect(salesOf(router)).toHaveLength(1);
  expect([errors, foreignRequests]).toEqual([[], []]);
}, 180_000);

test('a double click sells one voucher, whose QR code on the screen logs the customer in', async () => {
  const simulator = await simulate({ site: 'empty' });
  const { page, errors } = await app.open({ deviceScaleFactor: 2 });
  await addAndOpenRouter(page, simulator, { via: 'api' });
  await createPlan(page);
  await openTab(page, 'Dashboard');
  await press(page, 'Sell');
  await page.getByRole('button', { name: /^Sell Day/ }).dblclick();
  const { data, width, height } = PNG.sync.read(
    await page.getByRole('img', { name: /^QR code/ }).screenshot(),
  );
  const link = jsQR(data, width, height).data;
  expect(simulator.router.customers.loginByUrl(link)).toMatchObject({ ok: true });
  expect(simulator.router.rows(USERS, { profile: 'Day' })).toHaveLength(1);
  expect(errors).toEqual([]);
}, 120_000);

test('a Mikhmon site shows its true stock and totals without one write', async () => {
  const simulator = await simulate({ site: 'empty', version: '7.16', now: '2027-01-20 14:05:09' });
  const truth = seedMikhmonSite(simulator.router);
  const { page, errors } = await app.open();
  await addAndOpenRouter(page, simulator);

  await press(page, 'Sell');
  await see(page, 'Vouchers on 4 plans may not expire');
  await press(page, 'Back');
  await openFromMore(page, 'Batches');
  const prices = { 'Hour-3': 2000, 'Day-1': 4000, 'Week-1': 20_000, 'Month-30': 75_000 };
  for (const [plan, price] of Object.entries(prices)) {
    const unused = truth.unusedByProfile[plan];
    await see(page, `${number(unused)} unused, worth ${number(unused * price)}`);
  }
  const [comment, unused] = Object.entries(truth.unusedByBatch)[0];
  await fill(page, { Search: comment });
  await open(page, new RegExp(`${unused} unused ·`));
  await page.getByRole('button', { name: `Reprint ${unused} unused` }).waitFor();
  await press(page, 'Back');
  await press(page, 'Back');

  await openFromMore(page, 'Sales');
  const month = truth.sales.byMonth['2027-01'];
  await see(page, number(month.total));
  await see(page, `${number(month.count)} sales`);
  await see(page, `${truth.sales.unreadable} records cannot be read`);
  expect([simulator.router.journal.writes, errors]).toEqual([[], []]);
}, 180_000);
