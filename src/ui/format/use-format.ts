import i18next from 'i18next';
import { useTranslation } from 'react-i18next';
import { createFormat, type Format } from './format';

const byLanguage = new Map<string, Format>();

/** Numbers, sizes, times and money in the app's language. */
export function useFormat(): Format {
  const { language } = useTranslation().i18n;
  const format = byLanguage.get(language) ?? createFormat(language, i18next.getFixedT(language));
  byLanguage.set(language, format);
  return format;
}
