import { inSlices } from '@/lib/in-slices';
import { readClock } from '@/routeros/menus/clock';
import { profiles, type Profile } from '@/routeros/menus/profiles';
import { readServerNames } from '@/routeros/menus/servers';
import { userNames } from '@/routeros/menus/users';
import { HOUR } from '@/routeros/values/duration';
import { asRead } from '@/routeros/values/raw-text';
import type { WallTime } from '@/routeros/values/wall-time';
import { readPlanTroubles } from '../expiry/plan-trouble';
import { NO_TERMS, termsOf } from '../plan';
import type { RouterTarget } from '../router-target';
import type { Total } from '../sales/sales-index';
import { copySales } from '../sales/sync';
import { scriptOwner, validityOf } from '../scripts/script-owner';
import { isUsedUp } from '../users/carry-over';
import { lostBytes } from '../users/foreign-bytes';
import type { NewUser } from '../users/new-user';
import { withExactNames, withRawBytes } from '../users/raw-bytes';
import { latestState, type LatestState } from './latest-state';
import { restoredUser } from './restored-user';
import type { SavedPlan, SavedUser, Snapshot } from './snapshot';
import type { Source } from './source';
import { stockOf } from './summary';

/** `no-plan` also covers a plan of that name which would let its vouchers run for ever. */
export type LeftOut =
  'there' | 'spent' | 'finished' | 'no-password' | 'no-plan' | 'plan-broken' | 'unreadable';

/** What putting a snapshot on this router would do now. */
export interface Survey {
  /** `id` is that of the factory's blank profile, which is filled in. */
  plans: { plan: SavedPlan; id?: string }[];
  /** Plans to be made whose own script is not ours to copy. */
  foreignScripts: string[];
  users: NewUser[];
  stock: Total;
  leftOut: Map<LeftOut, number>;
  /** Stamps are in the old router's time, so another time zone would move every expiry. */
  clockDiffers: boolean;
  latest: LatestState;
  /** Ids of the users that the router has, by name. */
  existing: Map<string, string>;
}

const isBlank = ({ rateLimit, sharedUsers, sessionTimeout, onLogin }: SavedPlan): boolean =>
  rateLimit === '' && sharedUsers === 1 && sessionTimeout === 0 && onLogin === '';

function sortPlans(saved: SavedPlan[], present: Profile[]): { plans: Survey['plans']; usable: Set<string> } {
  const plans: Survey['plans'] = [];
  const usable = new Set(present.map(({ name }) => name));
  for (const plan of saved) {
    const there = present.find(({ name }) => name === plan.name);
    if (!there || (there.isDefault && isBlank(there) && !isBlank(plan))) {
      plans.push({ plan, id: there?.id });
      usable.add(plan.name);
    } else if (validityOf(plan) > 0 && validityOf(there) === 0) {
      usable.delete(plan.name);
    }
  }
  return { plans, usable };
}

/** The router's own plans that name a validity and would not enforce it. */
async function brokenPlans(target: RouterTarget, present: Profile[]): Promise<Set<string>> {
  const expiring = present.filter((profile) => validityOf(profile) > 0);
  const troubles = await readPlanTroubles(target, expiring);
  const stillExpire = [undefined, 'script-outdated', 'second-monitor'];
  return new Set(
    expiring.filter(({ id }) => !stillExpire.includes(troubles.get(id))).map(({ name }) => name),
  );
}

function differs(clock: WallTime | undefined, { routerTime, takenAt }: Snapshot): boolean {
  if (clock === undefined || routerTime === undefined) return false;
  return Math.abs(clock - routerTime - (Date.now() - takenAt) / 1000) > HOUR / 3;
}

/** It writes nothing to the router. */
export async function survey(target: RouterTarget, source: Source): Promise<Survey> {
  const { run } = target;
  const { snapshot } = source;
  const [clock, present, knownServers = new Set<string>()] = await Promise.all([
    readClock(run),
    profiles.list(run),
    readServerNames(run),
  ]);
  const existing = new Map<string, string>();
  const listed = await userNames.list(run, undefined, { long: true });
  await inSlices(await withExactNames(run, listed), ({ name, id }) => existing.set(name, id));
  // After the users, so that a voucher which is gone because it was used has its sale seen.
  await copySales(target);
  const latest = await latestState(target, source);
  const { plans, usable } = sortPlans(snapshot.plans, present);
  const broken = await brokenPlans(target, present);
  const now = Math.max(clock ?? 0, snapshot.routerTime ?? 0);

  function whyNot(user: SavedUser): LeftOut | undefined {
    if (existing.has(user.name)) return 'there';
    if (latest.spent.has(asRead(user.name))) return 'spent';
    if (user.stage === 'unreadable' || lostBytes(user.name + (user.password ?? ''))) return 'unreadable';
    // Someone with a password of their own may come back to renew. A used-up card is litter.
    if (isUsedUp(user, now) && (user.password ?? user.name) === user.name) return 'finished';
    if (user.password === undefined) return 'no-password';
    if (broken.has(user.profile)) return 'plan-broken';
    return usable.has(user.profile) ? undefined : 'no-plan';
  }

  const finalPlans = [...present, ...plans.map(({ plan }) => plan)];
  const terms = new Map(finalPlans.map((plan) => [plan.name, termsOf(plan)]));
  const due: SavedUser[] = [];
  const users: NewUser[] = [];
  const leftOut = new Map<LeftOut, number>();
  await inSlices(latest.users, (saved) => {
    const user = withRawBytes(saved, saved.rawBytes);
    const reason = whyNot(user);
    if (reason) return void leftOut.set(reason, (leftOut.get(reason) ?? 0) + 1);
    due.push(user);
    users.push(restoredUser(user, now, knownServers, terms.get(user.profile) ?? NO_TERMS));
  });
  return {
    plans,
    foreignScripts: plans.filter(({ plan }) => scriptOwner(plan) === 'foreign').map(({ plan }) => plan.name),
    users,
    stock: await stockOf(due, [...present, ...snapshot.plans]),
    leftOut,
    clockDiffers: differs(clock, snapshot),
    latest,
    existing,
  };
}
