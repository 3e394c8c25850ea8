import { readFile } from 'node:fs/promises';
import { acceptanceChecks, SETUPS } from '@test/acceptance/checks';
import { startBrowserApp } from '@test/support/browser';
import { button, choose, fill, openTab, press } from '@test/support/journeys';

let app;
let visit;
beforeAll(async () => (app = await startBrowserApp()));
afterAll(() => app.close());

afterEach(async () => {
  await visit.page.context().close();
  expect([...visit.errors, ...visit.foreignRequests]).toEqual([]);
});

async function until(check) {
  for (const deadline = Date.now() + 30_000; ; await visit.page.waitForTimeout(100)) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
    }
  }
}

/** A headless browser has nowhere to show a notification, so this notes each one. */
function noteNotifications() {
  globalThis.shown = [];
  globalThis.Notification = class {
    static permission = 'granted';
    static requestPermission = async () => 'granted';
    constructor(title, { body }) {
      globalThis.shown.push(body);
    }
  };
}

const asHex = (rgb) =>
  `#${Buffer.from(rgb.match(/\d+/g).slice(0, 3).map(Number)).toString('hex').toUpperCase()}`;

async function start() {
  visit = await app.open();
  const { page } = visit;
  await page.evaluate(noteNotifications);
  const visible = (text) => page.getByText(text, { exact: true }).filter({ visible: true }).first();
  return {
    until,
    press: (name) => press(page, name),
    fill: (values) => fill(page, values),
    choose: (name, option) => choose(page, name, option),
    openTab: (name) => openTab(page, name),
    see: (text) => visible(text).waitFor(),
    seeNo: (text) => visible(text).waitFor({ state: 'hidden' }),
    seeButton: (name) => button(page, name).waitFor(),
    async setSwitch(name, checked) {
      const control = page.getByRole('switch', { name, exact: true });
      if ((await control.isChecked()) !== checked) await control.click();
      await page.getByRole('switch', { name, exact: true, checked }).waitFor();
    },
    valueOf: (role, name) => page.getByRole(role, { name }).getAttribute('aria-valuenow'),
    nameOf: (role, name) => page.getByRole(role, { name }).getAttribute('aria-label'),
    colorOf: async (text) => asHex(await visible(text).evaluate((node) => getComputedStyle(node).color)),
    async sharedBy(name) {
      const [download] = await Promise.all([page.waitForEvent('download'), press(page, name)]);
      return readFile(await download.path(), 'utf8');
    },
    notifications: () => page.evaluate(() => globalThis.shown),
    keptOnDevice: async () => JSON.stringify(await page.context().storageState({ indexedDB: true })),
  };
}

// A browser is slow, so it runs one set-up. The phone's screens run them all.
acceptanceChecks(SETUPS.rest, start);
