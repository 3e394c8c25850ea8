import { SCRIPTS } from '@simulator/core/paths';
import { salesOf } from '@test/support/plans';
import { addRecord, addRecords, openSite, wall } from '@test/support/sales';
import { drop } from '@/storage/table';
import { salesPages } from '@/storage/tables/sales';
import { clearOldMonths, exportOldMonths, findOldMonths } from './clear';
import { openSalesCopy, SalesCopy } from './copy';
import { countPhoneOnlySales } from './phone-only';
import { syncSales } from './sync';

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
  expect(months.map(({ month, sales, amount }) => [month, sales.length, amount])).toEqual([
    [wall('2026-01-01'), 300, 1_200_000_000],
    [wall('2026-02-01'), 150, 600_000_000],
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
    expect(countPhoneOnlySales(storage, routerId)).toBe(450);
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

test('a run that is cut off loses nothing, warns of all that may be gone, and can be repeated', async () => {
  const { simulator, router, run, storage, routerId, salesCopy, clear, onPhone } = await exportedSite();
  simulator.faults.add({ kind: 'lost-reply', match: { verb: 'remove' }, nth: 2 });
  await expect(clear()).rejects.toMatchObject({ name: 'RouterError' });
  expect(countPhoneOnlySales(storage, routerId)).toBe(450);
  await syncSales(run, salesCopy);
  expect(countPhoneOnlySales(storage, routerId)).toBe(400);
  expect(await clear()).toMatchObject({ kind: 'cleared', left: 0 });
  expect([salesOf(router).length, await onPhone()]).toEqual([13, 463]);
});
