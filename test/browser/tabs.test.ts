import { USERS } from '@simulator/core/paths';
import { startBrowserApp } from '@test/support/browser';
import { addAndOpenRouter, button, fill, openTab, press, routerCard } from '@test/support/journeys';
import { simulate } from '@test/support/simulators';

let app;
beforeAll(async () => void (app = await startBrowserApp()));
afterAll(() => app.close());

async function openBatch(page) {
  await openTab(page, 'More');
  await page.getByRole('button', { name: /^Batches/ }).click();
  await page
    .getByRole('button', { name: /^default/ })
    .last()
    .click();
}

test('a second tab takes over, and the first comes back to all that it did', async () => {
  const simulator = await simulate({ site: 'empty' });
  const cards = () => simulator.router.rows(USERS, { profile: 'default' });
  const { page: older, errors } = await app.open();
  await older.evaluate(() => {
    navigator.storage.persist = async () => (window.askedToPersist = true);
  });
  await addAndOpenRouter(older, simulator);
  expect(await older.evaluate(() => window.askedToPersist)).toBe(true);
  await openTab(older, 'Users');
  await press(older, 'Add');
  await press(older, 'Batch');
  await fill(older, { Count: 5 });
  await press(older, 'Create');
  await older.getByText('5 ok').waitFor();
  expect(cards()).toHaveLength(5);

  const newer = await older.context().newPage();
  await newer.goto(app.url);
  await older.getByText('The app is open in another tab').waitFor();
  expect(await older.getByRole('button').allInnerTexts()).toEqual(['Use here']);
  await routerCard(newer).click();
  await fill(newer, { Password: simulator.login.password });
  await press(newer, 'Connect');
  await openBatch(newer);
  await press(newer, 'Void unused');
  await press(newer, 'Void');
  await newer.getByText('5 vouchers voided').waitFor();

  await press(older, 'Use here');
  await button(newer, 'Use here').waitFor();
  await routerCard(older).click();
  await openTab(older, 'More');
  await older.getByRole('button', { name: /^Batches/ }).click();
  await older.getByText(/5 removed/).waitFor();
  expect(await button(older, /Put back|Resume/).count()).toBe(0);
  expect([cards(), errors]).toEqual([[], []]);
}, 120_000);
