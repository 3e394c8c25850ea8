import fc from 'fast-check';
import { RouterError } from '../failure';
import { createSentenceReader, encodeLength, encodeSentence } from './words';

const SEEDED = { seed: 8728, numRuns: 60 };

function decode(...chunks) {
  const sentences = [];
  chunks.forEach(createSentenceReader((words) => sentences.push(words)));
  return sentences;
}

test.each([
  [0, '00'],
  [127, '7f'],
  [128, '8080'],
  [16383, 'bfff'],
  [16384, 'c04000'],
  [2097151, 'dfffff'],
  [2097152, 'e0200000'],
  [268435455, 'efffffff'],
  [268435456, 'f010000000'],
])('the length %d is written as %s', (length, hex) => {
  expect(Buffer.from(encodeLength(length)).toString('hex')).toBe(hex);
});

test('sentences come back whole when split at every byte', () => {
  const word = fc.string({ unit: 'binary', minLength: 1, maxLength: 45, size: 'max' });
  const sentences = fc.array(fc.array(word, { minLength: 1, maxLength: 3 }), { maxLength: 3 });
  fc.assert(
    fc.property(sentences, (sent) => {
      const bytes = Buffer.concat(sent.map(encodeSentence));
      for (let at = 0; at <= bytes.length; at++) {
        if (JSON.stringify(decode(bytes.subarray(0, at), bytes.subarray(at))) !== JSON.stringify(sent))
          return false;
      }
      expect(decode(...Array.from(bytes, (byte) => Uint8Array.of(byte)))).toEqual(sent);
    }),
    SEEDED,
  );
});

test.each([127, 128, 16383, 16384, 2097151, 2097152])(
  'a word of %d bytes survives a split in its length',
  (size) => {
    const word = 'x'.repeat(size);
    const bytes = encodeSentence([word, 'next']);
    for (let at = 0; at <= 5; at++)
      expect(decode(bytes.subarray(0, at), bytes.subarray(at))).toEqual([[word, 'next']]);
  },
);

test('a five-byte length is read', () => {
  expect(decode(Uint8Array.of(0xf0, 0, 0, 0, 2, 104, 105, 0))).toEqual([['hi']]);
});

test('text in an old code page spoils only its own word', () => {
  expect(decode(Uint8Array.of(3, 0xe4, 0xee, 0xec, 1, 97, 0))).toEqual([['\ufffd\ufffd\ufffd', 'a']]);
});

test('an oversized word is refused from its length alone', () => {
  expect(() => decode(encodeLength(5 * 2 ** 20))).toThrow(
    expect.objectContaining({ failure: { kind: 'bad-reply', cause: 'too-large' } }),
  );
});

test('a sentence without an end is refused', () => {
  const megabyte = encodeSentence(['x'.repeat(2 ** 20)]).subarray(0, -1);
  expect(() => decode(...Array(5).fill(megabyte))).toThrow(RouterError);
});

test('a reserved first byte is refused', () => {
  expect(() => decode(Uint8Array.of(0xf8))).toThrow(
    expect.objectContaining({ failure: { kind: 'bad-reply', cause: 'malformed' } }),
  );
});

test('random bytes give sentences or a typed failure', () => {
  fc.assert(
    fc.property(fc.array(fc.uint8Array({ maxLength: 80 })), (chunks) => {
      try {
        return decode(...chunks).every((words) => words.length > 0);
      } catch (error) {
        return error instanceof RouterError;
      }
    }),
    { ...SEEDED, numRuns: 2000 },
  );
});
