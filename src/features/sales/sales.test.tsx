import { userEvent } from '@testing-library/react-native';
import { recordEntries } from '@/hotspot/books/outbox';
import { put } from '@/storage/table';
import { batches } from '@/storage/tables/batches';
import { SCRIPTS } from '@simulator/core/paths';
import { shareSheet } from '@test/device/react-native-share';
import {
  choose,
  fill,
  launchApp,
  openRouter,
  press,
  screen,
  see,
  seeNo,
  storedData,
  waitFor,
} from '@test/support/app';
import { addEntry, draft, entry, entryRows } from '@test/support/books';
import { salesOf } from '@test/support/plans';
import { addRecord, addRecords } from '@test/support/sales';

function seed(router) {
  addRecords(router, 4, { date: 'jan/10/2026', price: '100' });
  addRecords(router, 3, { date: 'feb/10/2026', price: '500' });
  addRecords(router, 2, {
    date: '2026-03-19',
    price: '2000',
    profile: 'Hour-3',
    comment: 'vc-100-03.01.26-market',
  });
  addRecord(router, { date: '2026-03-20', time: '09:00:00', price: '7000', comment: 'vc:b1' });
}

const openSales = (page = 'sales', prepare = undefined) =>
  openRouter(page, {
    site: 'empty',
    now: '2026-03-20 12:00:00',
    async prepare({ router }, routerId) {
      seed(router);
      await prepare?.(router, routerId);
    },
  });

const exportedText = () => Buffer.from(shareSheet.shared.at(-1).content).toString();

test("the Dashboard shows today and this month by the router's clock, and opens Sales", async () => {
  const { router } = await openSales('dashboard');
  await see('7,000');
  await see('11,000');
  await press(/^Takings/);
  await see('By plan');
  expect(router.journal.writes).toEqual([]);
});

test('the Dashboard leaves a long first read to the Sales screen', async () => {
  const { router } = await openSales('dashboard', (router) => addRecords(router, 2000, { price: '1' }));
  await see("Tap to read the router's 2,010 sales.");
  expect(router.journal.rowsPrinted).toBeLessThan(200);
  await press(/^Takings/);
  await see('13,000');
  await press('Back');
  await seeNo(/Tap to read/);
  await see('2,003 sales');
});

test('the Dashboard of a minimal server has no takings and no error', async () => {
  await openRouter('dashboard', { bare: true });
  await see(/CPU/);
  await seeNo('Takings');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('each range has its totals, by plan, seller and batch, with what is handed over beside them', async () => {
  await openSales('sales', async (_, routerId) => {
    const codes = ['k7m3p2', 'waiting'].map((name) => ({ name, state: 'confirmed', handedOverAt: 1 }));
    const terms = {
      profile: 'Day-1',
      timeLimit: 0,
      dataLimit: 0,
      price: 6_500_000,
      sellingPrice: 0,
      validity: 60,
      countsSales: true,
    };
    const shape = { prefix: '', length: 6, characters: 'mixed' };
    const batch = { id: 'b1', routerId, createdAt: 0, seller: 'Roof', ...terms, shape, codes, retired: [] };
    const sold = { ...batch, id: 'sold-1', seller: '', counterSale: true, codes: codes.slice(1) };
    await (await storedData()).save([put(batches, batch, batch), put(batches, sold, sold)]);
  });
  for (const text of ['11,000', 'Hour-3', 'market', 'Roof', 'vc-100-03.01.26-market', '6,500'])
    await see(text);
  expect(screen.getByLabelText(/^Takings from Mar 1 to Mar 31. Best day: Mar 20 · 7,000/)).toBeOnTheScreen();

  await press('Today');
  await seeNo('Hour-3');
  await press('Yesterday');
  await seeNo('Roof');
  await see('4,000');
  await press('Last month');
  await see('1,500');
});

test('typed dates give any range, and unclear ones a message', async () => {
  await openSales();
  await press('Other dates');
  await fill({ From: '01/02/2026', To: '31.12.2025' });
  await press('Show');
  await see(/Either number could be the month/);
  await fill({ From: '1 Jan 2026' });
  await press('Show');
  await see('This is before the first day.');
  await fill({ To: '19/3/26' });
  await press('Show');
  await see('5,900');
  await see('Jan 1, 2026 – Mar 19, 2026');
});

test('new sales come in on Refresh, and the report opens again without the router', async () => {
  const { simulator, router, routerId } = await openSales();
  await see('11,000');
  addRecords(router, 1, { date: '2026-03-20', price: '250' });
  await press('Refresh');
  await see('11,250');

  await screen.unmount();
  simulator.faults.linkDown();
  await launchApp(`/router/${routerId}/sales`);
  await see('Router offline');
  await see('11,250');
});

test('reading all sales again finds one that the quick check cannot', async () => {
  const { router } = await openSales();
  await see('11,000');
  const { '.id': id, name } = router.rows(SCRIPTS)[2];
  router.set(SCRIPTS, id, { name: name.replace('jan/10', 'mar/10') });
  await press('More actions');
  await press('Read all sales again');
  await see('11,100');
  await press('Other dates');
  await fill({ From: '1 Jan 2026', To: '31 Jan 2026' });
  await press('Show');
  await see('300');
});

test('unreadable and misdated records are counted and can be seen', async () => {
  await openSales('sales', (router) => {
    addRecords(router, 7, { date: 'jan/02/mar/ ' });
    addRecords(router, 1, { date: 'jan/02/1970' });
  });
  await see('1 sale has an unlikely date');
  await see('7 records cannot be read');
  await press('Show unreadable records');
  await press('Show 2 more');
  expect(screen.getAllByText(/^jan\/02\/mar/)).toHaveLength(7);
});

test('Export CSV shares the sales of the range in view', async () => {
  await openSales();
  await see('11,000');
  await press('Export CSV');
  await waitFor(() => expect(shareSheet.shared).toHaveLength(1));
  expect(shareSheet.shared[0].name).toBe('sales-Cafe-2026-03-01-2026-03-31.csv');
  expect(exportedText().trim().split('\r\n')).toHaveLength(4);
});

test('Export PDF shares the report, in which names stay text', async () => {
  await openSales('sales', (router) => addRecord(router, { profile: '<script>x</script>', price: '1' }));
  await see('11,001');
  await press('Export PDF');
  await waitFor(() => expect(shareSheet.shared).toHaveLength(1));
  expect(shareSheet.shared[0].name).toBe('sales-Cafe-2026-03-01-2026-03-31.pdf');
  expect(exportedText()).toMatch(/Takings of Cafe.*11,001.*By plan.*script.*By seller.*market/s);
  expect(exportedText()).not.toContain('<script');
});

test("More leads straight to the old months, which leave out the router's own month", async () => {
  await openSales('more');
  await press('Clear old months');
  await see('4 records to remove');
  await press('Clear up to and including');
  await see('February 2026');
  await seeNo('March 2026');
});

test('on Android, which reports a share as cancelled, clearing waits for the word that the export was saved', async () => {
  await openSales();
  shareSheet.platform = 'android';
  await press('More actions');
  await press('Clear old months');
  await press('Export CSV');
  await see('Did you save the file?');
  await press('Cancel');
  expect(screen.getByRole('button', { name: 'Clear from router' })).toBeDisabled();
  await press('Export CSV');
  await press('Yes, it is saved');
  await press('Clear from router');
  expect(await see('Remove')).toBeOnTheScreen();
});

test('old months are cleared only after a preview, an export and a confirmation, and stay in the reports', async () => {
  const { router } = await openSales();
  await press('More actions');
  await press('Clear old months');
  await see('4 records to remove');
  await press('Export CSV');
  await see(/^Exported/);

  await choose('Clear up to and including', 'February 2026');
  await see('7 records to remove');
  expect(screen.getByRole('button', { name: 'Clear from router' })).toBeDisabled();
  await press('Export CSV');
  await press('Clear from router');
  expect(exportedText().trim().split('\r\n')).toHaveLength(8);
  expect(salesOf(router)).toHaveLength(10);
  await press('Remove');

  await press('Last month');
  await see('1,500');
  expect(salesOf(router)).toHaveLength(3);
});

test('a clearing that is cut off says how many records went', async () => {
  const { simulator } = await openSales('clear-sales', (router) =>
    addRecords(router, 300, { date: 'jan/11/2026' }),
  );
  await press('Export CSV');
  await see(/^Exported/);
  simulator.faults.add({ kind: 'lost-reply', match: { verb: 'remove' }, nth: 2 });
  await press('Clear from router');
  await press('Remove');
  await see('Removed 200 of 304');
});

test('the Dashboard shows the stored takings when it starts offline', async () => {
  const { simulator, routerId } = await openSales('dashboard');
  await see('11,000');
  await screen.unmount();
  simulator.faults.linkDown();
  await launchApp(`/router/${routerId}/dashboard`);
  await see('Router offline');
  await see('11,000');
});

const withUnsentSale = async (_, routerId) =>
  recordEntries({ storage: await storedData(), routerId }, [
    draft('counter', { at: '2026-03-20', amount: 500_000 }),
  ]);

test('an entry that waits on the device is sent while any screen is open', async () => {
  const { router } = await openSales('more', withUnsentSale);
  await waitFor(() => expect(entryRows(router)).toHaveLength(1));
});

test('a full disk is said on the Dashboard, which counts the waiting entry and offers clearing', async () => {
  await openSales('dashboard', (router, routerId) => {
    router.fillDisk();
    return withUnsentSale(router, routerId);
  });
  await see('7,500');
  await see('1 entry has not reached the router');
  await see('The router is short of disk space');
  await press('Clear old months');
  await see('4 records to remove');
});

test('records that left the router are shown, and can be struck out or put back', async () => {
  const { router } = await openSales('sales', (router) => {
    addEntry(router, entry('counter'), { source: 'edited' });
  });
  await see('11,000');
  await see('1 entry is damaged');
  for (const row of router.rows(SCRIPTS).slice(8, 10)) router.remove(SCRIPTS, row['.id']);
  await press('Refresh');
  await see('2 records are only on this device');
  await press('Review');
  await see('2 · 9,000');
  await userEvent.press(screen.getAllByRole('button', { name: 'Strike out' })[0]);
  await see('Strike out this sale?');
  await userEvent.press(screen.getAllByRole('button', { name: 'Strike out' }).at(-1));
  await see('1 · 2,000');
  await press('Put on the router');
  await seeNo('Only on this device');
  await seeNo(/only on this device/);
  await seeNo('11,000');
  expect(entryRows(router).map(({ name }) => name)).toContain('books-month-2026-03-1');
});
