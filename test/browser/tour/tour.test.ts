import { startBrowserApp } from '@test/support/browser';
import { axeFindings, brokenWords, overflowing, repeatedNames, underInsets } from './faults';
import { CHAPTERS, walk } from './tour';
import { show, VIEWS } from './views';

let app;
beforeAll(async () => void (app = await startBrowserApp()));
afterAll(() => app.close());

test('the checks notice planted faults', async () => {
  const { page } = await app.open();
  await page.getByText('No routers yet').waitFor();
  await page
    .locator('[role=main]')
    .evaluate((main) =>
      main.insertAdjacentHTML(
        'beforeend',
        '<button aria-label="Add" style="width: 500px; color: #eee; background: #fff">Other words</button>' +
          '<button style="width: 60px; white-space: nowrap"><div dir="auto" style="width: 90px">Wide</div></button>' +
          '<p style="width: 30px; overflow-wrap: anywhere">Dashboard</p>',
      ),
    );
  expect(await axeFindings(page)).toEqual([
    expect.stringMatching(/^color-contrast/),
    expect.stringMatching(/^label-content-name-mismatch/),
  ]);
  expect(await overflowing(page)).toEqual(['overflow: Other words', 'overflow: Wide']);
  expect(await brokenWords(page)).toEqual(['broken: Dashboard']);
  expect(await repeatedNames(page)).toEqual(['repeated: button Add']);
  expect(await underInsets(page, VIEWS.notch.insets)).toContain('under an inset: Settings');
  await page.close();
});

test.each(Object.keys(CHAPTERS))(
  '%s: every stop is accessible on a light phone and a dark laptop, and fits at 200% text, in French and around a notch',
  async (chapter) => {
    const faults = [];
    const { errors } = await walk(app, chapter, async (page, stop) => {
      const note = (view, found) => faults.push(...found.map((fault) => `${stop}, ${view}: ${fault}`));
      note('phone', [
        ...(await axeFindings(page)),
        ...(await overflowing(page)),
        ...(await repeatedNames(page)),
      ]);
      for (const view of ['notch', 'tablet']) {
        await show(page, view);
        note(view, await underInsets(page, VIEWS[view].insets));
      }
      await show(page, 'french');
      note('French', [...(await overflowing(page)), ...(await brokenWords(page))]);
      await show(page, 'laptop-dark');
      note('dark laptop', [...(await axeFindings(page)), ...(await overflowing(page))]);
      await show(page, 'large-text');
      note('large text', [...(await overflowing(page)), ...(await brokenWords(page))]);
      await show(page, 'phone');
    });
    expect(faults).toEqual([]);
    expect(errors).toEqual([]);
  },
  240_000,
);
