import fc from 'fast-check';
import Papa from 'papaparse';
import { unguardCell, writeCsv } from './csv';

const cellsOf = (csv) => Papa.parse<string[]>(csv.slice(0, -2), { delimiter: ',', newline: '\r\n' }).data;

test('cells are quoted, in UTF-8 that Excel recognises', () => {
  expect(
    writeCsv([
      ['Name', 'a "b", c'],
      [-5, undefined],
    ]),
  ).toBe('\ufeff"Name","a ""b"", c"\r\n"-5",""\r\n');
});

test.each(['=cmd|x', '+1', '-1', '@SUM(A1)', ' =1', '\t1', '=1\n2', '0123', '2e5', '123456789012'])(
  'a spreadsheet takes %j as text',
  (text) => expect(cellsOf(writeCsv([[text]]))).toEqual([[`'${text}`]]),
);

test.each(['k7m3p2', '583927', '0', "'tis", '2026-03-15 14:05:09'])('%j is written as it is', (text) => {
  expect(cellsOf(writeCsv([[text]]))).toEqual([[text]]);
  expect(unguardCell(text)).toBe(text);
});

test.each(['1-2', 'mar5', '1.50', '5%', 'true', '3pm', ' a', '2026-03-15 14:05:09'])(
  'an exact %j is kept from becoming a date or a number',
  (text) => {
    expect(cellsOf(writeCsv([[{ exact: text }]]))).toEqual([[`'${text}`]]);
    expect(unguardCell(`'${text}`)).toBe(text);
  },
);

test('any text comes back unchanged', () => {
  const text = fc.string({ unit: fc.constantFrom(...`'"=+-@,;01e \t\r\né😀`), maxLength: 5 });
  fc.assert(
    fc.property(fc.array(fc.tuple(text, text), { minLength: 1 }), (rows) => {
      expect(cellsOf(writeCsv(rows)).map((row) => row.map(unguardCell))).toEqual(rows);
    }),
    { seed: 1, numRuns: 300 },
  );
});
