import type { Run } from '@/routeros/command';
import { users, type HotspotUser } from '@/routeros/menus/users';
import { readDuration, writeDuration } from '@/routeros/values/duration';
import type { WallTime } from '@/routeros/values/wall-time';
import { writeStamp } from '../comment/stamp';
import type { PlanTerms } from '../plan';
import { writeSale } from '../sales/sale';
import { recordSale } from '../scripts/waiting-logins';
import { setKeepingNote } from '../users/foreign-bytes';
import type { Evidence } from '../voucher/evidence';
import { possibleSaleOf } from '../voucher/sale-of';
import type { VoucherStatus } from '../voucher/status';

/** A voucher that was used and can still log in, but has no end that can be read. */
export interface Unstamped {
  user: HotspotUser;
  terms: PlanTerms;
  /** From its first login where a sale shows that, and otherwise from now. */
  expiresAt: WallTime;
  /** What goes after the stamp. */
  note: string;
  saleRecorded: boolean;
}

/** Undefined for one that has its stamp, or whose validity nothing tells. */
export function unstampedOf(
  user: HotspotUser,
  { stage, problem, sale, terms }: VoucherStatus,
  evidence: Evidence,
  now: WallTime,
): Unstamped | undefined {
  const damaged = problem === 'damaged-stamp';
  if (user.disabled || stage === 'finished' || !(damaged || problem === 'never-stamped')) return undefined;
  const validity = readDuration(sale?.validity.trim().toLowerCase() ?? '') || terms.validity;
  if (validity === 0) return undefined;
  const expiresAt = Math.min(sale?.at ?? now, now) + validity;
  // The script that damaged the stamp recorded its sale, if the plan records any.
  if (damaged) return { user, terms, expiresAt, note: sale?.comment ?? '', saleRecorded: true };
  const saleRecorded = possibleSaleOf(user, evidence.sales) !== undefined;
  return { user, terms, expiresAt, note: user.comment, saleRecorded };
}

/** The sale goes first, so that a repair that was cut off finds it and does not record another. */
export async function stampNow(
  run: Run,
  { user, terms, expiresAt, note, saleRecorded }: Unstamped,
): Promise<void> {
  // The router may have stamped it since it was read.
  if ((await users.get(run, user.id))?.comment !== user.comment) return;
  if (terms.recordsSales && !saleRecorded)
    await recordMissedSale(run, user, terms, expiresAt - terms.validity);
  await setKeepingNote(run, user, { comment: writeStamp({ expiresAt, style: 'named', note }) });
}

/** Nothing tells the device of a login that the hook missed. */
export function recordMissedSale(run: Run, user: HotspotUser, terms: PlanTerms, at: WallTime): Promise<void> {
  const { name, profile, comment } = user;
  const validity = terms.validity > 0 ? writeDuration(terms.validity) : '';
  const device = { address: '', macAddress: '' };
  return recordSale(
    run,
    writeSale({ at, user: name, price: terms.price, ...device, validity, profile, comment }),
  );
}
