import { groupBy } from '@/lib/group-by';
import { inSlices } from '@/lib/in-slices';
import type { Run } from '@/routeros/command';
import { ifAvailable } from '@/routeros/menus/menu';
import { listSalesRecords, type SalesRecord } from '@/routeros/menus/sales-records';
import type { HotspotUser } from '@/routeros/menus/users';
import { FIELD_SEPARATOR, readSale, type Sale } from '../sales/sale';

export type ReadRecords = () => Promise<readonly SalesRecord[]>;

/** The router's sales, read when they are first wanted and only once. */
export function recordsOnDemand(run: Run): ReadRecords {
  let records: Promise<SalesRecord[] | undefined> | undefined;
  return async () => (await (records ??= ifAvailable(listSalesRecords(run)))) ?? [];
}

/** Finds the sales that each of these users made under the comment that it has now. */
export async function salesByUser(
  readRecords: ReadRecords,
  chosen: readonly HotspotUser[],
): Promise<(user: HotspotUser) => Sale[]> {
  // Nearly every record is of another user, and is not worth reading in full.
  const wanted = new Set(chosen.map(({ name }) => name.split(FIELD_SEPARATOR, 1)[0]));
  const theirs: string[] = [];
  const records = chosen.length > 0 ? await readRecords() : [];
  await inSlices(records, ({ name }) => wanted.has(name.split(FIELD_SEPARATOR, 3)[2]) && theirs.push(name));
  const sales = groupBy(
    theirs.flatMap((name) => readSale(name) ?? []),
    ({ user }) => user,
  );
  return (user) => (sales.get(user.name) ?? []).filter(({ comment }) => comment === user.comment);
}
