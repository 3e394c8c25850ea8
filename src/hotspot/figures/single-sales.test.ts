import fc from 'fast-check';
import { entry, ledgerOf } from '@test/support/books';
import { wall } from '@test/support/sales';
import { isoDay } from '../days';
import { periodBefore, periodRange } from './periods';
import { buildReport, totalOfSpan } from './report';
import { listSingleSales, searchSingleSales } from './single-sales';
import { Takings } from './takings';

const days = (first, last) => ({ first: wall(first), last: wall(last) });
const MARCH = days('2026-03-01', '2026-03-31');
const takingsOf = (...items) => new Takings(ledgerOf(...items));

test('every line of a report opens to the sales that it adds up', async () => {
  const sold = fc.record({
    date: fc.constantFrom('2026-02-28', '2026-03-01', '2026-03-31'),
    time: fc.constantFrom('00:00:00', '09:59:59', '10:00:00', '23:59:59'),
    plan: fc.constantFrom('', 'Day-1', 'يوم'),
    how: fc.constantFrom('cash', 'free', 'vc:b1', 'vc-1-03.01.26-Kiosk', 'vc-2-03.01.26-kiosk', ''),
    price: fc.nat(9000),
  });
  const property = fc.asyncProperty(fc.array(sold, { maxLength: 25 }), async (all) => {
    const takings = takingsOf(
      ...all.map(({ date, time, plan, how, price }, index) =>
        ['cash', 'free'].includes(how)
          ? entry('counter', { at: `${date} ${time}`, plan, tender: how, amount: price })
          : { date, time, user: `u${index}`, profile: plan, comment: how, price: String(price) },
      ),
    );
    const report = await buildReport(takings, MARCH);
    const behind = async (line) =>
      (await searchSingleSales(await listSingleSales(takings, { ...MARCH, line }), '')).total;
    expect(await behind(undefined)).toEqual(report.total);
    for (const name of ['Plan', 'Seller', 'Batch', 'Day', 'Hour', 'Tender']) {
      const lines = report[`by${name}`];
      expect(lines.reduce((sum, { count }) => sum + count, 0)).toBe(report.total.count);
      for (const { key, count, amount } of lines)
        expect(await behind({ by: name.toLowerCase(), key: String(key) })).toEqual({ count, amount });
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 40 });
});

test('the busiest hour is the one with the most sales, not the most money', async () => {
  const at = (time, price) => ({ time, user: time, price });
  const takings = takingsOf(at('09:10:00', '900'), at('18:00:00', '1'), at('18:59:59', '1'));
  const { byHour } = await buildReport(takings, MARCH);
  expect(byHour.map(({ subject, count }) => [subject / 3600, count])).toEqual([
    [18, 2],
    [9, 1],
  ]);
});

describe('searching', () => {
  const listed = () =>
    listSingleSales(
      takingsOf(
        { user: '4417', comment: 'vc-1-03.01.26-Çarşı' },
        entry('counter', { id: 'paid_abc', at: '2026-03-31 23:00:00', by: 'Ana' }),
        { date: '2026-04-01', user: 'w4x9ty', comment: 'vc:paid_abc' },
        entry('member', { at: '2026-03-02' }),
      ),
      MARCH,
    );

  test.each([
    ['', ['w4x9ty', '4417', 'Room 4']],
    ['٤٤١٧', ['4417']],
    ['ÇARŞI', ['4417']],
    [' W4X ', ['w4x9ty']],
    ['day-1 ana', ['w4x9ty']],
    ['room', ['Room 4']],
    ['.*', []],
  ])('for %j finds %j', async (typed, customers) => {
    const { found } = await searchSingleSales(await listed(), typed);
    expect(found.map(({ customer }) => customer)).toEqual(customers);
  });

  test('stops when it is called off', async () => {
    expect(await searchSingleSales(await listed(), 'a', AbortSignal.abort())).toBeUndefined();
  });
});

test.each([
  [0, '2026-03-01', '2026-03-07'],
  [1, '2026-02-23', '2026-03-01'],
  [6, '2026-02-28', '2026-03-06'],
])('on a Sunday, a week that starts on day %i runs from %s to %s', (weekStart, first, last) => {
  expect(periodRange('thisWeek', wall('2026-03-01 08:00:00'), weekStart)).toEqual(days(first, last));
});

test.each([
  ['today', '03-20', '03-20', '03-20 12:00:00', '2026-03-19 2026-03-19 12'],
  ['a past day', '03-01', '03-01', '03-20 12:00:00', '2026-02-28 2026-02-28'],
  ['a part week', '03-01', '03-07', '03-03 09:00:00', '2026-02-22 2026-02-24 9'],
  ['a part month', '03-01', '03-31', '03-20 12:00:00', '2026-02-01 2026-02-20 12'],
  ['a month that has outrun the last', '03-01', '03-31', '03-30 12:00:00', '2026-02-01 2026-02-28'],
  ['a short month', '02-01', '02-28', '03-20 12:00:00', '2026-01-01 2026-01-31'],
  ['the start of a month', '03-01', '03-15', '03-20 12:00:00', '2026-02-01 2026-02-15'],
  ['a running quarter', '01-01', '03-31', '02-10 06:00:00', '2025-10-01 2025-11-10 6'],
  ['any ten days', '03-05', '03-14', '03-20 12:00:00', '2026-02-23 2026-03-04'],
])('%s is compared with its like', (_, first, last, now, expected) => {
  const before = periodBefore(days(`2026-${first}`, `2026-${last}`), wall(`2026-${now}`));
  const hour = before.until === undefined ? [] : [(before.until - before.last) / 3600];
  expect([isoDay(before.first), isoDay(before.last), ...hour].join(' ')).toBe(expected);
});

test('the period before leaves out what was sold later in its last day', async () => {
  const takings = takingsOf(
    { date: '2026-02-20', time: '11:00:00', price: '1' },
    { date: '2026-02-20', time: '13:00:00', price: '20' },
  );
  const before = periodBefore(MARCH, wall('2026-03-20 12:00:00'));
  expect(await totalOfSpan(takings, before)).toEqual({ count: 1, amount: 1000 });
  expect(await listSingleSales(takings, before)).toHaveLength(1);
  expect(periodBefore(MARCH, wall('2026-02-01'))).toBeUndefined();
});
