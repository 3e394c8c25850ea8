import type { Session } from '@/routeros/menus/sessions';
import type { HotspotUser } from '@/routeros/menus/users';
import type { WallTime } from '@/routeros/values/wall-time';
import { hasCountedMark, readStamp, startsValidity } from './stamp';
import { renewalTag } from './voucher-origin';

/** A time limit of one second marks a voucher that was kept after its validity ended. */
export const EXPIRED_MARK = 1;

export interface VoucherStatus {
  /** Whether it is disabled is a separate matter: see the user. */
  stage: 'unused' | 'in-use' | 'finished';
  finishedBy: 'validity' | 'time' | 'data' | undefined;
  online: boolean;
  /** Both include the running sessions. */
  timeUsed: number;
  dataUsed: number;
  /** Undefined without a limit. */
  timeLeft: number | undefined;
  dataLeft: number | undefined;
  expiresAt: WallTime | undefined;
  /** `overdue` is past its stamp and can still log in. */
  problem: 'overdue' | 'never-stamped' | 'damaged-stamp' | 'unreadable' | undefined;
}

export interface StatusContext {
  /** The router's clock. Without it no stamp counts as past. */
  now: WallTime | undefined;
  sessionsByUser: ReadonlyMap<string, readonly Session[]>;
  /** Names of the profiles that stamp at first login. */
  expiringProfiles: ReadonlySet<string>;
  /** Knows of logins that the user's own row does not show, as after a power cut. */
  usedBefore?: (user: HotspotUser) => boolean;
}

/** Some routers may add a session to its user's totals as it runs. Its own time left then gives that away. */
function isCounted({ uptime, timeLeft }: Session, user: HotspotUser): boolean {
  const leftByTotals = user.timeLimit - user.uptime;
  if (timeLeft === undefined || leftByTotals <= 0 || uptime === 0 || user.uptime < uptime / 2) return false;
  return Math.abs(leftByTotals - timeLeft) < uptime / 2;
}

export function voucherStatus(user: HotspotUser, context: StatusContext): VoucherStatus {
  const sessions = context.sessionsByUser.get(user.name) ?? [];
  let timeUsed = user.uptime;
  let dataUsed = user.bytes;
  for (const session of sessions.filter((each) => !isCounted(each, user))) {
    timeUsed += session.uptime;
    dataUsed += session.uploaded + session.downloaded;
  }

  const stamp = readStamp(user.comment);
  const expiresAt = typeof stamp === 'object' ? stamp.expiresAt : undefined;
  const pastStamp = expiresAt !== undefined && context.now !== undefined && expiresAt <= context.now;
  const marked = user.timeLimit === EXPIRED_MARK;
  const timeLeft = amountLeft(user.timeLimit, marked ? EXPIRED_MARK : timeUsed);
  const dataLeft = amountLeft(user.dataLimit, dataUsed);
  const online = sessions.length > 0;
  const wasUsed = online || timeUsed > 0 || dataUsed > 0 || hasCountedMark(user.comment);

  let finishedBy: VoucherStatus['finishedBy'];
  if (marked || pastStamp) finishedBy = 'validity';
  else if (timeLeft === 0) finishedBy = 'time';
  else if (dataLeft === 0) finishedBy = 'data';

  let problem: VoucherStatus['problem'];
  if (user.unreadable) problem = 'unreadable';
  else if (stamp === 'damaged') problem = 'damaged-stamp';
  else if (pastStamp && timeLeft !== 0 && dataLeft !== 0 && !user.disabled) problem = 'overdue';
  else if (wasUsed && !marked && startsValidity(user.comment) && context.expiringProfiles.has(user.profile)) {
    problem = 'never-stamped';
  }

  // A renewed voucher has clean counters, but it is somebody's and never stock again.
  const started = wasUsed || stamp !== undefined || user.unreadable || renewalTag(user.comment) !== undefined;
  const stage = finishedBy ? 'finished' : started || context.usedBefore?.(user) ? 'in-use' : 'unused';
  return { stage, finishedBy, online, timeUsed, dataUsed, timeLeft, dataLeft, expiresAt, problem };
}

/** Undefined without a limit. */
export function amountLeft(limit: number, used: number): number | undefined {
  return limit > 0 ? Math.max(0, limit - used) : undefined;
}
