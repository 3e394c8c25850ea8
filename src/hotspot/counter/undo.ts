import { users } from '@/routeros/menus/users';
import { put } from '@/storage/table';
import { batches } from '@/storage/tables/batches';
import { deleteOnPurpose } from '../batches/deletions';
import { undoDraft } from '../books/drafts';
import { entryChanges } from '../books/outbox';
import { renewalTag } from '../comment/origin';
import type { RouterTarget } from '../router-target';
import { removeUsers } from '../users/change-users';
import { findUsers } from '../users/find-users';
import { readEvidence } from '../voucher/evidence';
import { wasUsed } from './sell';

/** `used` changed nothing. */
export type UndoResult = 'undone' | 'used';

/**
 * Stops the code, and only then takes the money out of the books, so that no cut leaves a working code unpaid.
 * It is safe to repeat. A code that was renewed since keeps working, since that was paid for apart.
 */
export async function undoCounterSale(
  target: RouterTarget,
  saleId: string,
  { evenIfUsed = false } = {},
): Promise<UndoResult> {
  const { run, storage, routerId } = target;
  const place = { routerId, id: saleId };
  const name = storage.get(batches, place)?.codes[0]?.name;
  if (name === undefined) throw new Error(`No counter sale ${saleId} is on this device`);
  const found = await findUsers(run, users, 'name', [name]);
  const evidence = await readEvidence(target);
  const entry = evidence.books.get(saleId);
  if (!entry) throw new Error(`The counter sale ${saleId} is not in the books`);
  if (!evenIfUsed && wasUsed(name, found, evidence)) return 'used';

  const stopped = found.filter(({ comment }) => renewalTag(comment) === undefined);
  const { outcomes, stoppedBy } = await deleteOnPurpose(target, stopped, () => removeUsers(run, stopped));
  if (stoppedBy) throw stoppedBy;
  for (const outcome of outcomes) if (outcome.state === 'failed') throw outcome.error;

  await storage.save(() => {
    const counterSale = storage.get(batches, place);
    const codes = counterSale?.codes.map((code) => ({ voidedAt: Date.now(), ...code })) ?? [];
    return [
      ...(counterSale && stopped.length === found.length
        ? [put(batches, place, { ...counterSale, codes })]
        : []),
      ...entryChanges(target, [undoDraft(evidence.books, entry)]),
    ];
  });
  return 'undone';
}
