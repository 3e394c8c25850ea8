import fc from 'fast-check';
import { readDuration, writeDuration } from './duration';
import { idNumber, versionAtLeast } from './scalars';
import { readDate, readWallTime, writeWallTime } from './wall-time';

const seeded = { seed: 1 };

describe('durations', () => {
  test.each([
    ['0s', 0],
    ['0', 0],
    ['1m20s', 80],
    ['3d8h39m31s', 290_371],
    ['71w2h27m52s950ms', 42_949_672],
    ['950ms', 0],
    ['2m30ms5us', 120],
    ['05:00:00', 18_000],
    ['1d00:00:00', 86_400],
    ['1d 02:03:04.50', 93_784],
    ['1w07:00:02', 630_002],
  ])('%s is %i s', (text, seconds) => expect(readDuration(text)).toBe(seconds));

  test.each(['', ' ', 'none', '1x', 'h', '5m1h', '-1s'])('"%s" is no duration', (text) =>
    expect(readDuration(text)).toBeUndefined(),
  );

  test('what is written reads back', () =>
    fc.assert(
      fc.property(fc.nat(), (seconds) => readDuration(writeDuration(seconds)) === seconds),
      seeded,
    ));

  test('any text gives whole seconds or nothing', () =>
    fc.assert(
      fc.property(fc.stringMatching(/^[0-9wdhmsu:. ]{0,40}$/), (text) =>
        Number.isSafeInteger(readDuration(text) ?? 0),
      ),
      seeded,
    ));
});

describe('wall times', () => {
  test.each(['mar/15/2026', 'Mar/15/2026', '2026-03-15'])('%s is read without a zone', (date) =>
    expect(readWallTime(date, '14:05:09')).toBe(Date.UTC(2026, 2, 15, 14, 5, 9) / 1000),
  );

  test.each(['feb/29/2027', '2026-13-01', '2026-04-31', '2026-04-00', 'abc/01/2026', '0026-01-01'])(
    '%s is no day',
    (date) => expect(readDate(date)).toBeUndefined(),
  );

  test('both styles read back', () =>
    fc.assert(
      fc.property(fc.nat(), fc.constantFrom('iso', 'named'), (at, style) => {
        const [date, time] = writeWallTime(at, style).split(' ');
        return readWallTime(date, time) === at;
      }),
      seeded,
    ));
});

test('ids are ordered as hex numbers', () => expect(idNumber('*F')).toBeLessThan(idNumber('*10')));

test.each([
  ['7.8 (stable)', true],
  ['7.10beta4', true],
  ['8.0', true],
  ['7.7.1', false],
  ['6.49.10 (long-term)', false],
])('%s is 7.8 or later: %s', (version, expected) => expect(versionAtLeast(version, 7, 8)).toBe(expected));
