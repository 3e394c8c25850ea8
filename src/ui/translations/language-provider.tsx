import { LocaleProvider } from 'expo-router';
import i18next from 'i18next';
import { useEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Direction } from '../theme/direction';
import { loadLanguage } from './load-language';
import { useLocale } from './use-locale';

/** Shows nothing until the first language is in, so that English never flashes by. */
export function LanguageProvider({ choice, children }: { choice: string; children: ReactNode }): ReactNode {
  const { language, tag } = useLocale(choice);
  const [direction, setDirection] = useState<'ltr' | 'rtl'>();

  useEffect(() => {
    let wanted = true;
    const show = async (): Promise<void> => {
      // A browser can fail to fetch a language, and the app must still open.
      const loaded = await loadLanguage(language).then(
        () => true,
        () => false,
      );
      if (!wanted) return;
      if (loaded) await i18next.changeLanguage(tag);
      const dir = i18next.dir();
      if (Platform.OS === 'web') Object.assign(document.documentElement, { lang: i18next.language, dir });
      setDirection(dir);
    };
    void show();
    return () => void (wanted = false);
  }, [language, tag]);

  if (!direction) return null;
  return (
    <LocaleProvider direction={direction}>
      <Direction value={direction} style={{ flex: 1 }}>
        {children}
      </Direction>
    </LocaleProvider>
  );
}
