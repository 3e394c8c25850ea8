import fc from 'fast-check';
import { readMoney, writeMoney } from '../money';
import { readTypedDuration, typedDuration } from './typed-duration';
import { readTypedMoney } from './typed-money';
import { readTypedSize, typedSize } from './typed-size';
import { readTypedInteger } from './typed-text';

const GIB = 1024 ** 3;

test.each([
  ['90m', 5400],
  [' 1h 30m ', 5400],
  ['1H30M', 5400],
  ['01:30:00', 5400],
  ['1,5 hours', 5400],
  ['1 hour 30 min', 5400],
  ['٩٠m', 5400],
  ['1d', 86_400],
  ['1d 02:00:00', 93_600],
  ['', 0],
  ['0', 0],
  ['30', 'needs-unit'],
  ['1:30', 'ambiguous'],
  ['1,000h', 'ambiguous'],
  ['01:90:00', 'unreadable'],
  ['1 month', 30 * 86_400],
  ['3 Months', 90 * 86_400],
  ['1mo 2d', 32 * 86_400],
  ['1 year', 365 * 86_400],
  ['1M', 'ambiguous'],
  ['١ M', 'ambiguous'],
  ['1M 2D', 'ambiguous'],
  ['1 MIN', 60],
  ['11 years', 'too-large'],
  ['1h30', 'unreadable'],
  ['-1h', 'unreadable'],
  ['99999d', 'too-large'],
])('the duration "%s" is %s', (text, expected) => expect(readTypedDuration(text)).toBe(expected));

test.each([
  ['1.5 GB', 1.5 * GIB],
  ['1,5gb', 1.5 * GIB],
  ['1536 MiB', 1.5 * GIB],
  ['١٫٥ G', 1.5 * GIB],
  ['1 Go', GIB],
  ['1073741824', GIB],
  ['', 0],
  ['500', 'needs-unit'],
  ['1,500 MB', 'ambiguous'],
  ['5 Mbps', 'unreadable'],
  ['lots', 'unreadable'],
  ['9999 TB', 'too-large'],
])('the size "%s" is %s', (text, expected) => expect(readTypedSize(text)).toBe(expected));

test.each([
  ['5000', 5_000_000],
  ['5,000', 5_000_000],
  ['5.000', 5_000_000],
  ['5 000', 5_000_000],
  ['1,00,000', 100_000_000],
  ['1.200,50', 1_200_500],
  ['1,200.5', 1_200_500],
  ['0,25', 250],
  ['0.250', 250],
  ['.5', 500],
  ['', 0],
  ['1,2,3', 'unreadable'],
  ['-5', 'unreadable'],
  ['9999999999999', 'too-large'],
])('the price "%s" is %s', (text, expected) => expect(readTypedMoney(text, 2)).toBe(expected));

test('1.500 is ambiguous in a currency with three decimals', () =>
  expect(readTypedMoney('1.500', 3)).toBe('ambiguous'));

test('whole numbers take Arabic-Indic digits, and nothing else', () =>
  expect([' ٢٠٠ ', '۱۲', '1e3', '1.5', ''].map(readTypedInteger)).toEqual([
    200,
    12,
    undefined,
    undefined,
    undefined,
  ]));

test('a value put into a field reads back unchanged', () =>
  fc.assert(
    fc.property(fc.nat(300_000_000), fc.constantFrom(1, 1024, 1024 ** 2), (count, unit) => {
      expect(readTypedDuration(typedDuration(count))).toBe(count);
      expect(readTypedSize(typedSize(count * unit))).toBe(count * unit);
      expect(readMoney(writeMoney(count))).toBe(count);
    }),
    { seed: 1 },
  ));
