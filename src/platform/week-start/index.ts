import { getCalendars } from 'expo-localization';
import { MONDAY, type WeekStart } from './types';

export const weekStart: WeekStart = () => {
  // A phone counts from 1 for Sunday.
  const [{ firstWeekday }] = getCalendars();
  return firstWeekday ? firstWeekday - 1 : MONDAY;
};
