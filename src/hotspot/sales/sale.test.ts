import fc from 'fast-check';
import { record, wall } from '@test/support/sales';
import { namedRange } from '../days';
import { readSale } from './sale';
import { readTypedDate } from './typed-date';

describe('a sales record', () => {
  test.each(['mar/14/2026', 'Mar/14/2026', '2026-03-14'])('dated %s is read whole', (date) => {
    expect(readSale(record({ date }))).toEqual({
      record: record({ date }),
      at: wall('2026-03-14 14:05:19'),
      user: 'k7m3p2',
      price: 4_000_000,
      address: '10.5.50.23',
      macAddress: '02:00:5E:10:20:30',
      validity: '1d',
      profile: 'Day-1',
      comment: 'vc-417-03.14.26-kiosk-2',
    });
  });

  test('from before plans were recorded still counts', () => {
    const sale = readSale('mar/14/2019-|-14:05:19-|-007-|-0.25-|-10.5.50.23-|-02:00:5E:10:20:30-|-1d');
    expect(sale).toMatchObject({ user: '007', price: 250, profile: '', comment: '' });
  });

  test('may lack the address, the device and the price', () => {
    const sale = readSale('2026-03-14-|-14:05:19-|-a-|--|--|--|-1d-|-Day-1-|-');
    expect(sale).toMatchObject({ user: 'a', price: 0, macAddress: '', profile: 'Day-1', comment: '' });
  });

  test('keeps its price when the user or the comment holds the separator', () => {
    const sale = readSale(record({ user: 'a-|-999', comment: 'up-one-|-two' }));
    expect(sale).toMatchObject({
      user: 'a-|-999',
      price: 4_000_000,
      profile: 'Day-1',
      comment: 'up-one-|-two',
    });
  });

  test.each([
    record({ date: 'jan/02/mar/ ' }),
    record({ date: '2026-02-30' }),
    record({ time: '14:05:0' }),
    record({ price: 'Rp 4000' }),
    record({ price: '-5' }),
    '2026-03-14-|-14:05:19-|-k7m3p2',
    '',
  ])('%j is unreadable, not guessed at', (name) => {
    expect(readSale(name)).toBeUndefined();
  });

  test('of any text gives a whole, unsigned price and a real time, or nothing', () => {
    const field = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom(...record().split('-|-')));
    const damaged = fc
      .tuple(fc.nat(9), fc.nat(2), fc.array(field, { maxLength: 3 }))
      .map(([at, removed, added]) =>
        record()
          .split('-|-')
          .toSpliced(at, removed, ...added)
          .join('-|-'),
      );
    fc.assert(
      fc.property(fc.oneof(damaged, fc.string({ unit: 'binary' })), (name) => {
        const sale = readSale(name);
        return !sale || [sale.price, sale.at].every((value) => Number.isSafeInteger(value) && value >= 0);
      }),
      { seed: 11, numRuns: 3000 },
    );
  });
});

describe('a typed date', () => {
  test.each([
    '2026-03-14',
    ' 2026/3/14 ',
    '20260314',
    '14/03/2026',
    '14.3.26',
    '3/14/2026',
    '14 March 2026',
    'March 14th, 2026',
    '14-Mar-26',
    'mar/14/2026',
    '١٤/٠٣/٢٠٢٦',
  ])('%s is the 14th of March', (text) => {
    expect(readTypedDate(text)).toBe(wall('2026-03-14'));
  });

  test("may name the month in the app's language", () => {
    const spanish =
      'enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre';
    expect(readTypedDate('5 de agosto de 2026', spanish.split(' '))).toBe(wall('2026-08-05'));
  });

  test('is not guessed when either number could be the month', () => {
    expect(readTypedDate('03/04/2026')).toBe('ambiguous');
    expect(readTypedDate('04/04/2026')).toBe(wall('2026-04-04'));
  });

  test.each(['', '14/3', '2026-02-30', '14 ma 2026', '13/13/2026', '1 2 3 4', 'soon'])(
    '%j is refused',
    (text) => {
      expect(readTypedDate(text)).toBe('unreadable');
    },
  );
});

test.each([
  ['today', '2028-03-01 23:59:59', '2028-03-01', '2028-03-01'],
  ['yesterday', '2028-03-01 00:00:00', '2028-02-29', '2028-02-29'],
  ['thisMonth', '2026-12-31 10:00:00', '2026-12-01', '2026-12-31'],
  ['lastMonth', '2027-01-31 10:00:00', '2026-12-01', '2026-12-31'],
  ['lastMonth', '2028-03-31 10:00:00', '2028-02-01', '2028-02-29'],
])('%s at %s runs from %s to %s', (name, now, first, last) => {
  expect(namedRange(name, wall(now))).toEqual({ first: wall(first), last: wall(last) });
});
