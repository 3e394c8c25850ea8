import { RouterError } from '@/routeros/failure';
import type { Resource } from '@/routeros/menus/resource';

// Both are guesses, kept low because boards with 16 MB of flash work for years on a few hundred kB.
const SPARE_BYTES = 64 * 1024;
const BYTES_PER_USER = 128;

/** A router with a full disk confirms new users, and has forgotten them after its next reboot. */
export function demandRoom({ freeDisk, totalDisk }: Resource, newUsers: number): void {
  const needed = SPARE_BYTES + newUsers * BYTES_PER_USER;
  if (totalDisk > 0 && freeDisk < needed) throw new RouterError({ kind: 'disk-full' });
}
