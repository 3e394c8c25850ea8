import type { Profile } from '@/routeros/menus/profiles';
import type { HotspotUser } from '@/routeros/menus/users';
import type { WallTime } from '@/routeros/values/wall-time';
import type { ClockReading } from '../clock/reading';
import { readStamp, writeStamp } from '../comment/stamp';
import { scriptOwner, usesOurMonitor, validityOf } from '../scripts/script-owner';
import { isPastDue } from '../voucher/ending';
import type { ExpiryCheck } from './check';
import { mikhmonMonitor, monitorState } from './monitor-entry';
import type { Uncounted } from './uncounted';
import type { Unstamped } from './unstamped';

/** Comes first and alone, since every other step depends on the time. */
export interface ClockRepair {
  kind: 'clock';
  clock: ClockReading;
  /** Vouchers that were stamped by the wrong clock, with stamps that keep their time left. */
  moved: { user: HotspotUser; comment: string }[];
  /** Valid by the wrong clock, and over by the right one. */
  cutOff: HotspotUser[];
}

export interface ScriptRepair {
  kind: 'scripts';
  now: WallTime;
  /** Profiles that get our current script, or lose a second monitor. Unknown scripts are never touched. */
  rewrite: Profile[];
  startsMonitor: boolean;
  stamp: Unstamped[];
  count: Uncounted[];
  cutOff: HotspotUser[];
}

export type Repair = ClockRepair | ScriptRepair;

function clockRepair({ users, plans }: ExpiryCheck, clock: ClockReading): ClockRepair {
  const validities = new Map(plans.map(({ profile }) => [profile.name, validityOf(profile)]));
  const moved: ClockRepair['moved'] = [];
  const cutOff: HotspotUser[] = [];
  for (const user of users) {
    const stamp = readStamp(user.comment);
    const validity = validities.get(user.profile);
    if (typeof stamp !== 'object' || !validity) continue;
    const start = stamp.expiresAt - validity;
    // A stamp that was already moved starts after `now`, so a repair that was cut off can be repeated.
    const sinceBoot = start >= clock.bootedAt && start <= clock.now && stamp.expiresAt > clock.now;
    if (sinceBoot && clock.phoneNow > clock.now) {
      const expiresAt = stamp.expiresAt + clock.phoneNow - clock.now;
      moved.push({ user, comment: writeStamp({ ...stamp, expiresAt }) });
    } else if (isPastDue(user, clock.phoneNow)) cutOff.push(user);
  }
  return { kind: 'clock', clock, moved, cutOff };
}

/** Everything that a repair would touch, or undefined when it would change nothing. */
export function planRepair(check: ExpiryCheck): Repair | undefined {
  const { clock, schedule, unstamped, overdue, uncounted: count } = check;
  if (!clock || check.plans.some(({ fault }) => fault === 'newer-scripts')) return undefined;
  if (clock.fault === 'wrong') return clockRepair(check, clock);

  const plans = check.schedulerBlocked ? [] : check.plans.filter(({ profile }) => validityOf(profile) > 0);
  const rewrite = plans
    .filter(({ profile, fault }) => {
      const owner = scriptOwner(profile);
      if (owner === 'ours') return mikhmonMonitor(schedule, profile.name)?.disabled === false;
      return owner === 'outdated' || (owner === 'mikhmon' && fault !== undefined);
    })
    .map(({ profile }) => profile);
  const watched = [...rewrite, ...plans.map(({ profile }) => profile).filter(usesOurMonitor)];
  const startsMonitor = watched.length > 0 && monitorState(schedule) !== 'running';

  const newlyWatched = new Set((startsMonitor ? watched : rewrite).map(({ name }) => name));
  const cutOff = new Set([
    ...overdue,
    ...unstamped.filter(({ expiresAt }) => expiresAt <= clock.now).map(({ user }) => user),
    ...check.users.filter((user) => newlyWatched.has(user.profile) && isPastDue(user, clock.now)),
  ]);
  rewrite.push(
    ...check.pricedPlans.flatMap(({ profile, counting }) => (counting === 'outdated' ? profile : [])),
  );
  const idle = !startsMonitor && rewrite.length + unstamped.length + count.length + cutOff.size === 0;
  return idle
    ? undefined
    : {
        kind: 'scripts',
        now: clock.now,
        rewrite,
        startsMonitor,
        stamp: unstamped,
        count,
        cutOff: [...cutOff],
      };
}
