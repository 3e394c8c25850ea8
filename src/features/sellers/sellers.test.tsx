import { PROFILES, USERS } from '@simulator/core/paths';
import { printDialog } from '@test/device/expo-print';
import { shareSheet } from '@test/device/react-native-share';
import { choose, fill, navigate, openRouter, press, screen, see, seeNo, waitFor } from '@test/support/app';
import { addEntry, entry, entryRows } from '@test/support/books';
import { addCards, addDayPlan, codesOn, SHOP_PLAN } from '@test/support/selling';
import { onLoginScript } from '@/hotspot/scripts/on-login';

const PRICES = { price: 4_000_000, sellingPrice: 5_000_000 };

function openSellers(more = () => {}, options = {}) {
  const prepare = ({ router }) => {
    addDayPlan(router, PRICES);
    more(router);
  };
  return openRouter('sellers', { site: 'empty', prepare, ...options });
}

async function sentText() {
  const before = shareSheet.shared.length;
  await press('Send as text');
  await waitFor(() => expect(shareSheet.shared).toHaveLength(before + 1));
  await press('Back');
  return shareSheet.shared.at(-1).message;
}

test('a seller is added, restocked, settles and returns cards', async () => {
  const week = onLoginScript({ ...SHOP_PLAN, price: 20_000_000, sellingPrice: 0 });
  const { router } = await openSellers((router) => router.add(PROFILES, { name: 'Week', 'on-login': week }));
  await see('No sellers yet');
  await press('Add seller');
  await fill({ Name: 'Kiosk / 2', 'Opening balance': '1,000' });
  await press('Save');

  await press('Restock');
  await fill({ Day: '10', Week: '201' });
  await see('Enter a whole number from 0 to 200.');
  await fill({ Week: '2' });
  await press('Create');
  await see('12 ok');
  await press('Hand-over slip');
  expect(await sentText()).toMatch(/Kiosk \/ 2.*Day.*No\. 1-10.*40,000.*Week.*No\. 11-12.*80,000/s);
  await press('Print');
  await screen.findByLabelText('Preview');
  await press('Print');
  const codes = codesOn(router);
  await waitFor(() =>
    expect(printDialog.printed[0].html).toMatch(new RegExp(`${codes[9]}.*No\\. 10<.*No\\. 12<`, 's')),
  );
  await press('Back');
  await press('Close');

  router.customers.login(codes[0]);
  await press('Refresh');
  await see('5,000');
  await press('Settle');
  await fill({ 'Day · No. 1-10': '10' });
  await see('Enter a whole number from 0 to 9.');
  await fill({ 'Day · No. 1-10': '٧', 'Amount paid': '10000' });
  await see('13,000');
  await see('Owes 3,000');
  await press('Save');
  expect(await sentText()).toMatch(/Sold, not used\D+2.*Left\D+7.*Commission kept\D+3,000.*Owes\D+3,000/s);

  await press('Return cards');
  await fill({ 'Codes or numbers': '2-10' });
  await see(/^The last count left only 7 of Day/);
  await fill({ 'Codes or numbers': '1, 4-10, 99' });
  await see('Left out: not among these cards');
  await see('Day · 7 vouchers');
  await press('Void');
  await see('7 vouchers voided');
  expect(codesOn(router)).toEqual(codes.slice(0, 3));
  await press('Done');

  await press('Undo: 10,000 · Cash');
  await press('Undo');
  await see('13,000');
  await seeNo('History');
});

test("Mikhmon's notes are sellers, which can be merged, parted and take a payment", async () => {
  await openSellers((router) => {
    addCards(router, 3, { comment: 'vc-417-03.14.26-kios' });
    router.add(USERS, { name: 'other', profile: 'Day', comment: 'vc-418-03.14.26-Kiosk' });
  });
  await see('Cards left: 1');
  await press(/^kios Cards left: 3/);
  await see(/^Cards used so far count as paid for/);
  await press('More actions');
  await press('Merge');
  await choose('Name to keep', 'Kiosk');
  await press('Merge');
  await press('Take payment');
  await fill({ 'Amount paid': '500' });
  await press('Transfer');
  await press('Save');
  await see('Kiosk paid 500');
  await press('Done');
  await see('In credit');
  await press('Undo: kios merged into Kiosk');
  await press('Undo');
  await seeNo('In credit');
});

test("another device's batch shows its seller and terms in Batches, Check and the batch form", async () => {
  const { routerId } = await openSellers((router) => {
    addCards(router, 2, { comment: 'vc:b1' });
    addEntry(router, entry('batch', { seller: 'Warung Sari', count: 2, price: 3_500_000 }));
  });
  await see('Warung Sari');
  await navigate(`/router/${routerId}/batches`);
  await see(/Warung Sari · Another device/);
  await press(/^Day · 2 vouchers/);
  await see('3,500');
  await press(/^card01/);
  await see('Seller');
  await see('Warung Sari');
  await navigate(`/router/${routerId}/user/new?mode=batch`);
  await press('Warung Sari');
  expect(screen.getByLabelText('Seller')).toHaveDisplayValue('Warung Sari');
});

test('a read-only account sees an account and changes nothing', async () => {
  await openSellers((router) => addEntry(router, entry('batch')), { policies: ['read', 'api', 'rest-api'] });
  await press(/^Kiosk/);
  await see('Read-only account');
  for (const name of ['Restock', 'Settle', 'Take payment', 'Return cards'])
    expect(screen.getByRole('button', { name })).toBeDisabled();
});

test("a cashier takes a seller's payment under their own name, and sees no account", async () => {
  const { router, routerId } = await openSellers((router) => addEntry(router, entry('batch')));
  await navigate(`/router/${routerId}/counter`);
  await fill({ 'On duty': 'Sari', "Owner's PIN": '2580', 'Repeat the PIN': '2580' });
  await press('Start counter mode');
  await press(/Seller's payment/);
  await choose('Seller', 'Kiosk');
  await fill({ 'Amount paid': '500' });
  await press('Save');
  await see('Kiosk paid 500');
  await waitFor(() => expect(entryRows(router).at(-1).source).toMatch(/"settlement".*500000.*"by":"Sari"/));
  await press('Done');
  await navigate(`/router/${routerId}/sellers`);
  await see('Leave counter mode');
  await seeNo('Owed to you');
});
