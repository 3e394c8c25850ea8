import type { Profile } from '@/routeros/menus/profiles';
import type { WallTime } from '@/routeros/values/wall-time';
import type { Sighting } from '@/storage/tables/sightings';
import { validityOf } from '../expiry/script-owner';
import type { Sale } from '../sales/sale';
import { hasCountedMark, readStamp, startsValidity } from '../stamp';
import { batchOrigin, beforeRenewals, renewalTag, type BatchOrigin } from '../voucher-origin';
import type { VoucherStatus } from '../voucher-status';
import { statusOf, type Reading } from './lookup';

/** Mikhmon's stamp replaces the comment, and then only the sales still name the batch. */
export function originOf(comment: string, sales: readonly Sale[]): BatchOrigin | undefined {
  const comments = [comment, ...sales.map((sale) => sale.comment).reverse()];
  return comments.map((each) => batchOrigin(beforeRenewals(each))).find(Boolean);
}

export interface FirstLogin {
  at: WallTime;
  /** Worked back from the expiry, so added time moves it. */
  estimated: boolean;
}

/** Of the present validity: a renewal waits for a first login of its own. */
export function firstLoginOf(
  { user, now }: Reading,
  profiles: readonly Profile[],
  sales: readonly Sale[],
): FirstLogin | undefined {
  const stamp = readStamp(user.comment);
  const tag = renewalTag(user.comment);
  let sale: Sale | undefined;
  if (tag) sale = sales.find(({ comment }) => renewalTag(comment) === tag);
  else if (stamp || hasCountedMark(user.comment)) sale = sales.at(-1);
  // Any other comment may be shared with a sale from before a reset.
  else if (batchOrigin(user.comment)) sale = sales.find(({ comment }) => comment === user.comment);
  if (sale) return { at: sale.at, estimated: false };

  const profile = profiles.find(({ name }) => name === user.profile);
  if (typeof stamp !== 'object' || !profile || validityOf(profile) === 0) return undefined;
  const at = stamp.expiresAt - validityOf(profile);
  return at <= (now ?? Infinity) ? { at, estimated: true } : undefined;
}

export type Caution = Exclude<VoucherStatus['problem'], 'overdue' | undefined> | 'counters-lost';

export interface Evidence {
  sales: readonly Sale[];
  /** Seconds since the router started. */
  routerUptime: number | undefined;
  /** A cookie shows that a device has logged in, even when the counters do not. */
  hasCookie: boolean;
  /** When this phone last saw the user online. */
  sighting?: Sighting;
}

/** Whether the router has restarted since the phone saw a session, and shows less use than there was then. */
function forgotSession(reading: Reading, { sighting, routerUptime = Infinity }: Evidence): boolean {
  if (!sighting || renewalTag(reading.user.comment)) return false;
  const { stage, timeUsed } = statusOf(reading, []);
  return (
    Date.now() - routerUptime * 1000 >= sighting.at && (stage === 'unused' || timeUsed < sighting.online)
  );
}

/** Reasons to doubt the figures. */
export function cautionsOf(reading: Reading, profiles: readonly Profile[], evidence: Evidence): Caution[] {
  const { user, now } = reading;
  const { problem, stage } = statusOf(reading, profiles);
  const { sales, routerUptime = Infinity, hasCookie } = evidence;
  const firstLogin = firstLoginOf(reading, profiles, sales);
  const forgotten = forgotSession(reading, evidence);
  const expires = profiles.some((profile) => profile.name === user.profile && validityOf(profile) > 0);
  const cautions: Caution[] = [];
  if (problem && problem !== 'overdue') cautions.push(problem);
  // A power cut can take the stamp and the counters, and leave the sale as the only trace.
  else if (firstLogin && !hasCountedMark(user.comment) && readStamp(user.comment) === undefined)
    cautions.push('never-stamped');
  else if (forgotten && expires && startsValidity(user.comment)) cautions.push('never-stamped');

  const restarted =
    firstLogin && now !== undefined
      ? now - firstLogin.at > routerUptime
      : user.uptime > routerUptime || (hasCookie && stage === 'unused');
  if ((restarted || forgotten) && stage !== 'finished') cautions.push('counters-lost');
  return cautions;
}
