import { LocaleProvider } from 'expo-router';
import i18next from 'i18next';
import { useEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Direction } from '../direction';
import { loadLanguage } from './load-language';
import { useLocale } from './use-locale';

/** Shows nothing until the first language is in, so that English never flashes by. */
export function LanguageProvider({ choice, children }: { choice: string; children: ReactNode }): ReactNode {
  const { language, tag } = useLocale(choice);
  const [shown, setShown] = useState<string>();

  useEffect(() => {
    let wanted = true;
    const show = (next: string): void => {
      if (!wanted) return;
      void i18next.changeLanguage(next);
      if (Platform.OS === 'web')
        Object.assign(document.documentElement, { lang: next, dir: i18next.dir(next) });
      setShown(next);
    };
    // A browser can fail to fetch a language, and the app must still open.
    loadLanguage(language).then(
      () => show(tag),
      () => show(i18next.language),
    );
    return () => void (wanted = false);
  }, [language, tag]);

  if (!shown) return null;
  const direction = i18next.dir(shown);
  return (
    <LocaleProvider direction={direction}>
      <Direction value={direction} style={{ flex: 1 }}>
        {children}
      </Direction>
    </LocaleProvider>
  );
}
