import { readDuration } from '@/routeros/values/duration';
import type { WallTime } from '@/routeros/values/wall-time';
import type { DeviceRecords } from './evidence';

/** What became of a name that the router does not have. */
export type Departure = 'voided' | 'removed-after-expiry' | 'removed-early' | 'removed' | 'never-existed';

export function departureOf(name: string, { sales, issued }: DeviceRecords, now: WallTime): Departure {
  const code = issued.get(name)?.code;
  if (code?.voidedAt !== undefined) return 'voided';
  const sale = sales.salesOf(name).at(-1);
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
