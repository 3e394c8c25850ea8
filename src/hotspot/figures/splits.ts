import { DAY, HOUR } from '@/routeros/values/duration';
import { dayOf } from '../days';
import type { Taking } from './takings';

/** The line that a taking belongs to. A report and the list behind each of its totals both ask here, so they agree. */
export const LINE_KEY = {
  plan: ({ plan }) => plan,
  seller: ({ source }) => source.seller.key,
  batch: ({ source }) => source.key,
  day: ({ at }) => dayOf(at),
  /** Seconds from midnight to its start. */
  hour: ({ at }) => (at % DAY) - (at % HOUR),
  tender: ({ tender }) => tender ?? '',
} satisfies Record<string, (taking: Taking) => string | number>;

export type Split = keyof typeof LINE_KEY;

export const isSplit = (text: string): text is Split => Object.hasOwn(LINE_KEY, text);
