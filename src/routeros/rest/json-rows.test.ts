import fc from 'fast-check';
import { RouterError } from '../failure';
import { createRowReader } from './json-rows';

function read(...pieces) {
  const reader = createRowReader();
  return [...pieces.flatMap((piece) => reader.push(piece)), ...reader.end()];
}

const tricky = fc.string({
  unit: fc.constantFrom('"', '}', '{', ']', '[', ',', '\\', '\n', 'a', '😀'),
  maxLength: 8,
});
const tables = fc.array(fc.dictionary(tricky, tricky, { maxKeys: 3, noNullPrototype: true }), {
  maxLength: 4,
});

test('rows are the same wherever the text is split, compact or indented', () => {
  fc.assert(
    fc.property(tables, fc.constantFrom(0, 1), (rows, indent) => {
      const text = JSON.stringify(rows, null, indent);
      for (let at = 0; at <= text.length; at++) {
        if (JSON.stringify(read(text.slice(0, at), text.slice(at))) !== JSON.stringify(rows)) return false;
      }
      expect(read(...text.split(''))).toEqual(rows);
    }),
    { seed: 443, numRuns: 100 },
  );
});

test('a list that stops short is never taken as whole', () => {
  const text = JSON.stringify([{ a: '1' }, { a: '"}]' }, { a: '3' }]);
  for (let at = 0; at < text.length; at++) expect(() => read(text.slice(0, at))).toThrow(RouterError);
});

test('rows come out before the list ends', () => {
  expect(createRowReader().push('[{"a":"1"},{"a":"2"},{"a":')).toEqual([{ a: '1' }, { a: '2' }]);
});

test('a lone object is one row, and values that are not text become text or are left out', () => {
  expect(read('{"a":1,"b":true,"c":null,"d":{"e":"f"}}')).toEqual([{ a: '1', b: 'true' }]);
});

test('a raw control byte in one comment hides no row', () => {
  expect(read('[{"comment":"\x1b@"},{"name":"b"}]')).toEqual([{ comment: '\x1b@' }, { name: 'b' }]);
});

test('a row without an end is refused', () => {
  expect(() => read('[{"a":"', ...Array(200).fill('x'.repeat(65536)))).toThrow(
    expect.objectContaining({ failure: { kind: 'bad-reply', cause: 'too-large' } }),
  );
});

test('any other text gives rows of text or a typed failure', () => {
  const pieces = fc.array(fc.oneof(tricky, fc.json(), fc.constant('['.repeat(5000))), { maxLength: 4 });
  fc.assert(
    fc.property(pieces, (texts) => {
      try {
        return read(...texts)
          .flatMap(Object.values)
          .every((value) => typeof value === 'string');
      } catch (error) {
        return error instanceof RouterError;
      }
    }),
    { seed: 443, numRuns: 1000 },
  );
});
