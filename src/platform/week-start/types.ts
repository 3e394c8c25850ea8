/** The day on which weeks start where the device is, from 0 for Sunday. Monday where it does not tell. */
export type WeekStart = () => number;

export const MONDAY = 1;
