import { inSlices } from '@/lib/in-slices';
import { resource } from '@/routeros/menus/resource';
import type { HotspotUser } from '@/routeros/menus/users';
import { sightings } from '@/storage/tables/sightings';
import { readWaitingRows, waitingTag } from '../expiry/waiting-logins';
import type { RouterTarget } from '../router-target';
import { copySales } from '../sales/sync';
import { seenOnline } from '../sessions/sightings';
import { batchOrigin } from '../voucher-origin';

/**
 * A power cut can take a voucher's counters and its stamp. This tells from every trace that is left whether
 * one of the `suspects` has logged in: a sighting, a login that waits for its stamp, or its sale.
 */
export async function readErasedUse(
  target: RouterTarget,
  suspects: readonly Pick<HotspotUser, 'name' | 'comment'>[],
): Promise<(user: HotspotUser) => boolean> {
  const { run, storage, routerId } = target;
  const [{ uptime }, rows] = await Promise.all([resource.only(run), readWaitingRows(run)]);
  // After the waiting logins, so that one which the router finishes meanwhile is seen as a sale.
  const { book } = await copySales(target);
  const comments = new Map<string, string>();
  await inSlices(suspects, ({ name, comment }) => comments.set(name, comment));
  const sold = new Set<string>();
  await inSlices(book.ledger.sales(), ({ user, comment }) => {
    // Any other comment than a batch's may be shared with a sale to an earlier namesake.
    if (comments.get(user) === comment && batchOrigin(comment)) sold.add(user);
  });
  const wasSeen = seenOnline(storage.get(sightings, { routerId }), Date.now() - uptime * 1000);
  return (user) =>
    sold.has(user.name) || wasSeen(user) || (rows.size > 0 && waitingTag(user, rows) !== undefined);
}
