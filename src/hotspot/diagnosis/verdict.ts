import type { Profile } from '@/routeros/menus/profiles';
import { readDuration } from '@/routeros/values/duration';
import type { WallTime } from '@/routeros/values/wall-time';
import { statusOf, type Reading } from './lookup';
import type { Card, Traces } from './past';

export type Verdict =
  | 'voided'
  | 'disabled'
  | 'expired'
  | 'overdue'
  | 'out-of-time'
  | 'out-of-data'
  | 'profile-missing'
  | 'tied'
  | 'in-use-elsewhere'
  | 'fine';

const FINISHED = { validity: 'expired', time: 'out-of-time', data: 'out-of-data' } as const;

/** The first thing that keeps a customer out. `device` is the MAC address of theirs, where that is known. */
export function verdictOf(
  reading: Reading,
  profiles: readonly Profile[],
  { card, device }: { card?: Card; device?: string } = {},
): Verdict {
  const { user, sessions } = reading;
  const { finishedBy, problem } = statusOf(reading, profiles);
  const profile = profiles.find(({ name }) => name === user.profile);
  if (user.disabled) return card?.code.voidedAt === undefined ? 'disabled' : 'voided';
  if (problem === 'overdue') return 'overdue';
  if (finishedBy) return FINISHED[finishedBy];
  if (!profile) return 'profile-missing';
  if (user.macAddress && user.macAddress !== device) return 'tied';
  const full = profile.sharedUsers !== 'unlimited' && sessions.length >= Math.max(1, profile.sharedUsers);
  return full && !sessions.some(({ macAddress }) => macAddress === device) ? 'in-use-elsewhere' : 'fine';
}

export type GoneVerdict = 'voided' | 'removed-after-expiry' | 'removed-early' | 'removed' | 'never-existed';

/** For a name that the router does not have. */
export function goneVerdictOf({ sales, card }: Traces, now: WallTime): GoneVerdict {
  if (card?.code.voidedAt !== undefined) return 'voided';
  const sale = sales.at(-1);
  if (!sale) return card?.code.state === 'confirmed' ? 'removed' : 'never-existed';
  const validity = readDuration(sale.validity.trim().toLowerCase());
  if (!validity) return 'removed';
  return sale.at + validity <= now ? 'removed-after-expiry' : 'removed-early';
}
