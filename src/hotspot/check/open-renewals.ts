import { users } from '@/routeros/menus/users';
import { drop, put } from '@/storage/table';
import { openRenewals, type OpenRenewal } from '@/storage/tables/counter';
import { booksNow, entryChanges, type BooksPlace } from '../books/outbox';
import { newPrepaidId } from '../batches/counter-sales';
import { renewalComment, renewalTag } from '../comment/origin';
import { splitComment } from '../comment/stamp';
import type { RouterTarget } from '../router-target';
import { reopeningFields } from '../voucher/ending';
import { readEvidence } from '../voucher/evidence';
import { saleOf } from '../voucher/sale-of';

// A renewal is a write to the router and an entry in the books. It is noted on the device before the first, so
// that whatever is cut off, the second follows if and only if the first arrived.

/** No request is still on its way after this long. */
const LATEST_ARRIVAL_MS = 10 * 60_000;

const openFor = ({ storage, routerId }: BooksPlace, name: string): OpenRenewal[] =>
  storage.list(openRenewals, routerId).filter(({ user }) => user === name);

/** Resolves with its tag. A second try keeps the first one's, so that the two are one sale whichever arrives. */
export async function openRenewal(
  place: BooksPlace,
  facts: Omit<OpenRenewal, 'id' | 'at' | 'sentAt'>,
): Promise<string> {
  const id = openFor(place, facts.user)[0]?.id ?? newPrepaidId();
  const renewal = { ...facts, id, at: booksNow(place), sentAt: Date.now() };
  await place.storage.save([put(openRenewals, { routerId: place.routerId, id }, renewal)]);
  return id;
}

/** The monitor ending a voucher is no sign of a renewal. */
export const unended = (comment: string): string => reopeningFields({ comment, timeLimit: 0 }, 0).comment;

/** Mikhmon's stamp replaces the whole comment, tag and all. */
export function showsRenewal(comment: string, { id, before }: Pick<OpenRenewal, 'id' | 'before'>): boolean {
  return (
    renewalTag(comment) === id || (unended(comment) !== unended(before) && splitComment(comment).note === '')
  );
}

function close(place: BooksPlace, id: string, arrived: boolean): Promise<void> {
  const slot = { routerId: place.routerId, id };
  return place.storage.save(() => {
    const open = place.storage.get(openRenewals, slot);
    if (!open) return [];
    const { plan, amount, tender, at } = open;
    const draft = { kind: 'counter', id, at, plan, amount, tender, renewal: true } as const;
    return [drop(openRenewals, slot), ...entryChanges(place, arrived ? [draft] : [])];
  });
}

export const bookRenewal = (place: BooksPlace, id: string): Promise<void> => close(place, id, true);

async function hasArrived(target: RouterTarget, open: OpenRenewal): Promise<boolean> {
  const named = await users.list(target.run, { name: open.user });
  if (named.some(({ comment }) => renewalTag(comment) === open.id)) return true;
  // It may have been stamped by Mikhmon, used up or renewed again since. Then its login's record has the tag.
  const { sales, terms } = await readEvidence(target);
  const renewed = { name: open.user, comment: renewalComment(open.id, '') };
  if (terms.get(open.plan)?.recordsSales !== false) return saleOf(renewed, sales) !== undefined;
  return named.some(({ comment, profile }) => profile === open.plan && showsRenewal(comment, open));
}

/** Books the renewals that arrived unheard, and forgets those that no longer can. It changes no user. */
export async function settleRenewals(target: RouterTarget, name?: string): Promise<void> {
  const { storage, routerId } = target;
  for (const open of name === undefined ? storage.list(openRenewals, routerId) : openFor(target, name)) {
    const late = Math.abs(Date.now() - open.sentAt) > LATEST_ARRIVAL_MS;
    const arrived = await hasArrived(target, open);
    if (arrived || late) await close(target, open.id, arrived);
  }
}
