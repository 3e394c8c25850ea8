import { plainText, searchForm } from '@/hotspot/input/typed-text';
import { chooseLocale } from './languages';
import { inReadingOrder } from './reading-order';

test.each([
  ['system', ['pt-BR', 'en-US'], 'pt-BR'],
  ['system', ['sw-KE', 'en-KE'], 'en-KE'],
  ['system', ['de-DE'], 'en'],
  ['system', ['in_ID'], 'id-ID'],
  ['system', ['tl-PH'], 'fil-PH'],
  ['system', ['es-419'], 'es-419'],
  ['system', ['fr-Latn-SN'], 'fr-SN'],
  ['system', ['en-u-mu-celsius'], 'en'],
  ['system', ['ar-EG-u-ca-islamic-nu-latn'], 'ar-EG-u-nu-latn'],
  ['pt', ['en-GB', 'pt-PT'], 'pt-PT'],
  ['tr', ['en-NG'], 'tr'],
  ['from-a-newer-version', ['fr-CI'], 'fr-CI'],
])('the choice %s on a device with %j gives %s', (choice, deviceTags, tag) =>
  expect(chooseLocale(choice, deviceTags)).toEqual({ language: tag.split('-')[0], tag }),
);

test.each([
  ['İSTANBUL', 'istanbul'],
  ['Kapı', 'KAPI'],
  ['KAPI', 'kapı'],
  ['izmir', 'İzmir'],
])('%s is found by typing %s', (text, typed) => expect(searchForm(text)).toContain(plainText(typed)));

test.each([
  '02:00:5E:10:20:30',
  '10.5.50.0/24',
  'fe80::1',
  '2027-03-15 14:05:09',
  '512k/2M',
  '*.example.com',
  'IP > Services',
])('%s stays in one piece inside an Arabic sentence', (value) =>
  expect(inReadingOrder(`مثل ${value}.`)).toBe(`\u200fمثل \u2066${value}\u2069.`),
);

test('no dot that could read as an Arabic zero stands between the parts of a line', () =>
  expect(inReadingOrder('٧ يوم · ٣ س')).toBe('\u200f٧ يوم، ٣ س'));

test('text without Arabic gains no marks', () =>
  expect(inReadingOrder('k7m3p2 · 10.5.50.2')).toBe('k7m3p2 · 10.5.50.2'));
