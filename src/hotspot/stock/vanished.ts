import { inSlices } from '@/lib/in-slices';
import type { Plan } from '../plan';
import type { NewUser } from '../users/new-user';
import { batchComment } from '../voucher-origin';
import { confirmedCodes, voucherOf } from '../vouchers/batch';
import type { History } from './history';

/**
 * Our codes that have left the router, with no sign of use and no deletion from this phone. A full disk
 * loses them, and so does a router that is restored from an older copy.
 */
export async function findVanished(
  onRouter: ReadonlySet<string>,
  plans: readonly Plan[],
  history: History,
): Promise<NewUser[]> {
  // A plan that ends vouchers and records no sale leaves no trace of a used one.
  const traceable = plans
    .filter(({ terms }) => terms.recordsSales || terms.validity === 0)
    .map(({ name }) => name);
  const vanished: NewUser[] = [];
  await inSlices(history.ours, (batch) => {
    if (!traceable.includes(batch.profile)) return;
    for (const code of confirmedCodes(batch)) {
      const issued = !batch.counterSale || code.handedOverAt !== undefined;
      const comment = batchComment(batch.id);
      const used = history.soldFrom.has(code.name) || history.wasSeenOnline({ name: code.name, comment });
      if (issued && !used && !onRouter.has(code.name)) vanished.push(voucherOf(batch, code));
    }
  });
  return vanished;
}
