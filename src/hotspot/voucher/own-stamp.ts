import type { HotspotUser } from '@/routeros/menus/users';
import { readStamp, VOUCHER_NOTE, type Stamp } from '../comment/stamp';
import { endsVouchers, NO_TERMS, type PlanTerms } from '../plan';
import { isEnded } from './ending';
import type { Evidence } from './evidence';
import { confirmedCode } from './issued';

const AFTER_A_STAMP = new RegExp(`^($|[XN]( |$)|${VOUCHER_NOTE})`);
const WORDS = /\s[^\s\d:/-]{2}/;

/** As far as the row and its plan tell: whether a comment such as `2026-11-02 09:00:00 account created` is only a note. */
export function looksLikeDatedNote(
  user: Pick<HotspotUser, 'comment' | 'timeLimit'>,
  plan: PlanTerms,
): boolean {
  const stamp = readStamp(user.comment);
  if (stamp === undefined || endsVouchers(plan) || isEnded(user)) return false;
  return stamp === 'damaged' ? WORDS.test(user.comment) : !AFTER_A_STAMP.test(stamp.note);
}

/** The user's stamp, unless its comment is somebody's note that happens to start with a date. */
export function ownStampOf(
  user: HotspotUser,
  { terms, sales, issued }: Pick<Evidence, 'terms' | 'sales' | 'issued'>,
): Stamp | 'damaged' | undefined {
  const isNote =
    looksLikeDatedNote(user, terms.get(user.profile) ?? NO_TERMS) &&
    sales.salesOf(user.name).length === 0 &&
    !confirmedCode(user.name, issued);
  return isNote ? undefined : readStamp(user.comment);
}
