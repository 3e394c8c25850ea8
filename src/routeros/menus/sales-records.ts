import { mapInSlices } from '@/lib/in-slices';
import type { Command, Run, RunOptions } from '../command';
import { malformedReply } from '../failure';
import { identified } from './menu';
import { storedScripts } from './stored-scripts';

/**
 * A sale and an entry of the books are each kept as a script that never runs. A sale has all of its facts in
 * the name. Only an entry has a `source`, once that has been asked for.
 */
export interface SalesRecord {
  id: string;
  name: string;
  source?: string;
}

// Only the comment is reliable: the owner and the source depend on who wrote the record.
const SALE = 'mikhmon';
const ENTRY = 'hotspot-books';
/** Marked apart, so that a new device can find the shop's details without reading the rest. */
const SHOP = 'hotspot-books:shop';

const COMMENTS = { sales: [SALE], entries: [ENTRY, SHOP], shop: [SHOP], all: [SALE, ENTRY, SHOP] };

/** For `Command.narrow`, in any other reading of this menu: the records are there by the thousand. */
export const NOT_A_RECORD = COMMENTS.all.flatMap((comment) => [`comment=${comment}`, '#!']);

const print = (which: keyof typeof COMMENTS): Command => ({
  menu: storedScripts.path,
  verb: 'print',
  where: { comment: COMMENTS[which] },
  routerFilters: true,
});

export async function listSalesRecords(run: Run, options?: RunOptions): Promise<SalesRecord[]> {
  const rows = await run({ ...print('sales'), fields: ['.id', 'name'] }, { long: true, ...options });
  return mapInSlices(identified(rows), ({ '.id': id, name = '' }) => ({ id, name }));
}

export async function listEntryRows(
  run: Run,
  { which = 'entries', ids }: { which?: 'entries' | 'shop'; ids?: readonly string[] } = {},
  options?: RunOptions,
): Promise<Required<SalesRecord>[]> {
  const fields = ['.id', 'name', 'source'];
  const rows = await run({ ...print(which), ids, fields }, { long: true, ...options });
  return mapInSlices(identified(rows), ({ '.id': id, name = '', source = '' }) => ({ id, name, source }));
}

/** The sales and entries that have these ids, without the sources, which can be long. */
export async function findRecords(
  run: Run,
  ids: readonly string[],
): Promise<(SalesRecord & { isEntry: boolean })[]> {
  const rows = await run({ ...print('all'), ids, fields: ['.id', 'name', 'comment'] }, { long: true });
  return identified(rows).map(({ '.id': id, name = '', comment }) => ({
    id,
    name,
    isEntry: comment !== SALE,
  }));
}

/** Sales and entries together. */
export async function countRecords(run: Run): Promise<number> {
  const [reply] = await run({ ...print('all'), args: { 'count-only': '' } }, { long: true });
  if (!/^\d+$/.test(reply?.ret ?? '')) throw malformedReply();
  return Number(reply?.ret);
}

/** With no policy but `read`, the row could change nothing even if someone put a command into it. */
export function entryRowArgs(row: { name: string; source: string }, isShop: boolean): Record<string, string> {
  return { ...row, comment: isShop ? SHOP : ENTRY, policy: 'read' };
}

export async function removeRecords(run: Run, ids: readonly string[]): Promise<void> {
  await run({ menu: storedScripts.path, verb: 'remove', ids }, { long: true });
}
