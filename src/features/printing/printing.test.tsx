import { act, fireEvent } from '@testing-library/react-native';
import { printDialog } from '@test/device/expo-print';
import { radio } from '@test/device/react-native-ble-manager';
import { shareSheet } from '@test/device/react-native-share';
import { cheapPrinter } from '@test/support/printer-firmware';
import { fill, openRouter, press, screen, see, storedData, waitFor } from '@test/support/app';
import { decodeReceipts, startPrinter } from '@test/support/receipt-printer';
import { printChoices } from '@/storage/tables/print-choices';

const CODES = ['k7m3p2', 'x9d4w6'];

/** Selects the two vouchers of a priced plan in the Users tab, and chooses Print. */
async function openPrint({ prepare = () => {}, beforePrint = () => {} } = {}) {
  const site = await openRouter('users', {
    site: 'empty',
    prepare({ router, login }) {
      router.add('/ip/hotspot/user/profile', {
        name: 'Day',
        'on-login': ':put (",remc,4000,1d,5000,,Disable,")',
      });
      for (const name of CODES) router.add('/ip/hotspot/user', { name, password: name, profile: 'Day' });
      prepare(router, login);
    },
  });
  await see(CODES[1]);
  await press('Select');
  await press('Select all');
  beforePrint(site.router);
  await press('More actions');
  await press('Print', /button|menuitem/);
  return site;
}

test('selected users are previewed, printed and saved as a PDF, and the choices are remembered', async () => {
  const { routerId } = await openPrint();
  await see('2 vouchers');
  await see('5,000');
  await see('Log in at wifi.example');
  await press('Letter');
  await press('Small');
  await see('1 page, 55 cards to a page');
  await press('Print');
  await waitFor(() => expect(printDialog.printed).toMatchObject([{ width: 612, height: 792 }]));
  expect(printDialog.printed[0].html).toMatch(/k7m3p2.*Valid for 1d.*x9d4w6/);
  await press('Save as PDF');
  await waitFor(() => expect(shareSheet.shared).toMatchObject([{ name: 'vouchers.pdf' }]));
  expect((await storedData()).get(printChoices, { routerId })).toEqual({
    mediumForOne: 'a4',
    mediumForMany: 'letter',
    design: 'small',
  });
});

test('masked passwords are never printed, and the screen says why', async () => {
  await openPrint({
    prepare: (router, login) =>
      router.setAccount({
        name: login.username,
        password: login.password,
        policies: ['read', 'write', 'api', 'rest-api', 'web'],
      }),
  });
  await see('2 vouchers cannot be printed');
  await see(/sensitive policy/);
  expect(screen.queryByRole('button', { name: 'Save as PDF' })).toBeNull();
});

test('a deleted user is left out, and a hotspot without HTTP PAP gets no QR code', async () => {
  await openPrint({
    prepare: (router) => router.set('/ip/hotspot/profile', 'hsprof1', { 'login-by': 'http-chap' }),
    beforePrint: (router) => router.remove('/ip/hotspot/user', CODES[0]),
  });
  await see('1 user is no longer on the router, and was left out');
  await see('No QR code, since it would not log customers in');
  await press('Print');
  await waitFor(() => expect(printDialog.printed).toHaveLength(1));
  expect(printDialog.printed[0].html).not.toContain('<svg');
});

test('a voucher that was used since the list was read is printed only on request', async () => {
  await openPrint({ beforePrint: (router) => router.customers.login(CODES[0]) });
  await see('1 voucher has been used, and was left out');
  await press('Print');
  await waitFor(() => expect(printDialog.printed).toHaveLength(1));
  expect(CODES.map((code) => printDialog.printed[0].html.includes(code))).toEqual([false, true]);
  await press('Include used vouchers');
  await see('2 vouchers');
});

test('receipts go to the network printer that was typed in', async () => {
  const printer = await startPrinter();
  await openPrint();
  await press('80 mm');
  await press('Print');
  await press('Use this printer');
  await see("Enter the printer's IP address or name.");
  await fill({ 'Printer address': printer.address });
  await press('Use this printer');
  await press('Print');
  expect(decodeReceipts(await printer.received).map(({ qr }) => qr)).toEqual(
    CODES.map((code) => `http://wifi.example/login?username=${code}&password=${code}`),
  );
});

async function chooseBluetooth() {
  await press('58 mm');
  await press(/Receipt printer/);
  await press('Bluetooth');
  await press('Look for printers');
  await press(/Counter printer/);
}
const numbersOut = () => radio.printer.receipts.map(({ lines }) => lines.at(-1));

test('a Bluetooth printer that dies goes on from the receipt that it lost, or from a typed number', async () => {
  radio.printer = cheapPrinter({ diesAfter: 1 });
  await openPrint();
  await chooseBluetooth();
  await press('Print');
  await see('The printer stopped part-way');
  radio.printer = cheapPrinter();
  await press('Go on from number 2');
  await waitFor(() => expect([numbersOut(), radio.connected]).toEqual([['#2'], false]));
  await fill({ 'Next number to print': '3' });
  await see('Enter a number from 1 to 2.');
  await fill({ 'Next number to print': '2' });
  await press('Go on from number 2');
  await waitFor(() => expect([numbersOut(), radio.connected]).toEqual([['#2', '#2'], false]));
});

test('a printer that never answers is trusted once the operator has seen it print', async () => {
  radio.printer = cheapPrinter({ answers: [] });
  const { routerId } = await openPrint();
  await chooseBluetooth();
  await press('Print');
  await see('The printer did not confirm the receipt');
  await press('It came out');
  await waitFor(() => expect([numbersOut(), radio.connected]).toEqual([['#1', '#2'], false]));
  expect((await storedData()).get(printChoices, { routerId }).printer).toMatchObject({ silent: true });
});

test('a second tap on Print neither prints again nor cancels', async () => {
  await openPrint();
  await chooseBluetooth();
  jest.useFakeTimers();
  try {
    for (let tap = 0; tap < 3; tap++) {
      await fireEvent.press(screen.getByRole('button', { name: /^(Print|Cancel)$/ }));
      await act(() => jest.advanceTimersByTimeAsync(200));
    }
    await act(() => jest.advanceTimersByTimeAsync(1000));
  } finally {
    jest.useRealTimers();
  }
  expect(numbersOut()).toEqual(['#1', '#2']);
});

test('receipts go to the print dialog and the share sheet, sized for the roll', async () => {
  await openPrint();
  await press('58 mm');
  await press('Print');
  await press('Print dialog');
  await press('Use the print dialog');
  await press('Print');
  await waitFor(() => expect(printDialog.printed).toMatchObject([{ width: 164 }]));
  expect(printDialog.printed[0].html).toMatch(/k7m3p2.*#1.*x9d4w6.*#2/s);
  await press('Save as PDF');
  await waitFor(() => expect(shareSheet.shared).toMatchObject([{ name: 'vouchers.pdf' }]));
});

test('the screen has nothing to print when it is opened by its address', async () => {
  await openRouter('print');
  expect(await see('Nothing to print')).toBeOnTheScreen();
});
