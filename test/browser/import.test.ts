import { startBrowserApp } from '../support/browser';
import { addAndOpenRouter, choose, openTab, press } from '../support/journeys';
import { simulate } from '../support/simulators';

let app;
beforeAll(async () => void (app = await startBrowserApp()));
afterAll(() => app.close());

test("a spreadsheet's file is imported, and its voucher is listed", async () => {
  const simulator = await simulate();
  const { page, errors } = await app.open();
  await addAndOpenRouter(page, simulator);
  await openTab(page, 'More');
  await press(page, /^Import/);
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Choose a file')]);
  const text = '\ufeffMarch stock\r\n\r\nCode\tPlan\tNote\r\n0123\tHour\tcafé\r\n5-Mar\t1h\t\r\n';
  await chooser.setFiles({ name: 'stock.txt', mimeType: 'text/plain', buffer: Buffer.from(text, 'utf16le') });
  await page.getByText(/turned this into “5-Mar”/).waitFor();
  await choose(page, 'Profile in place of Hour', '1h');
  await press(page, 'Import 1 user');
  await press(page, 'Done');
  await openTab(page, 'Users');
  await page.getByText('0123', { exact: true }).waitFor();
  expect(simulator.router.rows('/ip/hotspot/user', { name: '0123' })).toMatchObject([
    { password: '0123', profile: '1h', comment: 'café' },
  ]);
  expect(errors).toEqual([]);
});
