import { inSlices } from '@/lib/in-slices';
import { ifAvailable } from '@/routeros/menus/menu';
import type { Profile } from '@/routeros/menus/profiles';
import { resource } from '@/routeros/menus/resource';
import { schedulerAllowed } from '@/routeros/menus/scheduler';
import { users, type HotspotUser } from '@/routeros/menus/users';
import { MINUTE } from '@/routeros/values/duration';
import { examineClock, type ClockReading } from '../clock/reading';
import type { RouterTarget } from '../router-target';
import { scriptOwner, validityOf } from '../scripts/script-owner';
import { expiryOf } from '../voucher/ending';
import { readEvidence } from '../voucher/evidence';
import { voucherStatus } from '../voucher/status';
import { confirmPlans, type Confirmation } from './confirmation';
import { readSchedule, type Schedule } from './monitor-entry';
import { planFault, type PlanFault } from './plan-trouble';
import { checkSales, type SalesCheck } from './uncounted';
import { findUnstamped, type Unstamped } from './unstamped';

export interface CheckedPlan {
  profile: Profile;
  fault: PlanFault | undefined;
  /** Only for plans that our own scripts enforce. */
  confirmation: Confirmation | undefined;
}

export interface ExpiryCheck extends SalesCheck {
  clock: ClockReading | undefined;
  schedulerBlocked: boolean;
  /** The bytes left, when the disk is nearly full. */
  lowDisk: number | undefined;
  /** Those with a validity, or that had one. */
  plans: CheckedPlan[];
  /** Past their stamp for longer than a monitor takes, and still able to log in. */
  overdue: HotspotUser[];
  unstamped: Unstamped[];
  damaged: HotspotUser[];
  /** What the check read, for the repair. */
  users: HotspotUser[];
  schedule: Schedule;
}

/** Mikhmon's monitors take up to four minutes, and ours two. */
const MONITOR_DELAY = 5 * MINUTE;
const MIN_FREE_DISK = 512 * 1024;
const MIN_FREE_SHARE = 0.03;

/** Reads everything that expiry depends on, and writes nothing to the router. */
export async function checkExpiry(target: RouterTarget, phoneTime = Date.now()): Promise<ExpiryCheck> {
  const { run } = target;
  const { uptime, freeDisk, totalDisk } = await resource.only(run);
  const clock = await examineClock(run, uptime, phoneTime);
  // Sessions and sales are read before users, so that a login in between is not taken for a missed stamp.
  const [asRead, schedule, allowed] = await Promise.all([
    readEvidence(target),
    readSchedule(run),
    ifAvailable(schedulerAllowed.only(run)),
  ]);
  const allUsers = await users.list(run, undefined, { long: true });

  // No stamp can be judged by a wrong clock.
  const now = clock?.fault === 'wrong' ? undefined : clock?.now;
  const evidence = { ...asRead, now };
  const { allProfiles } = evidence;
  const overdue: HotspotUser[] = [];
  const damaged: HotspotUser[] = [];
  await inSlices(allUsers, (user) => {
    const { problem } = voucherStatus(user, evidence);
    if (problem === 'overdue' && (expiryOf(user) ?? 0) + MONITOR_DELAY < (now ?? 0)) overdue.push(user);
    if (problem === 'damaged-stamp') damaged.push(user);
  });

  const confirmations = await confirmPlans(target, allUsers, evidence);
  // Our scripts hold back stamps for as long as they do not trust the clock.
  const judged = allProfiles.filter(({ id }) => clock?.trusted || !confirmations.has(id));

  const unstamped = now === undefined ? [] : await findUnstamped(allUsers, judged, { ...evidence, now });

  const troubled = new Set(
    [...overdue, ...damaged, ...unstamped.map(({ user }) => user)].map(({ profile }) => profile),
  );
  const plans = allProfiles.map((profile): CheckedPlan => {
    const failing =
      scriptOwner(profile) === 'mikhmon' && validityOf(profile) > 0 && troubled.has(profile.name);
    const fault =
      planFault(target, profile, schedule, clock?.dateStyle) ?? (failing ? 'mikhmon-failing' : undefined);
    return { profile, fault, confirmation: confirmations.get(profile.id) };
  });

  return {
    ...(await checkSales(target, allUsers, evidence)),
    clock,
    schedulerBlocked: allowed === false,
    lowDisk:
      totalDisk > 0 && freeDisk < Math.max(MIN_FREE_DISK, totalDisk * MIN_FREE_SHARE) ? freeDisk : undefined,
    plans: plans.filter(({ profile, fault }) => fault || validityOf(profile) > 0),
    overdue,
    unstamped,
    damaged,
    users: allUsers,
    schedule,
  };
}

/** `unproven` found nothing wrong, but has not seen a real login stamped on each of our plans. */
type Verdict = 'working' | 'unproven' | 'broken' | 'uncounted' | 'unused' | 'newer';

export function expiryVerdict(check: ExpiryCheck): Verdict {
  const verdict = verdictOnExpiry(check);
  const losesSales = check.pricedPlans.some(
    ({ counting }) => counting === 'failing' || counting === 'edited',
  );
  return losesSales && verdict !== 'broken' ? 'uncounted' : verdict;
}

function verdictOnExpiry(check: ExpiryCheck): Verdict {
  const { clock, plans } = check;
  if (check.overdue.length + check.unstamped.length + check.damaged.length > 0) return 'broken';
  if (plans.length === 0) return 'unused';
  if (plans.some(({ fault }) => fault === 'newer-scripts')) return 'newer';
  const failing = plans.some(({ fault, confirmation }) => fault || confirmation === 'failing');
  if (failing || check.schedulerBlocked || clock?.fault === 'wrong') return 'broken';
  return !clock || plans.some(({ confirmation }) => confirmation === 'unconfirmed') ? 'unproven' : 'working';
}
