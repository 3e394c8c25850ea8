import { readDuration } from '@/routeros/values/duration';
import type { WallTime } from '@/routeros/values/wall-time';
import { isVoided, voidOf } from '../books/cards';
import { batchComment } from '../comment/origin';
import type { DeviceRecords } from './evidence';

/** What became of a name that the router does not have. */
export type Departure = 'voided' | 'removed-after-expiry' | 'removed-early' | 'removed' | 'never-existed';

/** Whether any device has voided this code, or undone the counter sale that it was made for. */
export function wasVoidedInBooks(
  name: string,
  { books, issued }: Pick<DeviceRecords, 'books' | 'issued'>,
): boolean {
  const batchId = issued.get(name)?.batch.id;
  if (batchId === undefined) return isVoided(books, name);
  return books.isUndone(batchId) || isVoided(books, name, batchComment(batchId));
}

export function departureOf(name: string, records: DeviceRecords, now: WallTime): Departure {
  const { sales, issued } = records;
  const code = issued.get(name)?.code;
  const sale = sales.salesOf(name).at(-1);
  if (!sale && voidOf(records.books, name)?.why === 'spent') return 'removed';
  if (code?.voidedAt !== undefined || (!sale && wasVoidedInBooks(name, records))) return 'voided';
  if (!sale) return code?.state === 'confirmed' ? 'removed' : 'never-existed';
  const validity = readDuration(sale.validity.trim().toLowerCase());
  if (!validity) return 'removed';
  return sale.at + validity <= now ? 'removed-after-expiry' : 'removed-early';
}

/** Whether a code that this device made has ever logged in. Our codes are never made twice, so the name tells. */
export function issuedCodeWasUsed(
  name: string,
  records: Pick<DeviceRecords, 'sales' | 'sightings'>,
): boolean {
  return records.sales.salesOf(name).length > 0 || records.sightings.has(name);
}
