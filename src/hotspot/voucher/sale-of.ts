import type { HotspotUser } from '@/routeros/menus/users';
import { renewalTag, batchOrigin } from '../comment/origin';
import { hasCountedMark, readStamp, startsValidity } from '../comment/stamp';
import type { Sale } from '../sales/sale';
import type { SalesIndex } from '../sales/sales-index';

type Named = Pick<HotspotUser, 'name' | 'comment'>;

// The only place that says whether a sale belongs to a voucher. A name is not enough: a code can be renewed,
// reset in another tool, or made again for someone else.

/** The sale that began the validity which the user's comment stands for, where that is certain. */
export function saleOf({ name, comment }: Named, sales: SalesIndex): Sale | undefined {
  const ofName = sales.salesOf(name);
  if (ofName.length === 0) return undefined;
  const tag = renewalTag(comment);
  if (tag) return ofName.find((sale) => renewalTag(sale.comment) === tag);
  // Mikhmon's stamp replaces the comment, so only the order tells.
  if (hasCountedMark(comment) || readStamp(comment)) return ofName.at(-1);
  const key = batchOrigin(comment)?.key;
  return key === undefined ? undefined : ofName.find((sale) => batchOrigin(sale.comment)?.key === key);
}

/** Also one under a comment such as `vc-`, which may be from before a reset. Enough not to count a second. */
export function possibleSaleOf(user: Named, sales: SalesIndex): Sale | undefined {
  return saleOf(user, sales) ?? sales.salesOf(user.name).findLast(({ comment }) => comment === user.comment);
}

/**
 * For a user as a file remembers it: whether the first login that it was waiting for has happened since.
 * `copiedAt` is the router's time when the file was made, for sales that are known to be of that router.
 */
export function wasSoldSince(user: Named, sales: SalesIndex, copiedAt = Infinity): boolean {
  if (!startsValidity(user.comment)) return false;
  if (user.comment !== '' && possibleSaleOf(user, sales)) return true;
  return sales.salesOf(user.name).some(({ at }) => at >= copiedAt);
}
