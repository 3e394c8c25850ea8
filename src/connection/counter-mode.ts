import { desks } from '@/storage/tables/books';
import { counters } from '@/storage/tables/counter';
import { useRecord, useRecords } from '@/ui/hooks/stored';

/**
 * All that opens in counter mode, named as in `app/router/[routerId]/`. Any other screen is never drawn, however
 * it was reached. One that is listed must itself hide what is the owner's: see `useCounterMode`.
 */
const COUNTER_ROUTES = ['counter', 'sell', 'ticket/[saleId]', 'check', 'print', 'till', 'members', 'member'];

const PATTERNS = COUNTER_ROUTES.map((route) => new RegExp(`^${route.replace(/\[\w+\]/g, '[^/]+')}$`));

/** Takes a route's name, or a path such as `ticket/12`. */
export function opensAtCounter(page: string): boolean {
  return PATTERNS.some((pattern) => pattern.test(page));
}

export interface CounterMode {
  routerId: string;
  /** Whoever is on duty. Entries take the name by themselves. */
  person: string;
}

/** Undefined unless this device is held to a router's counter. */
export function useCounterMode(): CounterMode | undefined {
  const routerId = useRecords(counters).find(({ on }) => on)?.routerId;
  const person = useRecord(desks, { routerId })?.person ?? '';
  return routerId === undefined ? undefined : { routerId, person };
}
