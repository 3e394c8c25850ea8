import type { Evidence } from '../voucher/evidence';
import type { FailedLogin } from './log-lines';
import { statusOf, type Reading } from './lookup';
import type { Whereabouts } from './whereabouts';

export type Verdict =
  | 'voided'
  | 'disabled'
  | 'expired'
  | 'overdue'
  | 'out-of-time'
  | 'out-of-data'
  | 'profile-missing'
  | 'other-server'
  | 'one-server'
  | 'tied'
  | 'in-use-elsewhere'
  | LoggedCause
  | 'fine';

/** Causes that only the log shows. */
export const LOGGED_CAUSES = ['mistyped', 'wrong-password', 'refused'] as const;
type LoggedCause = (typeof LOGGED_CAUSES)[number];

/** What is known of the customer's side. */
export interface Clues extends Partial<Whereabouts> {
  /** The MAC address of their device. */
  device?: string;
  failure?: FailedLogin;
}

/** The user's row tells whether these still hold. */
const SHOWN_BY_THE_ROW = /uptime limit|traffic limit|MAC address|no more sessions/;

function loggedCause(name: string, failure: FailedLogin | undefined): LoggedCause | undefined {
  if (!failure || SHOWN_BY_THE_ROW.test(failure.reason)) return undefined;
  if (failure.code !== name) return 'mistyped';
  return failure.reason.includes('password') ? 'wrong-password' : 'refused';
}

const FINISHED = { validity: 'expired', time: 'out-of-time', data: 'out-of-data' } as const;

/** The first thing that keeps a customer out. */
export function verdictOf(reading: Reading, evidence: Evidence, clues: Clues = {}): Verdict {
  const { device, failure, server, allServers = [] } = clues;
  const { user, sessions } = reading;
  const { finishedBy, problem } = statusOf(reading, evidence);
  const profile = evidence.allProfiles.find(({ name }) => name === user.profile);
  if (user.disabled)
    return evidence.issued.get(user.name)?.code.voidedAt === undefined ? 'disabled' : 'voided';
  if (problem === 'overdue') return 'overdue';
  if (finishedBy) return FINISHED[finishedBy];
  if (!profile) return 'profile-missing';
  if (user.server && server && server !== user.server) return 'other-server';
  if (user.macAddress && user.macAddress !== device) return 'tied';
  const full = profile.sharedUsers !== 'unlimited' && sessions.length >= Math.max(1, profile.sharedUsers);
  if (full && !sessions.some(({ macAddress }) => macAddress === device)) return 'in-use-elsewhere';
  if (user.server && !server && allServers.some((name) => name !== user.server)) return 'one-server';
  return loggedCause(user.name, failure) ?? 'fine';
}
