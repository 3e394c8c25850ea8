import fc from 'fast-check';
import { SCRIPTS } from '@simulator/core/paths';
import { addEntry, entry } from '@test/support/books';
import { salesOf } from '@test/support/plans';
import { addRecord, addRecords, openSite, record, wall } from '@test/support/sales';
import { memoryDatabase } from '@/platform/database/memory';
import { Storage } from '@/storage/storage';
import { drop } from '@/storage/table';
import { salesPages } from '@/storage/tables/sales';
import { Takings } from '../figures/takings';
import { openSalesCopy, SalesCopy } from './copy';
import { countPhoneOnlySales } from './phone-only';
import { syncSales } from './sync';

async function syncedSite(count, options) {
  const site = await openSite(options);
  const ids = addRecords(site.router, count);
  const salesCopy = await openSalesCopy(site.storage, site.routerId);
  const sync = (syncOptions) => syncSales(site.run, salesCopy, syncOptions);
  await sync();
  site.router.journal.clear();
  /** As the next launch would find them. */
  const stored = async () => {
    const { index: salesIndex } = await SalesCopy.read(await Storage.open(site.database), site.routerId);
    return [...salesIndex.sales()].map((sale) => sale.record).sort();
  };
  return {
    ...site,
    ids,
    salesCopy,
    sync,
    stored,
    phoneOnly: () => countPhoneOnlySales(site.storage, site.routerId),
  };
}

describe.each(['rest', 'api'])('over %s', (protocol) => {
  test('20 new sales take two small requests, and nothing is written', async () => {
    const { router, sync, stored } = await syncedSite(1200, { protocol });
    addRecords(router, 20);
    await sync();
    expect(router.journal.requests).toHaveLength(2);
    expect(router.journal.rowsPrinted).toBeLessThan(25);
    expect(router.journal.writes).toEqual([]);
    expect(await stored()).toEqual(salesOf(router).sort());
  });

  test('several hundred new sales, among other scripts, are read without the old ones', async () => {
    const { router, sync, stored } = await syncedSite(1200, { protocol });
    addRecords(router, 30);
    router.add(SCRIPTS, { name: 'nightly-backup' });
    addRecords(router, 600);
    await sync();
    expect(router.journal.rowsPrinted).toBeLessThan(640);
    expect(await stored()).toEqual(salesOf(router).sort());
  });

  test('a reply that is cut off keeps nothing, and the next try gets everything', async () => {
    const { simulator, router, sync, salesCopy, stored } = await syncedSite(0, { protocol });
    addRecords(router, 100);
    const match = ({ menu, args }) => menu === SCRIPTS && !(args && 'count-only' in args);
    simulator.faults.add({ kind: 'cut-reply', atByte: 5000, match, times: Infinity });
    await expect(sync()).rejects.toMatchObject({ name: 'RouterError' });
    expect(salesCopy.index.size).toBe(0);
    simulator.faults.clear();
    await sync();
    expect(await stored()).toHaveLength(100);
  });
});

test('a customer who logs in between the count and the list costs no whole read', async () => {
  const { simulator, router, sync, stored } = await syncedSite(300);
  simulator.faults.add({
    kind: 'meanwhile',
    nth: 2,
    match: { menu: SCRIPTS },
    run: () => addRecords(router, 1),
  });
  await sync();
  expect(router.journal.rowsPrinted).toBeLessThan(10);
  expect(await stored()).toHaveLength(301);
});

test('records cleared on the router stay on the phone, and are counted as existing only there', async () => {
  const { router, ids, sync, stored, phoneOnly } = await syncedSite(50);
  expect(phoneOnly()).toBe(0);
  ids.slice(10, 15).forEach((id) => router.remove(SCRIPTS, id));
  addRecords(router, 5);
  await sync();
  expect(await stored()).toHaveLength(55);
  expect(phoneOnly()).toBe(5);
});

test('removed records never hide as many new ones, however many come in', async () => {
  const { router, ids, sync, salesCopy } = await syncedSite(20);
  for (let sold = 35; sold < 50; sold++) {
    const before = salesCopy.index.size;
    router.remove(SCRIPTS, ids.splice(1, 1)[0]);
    addRecords(router, sold);
    await sync();
    expect(salesCopy.index.size).toBe(before + sold);
  }
});

test('a replaced router that reuses every id, for as many sales, adds to the old ones', async () => {
  const { router, ids, sync, stored, phoneOnly } = await syncedSite(20);
  router.wipe();
  ids.forEach((id) => addRecord(router, { user: `new${id}` }, { '.id': id }));
  await sync().catch(sync);
  expect(await stored()).toHaveLength(40);
  expect(phoneOnly()).toBe(20);
});

test('a swap in the middle of the list, which no count shows, is caught by the weekly whole read', async () => {
  const { router, ids, sync, stored } = await syncedSite(20);
  router.remove(SCRIPTS, ids[9]);
  addRecord(router, { user: 'swapped' }, { '.id': ids[9] });
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 8 * 86_400_000);
  await sync().finally(() => clock.mockRestore());
  expect(await stored()).toContain(record({ user: 'swapped' }));
});

test('sales made while the clock was wrong are fetched, and pointed out', async () => {
  const { router, sync, salesCopy } = await syncedSite(5);
  addRecord(router, { date: 'jan/02/1970', user: 'early' });
  addEntry(router, entry('counter', { id: 'paid', at: '1970-01-03' }));
  addRecord(router, { date: '2031-01-01', user: 'late' });
  await sync();
  const misdated = (now) =>
    new Takings(salesCopy.ledger).misdated(wall(now)).map(({ sale, entry }) => sale?.user ?? entry.id);
  expect(misdated('2026-03-20')).toEqual(['early', 'paid', 'late']);
  expect(misdated('1970-01-02')).toEqual(['early', 'paid']);
});

test('a comment in an old code page is one sale over both protocols', async () => {
  const { router, salesCopy, sync } = await syncedSite(0, { quirks: { invalidUtf8: 'escaped' } });
  addRecord(router, { comment: 'vc-417-03.14.26-\udce4\udcee\udcec' });
  await sync();
  await syncSales((await openSite({ protocol: 'api', router })).run, salesCopy, { whole: true });
  expect(salesCopy.index.size).toBe(1);
});

test("a long first read can be put off, at the cost of a count each time, and one look for the shop's details", async () => {
  const { router, run, storage, routerId } = await openSite();
  addRecords(router, 30);
  const salesCopy = await openSalesCopy(storage, routerId);
  expect(await syncSales(run, salesCopy, { wholeReadLimit: 29 })).toEqual({ kind: 'put-off', onRouter: 30 });
  await syncSales(run, salesCopy, { wholeReadLimit: 29 });
  expect(router.journal.requests).toHaveLength(3);
  expect(await syncSales(run, salesCopy, { wholeReadLimit: 30 })).toEqual({ kind: 'current' });
  expect(salesCopy.index.size).toBe(30);
});

test('sales that the phone failed to save are not shown, and are fetched again', async () => {
  const { router, database, salesCopy, sync, stored } = await syncedSite(5);
  addRecords(router, 3);
  jest.spyOn(database, 'write').mockRejectedValueOnce(new Error('full'));
  await expect(sync()).rejects.toMatchObject({ problem: 'write-failed' });
  expect(salesCopy.index.size).toBe(5);
  await sync();
  expect(await stored()).toHaveLength(8);
});

test('a stored copy that has lost a page is filled again from the router', async () => {
  const { run, storage, routerId, stored } = await syncedSite(700);
  const [page] = await storage.read(salesPages, routerId);
  await storage.save([drop(salesPages, { routerId, id: page.id })]);
  await syncSales(run, await SalesCopy.read(storage, routerId));
  expect(await stored()).toHaveLength(700);
});

test('a deleted router gets none of its sales back from a reading that was under way', async () => {
  const { router, storage, routerId, sync, stored } = await syncedSite(5);
  addRecords(router, 1);
  await storage.removeRouter(routerId);
  await expect(sync()).rejects.toMatchObject({ problem: 'write-failed' });
  expect(await stored()).toEqual([]);
  expect((await openSalesCopy(storage, routerId)).index.size).toBe(0);
});

test('whatever happens to the list, the phone holds each record that it could have seen exactly once', async () => {
  const { router, run } = await openSite();
  const rows = () => router.rows(SCRIPTS, { comment: 'mikhmon' });
  const remove = (some) => some.forEach((row) => router.remove(SCRIPTS, row['.id']));
  const table = router.machine.table(SCRIPTS);
  const steps = {
    sell: (size) => addRecords(router, size),
    skipIds: (size) => (table.nextId += size),
    clearOldest: (size) => remove(rows().slice(0, size)),
    clearMiddle: (size) => remove(rows().slice(1, -1).slice(0, size)),
    clearNewestAndReuseIds(size) {
      remove(rows().slice(-size));
      table.nextId = parseInt(rows().at(-1)?.['.id'].slice(1) ?? '0', 16) + 1;
    },
    renumber(size) {
      const before = rows();
      remove(before);
      table.nextId = size;
      before.forEach(({ name }) => router.add(SCRIPTS, { name, comment: 'mikhmon' }));
    },
  };
  const step = fc.tuple(fc.constantFrom('sell', ...Object.keys(steps)), fc.integer({ min: 1, max: 60 }));
  await fc.assert(
    fc.asyncProperty(fc.array(fc.array(step, { maxLength: 4 }), { maxLength: 6 }), async (rounds) => {
      remove(rows());
      const storage = await Storage.open(memoryDatabase());
      const expected = new Set();
      for (const round of rounds) {
        round.forEach(([name, size]) => steps[name](size));
        salesOf(router).forEach((name) => expected.add(name));
        await syncSales(run, await SalesCopy.read(storage, 'cafe'));
        const pages = await storage.read(salesPages, 'cafe');
        expect(pages.flatMap(({ records }) => records).sort()).toEqual([...expected].sort());
        expect(countPhoneOnlySales(storage, 'cafe')).toBe(expected.size - rows().length);
      }
    }),
    { seed: 5, numRuns: 60 },
  );
});
