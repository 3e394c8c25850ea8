import { USERS } from '@simulator/core/paths';
import { shareSheet } from '@test/device/react-native-share';
import { fill, openRouter, press, screen, see, seeNo, storedData, VIAS, waitFor } from '@test/support/app';
import { kioskBatch } from '@test/support/complaints';
import { addRecord } from '@test/support/sales';
import { addCards, addDayPlan, codesOn } from '@test/support/selling';
import { put } from '@/storage/table';
import { batches } from '@/storage/tables/batches';

const ROW = /^Day · 4 vouchers/;

function openBatches({ terms, ...options } = {}) {
  const prepare = ({ router }) => {
    addDayPlan(router, terms);
    router.customers.login(addCards(router, 4)[0]);
    for (const user of ['old1', 'old2']) addRecord(router, { user, comment: 'vc-100-01.02.25-market' });
  };
  return openRouter('batches', { site: 'empty', prepare, ...options });
}

test('the list shows stock and value, and can be searched, filtered and refreshed', async () => {
  const { router } = await openBatches();
  await see('3 unused · 1 in use · 0 expired');
  await see('15,000 in stock · 5,000 taken');
  await see('Mar 14, 2026 · kiosk 2/b% · Mikhmon');
  await see('Running low');
  await see(/market/);
  await fill({ Search: 'old2' });
  await seeNo(/kiosk/);
  await press('With unused cards');
  await press('Clear the filter');
  await see(/market/);
  expect(router.journal.writes.filter(({ via }) => via !== 'script')).toEqual([]);

  router.customers.login('card02');
  await press('Refresh');
  await see('2 unused · 2 in use · 0 expired');
  await press('New batch');
  await screen.findByLabelText('Count');
});

test('Share unused and Reprint leave out a voucher that has just logged in', async () => {
  const { router } = await openBatches();
  await press(ROW);
  await see('Printed cards may have been sold');
  router.customers.login('card02');
  await press('Share unused');
  await waitFor(() => expect(shareSheet.shared).toEqual([{ message: 'card03\ncard04' }]));
  await press('Reprint 2 unused');
  await screen.findByLabelText('Preview');
  await see(/^2 vouchers/);
});

test('Void unused asks first, checks again, and reports what it kept', async () => {
  const { router } = await openBatches();
  await press(ROW);
  await press('Void unused');
  await press('Cancel');
  expect(codesOn(router)).toHaveLength(4);
  await press('Void unused');
  await see('Void 3 unused vouchers?');
  router.customers.login('card02');
  await press('Void');
  await see('2 vouchers voided');
  await see('Kept, since no longer unused: 1');
  await seeNo('Void unused');
  expect(codesOn(router)).toEqual(['card01', 'card02']);
});

test("a voiding that the router refuses shows the router's words", async () => {
  const { simulator } = await openBatches();
  simulator.faults.add({
    kind: 'refused',
    message: 'busy',
    match: { menu: USERS, verb: 'remove' },
    times: Infinity,
  });
  await press(ROW);
  await press('Void unused');
  await press('Void');
  await see('Failed: 3');
  await see('busy');
});

test('a read-only account cannot void, nor share codes whose passwords are hidden', async () => {
  await openBatches({ policies: ['read', 'api', 'rest-api'] });
  await press(ROW);
  await see('Read-only account');
  expect(await screen.findByRole('button', { name: 'Void unused' })).toBeDisabled();
  await press('Share unused');
  await see(/hides passwords from this account/);
  expect(shareSheet.shared).toEqual([]);
});

function openWithLostCodes() {
  async function prepare({ router }, routerId) {
    addDayPlan(router);
    const batch = kioskBatch([{ name: 'lost1' }, { name: 'lost2' }], { routerId });
    await (await storedData()).save([put(batches, batch, batch)]);
  }
  return openBatches({ prepare });
}

test('Put back restores the codes that the router lost, once its disk has room', async () => {
  const { router } = await openWithLostCodes();
  await see('2 vouchers are missing from the router');
  router.fillDisk();
  await press('Put back');
  await press('Put them back');
  await see("The router's disk is full");
  router.freeDisk();
  await press('Put back');
  await press('Put them back');
  await see('2 unused · 0 in use · 0 expired');
  await seeNo(/missing from the router/);
  expect(codesOn(router)).toEqual(['lost1', 'lost2']);
});

test('They were deleted stops the question and leaves the router alone', async () => {
  const { router } = await openWithLostCodes();
  await press('They were deleted');
  await press('Leave them off');
  await seeNo(/missing from the router/);
  expect(codesOn(router)).toEqual([]);
});

test.each(
  VIAS.flatMap((via) => [
    [via, true],
    [via, false],
  ]),
)(
  'a card that logged in and out is in use when its batch opens (%s, sale: %s)',
  async (via, recordsSales) => {
    const { router } = await openBatches({ via, terms: { recordsSales } });
    await see('3 unused · 1 in use · 0 expired');
    router.customers.login('card02');
    router.customers.use('card02', { time: '5m' });
    router.customers.logout('card02');
    await press(ROW);
    await see('Reprint 2 unused');
    await seeNo('Set aside');
  },
);
