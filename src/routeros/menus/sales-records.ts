import { mapInSlices } from '@/lib/in-slices';
import type { Command, Run, RunOptions } from '../command';
import { malformedReply } from '../failure';
import { identified } from './menu';

/** A sale is kept as a script that never runs, with all of its facts in the name. */
export interface SalesRecord {
  id: string;
  name: string;
}

const MENU = '/system/script';
// Only the comment is reliable: the owner and the source depend on who wrote the record.
const SALES = {
  menu: MENU,
  verb: 'print',
  where: { comment: 'mikhmon' },
  routerFilters: true,
} satisfies Command;

/** All of them, or those with the given ids. */
export async function listSalesRecords(
  run: Run,
  ids?: readonly string[],
  options?: RunOptions,
): Promise<SalesRecord[]> {
  const rows = await run({ ...SALES, ids, fields: ['.id', 'name'] }, { long: true, ...options });
  return mapInSlices(identified(rows), ({ '.id': id, name = '' }) => ({ id, name }));
}

export async function countSalesRecords(run: Run): Promise<number> {
  const [reply] = await run({ ...SALES, args: { 'count-only': '' } }, { long: true });
  if (!/^\d+$/.test(reply?.ret ?? '')) throw malformedReply();
  return Number(reply?.ret);
}

export async function removeSalesRecords(run: Run, ids: readonly string[]): Promise<void> {
  await run({ menu: MENU, verb: 'remove', ids }, { long: true });
}
