import { runInNewContext } from 'node:vm';
import fc from 'fast-check';
import { HOSTILE_TEXTS } from '@test/support/hostile-text';
import { english } from '@test/support/sample-vouchers';
import { logLinesOf } from '@/hotspot/check/log-lines';
import { readTypedCode, shapeOf } from '@/hotspot/check/typed-code';
import { batchOrigin, beforeRenewals } from '@/hotspot/comment/origin';
import { readStamp } from '@/hotspot/comment/stamp';
import { readDestination } from '@/hotspot/devices/garden';
import { csvLines, unguardCell } from '@/hotspot/documents/csv';
import { readTypedAddresses } from '@/hotspot/input/typed-addresses';
import { readTypedDuration } from '@/hotspot/input/typed-duration';
import { readTypedHost } from '@/hotspot/input/typed-host';
import { readTypedMac } from '@/hotspot/input/typed-mac';
import { readTypedMoney } from '@/hotspot/input/typed-money';
import { readTypedSize } from '@/hotspot/input/typed-size';
import { isOwnActivity } from '@/hotspot/logs/own-activity';
import { readMoney } from '@/hotspot/money';
import { readPlanHeader } from '@/hotspot/plan';
import { readLoginAddress } from '@/hotspot/printing/login-link';
import { readLogo } from '@/hotspot/printing/logo';
import { readRateLimit, readTypedSpeed } from '@/hotspot/profiles/speed';
import { readSale } from '@/hotspot/sales/sale';
import { readTypedDate } from '@/hotspot/sales/typed-date';
import { scriptOwner } from '@/hotspot/scripts/script-owner';
import { readDuration } from '@/routeros/values/duration';
import { readCount } from '@/routeros/values/scalars';
import { readDate } from '@/routeros/values/wall-time';

const logLine = (message) => ({ id: '*1', time: '', topics: ['system', 'info', 'account'], message });

/** Each reader of text, with a good input that the fuzzer damages. */
const READERS = [
  ['a count', readCount, '18446744073709551615'],
  ['a duration', readDuration, '71w2d2h27m52s950ms'],
  ['a date', readDate, 'mar/15/2026'],
  ['a stamp', readStamp, 'jan/07/2027 14:05:09 X vc:b1'],
  ['a price', readMoney, '1200.250'],
  ['a plan header', readPlanHeader, ':put (",remc,0.25,24h,0.5,,Enable,time=10800,data=1024,")'],
  [
    'the owner of a script',
    (onLogin) => scriptOwner({ onLogin }),
    ':put (",,1,,,noexp,,");:local Seal "1-0a"',
  ],
  ['a rate limit', readRateLimit, '512k/2.5M 1M/4M 256k/1M 8/8 8'],
  [
    'a sales record',
    readSale,
    '2026-03-14-|-14:05:19-|-k7-|-4000-|-10.5.50.2-|-02:00:5E:10:20:30-|-1d-|-Day-|-vc:1',
  ],
  ['a batch comment', (text) => batchOrigin(beforeRenewals(text)), 'vc-renewed-ab2 vc-417-03.14.26-kiosk'],
  [
    'a login in the log',
    (text) => isOwnActivity(logLine(text), { username: 'a', addresses: [] }),
    'login failure for user a logged in from 10.0.0.2 via api',
  ],
  [
    'a code in the log',
    (text) => logLinesOf('k7', [{ ...logLine(text), topics: ['hotspot'] }]),
    '->: k7 (10.5.50.2): logged in',
  ],
  ['a CSV cell', (text) => unguardCell(csvLines([[text]])), `' =1,"2"`],
  ['a typed host', readTypedHost, 'https://[2001:db8::1]:8443/webfig'],
  ['a typed login address', readLoginAddress, 'wifi.example:8080/login'],
  ['a typed destination', readDestination, 'https://*.pay.example/path'],
  ['typed addresses', readTypedAddresses, '10.5.50.0/255.255.255.0'],
  ['a typed MAC address', readTypedMac, '02 : 00-5e 00.00:01'],
  ['a typed duration', readTypedDuration, '1.5 hours 30m'],
  ['a typed size', readTypedSize, '1,5 GB'],
  ['a typed speed', readTypedSpeed, '1,5 Mbps'],
  ['a typed price', (text) => readTypedMoney(text, 2), '1 200 000.50'],
  ['a typed date', readTypedDate, '14th of March 2026'],
  [
    'a typed code',
    (text) => [readTypedCode(text), shapeOf(text)],
    'http://wifi.example/login?username=k7%20m',
  ],
];

const numbersIn = (value) =>
  typeof value === 'number'
    ? [value]
    : typeof value === 'object' && value
      ? Object.values(value).flatMap(numbersIn)
      : [];

const filler = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 4 }),
  fc.stringMatching(/^[\d ,.:/|wdkM-]{0,4}$/),
  fc.constantFrom('9'.repeat(8), '9'.repeat(400), '\ud83d', '-|-', '٩٩', ...HOSTILE_TEXTS),
);

const damaged = (sample) =>
  fc
    .array(fc.tuple(fc.nat(sample.length), fc.nat(3), filler), { maxLength: 3 })
    .map((edits) =>
      edits.reduce((text, [at, cut, added]) => text.slice(0, at) + added + text.slice(at + cut), sample),
    );

describe.each(READERS)('%s', (_, read, sample) => {
  test('that is damaged gives a result whose numbers can be stored and shown', () => {
    const odd = (text) => numbersIn(read(text)).filter((number) => !(number >= 0 && number <= 2 ** 64));
    fc.assert(
      fc.property(damaged(sample), (text) => odd(text).length === 0),
      { seed: 7, numRuns: 1500 },
    );
  });

  // A reader that went quadratic would need minutes for each, so the cap is far from any real run.
  test('with any part repeated to half a megabyte is read without a hang', () => {
    const parts = [...sample.matchAll(/\w+ ?|\W/g)];
    const firsts = parts.filter(([part], index) => parts.findIndex(([other]) => other === part) === index);
    for (const { 0: part, index } of firsts) {
      const text = `${sample.slice(0, index)}${part.repeat(2 ** 19 / part.length)}\0`;
      expect(() => runInNewContext('read(text)', { read, text }, { timeout: 20_000 })).not.toThrow();
    }
  });
});

test('the longest validity that a header can name still ends on a date', () => {
  const { validity } = readPlanHeader(':put (",remc,1,999999999w,1,,Disable,")');
  expect(english.format.wallTime(Date.UTC(2027, 0) / 1000 + validity, 'month')).toBe('December 2126');
});

test('any bytes after the start of a picture give a logo or a reason', () => {
  const starts = fc.constantFrom('ffd8ff', 'ffd8ffe00000ff', 'ffd8ffc0', '89504e470d0a1a0a');
  fc.assert(
    fc.property(starts, fc.uint8Array({ maxLength: 60, size: 'max' }), (start, rest) => {
      const logo = readLogo(Buffer.concat([Buffer.from(start, 'hex'), rest]));
      return typeof logo === 'string' || (logo.aspect > 0 && logo.aspect < Infinity);
    }),
    { seed: 7, numRuns: 1000 },
  );
});
