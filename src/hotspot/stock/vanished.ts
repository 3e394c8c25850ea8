import { inSlices } from '@/lib/in-slices';
import type { Batch } from '@/storage/tables/batches';
import { confirmedCodes, newUserOf } from '../batches/batch';
import { batchesBeingDeleted } from '../books/cards';
import { batchComment } from '../comment/origin';
import type { Plan } from '../plan';
import type { NewUser } from '../users/new-user';
import { issuedCodeWasUsed, wasVoidedInBooks } from '../voucher/departed';
import type { DeviceRecords } from '../voucher/evidence';

/**
 * Our codes that have left the router, with no sign of use and no deletion from this phone or void in the books. A full disk
 * loses them, and so does a router that is restored from an older copy.
 */
export async function findVanished(
  onRouter: ReadonlySet<string>,
  plans: readonly Plan[],
  ours: readonly Batch[],
  records: DeviceRecords,
): Promise<NewUser[]> {
  // A plan that ends vouchers and records no sale leaves no trace of a used one.
  const traceable = plans
    .filter(({ terms }) => terms.recordsSales || terms.validity === 0)
    .map(({ name }) => name);
  const vanished: NewUser[] = [];
  await inSlices(ours, (batch) => {
    if (!traceable.includes(batch.profile)) return;
    if (batchesBeingDeleted(records.books).has(batchComment(batch.id))) return;
    for (const code of confirmedCodes(batch)) {
      const issued = !batch.counterSale || code.handedOverAt !== undefined;
      if (!issued || onRouter.has(code.name) || issuedCodeWasUsed(code.name, records)) continue;
      if (!wasVoidedInBooks(code.name, records)) vanished.push(newUserOf(batch, code));
    }
  });
  return vanished;
}
