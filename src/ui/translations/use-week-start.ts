import { useCalendars, useLocales } from 'expo-localization';

const MONDAY = 1;

type WeekInfo = { firstDay: number } | undefined;

/** A browser counts from 1 for Monday, and older ones have a property in place of the method. */
function browserWeekStart(tag: string): number | undefined {
  if (!('Locale' in Intl)) return undefined;
  const locale = new Intl.Locale(tag) as unknown as { getWeekInfo?(): WeekInfo; weekInfo?: WeekInfo };
  const week = locale.getWeekInfo?.() ?? locale.weekInfo;
  return week && week.firstDay % 7;
}

/** The day on which weeks start where the device is, from 0 for Sunday. */
export function useWeekStart(): number {
  const [{ languageTag }] = useLocales();
  // Only a phone tells, and it counts from 1 for Sunday.
  const [{ firstWeekday }] = useCalendars();
  return firstWeekday ? firstWeekday - 1 : (browserWeekStart(languageTag) ?? MONDAY);
}
