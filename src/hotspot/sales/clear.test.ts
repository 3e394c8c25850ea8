import { SCRIPTS } from '@simulator/core/paths';
import { addEntry, draft, entry, entryRows, heldBy, newDevice, readFigures } from '@test/support/books';
import { salesOf } from '@test/support/plans';
import { addRecord, addRecords, openSite, record, wall } from '@test/support/sales';
import { batchOf } from '@test/support/sample-records';
import { addDayPlan, codesOn } from '@test/support/selling';
import { connect, TRANSPORTS } from '@test/support/simulators';
import { batches } from '@/storage/tables/batches';
import { drop, put } from '@/storage/table';
import { salesPages } from '@/storage/tables/sales';
import { recordEntries } from '../books/outbox';
import { voidDrafts } from '../books/cards';
import { tillState } from '../figures/till';
import { putBackVanished } from '../stock/settle-vanished';
import { issuedCodeWasUsed } from '../voucher/departed';
import { readEvidence } from '../voucher/evidence';
import { saleOf } from '../voucher/sale-of';
import { clearOldMonths, exportOldMonths, findOldMonths, isShortOfRoom } from './clear';
import { openSalesCopy, SalesCopy } from './copy';
import { countPhoneOnlySales } from './phone-only';
import { sendEntries } from './send';
import { copySales } from './sync';

/** 450 old records, and 13 that must stay. */
async function exportedSite(options) {
  const site = await openSite(options);
  const { router, run, storage, routerId } = site;
  const oldIds = [
    ...addRecords(router, 300, { date: 'jan/31/2026' }),
    ...addRecords(router, 150, { date: '2026-02-28' }),
  ];
  addRecords(router, 11, { date: '2026-03-01' });
  addRecord(router, { date: 'jan/02/1970' });
  addRecord(router, { date: 'jan/02/mar/ ' });
  const salesCopy = await openSalesCopy(storage, routerId);
  const months = await findOldMonths(run, salesCopy, wall('2026-03-20'));
  const exported = await exportOldMonths(months, async () => true);
  const onPhone = async () => (await SalesCopy.read(storage, routerId)).index.size;
  return {
    ...site,
    oldIds,
    salesCopy,
    months,
    onPhone,
    clear: () => clearOldMonths(run, salesCopy, exported),
  };
}

test('the preview has the finished months only, and changes nothing', async () => {
  const { router, months } = await exportedSite();
  expect(months.map(({ month, rows }) => [month, rows.size])).toEqual([
    [wall('2026-01-01'), 300],
    [wall('2026-02-01'), 150],
  ]);
  expect(router.journal.writes).toEqual([]);
});

test('an export that was backed out of allows no clearing', async () => {
  const { months } = await exportedSite();
  expect(await exportOldMonths(months, async () => false)).toBeUndefined();
});

test.each(['rest', 'api'])(
  'clearing over %s removes those months and keeps every sale on the phone',
  async (protocol) => {
    const { router, storage, routerId, clear, onPhone } = await exportedSite({ protocol });
    expect(await clear()).toEqual({ kind: 'cleared', removed: 450, left: 0 });
    expect(salesOf(router)).toHaveLength(13);
    expect(await onPhone()).toBe(463);
    expect(countPhoneOnlySales(storage, routerId)).toBe(0);
    expect(entryRows(router).map(({ name }) => name)).toEqual([
      'books-month-2026-01-1',
      'books-month-2026-02-1',
    ]);
  },
);

test("nothing is removed when the phone's database lacks a record", async () => {
  const { router, storage, routerId, clear } = await exportedSite();
  const [page] = await storage.read(salesPages, routerId);
  await storage.save([drop(salesPages, { routerId, id: page.id })]);
  expect(await clear()).toEqual({ kind: 'copy-incomplete' });
  expect(router.journal.writes).toEqual([]);
});

test('an id that has passed to another record since the preview is left alone', async () => {
  const { router, oldIds, clear } = await exportedSite();
  const { name } = router.find(SCRIPTS, oldIds[0]);
  router.set(SCRIPTS, oldIds[0], { name: name.replace('jan/31', 'mar/20') });
  router.add(SCRIPTS, { name, comment: 'mikhmon' });
  expect(await clear()).toEqual({ kind: 'cleared', removed: 449, left: 1 });
  expect(router.find(SCRIPTS, oldIds[0])).toBeDefined();
});

test.each(['earlier-rows-go', 'none-go'])(
  'a record that someone else removes meanwhile is no failure (%s)',
  async (removeWithBadId) => {
    const { simulator, router, oldIds, clear } = await exportedSite({ quirks: { removeWithBadId } });
    simulator.faults.add({
      kind: 'meanwhile',
      match: { verb: 'remove' },
      run: () => router.remove(SCRIPTS, oldIds[50]),
    });
    expect(await clear()).toMatchObject({ kind: 'cleared', left: 0 });
    expect(salesOf(router)).toHaveLength(13);
  },
);

test('a run that is cut off says how far it came, changes no figure anywhere, and can be repeated', async () => {
  const site = await exportedSite();
  const before = await readFigures(site);
  site.simulator.faults.add({ kind: 'lost-reply', match: { verb: 'remove' }, nth: 2 });
  expect(await site.clear()).toMatchObject({ kind: 'cut-off', removed: 200, error: { name: 'RouterError' } });
  expect([await readFigures(site), await readFigures(await newDevice(site))]).toEqual([before, before]);
  expect(await site.clear()).toMatchObject({ kind: 'cleared', left: 0 });
  expect([salesOf(site.router).length, entryRows(site.router).length]).toEqual([13, 2]);
});

test('nothing is removed when the router has not kept the summary as it was sent', async () => {
  const { simulator, router, clear } = await exportedSite();
  const cutShort = () => router.set(SCRIPTS, 'books-month-2026-01-1', { source: '# books' });
  simulator.faults.add({
    kind: 'meanwhile',
    match: ({ proplist }) => proplist?.includes('source'),
    nth: 2,
    run: cutShort,
  });
  expect(await clear()).toMatchObject({ kind: 'cut-off', removed: 0 });
  expect(salesOf(router)).toHaveLength(463);
});

test('a full disk can be cleared, and gets the summaries once there is room', async () => {
  const site = await exportedSite();
  const before = await readFigures(site);
  site.router.fillDisk('refuses');
  expect(await site.clear()).toMatchObject({ kind: 'cleared', left: 0 });
  site.router.freeDisk();
  await sendEntries(site);
  expect(await readFigures(await newDevice(site))).toEqual(before);
  await copySales(site);
  expect(countPhoneOnlySales(site.storage, site.routerId)).toBe(0);
});

async function prepareClearing(device) {
  const salesCopy = await openSalesCopy(device.storage, device.routerId);
  const months = await findOldMonths(device.run, salesCopy, wall('2026-03-20'));
  const exported = await exportOldMonths(months, async () => true);
  return () => clearOldMonths(device.run, salesCopy, exported);
}

const clearAll = async (device) => (await prepareClearing(device))();

function addFebruary(router) {
  const at = '2026-02-10';
  const slip = entry('counter', { at });
  const entries = [
    ...['batch', 'counter', 'counter', 'member', 'settlement'].map((kind) => entry(kind, { at })),
    entry('void', { ...voidDrafts('vc:b1', ['stolen'])[0], at }),
    entry('count', { batch: 'vc:b1', gone: 4, at }),
    slip,
    entry('undo', { of: slip.id }),
  ];
  for (const one of entries) addEntry(router, one);
  for (const user of ['a', 'ب', 'x-|-y']) addRecord(router, { user, date: 'feb/11/2026', comment: 'vc:b1' });
  addRecord(router, { user: 'old', date: 'feb/11/2026', comment: 'vc-417-02.01.26-\udce4\udcee' });
  addRecord(router, { user: 'prepaid', date: 'feb/11/2026', comment: 'vc:paid_a' });
  // One code on two devices in the same second.
  for (const mac of ['01', '02'])
    router.add(SCRIPTS, {
      name: record({ date: '2026-02-12' }).replace(':30-', `:${mac}-`),
      comment: 'mikhmon',
    });
}

describe.each(TRANSPORTS)('over %s', (protocol) => {
  test('a device that had not read the cleared months has every figure, and knows which cards were used', async () => {
    const site = await openSite({ protocol });
    const [owner, late] = [await newDevice(site), await newDevice(site)];
    addRecords(site.router, 10, { date: '2026-01-05' });
    await copySales(late);
    addFebruary(site.router);
    const before = await readFigures(owner);
    expect(before).toMatchObject({ total: { count: 19 }, owes: { Kiosk: 15_000 } });
    expect(await clearAll(owner)).toEqual({ kind: 'cleared', removed: 25, left: 0 });
    expect(site.router.rows(SCRIPTS)).toHaveLength(3);

    for (const device of [owner, late, await newDevice(site)]) {
      expect(await readFigures(device)).toEqual(before);
      const evidence = await readEvidence(device);
      expect(issuedCodeWasUsed('a', evidence)).toBe(true);
      expect(saleOf({ name: 'ب', comment: 'vc:b1' }, evidence.sales).at).toBe(wall('2026-02-11 14:05:19'));
      expect(tillState(evidence.books, { device: 'd1', shift: 0 }).expected).toBe(101_000);
      expect(countPhoneOnlySales(device.storage, device.routerId)).toBe(0);
    }
  });

  test('Put back revives no card whose sale another device has cleared', async () => {
    const site = await openSite({ protocol });
    addDayPlan(site.router);
    const batch = batchOf(['spent', 'lost'], { routerId: site.routerId });
    await site.storage.save([put(batches, batch, batch)]);
    addRecord(site.router, { user: 'spent', date: '2026-02-05', comment: 'vc:b1' });
    await clearAll(await newDevice(site));
    await putBackVanished(site, ['spent', 'lost']);
    expect(codesOn(site.router)).toEqual(['lost']);
  });

  test('two devices that clear at once leave one summary, and a late entry adds to it', async () => {
    const site = await openSite({ protocol });
    const [owner, cashier] = [await newDevice(site), await newDevice(site)];
    addRecords(site.router, 20, { date: '2026-02-05', price: '1' });
    await recordEntries(cashier, [draft('counter', { at: '2026-02-28' })]);
    const clearings = [await prepareClearing(owner), await prepareClearing(cashier)];
    await Promise.all(clearings.map((clear) => clear()));
    expect(site.router.rows(SCRIPTS)).toHaveLength(1);

    await sendEntries(cashier);
    expect((await readFigures(owner)).total).toEqual({ count: 21, amount: 25_000 });
    await clearAll(owner);
    expect(entryRows(site.router).map(({ name }) => name)).toEqual([
      'books-month-2026-02-1',
      'books-month-2026-02-2',
    ]);
    expect((await readFigures(await newDevice(site))).total).toEqual({ count: 21, amount: 25_000 });
  });
});

test('an entry that is sent again after its month was cleared counts once', async () => {
  const site = await openSite();
  const cashier = await newDevice(site);
  await recordEntries(cashier, [draft('counter', { at: '2026-02-28' })]);
  site.simulator.faults.add({ kind: 'lost-reply', match: { verb: 'add' } });
  await expect(sendEntries(cashier)).rejects.toMatchObject({ name: 'RouterError' });
  await clearAll(site);
  await sendEntries(cashier);
  expect((await readFigures(await newDevice(site))).total.count).toBe(1);
});

test.each(['2026-02-27', '2026-02-28'])(
  'a payment of %s that takes the id of a cleared one gives way to it on every device',
  async (at) => {
    const site = await openSite();
    const late = await newDevice(site);
    await recordEntries(late, [draft('member', { id: 'february', at, amount: 1 })]);
    addEntry(site.router, entry('member', { id: 'february', at: '2026-02-28', amount: 2 }));
    await clearAll(site);
    await sendEntries(late);
    for (const device of [late, site, await newDevice(site)]) {
      expect((await readFigures(device)).total).toEqual({ count: 1, amount: 2 });
    }
  },
);

test('an entry that a power cut took is missed at the next update, though a later one arrived', async () => {
  const site = await openSite();
  const cashier = await newDevice(site);
  await copySales(cashier);
  for (const id of ['lost', 'kept']) {
    await recordEntries(cashier, [draft('counter', { id })]);
    await sendEntries(cashier);
    if (id === 'lost') site.router.remove(SCRIPTS, 'books-lost');
  }
  await copySales(cashier);
  expect(countPhoneOnlySales(cashier.storage, cashier.routerId)).toBe(1);
});

test('a sale in an old code page counts once when a device on the other protocol has summarised it', async () => {
  const site = await openSite({ quirks: { invalidUtf8: 'escaped' } });
  addRecord(site.router, { date: '2026-02-05', user: '\udce4\udcee', comment: 'vc-417-02.01.26-\udce4' });
  await copySales(site);
  await clearAll(await newDevice(await connect('api', { router: site.router })));
  expect((await readFigures(site)).total.count).toBe(1);
});

test('a busy month goes on in further summaries, which take under 20 bytes a sale', async () => {
  const site = await openSite();
  for (let sale = 0; sale < 3000; sale++) {
    const [date, time] = new Date((wall('2026-02-01') + sale * 800) * 1000)
      .toISOString()
      .slice(0, 19)
      .split('T');
    addRecord(site.router, {
      date,
      time,
      user: String(500_000 + sale),
      comment: `vc:b${Math.floor(sale / 100)}`,
    });
  }
  await clearAll(site);
  const lengths = entryRows(site.router).map(({ source }) => source.length);
  expect(Math.max(...lengths)).toBeLessThanOrEqual(16_000);
  expect(lengths.reduce((sum, length) => sum + length)).toBeLessThan(20 * 3000);
  const other = await newDevice(site);
  await copySales(other);
  expect([...(await heldBy(other)).sales.sales()]).toHaveLength(3000);
});

test('clearing is offered on a small board before anything is held back', () => {
  const board = (freeKb) => ({ freeDisk: freeKb * 1024, totalDisk: 16 * 1024 ** 2 });
  expect([278, 150].map((free) => isShortOfRoom(board(free), 400))).toEqual([false, true]);
  expect([isShortOfRoom(board(150), 0), isShortOfRoom({ freeDisk: 0, totalDisk: 0 }, 400)]).toEqual([
    false,
    false,
  ]);
});
