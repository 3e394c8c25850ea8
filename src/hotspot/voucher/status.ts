import type { Session } from '@/routeros/menus/sessions';
import type { HotspotUser } from '@/routeros/menus/users';
import type { WallTime } from '@/routeros/values/wall-time';
import { sureTimeOf } from '../clock/reading';
import { renewalTag } from '../comment/origin';
import { startsValidity, hasCountedMark, type Stamp } from '../comment/stamp';
import type { PlanTerms } from '../plan';
import type { Sale } from '../sales/sale';
import { waitingTag } from '../scripts/waiting-logins';
import { isEnded } from './ending';
import type { Evidence } from './evidence';
import { ownStampOf } from './own-stamp';
import { ownTermsOf } from './own-terms';
import { saleOf } from './sale-of';
import { wasSeenOnline } from './sightings';
import { usageOf, isOutOfData, type Usage } from './usage';

export interface VoucherStatus extends Usage {
  /** Whether it is disabled is a separate matter: see the user. */
  stage: 'unused' | 'in-use' | 'finished';
  finishedBy: 'validity' | 'time' | 'data' | undefined;
  /** It was ended, but perhaps by a wrong clock, so nothing may delete it or leave it behind. */
  mayReopen: boolean;
  /** Its plan's, with the price and validity that it was made with. */
  terms: PlanTerms;
  online: boolean;
  /** Since it was made or last renewed. A voucher can be somebody's before that. */
  loggedIn: boolean;
  expiresAt: WallTime | undefined;
  /** The sale that began its present validity. */
  sale: Sale | undefined;
  /** `overdue` is past its stamp and can still log in. */
  problem: 'overdue' | 'never-stamped' | 'damaged-stamp' | 'unreadable' | undefined;
}

const OFFLINE: readonly Session[] = [];

/** An ending that only the router's clock vouches for needs this device's clock as well. */
function mayBeAhead({ expiresAt, ending }: Stamp, evidence: Evidence): boolean {
  const now = ending?.inDoubtUntil === undefined ? evidence.now : sureTimeOf(evidence);
  return now === undefined ? evidence.clockDoubt !== undefined : expiresAt > now;
}

/** Where a voucher stands. Every list, verdict, ticket, print, export, backup and repair asks this. */
export function voucherStatus(user: HotspotUser, evidence: Evidence): VoucherStatus {
  const { name, comment } = user;
  const sessions = evidence.sessionsByUser.get(name) ?? OFFLINE;
  const usage = usageOf(user, sessions);
  const online = sessions.length > 0;
  const sale = saleOf(user, evidence.sales);
  const stamp = ownStampOf(user, evidence);
  const expiresAt = typeof stamp === 'object' ? stamp.expiresAt : undefined;
  const pastStamp = expiresAt !== undefined && evidence.now !== undefined && expiresAt <= evidence.now;

  let finishedBy: VoucherStatus['finishedBy'];
  if (isEnded(user) || pastStamp) finishedBy = 'validity';
  else if (usage.timeLeft === 0) finishedBy = 'time';
  else if (isOutOfData(usage)) finishedBy = 'data';

  // A power cut can take the counters and the stamp, and leave a sale or a sighting as the only trace.
  const used =
    online || usage.timeUsed + usage.dataUsed > 0 || sale !== undefined || wasSeenOnline(user, evidence);
  const terms = ownTermsOf(user, evidence);
  let problem: VoucherStatus['problem'];
  if (user.unreadable) problem = 'unreadable';
  else if (stamp === 'damaged') problem = 'damaged-stamp';
  else if (pastStamp && usage.timeLeft !== 0 && !isOutOfData(usage) && !user.disabled) problem = 'overdue';
  else if (used && terms.validity > 0 && !isEnded(user) && startsValidity(comment)) problem = 'never-stamped';

  const loggedIn =
    used ||
    stamp !== undefined ||
    hasCountedMark(comment) ||
    (evidence.waiting.size > 0 && waitingTag(user, evidence.waiting) !== undefined);
  // A renewed voucher has clean counters, but it is somebody's and never stock again.
  const started = loggedIn || user.unreadable || renewalTag(comment) !== undefined;
  const stage = finishedBy ? 'finished' : started ? 'in-use' : 'unused';
  const mayReopen = isEnded(user) && typeof stamp === 'object' && mayBeAhead(stamp, evidence);
  return Object.assign(usage, {
    stage,
    finishedBy,
    mayReopen,
    terms,
    online,
    loggedIn,
    expiresAt,
    sale,
    problem,
  } as const);
}
