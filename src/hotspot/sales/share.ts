import { groupBy } from '@/lib/group-by';
import { fixedId } from '../books/checksum';
import type { Draft, Entry } from '../books/entry';
import { recordEntries } from '../books/outbox';
import { accountOpenings, spellingKey } from '../books/sellers';
import { hasUnsharedShop, shareShop } from '../books/shop';
import { isCounterSale } from '../comment/origin';
import { monthOf } from '../days';
import type { RouterTarget } from '../router-target';
import { openSalesCopy, type SalesCopy } from './copy';
import type { Ledger } from './ledger';
import type { PhoneOnly } from './phone-only';
import { sendEntries } from './send';
import { summarise } from './summarise';
import { readWholeList } from './sync';

/** What counts on this device and on no other: from before the books were kept, or removed from the router since. */
export interface Unshared extends PhoneOnly {
  carried: Entry[];
  shop: boolean;
}

/** A counter sale that has been used needs no entry, since its record says all. */
function carriedIn({ sales, books }: Ledger): Entry[] {
  return books
    .carried()
    .filter(
      (entry) => !(entry.kind === 'batch' && isCounterSale(entry.batch) && sales.batches.has(entry.batch)),
    );
}

/** As of the last whole reading of the router, and 0 before the first. */
export function countUnshared(salesCopy: SalesCopy): number {
  if (!salesCopy.seen) return 0;
  return salesCopy.phoneOnly + carriedIn(salesCopy.ledger).length + Number(hasUnsharedShop(salesCopy));
}

async function readUnshared({ run }: RouterTarget, salesCopy: SalesCopy): Promise<Unshared> {
  const { phoneOnly } = await readWholeList(run, salesCopy);
  return { ...phoneOnly, carried: carriedIn(salesCopy.ledger), shop: hasUnsharedShop(salesCopy) };
}

/** Reads the router's whole list, and writes nothing to it. */
export async function findUnshared(target: RouterTarget): Promise<Unshared> {
  const salesCopy = await openSalesCopy(target.storage, target.routerId);
  return salesCopy.inTurn(() => readUnshared(target, salesCopy));
}

/** Sellers who are carried over owe nothing for what they have sold so far. */
function openingDrafts({ books }: Ledger, entries: readonly Entry[]): Draft[] {
  const sellers = entries.map((entry) => (entry.kind === 'batch' && entry.carried ? entry.seller : ''));
  const open = accountOpenings(books);
  return [...groupBy(sellers, spellingKey)]
    .filter(([key]) => key !== '' && !open.has(key))
    .map(([key, [seller = '']]) => ({ kind: 'opening', id: fixedId('opening', key), seller, amount: 0 }));
}

/** Gives the router all that only this device has. Whatever another device has shared already is left out. */
export async function shareAll(target: RouterTarget): Promise<void> {
  const salesCopy = await openSalesCopy(target.storage, target.routerId);
  await salesCopy.inTurn(async () => {
    const { sales, entries, carried } = await readUnshared(target, salesCopy);
    // First, since a run that is cut off would not find these sellers again.
    await recordEntries(target, openingDrafts(salesCopy.ledger, [...entries, ...carried]));
    await shareShop(target);
    for (const [month, items] of groupBy([...sales, ...entries, ...carried], ({ at }) => monthOf(at))) {
      await summarise(target.run, salesCopy, month, items);
    }
    await salesCopy.keep([], { phoneOnly: 0 });
  });
  await sendEntries(target);
}
