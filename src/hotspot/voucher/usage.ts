import type { Session } from '@/routeros/menus/sessions';
import type { HotspotUser } from '@/routeros/menus/users';
import { isEnded } from './ending';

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

/** Some routers may add a session to its user's totals as it runs. Its own time left then gives that away. */
function isCounted({ uptime, timeLeft }: Session, user: HotspotUser): boolean {
  const leftByTotals = user.timeLimit - user.uptime;
  if (timeLeft === undefined || leftByTotals <= 0 || uptime === 0 || user.uptime < uptime / 2) return false;
  return Math.abs(leftByTotals - timeLeft) < uptime / 2;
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
    dataLeft: amountLeft(user.dataLimit, dataUsed),
    uploadLeft: amountLeft(user.uploadLimit, uploaded),
    downloadLeft: amountLeft(user.downloadLimit, downloaded),
  };
}

/** A router refuses a user that has reached any one of its data limits. */
export function isOutOfData(left: Partial<Pick<Usage, 'dataLeft' | 'uploadLeft' | 'downloadLeft'>>): boolean {
  return left.dataLeft === 0 || left.uploadLeft === 0 || left.downloadLeft === 0;
}
