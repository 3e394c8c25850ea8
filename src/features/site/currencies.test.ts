import { currencyName } from './currencies';

test.each([
  ['en-US', 'IDR', 'Indonesian rupiah'],
  ['fr-FR', 'IDR', 'roupie indonésienne'],
  ['tr-TR', 'IDR', 'Endonezya rupisi'],
  ['tr-TR', 'TRY', 'Türk lirası'],
  ['ar-EG', 'EGP', 'جنيه مصري'],
])('in %s, %s is named without its amount, code or sign', (language, code, name) => {
  expect(currencyName(code, language)).toBe(name);
});
