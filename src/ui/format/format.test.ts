import i18next from 'i18next';
import '../translations/setup';
import { createFormat } from './format';

const format = createFormat('en', i18next.t);

test('traffic is in kbps or Mbps with one decimal', () =>
  expect([0, 25_128, 999_949, 999_950, 12_340_000].map(format.bitRate)).toEqual([
    '0.0 kbps',
    '25.1 kbps',
    '999.9 kbps',
    '1.0 Mbps',
    '12.3 Mbps',
  ]));

test('bytes are in binary units', () =>
  expect([0, 1023, 1024, 1024 ** 2 - 1, 201_326_592, 1.5 * 1024 ** 3].map(format.bytes)).toEqual([
    '0 B',
    '1,023 B',
    '1.0 KiB',
    '1.0 MiB',
    '192.0 MiB',
    '1.5 GiB',
  ]));

test('durations show their largest parts', () =>
  expect([0, 59, 5400, 274_320].map((seconds) => format.duration(seconds))).toEqual([
    '0s',
    '59s',
    '1h 30m',
    '3d 4h',
  ]));

test('money shows decimals only where there are some', () =>
  expect([format.money(5_000_000, ''), format.money(250, 'USD'), format.money(1500, 'EUR')]).toEqual([
    '5,000',
    '$0.25',
    '€1.50',
  ]));

test('a router’s time is shown as its clock had it, in any zone of the phone', () =>
  expect(format.wallTime(Date.UTC(2026, 2, 15, 23, 59) / 1000)).toMatch(/^Mar 15, 2026, 11:59\sPM$/));

describe('on Hermes, which takes `narrowSymbol` for `symbol`', () => {
  const { NumberFormat } = Intl;
  const onHermes = (locale, currency) => {
    const spy = jest
      .spyOn(Intl, 'NumberFormat')
      .mockImplementation((tag, options) => new NumberFormat(tag, { ...options, currencyDisplay: 'symbol' }));
    const written = createFormat(locale, i18next.t).money(5_000_000, currency);
    spy.mockRestore();
    return written;
  };

  test.each([
    ['en-US', 'NGN', '₦5,000'],
    ['en-US', 'IDR', 'Rp\u00a05,000'],
    ['en-US', 'GHS', 'GH₵5,000'],
    ['en-US', 'ARS', '$5,000'],
    ['en-US', 'KES', 'KES\u00a05,000'],
    ['fr-FR', 'NGN', '5\u202f000\u00a0₦'],
    ['tr-TR', 'BDT', '৳5.000'],
  ])('%s shows %s as a browser does', (locale, currency, expected) => {
    expect(onHermes(locale, currency)).toBe(expected);
    expect(createFormat(locale, i18next.t).money(5_000_000, currency)).toBe(expected);
  });
});
