import { MONDAY, type WeekStart } from './types';

/** Counts from 1 for Monday. */
type WeekInfo = { firstDay: number } | undefined;

export const weekStart: WeekStart = () => {
  // eslint-disable-next-line no-restricted-properties -- This twin never runs on a phone.
  const locale = new Intl.Locale(navigator.languages[0] ?? navigator.language);
  // Older browsers have a property in place of the method.
  const told = locale as unknown as { getWeekInfo?(): WeekInfo; weekInfo?: WeekInfo };
  return ((told.getWeekInfo?.() ?? told.weekInfo)?.firstDay ?? MONDAY) % 7;
};
