import Papa from 'papaparse';
import { seedMikhmonSite } from '@simulator/sites/mikhmon';
import { entry, ledgerOf } from '@test/support/books';
import { addRecord, openSite, wall } from '@test/support/sales';
import { clockOffsets } from '@/storage/tables/sales';
import { openSalesCopy, SalesCopy } from '../sales/copy';
import { isoDay, namedRange } from '../days';
import { handedOverUnused } from './handed-over';
import { buildReport, chartBars } from './report';
import { noteRouterClock, routerNow } from '../router-now';
import { SALES_COLUMNS, salesCsv } from './sales-csv';
import { Takings } from './takings';
import { syncSales } from '../sales/sync';

const MARCH = { first: wall('2026-03-01'), last: wall('2026-03-31') };

const takingsOf = (...items) =>
  new Takings(ledgerOf(...items.map((item, index) => (item.kind ? item : { user: `u${index}`, ...item }))));

const inUnits = (lines, name = (subject) => subject) =>
  Object.fromEntries(
    lines.map(({ subject, count, amount }) => [name(subject), { count, total: amount / 1000 }]),
  );

test.each(['rest', 'api'])(
  'a year of Mikhmon on RouterOS 7 adds up over %s, with no write to the router',
  async (protocol) => {
    const { router, run, storage, routerId } = await openSite({ protocol, version: '7.16' });
    const { sales } = seedMikhmonSite(router, { users: 5000, records: 13_000 });
    const salesCopy = await openSalesCopy(storage, routerId);
    await syncSales(run, salesCopy);

    // As the next launch reads it.
    const takings = new Takings((await SalesCopy.read(storage, routerId)).ledger);
    const report = await buildReport(takings, { first: wall('2025-01-01'), last: MARCH.last });
    expect(report.total).toEqual({ count: sales.count, amount: sales.total * 1000 });
    expect(inUnits(report.byDay, isoDay)).toEqual(sales.byDay);
    expect(inUnits(report.byPlan)).toEqual(sales.byProfile);
    expect(inUnits(chartBars(takings, report.range).bars, (month) => isoDay(month).slice(0, 7))).toEqual(
      sales.byMonth,
    );
    expect(takings.ledger.sales.unreadable).toHaveLength(sales.unreadable);
    expect(router.journal.writes).toEqual([]);
    expect(new Set(router.journal.requests.at(-2).proplist)).toEqual(new Set(['.id', 'name']));
  },
);

test.each(['202-13', '112025', 'nov2025', '*sys'])(
  "a record with the owner %s counts in the router's month",
  async (owner) => {
    const { router, run, storage, routerId } = await openSite({
      version: '7.20',
      now: '2025-11-14 12:00:00',
    });
    addRecord(router, { date: '2025-11-13', price: '0.25' }, { owner, source: '2025-11-13' });
    const salesCopy = await openSalesCopy(storage, routerId);
    await syncSales(run, salesCopy);
    await noteRouterClock(run, storage, routerId);
    const now = routerNow(storage.get(clockOffsets, { routerId }));
    expect(new Takings(salesCopy.ledger).total(namedRange('thisMonth', now))).toEqual({
      count: 1,
      amount: 250,
    });
    expect(new Takings(salesCopy.ledger).total(namedRange('today', now))).toEqual({ count: 0, amount: 0 });
  },
);

test('a range holds the whole of its first and last day, and small prices add up exactly', async () => {
  const takings = takingsOf(
    { date: '2026-02-28', time: '23:59:59' },
    { date: '2026-03-01', time: '00:00:00', price: '0.1' },
    { date: '2026-03-31', time: '23:59:59', price: '0.2' },
    { date: '2026-04-01', time: '00:00:00' },
  );
  expect((await buildReport(takings, MARCH)).total).toEqual({ count: 2, amount: 300 });
});

test("sellers come from Mikhmon's note or our own batch, and counter sales share one line", async () => {
  const batches = [entry('batch'), entry('batch', { batch: 'vc:s1', seller: '', single: true })];
  const comments = ['vc:b1', 'vc-417-03.14.26-kiosk', 'vc:s1', 'vc:sold-s2', 'vc:other', 'up-room 12', ''];
  const report = await buildReport(
    takingsOf(...batches, ...comments.map((comment) => ({ comment, price: '1' }))),
    MARCH,
  );
  expect(inUnits(report.bySeller)).toEqual({ Kiosk: { count: 2, total: 2 }, '': { count: 5, total: 5 } });
  expect(report.byBatch.map(({ subject, count }) => `${subject.kind} ${count}`)).toEqual([
    'single 2',
    'none 2',
    'ours 1',
    'mikhmon 1',
    'elsewhere 1',
  ]);
});

test("one day's chart shows the week that leads up to it", () => {
  const takings = takingsOf({ date: '2026-03-08' }, { date: '2026-03-14' });
  const { bars } = chartBars(takings, namedRange('today', wall('2026-03-14')));
  expect(bars.map(({ count }) => count)).toEqual([1, 0, 0, 0, 0, 0, 1]);
});

test('a voucher is handed over but unused until its sale is recorded or it is voided', async () => {
  const sold = ['waiting', 'used', 'voided'].map((id) =>
    entry('batch', { batch: `vc:sold-${id}`, count: 1, single: true }),
  );
  const voided = entry('void', { batch: 'vc:sold-voided', marks: ['0'], why: 'voided' });
  expect(handedOverUnused(ledgerOf(...sold, entry('batch'), voided, { comment: 'vc:sold-used' }))).toEqual({
    count: 1,
    amount: 4000,
  });
});

test("a user's sales are found oldest first, by the exact name", async () => {
  const { sales } = ledgerOf(
    { user: 'ab', time: '15:00:00' },
    { user: 'abc' },
    { user: 'ab', time: '09:00:00' },
  );
  expect(sales.salesOf('ab').map(({ at }) => at)).toEqual([
    wall('2026-03-14 09:00:00'),
    wall('2026-03-14 15:00:00'),
  ]);
});

test('the CSV has every field of every sale, and none opens as a formula', async () => {
  const takings = takingsOf(
    { user: '=cmd()', price: '0.25', profile: 'a,"b"' },
    ...Array(300).fill({}),
    entry('member', { at: '2026-03-15', by: '@Sari' }),
  );
  const csv = await salesCsv(takings.within(), SALES_COLUMNS, String);
  const { data } = Papa.parse(csv, { header: true, skipEmptyLines: true });
  expect(data).toHaveLength(302);
  expect(data.at(-1)).toMatchObject({ user: 'Room 4', price: '90', tender: 'cash', by: "'@Sari" });
  expect(data[0]).toEqual({
    date: '2026-03-14',
    time: '14:05:19',
    user: "'=cmd()",
    plan: 'a,"b"',
    price: '0.25',
    seller: 'kiosk-2',
    batch: 'vc-417-03.14.26-kiosk-2',
    validity: '1d',
    address: '10.5.50.23',
    device: '02:00:5E:10:20:30',
    tender: '',
    by: '',
  });
});
