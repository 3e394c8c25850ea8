import type { Evidence } from '../voucher/evidence';
import { statusOf, type Reading } from './lookup';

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
export function verdictOf(reading: Reading, evidence: Evidence, device?: string): Verdict {
  const { user, sessions } = reading;
  const { finishedBy, problem } = statusOf(reading, evidence);
  const profile = evidence.allProfiles.find(({ name }) => name === user.profile);
  if (user.disabled)
    return evidence.issued.get(user.name)?.code.voidedAt === undefined ? 'disabled' : 'voided';
  if (problem === 'overdue') return 'overdue';
  if (finishedBy) return FINISHED[finishedBy];
  if (!profile) return 'profile-missing';
  if (user.macAddress && user.macAddress !== device) return 'tied';
  const full = profile.sharedUsers !== 'unlimited' && sessions.length >= Math.max(1, profile.sharedUsers);
  return full && !sessions.some(({ macAddress }) => macAddress === device) ? 'in-use-elsewhere' : 'fine';
}
