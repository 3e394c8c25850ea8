import type { UserDetail, UserFields } from '@/routeros/menus/users';
import { COUNTED_MARK, startsValidity, writeStamp } from '../comment/stamp';
import { countsWithoutValidity } from '../plan';
import type { Evidence } from '../voucher/evidence';
import { voucherStatus, type VoucherStatus } from '../voucher/status';
import type { Usage } from '../voucher/usage';

/** A user as an export or a backup holds it. No clock went into it, so a wrong one cannot spoil it. */
export interface PortableUser
  extends UserFields, Partial<Pick<Usage, 'timeUsed' | 'dataUsed' | 'uploaded' | 'downloaded'>> {
  name: string;
  profile: string;
  comment: string;
  /** True also where a power cut has wiped the counters. */
  wasUsed?: boolean;
}

/** The sale stays behind, so a stamp or mark that a power cut erased is written again from it. */
function commentWithUse({ comment }: UserDetail, { sale, terms }: VoucherStatus): string {
  if (!sale || !startsValidity(comment)) return comment;
  if (terms.validity > 0)
    return writeStamp({ expiresAt: sale.at + terms.validity, style: 'named', note: comment });
  return countsWithoutValidity(terms) ? `${COUNTED_MARK} ${comment}`.trimEnd() : comment;
}

export function portableUser(user: UserDetail, evidence: Evidence): PortableUser {
  const { id, uptime, unreadable, ...fields } = user;
  const status = voucherStatus(user, evidence);
  const { timeUsed, dataUsed, uploaded, downloaded } = status;
  const comment = commentWithUse(user, status);
  return { ...fields, comment, timeUsed, dataUsed, uploaded, downloaded, wasUsed: status.stage !== 'unused' };
}
