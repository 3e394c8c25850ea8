import { useLocales } from 'expo-localization';
import { chooseLocale, type Locale } from './languages';

/** What a choice in Settings means on this device, following the device's own changes. */
export function useLocale(choice: string): Locale {
  const deviceTags = useLocales().map(({ languageTag }) => languageTag);
  return chooseLocale(choice, deviceTags);
}
