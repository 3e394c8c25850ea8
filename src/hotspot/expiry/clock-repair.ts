import type { HotspotUser } from '@/routeros/menus/users';
import { timeByUptime } from '../clock/note';
import type { ClockReading } from '../clock/reading';
import { MOVED_MARK, readStamp, splitComment, writeStamp } from '../comment/stamp';
import { monitorEnds } from '../scripts/monitor/vouchers';
import { usesOurMonitor } from '../scripts/script-owner';
import { isPastDue } from '../voucher/ending';
import { ownStampOf } from '../voucher/own-stamp';
import { ownTermsOf } from '../voucher/own-terms';
import type { ExpiryCheck } from './check';

/** Comes first and alone, since every other step depends on the time. */
export interface ClockRepair {
  kind: 'clock';
  clock: ClockReading;
  /** Vouchers that were stamped by the wrong clock and that no monitor will move, with stamps that keep their time left. */
  moved: { user: HotspotUser; comment: string }[];
  /** Valid by the wrong clock, and over by the right one. */
  cutOff: HotspotUser[];
}

export function clockRepair({ users, evidence }: ExpiryCheck, clock: ClockReading): ClockRepair {
  const { now, phoneNow } = clock;
  const { allProfiles } = evidence;
  const monitorsTime = timeByUptime(clock.note, clock.uptime);
  const isMonitors = monitorEnds(allProfiles.filter(usesOurMonitor), allProfiles);
  const moved: ClockRepair['moved'] = [];
  const cutOff: HotspotUser[] = [];
  for (const user of users) {
    const stamp = readStamp(user.comment);
    if (typeof stamp !== 'object' || !ownStampOf(user, evidence)) continue;
    if (monitorsTime !== undefined && isMonitors(user)) {
      // The monitor moves it with the clock, unless it has marked it as from an earlier boot.
      const stays = splitComment(user.comment).stamp.includes(MOVED_MARK);
      if (isPastDue(user, stays ? phoneNow : monitorsTime)) cutOff.push(user);
      continue;
    }
    const start = stamp.expiresAt - ownTermsOf(user, evidence).validity;
    // A stamp that was already moved starts after `now`, so a repair that was cut off can be repeated.
    const sinceBoot = start >= now - clock.uptime && start <= now && stamp.expiresAt > now;
    if (sinceBoot && phoneNow > now) {
      const expiresAt = stamp.expiresAt + phoneNow - now;
      moved.push({ user, comment: writeStamp({ ...stamp, expiresAt }, stamp.ending) });
    } else if (isPastDue(user, phoneNow)) cutOff.push(user);
  }
  return { kind: 'clock', clock, moved, cutOff };
}
