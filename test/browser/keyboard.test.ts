import { startBrowserApp } from '@test/support/browser';
import { addAndOpenRouter, button, field, openTab, press } from '@test/support/journeys';
import { simulate } from '@test/support/simulators';

let app;
beforeAll(async () => void (app = await startBrowserApp()));
afterAll(() => app.close());

const hasFocus = (locator) => locator.and(locator.page().locator(':focus')).waitFor();

async function tabTo(page, locator) {
  for (let presses = 0; presses < 30; presses++) {
    await page.keyboard.press('Tab');
    if (await locator.evaluate((element) => element === document.activeElement)) return;
  }
  throw new Error(`Tab never reaches ${locator}`);
}

test('a router is added with the keyboard alone', async () => {
  const { host, ports, login } = await simulate();
  const { page, errors } = await app.open({ viewport: { width: 1280, height: 800 } });
  const { keyboard } = page;
  await tabTo(page, button(page, 'Add'));
  expect(await button(page, 'Add').evaluate((add) => getComputedStyle(add).outlineWidth)).toBe('3px');
  await keyboard.press('Enter');

  await tabTo(page, field(page, 'Name'));
  expect(await page.title()).toBe('New router · Hotspot Monitor');
  for (const text of ['Cafe', host, login.username, login.password, String(ports.http)]) {
    await keyboard.type(text);
    await keyboard.press('Tab');
  }
  await keyboard.press('Space');
  await page.getByRole('switch', { name: 'HTTPS', checked: false }).waitFor();
  await field(page, 'Password').press('Enter');
  await page.getByText('Connected', { exact: true }).waitFor();
  await tabTo(page, button(page, 'Save'));
  await keyboard.press('Enter');
  await page.getByText('Online').waitFor();
  expect(errors).toEqual([]);
});

test('sheets, pickers and screens hand the focus back, and Enter sends a form', async () => {
  const simulator = await simulate();
  const { page, errors } = await app.open({ viewport: { width: 1280, height: 800 } });
  const { keyboard } = page;
  await addAndOpenRouter(page, simulator);
  await openTab(page, 'Dashboard');
  await keyboard.press('ArrowDown');
  await keyboard.press('Space');
  await press(page, 'Add');
  await press(page, 'Back');
  await hasFocus(button(page, 'Add'));
  expect(await page.title()).toBe('Users · Cafe · Hotspot Monitor');
  await keyboard.press('Enter');

  await tabTo(page, button(page, 'Profile'));
  await keyboard.press('Space');
  await hasFocus(button(page, 'Close'));
  await keyboard.press('Escape');
  await hasFocus(button(page, 'Profile'));
  await keyboard.press('Enter');
  await tabTo(page, page.getByRole('menuitem', { name: '1h' }));
  await keyboard.press('ArrowUp');
  await keyboard.press('Space');
  await hasFocus(button(page, 'Profile'));

  await field(page, 'Name').fill('t100');
  await field(page, 'Uptime limit').fill('2h');
  await keyboard.press('Enter');
  await page.getByRole('button', { name: /^t100/ }).waitFor();
  expect(simulator.router.find('/ip/hotspot/user', 't100')).toMatchObject({
    profile: 'default',
    'limit-uptime': '2h',
  });

  await press(page, 'Select');
  await page.getByRole('checkbox', { name: /^t100/ }).press('Space');
  await page.getByText('1 selected').waitFor();
  expect(errors).toEqual([]);
});
