import fc from 'fast-check';
import { burstExceeded, readRateLimit, readTypedSpeed, typedSpeed, writeRateLimit } from './speed';

test.each([
  ['2M', 2_000_000],
  ['2m', 2_000_000],
  [' 512k ', 512_000],
  ['512 kbps', 512_000],
  ['1,5 Mbps', 1_500_000],
  ['1.5Mbit/s', 1_500_000],
  ['2 MBPS', 2_000_000],
  ['٢M', 2_000_000],
  ['256000', 256_000],
  ['', 0],
  ['0', 0],
  ['2', 'needs-unit'],
  ['1,500 k', 'ambiguous'],
  ['2 MB/s', 'ambiguous'],
  ['5G', 'too-large'],
  ['1M/2M', 'unreadable'],
  ['-1M', 'unreadable'],
])('the typed speed %j is %s', (text, expected) => {
  expect(readTypedSpeed(text)).toBe(expected);
});

test("the router's first figure is the customer's upload, and one figure covers both ways", () => {
  expect(readRateLimit('512k/1M')).toEqual({ upload: 512_000, download: 1_000_000, extras: '' });
  expect(readRateLimit('2M 4M 1M 8 1')).toEqual({ upload: 2e6, download: 2e6, extras: '4M 1M 8 1' });
  expect(readRateLimit('fast')).toBeUndefined();
  expect(writeRateLimit({ upload: 0, download: 1_500_000, extras: '' })).toBe('0/1500k');
});

test('every speed survives the field and the router unchanged', () => {
  const bits = fc.oneof(
    fc.nat(4e9),
    fc.nat(4e6).map((kilo) => kilo * 1000),
  );
  fc.assert(
    fc.property(bits, bits, (download, upload) => {
      expect(readTypedSpeed(typedSpeed(download))).toBe(download);
      const speed = { download, upload, extras: '' };
      expect(readRateLimit(writeRateLimit(speed))).toEqual(speed);
    }),
    { seed: 3 },
  );
});

test('a speed above its burst rate is caught', () => {
  const speed = { upload: 1e6, download: 5e6, extras: '2M/4M 1M/2M 8/8' };
  expect([burstExceeded(speed, 'upload'), burstExceeded(speed, 'download')]).toEqual([undefined, 4e6]);
  expect(burstExceeded({ ...speed, extras: '0/0 0/0 0/0 8' }, 'download')).toBeUndefined();
});
