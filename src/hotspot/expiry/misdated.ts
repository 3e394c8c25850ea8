import type { HotspotUser } from '@/routeros/menus/users';
import { DAY, MINUTE, readDuration } from '@/routeros/values/duration';
import { TOLERANCE, type ClockReading } from '../clock/reading';
import { readStamp, writeStamp, type Stamp } from '../comment/stamp';
import { arrivedEnded, isEnded, reopeningFields } from '../voucher/ending';
import type { Evidence } from '../voucher/evidence';
import { confirmedCode } from '../voucher/issued';
import type { VoucherStatus } from '../voucher/status';

// What a wrong clock did where no monitor followed it: on Mikhmon's plans, under version 1, or between two runs.

export interface Misdated {
  user: HotspotUser;
  /** What puts it right. */
  fields: Pick<HotspotUser, 'comment' | 'timeLimit'>;
}

/** Mikhmon records a sale some seconds after it stamps. */
const SAME_LOGIN = 3 * MINUTE;

/** The validity of a stamp that was counted from a time at which its first login cannot have been. */
function miscountedValidity(
  user: HotspotUser,
  stamp: Stamp,
  { sale }: VoucherStatus,
  evidence: Evidence,
  { now, zoneOffset = 0 }: ClockReading,
): number | undefined {
  const validity = readDuration(sale?.validity.trim().toLowerCase() ?? '');
  if (!sale || !validity || Math.abs(stamp.expiresAt - validity - sale.at) > SAME_LOGIN) return undefined;
  if (sale.at > now + TOLERANCE) return isEnded(user) ? undefined : validity;
  const madeAt = (confirmedCode(user.name, evidence.issued)?.batch.createdAt ?? 0) / 1000 + zoneOffset;
  const beforeItWasMade = sale.at + DAY < madeAt && madeAt <= now + TOLERANCE;
  return beforeItWasMade && stamp.ending?.inDoubtUntil !== undefined ? validity : undefined;
}

/** `clock` must be one that the phone agrees with. */
export function misdatedOf(
  user: HotspotUser,
  status: VoucherStatus,
  evidence: Evidence,
  clock: ClockReading,
): Misdated | undefined {
  const stamp = readStamp(user.comment);
  if (typeof stamp !== 'object' || status.expiresAt === undefined) return undefined;
  const validity = miscountedValidity(user, stamp, status, evidence, clock);
  const byTheClock = stamp.ending ? stamp.ending.inDoubtUntil !== undefined : !arrivedEnded(user);
  const endedEarly = isEnded(user) && byTheClock && stamp.expiresAt > clock.now + TOLERANCE;
  if (validity === undefined && !endedEarly) return undefined;

  const batch = confirmedCode(user.name, evidence.issued)?.batch;
  const fields = reopeningFields(user, batch?.timeLimit ?? status.terms.timeLimit);
  if (validity === undefined) return { user, fields };
  // Its time online is all that is known to have passed.
  const expiresAt = clock.now + Math.max(0, validity - status.timeUsed);
  return { user, fields: { ...fields, comment: writeStamp({ ...stamp, expiresAt }) } };
}
