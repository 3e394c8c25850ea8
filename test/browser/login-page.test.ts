import axe from 'axe-core';
import { OTHER_QUIRKS } from '@simulator/core';
import { ACTIVE, PROFILES, SERVER_PROFILES, USERS } from '@simulator/core/paths';
import { startBrowserApp } from '@test/support/browser';
import { addAndOpenRouter, button, openTab, press } from '@test/support/journeys';
import { serverProfile, shopWithHotspot } from '@test/support/login-page';
import { sampleLogo } from '@test/support/sample-vouchers';
import { addDayPlan, codesOn, SHOP_PLAN } from '@test/support/selling';
import { simulate } from '@test/support/simulators';
import { loginLink } from '@/hotspot/printing/login-link';
import { onLoginScript } from '@/hotspot/scripts/on-login';

let app;
beforeAll(async () => void (app = await startBrowserApp()));
afterAll(() => app.close());

const addressOf = ({ host, ports }) => `http://${host}:${ports.hotspot}`;
const see = (page, text) => page.getByText(text, { exact: true }).first().waitFor();
const online = (router) => router.rows(ACTIVE).map((row) => `${row.user} ${row['login-by']}`);

/** A phone's sign-in window, where storage and new windows fail. */
async function customer(simulator, link = `${addressOf(simulator)}/`) {
  const visit = await app.open({ path: 'about:blank' });
  await visit.page.addInitScript(() => {
    for (const name of ['localStorage', 'sessionStorage', 'indexedDB', 'open'])
      Object.defineProperty(window, name, { value: undefined });
  });
  await visit.page.goto(link);
  return visit;
}

async function logIn(page, code, password) {
  await page.locator('[name=username]').fill(code);
  if (password) {
    await press(page, 'I also have a password');
    await page.getByLabel('Password').fill(password);
  }
  await page.locator('[name=connect]').click();
}

test.each([
  ['6.49', 'api'],
  ['7.24', 'http'],
])('on %s, a customer types a sold code with a capital and gets online', async (version, via) => {
  const simulator = await simulate({ site: 'empty', version });
  const { router } = simulator;
  router.set(SERVER_PROFILES, 'hsprof1', { 'login-by': 'cookie,http-chap' });
  addDayPlan(router, { validity: 0 });
  const { page, errors } = await app.open();
  await addAndOpenRouter(page, simulator, { via });
  await openTab(page, 'More');
  await press(page, 'Login page');
  await press(page, 'Publish');
  await see(page, 'Customers see this page');
  await press(page, 'Back');
  await openTab(page, 'Dashboard');
  await page.getByRole('button', { name: /^Sell/ }).first().click();
  await page.getByRole('button', { name: /^Sell Day/ }).click();
  await page.getByRole('img', { name: /^QR code/ }).waitFor();
  const [code] = codesOn(router);
  await see(page, code);

  const guest = await customer(simulator);
  await see(guest.page, 'Prices');
  const typed = code.replace(/[a-z]/, (letter) => letter.toUpperCase());
  await logIn(guest.page, `${typed} `);
  await see(guest.page, 'You are online');
  expect(await guest.page.locator('#figures p').allTextContents()).toEqual(['Time left3h', 'Data left1 GiB']);
  expect(online(router)).toEqual([`${code} http-chap`]);
  expect(guest.foreignRequests.filter((address) => !address.startsWith(addressOf(simulator)))).toEqual([]);
  expect([...errors, ...guest.errors]).toEqual([]);

  await press(page, 'Back');
  await press(page, 'Back');
  await openTab(page, 'More');
  await press(page, 'Login page');
  await press(page, 'Bring back the old page');
  await see(page, 'Customers do not see this page yet');
  expect(serverProfile(router)).toMatchObject({
    'html-directory': 'hotspot',
    'login-by': 'cookie,http-chap',
  });
});

describe.each([
  ['http-chap', { version: '6.49' }],
  ['http-chap', { quirks: OTHER_QUIRKS, flash: true }],
  ['http-pap', {}],
])('by %s', (method, options) => {
  async function published(shop) {
    const site = await shopWithHotspot('api', { ...options, shop });
    await site.publish();
    site.router.set(SERVER_PROFILES, 'hsprof1', { 'login-by': method });
    return site;
  }

  test('every kind of code logs in, however it is typed', async () => {
    const { simulator, router } = await published();
    const { page, errors } = await customer(simulator);
    for (const [name, password, ...typed] of [
      ['k7m3p2', 'k7m3p2', ' K7M 3P2'],
      ['AbC9', 'AbC9', 'AbC9'],
      ['xYz4', 'xYz4', 'XYz4'],
      ['bare5', '', 'Bare5'],
      ['4821', '4821', '٤٨٢١'],
      ['member one', 'Pä ss&=+', 'Member one', 'Pä ss&=+'],
    ]) {
      router.add(USERS, { name, password });
      // The page has lain open for longer than its challenge lasts.
      router.clock.advance('2h');
      await logIn(page, ...typed);
      await see(page, 'You are online');
      expect(online(router)).toEqual([`${name} ${method}`]);
      expect(await page.locator('#figures p').allTextContents()).toEqual(['Time online0m', 'Data used0 MiB']);
      await page.getByRole('link', { name: 'Log out' }).click();
      await page.getByRole('link', { name: 'Log in' }).click();
      await button(page, 'I also have a password').waitFor();
    }
    expect(errors).toEqual([]);
  });

  test('a QR link logs in', async () => {
    const { simulator, router } = await published();
    const card = { code: 'k7m3p2', password: 'a&b=c #1' };
    router.add(USERS, { name: card.code, password: card.password });
    await see((await customer(simulator, loginLink(addressOf(simulator), card))).page, 'You are online');
    expect(online(router)).toEqual([`k7m3p2 ${method}`]);
  });

  test('each refusal is put in plain words, and the code stays in its box', async () => {
    const { simulator, router } = await published();
    const { page } = await customer(simulator);
    const refusals = {
      spent: [{ 'limit-uptime': '1h', uptime: '1h' }, 'time is up'],
      drained: [{ 'limit-bytes-total': '9', 'bytes-in': '9', 'bytes-out': '0' }, 'data is used up'],
      locked: [{ 'mac-address': '02:00:00:00:00:09' }, 'belongs to another device'],
      shared: [{}, 'in use on another device'],
      mistyped: [{ name: 'other' }, 'wrong or has ended'],
    };
    for (const [name, [fields]] of Object.entries(refusals))
      router.add(USERS, { name, password: name, ...fields });
    router.customers.login({ name: 'shared', method });
    for (const [name, [, words]] of Object.entries(refusals)) {
      await logIn(page, name.toUpperCase());
      await page.getByRole('alert').getByText(words).waitFor();
      expect(await page.locator('[name=username]').inputValue()).toBe(name.toUpperCase());
    }
    simulator.faults.linkDown();
    await logIn(page, 'any');
    await page.getByRole('alert').getByText('did not answer').waitFor();
  });

  test("the shop's and the visitor's text stay text", async () => {
    const text = `<i id=x>$(mac)$(if a)'"\\</script>`;
    const { simulator, router, publish } = await published({ hotspotName: text, whereToBuy: text });
    router.add(PROFILES, { name: text, 'on-login': onLoginScript(SHOP_PLAN) });
    await publish();
    router.add(USERS, { name: text, disabled: 'yes' });
    const { page, errors } = await customer(
      simulator,
      loginLink(addressOf(simulator), { code: text, password: '' }),
    );
    expect(await page.getByText(text, { exact: true }).count()).toBe(3);
    expect(await page.getByRole('alert').textContent()).not.toBe('');
    expect(await page.locator('[name=username]').inputValue()).toBe(text);
    expect([await page.locator('#x').count(), errors]).toEqual([0, []]);
  });
});

test('in Arabic the page runs right to left, fits a small phone and passes axe', async () => {
  const logo = `data:image/png;base64,${sampleLogo().toString('base64')}`;
  const { simulator, publish } = await shopWithHotspot('rest', {
    shop: { language: 'ar', logo, colour: 'yellow' },
  });
  await publish();
  const { page } = await customer(simulator);
  await logIn(page, 'none');
  await page.getByRole('alert').getByText('الرمز خاطئ').waitFor();
  await page.evaluate(axe.source);
  const found = await page.evaluate(async () => ({
    direction: getComputedStyle(document.body).direction,
    width: document.documentElement.scrollWidth,
    logo: document.images[0].naturalWidth,
    violations: (await window.axe.run()).violations.map(({ id }) => id),
  }));
  expect(found).toEqual({ direction: 'rtl', width: 360, logo: 96, violations: [] });
});
