import fc from 'fast-check';
import { cardPicker } from './pick-cards';

function batchOf(firstNumber, lastNumber, changes = {}) {
  const vouchers = Array.from({ length: lastNumber - firstNumber + 1 }, (_, place) => {
    const number = firstNumber + place;
    return { name: `c${number}`, number, standing: 'unused', ...changes[number] };
  });
  return { terms: { firstNumber, lastNumber }, vouchers, left: vouchers.length };
}

const unnumbered = (...names) => ({ vouchers: names.map((name) => ({ name, standing: 'unused' })), left: 9 });

function pick(text, ...batches) {
  const { cards, leftOut } = cardPicker(batches.length > 0 ? batches : [batchOf(41, 50), batchOf(51, 60)])(
    text,
  );
  const problems = Object.entries(leftOut).filter(([, typed]) => typed.length > 0);
  return { cards: cards.map(({ name }) => name).join(' '), ...Object.fromEntries(problems) };
}

test.each([
  '49-52',
  '49 - 52',
  '49–52',
  '٤٩-٥٢',
  '۴۹ - ۵۲',
  '\u200f٤٩، ٥٠؛ 51,52',
  '４９-５２',
  'No. 49-50\r\nN.º 51\tC52 c52',
  '\ufeff"c49";"c50"\n51 52 49-52\n',
])('%j names four cards', (text) => expect(pick(text)).toEqual({ cards: 'c49 c50 c51 c52' }));

test.each(['41-600', '52-49', '40', '#41', '4.1', 'c4'])('%j names none, and says so', (text) =>
  expect(pick(text)).toEqual({ cards: '', unknown: [text] }),
);

test("a range leaves out used cards and another seller's numbers", () => {
  expect(pick('1-6', batchOf(1, 3, { 2: { standing: 'in-use' } }), batchOf(6, 7))).toEqual({
    cards: 'c1 c3 c6',
    spent: ['2'],
    unknown: ['4', '5'],
  });
});

test('a number that two devices gave out, or that is also a code or a password, names nothing', () => {
  const twice = [batchOf(1, 2), batchOf(2, 3, { 2: { name: 'other' } })];
  expect(pick('1-3 other', ...twice)).toEqual({ cards: 'c1 c3 other', unclear: ['2'] });
  const digits = [batchOf(1001, 1003), unnumbered('1001', 'ab')];
  expect(pick('1001\nab 1002\nab, 1003', ...digits)).toEqual({
    cards: 'ab c1003',
    unclear: ['1001', '1002'],
  });
});

test('codes that differ only in case are told apart as typed, and a dash in a code is no range', () => {
  expect(pick('aB AB 12-3456', unnumbered('aB', 'Ab', '12-3456'))).toEqual({
    cards: 'aB 12-3456',
    unclear: ['AB'],
  });
});

test('any text names only cards that are for sale, each once', () => {
  const picker = cardPicker([batchOf(1, 30, { 7: { standing: 'in-use' }, 8: { standing: 'held' } })]);
  const text = fc.string({ unit: fc.constantFrom(...'0123789-- ,\nc٧#') });
  fc.assert(
    fc.property(text, (typed) => {
      const numbers = picker(typed).cards.map(({ number }) => number);
      expect(numbers).toEqual([...new Set(numbers)].filter((number) => number !== 7 && number !== 8));
    }),
    { seed: 13, numRuns: 500 },
  );
});
