import axe from 'axe-core';
import { startBrowserApp } from '@test/support/browser';
import { CHAPTERS, walk } from './tour';
import { show } from './views';

let app;
beforeAll(async () => void (app = await startBrowserApp()));
afterAll(() => app.close());

/** Outside checks and voice control find these by name, so no screen may have two of one. */
const UNIQUE_NAMES =
  /^ *- (button|textbox|switch|tab) "(Add|Name|Host|Port|HTTPS|Username|Password|Test connection|Save|Dashboard|Users|Active|Logs|Batch|Count|Prefix|Code length|Profile|Create|Retry failed|Share|Search|Profiles|Shared users|Trust|Check a code|Code|Watch)"/gm;

async function axeFindings(page, only) {
  if (!(await page.evaluate('window.axe !== undefined'))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(
    (runOnly) =>
      window.axe.run({
        resultTypes: ['violations'],
        ...(runOnly ? { runOnly } : { rules: { 'label-content-name-mismatch': { enabled: true } } }),
      }),
    only,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes: [{ html, failureSummary }] }) => `${id}: ${html.slice(0, 120)} ${failureSummary}`);
}

/** Text and controls that run past the window's sides, other than in a strip that scrolls sideways. */
const overflowing = (page) =>
  page.evaluate(() => {
    const inStrip = (element) =>
      element && (getComputedStyle(element).overflowX === 'auto' || inStrip(element.parentElement));
    return [...document.querySelectorAll('[dir=auto], button, input')]
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return (left < -1 || right > innerWidth + 1) && !inStrip(element);
      })
      .map((element) => `overflow: ${element.textContent || element.ariaLabel}`);
  });

async function repeatedNames(page) {
  const sheet = page.getByRole('dialog');
  const tree = await ((await sheet.count()) > 0 ? sheet.last() : page.locator('#root')).ariaSnapshot();
  const names = [...tree.matchAll(UNIQUE_NAMES)].map(([, role, name]) => `${role} ${name}`);
  return names.filter((name, index) => names.indexOf(name) !== index).map((name) => `repeated: ${name}`);
}

test.each(Object.keys(CHAPTERS))(
  '%s: every stop is accessible in light and dark, and fits the window at any text size',
  async (chapter) => {
    const faults = [];
    const { errors } = await walk(app, chapter, async (page, stop) => {
      const note = (view, found) => faults.push(...found.map((fault) => `${stop}, ${view}: ${fault}`));
      note('phone', [
        ...(await axeFindings(page)),
        ...(await overflowing(page)),
        ...(await repeatedNames(page)),
      ]);
      await show(page, 'phone-dark');
      note('dark', await axeFindings(page, ['color-contrast']));
      await show(page, 'large-text');
      note('large text', await overflowing(page));
      await show(page, 'phone');
    });
    expect(faults).toEqual([]);
    expect(errors).toEqual([]);
  },
  240_000,
);
