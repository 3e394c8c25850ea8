import { inSlices } from '@/lib/in-slices';
import { readDeviceMode } from '@/routeros/menus/device-mode';
import type { Profile } from '@/routeros/menus/profiles';
import { resource } from '@/routeros/menus/resource';
import { users, type HotspotUser } from '@/routeros/menus/users';
import { MINUTE } from '@/routeros/values/duration';
import { recentJump, type Jump } from '../clock/note';
import { examineClock, timeOf, type ClockReading } from '../clock/reading';
import { endsVouchers, termsOf } from '../plan';
import type { RouterTarget } from '../router-target';
import { isRehearsalPlan } from '../scripts/edition';
import { scriptOwner, validityOf } from '../scripts/script-owner';
import { readEvidence, type Evidence } from '../voucher/evidence';
import { confirmedCode } from '../voucher/issued';
import { sameTerms } from '../voucher/own-terms';
import { voucherStatus } from '../voucher/status';
import { confirmPlans, type Confirmation } from './confirmation';
import { misdatedOf, type Misdated } from './misdated';
import { monitorBlock, readSchedule, type MonitorBlock, type Schedule } from './monitor-entry';
import { canUpdate, planFault, type PlanFault } from './plan-trouble';
import { checkSales, type SalesCheck } from './uncounted';
import { unstampedOf, type Unstamped } from './unstamped';

export interface CheckedPlan {
  profile: Profile;
  fault: PlanFault | undefined;
  /** Its scripts work, but are from an earlier version. */
  canUpdate: boolean;
  /** Only for plans that our own scripts enforce. */
  confirmation: Confirmation | undefined;
}

interface VoucherFindings {
  /** Past their stamp for longer than a monitor takes, and still able to log in. */
  overdue: HotspotUser[];
  /** With the damaged stamps that can be written afresh. */
  unstamped: Unstamped[];
  /** The damaged stamps that cannot. */
  damaged: HotspotUser[];
  misdated: Misdated[];
  /** Unused, and no longer on the terms that this device made them with, after an edit in Mikhmon. */
  repriced: HotspotUser[];
}

export interface ExpiryCheck extends SalesCheck, VoucherFindings {
  clock: ClockReading | undefined;
  jump: Jump | undefined;
  monitorBlock: MonitorBlock | undefined;
  /** The bytes left, when the disk is nearly full. */
  lowDisk: number | undefined;
  /** Those with a validity, or that had one. */
  plans: CheckedPlan[];
  /** What the check read, for the repair. */
  users: HotspotUser[];
  evidence: Evidence;
  schedule: Schedule;
}

/** Mikhmon's monitors take up to four minutes, and ours one. */
const MONITOR_DELAY = 5 * MINUTE;
const MIN_FREE_DISK = 512 * 1024;
const MIN_FREE_SHARE = 0.03;

/** `waiting` names the plans whose scripts hold back stamps until they trust the clock. */
async function checkVouchers(
  allUsers: readonly HotspotUser[],
  evidence: Evidence,
  clock: ClockReading | undefined,
  waiting: ReadonlySet<string>,
): Promise<VoucherFindings> {
  const found: VoucherFindings = { overdue: [], unstamped: [], damaged: [], misdated: [], repriced: [] };
  const { now, allProfiles } = evidence;
  const mikhmons = new Set(
    allProfiles.filter((plan) => scriptOwner(plan) === 'mikhmon').map(({ name }) => name),
  );
  await inSlices(allUsers, (user) => {
    const status = voucherStatus(user, evidence);
    const judged = now !== undefined && !waiting.has(user.profile);
    const unstamped = judged && unstampedOf(user, status, evidence, now);
    const misdated = now !== undefined && clock?.agrees && misdatedOf(user, status, evidence, clock);
    const batch = status.stage === 'unused' ? confirmedCode(user.name, evidence.issued)?.batch : undefined;
    if (unstamped) found.unstamped.push(unstamped);
    else if (misdated) found.misdated.push(misdated);
    else if (status.problem === 'damaged-stamp') found.damaged.push(user);
    else if (status.problem === 'overdue' && (status.expiresAt ?? 0) + MONITOR_DELAY < (now ?? 0))
      found.overdue.push(user);
    else if (batch?.profile === user.profile && mikhmons.has(user.profile) && !sameTerms(batch, status.terms))
      found.repriced.push(user);
  });
  return found;
}

/** Reads everything that expiry depends on, and writes nothing to the router. */
export async function checkExpiry(target: RouterTarget, phoneTime = Date.now()): Promise<ExpiryCheck> {
  const { run } = target;
  // Sessions and sales are read before users, so that a login in between is not taken for a missed stamp.
  const [clock, { freeDisk, totalDisk }, asRead, schedule, mode] = await Promise.all([
    examineClock(run, phoneTime),
    resource.only(run),
    readEvidence(target),
    readSchedule(run),
    readDeviceMode(run),
  ]);
  const leftBehind = asRead.allProfiles.find(isRehearsalPlan);
  const allProfiles = asRead.allProfiles.filter((plan) => plan !== leftBehind);
  const listed = await users.list(run, undefined, { long: true });
  const allUsers = listed.filter(({ profile }) => profile !== leftBehind?.name);
  const evidence = { ...asRead, ...timeOf(clock), allProfiles };

  const confirmations = await confirmPlans(target, allUsers, evidence);
  const waiting = allProfiles.filter(({ id }) => !clock?.trusted && confirmations.has(id));
  const found = await checkVouchers(allUsers, evidence, clock, new Set(waiting.map(({ name }) => name)));

  const troubled = [...found.overdue, ...found.damaged, ...found.unstamped.map(({ user }) => user)];
  const troubledPlans = new Set(troubled.map(({ profile }) => profile));
  const plans = allProfiles.map((profile): CheckedPlan => {
    const failing =
      scriptOwner(profile) === 'mikhmon' && validityOf(profile) > 0 && troubledPlans.has(profile.name);
    const fault =
      planFault(target, profile, schedule, clock?.dateStyle) ?? (failing ? 'mikhmon-failing' : undefined);
    return {
      profile,
      fault,
      canUpdate: canUpdate(profile, schedule),
      confirmation: confirmations.get(profile.id),
    };
  });

  return {
    ...(await checkSales(target, allUsers, evidence)),
    ...found,
    clock,
    jump: clock && recentJump(clock.note, clock.now),
    monitorBlock: monitorBlock(mode, schedule),
    lowDisk:
      totalDisk > 0 && freeDisk < Math.max(MIN_FREE_DISK, totalDisk * MIN_FREE_SHARE) ? freeDisk : undefined,
    plans: plans.filter(({ profile, fault }) => fault || endsVouchers(termsOf(profile))),
    users: allUsers,
    evidence,
    schedule,
  };
}
