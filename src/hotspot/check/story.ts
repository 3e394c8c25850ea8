import type { WallTime } from '@/routeros/values/wall-time';
import type { Evidence } from '../voucher/evidence';
import { wasSeenOnline } from '../voucher/sightings';
import type { VoucherStatus } from '../voucher/status';
import { statusOf, type Reading } from './lookup';

export interface FirstLogin {
  at: WallTime;
  /** Worked back from the expiry, so added time moves it. */
  estimated: boolean;
}

/** Of the present validity: a renewal waits for a first login of its own. */
export function firstLoginOf(reading: Reading, evidence: Evidence): FirstLogin | undefined {
  const { sale, expiresAt, terms } = statusOf(reading, evidence);
  if (sale) return { at: sale.at, estimated: false };
  const { validity } = terms;
  if (expiresAt === undefined || !validity) return undefined;
  const at = expiresAt - validity;
  return at <= (reading.now ?? Infinity) ? { at, estimated: true } : undefined;
}

export type Caution = Exclude<VoucherStatus['problem'], 'overdue' | undefined> | 'counters-lost';

/** Reasons to doubt the figures. A cookie shows that a device has logged in, even when the counters do not. */
export function cautionsOf(reading: Reading, evidence: Evidence, hasCookie: boolean): Caution[] {
  const { user, now } = reading;
  const { problem, stage, timeUsed, online } = statusOf(reading, evidence);
  const firstLogin = firstLoginOf(reading, evidence);
  const routerUptime = (Date.now() - evidence.bootedAt) / 1000;
  const blank = firstLogin ? timeUsed === 0 && !online : hasCookie && stage === 'unused';
  const restarted =
    firstLogin && now !== undefined
      ? now - firstLogin.at > routerUptime
      : user.uptime > routerUptime || blank;
  const seen = wasSeenOnline(user, evidence) ? evidence.sightings.get(user.name) : undefined;
  const forgotSession = seen && evidence.bootedAt >= seen.at && timeUsed < Math.max(1, seen.online);

  const cautions: Caution[] = problem && problem !== 'overdue' ? [problem] : [];
  if ((restarted || forgotSession) && stage !== 'finished') cautions.push('counters-lost');
  return cautions;
}
