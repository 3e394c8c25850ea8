import { readFile } from 'node:fs/promises';
import { PROFILES } from '@simulator/core/paths';
import { PASSPHRASE } from '@test/support/backups';
import { startBrowserApp } from '@test/support/browser';
import { addAndOpenRouter, button, choose, fill, openTab, press, routerCard } from '@test/support/journeys';
import { DAY_PLAN, salesOf } from '@test/support/plans';
import { printedPdf, scanQrCodes } from '@test/support/printed-pages';
import { simulate } from '@test/support/simulators';
import { onLoginScript } from '@/hotspot/scripts/on-login';

let app;
beforeAll(async () => void (app = await startBrowserApp()));
afterAll(() => app.close());

async function printThreeCards(page) {
  await openTab(page, 'Users');
  await press(page, 'Add');
  await press(page, 'Batch');
  await fill(page, { Count: 3 });
  await choose(page, 'Profile', 'Day');
  await press(page, 'Create');
  await page.getByText('3 ok').waitFor();
  await press(page, 'Print');
  await page.getByRole('group', { name: 'Preview' }).waitFor();
  return scanQrCodes(await printedPdf(page));
}

async function backUp(page, { login }) {
  await page.goto(new URL('/backup', app.url).href);
  await press(page, 'Read Cafe');
  await fill(page, { Password: login.password });
  await press(page, 'Connect');
  await button(page, 'Read Cafe again').waitFor();
  await fill(page, { Passphrase: PASSPHRASE, 'Passphrase again': PASSPHRASE });
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Save backup')]);
  const buffer = await readFile(await download.path());
  return { name: download.suggestedFilename(), mimeType: 'application/octet-stream', buffer };
}

test('a card printed before the phone and the router were both lost logs a customer in', async () => {
  const simulator = await simulate({ site: 'empty' });
  const { router } = simulator;
  router.add(PROFILES, { name: 'Day', 'on-login': onLoginScript(DAY_PLAN) });
  const oldPhone = await app.open();
  await addAndOpenRouter(oldPhone.page, simulator);
  const [usedCard, card] = await printThreeCards(oldPhone.page);
  expect(router.customers.loginByUrl(usedCard)).toMatchObject({ ok: true });
  const file = await backUp(oldPhone.page, simulator);

  await oldPhone.page.close();
  router.wipe();
  expect(router.customers.loginByUrl(card)).toMatchObject({ ok: false });

  const { page, errors, foreignRequests } = await app.open();
  await press(page, 'Restore a backup');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Choose a file')]);
  await chooser.setFiles(file);
  await fill(page, { Passphrase: PASSPHRASE });
  await press(page, 'Open backup');
  await page.getByText('2, worth 10,000').waitFor();
  await page.getByText('1, worth 5,000').waitFor();
  await press(page, 'Restore on this device');
  await choose(page, 'Put Cafe on a router', 'Cafe');
  await fill(page, { Password: simulator.login.password });
  await press(page, 'Connect');
  await press(page, 'Put on the router');
  await page.getByText('3 users were put on Cafe').waitFor();

  for (const link of [card, usedCard]) expect(router.customers.loginByUrl(link)).toMatchObject({ ok: true });
  expect(salesOf(router)).toHaveLength(1);
  router.clock.advance('1d10m');
  expect(router.customers.loginByUrl(card)).toMatchObject({ ok: false });

  await press(page, 'Done');
  await press(page, 'Go to routers');
  await routerCard(page).click();
  await page.getByRole('tab', { name: 'Dashboard' }).waitFor();
  expect([...oldPhone.errors, ...errors, ...foreignRequests]).toEqual([]);
}, 120_000);
