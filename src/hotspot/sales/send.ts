import type { Run } from '@/routeros/command';
import { failedWith, RouterError } from '@/routeros/failure';
import { hasDiskRoom, resource, type Resource } from '@/routeros/menus/resource';
import { entryRowArgs } from '@/routeros/menus/sales-records';
import { readScriptSource, storedScripts } from '@/routeros/menus/stored-scripts';
import { drop } from '@/storage/table';
import { outbox, type EntryRow } from '@/storage/tables/books';
import type { Draft } from '../books/entry';
import { entryRecord, readEntry } from '../books/entry-row';
import { recordEntries } from '../books/outbox';
import type { RouterTarget } from '../router-target';
import { openSalesCopy, type SalesCopy } from './copy';

/** Anything but `sent` leaves the entries waiting. `no-books` is a server that has no place for them. */
export type SendOutcome = 'sent' | 'disk-full' | 'read-only' | 'no-books';

/** The loss of any earlier one shows at the next whole reading. */
const MOST_WATCHED = 200;

/**
 * The router keeps names unique, so a row is there once however often it is sent. The copy takes the router's
 * version, which is another device's if that was first. Resolves with it.
 */
export async function addOnce(run: Run, salesCopy: SalesCopy, row: EntryRow): Promise<EntryRow> {
  const entry = readEntry(row);
  try {
    await storedScripts.add(run, entryRowArgs(row, typeof entry === 'object' && entry.kind === 'shop'));
  } catch (error) {
    const source = failedWith(error, 'refused') ? await readScriptSource(run, row.name) : undefined;
    if (source === undefined) throw error;
    const theirs = { name: row.name, source };
    // A row that cannot be read must not cost this device its own.
    await salesCopy.keep([theirs, ...(typeof readEntry(theirs) === 'string' ? [row] : [])].map(entryRecord));
    return theirs;
  }
  const { seen } = salesCopy;
  const sent = [...(seen?.sent?.split(' ') ?? []), row.name].slice(-MOST_WATCHED).join(' ');
  await salesCopy.keep([entryRecord(row)], { seen: seen && { ...seen, sent } });
  return row;
}

const LOOK_LASTS_MS = 60_000;
const looks = new WeakMap<SalesCopy, { board: Resource; at: number }>();

/** For just before an entry that a customer will wait for: the next sending then has one request less. */
export async function lookAtDisk({ run, storage, routerId }: RouterTarget): Promise<void> {
  const [board, salesCopy] = await Promise.all([resource.only(run), openSalesCopy(storage, routerId)]);
  looks.set(salesCopy, { board, at: Date.now() });
}

async function readDisk(run: Run, salesCopy: SalesCopy): Promise<Resource> {
  const look = looks.get(salesCopy);
  looks.delete(salesCopy);
  return look && Math.abs(Date.now() - look.at) < LOOK_LASTS_MS ? look.board : resource.only(run);
}

async function sendWaiting(run: Run, salesCopy: SalesCopy): Promise<SendOutcome> {
  const { storage, routerId } = salesCopy;
  for (let rows; (rows = storage.list(outbox, routerId)).length > 0;) {
    const bytes = rows.reduce((sum, { source }) => sum + source.length, 0);
    if (!hasDiskRoom(await readDisk(run, salesCopy), bytes)) return 'disk-full';
    for (const row of rows) {
      const entry = readEntry(row);
      // It got there before, and may have been cleared since, which frees its name.
      const arrived = typeof entry === 'object' && salesCopy.ledger.books.originOf(entry.id) === 'router';
      if (!arrived) await addOnce(run, salesCopy, row);
      await storage.save([drop(outbox, { routerId, id: row.name })]);
    }
  }
  return 'sent';
}

/** Sends the outbox. Rejects when the link or the device fails, and is safe to repeat. */
export async function sendEntries({ run, storage, routerId }: RouterTarget): Promise<SendOutcome> {
  if (storage.list(outbox, routerId).length === 0) return 'sent';
  const salesCopy = await openSalesCopy(storage, routerId);
  try {
    return await salesCopy.inTurn(() => sendWaiting(run, salesCopy));
  } catch (error) {
    if (failedWith(error, 'forbidden')) return 'read-only';
    if (failedWith(error, 'unsupported', 'not-found')) return 'no-books';
    throw error;
  }
}

/**
 * For an entry under a fixed id, whose maker must know whether it was first. Bring the books up to date before.
 * `waiting` is saved on the device, and gives way later if another device's turns out to be there.
 */
export async function recordIfFirst(
  target: RouterTarget,
  draft: Draft & { id: string },
): Promise<'recorded' | 'taken' | 'waiting'> {
  const salesCopy = await openSalesCopy(target.storage, target.routerId);
  if (salesCopy.ledger.books.get(draft.id)) return 'taken';
  await recordEntries(target, [draft]);
  const own = salesCopy.ledger.books.get(draft.id);
  await sendEntries(target).catch((error: unknown) => {
    if (!(error instanceof RouterError)) throw error;
  });
  const { books } = salesCopy.ledger;
  if (books.originOf(draft.id) !== 'router') return 'waiting';
  return books.get(draft.id)?.device === own?.device ? 'recorded' : 'taken';
}
