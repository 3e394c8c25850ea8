import { readFileSync } from 'node:fs';
import i18next from 'i18next';
import { readTypedDuration } from '@/hotspot/input/typed-duration';
import { readTypedSize } from '@/hotspot/input/typed-size';
import app from '../../../app.json';
import { createFormat } from '../format/format';
import { LANGUAGE_NAMES } from './languages';
import { loadLanguage } from './load-language';

const LANGUAGES = Object.keys(LANGUAGE_NAMES);
const PLURAL = /_(zero|one|two|few|many|other)$/;

beforeAll(() => Promise.all(LANGUAGES.map(loadLanguage)));

const flatten = (texts, path = []) =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[[...path, key].join('.'), value]] : flatten(value, [...path, key]),
  );
const textsOf = (language) => new Map(flatten(i18next.getDataByLanguage(language)));
const placeholders = (text) => [...new Set(text.match(/{{.*?}}/g))].sort();

describe.each(LANGUAGES)('%s', (language) => {
  test('has every key and plural form, and no other', () => {
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const wanted = new Set(
      [...textsOf('en').keys()].flatMap((key) =>
        PLURAL.test(key) ? forms.map((form) => key.replace(PLURAL, `_${form}`)) : key,
      ),
    );
    const texts = textsOf(language);
    expect({
      missing: [...wanted].filter((key) => !texts.get(key)),
      surplus: [...texts.keys()].filter((key) => !wanted.has(key)),
    }).toEqual({ missing: [], surplus: [] });
  });

  test('uses the same placeholders as English', () => {
    const english = textsOf('en');
    const mismatched = [...textsOf(language)].filter(([key, text]) => {
      // A form for exactly one number may spell it out. Filipino's `one` also covers 2, 3 and 5.
      const spelled = language !== 'fil' && /_(zero|one|two)$/.test(key);
      const names = (of) => placeholders(of).filter((name) => !(spelled && name.startsWith('{{count')));
      return names(text).join() !== names(english.get(key.replace(PLURAL, '_other')) ?? text).join();
    });
    expect(mismatched).toEqual([]);
  });

  test('holds no direction marks, which would travel with shared text', () =>
    expect([...textsOf(language)].filter(([, text]) => /\p{Bidi_Control}/u.test(text))).toEqual([]));

  test('explains each iOS permission', () => {
    const file = app.expo.locales[language];
    const texts = file ? JSON.parse(readFileSync(file, 'utf8')).ios : app.expo.ios.infoPlist;
    const asked = Object.keys(app.expo.ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(Object.keys(texts)).toEqual(expect.arrayContaining(asked));
    expect(Boolean(file)).toBe(language !== 'en');
  });
});

test.each([...LANGUAGES, 'ar-EG'])('in %s, fields accept durations and sizes as they are shown', (tag) => {
  const t = i18next.getFixedT(tag);
  const format = createFormat(tag, t);
  const words = t('unitWords', { returnObjects: true });
  expect(readTypedDuration(format.duration(273_906, 4), words)).toBe(273_906);
  expect(readTypedSize(format.bytes(1.5 * 1024 ** 3))).toBe(1.5 * 1024 ** 3);
});

test.each([
  ['fr', '3j', 3 * 86_400],
  ['id', '3j', 3 * 3600],
  ['id', '3 hr', 3 * 86_400],
  ['en', '3 hr', 3 * 3600],
  ['en', '3j', 'unreadable'],
  ['tr', '2 DAKİKA', 120],
  ['ar', '٣ ساعات', 3 * 3600],
  ['ar', '1d 2h', 26 * 3600],
  ['en', '1 year 2 months', 425 * 86_400],
  ['id', '1 tahun 2 bln', 425 * 86_400],
  ['es', '1 año 2 meses', 425 * 86_400],
  ['fr', '1 an 2 mois', 425 * 86_400],
  ['pt', '1 ano 2 meses', 425 * 86_400],
  ['fil', '1 taon 2 buwan', 425 * 86_400],
  ['tr', '1 YIL 2 ay', 425 * 86_400],
  ['ar', '١ سنة ٢ أشهر', 425 * 86_400],
])('in %s, the duration %s is %s', (lng, typed, seconds) =>
  expect(readTypedDuration(typed, i18next.t('unitWords', { lng, returnObjects: true }))).toBe(seconds),
);
