import { inSlices } from '@/lib/in-slices';
import { readServerNames } from '@/routeros/menus/servers';
import { userNames } from '@/routeros/menus/users';
import { HOUR } from '@/routeros/values/duration';
import { asRead } from '@/routeros/values/raw-text';
import type { WallTime } from '@/routeros/values/wall-time';
import { readRouterTime, sureTimeOf } from '../clock/reading';
import { readStamp, writeStamp } from '../comment/stamp';
import { NO_TERMS, termsOf } from '../plan';
import type { RouterTarget } from '../router-target';
import type { Total } from '../sales/sales-index';
import { copySales } from '../sales/sync';
import { scriptOwner } from '../scripts/script-owner';
import { isOver } from '../users/carry-over';
import { lostBytes } from '../users/foreign-bytes';
import type { NewUser } from '../users/new-user';
import { withExactNames, withRawBytes } from '../users/raw-bytes';
import { latestState, type LatestState } from './latest-state';
import { missingPppoe, type MissingPppoe } from './members';
import { readPlans } from './read-plans';
import { restoredUser } from './restored-user';
import type { SavedUser, Snapshot } from './snapshot';
import { sortPlans, type DuePlan } from './sort-plans';
import type { Source } from './source';
import { stockOf } from './summary';

/** `no-plan` also covers a plan of that name which would let its vouchers run for ever. */
export type LeftOut =
  'there' | 'spent' | 'finished' | 'no-password' | 'no-plan' | 'plan-broken' | 'unreadable' | 'no-pppoe';

/** What putting a snapshot on this router would do now. */
export interface Survey {
  plans: DuePlan[];
  /** Plans to be made whose own script is not ours to copy. */
  foreignScripts: string[];
  users: NewUser[];
  /** Of members. */
  pppoe: MissingPppoe;
  stock: Total;
  leftOut: Map<LeftOut, number>;
  /** Codes that stay out because they were first used after the backup, and may have time left. */
  partUsed: string[];
  /** Hotspot servers that users were tied to, and that this router lacks. Those users work on any. */
  missingServers: string[];
  /** Stamps are in the old router's time, so a clock that is behind it, or in doubt, moves every expiry. */
  clockDiffers: boolean;
  latest: LatestState;
  /** Ids of the users that the router has, by name. */
  existing: Map<string, string>;
}

/** How far this router's clock is ahead of the old one's, in seconds. 0 where they agree, or either is in doubt. */
function clockLead(clock: WallTime | undefined, { routerTime, takenAt }: Snapshot): number {
  if (clock === undefined || routerTime === undefined) return 0;
  const lead = Math.round(clock - routerTime - Math.max(0, Date.now() - takenAt) / 1000);
  return Math.abs(lead) > HOUR / 3 ? lead : 0;
}

/** Only ever later: this device's clock measures the lead, and must not be able to take anyone's time. */
function withStampMoved(user: SavedUser, lead: number): SavedUser {
  const stamp = lead > 0 ? readStamp(user.comment) : undefined;
  if (typeof stamp !== 'object') return user;
  return { ...user, comment: writeStamp({ ...stamp, expiresAt: stamp.expiresAt + lead }, stamp.ending) };
}

const exact = <Saved extends { name: string; rawBytes?: string }>(saved: Saved): Saved =>
  withRawBytes(saved, saved.rawBytes);

/** It writes nothing to the router. */
export async function survey(target: RouterTarget, source: Source): Promise<Survey> {
  const { run } = target;
  const { snapshot } = source;
  const [clock, listedPlans, knownServers = new Set<string>()] = await Promise.all([
    readRouterTime(run),
    readPlans(run),
    readServerNames(run),
  ]);
  const existing = new Map<string, string>();
  const listed = await userNames.list(run, undefined, { long: true });
  await inSlices(await withExactNames(run, listed), ({ name, id }) => existing.set(name, id));
  // After the users, so that a voucher which is gone because it was used has its sale seen.
  await copySales(target);
  const latest = await latestState(target, source);
  const present = listedPlans.map(exact);
  const { due: plans, usable, broken } = await sortPlans(target, snapshot.plans.map(exact), present);
  const finalPlans = [...present, ...plans.map(({ plan }) => plan)];
  const terms = new Map(finalPlans.map((plan) => [plan.name, termsOf(plan)]));
  const sureTime = sureTimeOf(clock);
  const lead = clockLead(clock.now, snapshot);

  function whyNot(user: SavedUser): LeftOut | undefined {
    if (existing.has(user.name)) return 'there';
    if (latest.removed.has(asRead(user.name)) || latest.used.has(asRead(user.name))) return 'spent';
    if (user.unreadable || lostBytes(user.name + (user.password ?? ''))) return 'unreadable';
    // A finished card stays out, but someone with a password of their own may come back to renew.
    const isCard = (user.password || user.name) === user.name;
    if (isCard && isOver(user, sureTime, terms.get(user.profile) ?? NO_TERMS)) return 'finished';
    if (user.password === undefined) return 'no-password';
    if (broken.has(user.profile)) return 'plan-broken';
    return usable.has(user.profile) ? undefined : 'no-plan';
  }

  function mayHaveTimeLeft({ name, profile }: SavedUser): boolean {
    const sale = latest.used.get(name);
    const validity = terms.get(profile)?.validity || Infinity;
    return !latest.removed.has(name) && (!sale || sale.at + validity > (sureTime ?? 0));
  }

  const due: SavedUser[] = [];
  const users: NewUser[] = [];
  const partUsed: string[] = [];
  const leftOut = new Map<LeftOut, number>();
  await inSlices(latest.users, (saved) => {
    const user = exact(withStampMoved(saved, lead));
    const reason = whyNot(user);
    if (reason === 'spent' && mayHaveTimeLeft(saved)) partUsed.push(saved.name);
    if (reason) return void leftOut.set(reason, (leftOut.get(reason) ?? 0) + 1);
    due.push(user);
    users.push(restoredUser(user, sureTime, knownServers, terms.get(user.profile) ?? NO_TERMS));
  });
  const pppoe = await missingPppoe(run, snapshot.members);
  for (const reason of pppoe.leftOut) leftOut.set(reason, (leftOut.get(reason) ?? 0) + 1);
  return {
    plans: plans.map((plan) => ({ ...plan, later: latest.laterBatches })),
    foreignScripts: plans
      .filter(({ plan }) => scriptOwner(plan) === 'foreign')
      .map(({ plan }) => asRead(plan.name)),
    users,
    pppoe,
    stock: await stockOf(due, finalPlans),
    leftOut,
    partUsed,
    missingServers: [...new Set(due.flatMap(({ server }) => server || []))].filter(
      (name) => !knownServers.has(name),
    ),
    clockDiffers: clock.clockDoubt !== undefined || lead !== 0,
    latest,
    existing,
  };
}
