import * as ar from '@/ui/translations/ar';
import { glyphOf, setArabic } from './arabic-line';
import { drawArabic } from './line-picture';
import { printableText, printsWhole } from './receipt-letters';

const FORMS = ['alone', 'final', 'initial', 'medial'];
const fromTheLeft = (text) =>
  setArabic(text)
    .map(({ letter }) => letter)
    .join('');

test.each([
  ['مقهى', 'م initial, ق medial, ه medial, ى final'],
  ['الرمز', 'ا alone, ل initial, ر final, م initial, ز final'],
  ['صلاحية', 'ص initial, لا final, ح initial, ي medial, ة final'],
  ['شيء لا', 'ش initial, ي final, ء alone,   alone, لا alone'],
])('the letters of %s join as they are written', (word, forms) => {
  const read = setArabic(word).reverse();
  expect(read.map(({ letter, form }) => `${letter} ${FORMS[form]}`).join(', ')).toBe(forms);
});

test.each([
  [['ب', '10.5.50.1:8080'], '10.5.50.1:8080 ب'],
  [['ب', 'Harbour Cafe', 'ت'], 'ت Harbour Cafe ب'],
  [['١٢٫٥', 'GiB'], 'GiB ١٢٫٥'],
  [['ب', '(Day-1)'], '(Day-1) ب'],
])('numbers and Latin words keep their order in %j', (words, drawn) => {
  expect(fromTheLeft(words.join(' '))).toBe(drawn);
});

test("the font has every letter of a receipt's Arabic, and vowel marks give way", () => {
  const texts = [...Object.values(ar.printing.card), ...Object.values(ar.common.units)];
  expect(texts.filter((text) => !printsWhole(text))).toEqual([]);
  expect(printableText('مَقْهًى \ufefb 🌙 Café')).toBe('مقهى لا Cafe');
});

test('the font has a shape of its own for each form', () => {
  const shapes = FORMS.map((_, form) => glyphOf({ letter: 'ع', form }).dots);
  expect(new Set(shapes).size).toBe(FORMS.length);
});

test('a word that is wider than the paper is broken', () => {
  const pictures = drawArabic('ش'.repeat(30), 1, 384);
  expect(pictures.length).toBeGreaterThan(1);
  expect(Math.max(...pictures.map(({ rowBytes }) => rowBytes))).toBeLessThanOrEqual(48);
});
