import { readFile } from 'node:fs/promises';
import { USERS } from '@simulator/core/paths';
import { startBrowserApp } from '@test/support/browser';
import { addAndOpenRouter, fill, openTab, press } from '@test/support/journeys';
import { simulate } from '@test/support/simulators';
import { until } from '@test/support/until';

let app;
beforeAll(async () => {
  app = await startBrowserApp();
});
afterAll(() => app.close());

test('ten vouchers are made and downloaded, and one is swiped away', async () => {
  const simulator = await simulate();
  const { page, errors } = await app.open();
  await addAndOpenRouter(page, simulator);
  await openTab(page, 'Users');
  await press(page, 'Add');
  await press(page, 'Batch');
  await fill(page, { Count: 10, Prefix: 'A', 'Code length': 6 });
  await press(page, 'Digits');
  await press(page, 'Create');
  await page.getByText('10 ok').waitFor();

  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Share')]);
  const codes = (await readFile(await download.path(), 'utf8')).split('\n');
  expect(codes.filter((code) => /^A\d{6}$/.test(code) && simulator.router.find(USERS, code))).toHaveLength(
    10,
  );

  await press(page, 'Done');
  const row = page.getByRole('button', { name: new RegExp(`^${codes[0]}`) });
  await row.hover();
  const { x, y, width } = await row.boundingBox();
  await page.mouse.move(x + width - 10, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + 40, y + 20, { steps: 10 });
  await page.mouse.up();
  await page.getByText('Delete 1 user?').waitFor();
  await press(page, 'Delete');
  await row.waitFor({ state: 'detached' });
  expect(simulator.router.find(USERS, codes[0])).toBeUndefined();

  await page.getByRole('button', { name: new RegExp(`^${codes[1]}`) }).click();
  await page.getByText('Edit user').waitFor();
  expect(errors).toEqual([]);
});

test('a list of 5,000 users keeps few rows behind the form, and comes back where it was', async () => {
  const simulator = await simulate({
    site: 'mikhmon',
    size: { users: 5000, records: 10, unreadableRecords: 0 },
  });
  const { page, errors } = await app.open();
  await addAndOpenRouter(page, simulator);
  await openTab(page, 'Users');
  await page.getByText('5,000 users').waitFor();
  const bins = page.locator('[aria-label^="Delete "]');
  const topBin = await bins.first().getAttribute('aria-label');
  await bins.first().hover();
  await page.mouse.wheel(0, 20_000);
  await page.getByLabel(topBin).waitFor({ state: 'detached' });

  await press(page, 'Add');
  await fill(page, { Name: '' });
  expect(await bins.count()).toBeLessThan(100);
  await press(page, 'Back');
  await bins.first().waitFor();
  expect(await bins.count()).toBeLessThan(100);
  await page.getByLabel(topBin).waitFor({ state: 'detached' });
  expect(errors).toEqual([]);
});

test('scrolling reaches the last of 5,000 users, and rows never overlap or go missing', async () => {
  const simulator = await simulate({
    site: 'mikhmon',
    size: { users: 5000, records: 10, unreadableRecords: 0 },
  });
  const names = simulator.router
    .rows(USERS)
    .map(({ name }) => name)
    .filter((name) => name !== 'default-trial');
  const { page, errors } = await app.open();
  await addAndOpenRouter(page, simulator);
  await openTab(page, 'Users');
  await page.getByText('5,000 users').waitFor();
  const rowsInView = () =>
    page.locator('[aria-label^="Delete "]').evaluateAll((bins) =>
      bins
        .map((bin) => ({
          name: bin.ariaLabel.replace('Delete ', ''),
          box: bin.parentElement.getBoundingClientRect(),
        }))
        .filter(({ box }) => box.bottom > 250 && box.top < 600)
        .sort((a, b) => a.box.top - b.box.top)
        .map(({ name, box }) => ({ name, top: box.top, bottom: box.bottom })),
    );
  const showsRunOf = async (expected) => {
    const rows = await rowsInView();
    const first = expected.indexOf(rows[0]?.name);
    const inPlace = (row, index) =>
      row.name === expected[first + index] && Math.abs(row.top - (rows[index - 1]?.bottom ?? row.top)) <= 1;
    return rows.length > 2 && rows.every(inPlace);
  };
  await until(() => showsRunOf(names));

  await page.mouse.move(180, 400);
  await until(async () => {
    await page.mouse.wheel(0, 100_000);
    return (await rowsInView()).at(-1)?.name === names.at(-1);
  });
  await until(() => showsRunOf(names));

  await press(page, 'Vouchers');
  await press(page, 'All');
  await until(async () => (await rowsInView())[0]?.name === names[0] && showsRunOf(names));
  expect(errors).toEqual([]);
});
