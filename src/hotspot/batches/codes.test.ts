import { groupBy } from '@/lib/group-by';
import { ALPHABETS, drawCodes, guessableOdds, randomText } from './codes';

let mockBytes;
jest.mock('@/platform/random', () => ({
  randomBytes: (count) =>
    mockBytes ? Uint8Array.from({ length: count }, mockBytes) : require('node:crypto').randomBytes(count),
}));
afterEach(() => (mockBytes = undefined));

const noneTaken = async () => [];

test.each(Object.values(ALPHABETS))('every character of %s comes from as many byte values', (alphabet) => {
  let next = 0;
  mockBytes = () => next++ % 256;
  const text = randomText(alphabet, alphabet.length * Math.floor(256 / alphabet.length) * 7);
  const counts = [...groupBy(text, (character) => character).values()].map(({ length }) => length);
  expect(counts).toHaveLength(alphabet.length);
  expect(new Set(counts).size).toBe(1);
});

test.each(['letters', 'mixed'])('%s codes have one case and no look-alikes', async (characters) => {
  const codes = await drawCodes({ prefix: 'W-', length: 12, characters }, 200, new Set(), noneTaken);
  expect(new Set(codes).size).toBe(200);
  for (const code of codes) expect(code).toMatch(/^W-[^01iloA-Z]{12}$/);
});

test('a code that is taken is drawn again, five times at most', async () => {
  const shape = { prefix: '', length: 8, characters: 'mixed' };
  const takenAtFirst = (rounds) => {
    let asked = 0;
    return async (candidates) => (asked++ < rounds ? candidates : []);
  };
  expect(await drawCodes(shape, 3, new Set(), takenAtFirst(4))).toHaveLength(3);
  expect(await drawCodes(shape, 3, new Set(), takenAtFirst(5))).toBeUndefined();
});

test('no code of digits starts with a zero, and every other digit can start one', async () => {
  const codes = await drawCodes({ prefix: '', length: 6, characters: 'digits' }, 1000, new Set(), noneTaken);
  expect([...new Set(codes.map((code) => code[0]))].sort().join('')).toBe('123456789');
  expect(codes.filter((code) => !/^\d{6}$/.test(code))).toEqual([]);
});

test('1,000 codes of four digits fall to one guess in nine', () => {
  expect(guessableOdds({ length: 4, characters: 'digits' }, 1000)).toBe(9);
  expect(guessableOdds({ length: 6, characters: 'mixed' }, 5000)).toBeUndefined();
});
