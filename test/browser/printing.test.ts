import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { startBrowserApp } from '@test/support/browser';
import { addAndOpenRouter, button, fill, openTab, press } from '@test/support/journeys';
import { firstPagePicture, pageTexts, printedPdf, scanQrCodes } from '@test/support/printed-pages';
import { decodeReceipts, startPrinter } from '@test/support/receipt-printer';
import { sampleLogo } from '@test/support/sample-vouchers';
import { simulate } from '@test/support/simulators';

let app;
beforeAll(async () => void (app = await startBrowserApp()));
afterAll(() => app.close());

test('a printed QR code logs a customer in, and the same voucher reaches a receipt printer', async () => {
  const simulator = await simulate({ site: 'empty' });
  simulator.router.add('/ip/hotspot/user', { name: 'k7m3p2', password: 'a&b=c #1' });
  const printer = await startPrinter();
  const { page, errors, foreignRequests } = await app.open();
  await addAndOpenRouter(page, simulator);

  await openTab(page, 'More');
  await press(page, 'Shop details');
  await fill(page, { 'Hotspot name': '<b>Harbour</b>' });
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Choose a logo')]);
  await chooser.setFiles({ name: 'logo.png', mimeType: 'image/png', buffer: sampleLogo() });
  await button(page, 'Remove logo').waitFor();
  await press(page, 'Save');

  await openTab(page, 'Users');
  await page.getByText('k7m3p2').waitFor();
  for (const name of ['Select', 'Select all', 'More actions']) await press(page, name);
  await page.getByRole('dialog').getByText('Print').click();
  await page.getByRole('group', { name: 'Preview' }).waitFor();
  expect(page.url()).not.toContain('k7m3p2');
  const pdf = await printedPdf(page);
  expect(pageTexts(pdf)).toEqual([expect.stringContaining('<b>Harbour</b>')]);
  const [link] = scanQrCodes(pdf);
  expect(simulator.router.customers.loginByUrl(link)).toMatchObject({ ok: true });

  await press(page, '58 mm');
  await page.getByRole('button', { name: /Receipt printer/ }).click();
  await press(page, 'Bluetooth');
  await press(page, 'Look for printers');
  await page.getByText('Bluetooth printing needs the phone app').waitFor();
  await press(page, 'Network');
  await fill(page, { 'Printer address': printer.address });
  await press(page, 'Use this printer');
  await press(page, 'Print');
  expect(decodeReceipts(await printer.received)).toEqual([
    { qr: link, lines: expect.arrayContaining(['k7m3p2', 'a&b=c #1']), pictures: expect.any(Array) },
  ]);
  const [logo] = printer.receipts[0].pictures;
  expect(logo[48]).toMatch(/^(0*1+){5}0*$/);

  const roll = await printedPdf(page, 'Save as PDF');
  expect(pageTexts(roll)).toEqual([expect.stringContaining('<b>Harbour</b>')]);
  const { data, width, height } = PNG.sync.read(firstPagePicture(roll, 203));
  expect(Math.round(width / 8)).toBe(58);
  expect(jsQR(data, width, height)?.data).toBe(link);
  expect({ errors, foreignRequests }).toEqual({ errors: [], foreignRequests: [] });
});
