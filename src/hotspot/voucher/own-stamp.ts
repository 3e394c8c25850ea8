import type { HotspotUser } from '@/routeros/menus/users';
import { readStamp, VOUCHER_NOTE, type Stamp } from '../comment/stamp';
import { endsVouchers, NO_TERMS } from '../plan';
import { isEnded } from './ending';
import type { Evidence } from './evidence';
import { confirmedCode } from './issued';

const AFTER_A_STAMP = new RegExp(`^($|[XN]( |$)|${VOUCHER_NOTE})`);
const WORDS = /\s[^\s\d:/-]{2}/;

/** The user's stamp, unless its comment is somebody's note that happens to start with a date. */
export function ownStampOf(
  user: HotspotUser,
  { terms, sales, issued }: Pick<Evidence, 'terms' | 'sales' | 'issued'>,
): Stamp | 'damaged' | undefined {
  const stamp = readStamp(user.comment);
  if (stamp === undefined || endsVouchers(terms.get(user.profile) ?? NO_TERMS)) return stamp;
  const isVouchers =
    (stamp === 'damaged' ? !WORDS.test(user.comment) : AFTER_A_STAMP.test(stamp.note)) ||
    isEnded(user) ||
    sales.salesOf(user.name).length > 0 ||
    confirmedCode(user.name, issued) !== undefined;
  return isVouchers ? stamp : undefined;
}
