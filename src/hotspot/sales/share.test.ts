import { SCRIPTS } from '@simulator/core/paths';
import { addEntry, entry, entryRows, figuresOf, heldBy, newDevice, readFigures } from '@test/support/books';
import { addRecord, addRecords, openSite, record, wall } from '@test/support/sales';
import { batchOf } from '@test/support/sample-records';
import { TRANSPORTS } from '@test/support/simulators';
import { put } from '@/storage/table';
import { batches } from '@/storage/tables/batches';
import { sites } from '@/storage/tables/sites';
import { handedOverUnused } from '../figures/handed-over';
import { departureOf } from '../voucher/departed';
import { readEvidence } from '../voucher/evidence';
import { openSalesCopy, SalesCopy } from './copy';
import { sendEntries } from './send';
import { countUnshared, findUnshared, shareAll } from './share';
import { copySales } from './sync';
import { strikeOut, vanishedMoney } from './vanished';

const unsharedOn = async (device) => countUnshared((await copySales(device)).salesCopy);

/** As the version before the books left it: these sales were cleared, and exist nowhere else. */
async function olderDevice(site, users, made, details) {
  const device = await newDevice(site);
  const { storage, routerId } = device;
  const cleared = users.map((user) => record({ user, date: 'jan/10/2026', price: '5000', comment: 'vc:b1' }));
  await (await openSalesCopy(storage, routerId)).keep(cleared);
  await storage.save([
    ...made.map((batch) => put(batches, { routerId, id: batch.id }, { ...batch, routerId })),
    put(sites, { routerId }, { currency: '', hotspotName: '', loginAddress: '', ...details }),
  ]);
  return device;
}

const KIOSK = batchOf(['a', 'b', 'c', 'd', { name: 'stolen', voidedAt: 1 }], { seller: 'Kiosk' });
const counterSale = (id) => batchOf([{ name: id, handedOverAt: 1 }], { id: `sold-${id}`, counterSale: true });

describe.each(TRANSPORTS)('over %s', (protocol) => {
  test('what a device held is in its figures at once, and reaches others only when it is shared', async () => {
    const site = await openSite({ protocol });
    addRecord(site.router, { user: 'used', comment: 'vc:sold-used', price: '5000' });
    const made = [KIOSK, counterSale('used'), counterSale('waiting')];
    const owner = await olderDevice(site, ['a', 'b'], made, { currency: 'IDR' });
    const before = await readFigures(owner);
    expect(before).toMatchObject({
      total: { count: 3 },
      sellers: { Kiosk: [2, 10_000_000] },
      owes: { Kiosk: 0 },
    });
    await sendEntries(owner);
    expect([await unsharedOn(owner), site.router.journal.writes]).toEqual([6, []]);

    await shareAll(owner);
    const other = await newDevice(site);
    expect([await readFigures(owner), await readFigures(other), await unsharedOn(owner)]).toEqual([
      before,
      before,
      0,
    ]);
    expect(handedOverUnused(await heldBy(other))).toEqual({ count: 1, amount: 5_000_000 });
    expect(other.storage.get(sites, other).currency).toBe('IDR');
    expect(departureOf('stolen', await readEvidence(other), 0)).toBe('voided');

    addRecord(site.router, { user: 'c', comment: 'vc:b1', date: '2026-03-21' });
    expect((await readFigures(other)).owes).toEqual({ Kiosk: 5_000_000 });
  });

  test('two devices that carry over overlapping pasts at once count nothing twice', async () => {
    const site = await openSite({ protocol });
    const devices = [
      await olderDevice(site, ['a', 'b'], [KIOSK], { currency: 'IDR' }),
      await olderDevice(site, ['b', 'c'], [KIOSK], {}),
    ];
    await Promise.all(devices.map(shareAll));
    for (const device of [...devices, await newDevice(site)]) {
      expect(await readFigures(device)).toMatchObject({
        total: { count: 3 },
        sellers: { Kiosk: [3, 15_000_000] },
      });
      expect(await unsharedOn(device)).toBe(0);
    }
  });

  test.each([
    ['price', { price: '7500' }, 7_500_000],
    ['date', { date: '2026-03-13' }, 75_000_000],
  ])('a record whose %s was corrected on the router counts once', async (_, correction, amount) => {
    const site = await openSite({ protocol });
    const id = addRecord(site.router, { price: '75000' });
    await copySales(site);
    site.router.set(SCRIPTS, id, { name: record({ price: '75000', ...correction }) });
    const figures = await readFigures(site, { whole: true });
    expect([figures.total, await unsharedOn(site)]).toEqual([{ count: 1, amount }, 0]);
    expect(await figuresOf((await SalesCopy.read(site.storage, site.routerId)).ledger)).toEqual(figures);
    expect(await readFigures(await newDevice(site))).toEqual(figures);
  });

  test('a sale and a payment that vanished are shown, and once struck out count on no device', async () => {
    const site = await openSite({ protocol });
    addRecords(site.router, 1, { price: '1' });
    const ids = [addRecord(site.router, { user: 'gone' }), addEntry(site.router, entry('counter'))];
    const [owner, cashier] = [await newDevice(site), await newDevice(site)];
    for (const device of [owner, cashier]) await copySales(device);
    for (const id of ids) site.router.remove(SCRIPTS, id);
    expect([await unsharedOn(owner), (await readFigures(owner)).total.count]).toEqual([2, 3]);

    const { salesCopy } = await copySales(owner);
    const vanished = vanishedMoney(await findUnshared(owner), salesCopy.ledger.books);
    expect(vanished).toMatchObject([{ name: 'gone', at: wall('2026-03-14 14:05:19') }, { amount: 5000 }]);
    for (const one of vanished) await strikeOut(salesCopy, one);
    await sendEntries(owner);
    for (const device of [owner, cashier]) {
      expect([(await readFigures(device)).total, await unsharedOn(device)]).toEqual([
        { count: 1, amount: 1000 },
        0,
      ]);
    }
    expect((await heldBy(owner)).sales.salesOf('gone')).toHaveLength(1);
  });
});

test('an entry that was edited on the router is put right by a device that read it before', async () => {
  const site = await openSite();
  const id = addEntry(site.router, entry('counter'));
  await copySales(site);
  site.router.set(SCRIPTS, id, { source: entryRows(site.router)[0].source.replace('5000', '50') });
  await shareAll(site);
  expect((await readFigures(await newDevice(site))).total).toEqual({ count: 1, amount: 5000 });
});

test('sharing stops at a full disk, and keeps everything for later', async () => {
  const site = await openSite();
  const owner = await olderDevice(site, ['a'], [], {});
  site.router.fillDisk();
  await expect(shareAll(owner)).rejects.toMatchObject({ failure: { kind: 'disk-full' } });
  expect([await unsharedOn(owner), site.router.journal.writes]).toEqual([1, []]);
});
