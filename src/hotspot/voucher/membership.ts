import type { HotspotUser } from '@/routeros/menus/users';
import { isMember } from '../comment/member';
import { batchesIn } from '../books/cards';
import { cardNumber } from '../books/numbers';
import {
  hasVoucherComment,
  batchOrigin,
  batchComment,
  beforeRenewals,
  type BatchOrigin,
} from '../comment/origin';
import type { Sale } from '../sales/sale';
import type { DeviceRecords } from './evidence';
import { confirmedCode } from './issued';

type Named = Pick<HotspotUser, 'name' | 'comment'>;
type Records = Pick<DeviceRecords, 'issued' | 'sales'>;

export function isVoucher({ name, comment }: Named, { issued }: Records): boolean {
  if (isMember({ comment })) return false;
  if (confirmedCode(name, issued) || batchOrigin(comment)) return true;
  // Outside its batches, Mikhmon puts `up-` in front of the note of a user with a name and a password.
  return hasVoucherComment(comment) && !/^([XN] )?up-/.test(beforeRenewals(comment));
}

/** The batch that a comment names, or else the one in which this device made that name. */
export function batchKeyNamed(name: string, comment: string, { issued }: Records): string | undefined {
  const named = batchOrigin(comment)?.key;
  const ours = named === undefined ? confirmedCode(name, issued) : undefined;
  return ours ? batchComment(ours.batch.id) : named;
}

/** Mikhmon's stamp replaces the comment, and then only the sales still name the batch. */
export function batchMadeIn(comment: string, sales: readonly Sale[]): BatchOrigin | undefined {
  const comments = [comment, ...sales.map((sale) => sale.comment).reverse()];
  return comments.map((each) => batchOrigin(beforeRenewals(each))).find(Boolean);
}

/** The comment that the user's batch was made with, whether by this app or by Mikhmon. */
export function batchKeyOf({ name, comment }: Named, records: Records): string | undefined {
  const key = batchKeyNamed(name, comment, records);
  if (key !== undefined || !(comment === '' || hasVoucherComment(comment))) return key;
  return batchMadeIn('', records.sales.salesOf(name))?.key;
}

/** The running number on the user's card. */
export function numberOf(user: Named, records: DeviceRecords): number | undefined {
  return cardNumber(user.name, batchesIn(records.books).get(batchKeyOf(user, records) ?? ''));
}
