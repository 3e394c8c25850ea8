import { SCRIPTS } from '@simulator/core/paths';
import { addEntry, draft, entry, newDevice } from '@test/support/books';
import { addRecord, addRecords, openSite, wall } from '@test/support/sales';
import { TRANSPORTS } from '@test/support/simulators';
import { salesPages } from '@/storage/tables/sales';
import { sites } from '@/storage/tables/sites';
import { recordEntries } from '../books/outbox';
import { noteRouterClock } from '../router-now';
import { readSale } from '../sales/sale';
import { sendEntries } from '../sales/send';
import { strikeDraft } from '../sales/strikes';
import { copySales } from '../sales/sync';
import { noteDay, readDayNote, renewDayNote } from './day-note';
import { amountNoted, fleetToday } from './fleet-takings';

const TODAY = { date: '2026-03-20', time: '09:00:00' };
const AT = '2026-03-20 10:00:00';

async function visit(device, options) {
  await noteRouterClock(device.run, device.storage, device.routerId);
  await noteDay((await copySales(device, options)).salesCopy);
  return readDayNote(device);
}

const renew = async (device) => renewDayNote(device, await readDayNote(device));

describe.each(TRANSPORTS)('over %s', (protocol) => {
  test('a renewal reads only new rows, and agrees with a device that read everything', async () => {
    const site = await openSite({ protocol });
    const { router } = site;
    addRecords(router, 2500, { date: '2026-03-19' });
    addRecord(router, { ...TODAY, user: 'struck', price: '70' });
    addRecord(router, { ...TODAY, user: 'kept', price: '1' });
    addEntry(router, entry('counter', { id: 'paid_undone', at: AT, amount: 500_000 }));
    await recordEntries(site, [draft('counter', { id: 'paid_own', at: AT, amount: 2000 })]);
    expect(amountNoted(await visit(site))).toBe(573_000);

    await sendEntries(site);
    const struck = router.rows(SCRIPTS).find(({ name }) => name.includes('struck'));
    addEntry(router, entry('strike', strikeDraft(readSale(struck.name))));
    addEntry(router, entry('undo', { of: 'paid_undone' }));
    addRecord(router, { ...TODAY, user: 'prepaid', price: '900', comment: 'vc:paid_own' });
    addRecord(router, { ...TODAY, user: 'new', price: '4' });
    const read = jest.spyOn(site.storage, 'read');
    const [printed, written] = [router.journal.rowsPrinted, router.journal.writes.length];

    const note = await renew(site);
    expect(amountNoted(note)).toBe(7000);
    expect(amountNoted(await renewDayNote(site, note))).toBe(7000);
    expect(router.journal.rowsPrinted - printed).toBeLessThan(25);
    expect(router.journal.writes).toHaveLength(written);
    expect(read.mock.calls.map(([table]) => table)).not.toContain(salesPages);
    expect(amountNoted(await visit(await newDevice(site)))).toBe(7000);
  });

  test("a new day starts from nothing, and the copy's older figure does not come back", async () => {
    const site = await openSite({ protocol });
    addRecord(site.router, { ...TODAY, price: '5' });
    await noteRouterClock(site.run, site.storage, site.routerId);
    const { salesCopy } = await copySales(site);
    await noteDay(salesCopy);
    site.router.clock.advance(86_400);
    addRecord(site.router, { ...TODAY, date: '2026-03-21', price: '2' });
    await renew(site);
    await noteDay(salesCopy);
    const note = await readDayNote(site);
    expect([note.day, amountNoted(note)]).toEqual([wall('2026-03-21'), 2000]);
  });

  test('a router that was never opened is read with its currency, unless its list is long', async () => {
    const site = await openSite({ protocol });
    addRecords(site.router, 2, { ...TODAY, price: '3' });
    addEntry(site.router, entry('shop', { currency: 'KES', hotspotName: '', loginAddress: '' }));
    expect(amountNoted(await renewDayNote(site, undefined))).toBe(6000);
    expect(site.storage.get(sites, site).currency).toBe('KES');

    addRecords(site.router, 2000);
    const other = await newDevice(site);
    expect(await renew(other)).toBeUndefined();
    expect(await visit(other, { wholeReadLimit: 2000 })).toBeUndefined();
  });
});

describe('all routers together', () => {
  const today = wall('2026-03-20');
  const router = (currency, amounts, { day = today, readAt = 5 } = {}) => ({
    today,
    currency,
    note: { day, readAt, takings: Object.entries(amounts).map(([id, amount]) => [id, day + 60, amount]) },
  });

  test('keep each currency apart', () => {
    const all = [
      router('', { a: 1 }),
      router('KES', { b: 10 }),
      router('kes', { c: 20 }),
      router('UGX', { d: 400 }),
    ];
    expect(fleetToday(all).sums).toEqual([
      { currency: 'KES', amount: 30 },
      { currency: 'UGX', amount: 400 },
      { currency: '', amount: 1 },
    ]);
  });

  test("count once what a replacement took over, and leave out yesterday's figure", () => {
    const replaced = router('KES', { a: 1, b: 2 }, { readAt: 3 });
    const stale = router('KES', { z: 900 }, { day: today - 86_400, readAt: 1 });
    expect(fleetToday([replaced, stale, router('KES', { a: 1, b: 2, c: 4 })])).toEqual({
      sums: [{ currency: 'KES', amount: 7 }],
      routers: 2,
      readAt: 3,
    });
    expect(fleetToday([stale])).toBeUndefined();
  });
});
