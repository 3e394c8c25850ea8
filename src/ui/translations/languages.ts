/** Each in its own words, so that it can be found from any other. */
export const LANGUAGE_NAMES = {
  en: 'English',
  id: 'Bahasa Indonesia',
  es: 'Español',
  fr: 'Français',
  pt: 'Português',
  fil: 'Filipino',
  tr: 'Türkçe',
  ar: 'العربية',
};

export type Language = keyof typeof LANGUAGE_NAMES;

export interface Locale {
  language: Language;
  /** The language with the region, if known, whose numbers and dates to use: `pt-BR`. */
  tag: string;
}

/** Older phones report these. */
const FORMER_CODES = new Map([
  ['in', 'id'],
  ['tl', 'fil'],
]);

const isLanguage = (code: string): code is Language => Object.hasOwn(LANGUAGE_NAMES, code);

function readDeviceTag(deviceTag: string): Locale[] {
  const [code = '', ...rest] = deviceTag.toLowerCase().split(/[-_]/);
  const language = FORMER_CODES.get(code) ?? code;
  if (!isLanguage(language)) return [];
  const region = /^(?:[a-z]{4}-)?([a-z]{2}|\d{3})(?:-|$)/.exec(rest.join('-'))?.[1];
  // A phone in Arabic can be set to either kind of digits.
  const digits = /-nu-(latn|arab)\b/.exec(deviceTag)?.[1];
  return [
    {
      language,
      tag: [language, region?.toUpperCase(), digits && `u-nu-${digits}`].filter(Boolean).join('-'),
    },
  ];
}

/** `choice` is the saved setting, and `deviceTags` are the device's languages, best first. */
export function chooseLocale(choice: string, deviceTags: readonly string[]): Locale {
  const known = deviceTags.flatMap(readDeviceTag);
  const language = isLanguage(choice) ? choice : (known[0]?.language ?? 'en');
  return known.find((locale) => locale.language === language) ?? { language, tag: language };
}
