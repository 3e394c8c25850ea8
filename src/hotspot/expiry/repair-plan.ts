import type { Profile } from '@/routeros/menus/profiles';
import type { HotspotUser } from '@/routeros/menus/users';
import type { ClockReading } from '../clock/reading';
import { endsVouchers, termsOf } from '../plan';
import { monitorEnds } from '../scripts/monitor/vouchers';
import { scriptOwner, usesOurMonitor } from '../scripts/script-owner';
import { isPastDue } from '../voucher/ending';
import type { ExpiryCheck } from './check';
import { clockRepair, type ClockRepair } from './clock-repair';
import type { Misdated } from './misdated';
import { mikhmonMonitor, monitorState } from './monitor-entry';
import type { Uncounted } from './uncounted';
import type { Unstamped } from './unstamped';

/** What only the operator can decide. */
export interface RepairChoices {
  /** The two clocks disagree, and the router's is the wrong one. */
  phoneIsRight?: boolean;
  /** Mikhmon's plans get our scripts even where they show no fault. */
  takeOver?: boolean;
  /** The ids of users that the repair must not change. */
  leftOut?: ReadonlySet<string>;
}

export interface ScriptRepair {
  kind: 'scripts';
  clock: ClockReading;
  /** Profiles that get our current script, or lose a second monitor. Unknown scripts are never touched. */
  rewrite: Profile[];
  startsMonitor: boolean;
  stamp: Unstamped[];
  count: Uncounted[];
  redate: Misdated[];
  cutOff: HotspotUser[];
  /** Left out, but past a stamp that the monitor would end them for. Their date becomes a mere note. */
  spare: HotspotUser[];
}

export type Repair = (ClockRepair | ScriptRepair) & { choices: RepairChoices };

function plansToRewrite({ schedule, plans }: ExpiryCheck, takeOver: boolean): Profile[] {
  return plans.flatMap(({ profile, fault }) => {
    const owner = scriptOwner(profile);
    const wanted =
      owner === 'ours'
        ? mikhmonMonitor(schedule, profile.name)?.disabled === false
        : owner === 'outdated' || (owner === 'mikhmon' && (takeOver || fault !== undefined));
    return wanted && endsVouchers(termsOf(profile)) ? profile : [];
  });
}

function scriptRepair(check: ExpiryCheck, clock: ClockReading, choices: RepairChoices): ScriptRepair {
  const isIn = ({ user }: { user: HotspotUser }): boolean => !choices.leftOut?.has(user.id);
  const rewrite = check.monitorBlock ? [] : plansToRewrite(check, choices.takeOver ?? false);
  const watched = [...rewrite, ...check.plans.map(({ profile }) => profile).filter(usesOurMonitor)];
  const startsMonitor =
    !check.monitorBlock && watched.length > 0 && monitorState(check.schedule) !== 'running';

  const willEnd = monitorEnds(watched, check.evidence.allProfiles);
  const newlyEnds = startsMonitor ? willEnd : monitorEnds(rewrite);
  const misdated = new Set(check.misdated.map(({ user }) => user));
  const pastDue = [
    ...new Set([
      ...check.overdue,
      ...check.users.filter((user) => isPastDue(user, clock.now) && newlyEnds(user)),
    ]),
  ].filter((user) => !misdated.has(user));
  const stamp = check.unstamped.filter(isIn);
  return {
    kind: 'scripts',
    clock,
    rewrite: [
      ...rewrite,
      ...check.pricedPlans.flatMap(({ profile, counting }) =>
        counting !== 'off' && scriptOwner(profile) === 'outdated' ? profile : [],
      ),
    ].filter((profile, index, all) => all.indexOf(profile) === index),
    startsMonitor,
    stamp,
    count: check.uncounted.filter(isIn),
    redate: check.misdated.filter(isIn),
    cutOff: [
      ...pastDue.filter((user) => isIn({ user })),
      ...stamp.filter(({ expiresAt }) => expiresAt <= clock.now).map(({ user }) => user),
    ],
    spare: pastDue.filter((user) => !isIn({ user }) && willEnd(user)),
  };
}

/** Every user that the repair would change, and that can therefore be left out. */
export function usersTouchedBy(repair: Repair): HotspotUser[] {
  if (repair.kind === 'clock') return [];
  const changed = [...repair.stamp, ...repair.count, ...repair.redate].map(({ user }) => user);
  return [...new Set([...repair.cutOff, ...changed])];
}

/** Everything that a repair would touch. Undefined when it would change nothing, or the right time is not known. */
export function planRepair(check: ExpiryCheck, choices: RepairChoices = {}): Repair | undefined {
  const { clock } = check;
  if (!clock || check.plans.some(({ fault }) => fault === 'newer-scripts')) return undefined;
  if (clock.doubt === 'unset' || (!clock.agrees && choices.phoneIsRight))
    return { ...clockRepair(check, clock), choices };
  if (clock.doubt) return undefined;
  const repair = { ...scriptRepair(check, clock, choices), choices };
  const steps = repair.rewrite.length + repair.spare.length + usersTouchedBy(repair).length;
  return repair.startsMonitor || steps > 0 ? repair : undefined;
}
