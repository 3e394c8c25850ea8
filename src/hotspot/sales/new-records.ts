import { chunksOf } from '@/lib/chunks';
import type { Run } from '@/routeros/command';
import { countRecords, findRecords, listEntryRows, type SalesRecord } from '@/routeros/menus/sales-records';
import { idNumber, idsFrom } from '@/routeros/values/scalars';
import type { RouterList } from './copy';

/** Spare ids in each request, for those that other scripts have taken. */
const SPARE_IDS = 40;
const MOST_IDS = 400;
/** The router tries each id on every record, so beyond this the whole list is less work. */
const MOST_NEW = 2000;
const MOST_REQUESTS = 12;

/** Undefined if an entry has gone meanwhile. */
async function withSources(
  run: Run,
  found: readonly (SalesRecord & { isEntry: boolean })[],
): Promise<SalesRecord[] | undefined> {
  const records: SalesRecord[] = found.filter(({ isEntry }) => !isEntry);
  const entryIds = found.filter(({ isEntry }) => isEntry).map(({ id }) => id);
  for (const ids of chunksOf(entryIds, MOST_IDS)) records.push(...(await listEntryRows(run, { ids })));
  return records.length === found.length ? records : undefined;
}

/**
 * A router cannot list "all after this id", so the next ids are asked for one by one. The answer is believed
 * only if the list still has its first and last record and the count adds up. Otherwise `records` is undefined.
 */
export async function readNewRecords(
  run: Run,
  seen: RouterList | undefined,
): Promise<{ total: number; records?: SalesRecord[] }> {
  const last = seen?.anchors.at(-1);
  let asked = idNumber(last?.id ?? '');
  if (!seen || Number.isNaN(asked)) {
    const total = await countRecords(run);
    return { total, records: total === 0 && seen?.count === 0 ? [] : undefined };
  }

  const anchorIds = seen.anchors.map(({ id }) => id);
  const [counted, rows] = await Promise.all([
    countRecords(run),
    findRecords(run, [...anchorIds, ...idsFrom(asked + 1, SPARE_IDS)]),
  ]);
  let total = counted;
  asked += SPARE_IDS;
  const stands = (anchor: SalesRecord): boolean =>
    rows.some(({ id, name }) => id === anchor.id && name === anchor.name);
  if (!seen.anchors.every(stands)) return { total };

  const records = rows.filter(({ id }) => !anchorIds.includes(id));
  for (let request = 0; request < MOST_REQUESTS; request++) {
    const missing = total - seen.count - records.length;
    // With the last id taken, further new records could be hiding as many removed ones.
    const mayGoOn = records.some(({ id }) => idNumber(id) === asked);
    if (missing === 0 && !mayGoOn) return { total, records: await withSources(run, records) };
    if (missing > MOST_NEW) break;
    if (missing >= 0) {
      const ids = idsFrom(asked + 1, Math.min(MOST_IDS, missing + SPARE_IDS));
      const more = await findRecords(run, ids);
      if (more.length === 0 && missing > 0) break;
      asked += ids.length;
      records.push(...more);
    } else {
      // Either a customer logged in between two requests, or records were removed.
      const before = total;
      total = await countRecords(run);
      if (total <= before) break;
    }
  }
  return { total };
}
