import fc from 'fast-check';
import { entry, figuresOf, ledgerOf } from '@test/support/books';
import { HOSTILE_TEXTS } from '@test/support/hostile-text';
import { checksum } from './checksum';
import { entryRecord, entryRowOf, readEntry, writeEntry } from './entry-row';

const EVERY_KIND = [
  entry('batch'),
  entry('reprice', { batch: 'vc:b1', price: 1, sellingPrice: 2 }),
  entry('void', { batch: 'vc:b1', marks: ['0000001'], why: 'returned' }),
  entry('counter', { renewal: true }),
  entry('member'),
  entry('opening', { seller: 'Kiosk', amount: -500 }),
  entry('settlement'),
  entry('count', { batch: 'vc:b1', gone: 3 }),
  entry('merge', { seller: 'Kios', into: 'Kiosk' }),
  entry('till', { expected: 5, counted: 4, float: 1 }),
  entry('shop', { currency: 'IDR', hotspotName: 'Cafe', loginAddress: '' }),
  entry('undo', { of: 'e0', refund: 5 }),
  entry('strike', { soldAt: 1, user: 'u', amount: 5 }),
  entry('summary', { sales: [], entries: [] }),
];

/** With a checksum that holds, as another version or a careful forger would write it. */
function sealed(value, name = 'books-x') {
  const json = JSON.stringify(value);
  return { name, source: `# books v1 ${checksum(name + json)} ${json}` };
}

test.each(EVERY_KIND)('a $kind entry reads back as it was written', (one) => {
  expect(readEntry(entryRowOf(entryRecord(writeEntry(one))))).toEqual(one);
});

test('a row that was released keeps its meaning', () => {
  const facts =
    '{"kind":"counter","plan":"Day","amount":5000000,"tender":"cash","at":1773482400,"device":"9f3c21aa","shift":0,"by":"Sari"}';
  expect(readEntry({ name: 'books-paid_k7m3p2xw', source: `# books v1 03g6sey ${facts}` })).toEqual({
    ...JSON.parse(facts),
    id: 'paid_k7m3p2xw',
  });
});

test('any text is kept exactly, in one comment line of plain ASCII', () => {
  const text = fc.oneof(
    fc.constantFrom(...HOSTILE_TEXTS, 'a-|-b', 'x\r\n/system reboot', 'كشك', '\udce4\udcee', 'ends\\'),
    fc.string({ unit: 'binary' }),
  );
  fc.assert(
    fc.property(text, text, (seller, by) => {
      const row = writeEntry(entry('settlement', { seller, by }));
      expect(row.source).toMatch(/^# [ -~]*\}$/);
      expect(readEntry(row)).toMatchObject({ seller, by });
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('an entry that could not be read back, or whose name would be too long, is never written', () => {
  expect(writeEntry(entry('counter', { id: 'x'.repeat(80) })).name.length).toBeLessThan(100);
  for (const wrong of [
    { id: 'x'.repeat(81) },
    { id: 'a b' },
    { amount: 0.5 },
    { amount: -1 },
    { tender: 'gold' },
  ])
    expect(() => writeEntry(entry('counter', wrong))).toThrow('Not a counter entry');
});

test('a later version or an unknown kind is newer, and an added field is no obstacle', () => {
  const { id, ...facts } = entry('counter');
  expect(readEntry({ name: 'books-x', source: '# books v2 0000000 anything' })).toBe('newer');
  for (const kind of ['loan', 'constructor']) expect(readEntry(sealed({ ...facts, kind }))).toBe('newer');
  expect(readEntry(sealed({ ...facts, note: id }))).toMatchObject(facts);
});

test('a row with any character changed, lost or added is never read as other facts', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...EVERY_KIND),
      fc.constantFrom('name', 'source'),
      fc.nat(),
      fc.nat(3),
      fc.string({ maxLength: 3 }),
      (one, field, place, lost, added) => {
        const row = writeEntry(one);
        const at = place % row[field].length;
        const read = readEntry({
          ...row,
          [field]: row[field].slice(0, at) + added + row[field].slice(at + lost),
        });
        expect([one, 'damaged', 'newer']).toContainEqual(read);
      },
    ),
    { seed: 2, numRuns: 3000 },
  );
});

test('no value in any field breaks a figure or hides another entry', async () => {
  const good = entry('counter', { amount: 7 });
  const groups = fc.array(
    fc.record({
      same: fc.jsonValue(),
      at: fc.array(fc.double()),
      each: fc.dictionary(fc.string(), fc.array(fc.jsonValue())),
    }),
  );
  const odd = fc.oneof(fc.jsonValue(), groups, fc.constantFrom(1e300, -1, 2 ** 53, '__proto__'));
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...EVERY_KIND), fc.nat(), odd, async (one, place, value) => {
      const fields = Object.keys(one);
      const ledger = ledgerOf(good);
      ledger.add(entryRecord(sealed({ ...one, [fields[place % fields.length]]: value })));
      ledger.add(entryRecord(sealed(value, 'books-y')));
      expect((await figuresOf(ledger)).total.amount).toBeGreaterThanOrEqual(7);
      expect(ledger.books.all('counter')).toContainEqual(good);
      expect(ledger.books.unreadable).toContainEqual({ name: 'books-y', problem: 'damaged' });
    }),
    { seed: 3, numRuns: 600 },
  );
});
