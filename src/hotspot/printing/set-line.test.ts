import { glyphOf, printableText } from './receipt-letters';
import { readsFromTheRight, setLine } from './set-line';

const FORMS = ['alone', 'final', 'initial', 'medial'];
const fromTheLeft = (text, inArabic = true) =>
  setLine(text, readsFromTheRight(text, inArabic))
    .map(({ letter }) => letter)
    .join('');

test.each([
  ['مقهى', 'م initial, ق medial, ه medial, ى final'],
  ['الرمز', 'ا alone, ل initial, ر final, م initial, ز final'],
  ['صلاحية', 'ص initial, لا final, ح initial, ي medial, ة final'],
  ['شيء لا', 'ش initial, ي final, ء alone,   alone, لا alone'],
])('the letters of %s join as they are written', (word, forms) => {
  const read = setLine(word, true).reverse();
  expect(read.map(({ letter, form }) => `${letter} ${FORMS[form]}`).join(', ')).toBe(forms);
});

test.each([
  [['ب', '10.5.50.1:8080'], '10.5.50.1:8080 ب'],
  [['ب', 'Harbour Cafe', 'ت'], 'ت Harbour Cafe ب'],
  [['١٢٫٥', 'GiB'], 'GiB ١٢٫٥'],
  [['ب', 'Café Doğu', '₦500'], 'Café Doğu ₦500 ب'],
  [['ب', '(Day-1)'], '(Day-1) ب'],
])('numbers and Latin words keep their order in %j', (words, drawn) => {
  expect(fromTheLeft(words.join(' '))).toBe(drawn);
});

test.each([
  [
    ['Plan', 'بت', 'ثج', 'now'],
    ['Plan', 'جث', 'تب', 'now'],
  ],
  [
    ['Plan', '(بت)', '5GB'],
    ['Plan', '(تب)', '5GB'],
  ],
  [
    ['Plan', 'بت', '24'],
    ['Plan', '24', 'تب'],
  ],
  [
    ['بت', 'Cafe'],
    ['Cafe', 'تب'],
  ],
])('Arabic reads from the right within another language in %j', (words, drawn) => {
  expect(fromTheLeft(words.join(' '), false)).toBe(drawn.join(' '));
});

test('vowel marks and letters that the font lacks give way', () => {
  expect(printableText('مَقْهًى \ufefb 🌙 Café Việt')).toBe('مقهى لا Café Viet');
});

test('the font has a shape of its own for each form, accent and currency sign', () => {
  const glyphs = [
    ...FORMS.map((_, form) => glyphOf('ع', form)),
    ...[...'gğiıİIsşcçaã₦₱₺₹₵₫฿'].map((letter) => glyphOf(letter, 0)),
  ];
  expect(new Set(['', ...glyphs.map(({ dots }) => dots)]).size).toBe(glyphs.length + 1);
});
