import fc from 'fast-check';
import { paced } from './paced';

test('bytes come out whole and in order, however they were cut', () =>
  fc.assert(
    fc.asyncProperty(fc.array(fc.integer({ min: 1, max: 70_000 }), { maxLength: 6 }), async (sizes) => {
      const chunks = sizes.map((size, chunk) => new Uint8Array(size).map((_, at) => (at + chunk) % 251));
      const waiting = [...chunks];
      const read = paced(async () => waiting.shift());
      const pieces = [];
      for (let piece = await read(); piece; piece = await read()) pieces.push(piece);
      expect(Buffer.concat(pieces).equals(Buffer.concat(chunks))).toBe(true);
      expect(pieces.filter(({ length }) => length === 0 || length > 16 * 1024)).toEqual([]);
    }),
    { seed: 1, numRuns: 25 },
  ));
