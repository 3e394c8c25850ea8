import { startBrowserApp } from '@test/support/browser';
import { button, choose } from '@test/support/journeys';

let app;
beforeAll(async () => void (app = await startBrowserApp()));
afterAll(() => app.close());

const documentLanguage = (page) =>
  page.evaluate(() => [document.documentElement.lang, document.documentElement.dir]);
const leftOf = async (locator) => (await locator.boundingBox()).x;

/** An element's visible characters from left to right, as they were drawn. */
const drawn = (locator) =>
  locator.evaluate(({ firstChild: text }) => {
    const range = document.createRange();
    const letters = text.data.split('').map((letter, at) => {
      range.setStart(text, at);
      range.setEnd(text, at + 1);
      const { x, y, width } = range.getBoundingClientRect();
      return { letter: width > 0 ? letter : '', x, y };
    });
    return letters
      .sort((a, b) => a.y - b.y || a.x - b.x)
      .map(({ letter }) => letter)
      .join('');
  });

test('an Arabic device gets a mirrored app that keeps dates in order, and can switch with no reload', async () => {
  const { page, errors } = await app.open({ locale: 'ar-EG', path: '/router/demo/sales' });
  await page.getByText('تواريخ أخرى').click();
  expect(await documentLanguage(page)).toEqual(['ar-EG', 'rtl']);
  const from = page.getByLabel('من', { exact: true });
  await from.fill('?');
  await from.press('Enter');
  expect(await drawn(page.getByText('2026-03-14'))).toContain('2026-03-14');
  expect(await leftOf(button(page, 'إغلاق'))).toBeLessThan(100);

  await page.goto(new URL('/settings', app.url).href);
  expect(await leftOf(button(page, 'رجوع'))).toBeGreaterThan(260);
  await choose(page, 'اللغة', 'English');
  expect(await leftOf(button(page, 'Back'))).toBeLessThan(100);
  expect(await documentLanguage(page)).toEqual(['en', 'ltr']);
  expect(errors).toEqual([]);
});

test('a language that cannot be fetched is reported and not saved', async () => {
  const { page } = await app.open({ path: '/settings' });
  await button(page, 'Language').waitFor();
  await page.route('**/*.js', (route) => route.abort());
  await choose(page, 'Language', 'Français');
  await page.getByText('Something went wrong').waitFor();
  expect(await page.getByText('Same as the device').isVisible()).toBe(true);

  await page.unrouteAll();
  await choose(page, 'Language', 'Français');
  await button(page, 'Langue').waitFor();
});
