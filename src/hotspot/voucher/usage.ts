import type { Session } from '@/routeros/menus/sessions';
import type { HotspotUser } from '@/routeros/menus/users';
import { isEnded } from './ending';
import { DATA_LIMITS, type Limits } from './limits';

/** What a user has used, its running sessions included, and what each limit leaves. Undefined is no limit. */
export interface Usage {
  timeUsed: number;
  uploaded: number;
  downloaded: number;
  dataUsed: number;
  timeLeft: number | undefined;
  /** Of the limit on both directions together. */
  dataLeft: number | undefined;
  uploadLeft: number | undefined;
  downloadLeft: number | undefined;
}

/** Undefined without a limit. */
export function amountLeft(limit: number, used: number): number | undefined {
  return limit > 0 ? Math.max(0, limit - used) : undefined;
}

/** No router lets counters be set, and a limit of 0 is none. So a spent data limit comes to another router as one byte. */
export const SPENT_DATA = 1;

export function dataLeftOf(limit: number, used: number): number | undefined {
  return limit === SPENT_DATA ? 0 : amountLeft(limit, used);
}

/** What counts against each data limit. */
export function dataAgainst({
  uploaded,
  downloaded,
}: Pick<Usage, 'uploaded' | 'downloaded'>): Omit<Limits, 'timeLimit'> {
  return { dataLimit: uploaded + downloaded, uploadLimit: uploaded, downloadLimit: downloaded };
}

/** Some routers may add a session to its user's totals as it runs. What the session has left then gives that away. */
function isCounted(session: Session, user: HotspotUser): boolean {
  const { uptime, timeLeft } = session;
  if (uptime === 0 || user.uptime < uptime / 2) return false;
  const leftByTotals = user.timeLimit - user.uptime;
  if (timeLeft !== undefined && leftByTotals > 0 && Math.abs(leftByTotals - timeLeft) < uptime / 2)
    return true;
  const [inTotals, inSession] = [dataAgainst(user), dataAgainst(session)];
  return DATA_LIMITS.some((limit) => {
    const addedSinceLogin = inTotals[limit] - (user[limit] - session[limit]);
    // Narrow, since a session that ended on another device adds to the totals too.
    return session[limit] > 0 && Math.abs(addedSinceLogin - inSession[limit]) < inSession[limit] / 10;
  });
}

export function usageOf(user: HotspotUser, sessions: readonly Session[]): Usage {
  let { uptime: timeUsed, uploaded, downloaded } = user;
  for (const session of sessions) {
    if (isCounted(session, user)) continue;
    timeUsed += session.uptime;
    uploaded += session.uploaded;
    downloaded += session.downloaded;
  }
  const dataUsed = uploaded + downloaded;
  return {
    timeUsed,
    uploaded,
    downloaded,
    dataUsed,
    timeLeft: isEnded(user) ? 0 : amountLeft(user.timeLimit, timeUsed),
    dataLeft: dataLeftOf(user.dataLimit, dataUsed),
    uploadLeft: dataLeftOf(user.uploadLimit, uploaded),
    downloadLeft: dataLeftOf(user.downloadLimit, downloaded),
  };
}

/** A router refuses a user that has reached any one of its data limits. */
export function isOutOfData(left: Partial<Pick<Usage, 'dataLeft' | 'uploadLeft' | 'downloadLeft'>>): boolean {
  return left.dataLeft === 0 || left.uploadLeft === 0 || left.downloadLeft === 0;
}

/** As one figure. Customers mostly download, so a limit on uploads counts only when it is spent or the only one. */
export function usableData(usage: Usage): number | undefined {
  if (isOutOfData(usage)) return 0;
  const least = Math.min(usage.dataLeft ?? Infinity, usage.downloadLeft ?? Infinity);
  return least === Infinity ? usage.uploadLeft : least;
}
