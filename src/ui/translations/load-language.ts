import i18next from 'i18next';
import type { Language } from './languages';
import './setup';

/** Each brings its plural rules with it. English is always there, as the fallback. */
const TRANSLATIONS: Record<Exclude<Language, 'en'>, () => Promise<object>> = {
  id: () => import('./id'),
  es: () => import('./es'),
  fr: () => import('./fr'),
  pt: () => import('./pt'),
  fil: () => import('./fil'),
  tr: () => import('./tr'),
  ar: () => import('./ar'),
};

export async function loadLanguage(language: Language): Promise<void> {
  if (language === 'en' || i18next.hasResourceBundle(language, 'common')) return;
  for (const [namespace, texts] of Object.entries(await TRANSLATIONS[language]())) {
    i18next.addResourceBundle(language, namespace, texts);
  }
}
